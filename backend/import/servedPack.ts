import { existsSync } from 'node:fs';
import { join } from 'node:path';
import type { FastifyInstance } from 'fastify';
import type { Config } from '../config';

export const PACK_FILE = 'stations.pack';
const BUNDLED_PACK = 'generated/stations.bin';

/** An installed server cannot rebuild its web app, so the operator's pack stands in for the one built into it. */
export function serveStationPack(app: FastifyInstance, { DATA_DIR }: Config): void {
  app.get(`/${BUNDLED_PACK}`, { schema: { hide: true } }, (_, reply) =>
    existsSync(join(DATA_DIR, PACK_FILE))
      ? reply.sendFile(PACK_FILE, DATA_DIR)
      : reply.sendFile(BUNDLED_PACK),
  );
}
