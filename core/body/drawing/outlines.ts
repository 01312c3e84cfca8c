import { type Axes, pointOn } from '../posture';
import { add, between, cosDeg, cross, dot, length, ORIGIN, sinDeg, unit, UP, type Vec } from '../vector';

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
const COS_TURN = cosDeg(360 / TANGENTS);
const SIN_TURN = sinDeg(360 / TANGENTS);
const LIGHT = { x: 0.5, y: -0.866 };
const MOST_SHADED_SHARE = 0.24;

/** A mass as the eye sees it: a middle and a covariance. It is drawn `inset` smaller, and as much nearer the light. */
type Ellipse = Readonly<Record<'x' | 'y' | 'xx' | 'xy' | 'yy' | 'inset', number>>;

function ellipseOf(eye: Eye, mass: Mass, shadeMm: number): Ellipse {
  const along = (axis: Vec): Vec => [
    dot(mass.left, axis) * MM_PER_M,
    dot(mass.up, axis) * MM_PER_M,
    dot(mass.forward, axis) * MM_PER_M,
  ];
  const wide = along(eye.right);
  const high = along(eye.down);
  const xx = dot(wide, wide);
  const yy = dot(high, high);
  const thinnest = Math.min(Math.sqrt(Math.min(xx, yy)), length(mass.forward) * MM_PER_M);
  const inset = Math.min(shadeMm, MOST_SHADED_SHARE * thinnest);
  const middle = project(eye, mass.origin);
  return {
    x: middle[0] + inset * LIGHT.x,
    y: middle[1] + inset * LIGHT.y,
    xx,
    xy: dot(wide, high),
    yy,
    inset,
  };
}

/**
 * The outline of a skin stretched over the masses. Curves run from tangent to tangent, which rounds it like
 * flesh. `shadeMm` pulls in the side that faces away from the light, leaving the part that is lit.
 */
export function skinOver(eye: Eye, masses: readonly [Mass, ...Mass[]], shadeMm = 0): string {
  const ellipses = masses.map((mass) => ellipseOf(eye, mass, shadeMm));
  // The tangents turn with the part, so its outline does not shimmer as it moves.
  const start = Math.atan2(dot(masses[0].up, eye.down), dot(masses[0].up, eye.right));
  // This runs for 40 outlines a frame, so it keeps to plain numbers: destructuring is slow on Hermes.
  let nx = Math.cos(start);
  let ny = Math.sin(start);
  let path = '';
  let reachBefore = 0;
  for (let step = 0; step <= TANGENTS; step++) {
    const nxBefore = nx;
    const nyBefore = ny;
    nx = nxBefore * COS_TURN - nyBefore * SIN_TURN;
    ny = nxBefore * SIN_TURN + nyBefore * COS_TURN;
    let reach = -Infinity;
    let touchX = 0;
    let touchY = 0;
    for (let index = 0; index < ellipses.length; index++) {
      const { x, y, xx, xy, yy, inset } = ellipses[index]!;
      const outX = xx * nx + xy * ny;
      const outY = xy * nx + yy * ny;
      const radius = Math.sqrt(outX * nx + outY * ny);
      const px = x + outX / radius - inset * nx;
      const py = y + outY / radius - inset * ny;
      if (px * nx + py * ny <= reach) continue;
      reach = px * nx + py * ny;
      touchX = px;
      touchY = py;
    }
    const cornerX = (reachBefore * ny - reach * nyBefore) / SIN_TURN;
    const cornerY = (reach * nxBefore - reachBefore * nx) / SIN_TURN;
    path += `${step === 0 ? 'M' : `Q${written(cornerX, cornerY)} `}${written(touchX, touchY)}`;
    reachBefore = reach;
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
