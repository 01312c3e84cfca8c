import { createContext, runInContext } from 'node:vm';

import { EVERY_FRAME } from '@ows/core/pose/demand';
import { Joint } from '@ows/core/pose/joints';
import { beforeAll, describe, expect, test, vi } from 'vitest';

import { frameWorkletsSource } from './compiledWorklets';
import { drawScene, FIGURE_JOINTS, SCENE } from './drawnScene';
import { loadNodeModels } from './nodeModels';

const ATHLETE = { x: 250, y: 450, height: 380 };

let models, worklets, scene;
let now = 0;

beforeAll(async () => {
  models = await loadNodeModels();
  scene = await drawScene(ATHLETE);
  // No module, no require and no console: only what react-native-worklets puts in a runtime.
  const runtime = createContext({
    performance: { now: () => now },
    scheduleOnRN: (callback, value) => callback(structuredClone(value)),
  });
  worklets = runInContext(await frameWorkletsSource(), runtime);
});

const turnedAnticlockwise = (rows) => rows[0].map((_, x) => rows.map((row) => row[row.length - 1 - x]));

/** The scene as a sensor delivers it: on its side, perhaps mirrored, with padded rows. */
function cameraFrame({ orientation = 'up', isMirrored = false, pixelFormat = 'rgb-rgba-8-bit' } = {}) {
  const pixels = new Uint32Array(new Uint8Array(scene.bytes).buffer);
  let rows = Array.from({ length: scene.height }, (_, y) => [
    ...pixels.subarray(y * scene.width, (y + 1) * scene.width),
  ]);
  for (let turn = ['up', 'left', 'down', 'right'].indexOf(orientation); turn > 0; turn--) {
    rows = turnedAnticlockwise(rows);
  }
  const stride = rows[0].length + 16;
  const buffer = new Uint32Array(stride * rows.length);
  rows.forEach((row, y) => buffer.set(isMirrored ? row.reverse() : row, y * stride));
  const bytes = new Uint8Array(buffer.buffer);
  for (let at = 0; pixelFormat === 'rgb-bgra-8-bit' && at < bytes.length; at += 4) {
    [bytes[at], bytes[at + 2]] = [bytes[at + 2], bytes[at]];
  }
  const shape = { width: rows[0].length, height: rows.length, bytesPerRow: stride * 4 };
  return {
    ...shape,
    orientation,
    isMirrored,
    pixelFormat,
    getPixelBuffer: () => bytes.buffer,
    dispose: vi.fn(),
  };
}

function attach(demand = EVERY_FRAME) {
  const camera = { frames: [], failures: [], deliver: undefined };
  const output = { setOnFrameCallback: (callback) => (camera.deliver = callback) };
  const onFrame = (frame) => camera.frames.push(frame);
  worklets.attachPipeline(output, models, { getBlocking: () => demand }, onFrame, (reason) =>
    camera.failures.push(reason),
  );
  return Object.assign(camera, { output });
}

function firstPose(frame) {
  const camera = attach();
  camera.deliver(frame);
  expect(camera.failures).toEqual([]);
  return camera.frames[0];
}

describe('the frame function, as the worklet compiler emits it', () => {
  test('finds each joint where it was drawn, left on the left, and disposes of every frame', () => {
    const camera = attach();
    const frame = cameraFrame();
    for (now = 0; now < 200; now += 66) camera.deliver(frame);

    expect(camera.failures).toEqual([]);
    expect(frame.dispose).toHaveBeenCalledTimes(4);
    const pose = camera.frames.at(-1);
    expect(pose).toMatchObject({ t: 198, ...SCENE, brightness: expect.closeTo(0.68, 1) });
    for (const [name, [x, y]] of Object.entries(FIGURE_JOINTS)) {
      const [foundX, foundY] = pose.landmarks[Joint[name]];
      const offX = (foundX * SCENE.width - ATHLETE.x) / ATHLETE.height - x / 100;
      const offY = (foundY * SCENE.height - ATHLETE.y) / ATHLETE.height - y / 100;
      expect(Math.hypot(offX, offY), name).toBeLessThan(0.05);
    }
    expect(pose.world[Joint.leftWrist][1]).toBeLessThan(pose.world[Joint.rightWrist][1] - 0.4);
  });

  test.each([
    { orientation: 'left' },
    { orientation: 'right' },
    { orientation: 'down', pixelFormat: 'rgb-bgra-8-bit' },
    { orientation: 'right', pixelFormat: 'rgb-bgra-8-bit', isMirrored: true },
  ])('gives the same landmarks for a sensor like %o', (sensor) => {
    const upright = firstPose(cameraFrame());
    const pose = firstPose(cameraFrame(sensor));
    expect(pose).toMatchObject(SCENE);
    expect(pose.landmarks.flat()).toEqual(upright.landmarks.flat().map((value) => expect.closeTo(value, 2)));
  });

  test('reports a frame that it cannot read, and still disposes of it', () => {
    const camera = attach();
    const frame = { ...cameraFrame(), height: 4000 };
    camera.deliver(frame);
    expect(camera.failures).toEqual([expect.stringContaining('640×4000')]);
    expect(frame.dispose).toHaveBeenCalledOnce();
  });

  test('runs no model on the frames that the coach can do without, and still disposes of them', () => {
    const camera = attach({ ...EVERY_FRAME, restMs: 120 });
    const frame = cameraFrame();
    for (now = 0; now < 200; now += 33) camera.deliver(frame);
    expect(camera.frames.map(({ t }) => t)).toEqual([0, 132]);
    expect(frame.dispose).toHaveBeenCalledTimes(7);
  });

  test('follows a second person while the coach looks around', async () => {
    const camera = attach({ restMs: 1, lookAround: true, seat: 0 });
    const { bytes } = await drawScene({ ...ATHLETE, x: 170 }, { x: 470, y: 430, height: 320 });
    camera.deliver({
      ...cameraFrame(),
      bytesPerRow: SCENE.width * 4,
      getPixelBuffer: () => new Uint8Array(bytes).buffer,
    });
    const [pose] = camera.frames;
    const noses = [pose, pose.other].map(({ landmarks }) => landmarks[Joint.nose][0] * SCENE.width);
    expect(noses).toEqual([expect.closeTo(170, -1.5), expect.closeTo(470, -1.5)]);
  });

  test('lets go of the camera when detached', () => {
    const camera = attach();
    worklets.detachPipeline(camera.output);
    expect(camera.deliver).toBeUndefined();
  });
});

test('a development build gives the camera the same self-contained functions', async () => {
  const runtime = createContext({ scheduleOnRN: () => {} });
  expect(Object.keys(runInContext(await frameWorkletsSource('development'), runtime))).toEqual(
    Object.keys(worklets),
  );
});
