import type { Motion } from '../motion';
import { armTo, footOn, freeArm, pair, type Posture, type Side, trunkAt } from '../posture';
import { cosDeg, ease, lerp, ORIGIN, sinDeg } from '../vector';
import { pelvisOver, standing } from './stances';

export const STANDING = standing(ORIGIN);
export const WALK_STRIDE_M = 1.1;
const STANCE_SHARE = 0.6;

/** Two steps on the spot, with the floor passing under the standing foot at one stride a cycle. */
export function gait(phase: number, strideM = WALK_STRIDE_M, halfTrack = 0.09): Posture {
  const reach = (strideM * STANCE_SHARE) / 2;
  const own = (side: Side): number => (phase + (side === 1 ? 0 : 0.5)) % 1;
  const legs = pair((side) => {
    const time = own(side);
    if (time < STANCE_SHARE) {
      return footOn([side * halfTrack, 0, reach - strideM * time], 30 * ease(time, 0.35, STANCE_SHARE));
    }
    const swung = ease(time, STANCE_SHARE, 1);
    return footOn(
      [side * halfTrack, 0.07 * sinDeg(180 * swung), lerp(-reach, reach, swung)],
      30 * (1 - swung),
    );
  });
  const heights = legs.map((leg) => pelvisOver(leg, 170, 0)[1]);
  const trunk = trunkAt([0, Math.min(...heights), 0], { pitch: 3 });
  return { trunk, legs, arms: pair((side) => freeArm(trunk, side, -6 - 22 * cosDeg(360 * own(side)), 155)) };
}

export const waving: Motion = {
  seconds: 0.8,
  viewDeg: 0,
  posture: ({ travel }) => ({
    ...STANDING,
    arms: [STANDING.arms[0], armTo([lerp(-0.25, -0.6, travel), lerp(1.82, 1.72, travel), 0.12], 70)],
  }),
};

/** Both arms swing overhead and back, bending on the way, as in a warm-up. */
export const armSwings: Motion = {
  seconds: 1.6,
  viewDeg: 60,
  posture: ({ travel }) => ({
    ...STANDING,
    arms: pair((side) =>
      freeArm(STANDING.trunk, side, lerp(-30, 165, travel), 172 - 100 * sinDeg(180 * travel)),
    ),
  }),
};
