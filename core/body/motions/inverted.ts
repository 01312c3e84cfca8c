import { holding, type Motion } from '../motion';
import {
  armTo,
  footOn,
  freeLeg,
  type Leg,
  LEG_M,
  type Pair,
  pair,
  type Posture,
  SIZE,
  TORSO_M,
  trunkUnder,
} from '../posture';
import { block } from '../props';
import { add, between, FORWARD, hinge, LEFT, lerp, type Vec } from '../vector';
import { elbowAngle, middleOf, overLine, PALM_M, shouldersOver, STRAIGHT_DEG, trunkBetween } from './stances';

const PALMS: Vec = [0, PALM_M, 0];
const HALF_GRIP_M = 0.24;
const ON_PALMS = pair((side) => armTo(add(PALMS, LEFT, side * HALF_GRIP_M), 20, FORWARD));
const overPalms = (elbow: number, ahead: number): Vec => shouldersOver(PALMS, HALF_GRIP_M, elbow, ahead);

/** Folded at the hips, which are the highest point. */
function piked(legs: Pair<Leg>, shoulders: Vec): Posture {
  const ankles = middleOf(legs[0].ankle);
  const pelvis = hinge(ankles, shoulders, LEG_M - 0.002, TORSO_M, overLine(ankles, shoulders));
  return { trunk: { ...trunkBetween(pelvis, shoulders), nod: -14 }, arms: ON_PALMS, legs };
}

function pikePushUpFrom(legs: Pair<Leg>, topAheadM: number): Motion {
  const [top, bottom] = [overPalms(STRAIGHT_DEG, topAheadM), overPalms(72, 0.03)];
  return {
    seconds: 2.6,
    viewDeg: 76,
    stillPhase: 0.24,
    angle: elbowAngle,
    posture: ({ travel, form }) =>
      piked(
        pair((side) => ({
          ...legs[0],
          ankle: add(legs[side === 1 ? 0 : 1].ankle, FORWARD, -0.3 * form.feetFar),
        })),
        between(top, bottom, travel),
      ),
  };
}

const toesAt = (heightM: number, z: number, heelRaise: number): Pair<Leg> =>
  pair((side) => footOn([side * SIZE.halfHips, heightM, z], heelRaise));

export const pikePushUp = pikePushUpFrom(toesAt(0, -1.05, 50), -0.24);
export const declinePikePushUp: Motion = {
  ...pikePushUpFrom(toesAt(0.45, -1.16, 80), -0.14),
  props: [block(-1.34, -0.9, 0.45)],
};
export const pikeHold = holding(
  76,
  (breath) => piked(toesAt(0.6, -0.92, 85), overPalms(STRAIGHT_DEG, -0.02 + 0.015 * breath)),
  [block(-1.1, -0.66, 0.6)],
);

/** `archDeg` lets the legs fall over the back. */
function onHands(shoulders: Vec, pitch: number, legSwing: number, archDeg = 0, knee = 178): Posture {
  const trunk = trunkUnder(shoulders, { pitch: pitch + archDeg / 2, nod: -28 });
  return {
    trunk,
    arms: ON_PALMS,
    legs: pair((side) => freeLeg(trunk, side, legSwing + archDeg / 2, knee, 60)),
  };
}

const WALL = [block(0.3, 0.42, 2.2, 1.1)];

export const wallHandstand = holding(
  138,
  (breath, form) =>
    onHands(
      overPalms(STRAIGHT_DEG - 60 * form.noLockout, 0.02),
      184 - 2 * breath,
      174 - 2 * breath,
      form.sagDeg,
      178 - form.kneesBentDeg,
    ),
  WALL,
);
export const freeHandstand = holding(112, (breath, form) =>
  onHands(
    overPalms(STRAIGHT_DEG, 0.02 * breath),
    181 - 3 * breath,
    178 + 4 * breath,
    form.sagDeg,
    178 - form.kneesBentDeg,
  ),
);
export const handstandPushUp: Motion = {
  seconds: 3.4,
  viewDeg: 122,
  stillPhase: 0.36,
  props: WALL,
  posture: ({ travel }) =>
    onHands(overPalms(lerp(STRAIGHT_DEG, 80, travel), lerp(0.02, 0.12, travel)), lerp(184, 180, travel), 174),
};

export const crow = holding(70, (breath) => {
  const trunk = trunkUnder(overPalms(104, 0.19 + 0.01 * breath), { pitch: 104, curl: 16, nod: -42 });
  return {
    trunk,
    arms: ON_PALMS,
    legs: pair((side) => ({ ...freeLeg(trunk, side, 32, 34, 60), flare: 24 })),
  };
});
