import { randomUUID } from 'node:crypto';
import { deleteMe } from '@ows/core/contract/api/accounts';
import {
  backUpAttempt,
  deleteAttempt,
  deleteRun,
  getAttempt,
  getLeaderboard,
  getRun,
  listAttempts,
  listRaceDeletions,
  submitAttempt,
} from '@ows/core/contract/api/races';
import type { RaceAttempt, Run } from '@ows/core/contract/race';
import { simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { beforeEach, describe, expect, test } from 'vitest';
import { befriend } from '../social/friendships';
import { useTestApi, type TestAthlete } from '../testing/testApi';
import { createRun, submitRace } from './testFixtures';

const api = useTestApi();
let ann: TestAthlete, bob: TestAthlete, run: Run;
beforeEach(async () => {
  [ann, bob] = [await api.signUp('Ann'), await api.signUp('Bob')];
  run = await createRun(ann);
});

const at = ({ id }: { id: string }) => ({ params: { id } });
const raced = (how = {}, on = run) => simulatedAttempt(on, { id: randomUUID(), ...how });
const submit = (athlete: TestAthlete, body: RaceAttempt) =>
  athlete.send(submitAttempt, { ...at(body), body });
const board = (athlete: TestAthlete, query = {}) => athlete.call(getLeaderboard, { ...at(run), query });
const standings = async (athlete: TestAthlete, query = {}) =>
  (await board(athlete, query)).items.map(({ rank, displayName }) => `${rank} ${displayName}`);

describe('a submission', () => {
  test('is timed by the server', async () => {
    const attempt = raced();
    const reply = await submit(bob, { ...attempt, totalMs: 1000, splitsMs: [1, 1, 998] });
    expect(reply.json()).toEqual({ totalMs: attempt.totalMs, manual: false });
    expect(await bob.call(getAttempt, at(attempt))).toEqual({
      ...attempt,
      userId: bob.userId,
      submitted: true,
    });
    expect((await board(ann)).items).toEqual([
      {
        runId: run.id,
        userId: bob.userId,
        attemptId: attempt.id,
        totalMs: attempt.totalMs,
        displayName: 'Bob',
        createdAt: api.now,
        rank: 1,
        manual: false,
      },
    ]);
  });

  test('that is unverified stays private, says why, and cannot be patched up', async () => {
    const honest = raced();
    for (const [body, code] of [
      [raced({ metresPerSecond: 9 }), 'pace-too-fast'],
      [{ ...honest, track: honest.track.slice(0, 5) }, 'track-gap'],
      [honest, 'track-gap'],
    ] as const) {
      const reply = await submit(bob, body);
      expect([reply.statusCode, reply.json().code]).toEqual([422, code]);
      expect(await bob.call(getAttempt, at(body))).toMatchObject({ submitted: false });
    }
    expect(await standings(bob)).toEqual([]);
  });

  test('that is unfinished or on an easier course is not kept and locks nothing', async () => {
    const easier = simulatedRun(run.id, undefined, [{ exerciseId: 'squat', target: 1 }]);
    expect((await submit(bob, { ...raced(), state: 'aborted' })).statusCode).toBe(422);
    expect((await submit(bob, raced({}, easier))).statusCode).toBe(409);
    expect((await bob.call(listAttempts, { query: {} })).items).toEqual([]);
    expect((await ann.call(getRun, at(run))).locked).toBe(false);
  });

  test('sent many times at once, among others, leaves each athlete their best', async () => {
    const [slow, fast, anns] = [3, 5, 4].map((metresPerSecond) => raced({ metresPerSecond }));
    const replies = await Promise.all([
      ...[slow, fast, fast, slow, fast].map((attempt) => submit(bob, attempt!)),
      submit(ann, anns!),
    ]);
    expect(replies.map((reply) => reply.statusCode)).toEqual(Array(6).fill(200));
    expect((await board(ann)).items.map((entry) => entry.attemptId)).toEqual([fast!.id, anns!.id]);
    expect((await bob.call(listAttempts, { query: {} })).items).toHaveLength(2);
  });
});

test('a backup is ranked only once it is submitted', async () => {
  const body = raced();
  await bob.call(backUpAttempt, { ...at(body), body });
  expect(await standings(bob)).toEqual([]);
  await submit(bob, body);
  await bob.call(backUpAttempt, { ...at(body), body });
  expect(await standings(bob)).toEqual(['1 Bob']);
});

test("a track reaches nobody else: not a friend, and not the run's owner", async () => {
  await befriend(api.db, ann.userId, bob.userId, api.now);
  const body = await submitRace(bob, run);
  expect((await ann.send(getAttempt, at(body))).statusCode).toBe(404);
  expect((await ann.call(listAttempts, { query: {} })).items).toEqual([]);
  expect((await submit(ann, body)).statusCode).toBe(409);
  expect((await ann.send(getLeaderboard, at(run))).body).not.toMatch(/track|lat/);
  await ann.call(deleteAttempt, at(body));
  expect(await standings(ann)).toEqual(['1 Bob']);
});

describe('the leaderboard', () => {
  test('can hide manual attempts, and then ranks an athlete by their best other one', async () => {
    await submitRace(ann, run, { metresPerSecond: 4 });
    await submitRace(bob, run, { metresPerSecond: 3 });
    await submitRace(bob, run, { metresPerSecond: 5, manual: true });
    expect((await board(ann)).items.map((entry) => entry.manual)).toEqual([true, false]);
    expect(await standings(ann, { manual: 'hide' })).toEqual(['1 Ann', '2 Bob']);
  });

  test('shares ranks between equal times across pages, and gives your own wherever it is', async () => {
    for (const metresPerSecond of [5, 4, 4, 4])
      await submitRace(await api.signUp(), run, { metresPerSecond });
    await submitRace(bob, run, { metresPerSecond: 3 });
    const first = await board(bob, { limit: 2 });
    const second = await board(bob, { limit: 3, cursor: first.next });
    expect([...first.items, ...second.items].map((entry) => entry.rank)).toEqual([1, 2, 2, 2, 5]);
    expect([first.own?.rank, second.next, (await board(ann)).own]).toEqual([5, null, null]);
    expect((await bob.send(getLeaderboard, { ...at(run), query: { cursor: 'x' } })).statusCode).toBe(400);
  });

  test('of friends holds you and them', async () => {
    await submitRace(await api.signUp('Stranger'), run, { metresPerSecond: 5 });
    await submitRace(ann, run, { metresPerSecond: 4 });
    await submitRace(bob, run, { metresPerSecond: 3 });
    expect(await standings(bob, { among: 'friends' })).toEqual(['1 Bob']);
    await befriend(api.db, ann.userId, bob.userId, api.now);
    expect(await standings(bob, { among: 'friends' })).toEqual(['1 Ann', '2 Bob']);
    expect((await board(bob, { among: 'friends' })).own?.rank).toBe(2);
  });

  test('keeps own ranks true as athletes improve, delete attempts and erase their accounts', async () => {
    const [cat, dan] = [await api.signUp('Cat'), await api.signUp('Dan')];
    const expectRanks = async (athletes: TestAthlete[], ranks: number[]) =>
      expect(await Promise.all(athletes.map(async (each) => (await board(each)).own?.rank))).toEqual(ranks);
    await Promise.all(
      [ann, bob, cat, dan].map((each, at) => submitRace(each, run, { metresPerSecond: 3 + at / 20 })),
    );
    await expectRanks([ann, bob, cat, dan], [4, 3, 2, 1]);
    const fast = await submitRace(bob, run, { metresPerSecond: 5 });
    await expectRanks([ann, bob, cat, dan], [4, 1, 3, 2]);
    await Promise.all([bob.call(deleteAttempt, at(fast)), dan.call(deleteMe), submitRace(cat, run)]);
    await expectRanks([ann, bob, cat], [3, 2, 1]);
  });

  test('falls back to the next best when an attempt is deleted', async () => {
    const slow = await submitRace(bob, run, { metresPerSecond: 3 });
    await bob.call(deleteAttempt, at(await submitRace(bob, run, { metresPerSecond: 5 })));
    expect((await board(bob)).own?.attemptId).toBe(slow.id);
  });
});

describe('a deletion', () => {
  test("is listed for the athlete's other devices, and for nobody else's", async () => {
    const [anns, bobs] = [await submitRace(ann, run), await submitRace(bob, run)];
    await ann.call(deleteAttempt, at(anns));
    await ann.call(deleteAttempt, at(bobs));
    expect(await standings(bob)).toEqual(['1 Bob']);
    await ann.call(deleteRun, at(run));
    await api.runJobs();
    const deleted = async (athlete: TestAthlete) =>
      (await athlete.call(listRaceDeletions, { query: {} })).items.map(({ id }) => id);
    expect(await deleted(ann)).toEqual(expect.arrayContaining([anns.id, run.id]));
    expect(await deleted(bob)).toEqual([]);
  });

  test('is not undone by a late upload from another device', async () => {
    const body = await submitRace(bob, run);
    await bob.call(deleteAttempt, at(body));
    await bob.call(backUpAttempt, { ...at(body), body });
    expect((await submit(bob, body)).statusCode).toBe(404);
    expect((await bob.call(listAttempts, { query: {} })).items).toEqual([]);
  });
});
