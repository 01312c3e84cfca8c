import { randomUUID } from 'node:crypto';
import { deleteMe } from '@ows/core/contract/api/accounts';
import { backUpWorkouts, listWorkoutChanges } from '@ows/core/contract/api/history';
import { deleteRun, getLeaderboard, getRun, listAttempts, submitAttempt } from '@ows/core/contract/api/races';
import { SYNC_LIMITS, syncRecords } from '@ows/core/contract/api/sync';
import { simulatedAttempt } from '@ows/core/races/simulate';
import { switchBackup } from '@ows/core/sync/choice';
import { MemoryDevice } from '@ows/core/sync/memoryDevice';
import { describe, expect, it } from 'vitest';
import { createRun, submitRace } from '../races/testFixtures';
import { sampleWorkout } from '../testing/samples';
import { useTestApi } from '../testing/testApi';
import { syncedRecords, syncTotals, syncWrites } from './tables';

const api = useTestApi();

async function deviceOf(athlete, kinds = ['workouts', 'runs', 'attempts']) {
  const device = new MemoryDevice(kinds);
  await switchBackup(device, true, []);
  const calls = [];
  const catchUp = () =>
    device.sync(async (body) => {
      const reply = await athlete.call(syncRecords, { body });
      calls.push({ sent: body.records.length, got: reply.records.length });
      return reply;
    });
  const log = (workout = sampleWorkout()) =>
    device.save('workouts', workout.id, workout, 2).then(() => workout);
  return Object.assign(device, { catchUp, calls, log });
}

async function twoDevices(kinds?: string[]) {
  const ann = await api.signUp();
  return { ann, a: await deviceOf(ann, kinds), b: await deviceOf(ann) };
}

async function inTurn(...devices) {
  for (const device of devices) await device.catchUp();
}

async function dump() {
  const tables = [syncedRecords, syncTotals, syncWrites];
  const rows = await Promise.all(tables.map((table) => api.db.select().from(table)));
  return async () => {
    for (const [index, table] of tables.entries()) {
      await api.db.delete(table);
      await api.db.insert(table).values(rows[index]);
    }
  };
}

it('keeps a correction to one set on one device and to another set on a second', async () => {
  const { ann, a, b } = await twoDevices();
  const [first, second] = [sampleWorkout().sets[0], sampleWorkout().sets[0]];
  const workout = await a.log(sampleWorkout({ sets: [first, second] }));
  await inTurn(a, b);
  await a.log({ ...workout, sets: [{ ...first, reps: 11 }, second] });
  await b.log({ ...workout, sets: [first, { ...second, reps: 12 }] });
  await inTurn(a, b, a);
  const [onServer] = (await ann.call(listWorkoutChanges, { query: {} })).workouts;
  for (const held of [a.get('workouts', workout.id), b.get('workouts', workout.id), onServer]) {
    expect(held.sets.map(({ reps }) => reps)).toEqual([11, 12]);
  }
});

it('is refilled after a restore from an older dump, even once its revisions have caught up', async () => {
  const { ann, a, b } = await twoDevices();
  const [corrected, deleted] = [await a.log(), await a.log()];
  await a.catchUp();
  const restore = await dump();
  const since = await a.log();
  await a.log({ ...corrected, title: 'Corrected' });
  await a.save('workouts', deleted.id, null);
  await inTurn(a, b);

  await restore();
  const others = Array.from({ length: 5 }, () => sampleWorkout());
  await ann.call(backUpWorkouts, { body: { workouts: others } });
  const afterwards = await a.log();
  await inTurn(a, b);

  const fresh = await deviceOf(ann);
  await fresh.catchUp();
  for (const device of [a, b, fresh]) {
    for (const { id } of [since, afterwards, ...others]) expect(device.get('workouts', id)).toBeDefined();
    expect([device.get('workouts', corrected.id).title, device.get('workouts', deleted.id)]).toEqual([
      'Corrected',
      undefined,
    ]);
  }
});

it('moves a long history in pages, each record once', async () => {
  const { a, b } = await twoDevices();
  for (let count = 0; count < 450; count++) await a.log(sampleWorkout({ sets: [] }));
  await inTurn(a, b);
  expect(a.calls).toEqual([0, 200, 200, 50].map((sent) => ({ sent, got: 0 })));
  expect(b.calls).toEqual([200, 200, 50].map((got) => ({ sent: 0, got })));
});

