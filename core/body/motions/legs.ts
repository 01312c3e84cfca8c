import type { Moment, Motion } from '../motion';
import {
  armTo,
  footOn,
  freeArm,
  freeLeg,
  handOnBody,
  type Leg,
  pair,
  type Posture,
  SIZE,
  trunkAt,
} from '../posture';
import { block } from '../props';
import { add, cosDeg, ease, LEFT, lerp, sinDeg } from '../vector';
import { kneeAngle, pelvisOver, STRAIGHT_DEG } from './stances';

export const squat: Motion = {
  seconds: 2.4,
  viewDeg: 58,
  angle: kneeAngle,
  posture({ travel, form }) {
    const legs = pair((side) => footOn([side * 0.19, 0, 0], 0, lerp(16, -24, form.kneesCave)));
    const pelvis = pelvisOver(legs[0], lerp(STRAIGHT_DEG, 66, travel), -0.22 * sinDeg(80 * travel));
    const shift = form.asymmetry * travel;
    const trunk = trunkAt(add(pelvis, LEFT, -0.13 * shift), {
      pitch: (36 + form.leanDeg) * travel,
      nod: -24 * travel,
      roll: 16 * shift,
    });
    return { trunk, legs, arms: pair((side) => freeArm(trunk, side, lerp(-4, 84, travel), 168, 5)) };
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

export const pistolSquat: Motion = {
  seconds: 3.4,
  viewDeg: 68,
  posture({ travel }) {
    const planted = footOn([-0.07, 0, 0]);
    const pelvis = pelvisOver(planted, lerp(STRAIGHT_DEG, 48, travel), -0.2 * sinDeg(90 * travel));
    const trunk = trunkAt(pelvis, { pitch: 36 * travel, curl: 14 * travel, nod: -34 * travel });
    return {
      trunk,
      legs: [freeLeg(trunk, 1, lerp(24, 86, travel), 176, 20), planted],
      arms: pair((side) => freeArm(trunk, side, lerp(50, 86, travel), 172, 3)),
    };
  },
};

export const calfRaise: Motion = {
  seconds: 2,
  viewDeg: 72,
  props: [block(0.06, 0.55, 0.2)],
  posture({ travel }) {
    const legs = pair((side) => footOn([side * 0.1, 0.2, 0], lerp(-10, 42, travel)));
    const trunk = trunkAt(pelvisOver(legs[0], STRAIGHT_DEG, legs[0].ankle[2] + 0.03));
    return { trunk, legs, arms: pair((side) => armTo(add(trunk.pelvis, [side * 0.19, 0.14, 0.02]), 60)) };
  },
};
