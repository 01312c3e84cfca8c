import { installFakeNetwork } from '@/testing/fakeNetwork';
import { installFresh, relaunch, sessionOf } from '@/testing/launchApi';

jest.useFakeTimers();
jest.mock('./catchUp', () => ({ catchUp: jest.fn() }));
jest.mock('@/features/shell/outboxJobs', () => ({}));
let network, backup, workouts;

const settle = () => jest.advanceTimersByTimeAsync(0);
const signIn = (name = 'ann') => require('@/api/session').beginSession(sessionOf(name)).then(settle);
const uploaded = () => network.requests.flatMap(({ body }) => body?.workouts ?? []).map(({ id }) => id);

function newWorkout() {
  const at = '2026-05-01T07:00:00.000Z';
  const ids = {
    id: require('@/data/ids').newId(),
    userId: require('@/data/owner').ownerUserId(),
    stationId: null,
  };
  return {
    ...ids,
    startedAt: at,
    endedAt: at,
    source: 'free',
    utcOffsetMinutes: 0,
    syncedToHealth: false,
    title: null,
    distanceM: 0,
    sets: [],
  };
}

async function save(workout = newWorkout()) {
  await workouts.put(workout);
  await jest.advanceTimersByTimeAsync(10);
  return workout;
}

async function start() {
  backup = require('./workoutBackup');
  ({ workouts } = require('@/data/workouts'));
  await require('@/features/account/start').default();
}

beforeEach(async () => {
  network = installFakeNetwork();
  await installFresh();
  await start();
});

it('uploads nothing unasked, and with the switch on only later workouts', async () => {
  const asGuest = await save();
  await signIn();
  const earlier = await save();
  await backup.setAutomaticBackup(true);
  const later = await save();
  await save({ ...earlier, title: 'Corrected' });
  await workouts.remove(asGuest.id);
  await settle();
  expect([network.requests.length, uploaded()]).toEqual([1, [later.id]]);
  expect(await backup.listLocalOnly()).toEqual([earlier.id]);
});

it("uploads chosen history in batches, after which it is that account's alone", async () => {
  for (let count = 0; count < 51; count++) await save();
  await signIn();
  await backup.uploadWorkouts(await backup.listLocalOnly());
  await settle();
  expect(network.requests.map(({ body }) => body.workouts.length)).toEqual([50, 1]);
  expect(await backup.listLocalOnly()).toEqual([]);
  await signIn('bo');
  expect(await workouts.ids()).toEqual([]);
});

it('follows a correction and a deletion of what was uploaded', async () => {
  await signIn();
  const workout = await save();
  await backup.uploadWorkouts([workout.id]);
  await settle();
  await save({ ...workout, title: 'Corrected' });
  await workouts.remove(workout.id);
  await settle();
  expect(network.requests.map(({ method }) => method)).toEqual(['PUT', 'PUT', 'DELETE']);
  expect(network.requests[1].body.workouts[0].title).toBe('Corrected');
});

it('queues at launch a workout that a killed app had saved but not queued', async () => {
  await signIn();
  await backup.setAutomaticBackup(true);
  await relaunch();
  await jest.advanceTimersByTimeAsync(10);
  const workout = newWorkout();
  await require('@/data/workouts').workouts.put(workout);
  await start();
  await backup.uploadMissed();
  await settle();
  expect(uploaded()).toEqual([workout.id]);
});

it('restores without sending back, resumes from its revision, and leaves a waiting correction alone', async () => {
  await signIn();
  await backup.setAutomaticBackup(true);
  const [restored, corrected, deleted] = [newWorkout(), await save(), await save()];
  const page = { workouts: [restored, corrected], deletedIds: [deleted.id], revision: 7, more: false };
  network.answer = ({ method }) => (method === 'GET' ? { status: 200, body: page } : { status: 503 });
  await save({ ...corrected, title: 'Corrected' });
  network.requests.length = 0;

  await backup.restoreWorkouts();
  await backup.restoreWorkouts();
  await settle();
  expect((await workouts.list()).records).toEqual([
    { ...corrected, title: 'Corrected' },
    { ...restored, syncedToHealth: true },
  ]);
  expect(network.requests.map(({ url }) => url.split('/').at(-1))).toEqual([
    'workouts?after=0',
    'workouts?after=7',
  ]);
  expect(await require('@/api/outboxStore').outboxItems.ids()).toHaveLength(1);
});

it('deletes on the server a workout that a killed app had removed but not queued', async () => {
  await signIn();
  const [kept, removed] = [await save(), await save()];
  await backup.uploadWorkouts([kept.id, removed.id]);
  await settle();
  await relaunch();
  await require('@/data/workouts').workouts.remove(removed.id);
  await start();
  network.requests.length = 0;
  await backup.uploadMissed();
  await settle();
  await backup.uploadMissed();
  await settle();
  expect(network.requests).toMatchObject([{ method: 'DELETE', url: expect.stringContaining(removed.id) }]);
});

it('does not queue again a deletion that the athlete discarded', async () => {
  await signIn();
  const { id } = await save();
  await backup.uploadWorkouts([id]);
  await settle();
  network.answer = () => 'unreachable';
  await workouts.remove(id);
  await settle();
  const { itemsOldestFirst } = require('@/api/outboxStore');
  await require('@/api/outboxSender').discardItem((await itemsOldestFirst())[0]);
  await backup.uploadMissed();
  expect(await itemsOldestFirst()).toEqual([]);
});

it('restores nothing for a guest when the athlete signs out part-way', async () => {
  await signIn();
  const page = { workouts: [newWorkout()], deletedIds: [], revision: 1, more: false };
  network.answer = () => ({ status: 200, body: page });
  jest.spyOn(workouts, 'get').mockImplementationOnce(() => require('@/api/session').forgetSession());
  await backup.restoreWorkouts();
  expect(await workouts.ids()).toEqual([]);
});
