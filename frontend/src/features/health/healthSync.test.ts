import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { AppState, NativeModules } from 'react-native';
import { toast } from '@/components/ui/toast';
import { newId } from '@/data/ids';
import { updateSettings, useSettings } from '@/data/settings';
import { workouts } from '@/data/workouts';
import { listKeys, removeValues } from '@/platform/storage';
import { health, healthConnect } from '@/testing/healthNatives';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => require('@/testing/healthNatives').healthKit },
}));
jest.mock('@/components/ui/toast', () => ({
  ...jest.requireActual('@/components/ui/toast'),
  toast: jest.fn(),
}));
NativeModules.HealthConnect = healthConnect;

const { setHealthSync, startHealthSync } = require('./healthSync');
const { adoptEarlierWrites } = require('./ledger');
const { eraseHealthRecords } = require('@/features/me/erase/eraseDevice');

const settle = () => new Promise((resolve) => setTimeout(resolve, 20));
const finishWorkout = async (changes = {}) => {
  const workout = sampleWorkout(new Date().toISOString(), [{}], changes);
  await workouts.put(workout);
  await settle();
  return workout;
};

startHealthSync();
const onAppState = AppState.addEventListener.mock.calls.at(-1)[1];
const comeToFront = () => (onAppState('active'), settle());

beforeEach(async () => {
  Object.assign(health, { records: [], granted: false, willGrant: true });
  await updateSettings({ healthSync: false });
  await removeValues(await listKeys(''));
  toast.mockClear();
});

it('@acceptance 10: a finished workout is in the health store once, with its start and end', async () => {
  expect(await setHealthSync(true)).toBe('done');
  const workout = await finishWorkout();
  await workouts.put(workout);
  await comeToFront();
  expect(health.records).toEqual([{ id: workout.id, start: workout.startedAt, end: workout.endedAt }]);
  expect((await workouts.get(workout.id)).syncedToHealth).toBe(true);
});

it('writes nothing from before the toggle went on', async () => {
  await workouts.put(sampleWorkout('2020-05-01T10:00:00Z'));
  await setHealthSync(true);
  await comeToFront();
  expect(health.records).toEqual([]);
});

describe('a workout with times of its own', () => {
  const LAST_YEAR = { startedAt: '2020-05-01T10:00:00.000Z', endedAt: '2020-05-01T10:40:00.000Z' };
  const recordOf = ({ id }) => ({ id, start: LAST_YEAR.startedAt, end: LAST_YEAR.endedAt });
  const redate = ({ id }) => workouts.update(id, (saved) => ({ ...saved, ...LAST_YEAR })).then(settle);
  const redateElsewhere = ({ id }) =>
    workouts
      .rewrite([id], (_, stored) => ({ ...stored, data: { ...stored.data, ...LAST_YEAR } }))
      .then(settle);

  beforeEach(() => setHealthSync(true).then(settle));

  it('is written with them when logged afterwards, also if the first try fails', async () => {
    health.failNextWrite = true;
    const workout = await finishWorkout({ id: newId(), ...LAST_YEAR });
    expect(health.records).toEqual([]);
    await comeToFront();
    expect(health.records).toEqual([recordOf(workout)]);
  });

  it.each([
    ['here', redate],
    ['on another device', redateElsewhere],
  ])('is rewritten when its date is changed %s', async (_, change) => {
    const workout = await finishWorkout();
    await change(workout);
    expect(health.records).toEqual([recordOf(workout)]);
  });

  it('is rewritten once sync is back on', async () => {
    const workout = await finishWorkout();
    await setHealthSync(false);
    await redate(workout);
    expect(health.records[0].start).toBe(workout.startedAt);
    await setHealthSync(true);
    await settle();
    expect(health.records).toEqual([recordOf(workout)]);
  });

  it('is left to the device that wrote it, unless that was this one under release 0.1.0', async () => {
    const older = await finishWorkout({ syncedToHealth: true });
    await adoptEarlierWrites();
    const foreign = await finishWorkout({ syncedToHealth: true });
    await adoptEarlierWrites();
    await Promise.all([redate(older), redate(foreign)]);
    expect(health.records).toEqual([recordOf(older)]);
  });
});

it('stays off when permission is refused', async () => {
  health.willGrant = false;
  expect(await setHealthSync(true)).toBe('denied');
  expect(useSettings.getState().healthSync).toBe(false);
});

it('turns off with a notice when permission is revoked', async () => {
  await setHealthSync(true);
  health.granted = false;
  await comeToFront();
  expect(useSettings.getState().healthSync).toBe(false);
  expect(toast).toHaveBeenCalledWith(expect.stringContaining('taken away'), 'caution');
});

it('reports a failed write and makes it up later', async () => {
  await setHealthSync(true).then(settle);
  health.failNextWrite = true;
  await finishWorkout();
  expect([health.records.length, toast.mock.calls.length]).toEqual([0, 1]);
  await comeToFront();
  expect(health.records).toHaveLength(1);
});

it('deletes a record with its workout, and all of them with the data', async () => {
  await setHealthSync(true);
  const [first, second] = [await finishWorkout(), await finishWorkout()];
  await workouts.remove(first.id);
  await settle();
  expect(health.records.map(({ id }) => id)).toEqual([second.id]);
  expect(await eraseHealthRecords()).toBe(true);
  expect(health.records).toEqual([]);
  health.granted = false;
  expect(await eraseHealthRecords()).toBe(false);
});

it.each([
  ['takes its record along', true, 0],
  ['leaves its record without a complaint once permission is gone', false, 1],
])('with sync turned off, a deleted workout %s', async (_, granted, left) => {
  await setHealthSync(true);
  const workout = await finishWorkout();
  await setHealthSync(false);
  health.granted = granted;
  await workouts.remove(workout.id);
  await settle();
  expect(health.records).toHaveLength(left);
  expect(toast).not.toHaveBeenCalled();
});
