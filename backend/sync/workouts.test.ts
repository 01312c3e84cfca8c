import { backUpWorkouts, deleteWorkout, listWorkoutChanges } from '@ows/core/contract/api/history';
import { SYNC_LIMITS, syncRecords } from '@ows/core/contract/api/sync';
import { expect, it } from 'vitest';
import { sampleWorkout } from '../testing/samples';
import { useTestApi } from '../testing/testApi';
import { syncTotals } from './tables';

const api = useTestApi();
const backUp = (athlete, ...workouts) => athlete.call(backUpWorkouts, { body: { workouts } });
const asRecord = (data) => ({ kind: 'workouts', id: data.id, format: 2, data, edits: {} });
const changes = (athlete, after = 0, limit = 50) =>
  athlete.call(listWorkoutChanges, { query: { after, limit } });

it('gives each workout back once, whole, however often and concurrently it was sent', async () => {
  const ann = await api.signUp();
  const all = Array.from({ length: 5 }, () => sampleWorkout({ title: '"Legs" 💪', userId: ann.userId }));
  await Promise.all([backUp(ann, ...all, all[0]), backUp(ann, ...all), backUp(ann, all[4])]);

  const first = await changes(ann, 0, 3);
  const second = await changes(ann, first.revision, 3);
  expect([first.more, second.more]).toEqual([true, false]);
  expect(new Set([...first.workouts, ...second.workouts])).toEqual(new Set(all));
  expect(await changes(ann, second.revision)).toMatchObject({ workouts: [], revision: second.revision });
});

it('passes on a correction and a deletion, and a late upload does not undo the deletion', async () => {
  const [ann, workout] = [await api.signUp(), sampleWorkout()];
  await backUp(ann, workout);
  const { revision } = await changes(ann);
  await backUp(ann, { ...workout, title: 'Corrected' });
  expect((await changes(ann, revision)).workouts).toMatchObject([{ title: 'Corrected' }]);

  await ann.call(deleteWorkout, { params: workout });
  await backUp(ann, workout);
  expect(await changes(ann, revision)).toMatchObject({ workouts: [], deletedIds: [workout.id] });
});

it("keeps one athlete's workouts from another who knows the id", async () => {
  const [ann, bo, workout] = [await api.signUp(), await api.signUp(), sampleWorkout()];
  await backUp(ann, workout);
  expect((await changes(bo)).workouts).toEqual([]);
  await backUp(bo, { ...workout, userId: ann.userId, title: 'Overwritten' });
  await bo.call(deleteWorkout, { params: workout });
  expect((await changes(ann)).workouts).toEqual([{ ...workout, userId: ann.userId }]);
});

it('refuses more than an account may hold, and still lets it delete', async () => {
  const [ann, workout] = [await api.signUp(), sampleWorkout()];
  await backUp(ann, workout);
  await api.db.update(syncTotals).set({ bytes: SYNC_LIMITS.accountBytes });
  const response = await ann.send(backUpWorkouts, { body: { workouts: [sampleWorkout()] } });
  expect([response.statusCode, response.json().code]).toEqual([413, 'backupFull']);
  await ann.call(deleteWorkout, { params: workout });
  await backUp(ann, sampleWorkout({ sets: [] }));
  expect((await changes(ann)).workouts).toHaveLength(1);
});

it('lists the readable workouts of a page that holds a newer and a damaged one', async () => {
  const [ann, good, newer, damaged] = [await api.signUp(), sampleWorkout(), sampleWorkout(), sampleWorkout()];
  const sets = [{ ...newer.sets[0], exerciseId: 'moon-walk' }];
  const records = [{ ...newer, sets }, { id: damaged.id }, good].map(asRecord);
  await ann.call(syncRecords, { body: { records } });
  expect(await changes(ann)).toMatchObject({
    workouts: [{ id: good.id }],
    unreadableIds: [newer.id, damaged.id],
  });
});

it('keeps the fields that a program which replaces a workout does not know', async () => {
  const [ann, workout] = [await api.signUp(), sampleWorkout({ title: 'a\u0000b' })];
  const later = { ...workout, mood: 'good', sets: [{ ...workout.sets[0], grip: 'wide' }] };
  await ann.call(syncRecords, { body: { records: [asRecord(later)] } });
  await backUp(ann, { ...workout, sets: [{ ...workout.sets[0], reps: 3 }] });
  const { records } = await ann.call(syncRecords, { body: {} });
  expect(records[0].data).toMatchObject({
    title: 'a\u0000b',
    mood: 'good',
    sets: [{ grip: 'wide', reps: 3 }],
  });
});
