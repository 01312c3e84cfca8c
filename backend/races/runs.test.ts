import { randomUUID } from 'node:crypto';
import { deleteMe } from '@ows/core/contract/api/accounts';
import {
  backUpAttempt,
  deleteRun,
  getLeaderboard,
  getRun,
  listAttempts,
  listNearbyRuns,
  listRuns,
  listRunsAtStation,
  lookUpRuns,
  saveRun,
  submitAttempt,
} from '@ows/core/contract/api/races';
import type { Run } from '@ows/core/contract/race';
import { numberedId, simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { offsetBy, type LatLon } from '@ows/core/stations/geo';
import { beforeEach, describe, expect, test } from 'vitest';
import { HOUR_MS } from '../services';
import { befriend } from '../social/friendships';
import { useTestApi, type TestAthlete } from '../testing/testApi';
import { attempts, leaderboardEntries, runs } from './tables';
import { createRun, submitRace } from './testFixtures';

const api = useTestApi();
let ann: TestAthlete, bob: TestAthlete;
beforeEach(async () => {
  [ann, bob] = [await api.signUp('Ann'), await api.signUp('Bob')];
});

const at = ({ id }: { id: string }) => ({ params: { id } });
const save = async (athlete: TestAthlete, run: Run) =>
  (await athlete.send(saveRun, { ...at(run), body: run })).statusCode;
const ids = (list: { id: string }[]) => list.map(({ id }) => id);

test("a run of 0 m, or with an athlete's own exercise, is refused as new and as an edit", async () => {
  const run = await createRun(ann);
  const onOneSpot = (id) => simulatedRun(id, [run.stops[0], run.stops[0]]);
  const withOwn = (id) => simulatedRun(id, undefined, [{ exerciseId: 'own:reps:Log lift', target: 5 }]);
  for (const make of [onOneSpot, withOwn]) {
    expect([await save(ann, make(randomUUID())), await save(ann, make(run.id))]).toEqual([400, 400]);
  }
  expect((await ann.call(listRuns, { query: { by: 'me' } })).items).toEqual([run]);
});

test('a look-up leaves out runs that are private, deleted or gone with their owner', async () => {
  const made = [await createRun(ann), await createRun(ann, { visibility: 'private' }), await createRun(ann)];
  await ann.call(deleteRun, at(made[2]));
  const lookUp = () => bob.call(lookUpRuns, { body: { ids: ids(made) } });
  expect(await lookUp()).toEqual([made[0]]);
  await ann.call(deleteMe);
  expect(await lookUp()).toEqual([]);
});

test('the server measures a run itself, and a repeated save makes no second one', async () => {
  const run = await createRun(ann, { distanceM: 1, locked: true });
  expect(run).toMatchObject({ distanceM: 800, ownerId: ann.userId, locked: false });
  expect(await Promise.all([save(ann, run), save(ann, run)])).toEqual([200, 200]);
  expect((await ann.call(listRuns, { query: { by: 'me' } })).items).toEqual([run]);
});

test('a run past its limits is refused', async () => {
  const run = simulatedRun(randomUUID());
  const stop = run.stops[0]!;
  const withTargets = (targets: typeof stop.targets) => [stop, { ...stop, targets }];
  for (const stops of [
    [stop],
    Array(16).fill(stop),
    withTargets([]),
    withTargets(Array(5).fill(stop.targets[0])),
    withTargets([{ exerciseId: 'squat', target: 0 }]),
  ]) {
    expect(await save(ann, { ...run, stops })).toBe(400);
  }
});

test("nobody else can see a private run, or change or delete anyone's", async () => {
  const [secret, shared] = [await createRun(ann, { visibility: 'private' }), await createRun(ann)];
  const body = simulatedAttempt(secret, { id: randomUUID() });
  expect((await bob.send(getRun, at(secret))).statusCode).toBe(404);
  expect((await bob.send(getLeaderboard, at(secret))).statusCode).toBe(404);
  expect((await bob.send(submitAttempt, { ...at(body), body })).statusCode).toBe(404);
  expect(await save(bob, { ...shared, title: 'Taken' })).toBe(409);
  expect((await bob.send(deleteRun, at(shared))).statusCode).toBe(403);
  await bob.call(deleteRun, at(secret));
  expect([await ann.call(getRun, at(secret)), await bob.call(getRun, at(shared))]).toEqual([secret, shared]);
});

describe('editing', () => {
  test('ends with the first submitted attempt, though a private run can still be shared', async () => {
    const run = await createRun(ann, { visibility: 'private' });
    const renamed = { ...run, title: 'Renamed' };
    expect(await save(ann, renamed)).toBe(200);
    await submitRace(ann, run);
    expect(await save(ann, run)).toBe(409);
    expect(await save(ann, { ...renamed, stops: run.stops.slice(1) })).toBe(409);
    expect(await save(ann, { ...renamed, visibility: 'shared' })).toBe(200);
    expect(await save(ann, renamed)).toBe(409);
    expect(await bob.call(getRun, at(run))).toMatchObject({ title: 'Renamed', locked: true });
  });

  test('and a submission at the same moment never both succeed', async () => {
    const run = await createRun(ann);
    const body = simulatedAttempt(run, { id: randomUUID() });
    const [edited, submitted] = await Promise.all([
      save(ann, { ...run, stops: run.stops.slice(1) }),
      bob.send(submitAttempt, { ...at(body), body }),
    ]);
    expect([edited, submitted.statusCode].sort()).toEqual([200, 409]);
  });
});

describe('lists', () => {
  const from = (start: LatLon, change: Partial<Run> = {}) =>
    createRun(ann, { ...simulatedRun(randomUUID(), [start, offsetBy(start, 300, 0)]), ...change });

  test('nearby runs are shared, nearest first, across the antimeridian', async () => {
    const here = { lat: -16.8, lon: 179.99 };
    const [far, near] = [await from(offsetBy(here, 9000, -9000)), await from(offsetBy(here, 0, 3000))];
    await from(offsetBy(here, 0, 26_000));
    await from(here, { visibility: 'private' });
    expect(ids(await bob.call(listNearbyRuns, { query: here }))).toEqual(ids([near, far]));
  });

  test("a station's runs and friends' runs are shared ones, in pages", async () => {
    const shared = [await createRun(ann), await createRun(ann), await createRun(ann)];
    await createRun(ann, { visibility: 'private' });
    const station = at({ id: numberedId(1) });
    const first = await bob.call(listRunsAtStation, { ...station, query: { limit: 2 } });
    const second = await bob.call(listRunsAtStation, { ...station, query: { cursor: first.next! } });
    expect(ids([...first.items, ...second.items]).sort()).toEqual(ids(shared).sort());

    const friendsRuns = async () => (await bob.call(listRuns, { query: { by: 'friends' } })).items;
    expect(await friendsRuns()).toEqual([]);
    await befriend(api.db, ann.userId, bob.userId, api.now);
    expect(ids(await friendsRuns()).sort()).toEqual(ids(shared).sort());
  });
});

test('a deleted run is hidden at once, purged within the hour and cannot come back', async () => {
  const [run, other] = [await createRun(ann), await createRun(ann)];
  const [body, kept] = [await submitRace(bob, run), await submitRace(bob, other)];
  await api.runJobs();
  await ann.call(deleteRun, at(run));
  await ann.call(deleteRun, at(run));
  expect((await bob.send(getLeaderboard, at(run))).statusCode).toBe(404);
  expect(ids((await ann.call(listRuns, { query: { by: 'me' } })).items)).toEqual([other.id]);

  api.advance(HOUR_MS);
  await api.runJobs();
  await bob.call(backUpAttempt, { ...at(body), body });
  expect(await save(ann, run)).toBe(404);
  expect(ids((await bob.call(listAttempts, { query: {} })).items)).toEqual([kept.id]);
  expect(await api.db.$count(attempts)).toBe(1);
  expect(await api.db.selectDistinct({ id: leaderboardEntries.runId }).from(leaderboardEntries)).toEqual([
    { id: other.id },
  ]);
  expect(await api.db.select().from(runs)).toContainEqual(
    expect.objectContaining({ id: run.id, stops: [], deletedAt: expect.any(String) }),
  );
});
