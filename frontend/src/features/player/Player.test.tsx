import { rig } from '@/testing/formCheckRig';
import { filmSet } from '@ows/core/body/film';
import { movementOf } from '@ows/core/exercises/catalogue';
import { numberedId } from '@ows/core/races/simulate';
import { emptySet } from '@ows/core/workouts/sets';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Alert, AppState } from 'react-native';
import { usePlayRequest } from '@/data/playing';
import { workouts } from '@/data/workouts';
import { phone } from '@/platform/restAlert/fakeNotifications';
import { PlayerScreen } from './PlayerScreen';
import { plays, takeStoredPlay } from './plays';

jest.useFakeTimers();

const step = (key, sets, target, restSeconds = 0) => ({ ...movementOf(key), sets, target, restSeconds });
const LUNCH = [{ kind: 'straight', steps: [step('squat', 2, 2, 20), step('crow', 1, 3, 20)] }];
const squats = (amount: number, leadOutSeconds = 5) => filmSet('squat', { amount, fps: 10, leadOutSeconds });
const history = async () => (await workouts.list()).records;
const appStateListeners = new Set<(state: string) => void>();

async function waitSeconds(seconds: number) {
  for (let second = 0; second < seconds; second++) await rig.wait(1000);
}

async function press(...testIDs: string[]) {
  for (const testID of testIDs) {
    // On iOS a sheet that follows another waits for it to go.
    if (!screen.queryByTestId(testID)) await rig.wait(200);
    fireEvent.press(screen.getByTestId(testID));
    await rig.wait(0);
  }
}

async function setAppState(state: string) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await rig.wait(0);
}

async function open(request) {
  usePlayRequest.setState(request, true);
  rig.params = { routineId: 'current' };
  render(<PlayerScreen />);
  await rig.wait(0);
  await rig.wait(0);
}

const play = (blocks, more = {}) =>
  open({ routine: { id: 'lunch', title: 'Lunch break', level: null, blocks }, ...more });

const savedSet = (key, set) => ({
  ...{ id: numberedId(1), userId: null, source: 'free', syncedToHealth: false, distanceM: 0 },
  ...{ title: null, stationId: null, note: 'Windy' },
  startedAt: new Date(Date.now() - 60_000).toISOString(),
  endedAt: new Date(Date.now() - 20_000).toISOString(),
  sets: [{ ...emptySet(numberedId(2), { ...movementOf(key), workoutId: numberedId(1) }), ...set }],
});

beforeEach(async () => {
  rig.reset();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons[1].onPress());
  await rig.wait(0);
  await workouts.removeMany(await workouts.ids());
  await plays.removeMany(await plays.ids());
});

test('a whole workout runs without a tap or a second load of the model, and is saved as one', async () => {
  const planDay = { planId: 'plan', day: '3' };
  await play(LUNCH, { planDay });
  await rig.show(squats(3));
  expect(screen.getByTestId('rest-countdown')).toHaveTextContent('20');
  expect(screen.getByTestId('set-advice')).toHaveTextContent(/3 reps/);
  expect(rig.camera).toBeNull();
  await waitSeconds(20);
  expect(screen.getByTestId('rep-count')).toHaveTextContent('0');
  await rig.show(squats(2));
  await waitSeconds(20 + 5 + 3);

  expect(rig.spoken.slice(0, 10)).toEqual([
    'Squat. 2 reps',
    'Go',
    '1',
    '2, Target reached',
    '3',
    'Set done',
    expect.stringMatching(/^3 reps/),
    'Rest 20 seconds. Next: Squat. 2 reps',
    '10 seconds. Get ready',
    'Squat. 2 reps',
  ]);
  expect(rig.spoken.at(-1)).toBe('Workout complete. Well done');
  expect(rig.modelLoads).toBe(1);
  expect(await history()).toMatchObject([
    { title: 'Lunch break', planDay, sets: [{ reps: 3, target: 2 }, { reps: 2 }, { holdSeconds: 3 }] },
  ]);
  expect(rig.router.replace).toHaveBeenCalledTimes(1);
  expect(await plays.ids()).toEqual([]);
});

test('the camera counts through an EMOM and an AMRAP, whose clocks end its sets', async () => {
  await play([
    { kind: 'emom', minutes: 2, steps: [step('squat', 1, 2)] },
    { kind: 'amrap', minutes: 1, steps: [step('squat', 1, 2)] },
  ]);
  await waitSeconds(10 + 15);
  await rig.show(squats(2));
  expect(screen.getByTestId('rest-countdown')).toHaveTextContent('45');
  await waitSeconds(45);
  await rig.show(squats(1, 1));
  await waitSeconds(60);
  await press('skip-rest');
  await rig.show(squats(2, 1));
  expect(screen.getByTestId('block-clock')).toHaveTextContent(/Round 2/);
  await rig.show(squats(1, 1));
  await waitSeconds(60);
  expect((await history())[0].sets.map(({ reps }) => reps)).toEqual([2, 1, 2, 1]);
});

