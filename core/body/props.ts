import type { Side } from './posture';
import type { Vec } from './vector';

/** Something that the athlete hangs from, stands on or lifts. */
export type Prop =
  | { readonly kind: 'tube'; readonly points: readonly Vec[]; readonly radius: number }
  | { readonly kind: 'box'; readonly min: Vec; readonly max: Vec };

export const SIDES: readonly Side[] = [1, -1];

export function tube(radius: number, ...points: Vec[]): Prop {
  return { kind: 'tube', points, radius };
}

/** A box on the floor, centred on the athlete from left to right. */
export function block(fromZ: number, toZ: number, height: number, width = 0.8): Prop {
  return { kind: 'box', min: [-width / 2, 0, fromZ], max: [width / 2, height, toZ] };
}

export function post(x: number, z: number, height: number): Prop {
  return tube(0.03, [x, 0, z], [x, height, z]);
}

export function crossbar(height: number, z: number, halfWidth = 0.62): Prop[] {
  return [
    ...SIDES.map((side) => post(side * halfWidth, z, height + 0.05)),
    tube(0.018, [-halfWidth, height, z], [halfWidth, height, z]),
  ];
}

export function parallelBars(height: number, halfGap: number): Prop[] {
  return SIDES.flatMap((side) => [
    post(side * halfGap, -0.55, height),
    post(side * halfGap, 0.55, height),
    tube(0.024, [side * halfGap, height, -0.66], [side * halfGap, height, 0.66]),
  ]);
}
