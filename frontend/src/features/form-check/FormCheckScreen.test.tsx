import { rig } from '@/testing/formCheckRig';
import { filmSet } from '@ows/core/body/film';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Profiler } from 'react';
import { Alert, AppState, Linking } from 'react-native';
import { useCameraOpen } from '@/data/cameraOpen';
import { useSettings } from '@/data/settings';
import { workouts } from '@/data/workouts';
import { PoseError } from '@/platform/pose/types';
import { drafts } from './drafts';
import { FormCheckScreen } from './FormCheckScreen';
import { LiveSet } from './LiveSet';
import recoverWorkouts from './start';
import { SetActions } from './summary/SetActions';

jest.useFakeTimers();

const squats = (amount: number, options = {}) => filmSet('squat', { amount, fps: 10, ...options });
const history = async () => (await workouts.list()).records;
const appStateListeners = new Set<(state: string) => void>();
let renders = 0;

const profiled = () => (
  <Profiler id="screen" onRender={() => (renders += 1)}>
    <FormCheckScreen />
  </Profiler>
);

async function open(params: Record<string, string>) {
  rig.params = params;
  render(profiled());
  await rig.wait(0);
}

async function press(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await rig.wait(0);
}

async function setAppState(state: string) {
  AppState.currentState = state;
  act(() => [...appStateListeners].forEach((listener) => listener(state)));
  await rig.wait(0);
}

beforeEach(async () => {
  rig.reset();
  useSettings.setState({ voice: 'coach', cameraFacing: 'front' });
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_event, listener) => {
    appStateListeners.add(listener);
    return { remove: () => appStateListeners.delete(listener) };
  });
});

afterEach(async () => {
  await rig.wait(0);
  expect(rig.camera).toBeNull();
  expect(useCameraOpen.getState()).toBe(false);
  for (const { id } of await history()) await workouts.remove(id);
});

test('a set is counted aloud with no tap, and Stop saves it and opens its summary', async () => {
  await open({ exercise: 'squat', weightKg: '10' });
  expect(useCameraOpen.getState()).toBe(true);
  await rig.show(squats(3));
  expect(screen.getByTestId('rep-count')).toHaveTextContent('3');
  expect(screen.getByTestId('form-score')).toHaveTextContent('100');
  expect(rig.spoken).toEqual(['Go', '1', '2', '3']);

  await press('stop-set');
  const [workout] = await history();
  expect(workout.sets).toMatchObject([{ reps: 3, formScore: 100, manual: false, weightKg: 10 }]);
  expect(rig.router.replace.mock.calls).toEqual([[`/summary/${workout.id}`]]);
  expect(await drafts.ids()).toEqual([]);
  expect(rig.camera).toBeNull();
});

test('frames cause no render, only reps do', async () => {
  await open({ exercise: 'squat' });
  await rig.show(squats(1, { leadOutSeconds: 3 }));
  renders = 0;
  await rig.show(squats(2, { fps: 30 }));
  expect(renders).toBe(2);
});

test.each([
  ['coach', ['Go', 'No rep. Go lower', '1']],
  ['counts', ['Go', 'No rep', '1']],
  ['mute', []],
])('in the %s voice mode a shallow rep is on screen, and spoken as chosen', async (voice, spoken) => {
  useSettings.setState({ voice });
  await open({ exercise: 'squat' });
  await rig.show(squats(1, { form: { bottomDeg: 115 } }));
  expect(screen.getByTestId('cue')).toHaveTextContent('No rep. Go lower');
  expect(screen.getByTestId('form-score')).toHaveTextContent('–');
  await rig.show(squats(1));
  expect(rig.spoken.map((text) => text.split(',')[0])).toEqual(spoken);
});

test('knee push-ups are named once, and saved as that unless the athlete overrules it', async () => {
  await open({ exercise: 'push-up' });
  await rig.show(filmSet('push-up', { variant: 'knee', amount: 2, fps: 10 }));
  expect(rig.spoken).toEqual(['Go', '1', '2, Counting as: Knee push-up']);
  await press('stop-set');
  expect((await history())[0].sets).toMatchObject([
    { reps: 2, variant: 'knee', workEndedAt: expect.any(String) },
  ]);

  const [workout] = await history();
  render(<SetActions workout={workout} set={workout.sets[0]} />);
  await press('correct-count');
  await press('saved-as-standard');
  await press('weight-more');
  await press('save-correction');
  expect((await history())[0].sets).toMatchObject([
    { reps: 2, variant: 'standard', weightKg: 2.5, formScore: 100 },
  ]);
});

