'worklet';

import { JOINT_COUNT } from './joints';
import type { RawPose } from './landmarks';

/** A One-Euro filter for each coordinate: still points are smoothed hard, and fast ones barely lag. */
interface OneEuro {
  readonly minCutoffHz: number;
  readonly beta: number;
  readonly previous: Float64Array;
  readonly speed: Float64Array;
  readonly value: Float64Array;
}

export interface Smoother {
  /** Null before the first pose of a track. */
  lastT: number | null;
  readonly image: OneEuro;
  readonly world: OneEuro;
  readonly visibility: Float64Array;
}

const SPEED_CUTOFF_HZ = 1;
/** A tenth a frame at 15 frames a second. By time, so that a joint is trusted as soon on any phone. */
const VISIBILITY_KEPT_A_SECOND = 0.9 ** 15;

function createOneEuro(minCutoffHz: number, beta: number): OneEuro {
  const coordinates = (): Float64Array => new Float64Array(JOINT_COUNT * 3);
  return { minCutoffHz, beta, previous: coordinates(), speed: coordinates(), value: coordinates() };
}

function restart(filter: OneEuro, raw: Float64Array): void {
  filter.previous.set(raw);
  filter.value.set(raw);
  filter.speed.fill(0);
}

function advance(filter: OneEuro, raw: Float64Array, seconds: number, scale: number): void {
  const { minCutoffHz, beta, previous, speed, value } = filter;
  const radians = 2 * Math.PI * seconds;
  const speedBlend = 1 / (1 + 1 / (radians * SPEED_CUTOFF_HZ));
  for (let at = 0; at < raw.length; at++) {
    speed[at]! += speedBlend * ((raw[at]! - previous[at]!) / (seconds * scale) - speed[at]!);
    const cutoffHz = minCutoffHz + beta * Math.abs(speed[at]!);
    value[at]! += (raw[at]! - value[at]!) / (1 + 1 / (radians * cutoffHz));
  }
  previous.set(raw);
}

export function createSmoother(): Smoother {
  return {
    lastT: null,
    image: createOneEuro(0.05, 80),
    world: createOneEuro(0.1, 40),
    visibility: new Float64Array(JOINT_COUNT),
  };
}

/** `bodySize` is in pixels, and makes the smoothing the same near the camera and far from it. */
export function smooth(smoother: Smoother, pose: RawPose, t: number, bodySize: number): void {
  const { lastT, visibility } = smoother;
  smoother.lastT = t;
  if (lastT === null || t <= lastT) {
    restart(smoother.image, pose.image);
    restart(smoother.world, pose.world);
    visibility.set(pose.visibility);
    return;
  }
  const seconds = (t - lastT) / 1000;
  advance(smoother.image, pose.image, seconds, bodySize);
  advance(smoother.world, pose.world, seconds, 1);
  const blend = 1 - VISIBILITY_KEPT_A_SECOND ** seconds;
  for (let joint = 0; joint < JOINT_COUNT; joint++) {
    visibility[joint]! += blend * (pose.visibility[joint]! - visibility[joint]!);
  }
}
