import { type Axes, pointOn } from '../posture';
import { add, between, cosDeg, cross, dot, ORIGIN, sinDeg, unit, UP, type Vec } from '../vector';

/** Looks at the stage without perspective. `right` and `down` are the drawing's axes. */
export interface Eye {
  readonly right: Vec;
  readonly down: Vec;
  readonly toward: Vec;
}

const ELEVATION_DEG = 11;

/** The drawing is mirrored, so that athletes seen from their left face the way one reads. */
export function eyeAt(yawDeg: number): Eye {
  const level = cosDeg(ELEVATION_DEG);
  const toward: Vec = [sinDeg(yawDeg) * level, sinDeg(ELEVATION_DEG), cosDeg(yawDeg) * level];
  const right = unit(cross(toward, UP));
  return { right, down: cross(toward, right), toward };
}

export type Point = readonly [x: number, y: number];

/** In millimetres, so that whole numbers are exact enough for a path. */
export const MM_PER_M = 1000;
export const project = (eye: Eye, point: Vec): Point => [
  dot(point, eye.right) * MM_PER_M,
  dot(point, eye.down) * MM_PER_M,
];

const written = (x: number, y: number): string => `${Math.round(x)} ${Math.round(y)}`;

export function polyline(eye: Eye, points: readonly Vec[]): string {
  return `M${points.map((point) => written(...project(eye, point))).join('L')}`;
}

export function oval([x, y]: Point, halfWidth: number, halfHeight: number): string {
  const half = (toX: number): string => `A${written(halfWidth, halfHeight)} 0 1 0 ${written(toX, y)}`;
  return `M${written(x - halfWidth, y)}${half(x + halfWidth)}${half(x - halfWidth)}Z`;
}

/** An ellipsoid: its axes are as long as its radii. */
export type Mass = Axes;

export function massOn(axes: Axes, offset: Vec, radii: Vec | number): Mass {
  const [left, up, forward] = typeof radii === 'number' ? [radii, radii, radii] : radii;
  return {
    origin: pointOn(axes, offset),
    left: add(ORIGIN, axes.left, left),
    up: add(ORIGIN, axes.up, up),
    forward: add(ORIGIN, axes.forward, forward),
  };
}

const TANGENTS = 20;
const TURN = (2 * Math.PI) / TANGENTS;
const LIGHT: Point = [0.5, -0.866];

/**
 * The outline of a skin stretched over the masses. Curves run from tangent to tangent, which rounds it like
 * flesh. `shadeMm` pulls in the side that faces away from the light, leaving the part that is lit.
 */
export function skinOver(eye: Eye, masses: readonly [Mass, ...Mass[]], shadeMm = 0): string {
  const ellipses = masses.map((mass) => {
    const [x, y] = project(eye, mass.origin);
    const [a, b, c] = [project(eye, mass.left), project(eye, mass.up), project(eye, mass.forward)];
    const sum = (i: 0 | 1, j: 0 | 1): number => a[i] * a[j] + b[i] * b[j] + c[i] * c[j];
    const thinnest = Math.sqrt(
      Math.min(sum(0, 0), sum(1, 1), dot(mass.forward, mass.forward) * MM_PER_M ** 2),
    );
    return { x, y, xx: sum(0, 0), xy: sum(0, 1), yy: sum(1, 1), inset: Math.min(shadeMm, 0.24 * thinnest) };
  });
  // The tangents turn with the part, so its outline does not shimmer as it moves.
  const [alongX, alongY] = project(eye, masses[0].up);
  const start = Math.atan2(alongY, alongX);
  let path = '';
  let before = { nx: 0, ny: 0, reach: 0 };
  for (let step = 0; step <= TANGENTS; step++) {
    const nx = Math.cos(start + step * TURN);
    const ny = Math.sin(start + step * TURN);
    let [reach, touchX, touchY] = [-Infinity, 0, 0];
    for (const { x, y, xx, xy, yy, inset } of ellipses) {
      const radius = Math.sqrt(xx * nx * nx + 2 * xy * nx * ny + yy * ny * ny);
      const px = x + (xx * nx + xy * ny) / radius + inset * (LIGHT[0] - nx);
      const py = y + (xy * nx + yy * ny) / radius + inset * (LIGHT[1] - ny);
      if (px * nx + py * ny > reach) [reach, touchX, touchY] = [px * nx + py * ny, px, py];
    }
    const cornerX = (before.reach * ny - reach * before.ny) / Math.sin(TURN);
    const cornerY = (reach * before.nx - before.reach * nx) / Math.sin(TURN);
    path += `${step === 0 ? 'M' : `Q${written(cornerX, cornerY)} `}${written(touchX, touchY)}`;
    before = { nx, ny, reach };
  }
  return `${path}Z`;
}

/** An oval on a mass: the direction of its middle on the mass's axes, and its half width and height in degrees. */
export type Patch = readonly [middle: Vec, halfWidthDeg: number, halfHeightDeg: number];

const PATCH_POINTS = 28;
const HORIZON_SHARES = [0.125, 0.25, 0.375, 0.5, 0.625, 0.75, 0.875];

/** The part of a patch that faces the eye. Empty when it is all on the far side. */
export function patchOn(eye: Eye, mass: Mass, [direction, halfWidthDeg, halfHeightDeg]: Patch): string {
  const middle = unit(direction);
  const across = unit(cross(UP, middle));
  const along = cross(middle, across);
  const rim = Array.from({ length: PATCH_POINTS }, (_, step) => {
    const turn = (360 * step) / PATCH_POINTS;
    const [wide, high] = [halfWidthDeg * cosDeg(turn), halfHeightDeg * sinDeg(turn)];
    const level = add(add(ORIGIN, middle, cosDeg(wide)), across, sinDeg(wide));
    return add(add(ORIGIN, level, cosDeg(high)), along, sinDeg(high));
  });
  const share = (axis: Vec): number => dot(axis, eye.toward) / dot(axis, axis);
  const view = unit([share(mass.left), share(mass.up), share(mass.forward)]);
  const seen = (point: Vec): boolean => dot(point, view) > 0;
  const at = (index: number): Vec => rim[(index + PATCH_POINTS) % PATCH_POINTS] ?? middle;
  const horizonAfter = (index: number): Vec => {
    const [from, to] = [dot(at(index), view), dot(at(index + 1), view)];
    return unit(between(at(index), at(index + 1), from / (from - to)));
  };

  if (!rim.some(seen)) return '';
  let points = rim;
  const first = rim.findIndex((point, index) => seen(point) && !seen(at(index - 1)));
  if (first >= 0) {
    points = [];
    while (seen(at(first + points.length))) points.push(at(first + points.length));
    const [leaves, enters] = [horizonAfter(first + points.length - 1), horizonAfter(first - 1)];
    const apex = unit(add(middle, view, -dot(middle, view)));
    const arc = (from: Vec, to: Vec): Vec[] => HORIZON_SHARES.map((part) => unit(between(from, to, part)));
    points.push(leaves, ...arc(leaves, apex), apex, ...arc(apex, enters), enters);
  }
  return `${polyline(
    eye,
    points.map((point) => pointOn(mass, point)),
  )}Z`;
}
