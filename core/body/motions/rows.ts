import type { Motion } from '../motion';
import { armTo, footOn, type Leg, LEG_M, type Pair, pair, SIZE } from '../posture';
import { block, crossbar } from '../props';
import { add, LEFT, lerp, remainder, type Vec } from '../vector';
import { archer, ARCHER_HALF_GRIP_M, armSpan, bridge, elbowAngle, STRAIGHT_DEG } from './stances';

const BAR_Z = -0.42;
const WAIST_HIGH_M = 1.05;
const HALF_GRIP_M = 0.29;
const HEELS: Vec = [0, 0.085, 0.68];

const wristsUnder = (barM: number): Vec => [0, barM - 0.06, BAR_Z + 0.01];
const onHeels = (heels: Vec, footPitch: number): Pair<Leg> =>
  pair((side) => ({ ankle: add(heels, LEFT, side * SIZE.halfHips), flare: 0, footPitch }));

function rowFrom(barM: number, pivot: Vec, legs: Pair<Leg>, legM?: number): Motion {
  const wrists = wristsUnder(barM);
  return {
    seconds: 2.4,
    viewDeg: 62,
    stillPhase: 0.34,
    angle: elbowAngle,
    props: crossbar(barM, BAR_Z, 1.05),
    posture({ travel, form }) {
      const reachM = remainder(armSpan(lerp(STRAIGHT_DEG, 52, travel)), HALF_GRIP_M - SIZE.halfShoulders);
      // Under its support, a bridge's sag and pike change places.
      const board = bridge({ pivot, support: wrists, reachM, legM, sagDeg: -form.sagDeg });
      return {
        trunk: { ...board, nod: 10 },
        legs,
        arms: pair((side) => armTo(add(wrists, LEFT, side * HALF_GRIP_M), 32)),
      };
    },
  };
}

export const row = rowFrom(WAIST_HIGH_M, HEELS, onHeels(HEELS, -45));

const CLOSE_HEELS: Vec = [0, 0.085, 0.12];
export const inclineRow: Motion = {
  ...rowFrom(1.35, CLOSE_HEELS, onHeels(CLOSE_HEELS, -20)),
  stillPhase: 0.22,
};

const KNEES: Vec = [0, SIZE.ankleHeight + SIZE.shin, 0.36];
export const bentKneeRow = rowFrom(
  WAIST_HIGH_M,
  KNEES,
  pair((side) => footOn([side * SIZE.halfHips, 0, KNEES[2]])),
  SIZE.thigh,
);

const RAISED_HEELS: Vec = [0, 0.52, 0.8];
export const declineRow: Motion = {
  ...rowFrom(WAIST_HIGH_M, RAISED_HEELS, onHeels(RAISED_HEELS, -70)),
  props: [...crossbar(WAIST_HIGH_M, BAR_Z, 1.05), block(0.66, 1.05, 0.45)],
};

export const archerRow: Motion = {
  ...row,
  seconds: 3,
  viewDeg: 34,
  stillPhase: 0.45,
  posture({ travel, lead }) {
    const wrists = wristsUnder(WAIST_HIGH_M);
    const { reachM, asideM } = archer(travel, 0.22);
    const board = bridge({ pivot: HEELS, support: wrists, reachM, legM: remainder(LEG_M, asideM) });
    return {
      trunk: { ...board, pelvis: add(board.pelvis, LEFT, lead * asideM), nod: 10 },
      legs: onHeels(HEELS, -45),
      arms: pair((side) => armTo(add(wrists, LEFT, side * ARCHER_HALF_GRIP_M), 25)),
    };
  },
};
