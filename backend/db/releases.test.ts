// Each folder in backend/testing/releases holds the data that one release wrote. None is ever rewritten.
// At a release, add one: WRITE_RELEASE=0.2.0 npx vitest run backend/db/releases.test.ts
import { cpSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliCompressSync, brotliDecompressSync, constants } from 'node:zlib';
import { PGlite } from '@electric-sql/pglite';
import { exportMyData, signIn } from '@ows/core/contract/api/accounts';
import { listWorkoutChanges } from '@ows/core/contract/api/history';
import { photoFile } from '@ows/core/contract/api/photos';
import { getAttempt, listAttempts, listRaceDeletions, listRuns } from '@ows/core/contract/api/races';
import { getChallenge } from '@ows/core/contract/api/social';
import { listStations } from '@ows/core/contract/api/stations';
import { syncRecords } from '@ows/core/contract/api/sync';
import { describe, expect, it, onTestFinished } from 'vitest';
import { buildApp } from '../app';
import { readConfig } from '../config';
import { PACKAGE_ROOT } from '../paths';
import { createClient } from '../testing/client';
import { FILLED_ACCOUNT, fillEverything } from '../testing/fillEverything';
import { useTestApi } from '../testing/testApi';
import { openPglite } from './embedded/open';

const RELEASES = join(PACKAGE_ROOT, 'backend/testing/releases');
const { WRITE_RELEASE } = process.env;

/** What the athlete can read, checked against the contract of the release that is running. */
async function readAll(athlete) {
  const exported = await athlete.call(exportMyData);
  const [attempt] = (await athlete.call(listAttempts, { query: {} })).items;
  return {
    exported,
    photoBytes: (await athlete.send(photoFile, { params: exported.photos[0] })).rawPayload.length,
    stations: await athlete.call(listStations, { query: { bbox: '-180,-90,180,90' } }),
    workouts: await athlete.call(listWorkoutChanges, { query: {} }),
    runs: await athlete.call(listRuns, { query: { by: 'me' } }),
    attempt: await athlete.call(getAttempt, { params: attempt }),
  };
}

it.each(readdirSync(RELEASES))(
  'opens whole the database and photos that release %s wrote',
  async (release) => {
    const read = (name) => brotliDecompressSync(readFileSync(join(RELEASES, release, name)));
    const { token, now, expected } = JSON.parse(read('replies.json.br'));
    const { db, close } = await openPglite(
      await PGlite.create({ loadDataDir: new Blob([read('database.tar.br')]) }),
    );
    onTestFinished(close);
    const config = readConfig({
      MEDIA_DIR: join(RELEASES, release, 'media'),
      PUBLIC_URL: 'https://stations.test',
    });
    const app = await buildApp({ config, db, clock: () => Date.parse(now) });
    const deliver = (request) => app.inject(request);

    expect(await readAll(createClient(deliver, token))).toMatchObject(expected);
    const athlete = createClient(deliver, token);
    const { records, cursor } = await athlete.call(syncRecords, { body: {} });
    const { workouts, runs, attempts } = expected.exported;
    const held = records
      .filter(({ data }) => data)
      .map(({ data, attachment }) => ({ ...data, track: attachment }));
    for (const { userId, ownerId, photos, reelPath, ...record } of [...workouts, ...runs, ...attempts]) {
      expect(held.find(({ id }) => id === record.id)).toMatchObject(record);
    }
    const duel = expected.exported.challenges.find(({ state }) => state === 'completed');
    expect((await athlete.call(getChallenge, { params: duel })).standings).toMatchObject([
      { userId: duel.winnerId, rank: 1, totalMs: expect.any(Number) },
      { rank: 2, totalMs: expect.any(Number) },
    ]);
    expect((await athlete.call(listRaceDeletions, { query: {} })).items).toHaveLength(1);
    expect(await athlete.call(syncRecords, { body: { cursor } })).toMatchObject({
      records: [],
      restarted: false,
    });
    expect((await createClient(deliver).send(signIn, { body: FILLED_ACCOUNT })).statusCode).toBe(200);
  },
);

describe.runIf(WRITE_RELEASE)('a new release', () => {
  const api = useTestApi();

  it('is written', { timeout: 600_000 }, async () => {
    const folder = join(RELEASES, WRITE_RELEASE);
    mkdirSync(folder);
    const params = {
      [constants.BROTLI_PARAM_LGWIN]: constants.BROTLI_MAX_WINDOW_BITS,
      [constants.BROTLI_PARAM_QUALITY]: 10,
    };
    const write = (name, content) =>
      writeFileSync(join(folder, name), brotliCompressSync(content, { params }));
    const { athlete } = await fillEverything(api);
    write(
      'replies.json.br',
      JSON.stringify({ token: athlete.token, now: api.now, expected: await readAll(athlete) }),
    );
    cpSync(api.config.MEDIA_DIR, join(folder, 'media'), { recursive: true });
    await api.db.$client.exec('checkpoint');
    write('database.tar.br', await (await api.db.$client.dumpDataDir('none')).arrayBuffer());
    expect(readdirSync(folder)).toHaveLength(3);
  });
});
