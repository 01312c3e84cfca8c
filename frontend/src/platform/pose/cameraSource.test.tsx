import { EVERY_FRAME } from '@ows/core/pose/demand';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { CameraPreview } from './CameraPreview';
import { createCameraSource } from './cameraSource';
import { phone, resetPhone, shoot } from './testing/fakeCamera';
import { orientationOf, SCENE } from './testing/fakeSensor';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: require('./testing/fakeCamera').VisionCamera,
  getUIRotation: require('react-native-vision-camera/src/utils/getUIRotation').getUIRotation,
  NativePreviewView: 'NativePreviewView',
}));
jest.mock('react-native-vision-camera-worklets', () => ({ createWorkletRuntimeForThread: () => ({}) }));
jest.mock('react-native-worklets', () => ({
  scheduleOnRuntime: (_runtime, worklet, ...args) => worklet(...args),
  createSynchronizable: (value) => ({ getBlocking: () => value, setBlocking: (next) => (value = next) }),
  scheduleOnRN: (callback, ...args) => callback(...args),
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) },
}));
jest.mock('./phone/modelAssets', () => ({ MODEL_ASSETS: new Proxy({}, { get: (_, name) => name }) }));

let models;

/** Models that see nobody. A delegate takes the process down: no error comes back, and nothing else does. */
async function loadOnCpu(_source, delegates) {
  if (delegates.length > 0) return new Promise(() => {});
  const nobody = [new Float32Array(2254 * 12).buffer, new Float32Array(2254).fill(-9).buffer];
  const model = { runSync: jest.fn(() => nobody), dispose: jest.fn() };
  models.push(model);
  return model;
}

const listen = () => ({ onFrame: jest.fn(), onError: jest.fn() });
const running = () => phone.sessions.filter((session) => session.running);

/** The greys of the four quarters of the picture that the detector was last given. */
function quartersSeen() {
  const inputs = models[0].runSync.mock.calls.at(-1)[0];
  const pixels = new Uint8Array(inputs[0]);
  const [xByColumn, xByRow, , yByColumn, yByRow, , [stride]] = inputs
    .slice(1)
    .map((input) => new Float32Array(input));
  const greyAt = (row, column) =>
    pixels[
      4 * (Math.round(yByRow[row] + yByColumn[column]) * stride + Math.round(xByRow[row] + xByColumn[column]))
    ];
  return [80, 144].map((row) => [80, 144].map((column) => greyAt(row, column)));
}

beforeEach(() => {
  jest.useFakeTimers();
  resetPhone();
  models = [];
  jest.mocked(loadTensorflowModel).mockReset().mockImplementation(loadOnCpu);
});

test('runs without a delegate, drops late frames, mirrors only the preview and leaves music alone', async () => {
  const source = createCameraSource();
  const listener = listen();
  expect(await source.start('front', listener)).toEqual({ facing: 'front', mirrored: true, canFlip: true });

  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///landmarks' }, []);
  expect(phone.frameOutput.options).toMatchObject({ pixelFormat: 'rgb', dropFramesWhileBusy: true });
  expect(running()[0].config).toEqual({ allowBackgroundAudioPlayback: true });
  expect(running()[0].connections[0].outputs).toEqual([
    { output: source.feed.output, mirrorMode: 'auto' },
    { output: phone.frameOutput, mirrorMode: 'off' },
  ]);

  const frame = shoot();
  expect(listener.onFrame).toHaveBeenCalledWith(
    expect.objectContaining({ width: 48, height: 64, landmarks: null, brightness: expect.closeTo(0.47) }),
  );
  expect(frame.dispose).toHaveBeenCalledTimes(1);
});

describe.each(['front', 'back'])('the %s camera', (facing) => {
  test.each(['upright', 'clockwise', 'anticlockwise'])(
    'held %s, shows the models an upright, unmirrored picture',
    async (holding) => {
      await createCameraSource().start(facing, listen());
      phone.orientation.device.turn(orientationOf(holding));
      shoot(holding);
      expect(quartersSeen()).toEqual(SCENE);
    },
  );
});

test('rests for as long as the listener says', async () => {
  const onFrame = jest.fn(() => ({ ...EVERY_FRAME, restMs: 60_000 }));
  await createCameraSource().start('front', { ...listen(), onFrame });
  shoot();
  expect(shoot().dispose).toHaveBeenCalledTimes(1);
  expect(onFrame).toHaveBeenCalledTimes(1);
});