test('a race says why a knee push-up does not count, even with counts only', async () => {
  useSettings.setState({ voice: 'counts' });
  render(<LiveSet mode="race" workoutId="" exerciseId="push-up" target={1} onFinish={jest.fn()} />);
  await rig.wait(0);
  await rig.show(filmSet('push-up', { variant: 'knee', amount: 1, fps: 10 }));
  expect(rig.spoken).toEqual(['Go', "No rep. Knee push-ups don't count in a race"]);
  screen.unmount();
});

test('a sagging plank stops the timer and says so', async () => {
  await open({ exercise: 'plank' });
  await rig.show(
    filmSet('plank', { amount: 9, fps: 10, form: (second) => ({ sagDeg: second < 4 ? 0 : 30 }) }),
  );
  expect(screen.getByTestId('hold-timer')).toHaveTextContent(/^[34]$/);
  expect(screen.getByTestId('cue')).toHaveTextContent('Timer paused. Lift your hips');
  expect(rig.spoken).toContain('Timer paused. Lift your hips');
});

test('a set goes on after a five-minute call, a flip and a camera failure', async () => {
  await open({ exercise: 'squat' });
  await rig.show(squats(2));
  await setAppState('background');
  expect(rig.camera).toBeNull();
  rig.clockMs += 300_000;
  await setAppState('active');
  await rig.show(squats(1));

  await press('flip-camera');
  expect(rig.camera?.facing).toBe('back');
  await rig.show(squats(1));

  act(() => rig.camera?.listener.onError(new PoseError('cameraFailed')));
  await press('retry');
  await rig.show(squats(1));
  expect(screen.getByTestId('rep-count')).toHaveTextContent('5');
});

test('a hold gains no time from a call', async () => {
  const plank = filmSet('plank', { amount: 3, fps: 10 });
  await open({ exercise: 'plank' });
  await rig.show(plank);
  await setAppState('background');
  rig.clockMs += 60_000;
  await setAppState('active');
  await rig.show(plank);
  expect(screen.getByTestId('hold-timer')).toHaveTextContent(/^[56]$/);
});

test('what a killed app had counted is recovered once, and never over a finished set', async () => {
  await open({ exercise: 'squat' });
  await rig.show(squats(2));
  const [draft] = (await drafts.list()).records;
  await recoverWorkouts();
  await recoverWorkouts();
  expect(await history()).toMatchObject([{ sets: [{ reps: 2 }] }]);

  await rig.show(squats(1));
  await press('stop-set');
  await drafts.put(draft);
  await recoverWorkouts();
  expect(await history()).toMatchObject([{ sets: [{ reps: 3 }] }]);
  expect(await drafts.ids()).toEqual([]);
});

test('another exercise starts from zero, and the set that was left is saved', async () => {
  await open({ exercise: 'squat' });
  await rig.show(squats(2));
  rig.params = { exercise: 'lunge' };
  screen.rerender(profiled());
  await rig.wait(0);
  expect(screen.getByTestId('rep-count')).toHaveTextContent('0');
  expect(await history()).toMatchObject([{ sets: [{ exerciseId: 'squat', reps: 2 }] }]);

  screen.unmount();
  await rig.wait(0);
  expect(await history()).toHaveLength(1);
});

test('a failed save is shown and can be repeated', async () => {
  await open({ exercise: 'squat' });
  await rig.show(squats(2));
  jest.spyOn(workouts, 'put').mockRejectedValueOnce(new Error('Full'));
  await press('stop-set');
  expect(screen.getByTestId('unsaved-set')).toHaveTextContent(/2 reps/);
  expect(rig.router.replace).not.toHaveBeenCalled();
  await press('save-again');
  expect(await history()).toMatchObject([{ sets: [{ reps: 2 }] }]);
});

