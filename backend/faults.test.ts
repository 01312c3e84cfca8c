import { randomUUID } from 'node:crypto';
import { exportMyData, getProfile, resetPassword } from '@ows/core/contract/api/accounts';
import { backUpWorkouts } from '@ows/core/contract/api/history';
import { photoFile, uploadPhoto } from '@ows/core/contract/api/photos';
import { createStation } from '@ows/core/contract/api/stations';
import { sql } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { openPostgres } from './db/postgres';
import { stations } from './stations/tables';
import { httpClient } from './testing/client';
import { command, serve } from './testing/commandLine';
import { embeddedSettings, scratchFolder, smallDisk } from './testing/dataFolders';
import { startPostgres } from './testing/postgres';
import { addStation, newAccount, picture, sampleWorkout, stationDraft } from './testing/samples';
import { createScratchDatabase } from './testing/testDatabase';

const { TEST_DATABASE_URL } = process.env;
const JPEG = await picture(800, 600).jpeg().toBuffer();
const PATIENCE = { timeout: 50_000, interval: 5 };

async function onPostgres() {
  const { url, drop } = await createScratchDatabase(TEST_DATABASE_URL);
  onTestFinished(drop);
  return { DATA_DIR: scratchFolder(), DATABASE_URL: url };
}

/** Each makes a write and says where the export shows it. */
const WRITES = [
  (id) => ['stationsAdded', createStation, { body: { ...stationDraft(), id } }],
  (id) => ['workouts', backUpWorkouts, { body: { workouts: [sampleWorkout({ id })] } }],
  (id, station) => ['photos', uploadPhoto, { params: station, query: { photoId: id }, file: JPEG }],
];

/** Writes from several connections until each has failed once. `strike` comes when all kinds are under way. */
async function writeUntilStruck(athlete, strike) {
  const station = await addStation(athlete);
  const writes = [{ id: station.id, part: 'stationsAdded', acknowledged: true }];
  const writers = [...WRITES, ...WRITES, ...WRITES, ...WRITES].map(async (make) => {
    for (let acknowledged = true; acknowledged;) {
      const id = randomUUID();
      const [part, endpoint, input] = make(id, station);
      const status = await athlete.send(endpoint, input).then(
        ({ statusCode }) => statusCode,
        () => 'cut off',
      );
      expect([200, 204, 503, 'cut off']).toContain(status);
      acknowledged = status < 300;
      writes.push({ id, part, endpoint, input, acknowledged });
    }
  });
  await vi.waitUntil(() => writes.filter(({ part }) => part === 'photos').length >= 6, PATIENCE);
  await Promise.all([strike(), ...writers]);
  return writes;
}

async function expectNothingLostOrDoubled(athlete, writes) {
  const storedIds = async () => {
    const exported = await athlete.call(exportMyData);
    return ['stationsAdded', 'workouts', 'photos']
      .flatMap((part) => exported[part].map(({ id }) => id))
      .sort();
  };
  const acknowledged = writes.filter((write) => write.acknowledged);
  expect(await storedIds()).toEqual(expect.arrayContaining(acknowledged.map(({ id }) => id)));

  const unanswered = writes.filter((write) => !write.acknowledged);
  expect(unanswered).toHaveLength(12);
  await Promise.all(unanswered.map(({ endpoint, input }) => athlete.call(endpoint, input)));
  expect(await storedIds()).toEqual(writes.map(({ id }) => id).sort());
  for (const { id } of writes.filter(({ part }) => part === 'photos')) {
    const { rawPayload } = await athlete.send(photoFile, { params: { id } });
    expect(await sharp(rawPayload).raw().toBuffer()).toHaveLength(800 * 600 * 3);
  }
}

it('a server killed during writes and uploads loses nothing that it acknowledged', async () => {
  const settings = await (TEST_DATABASE_URL ? onPostgres() : embeddedSettings());
  const first = await serve(settings);
  const { token } = await newAccount(httpClient(first.url));
  const writes = await writeUntilStruck(httpClient(first.url, token), () => first.stop('SIGKILL'));
  await expectNothingLostOrDoubled(httpClient((await serve(settings)).url, token), writes);
});

