import { rig } from '@/testing/formCheckRig';
import { filmWave } from '@ows/core/pose/testing';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AppState, Share } from 'react-native';
import { PoseError } from '@/platform/pose/types';
import { CameraCheckScreen } from './CameraCheckScreen';

jest.mock('expo-device', () => ({
  manufacturer: 'Acme',
  modelName: 'One',
  osName: 'Droid',
  osVersion: '16',
  deviceName: 'Robin’s phone',
}));

async function press(testID) {
  fireEvent.press(screen.getByTestId(testID));
  await rig.wait(600);
}

/** Waves until the step has passed, or for as long as a failing one takes. */
async function wave(waving) {
  const { listener } = rig.camera;
  for (const frame of filmWave(waving)) {
    if (rig.camera?.listener === listener) await rig.show([{ ...frame, t: 50 }]);
  }
  while (rig.camera?.listener === listener) await rig.wait(1000);
  await rig.wait(0);
}

beforeEach(async () => {
  jest.useFakeTimers();
  rig.reset();
  render(<CameraCheckScreen />);
  await rig.wait(0);
});

test('walks through both cameras both ways up, shares the text, and repeats one step', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  expect(rig.timesAsked).toBe(0);
  await press('start-check');
  const facings = [];
  for (const waving of [{ turns: 2 }, { sideways: true }, { sideways: true, hands: ['right'] }, {}]) {
    facings.push(rig.camera.facing);
    await wave(waving);
  }
  expect(facings).toEqual(['front', 'front', 'back', 'back']);
  expect(rig.camera).toBeNull();
  expect(rig.spoken).toHaveLength(5);
  expect(screen.getByTestId('check-verdict')).toHaveTextContent('Something is off');

  await press('share-check');
  expect(share.mock.calls[0][0].message.split('\n')).toEqual([
    'Outdoor Workout Station camera check',
    'Front camera, upright – Fail: you appeared upside down (10 frames a second)',
    'Front camera, on its side – Pass (10 frames a second)',
    'Back camera, on its side – Fail: the raised hand was read as your right (10 frames a second)',
    'Back camera, upright – Pass (10 frames a second)',
    'Frame rate – Pass: 10 a second at the slowest',
    expect.stringMatching(/^Device – Acme One, Droid 16, \w+/),
  ]);

  await press('check-frontUpright');
  await wave({});
  await press('check-backSideways');
  await wave({ sideways: true });
  expect(screen.getByTestId('check-verdict')).toHaveTextContent('The coach sees you right');
});

test('a silent camera and a failing one fail, and a skipped step claims nothing', async () => {
  await press('start-check');
  for (let second = 0; second < 15; second++) await rig.wait(1000);
  await act(async () => rig.camera.listener.onError(new PoseError('cameraFailed')));
  await press('skip-step');
  await press('skip-step');
  expect(screen.getByTestId('check-frontUpright')).toHaveTextContent(/sent no picture/);
  expect(screen.getByTestId('check-frontSideways')).toHaveTextContent(/would not run/);
  expect(screen.getByTestId('check-backUpright')).toHaveTextContent(/Not checked/);
  expect(screen.getByTestId('check-rate')).toHaveTextContent(/Not checked/);
});

test('a refused permission is explained, and is no fault of the camera', async () => {
  rig.permission = { granted: false, canAskAgain: false };
  await press('start-check');
  await rig.wait(20_000);
  expect(screen.getByTestId('camera-denied')).toBeTruthy();
});

test('time in another app does not count against the frame rate', async () => {
  const changes = jest.spyOn(AppState, 'addEventListener');
  await press('start-check');
  await rig.show(filmWave({ hands: [] }));
  for (const state of ['background', 'active']) {
    AppState.currentState = state;
    act(() => changes.mock.calls.forEach(([, listener]) => listener(state)));
    await rig.wait(0);
  }
  rig.clockMs += 30_000;
  await wave({});
  for (let step = 1; step < 4; step++) await press('skip-step');
  expect(screen.getByTestId('check-frontUpright')).toHaveTextContent(/Pass.*10 frames a second/);
});
