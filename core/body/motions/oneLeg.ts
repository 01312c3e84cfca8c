import type { Motion } from '../motion';
import {
  armTo,
  footOn,
  freeArm,
  freeLeg,
  type Leg,
  pair,
  type Posture,
  shoulderOf,
  spineOf,
  type Trunk,
  trunkAt,
} from '../posture';
import { block, post } from '../props';
import { add, lerp, sinDeg } from '../vector';
import { kneeAngle, pelvisOver, STRAIGHT_DEG } from './stances';

const handsOnHips = ({ pelvis }: Trunk): Posture['arms'] =>
  pair((side) => armTo(add(pelvis, [side * 0.19, 0.14, 0.02]), 60));

/** The left foot is in front. */
function splitSquatOver(rear: Leg, frontZ: number, topDeg: number, leanDeg: number): Motion {
  return {
    seconds: 2.8,
    viewDeg: 72,
    stillPhase: 0.42,
    angle: kneeAngle,
    posture({ travel, form }) {
      const front = footOn([0.11, 0, frontZ], 0, -24 * form.kneesCave);
      const trunk = trunkAt(pelvisOver(front, lerp(topDeg, 82, travel), 0), {
        pitch: 4 + (leanDeg + form.leanDeg) * travel,
        nod: (-leanDeg * travel) / 2,
      });
      return { trunk, legs: [front, rear], arms: handsOnHips(trunk) };
    },
  };
}

export const splitSquat = splitSquatOver(footOn([-0.11, 0, -0.52], 62), 0.36, 162, 3);
export const bulgarianSplitSquat: Motion = {
  ...splitSquatOver({ ankle: [-0.11, 0.52, -0.56], flare: 0, footPitch: 150 }, 0.3, 168, 14),
  props: [block(-0.95, -0.56, 0.44, 0.9)],
};

function pistolTo(bottomDeg: number, backM: number, raisedDeg: number): Motion {
  return {
    seconds: 3.4,
    viewDeg: 68,
    posture({ travel, form }) {
      const planted = footOn([-0.07, 0, 0], 0, -24 * form.kneesCave);
      const pelvis = pelvisOver(planted, lerp(STRAIGHT_DEG, bottomDeg, travel), -backM * sinDeg(90 * travel));
      const trunk = trunkAt(pelvis, {
        pitch: (36 + form.leanDeg) * travel,
        curl: 14 * travel,
        nod: -34 * travel,
      });
      return {
        trunk,
        legs: [freeLeg(trunk, 1, lerp(24, raisedDeg, travel), 176, 20), planted],
        arms: pair((side) => freeArm(trunk, side, lerp(50, 86, travel), 172, 3)),
      };
    },
  };
}

export const pistolSquat = pistolTo(48, 0.2, 86);
export const benchPistol: Motion = { ...pistolTo(80, 0.3, 72), props: [block(-0.65, -0.22, 0.43, 0.9)] };

const POST_Z = 0.5;
export const assistedPistol: Motion = {
  ...pistolSquat,
  props: [post(-0.04, POST_Z + 0.06, 1.8)],
  posture(moment) {
    const free = pistolSquat.posture({ ...moment, form: { ...moment.form, leanDeg: -18 } });
    const [, shoulderM] = shoulderOf(spineOf(free.trunk), 1);
    return {
      ...free,
      arms: pair((side) => armTo([side * 0.05 - 0.04, shoulderM - 0.1 + side * 0.04, POST_Z - 0.04], 20)),
    };
  },
};

export const oneLegDeadlift: Motion = {
  seconds: 3.4,
  viewDeg: 78,
  stillPhase: 0.42,
  posture({ travel }) {
    const planted = footOn([0.07, 0, 0]);
    const trunk = trunkAt(pelvisOver(planted, lerp(STRAIGHT_DEG, 156, travel), -0.1 * travel), {
      pitch: 82 * travel,
      nod: -12 * travel,
    });
    return {
      trunk,
      legs: [planted, freeLeg(trunk, -1, -6 - 76 * travel, lerp(140, 174, travel), 10)],
      arms: pair((side) => freeArm(trunk, side, 4, 174)),
    };
  },
};

export const calfRaise: Motion = {
  seconds: 2,
  viewDeg: 72,
  props: [block(0.06, 0.55, 0.2)],
  posture({ travel, form }) {
    const legs = pair((side) => footOn([side * 0.1, 0.2, 0], lerp(-10, 42, travel)));
    const knee = STRAIGHT_DEG - form.kneesBentDeg * (1 - travel);
    const trunk = trunkAt(pelvisOver(legs[0], knee, legs[0].ankle[2] + 0.03), {
      pitch: form.leanDeg * travel,
    });
    return { trunk, legs, arms: handsOnHips(trunk) };
  },
};

export const oneLegCalfRaise: Motion = {
  ...calfRaise,
  posture(moment) {
    const { trunk, arms, legs } = calfRaise.posture(moment);
    return { trunk, arms, legs: [legs[0], freeLeg(trunk, -1, 4, 95)] };
  },
};
