import { describe, expect, it } from 'vitest';
import type { MovementKey } from '../exercises/ids';
import { keyOf, movementOf, MOVEMENTS } from '../exercises/catalogue';
import { Joint } from '../pose/joints';
import { depthForAngle, type Form, jointsAt, postureAt } from './motion';
import { motionOf } from './motions';
import { SIZE } from './posture';
import { getInto, reps, walk } from './scenes';
import { skeletonOf } from './skeleton';
import { cornerDeg, distance, type Vec } from './vector';

const CYCLES = Array.from({ length: 201 }, (_, step) => step / 100);
const motionFor = (key: MovementKey) => motionOf(movementOf(key).exerciseId, movementOf(key).variant);
const at = (key: MovementKey, cycle: number, form?: Partial<Form>) => {
  const joints = jointsAt(motionFor(key), cycle, form);
  return (name: keyof typeof Joint) => joints[Joint[name]]!;
};
const biggestMove = (a: readonly Vec[], b: readonly Vec[]) =>
  Math.max(...a.map((point, i) => distance(point, b[i]!)));

describe.each(MOVEMENTS.map(keyOf))('%s', (key) => {
  const motion = motionFor(key);

  it('reaches every hand and foot hold without stretching a bone or sinking into the floor', () => {
    let [miss, stretch] = [0, 0];
    for (const cycle of CYCLES) {
      const posture = postureAt(motion, cycle);
      const { arms, legs } = skeletonOf(posture);
      for (const side of [0, 1] as const) {
        miss = Math.max(
          miss,
          distance(arms[side].end, posture.arms[side].wrist),
          distance(legs[side].end, posture.legs[side].ankle),
        );
        stretch = Math.max(
          stretch,
          Math.abs(distance(arms[side].root, arms[side].joint) - SIZE.upperArm),
          Math.abs(distance(legs[side].root, legs[side].joint) - SIZE.thigh),
        );
      }
    }
    expect(miss).toBeLessThan(0.03);
    expect(stretch).toBeLessThan(1e-4);
    expect(
      Math.min(...CYCLES.flatMap((cycle) => jointsAt(motion, cycle).map((point) => point[1]))),
    ).toBeGreaterThan(-0.005);
  });

  it('moves without a jump, from one rep into the next too', () => {
    const scene = reps(motion, 4, { secondsEach: 1 });
    // A fast movement shrinks as its stretch of time is halved, and a jump does not.
    const jumps = (from: number, to: number): boolean =>
      biggestMove(scene.jointsAt(from)!, scene.jointsAt(to)!) > 0.05 &&
      (to - from < 1e-3 || jumps(from, (from + to) / 2) || jumps((from + to) / 2, to));
    const starts = Array.from({ length: Math.floor(scene.seconds * 20) }, (_, step) => step / 20);
    expect(starts.filter((start) => jumps(start, start + 1 / 20))).toEqual([]);
  });
});

it.each([
  ['squat', ['leftHeel', 'rightToe']],
  ['push-up', ['leftWrist', 'rightWrist', 'leftToe']],
  ['push-up/knee', ['leftWrist', 'leftKnee']],
  ['plank', ['leftElbow', 'rightToe']],
  ['pull-up', ['leftWrist', 'rightWrist']],
  ['dip', ['leftWrist', 'rightWrist']],
  ['sit-up', ['leftHip', 'leftHeel']],
  ['lunge', ['rightToe']],
] as const)('%s keeps %j planted', (key, names) => {
  for (const name of names) {
    const drift = CYCLES.filter((cycle) => cycle < 1).map((cycle) =>
      distance(at(key, cycle)(name), at(key, 0)(name)),
    );
    expect(Math.max(...drift)).toBeLessThan(0.005);
  }
});

it.each([
  ['squat', ['leftHip', 'leftKnee', 'leftAnkle']],
  ['lunge', ['leftHip', 'leftKnee', 'leftAnkle']],
  ['push-up', ['leftShoulder', 'leftElbow', 'leftWrist']],
  ['pull-up', ['leftShoulder', 'leftElbow', 'leftWrist']],
  ['dip/bench', ['leftShoulder', 'leftElbow', 'leftWrist']],
] as const)('%s bottoms out at the angle asked for', (key, [a, corner, b]) => {
  for (const degrees of [85, 99, 105, 130]) {
    const joint = at(key, 0.5, { depth: depthForAngle(motionFor(key), degrees) });
    expect(cornerDeg(joint(a), joint(corner), joint(b))).toBeCloseTo(degrees, 2);
  }
});

describe('faults', () => {
  it('brings caving knees inside the ankles', () => {
    const gap = (kneesCave: number) =>
      at('squat', 0.5, { kneesCave })('leftKnee')[0] - at('squat', 0.5)('leftAnkle')[0];
    expect(gap(0)).toBeGreaterThan(0);
    expect(gap(1)).toBeLessThan(-0.1);
  });

  it.each([20, -20])('bends the hip line of a push-up by %i degrees', (sagDeg) => {
    const joint = at('push-up', 0, { sagDeg });
    const side = ([, y, z]: Vec): Vec => [0, y, z];
    expect(
      cornerDeg(side(joint('leftShoulder')), side(joint('leftHip')), side(joint('leftAnkle'))),
    ).toBeCloseTo(160, 0);
    expect(Math.sign(at('push-up', 0)('leftHip')[1] - joint('leftHip')[1])).toBe(Math.sign(sagDeg));
  });

  it('takes the mouth over the hands only in a full pull-up', () => {
    const clearance = (depth: number) =>
      at('pull-up', 0.5, { depth })('leftMouth')[1] - at('pull-up', 0)('leftIndex')[1];
    expect(clearance(1)).toBeGreaterThan(0);
    expect(clearance(0.8)).toBeLessThan(-0.1);
  });

  it('stays bent between reps without lockout', () => {
    const joints = reps(motionFor('squat'), 2, { secondsEach: 1, form: { noLockout: 0.4 } }).jointsAt(1)!;
    expect(cornerDeg(joints[Joint.leftHip]!, joints[Joint.leftKnee]!, joints[Joint.leftAnkle]!)).toBeLessThan(
      140,
    );
  });
});

it('walks on a foot that does not slide', () => {
  const scene = walk([0, 0, 0], [3, 0, 0]);
  expect(distance(scene.jointsAt(0.05)![Joint.leftToe]!, scene.jointsAt(0.5)![Joint.leftToe]!)).toBeLessThan(
    0.005,
  );
});

it.each(['push-up', 'sit-up', 'pull-up'] as const)('gets from standing into the start of a %s', (key) => {
  const scene = getInto(motionFor(key));
  expect(scene.jointsAt(0)![Joint.nose]![1]).toBeGreaterThan(1.55);
  expect(biggestMove(scene.jointsAt(scene.seconds)!, jointsAt(motionFor(key), 0))).toBeLessThan(1e-6);
});
