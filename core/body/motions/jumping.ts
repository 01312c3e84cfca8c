import { type Motion, postureAt, throughKeys } from '../motion';
import {
  armTo,
  blend,
  footOn,
  freeArm,
  type Leg,
  pair,
  type Posture,
  shoulderOf,
  spineOf,
  trunkAt,
} from '../posture';
import { add, cosDeg, lerp, ORIGIN, sinDeg, unit } from '../vector';
import { armSpan, crouching, kneeAngle, pelvisOver, standing } from './stances';
import { PUSH_UP_PALMS_Z, pushUp } from './support';

export const jumpingJack: Motion = {
  seconds: 1.1,
  viewDeg: 12,
  stillPhase: 0.38,
  posture({ phase, travel, form }) {
    const air = Math.abs(sinDeg(360 * phase));
    const legs = pair((side) => footOn([side * lerp(0.09, 0.44, travel), 0.05 * air, 0], 22 * air, 15));
    const trunk = trunkAt(pelvisOver(legs[0], lerp(164, 174, air), 0), { pitch: form.leanDeg * travel });
    const arms = pair((side) => {
      const raised = 10 + (162 - 30 * form.asymmetry * (1 - side)) * travel;
      const direction = unit([side * sinDeg(raised), -cosDeg(raised), 0.15]);
      return armTo(add(shoulderOf(spineOf(trunk), side), direction, armSpan(166)), 60);
    });
    return { trunk, legs, arms };
  },
};

const BURPEE_FEET_Z = PUSH_UP_PALMS_Z - 0.35;

/** Under full depth the feet go only part of the way back; without lockout the athlete never stands tall. */
export const burpee: Motion = {
  seconds: 3.6,
  viewDeg: 64,
  stillPhase: 0.235,
  posture({ phase, form }) {
    const upright = standing([0, 0, BURPEE_FEET_Z], form.noLockout);
    const crouch = crouching(BURPEE_FEET_Z);
    const kick: Posture = {
      trunk: trunkAt([0, 0.7, 0.02], { pitch: 106, nod: -25 }),
      arms: crouch.arms,
      legs: pair((side) => footOn([side * 0.11, 0.22, -0.5], 80)),
    };
    const out = (to: Posture): Posture => blend(crouch, to, Math.min(1, form.depth));
    const top = out(postureAt(pushUp, 0, { sagDeg: form.sagDeg }));
    const bottom = out(postureAt(pushUp, 0.5, { sagDeg: form.sagDeg }));
    const loaded = standing([0, 0, BURPEE_FEET_Z], 0.55, 55);
    const flight = standing([0, 0.2, BURPEE_FEET_Z], 0, 0, 40);
    const jump = { ...flight, arms: pair((side) => freeArm(flight.trunk, side, 150, 168, 30)) };
    return throughKeys(
      phase,
      upright,
      [0.17, crouch],
      [0.235, out(kick)],
      [0.3, top],
      [0.42, bottom],
      [0.54, top],
      [0.6, out(kick)],
      [0.66, crouch],
      [0.75, loaded],
      [0.85, blend(jump, upright, Math.min(1, 4 * form.noLockout))],
      [0.94, blend(upright, loaded, 0.2)],
      [1, upright],
    );
  },
};

export const jumpSquat: Motion = {
  seconds: 2,
  viewDeg: 62,
  stillPhase: 0.64,
  angle: kneeAngle,
  posture({ phase, form }) {
    const upright = standing(ORIGIN, form.noLockout);
    const [takeOff, landing] = [0.52, 0.76];
    const flight = (phase - takeOff) / (landing - takeOff);
    const stretched = (heightM: number): Posture => standing([0, heightM, 0], 0, -28, 42);
    // Half a second in the air is a rise of 0.3 m.
    if (flight > 0 && flight < 1) return stretched(0.3 * 4 * flight * (1 - flight));
    return throughKeys(
      phase,
      upright,
      [0.38, standing(ORIGIN, form.depth, 70)],
      [takeOff, stretched(0)],
      [landing, stretched(0)],
      [0.86, standing(ORIGIN, 0.45, 30)],
      [1, upright],
    );
  },
};

export const highKnees: Motion = {
  seconds: 0.45,
  viewDeg: 58,
  posture({ travel, lead, form }) {
    const planted = (side: number): Leg => footOn([side * 0.1, 0.03 * travel, 0], 16 + 14 * travel);
    const trunk = trunkAt(pelvisOver(planted(1), lerp(160, 172, travel), 0.02), { pitch: 2 + form.leanDeg });
    return {
      trunk,
      legs: pair((side) =>
        side === lead
          ? { ...planted(side), ankle: add(planted(side).ankle, [0, 0.46 * travel, 0.3 * travel * travel]) }
          : planted(side),
      ),
      arms: pair((side) => freeArm(trunk, side, -6 - side * lead * 42 * travel, 88)),
    };
  },
};