test('a hand-counted set is not logged by the clock', async () => {
  await play([{ kind: 'emom', minutes: 1, steps: [step('scapular-pull', 1, 8)] }]);
  await waitSeconds(10 + 90);
  expect(await history()).toEqual([]);
  await press('skip-set');
  expect(await history()).toEqual([]);
  expect(rig.router.back).toHaveBeenCalled();
});

test('a pause closes the camera and keeps the count, and ending early saves the set under way', async () => {
  await play(LUNCH);
  await rig.show(squats(2));
  await waitSeconds(2);
  await press('add-rest');
  expect(screen.getByTestId('rest-countdown')).toHaveTextContent('33');
  await press('skip-rest');
  await rig.show(squats(1, 1));
  await press('pause-workout');
  expect(rig.camera).toBeNull();
  await press('resume-workout');
  expect(screen.getByTestId('rep-count')).toHaveTextContent('1');
  await press('back');
  expect(await history()).toMatchObject([{ sets: [{ reps: 2 }, { reps: 1 }] }]);
});

test("last time's weight is used and said, and a swap keeps to the equipment", async () => {
  await workouts.put(savedSet('pull-up', { reps: 5, weightKg: 20 }));
  await play([{ kind: 'straight', steps: [step('pull-up', 2, 5, 60)] }], { equipment: ['parallel_bars'] });
  expect(rig.spoken[0]).toBe('Pull-up. 5 reps, with 20 kilos');
  await press('current-exercise', 'swap');
  expect(screen.queryByTestId('swap-pull-up/negative')).toBeNull();
  await press(
    'swap-row',
    'manual-entry',
    'manual-done',
    'done-set',
    'corrected-amount-more',
    'save-correction',
    'back',
  );
  expect((await history())[0].sets).toMatchObject([{ exerciseId: 'row', reps: 8, weightKg: 0 }]);
});

test('a locked phone is told when the rest ends, and the next set waits for the athlete', async () => {
  await play([{ kind: 'superset', steps: [step('scapular-pull', 1, 8, 30), step('crow', 1, 3)] }]);
  await press('manual-done');
  expect([...phone.pending.values()]).toMatchObject([
    { dueMs: Date.now() + 30_000, content: { body: 'Next: Crow. 3 seconds' } },
  ]);
  await setAppState('background');
  await waitSeconds(60);
  expect(rig.spoken.at(-1)).toBe('Rest is over. Next: Crow. 3 seconds');
  expect([phone.pending.size, await history()]).toEqual([1, []]);
  await setAppState('active');
  expect(screen.getByTestId('hold-timer')).toBeOnTheScreen();
  expect(phone.pending.size).toBe(0);
});

test('a killed app resumes its workout, and saves one that is hours old', async () => {
  await play(LUNCH);
  await rig.show(squats(1, 1));
  await setAppState('background');
  screen.unmount();
  await rig.wait(600_000);
  AppState.currentState = 'active';
  await open(null);
  expect(screen.getByTestId('current-exercise')).toHaveTextContent('Squat 2/2');
  expect(screen.getByTestId('paused')).toBeOnTheScreen();
  expect(await history()).toEqual([]);

  await setAppState('background');
  screen.unmount();
  await rig.wait(3 * 3_600_000);
  expect(await takeStoredPlay(() => true)).toBeNull();
  expect(await history()).toMatchObject([{ sets: [{ reps: 1 }] }]);
});

test('another set joins its workout after the rest, with the same aim, and goes on past its target', async () => {
  const joins = savedSet('squat', { reps: 2, target: 2, weightKg: 10 });
  await workouts.put(joins);
  await open({ joins });
  expect(screen.getByTestId('rest-countdown')).toHaveTextContent('70');
  await press('skip-rest');
  await rig.show(squats(2, 8));
  await rig.show(squats(1, 21));
  const sets = [{ reps: 2 }, { reps: 3, target: 2, weightKg: 10, workoutId: joins.id }];
  expect(await history()).toMatchObject([{ note: 'Windy', sets }]);
  expect(rig.router.back).toHaveBeenCalledTimes(1);
});

test('a skipped set earns no rest, and a workout with no work is not saved', async () => {
  await play(LUNCH);
  await press('stop-set');
  expect(screen.queryByTestId('rest-sheet')).toBeNull();
  await press('back');
  expect(rig.router.back).toHaveBeenCalled();
  expect([...(await history()), ...(await plays.ids())]).toEqual([]);
});
