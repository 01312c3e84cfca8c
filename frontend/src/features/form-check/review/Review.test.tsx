import { rig } from '@/testing/formCheckRig';
import { filmSet } from '@ows/core/body/film';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, View } from 'react-native';
import { useSettings } from '@/data/settings';
import { workouts } from '@/data/workouts';
import * as files from '@/platform/files';
import { FormCheckScreen } from '../FormCheckScreen';
import { SummaryScreen } from '../summary/SummaryScreen';
import { phoneMoveFor } from './betweenSets';
import { footageOf } from './footage';
import { ReviewScreen } from './ReviewScreen';

const mockWritten: string[] = [];
jest.mock('@/platform/storage', () => {
  class Watched extends Map<string, string> {
    set(key: string, value: string) {
      mockWritten.push(value);
      return super.set(key, value);
    }
  }
  return jest.requireActual('@/testing/memoryStorage').memoryStorage(new Watched());
});
jest.mock('@/platform/files', () => ({ writeFile: jest.fn() }));
jest.useFakeTimers();

async function press(testID: string, index = 0) {
  // Longer than a double tap.
  await rig.wait(1000);
  fireEvent.press(screen.getAllByTestId(testID).at(index));
  await rig.wait(0);
}

/** Three squats seen from the front, of which those in `caving` cave. */
async function doSet(caving: number[], fps = 10) {
  rig.spoken = [];
  rig.params = { exercise: 'squat' };
  render(<FormCheckScreen />);
  await rig.wait(0);
  const reminder = screen.queryByTestId('reminder') && screen.getByText(/^Remember/).props.children;
  const form = (rep: number) => ({ kneesCave: Number(caving.includes(rep)) });
  await rig.show(filmSet('squat', { amount: 3, fps, noiseM: 0.002, form, camera: { yawDeg: 0 } }));
  await press('stop-set');
  screen.unmount();
  const workout = await workouts.get(rig.router.replace.mock.lastCall[0].split('/').pop());
  return { workout, reminder };
}

const stack = (reviewing: boolean) => (
  <View>
    <SummaryScreen />
    {reviewing && <ReviewScreen />}
  </View>
);

async function openSummary(workoutId: string) {
  rig.params = { workoutId };
  render(stack(false));
  await rig.wait(0);
}

async function openReview(testID: string, index?: number) {
  await press(testID, index);
  expect(rig.router.push).toHaveBeenLastCalledWith('/review');
  screen.rerender(stack(true));
}

beforeEach(() => {
  rig.reset();
  AppState.currentState = 'active';
  useSettings.setState({ voice: 'coach' });
  // Each test is another day's training.
  jest.setSystemTime(Date.now() + 24 * 3_600_000);
});

test('a rep plays from its landmarks until the summary is left, and then from its measurements', async () => {
  const { workout } = await doSet([1]);
  const [{ id, repLog }] = workout.sets;
  const measured = `${repLog[1].measurements[0].value}%`;
  await openSummary(workout.id);
  await openReview('rep-row', 1);
  expect(screen.getByTestId('review-callout')).toHaveTextContent(`${measured}Target ≥ 92%`);
  expect(screen.getByTestId('review-gap')).toHaveTextContent(/as far apart as your feet, \d+ points less/);
  expect(screen.queryByTestId('review-acted')).toBeNull();

  const atMs = () => screen.getByTestId('review-scrubber').props['aria-valuenow'];
  const openedAtMs = atMs();
  await press('review-slow');
  await press('review-play');
  await rig.wait(800);
  expect(atMs() - openedAtMs).toBeCloseTo(200, -2);
  await press('review-previous');
  expect(screen.getByTestId('review-verdict')).toHaveTextContent(/No fault seen/);

  screen.unmount();
  expect(footageOf(id)).toBeUndefined();
  await openSummary(workout.id);
  await openReview('show-me');
  expect(screen.getByTestId('review-acted')).toBeTruthy();
  expect(screen.getByTestId('review-callout')).toHaveTextContent(`${measured}Target ≥ 92%`);
});

test('neither frames nor landmarks reach storage', async () => {
  mockWritten.length = 0;
  const { workout } = await doSet([1], 30);
  const { clip } = footageOf(workout.sets[0].id);
  await openSummary(workout.id);
  await openReview('rep-row', 1);
  await press('review-play');
  await rig.wait(500);

  // A draft after each rep, the workout and its index are all that is written, and each is smaller than the
  // landmarks of a third of a second. No fraction is among them, as every coordinate would be.
  expect(clip.times.length).toBeGreaterThan(150);
  expect(mockWritten.filter((value) => value.includes('repLog')).length).toBeGreaterThanOrEqual(4);
  for (const value of mockWritten) {
    expect(value.length).toBeLessThan((10 * clip.values.byteLength) / clip.times.length);
    expect(value).not.toMatch(/\d\.\d{2,}[,\]}]/);
  }
  expect(mockWritten.length).toBeLessThan(20);
  expect(files.writeFile).not.toHaveBeenCalled();
});

test('a set ends on one sentence, whose cue opens the next set, which hears that it improved', async () => {
  const first = await doSet([0, 1]);
  expect(first.reminder).toBeNull();
  expect(rig.spoken.at(-1)).toBe('3 reps, and one thing to change: push your knees out.');

  const second = await doSet([]);
  expect([rig.spoken[0], second.reminder]).toEqual(Array(2).fill('Remember: push your knees out'));
  expect(rig.spoken.at(-1)).toBe('3 reps, and better than your last set: steadier knees.');
  await openSummary(second.workout.id);
  expect(screen.getByTestId('set-advice')).toHaveTextContent(rig.spoken.at(-1));
  expect(screen.getByTestId('not-judged')).toHaveTextContent(/back angle.*to your side/);
  expect(footageOf(first.workout.sets[0].id)).toBeUndefined();
});

test('the voice says where the phone must go', () => {
  const [squat, plank] = ['squat', 'plank'].map((exerciseId) => ({ exerciseId, variant: 'standard' }));
  expect(phoneMoveFor(squat, plank)).toMatch(/^Move the phone: on the ground/);
});