it('keeps a kind, a format and a field that it and a device do not know', async () => {
  const { a, b } = await twoDevices(['workouts', 'plans']);
  const workout = sampleWorkout();
  await a.save('plans', 'spring', { id: 'spring', weeks: 6 });
  await a.save('workouts', workout.id, { ...workout, mood: 'good' }, 9);
  await inTurn(a, b);
  expect(b.get('workouts', workout.id)).toEqual({ ...workout, mood: 'good' });
  b.learn('plans');
  await b.catchUp();
  expect(b.get('plans', 'spring')).toEqual({ id: 'spring', weeks: 6 });
});

it('refuses what does not fit, takes the rest, and shows no other athlete any of it', async () => {
  const { a, b } = await twoDevices();
  const deleted = await a.log();
  await a.catchUp();
  await api.db.update(syncTotals).set({ bytes: SYNC_LIMITS.accountBytes + 1 });
  const { id } = await a.log();
  await a.save('workouts', deleted.id, null);
  await a.save('runs', 'not-a-uuid', {});
  await a.save('runs', 'not/an id', {});
  await inTurn(a, b);
  expect(a.refusals.map(({ code }) => code)).toEqual(['damaged', 'backupFull', 'invalid']);
  expect([a.get('workouts', id)?.id, b.get('workouts', id), b.get('workouts', deleted.id)]).toEqual([
    id,
    undefined,
    undefined,
  ]);
  expect((await (await api.signUp()).call(syncRecords, { body: {} })).records).toEqual([]);
});

describe('a race', () => {
  async function race(device, run) {
    const { track, ...attempt } = simulatedAttempt(run, { id: randomUUID() });
    device.attachments.set(attempt.id, track);
    await device.save('attempts', attempt.id, attempt);
    const workout = await device.log(sampleWorkout({ id: attempt.workoutId, source: 'race' }));
    await device.catchUp();
    return { attempt, track, workout };
  }

  it('reaches the second device with its track, unranked until it is submitted', async () => {
    const { ann, a, b } = await twoDevices();
    const run = await createRun(ann);
    const { attempt, track } = await race(a, run);
    await b.catchUp();
    expect([
      b.get('runs', run.id).title,
      b.get('attempts', attempt.id),
      b.attachments.get(attempt.id),
    ]).toEqual([run.title, attempt, track]);
    const board = async () => (await ann.call(getLeaderboard, { params: run, query: {} })).items;
    expect(await board()).toEqual([]);

    await ann.call(submitAttempt, { params: attempt, body: { ...attempt, track } });
    await b.catchUp();
    expect(b.get('attempts', attempt.id).submitted).toBe(true);
    await b.save('attempts', attempt.id, null);
    await inTurn(b, a);
    expect([await board(), a.get('attempts', attempt.id), a.attachments.size]).toEqual([[], undefined, 0]);
  });

  it.each([
    ['the run', (owner, run) => owner.call(deleteRun, { params: run }).then(api.runJobs)],
    ['their account', (owner) => owner.call(deleteMe)],
  ])("stays on its device, named as such, when the run's owner deletes %s", async (_, remove) => {
    const [{ ann, a, b }, owner] = [await twoDevices(), await api.signUp()];
    const run = await createRun(owner);
    const { attempt, workout } = await race(a, run);
    await remove(owner, run);
    await inTurn(a, b);
    expect((await ann.call(listAttempts, { query: {} })).items).toEqual([]);
    expect([a.get('attempts', attempt.id), await a.ledger.list('refused')]).toEqual([
      attempt,
      [{ kind: 'attempts', id: attempt.id }],
    ]);
    expect([b.get('workouts', workout.id), await b.ledger.list('refused')]).toEqual([workout, []]);
  });

  it('goes back to the run that has times on it when an edit is refused', async () => {
    const { ann, a } = await twoDevices();
    const run = await createRun(ann);
    await a.catchUp();
    await submitRace(await api.signUp(), run);
    await a.save('runs', run.id, { ...a.get('runs', run.id), title: 'Renamed' });
    await a.catchUp();
    expect([a.refusals[0].code, a.get('runs', run.id)]).toMatchObject([
      'conflict',
      { title: run.title, locked: true },
    ]);
    expect((await ann.call(getRun, { params: run })).title).toBe(run.title);
  });
});
