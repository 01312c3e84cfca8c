import type { Motion } from '../motion';
import { armTo, footOn, freeLeg, handOnBody, pair, SIZE, trunkAt, trunkUnder } from '../posture';
import { post, tube } from '../props';
import { add, cosDeg, FORWARD, lerp, sinDeg, type Vec } from '../vector';
import { hipAngle, PALM_M } from './stances';

/** The spine's height when lying on the back. */
const LYING_M = 0.11;
const PELVIS: Vec = [0, LYING_M, 0.05];
const KNEES_UP = pair((side) => footOn([side * 0.12, 0, 0.64]));
const ARMS_ON_FLOOR = pair((side) => armTo([side * 0.3, PALM_M, 0.08], 70, FORWARD));

export const sitUp: Motion = {
  seconds: 2.8,
  viewDeg: 70,
  stillPhase: 0.3,
  angle: hipAngle,
  posture({ travel, form }) {
    const curl = 24 * sinDeg(Math.min(90, 180 * travel));
    const trunk = trunkAt(PELVIS, {
      pitch: lerp(-90, -26, travel),
      curl,
      nod: curl / 3,
      twist: 28 * form.asymmetry * travel,
    });
    return { trunk, legs: KNEES_UP, arms: pair((side) => handOnBody(trunk, side, [0.02, -0.04, 0.16], 25)) };
  },
};

export const crunch: Motion = {
  seconds: 2,
  viewDeg: 70,
  angle: hipAngle,
  posture({ travel, form }) {
    const trunk = trunkAt(PELVIS, {
      pitch: lerp(-90, -78, travel),
      curl: 36 * travel,
      nod: 12 * travel,
      twist: 28 * form.asymmetry * travel,
    });
    return { trunk, legs: KNEES_UP, arms: pair((side) => handOnBody(trunk, side, [0.12, 0.17, 0.01], 20)) };
  },
};

export const lyingLegRaise: Motion = {
  seconds: 2.8,
  viewDeg: 70,
  stillPhase: 0.34,
  angle: hipAngle,
  posture({ travel, form }) {
    const trunk = trunkAt(PELVIS, { pitch: -90, nod: 4 });
    const swing = (side: number): number => 91 + (86 - 15 * form.asymmetry * (1 - side)) * travel;
    return {
      trunk,
      arms: ARMS_ON_FLOOR,
      legs: pair((side) => freeLeg(trunk, side, swing(side), 178 - form.kneesBentDeg * travel, 40)),
    };
  },
};

export const gluteBridge: Motion = {
  seconds: 2.6,
  viewDeg: 72,
  posture: ({ travel }) => ({
    trunk: trunkUnder([0, LYING_M, -0.46], { pitch: -90 - 27 * travel, nod: 4 + 40 * travel }),
    arms: ARMS_ON_FLOOR,
    legs: pair((side) => footOn([side * 0.12, 0, 0.5])),
  }),
};

const BENCH_DEG = 48;
const BENCH_ANKLES: Vec = [0, 0.32, -0.55];
const BENCH_HIPS = add(BENCH_ANKLES, [0, cosDeg(BENCH_DEG), sinDeg(BENCH_DEG)], SIZE.thigh + SIZE.shin);

export const backExtension: Motion = {
  seconds: 3,
  viewDeg: 74,
  stillPhase: 0.16,
  props: [
    tube(0.03, [0, 0.02, -0.66], [0, 0.68, 0.1]),
    post(0, 0.1, 0.68),
    tube(0.07, [-0.2, 0.72, 0.1], [0.2, 0.72, 0.1]),
    tube(0.045, [-0.2, 0.43, -0.57], [0.2, 0.43, -0.57]),
  ],
  posture({ travel }) {
    const trunk = trunkAt(BENCH_HIPS, { pitch: BENCH_DEG + 72 * travel, curl: 8 * travel });
    return {
      trunk,
      legs: pair((side) => freeLeg(trunk, side, -BENCH_DEG, 179, 0)),
      arms: pair((side) => handOnBody(trunk, side, [0.02, -0.04, 0.16], 25)),
    };
  },
};