test('a refusal is asked for once and explained, and allowing it in the settings starts the camera', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  rig.permission = { granted: false, canAskAgain: true };
  await open({ exercise: 'squat' });
  await press('open-settings');
  expect(openSettings).toHaveBeenCalled();
  await setAppState('background');
  await setAppState('active');
  expect(screen.getByTestId('camera-denied')).toBeOnTheScreen();
  expect(rig.timesAsked).toBe(1);

  await setAppState('background');
  rig.permission = { granted: true, canAskAgain: true };
  await setAppState('active');
  expect(screen.getByTestId('rep-count')).toBeOnTheScreen();
});

test('Stop with nothing counted saves nothing, and offers manual entry', async () => {
  await open({ exercise: 'squat' });
  await rig.show(squats(1, { form: { bottomDeg: 115 } }));
  await press('stop-set');
  expect(screen.getByTestId('nothing-counted')).toBeOnTheScreen();
  await press('manual-entry');
  expect(screen.getByTestId('manual-amount')).toBeOnTheScreen();
  screen.unmount();
  await rig.wait(0);
  expect([...(await history()), ...(await drafts.ids())]).toEqual([]);
});

test('a typed number outlasts a look at the camera, and is not saved by closing', async () => {
  await open({ exercise: 'squat' });
  await press('manual-entry');
  fireEvent.changeText(screen.getByTestId('manual-amount'), '17');
  await press('use-camera');
  await press('manual-entry');
  expect(screen.getByTestId('manual-amount')).toHaveDisplayValue('17');

  const ask = jest
    .spyOn(Alert, 'alert')
    .mockImplementation((_title, _message, buttons) => buttons[1].onPress());
  await press('back');
  expect([ask.mock.calls.length, rig.router.back.mock.calls.length]).toEqual([1, 1]);
  screen.unmount();
  await rig.wait(0);
  expect([...(await history()), ...(await drafts.ids())]).toEqual([]);
});

test('a 2:05 plank that is typed in is a workout of 2:05', async () => {
  await open({ exercise: 'plank' });
  await press('manual-entry');
  fireEvent.changeText(screen.getByTestId('manual-amount'), '125');
  await press('manual-done');
  const [{ startedAt, endedAt }] = await history();
  expect(Date.parse(endedAt) - Date.parse(startedAt)).toBe(125_000);
});

test('a manual hold is timed aloud and saved without a score', async () => {
  await open({ exercise: 'crow', target: '12' });
  await press('start-timer');
  for (let second = 0; second < 5 + 14; second++) await rig.wait(1000);
  await press('pause-timer');
  await press('manual-done');
  expect(rig.spoken).toEqual(['Go', '10 seconds', 'Target reached', '14 seconds.']);
  expect(await history()).toMatchObject([{ sets: [{ holdSeconds: 14, manual: true, formScore: null }] }]);
});

test('a race without a camera goes to manual entry, which takes a second a rep', async () => {
  rig.permission = { granted: false, canAskAgain: false };
  const onFinish = jest.fn();
  const after = (seconds) => (
    <LiveSet
      mode="race"
      workoutId="race"
      exerciseId="squat"
      target={5}
      mostByHand={seconds}
      onFinish={onFinish}
    />
  );
  render(after(4));
  await rig.wait(0);
  await press('manual-done');
  expect(onFinish).not.toHaveBeenCalled();
  screen.rerender(after(5));
  fireEvent.changeText(screen.getByTestId('manual-amount'), '50');
  await press('manual-done');
  expect(onFinish.mock.calls).toMatchObject([[{ reps: 5, manual: true }]]);
});

test('a demo is labelled, opens no camera and saves nothing', async () => {
  await open({ exercise: 'squat', demo: '1' });
  await rig.wait(8000);
  expect(screen.getByTestId('demo-badge')).toBeOnTheScreen();
  expect(screen.getByTestId('rep-count')).toHaveTextContent('2');
  expect(rig.camera).toBeNull();
  await rig.wait(20_000);
  expect(screen.getByTestId('demo-summary')).toBeOnTheScreen();
  expect([...(await history()), ...(await drafts.ids())]).toEqual([]);
});
