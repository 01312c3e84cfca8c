import { randomUUID } from 'node:crypto';
import * as accounts from '@ows/core/contract/api/accounts';
import { backUpWorkouts, listWorkoutChanges } from '@ows/core/contract/api/history';
import { backUpAttempt } from '@ows/core/contract/api/races';
import { getStation } from '@ows/core/contract/api/stations';
import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished } from 'vitest';
import { RESOURCES } from '../resources';
import { addPhoto, fillEverything, FILLED_ACCOUNT, OWN_WORDS } from '../testing/fillEverything';
import { mediaEntries } from '../testing/mediaFiles';
import { addStation } from '../testing/samples';
import { useTestApi } from '../testing/testApi';
import { dumpTables } from '../testing/testDatabase';
import { eraseAccount } from './ownData';

const api = useTestApi();

/** Tables that never hold anything of an athlete's. Every other one must be filled by `fillEverything`. */
const IMPERSONAL = ['imported_sites', 'job_runs', 'media_trash', 'station_removals'];

const hasMark = (marks) => (text) => marks.some((mark) => text.includes(mark));

async function unfilledTables() {
  const tables = Object.entries(await dumpTables(api.db));
  return tables
    .filter(([name, rows]) => rows.length === 0 && !IMPERSONAL.includes(name))
    .map(([name]) => name);
}

async function traces(marks) {
  const places = Object.entries({ ...(await dumpTables(api.db)), files: mediaEntries(api.config.MEDIA_DIR) });
  return places.flatMap(([place, texts]) => texts.filter(hasMark(marks)).map((text) => `${place}: ${text}`));
}

it("leaves no trace in any table or file, and leaves others' data", async () => {
  const { athlete, other, own, othersPhoto, marks } = await fillEverything(api);
  expect(
    await unfilledTables(),
    'Fill each new table in fillEverything.ts, or list it as impersonal',
  ).toEqual([]);
  expect(await traces(marks)).toContainEqual(expect.stringMatching(/^files: .*\.jpg$/));

  await athlete.call(accounts.deleteMe);

  expect(await traces(marks)).toEqual([]);
  expect((await athlete.send(accounts.getProfile)).statusCode).toBe(401);
  expect((await other.call(getStation, { params: own })).station).toMatchObject({
    name: own.name,
    createdBy: null,
  });
  expect(mediaEntries(api.config.MEDIA_DIR)).toContain(othersPhoto.storagePath);
  expect((await other.call(listWorkoutChanges, { query: {} })).workouts).toHaveLength(1);

  const again = api.withToken((await api.guest.call(accounts.signUp, { body: FILLED_ACCOUNT })).token);
  expect((await again.call(listWorkoutChanges, { query: {} })).workouts).toEqual([]);
});

it('would notice a new table that is left unfilled, or that the deletion misses', async () => {
  await api.db.execute(sql`create table forgotten (user_id uuid)`);
  onTestFinished(() => api.db.execute(sql`drop table forgotten`));
  expect(await unfilledTables()).toContain('forgotten');

  const athlete = await api.signUp();
  await api.db.execute(sql`insert into forgotten values (${athlete.userId})`);
  await athlete.call(accounts.deleteMe);
  expect(await traces([athlete.userId])).toEqual([expect.stringMatching(/^forgotten/)]);
});

it('removes the files later when the server dies between the rows and the files', async () => {
  const athlete = await api.signUp();
  await addPhoto(athlete, await addStation(athlete));
  await eraseAccount(
    api,
    RESOURCES.map((resource) => ({ ...resource, afterErase: undefined })),
    athlete.userId,
  );
  expect(await traces([athlete.userId])).not.toEqual([]);
  await api.runJobs();
  expect(await traces([athlete.userId])).toEqual([]);
});

it("exports the athlete's own data, without secrets", async () => {
  const { athlete, own } = await fillEverything(api);
  const exported = await athlete.call(accounts.exportMyData);
  expect(exported).toMatchObject({
    profile: { email: FILLED_ACCOUNT.email },
    stationsAdded: [own],
    photos: [{ url: expect.stringMatching(/^https:\/\/stations\.test\/photos\//) }],
    workouts: [{ title: OWN_WORDS }],
    records: [{ kind: 'plans', format: 1, data: { title: OWN_WORDS } }],
    feedback: [{ message: OWN_WORDS }],
  });
  expect(JSON.stringify(exported)).not.toMatch(/argon2|tokenHash/);
});

it('exports a long history whole, with each workout and race once', async () => {
  const athlete = await api.signUp();
  expect(await athlete.call(accounts.exportMyData)).toMatchObject({ workouts: [], attempts: [] });
  const newIds = (length) => Array.from({ length }, () => randomUUID());
  const [workoutIds, attemptIds, run] = [newIds(101), newIds(9), simulatedRun(randomUUID())];
  for (const id of workoutIds) {
    await athlete.call(backUpWorkouts, { body: { workouts: [{ ...sampleWorkout(api.now), id }] } });
  }
  for (const id of attemptIds) {
    api.advance(1000);
    await athlete.call(backUpAttempt, {
      params: { id },
      body: simulatedAttempt(run, { id, startedAt: api.now }),
    });
  }
  const { workouts, attempts } = await athlete.call(accounts.exportMyData);
  expect([workouts, attempts].map((items) => items.map(({ id }) => id))).toEqual([workoutIds, attemptIds]);
});
