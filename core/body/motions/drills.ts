import { holding, type Motion } from '../motion';
import {
  armTo,
  footOn,
  freeArm,
  freeLeg,
  handOnBody,
  pair,
  type Posture,
  SIZE,
  TORSO_M,
  type Trunk,
  trunkAt,
} from '../posture';
import { post } from '../props';
import { add, cosDeg, FORWARD, hinge, LEFT, lerp, ORIGIN, sinDeg, type Vec } from '../vector';
import { overLine, PALM_M, pelvisOver, standing, STRAIGHT_DEG, trunkBetween } from './stances';

const KNEES: Vec = [0, 0.06, -0.25];
const PALMS: Vec = [0, PALM_M, 0.25];
const hipsOverKnees = (leanDeg: number): Vec => add(KNEES, [0, cosDeg(leanDeg), sinDeg(leanDeg)], SIZE.thigh);
const SHINS_DOWN = pair((side) => ({
  ankle: add(KNEES, [side * SIZE.halfHips, 0, -SIZE.shin]),
  flare: 0,
  footPitch: 160,
}));

function onAllFours(trunk: Trunk): Posture {
  return {
    trunk,
    legs: SHINS_DOWN,
    arms: pair((side) => armTo(add(PALMS, LEFT, side * SIZE.halfShoulders), 0, FORWARD)),
  };
}

export const catCow: Motion = {
  seconds: 5,
  viewDeg: 80,
  posture({ travel }) {
    const curl = lerp(-26, 40, travel);
    return onAllFours(trunkAt(hipsOverKnees(0), { pitch: 79 - 0.55 * curl, curl, nod: 0.9 * curl }));
  },
};

export const wristRocks: Motion = {
  seconds: 3,
  viewDeg: 62,
  posture({ travel }) {
    const pelvis = hipsOverKnees(lerp(-12, 24, travel));
    const shoulders = hinge(pelvis, PALMS, TORSO_M, 0.558, overLine(pelvis, PALMS));
    return onAllFours({ ...trunkBetween(pelvis, shoulders), nod: -10 });
  },
};

export const birdDog: Motion = {
  seconds: 3.6,
  viewDeg: 74,
  posture({ travel, lead }) {
    const trunk = trunkAt(hipsOverKnees(0), { pitch: 78.5 });
    const out = (side: number): number => (side === lead ? travel : 0);
    return {
      trunk,
      arms: pair((side) => ({ ...freeArm(trunk, side, 96 * out(-side), 178, 0), fingers: FORWARD })),
      legs: pair((side) =>
        freeLeg(trunk, side, -92 * out(side), lerp(90, 176, out(side)), lerp(70, 20, out(side))),
      ),
    };
  },
};

export const armCircles: Motion = {
  seconds: 2,
  viewDeg: 20,
  stillPhase: 0.4,
  posture({ phase }) {
    const upright = standing(ORIGIN);
    return { ...upright, arms: pair((side) => freeArm(upright.trunk, side, 360 * phase, 174, 32)) };
  },
};

export const legSwings: Motion = {
  seconds: 1.6,
  viewDeg: 72,
  stillPhase: 0.24,
  props: [post(-0.56, 0.24, 1.7)],
  posture({ phase }) {
    const planted = footOn([-0.08, 0, 0]);
    const swing = sinDeg(360 * phase);
    const trunk = trunkAt(pelvisOver(planted, STRAIGHT_DEG, 0), { pitch: -5 * swing });
    return {
      trunk,
      legs: [freeLeg(trunk, 1, 20 + 52 * swing, 146 + 26 * swing, 0), planted],
      arms: [freeArm(trunk, 1, -30 * swing), armTo([-0.5, 1.25, 0.18], 20)],
    };
  },
};

export const deepSquatHold = holding(46, (breath) => {
  const legs = pair((side) => footOn([side * 0.2, 0, 0], 0, 26));
  const trunk = trunkAt(pelvisOver(legs[0], 44 + 2 * breath, -0.17), { pitch: 26, curl: 8, nod: -24 });
  return { trunk, legs, arms: pair((side) => handOnBody(trunk, side, [0.03, -0.08, 0.28], 30)) };
});

export const hipFlexorStretch = holding(78, (breath) => {
  const trunk = trunkAt(hipsOverKnees(14 + 8 * breath), { pitch: -3 });
  return {
    trunk,
    legs: [footOn([0.12, 0, 0.36]), SHINS_DOWN[1]],
    arms: [armTo(add(trunk.pelvis, [0.19, 0.14, 0.02]), 60), freeArm(trunk, -1, 172, 172, 4)],
  };
});
