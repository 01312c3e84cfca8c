/** Metres on the stage: x to the athlete's left, y up from the floor, z the way the athlete faces. */
export type Vec = readonly [x: number, y: number, z: number];

export const ORIGIN: Vec = [0, 0, 0];
export const LEFT: Vec = [1, 0, 0];
export const UP: Vec = [0, 1, 0];
export const FORWARD: Vec = [0, 0, 1];

const RADIANS_PER_DEGREE = Math.PI / 180;
export const sinDeg = (degrees: number): number => Math.sin(degrees * RADIANS_PER_DEGREE);
export const cosDeg = (degrees: number): number => Math.cos(degrees * RADIANS_PER_DEGREE);
export const atan2Deg = (y: number, x: number): number => Math.atan2(y, x) / RADIANS_PER_DEGREE;

export const lerp = (from: number, to: number, share: number): number => from + (to - from) * share;
export const clamp = (value: number, min: number, max: number): number => Math.min(max, Math.max(min, value));

/** Rises from 0 at `from` to 1 at `to`, starting and stopping gently. */
export function ease(value: number, from = 0, to = 1): number {
  const share = clamp((value - from) / (to - from), 0, 1);
  return share * share * (3 - 2 * share);
}

export const add = (a: Vec, b: Vec, times = 1): Vec => [
  a[0] + b[0] * times,
  a[1] + b[1] * times,
  a[2] + b[2] * times,
];
export const subtract = (a: Vec, b: Vec): Vec => add(a, b, -1);
export const dot = (a: Vec, b: Vec): number => a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
export const cross = (a: Vec, b: Vec): Vec => [
  a[1] * b[2] - a[2] * b[1],
  a[2] * b[0] - a[0] * b[2],
  a[0] * b[1] - a[1] * b[0],
];
export const length = (a: Vec): number => Math.sqrt(dot(a, a));
export const distance = (a: Vec, b: Vec): number => length(subtract(a, b));
export const unit = (a: Vec): Vec => add(ORIGIN, a, 1 / (length(a) || 1));
export const between = (a: Vec, b: Vec, share = 0.5): Vec => add(a, subtract(b, a), share);

/** Turns `point` about a unit `axis` through the origin, by the right-hand rule. */
export function rotate(point: Vec, axis: Vec, degrees: number): Vec {
  const cos = cosDeg(degrees);
  const turned = add(add(ORIGIN, point, cos), cross(axis, point), sinDeg(degrees));
  return add(turned, axis, dot(axis, point) * (1 - cos));
}

/** The angle at `corner`, from 0 to 180. */
export function cornerDeg(a: Vec, corner: Vec, b: Vec): number {
  const [first, second] = [subtract(a, corner), subtract(b, corner)];
  return atan2Deg(length(cross(first, second)), dot(first, second));
}

/** How far apart the ends of two bones are when their joint is at `degrees`. */
export function span(first: number, second: number, degrees: number): number {
  return Math.sqrt(first * first + second * second - 2 * first * second * cosDeg(degrees));
}

/** The side of a right triangle that is left when the others are taken from its longest. */
export function remainder(longest: number, ...others: number[]): number {
  return Math.sqrt(Math.max(0, longest * longest - Math.hypot(...others) ** 2));
}

/** Where two bones from `from` and `to` meet, on the side that the unit vector `bend` points to. */
export function hinge(from: Vec, to: Vec, first: number, second: number, bend: Vec): Vec {
  const gap = clamp(distance(from, to), Math.abs(first - second) + 1e-6, first + second);
  const along = (first * first - second * second + gap * gap) / (2 * gap);
  return add(add(from, unit(subtract(to, from)), along), bend, remainder(first, along));
}
