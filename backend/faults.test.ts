import { execFile } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { PGlite } from '@electric-sql/pglite';
import { exportMyData, getProfile, resetPassword } from '@ows/core/contract/api/accounts';
import { backUpWorkouts } from '@ows/core/contract/api/history';
import { photoFile, uploadPhoto } from '@ows/core/contract/api/photos';
import { createStation } from '@ows/core/contract/api/stations';
import sharp from 'sharp';
import { expect, it, onTestFinished, vi } from 'vitest';
import { PACKAGE_ROOT } from './paths';
import { httpClient } from './testing/client';
import { startPostgres } from './testing/postgres';
import { addStation, newAccount, picture, sampleWorkout, stationDraft } from './testing/samples';
import { CLI_ARGUMENTS, spawnServer } from './testing/serverProcess';
import { blankCluster, createScratchDatabase } from './testing/testDatabase';

const { TEST_DATABASE_URL } = process.env;
const JPEG = await picture(800, 600).jpeg().toBuffer();
const PATIENCE = { timeout: 50_000, interval: 5 };

function scratchFolder() {
  const folder = mkdtempSync(join(tmpdir(), 'ows-faults-'));
  onTestFinished(() => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

async function embedded() {
  const DATA_DIR = scratchFolder();
  await (
    await PGlite.create({ dataDir: join(DATA_DIR, 'database'), loadDataDir: await blankCluster() })
  ).close();
  return { DATA_DIR };
}

async function onPostgres() {
  const { url, drop } = await createScratchDatabase(TEST_DATABASE_URL);
  onTestFinished(drop);
  return { DATA_DIR: scratchFolder(), DATABASE_URL: url };
}

async function serve(settings) {
  const server = await spawnServer({ LOG_LEVEL: 'silent', ...settings });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}

const command = (settings, ...args) =>
  promisify(execFile)(process.execPath, [...CLI_ARGUMENTS, ...args], {
    cwd: PACKAGE_ROOT,
    env: { PORT: '0', ...settings },
  });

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
  const settings = await (TEST_DATABASE_URL ? onPostgres() : embedded());
  const first = await serve(settings);
  const { token } = await newAccount(httpClient(first.url));
  const writes = await writeUntilStruck(httpClient(first.url, token), () => first.stop('SIGKILL'));
  await expectNothingLostOrDoubled(httpClient((await serve(settings)).url, token), writes);
});

it.skipIf(TEST_DATABASE_URL)(
  'a second server on one data folder is refused, even while the first stalls',
  async () => {
    const settings = await embedded();
    const first = await serve(settings);
    const { token } = await newAccount(httpClient(first.url));

    process.kill(first.pid, 'SIGSTOP');
    const refusal = await command(settings, 'serve').catch((error) => error);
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
