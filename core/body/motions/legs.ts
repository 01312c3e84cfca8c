import type { Moment, Motion } from '../motion';
import { footOn, freeArm, handOnBody, type Leg, pair, type Posture, SIZE, trunkAt } from '../posture';
import { block } from '../props';
import { add, cosDeg, ease, LEFT, lerp, remainder, sinDeg } from '../vector';
import { kneeAngle, legSpan, pelvisOver, STRAIGHT_DEG } from './stances';

/** `backM` is how far the hips go behind the feet. */
const squatTo = (bottomDeg: number, backM: number): Motion => ({
  seconds: 2.4,
  viewDeg: 58,
  angle: kneeAngle,
  posture({ travel, form }) {
    const legs = pair((side) => footOn([side * 0.19, 0, 0], 0, lerp(16, -24, form.kneesCave)));
    const pelvis = pelvisOver(legs[0], lerp(STRAIGHT_DEG, bottomDeg, travel), -backM * sinDeg(80 * travel));
    const shift = form.asymmetry * travel;
    const trunk = trunkAt(add(pelvis, LEFT, -0.13 * shift), {
      pitch: (36 + form.leanDeg) * travel,
      nod: -24 * travel,
      roll: 16 * shift,
    });
    return { trunk, legs, arms: pair((side) => freeArm(trunk, side, lerp(-4, 84, travel), 168, 5)) };
  },
});

export const squat = squatTo(66, 0.22);
export const benchSquat: Motion = { ...squatTo(72, 0.27), props: [block(-0.62, -0.2, 0.38, 0.9)] };

export const cossackSquat: Motion = {
  seconds: 3.2,
  viewDeg: 14,
  posture({ travel, lead }) {
    const halfStance = 0.5;
    const outM = halfStance - SIZE.halfHips;
    const heightM = lerp(remainder(legSpan(STRAIGHT_DEG), outM), 0.38, travel);
    const backM = 0.16 * travel;
    const asideM = remainder(legSpan(STRAIGHT_DEG), heightM, backM) - outM;
    const trunk = trunkAt([lead * asideM, SIZE.ankleHeight + heightM, -backM], {
      pitch: 32 * travel,
      nod: -22 * travel,
    });
    return {
      trunk,
      legs: pair((side) => ({
        ...footOn([side * halfStance, 0, 0], 0, 24),
        footPitch: side === lead ? 0 : -55 * travel,
      })),
      arms: pair((side) => handOnBody(trunk, side, [0.03, -0.1, 0.26], 25)),
    };
  },
};

const LUNGE_STRIDE_M = 0.9;

/** Each foot's way along the stride, from 0 to 1. A foot between its ends is in the air. */
type Footwork = (out: number, back: number) => { front: number; rear: number };

function lungeWith(footwork: Footwork): Motion {
  const posture = ({ phase, travel, lead, form }: Moment): Posture => {
    const { front, rear } = footwork(ease(phase, 0, 0.3), ease(phase, 0.7, 1));
    const split = front - rear;
    const foot = (side: number, way: number, lift: number): Leg =>
      footOn(
        [side * 0.11, lift * sinDeg(180 * way), (way - 0.5) * LUNGE_STRIDE_M],
        side === lead ? 0 : 68 * split,
        side === lead ? -24 * form.kneesCave : 0,
      );
    const z = ((front + rear) / 2 - 0.5) * LUNGE_STRIDE_M + 0.06 * split;
    const overFront = pelvisOver(foot(lead, front, 0), lerp(STRAIGHT_DEG, 86, travel), z);
    const overRear = pelvisOver(foot(-lead, rear, 0), STRAIGHT_DEG, z);
    const trunk = trunkAt(overFront[1] < overRear[1] ? overFront : overRear, {
      pitch: (5 + form.leanDeg) * travel,
      roll: 16 * form.asymmetry * travel,
    });
    return {
      trunk,
      legs: pair((side) => foot(side, side === lead ? front : rear, 0.1)),
      arms: pair((side) => freeArm(trunk, side, (side === lead ? -42 : 24) * split, lerp(160, 92, split))),
    };
  };
  return { seconds: 3, viewDeg: 66, angle: kneeAngle, posture };
}

export const forwardLunge = lungeWith((out, back) => ({ front: out - back, rear: 0 }));
export const reverseLunge: Motion = {
  ...lungeWith((out, back) => ({ front: 1, rear: 1 - out + back })),
  stillPhase: 1.34,
};
export const walkingLunge: Motion = {
  ...lungeWith((out, back) => ({ front: out, rear: back })),
  strideM: LUNGE_STRIDE_M,
  stillPhase: 0.64,
};

export const wallSit: Motion = {
  seconds: 4,
  viewDeg: 62,
  angle: kneeAngle,
  props: [block(-0.47, -0.35, 1.5, 1)],
  posture({ phase, form }) {
    const thighSwing = 90 * form.depth;
    const hipsY = SIZE.ankleHeight + SIZE.shin + SIZE.thigh * cosDeg(thighSwing);
    const trunk = trunkAt([0, hipsY, -0.23], { pitch: form.leanDeg, curl: 1 - cosDeg(360 * phase) });
    const feetZ = -0.23 + SIZE.thigh * sinDeg(thighSwing);
    return {
      trunk,
      legs: pair((side) => footOn([side * 0.14, 0, feetZ], 0, lerp(6, -20, form.kneesCave))),
      arms: pair((side) => handOnBody(trunk, side, [0.03, -0.1, 0.24], 20)),
    };
  },
};
