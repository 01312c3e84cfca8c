import fc from 'fast-check';
import { expect, it } from 'vitest';
import { CAMERA_EXERCISE_IDS } from '../exercises/ids';
import { Joint, JOINT_COUNT } from '../pose/joints';
import { cameraFor } from './camera';
import { film, filmSet } from './film';
import { motionOf } from './motions';
import { absent, stand } from './scenes';
import { distance } from './vector';

const standingSeenFrom = (camera: Parameters<typeof cameraFor>[1], options?: Parameters<typeof film>[2]) =>
  film([stand(0)], cameraFor(motionOf('squat'), camera), options)[0]!;

it("follows BlazePose's conventions", () => {
  const { landmarks, world } = standingSeenFrom({ yawDeg: 0 });
  expect(landmarks).toHaveLength(JOINT_COUNT);
  expect(landmarks![Joint.leftShoulder]![0]).toBeGreaterThan(landmarks![Joint.rightShoulder]![0]);
  expect(landmarks![Joint.nose]![1]).toBeLessThan(landmarks![Joint.leftAnkle]![1]);
  expect(world![Joint.nose]![1]).toBeCloseTo(-0.69, 1);
  expect(world![Joint.leftToe]![2]).toBeLessThan(world![Joint.leftHeel]![2]);
  expect(world![Joint.leftHip]![0] + world![Joint.rightHip]![0]).toBeCloseTo(0);
});

it('hides the far limbs from the side, and what is outside the picture', () => {
  const side = standingSeenFrom({ yawDeg: 90 }).landmarks!;
  expect(side[Joint.leftKnee]![3]).toBeGreaterThan(0.9);
  expect(side[Joint.rightKnee]![3]).toBeLessThan(0.5);
  const [, y, , visibility] = standingSeenFrom({ yawDeg: 0, distanceM: 0.9 }).landmarks![Joint.leftToe]!;
  expect(y).toBeGreaterThan(1);
  expect(visibility).toBeLessThan(0.5);
});

it('frames the whole athlete, with true bone lengths, from any angle and in any picture', () => {
  const picture = fc.constantFrom({ width: 720, height: 1280 }, { width: 640, height: 360 });
  fc.assert(
    fc.property(
      fc.constantFrom(...CAMERA_EXERCISE_IDS),
      fc.integer({ min: 0, max: 359 }),
      picture,
      (id, yawDeg, size) =>
        filmSet(id, { amount: 1, fps: 6, camera: { yawDeg, ...size } }).every(
          ({ landmarks, world }) =>
            landmarks!.every(([x, y]) => x > 0 && x < 1 && y > 0 && y < 1) &&
            Math.abs(distance(world![Joint.leftHip]!, world![Joint.leftKnee]!) - 0.43) < 1e-4,
        ),
    ),
    { seed: 1, numRuns: 40 },
  );
});

it('gives the same noise and dropouts for the same seed', () => {
  const noisy = (seed: number) => filmSet('squat', { amount: 4, noiseM: 0.01, dropouts: 0.2, seed });
  expect(noisy(1)).toEqual(noisy(1));
  expect(noisy(2)).not.toEqual(noisy(1));
  const frames = noisy(1);
  expect(frames.filter((frame) => !frame.landmarks).length / frames.length).toBeCloseTo(0.2, 1);
});

it('keeps time through an absence', () => {
  const frames = film([stand(1), absent(1), stand(1)], cameraFor(motionOf('squat')), {
    fps: 2,
    startMs: 100,
  });
  expect(frames.map(({ t }) => t)).toEqual([100, 600, 1100, 1600, 2100, 2600, 3100]);
  expect(frames.map(({ world }) => world !== null)).toEqual([true, true, false, false, true, true, true]);
});
