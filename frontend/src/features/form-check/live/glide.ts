import type { Landmark, PoseFrame } from '@ows/core/pose/frame';

const STEP_MS = 33;
/** The skeleton never trails the model by more than this. */
const MOST_STEPS = 4;
/** A move of less than this share of the picture a step would not be seen as a jump. */
const LEAST_STEP = 0.004;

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

/** The coach takes few frames, to spare the battery. This draws the steps between them, at 30 a second. */
export function createGlide(draw: (frame: PoseFrame) => void): (frame: PoseFrame) => void {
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
    step(frame, drawn ? stepsBetween(drawn, frame) : 1);
  };
}
