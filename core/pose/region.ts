'worklet';

import type { Extent } from './picture';

/** A square of the upright picture, in pixels, turned by `angle` radians about its centre. */
export interface Region {
  readonly x: number;
  readonly y: number;
  readonly side: number;
  readonly angle: number;
}

/** The square that stands a body upright, from the middle of its hips and a point beyond its head. */
export function bodyRegion(hipX: number, hipY: number, topX: number, topY: number): Region {
  const dx = topX - hipX;
  const dy = topY - hipY;
  return { x: hipX, y: hipY, side: 2.5 * Math.hypot(dx, dy), angle: Math.PI / 2 - Math.atan2(-dy, dx) };
}

export function wholePicture({ width, height }: Extent): Region {
  return { x: width / 2, y: height / 2, side: Math.max(width, height), angle: 0 };
}

/** The picture's point at fractions `u` across and `v` down the region. */
export function regionPoint(region: Region, u: number, v: number): [x: number, y: number] {
  const cos = Math.cos(region.angle) * region.side;
  const sin = Math.sin(region.angle) * region.side;
  return [region.x + cos * (u - 0.5) - sin * (v - 0.5), region.y + sin * (u - 0.5) + cos * (v - 0.5)];
}
