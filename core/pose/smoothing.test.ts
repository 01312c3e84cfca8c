import { expect, test } from 'vitest';

import { createRawPose } from './landmarks';
import { createSmoother, smooth } from './smoothing';

const BODY_SIZE = 500;

/** One joint's smoothed x and visibility after each frame of a second. */
function smoothed(fps, jointAt) {
  const [smoother, pose] = [createSmoother(), createRawPose()];
  return Array.from({ length: fps + 1 }, (_, frame) => {
    [pose.image[0], pose.visibility[0]] = jointAt(frame / fps, frame);
    smooth(smoother, pose, (1000 * frame) / fps, BODY_SIZE);
    return { x: smoother.image.value[0], visibility: smoother.visibility[0] };
  });
}

test('a still joint loses most of its jitter', () => {
  const [before, last] = smoothed(30, (_, frame) => [100 + (frame % 2), 1]).slice(-2);
  expect(Math.abs(last.x - before.x)).toBeLessThan(0.25);
});

test.each([8, 15, 60])('at %i frames a second a fast joint barely lags, and trust grows alike', (fps) => {
  const last = smoothed(fps, (seconds) => [300 * seconds, seconds > 0 ? 1 : 0]).at(-1);
  expect(300 - last.x).toBeLessThan(2);
  expect(last.visibility).toBeCloseTo(0.79, 2);
});

test('a repeated timestamp gives numbers', () => {
  const [smoother, pose] = [createSmoother(), createRawPose()];
  pose.image.fill(7);
  for (const t of [0, 0, 66]) smooth(smoother, pose, t, BODY_SIZE);
  expect(smoother.image.value[0]).toBe(7);
});
