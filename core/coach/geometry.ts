import { DEGREES, type Point } from './sighting';

// Written on bare numbers, unlike core/body's vectors, because this runs on every camera frame.

export const acosDeg = (cosine: number): number => Math.acos(Math.max(-1, Math.min(1, cosine))) * DEGREES;

export function metresBetween(a: Point, b: Point): number {
  const x = a.x - b.x;
  const y = a.y - b.y;
  const z = a.z - b.z;
  return Math.sqrt(x * x + y * y + z * z);
}

/** The angle at `corner` in the model's 3D estimate. */
export function worldAngle(a: Point, corner: Point, b: Point): number {
  const dot =
    (a.x - corner.x) * (b.x - corner.x) +
    (a.y - corner.y) * (b.y - corner.y) +
    (a.z - corner.z) * (b.z - corner.z);
  return acosDeg(dot / (metresBetween(a, corner) * metresBetween(b, corner)));
}

/** The angle at `corner` as the picture shows it. */
export function flatAngle(a: Point, corner: Point, b: Point): number {
  const ax = a.px - corner.px;
  const ay = a.py - corner.py;
  const bx = b.px - corner.px;
  const by = b.py - corner.py;
  return Math.abs(Math.atan2(ax * by - ay * bx, ax * bx + ay * by)) * DEGREES;
}

/** 0 when `top` is straight above `base`, 90 when level with it and 180 when under it. */
export function tiltOf(top: Point, base: Point): number {
  return acosDeg((base.y - top.y) / metresBetween(top, base));
}

/** Pixels from the line through `from` and `to` to `point`, positive on the right of the way there. */
export function offsetFromLine(point: Point, from: Point, to: Point): number {
  const x = to.px - from.px;
  const y = to.py - from.py;
  return (x * (point.py - from.py) - y * (point.px - from.px)) / Math.sqrt(x * x + y * y);
}

/** Moves `value` towards `target` at a pace that does not depend on the frame rate. */
export function follow(value: number, target: number, elapsedMs: number, lagMs: number): number {
  return Number.isNaN(value) ? target : value + (target - value) * (1 - Math.exp(-elapsedMs / lagMs));
}
