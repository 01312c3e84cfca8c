import type { Landmark, PoseFrame } from '@ows/core/pose/frame';

const STEP_MS = 40;
const MOST_STEPS = 7;
/** A move of less than this share of the picture a step would not be seen as a jump. */
const LEAST_STEP = 0.004;
/** The share of the body's move during a glide that is drawn in advance. All of it would overshoot each turn. */
const LEAD = 0.6;

function between(from: readonly Landmark[], to: readonly Landmark[], share: number): Landmark[] {
  return to.map(([x, y, z, visibility], joint) => {
    const [fromX, fromY] = from[joint] as Landmark;
    return [fromX + (x - fromX) * share, fromY + (y - fromY) * share, z, visibility];
  });
}

function stepsBetween(from: PoseFrame, to: PoseFrame): number {
  const before = from.landmarks;
  if (!before || !to.landmarks || from.width !== to.width || from.seat !== to.seat) return 1;
  const moves = to.landmarks.map(([x, y, , visibility], joint) => {
    const [fromX, fromY] = before[joint] as Landmark;
    return visibility * Math.hypot(x - fromX, y - fromY);
  });
  const worthDrawing = Math.floor(Math.max(...moves) / LEAST_STEP);
  return Math.max(1, Math.min(MOST_STEPS, worthDrawing, Math.round((to.t - from.t) / STEP_MS)));
}

/** The coach takes few frames, to spare the battery. This draws the steps between them, about 25 a second. */
export function createGlide(draw: (frame: PoseFrame) => void): (frame: PoseFrame) => void {
  let last: PoseFrame | undefined;
  let drawn: PoseFrame | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;

  function step(target: PoseFrame, left: number): void {
    const from = drawn?.landmarks;
    const to = target.landmarks;
    drawn = left > 1 && from && to ? { ...target, landmarks: between(from, to, 1 / left) } : target;
    draw(drawn);
    if (left > 1) timer = setTimeout(step, STEP_MS, target, left - 1);
  }

  return (frame) => {
    clearTimeout(timer);
    const before = last;
    last = frame;
    const steps = drawn ? stepsBetween(drawn, frame) : 1;
    if (steps === 1 || !before?.landmarks || !frame.landmarks) return step(frame, 1);
    const ahead = (LEAD * (steps - 1) * STEP_MS) / (frame.t - before.t);
    step({ ...frame, landmarks: between(before.landmarks, frame.landmarks, 1 + ahead) }, steps);
  };
}
