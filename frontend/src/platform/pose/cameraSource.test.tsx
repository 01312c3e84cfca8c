import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { loadTensorflowModel } from 'react-native-fast-tflite';

import { CameraPreview } from './CameraPreview';
import { createCameraSource } from './cameraSource';
import { phone, resetPhone } from './testing/fakeCamera';

jest.mock('react-native-vision-camera', () => ({
  VisionCamera: require('./testing/fakeCamera').VisionCamera,
  getUIRotation: require('react-native-vision-camera/src/utils/getUIRotation').getUIRotation,
  NativePreviewView: 'NativePreviewView',
}));
jest.mock('react-native-vision-camera-worklets', () => ({ createWorkletRuntimeForThread: () => ({}) }));
jest.mock('react-native-worklets', () => ({
  scheduleOnRuntime: (_runtime, worklet, ...args) => worklet(...args),
  runOnRuntimeAsync: async (_runtime, worklet, ...args) => worklet(...args),
  scheduleOnRN: (callback, ...args) => callback(...args),
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: jest.fn() }));
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (name) => ({ downloadAsync: async () => ({ localUri: `file:///${name}` }) }) },
}));
jest.mock('./phone/modelAssets', () => ({ MODEL_ASSETS: new Proxy({}, { get: (_, name) => name }) }));

let models;

/** A phone with no GPU delegate, whose detector sees nobody. */
async function loadOnCpu(_source, delegates) {
  if (delegates.length > 0) throw new Error('Failed to create TFLite interpreter!');
  const nobody = [new Float32Array(2254 * 12).buffer, new Float32Array(2254).fill(-9).buffer];
  const model = { runSync: jest.fn(() => nobody), dispose: jest.fn() };
  models.push(model);
  return model;
}

const listen = () => ({ onFrame: jest.fn(), onError: jest.fn() });
const running = () => phone.sessions.filter((session) => session.running);
const sensorFrame = () => ({
  ...{ width: 64, height: 48, bytesPerRow: 256, orientation: 'left', isMirrored: false },
  getPixelBuffer: () => new Uint8Array(64 * 48 * 4).fill(51).buffer,
  dispose: jest.fn(),
});

beforeEach(() => {
  resetPhone();
  models = [];
  jest.mocked(loadTensorflowModel).mockReset().mockImplementation(loadOnCpu);
});

test('runs without a delegate, drops late frames, mirrors only the preview and leaves music alone', async () => {
  const source = createCameraSource();
  const listener = listen();
  expect(await source.start('front', listener)).toEqual({ facing: 'front', mirrored: true, canFlip: true });

  const delegate = Platform.OS === 'ios' ? 'core-ml' : 'android-gpu';
  expect(loadTensorflowModel).toHaveBeenCalledWith({ url: 'file:///landmarks' }, [delegate]);
  expect(phone.frameOutput.options).toMatchObject({ pixelFormat: 'rgb', dropFramesWhileBusy: true });
  expect(running()[0].config).toEqual({ allowBackgroundAudioPlayback: true });
  expect(running()[0].connections[0].outputs).toEqual([
    { output: source.feed.output, mirrorMode: 'auto' },
    { output: phone.frameOutput, mirrorMode: 'off' },
  ]);

  const frame = sensorFrame();
  phone.frameOutput.deliver(frame);
  expect(listener.onFrame).toHaveBeenCalledWith(
    expect.objectContaining({ width: 48, height: 64, landmarks: null, brightness: expect.closeTo(0.2) }),
  );
  expect(frame.dispose).toHaveBeenCalledTimes(1);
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
  phone.frameOutput.deliver(sensorFrame());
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
  ['cameraFailed', () => (phone.busy = true)],
  ['modelFailed', () => jest.mocked(loadTensorflowModel).mockRejectedValueOnce(new Error('Bad file'))],
])('%s is told apart, and a retry works', async (kind, breakIt) => {
  const source = createCameraSource();
  breakIt();
  await expect(source.start('front', listen())).rejects.toMatchObject({ kind });
  expect(phone.frameOutput.deliver).toBeUndefined();

  Object.assign(phone, { permission: 'authorized', cameras: ['front'], busy: false });
  expect(await source.start('front', listen())).not.toBeNull();
});

test.each([
  ['cameraFailed', () => running()[0].fail(new Error('Disconnected'))],
  ['modelFailed', () => [0, 1].forEach(() => phone.frameOutput.deliver({ ...sensorFrame(), height: 1e6 }))],
])('%s during a set is reported once and stops the camera', async (kind, breakIt) => {
  const listener = listen();
  await createCameraSource().start('front', listener);
  breakIt();
  expect(listener.onError.mock.calls).toMatchObject([[{ kind }]]);
  await waitFor(() => expect(running()).toEqual([]));
});

test('on its side with rotation locked, frames follow gravity and the overlay turns to match', async () => {
  const source = createCameraSource();
  await source.start('front', listen());
  render(<CameraPreview source={source} />);
  fireEvent(screen.getByTestId('camera-preview'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });
  const overlay = screen.getByTestId('camera-overlay');

  const turnedClockwise = Platform.OS === 'ios' ? 'right' : 'left';
  act(() => phone.orientation.device.turn(turnedClockwise));
  expect(phone.frameOutput.outputOrientation).toBe(turnedClockwise);
  expect(overlay).toHaveStyle({ width: 844, height: 390, transform: [{ rotate: '270deg' }] });

  act(() => phone.orientation.interface.turn(turnedClockwise));
  expect(overlay).toHaveStyle({ transform: [{ rotate: '0deg' }] });
});
