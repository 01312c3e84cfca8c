import { rig } from '@/testing/formCheckRig';
import { filmSet } from '@ows/core/body/film';
import { numberedId } from '@ows/core/races/simulate';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { useSettings } from '@/data/settings';
import { workouts } from '@/data/workouts';
import { drafts } from '@/features/form-check/drafts';
import { footageOf } from '@/features/form-check/review/footage';
import recoverWorkouts from '@/features/form-check/start';
import { PoseError } from '@/platform/pose/types';
import { fillDiskOnce } from '@/testing/sqlite';
import { FreeTrainingScreen } from './FreeTrainingScreen';

jest.useFakeTimers();

const film = (id, amount, leadOutSeconds = 1) => filmSet(id, { amount, fps: 10, leadOutSeconds });
const history = async () => (await workouts.list()).records;
const briefly = ({ sets }) => sets.map(({ exerciseId, reps, manual }) => [exerciseId, reps, manual]);
const shown = (testID) => screen.getByTestId(testID);

async function open(params = {}) {
  rig.params = params;
  render(<FreeTrainingScreen />);
  await rig.wait(0);
}

async function press(testID) {
  fireEvent.press(shown(testID));
  await rig.wait(500);
}

beforeEach(() => {
  rig.reset();
  useSettings.setState({ voice: 'coach', cameraFacing: 'front' });
  AppState.currentState = 'active';
});

afterEach(async () => {
  await rig.wait(0);
  expect(rig.camera).toBeNull();
  expect((await drafts.list()).records).toEqual([]);
  for (const { id } of await history()) await workouts.remove(id);
});

it('names and counts each set untouched, shows the rest, and saves one workout at its station', async () => {
  await open({ station: numberedId(7) });
  await rig.show(film('squat', 4));
  expect(shown('rep-count')).toHaveTextContent('4');
  expect(shown('cue')).toHaveTextContent('Squat');
  expect(rig.spoken.filter((words) => words === 'Squat')).toHaveLength(1);

  await rig.show(film('squat', 0, 9));
  expect(rig.spoken.at(-1)).toMatch(/^4 reps/);
  expect(shown('set-advice')).toHaveTextContent(rig.spoken.at(-1));
  expect(shown('rest-time')).toHaveTextContent(/^0:0[789]$/);
  await rig.wait(60_000);
  expect(shown('rest-time')).toHaveTextContent(/^1:0[789]$/);

  await rig.show(film('push-up', 3));
  expect(shown('cue')).toHaveTextContent('Push-up');
  await press('back');
  const [workout, ...others] = await history();
  expect(others).toEqual([]);
  expect(briefly(workout)).toEqual([
    ['squat', 4, false],
    ['push-up', 3, false],
  ]);
  expect(workout).toMatchObject({ title: 'Free training', stationId: numberedId(7) });
  expect(workout.sets.map(({ id }) => footageOf(id).clip.times.length > 20)).toEqual([true, true]);
  expect(rig.router.replace.mock.calls).toEqual([[`/summary/${workout.id}`]]);
});

it('ends the workout at its last set, not when the screen is left', async () => {
  await open();
  await rig.wait(30_000);
  await rig.show(film('squat', 4, 9));
  await rig.wait(10 * 60_000);
  await press('back');
  const [{ startedAt, endedAt }] = await history();
  expect(Date.parse(endedAt) - Date.parse(startedAt)).toBeLessThanOrEqual(30_000);
});

it('takes one tap to fix a guess, also of an earlier set, and keeps the fix safe', async () => {
  await open();
  for (const id of ['squat', 'push-up']) {
    await rig.show(film(id, 3));
    await press('stop-set');
  }
  await press('was-dip');
  expect(shown('shown-set')).toHaveTextContent('Set 2: Dip · 3 reps');
  await press('earlier-set');
  await press('drop-set');
  expect((await drafts.list()).records.map(briefly)).toEqual([[['dip', 3, true]]]);
  await press('was-squat');
  await press('finish-workout');
  expect((await history()).map(briefly)).toEqual([
    [
      ['squat', 3, false],
      ['dip', 3, true],
    ],
  ]);
});

it.each([
  ['nothing was counted', 0],
  ['the only set was none', 3],
])('saves nothing when %s', async (_, reps) => {
  await open();
  await rig.show(film('squat', reps, 9));
  if (reps) await press('drop-set');
  await press('finish-workout');
  expect(await history()).toEqual([]);
  expect(rig.router.back).toHaveBeenCalledTimes(1);
});

it('has every rep in history after the app is killed in mid-set', async () => {
  await open();
  await rig.show([...film('squat', 3, 9)]);
  await rig.show(film('push-up', 4, 0.5));
  await act(recoverWorkouts);
  expect((await history()).map(briefly)).toEqual([
    [
      ['squat', 3, false],
      ['push-up', 4, false],
    ],
  ]);
  screen.unmount();
});

it('keeps the set when the camera fails, and the workout when the disk is full', async () => {
  await open();
  await rig.show(film('squat', 3));
  act(() => rig.camera.listener.onError(new PoseError('cameraFailed')));
  await rig.wait(0);
  fillDiskOnce();
  await press('finish-workout');
  await press('save-again');
  expect((await history()).map(briefly)).toEqual([[['squat', 3, false]]]);
});
