import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { setTimeout } from 'node:timers/promises';
import type { FastifyInstance } from 'fastify';
import { contextOf, type Services } from '../services';
import { stations } from '../stations/tables';
import { PACK_FILE, refreshPack } from './packCommand';

const BUNDLED_PACK = 'generated/stations.bin';
/** Less than a browser waits before it shows its own copy. */
const WAIT_FOR_REFRESH_MS = 1500;
/** A map this small is checked for every request. */
const SMALL_MAP = 5000;
/** A larger one rests between checks, in step with what a check costs: two minutes for 120,000 stations. */
const REST_MS_A_STATION = 1;

/**
 * An installed server cannot rebuild its web app, so once a pack has been written it stands in for the one built
 * in. It is brought up to date when it is asked for, since commands in other processes change stations too.
 */
export function serveStationPack(app: FastifyInstance, services: Services): void {
  const { DATA_DIR } = services.config;
  let refreshing: Promise<void> | undefined;
  let restUntil = 0;

  async function refresh(): Promise<void> {
    const total = await services.db.$count(stations);
    // A pack beside an empty database was copied there, and is all that the map has.
    if (total > 0) await refreshPack(contextOf(services));
    restUntil = total > SMALL_MAP ? services.clock() + total * REST_MS_A_STATION : 0;
  }

  app.get(`/${BUNDLED_PACK}`, { schema: { hide: true } }, async (_, reply) => {
    if (!existsSync(join(DATA_DIR, PACK_FILE))) return reply.sendFile(BUNDLED_PACK);
    if (services.clock() >= restUntil) {
      refreshing ??= refresh()
        .catch((error: unknown) => app.log.error(error, 'The station pack could not be brought up to date.'))
        .finally(() => (refreshing = undefined));
      await Promise.race([refreshing, setTimeout(WAIT_FOR_REFRESH_MS, null, { ref: false })]);
    }
    return reply.sendFile(PACK_FILE, DATA_DIR);
  });
  app.addHook('onClose', async () => refreshing);
}