test('flips, and starts the next set, on the models that it has', async () => {
  const source = createCameraSource();
  await source.start('front', listen());
  expect(await source.start('back', listen())).toMatchObject({ facing: 'back', mirrored: false });
  source.stop();
  await source.start('back', listen());
  expect(running().map(({ connections }) => connections[0].input.position)).toEqual(['back']);
  expect(models).toHaveLength(4);
});

test('leaving releases the camera, the sensors and the models, and a late frame is not reported', async () => {
  const source = createCameraSource();
  const listener = listen();
  await source.start('front', listener);
  source.dispose();
  shoot();
  expect(listener.onFrame).not.toHaveBeenCalled();

  await waitFor(() => models.forEach((model) => expect(model.dispose).toHaveBeenCalledTimes(1)));
  expect(phone.sessions).toMatchObject([{ running: false, connections: [] }]);
  expect(phone.sessions[0].dispose).toHaveBeenCalledTimes(1);
  expect([phone.frameOutput.deliver, phone.orientation.device.listener]).toEqual([undefined, undefined]);
});

test('leaving while the models load never opens the camera', async () => {
  const source = createCameraSource();
  const starting = source.start('front', listen());
  source.stop();
  expect(await starting).toBeNull();
  expect(phone.sessions).toEqual([]);
});

test('a phone with one camera uses it', async () => {
  phone.cameras = ['back'];
  const look = await createCameraSource().start('front', listen());
  expect(look).toEqual({ facing: 'back', mirrored: false, canFlip: false });
});

test.each([
  ['denied', () => (phone.permission = 'denied')],
  ['noCamera', () => (phone.cameras = [])],
  ['modelFailed', () => jest.mocked(loadTensorflowModel).mockRejectedValueOnce(new Error('Bad file'))],
])('%s is told apart, and a retry works', async (kind, breakIt) => {
  const source = createCameraSource();
  breakIt();
  await expect(source.start('front', listen())).rejects.toMatchObject({ kind });
  expect(phone.frameOutput.deliver).toBeUndefined();

  Object.assign(phone, { permission: 'authorized', cameras: ['front'] });
  expect(await source.start('front', listen())).not.toBeNull();
});

test.each([
  ['cameraFailed', () => running()[0].fail(new Error('Disconnected'))],
  ['modelFailed', () => [0, 1].forEach(() => phone.frameOutput.deliver({ ...shoot(), height: 1e6 }))],
])('%s during a set is reported once and stops the camera', async (kind, breakIt) => {
  const listener = listen();
  await createCameraSource().start('front', listener);
  breakIt();
  expect(listener.onError.mock.calls).toMatchObject([[{ kind }]]);
  await waitFor(() => expect(running()).toEqual([]));
});

test.each([0, 10])(
  'a camera that another app takes after %i s has failed, and a retry works',
  async (seconds) => {
    const source = createCameraSource();
    const listener = listen();
    await source.start('front', listener);
    for (let second = 0; second < seconds + 6; second++) {
      expect(listener.onError).not.toHaveBeenCalled();
      phone.busy = second >= seconds;
      shoot();
      await jest.advanceTimersByTimeAsync(900);
    }
    await jest.advanceTimersByTimeAsync(1000);
    expect(listener.onError.mock.calls).toMatchObject([[{ kind: 'cameraFailed' }]]);
    expect(running()).toEqual([]);

    phone.busy = false;
    expect(await source.start('front', listen())).not.toBeNull();
  },
);

test('on its side with rotation locked, frames follow gravity and the overlay turns to match', async () => {
  const source = createCameraSource();
  await source.start('front', listen());
  render(<CameraPreview source={source} />);
  fireEvent(screen.getByTestId('camera-preview'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  const overlay = screen.getByTestId('camera-overlay');

  const turnedClockwise = orientationOf('clockwise');
  act(() => phone.orientation.device.turn(turnedClockwise));
  expect(phone.frameOutput.outputOrientation).toBe(turnedClockwise);
  expect(overlay).toHaveStyle({ width: 844, height: 390, transform: [{ rotate: '270deg' }] });

  act(() => phone.orientation.interface.turn(turnedClockwise));
  expect(overlay).toHaveStyle({ transform: [{ rotate: '0deg' }] });
});