it.skipIf(TEST_DATABASE_URL)(
  'a second server on one data folder is refused, even while the first stalls',
  async () => {
    const settings = await embeddedSettings();
    const first = await serve(settings);
    const { token } = await newAccount(httpClient(first.url));

    process.kill(first.pid, 'SIGSTOP');
    const refusal = await command(settings, 'serve');
    process.kill(first.pid, 'SIGCONT');
    expect(refusal).toMatchObject({
      code: 1,
      stderr: expect.stringContaining(`in use by another server or command (process ${first.pid}`),
    });
    expect((await httpClient(first.url, token).send(getProfile)).statusCode).toBe(200);

    await first.stop();
    expect((await command(settings, 'feedback:list')).stderr).toBe('No feedback yet.\n');
  },
);

it.skipIf(TEST_DATABASE_URL)(
  'with 14 MB of disk left, writes get 503, reads go on, and it recovers',
  async (context) => {
    const disk = smallDisk(context, 160);
    const settings = await embeddedSettings(disk.folder);
    const first = await serve(settings);
    const { token } = await newAccount(httpClient(first.url));
    const body = stationDraft();
    const statuses = async ({ url }) => [
      (await httpClient(url, token).send(createStation, { body })).statusCode,
      (await httpClient(url, token).send(getProfile)).statusCode,
    ];

    disk.leaveFree(14);
    expect(await statuses(first)).toEqual([503, 200]);
    await first.stop('SIGTERM');
    const second = await serve(settings);
    expect(await statuses(second)).toEqual([503, 200]);
    disk.makeRoom();
    expect(await statuses(second)).toEqual([200, 200]);
  },
);

it.runIf(TEST_DATABASE_URL)('station writes wait out an import, and hold up no other route', async () => {
  const settings = await onPostgres();
  const { url } = await serve(settings);
  const athlete = httpClient(url, (await newAccount(httpClient(url))).token);
  const { db, close } = await openPostgres(settings.DATABASE_URL);
  onTestFinished(close);
  const waitingNow = async () =>
    (
      await db.execute(sql`select from pg_stat_activity where datname = current_database()
      and wait_event_type = 'Lock' and query_start < now() - interval '1 s'`)
    ).rows.length;

  let writes;
  await db.transaction(async (tx) => {
    await tx.execute(sql`lock table ${stations} in exclusive mode`);
    writes = Promise.all(Array.from({ length: 15 }, () => addStation(athlete)));
    await vi.waitUntil(waitingNow, PATIENCE);
    expect(await waitingNow()).toBeLessThanOrEqual(2);
    await athlete.call(getProfile);
    await newAccount(httpClient(url));
  });
  expect(await writes).toHaveLength(15);
});

it.runIf(TEST_DATABASE_URL)('the server outlives its database going away, and loses nothing', async () => {
  const postgres = await startPostgres();
  onTestFinished(postgres.stop);
  const server = await serve({ DATA_DIR: scratchFolder(), DATABASE_URL: postgres.url });
  const athlete = httpClient(server.url, (await newAccount(httpClient(server.url))).token);

  const writes = await writeUntilStruck(athlete, postgres.crash);
  expect((await athlete.send(getProfile)).statusCode).toBe(503);
  expect((await fetch(`${server.url}/healthz`)).status).toBe(503);
  await postgres.restart();
  await expectNothingLostOrDoubled(athlete, writes);
  // Closing waits for every connection, so one that the outage had leaked would hang here.
  await server.stop();
});

it.runIf(TEST_DATABASE_URL)(
  "two servers start together on an empty database, and take an operator's reset link",
  async () => {
    const settings = await onPostgres();
    const [first, second] = await Promise.all([serve(settings), serve(settings)]);
    const { profile } = await newAccount(httpClient(first.url), 'ann@example.org');
    const { stdout } = await command(settings, 'accounts:reset-link', ' Ann@Example.org');
    const body = { token: stdout.split('/').at(-1), password: 'a new secret' };
    expect((await httpClient(second.url).call(resetPassword, { body })).profile).toEqual(profile);
  },
);
