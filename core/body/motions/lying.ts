import { holding, type Motion } from '../motion';
import { armTo, footOn, freeArm, freeLeg, handOnBody, pair, SIZE, trunkAt, trunkUnder } from '../posture';
import { block, post, tube } from '../props';
import { add, cosDeg, FORWARD, lerp, remainder, sinDeg, type Vec } from '../vector';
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
  posture: ({ travel, form }) => ({
    trunk: trunkUnder([0, LYING_M, -0.46], { pitch: -90 - 27 * travel, nod: 4 + 40 * travel }),
    arms: ARMS_ON_FLOOR,
    legs: pair((side) => footOn([side * 0.12, 0, 0.5 + 0.22 * form.feetFar])),
  }),
};

export const oneLegBridge: Motion = {
  ...gluteBridge,
  posture(moment) {
    const { trunk, arms, legs } = gluteBridge.posture(moment);
    return { trunk, arms, legs: [freeLeg(trunk, 1, lerp(145, 118, moment.travel), 176), legs[1]] };
  },
};

export const hipThrust: Motion = {
  seconds: 2.6,
  viewDeg: 74,
  stillPhase: 0.42,
  props: [block(-0.85, -0.42, 0.38, 1)],
  posture({ travel }) {
    const trunk = trunkUnder([0, 0.5, -0.46], { pitch: lerp(-48, -90, travel), nod: 28 * travel });
    return {
      trunk,
      legs: pair((side) => footOn([side * 0.14, 0, 0.48])),
      arms: pair((side) => handOnBody(trunk, side, [0.02, -0.04, 0.16], 25)),
    };
  },
};

export const nordicCurl: Motion = {
  seconds: 5,
  viewDeg: 84,
  stillPhase: 0.3,
  props: [tube(0.035, [-0.35, 0, -0.7], [-0.35, 0.2, -0.7], [0.35, 0.2, -0.7], [0.35, 0, -0.7])],
  posture({ travel }) {
    const knees: Vec = [0, 0.06, -0.3];
    const leanDeg = 66 * travel;
    const trunk = trunkAt(add(knees, [0, cosDeg(leanDeg), sinDeg(leanDeg)], SIZE.thigh), {
      pitch: leanDeg + 4,
      nod: -16 * travel,
    });
    return {
      trunk,
      legs: pair((side) => ({
        ankle: add(knees, [side * SIZE.halfHips, 0.06, -remainder(SIZE.shin, 0.06)]),
        flare: 0,
        footPitch: 150,
      })),
      arms: pair((side) => freeArm(trunk, side, lerp(10, -14, travel), lerp(70, 86, travel))),
    };
  },
};

export const hollowHold = holding(72, (breath, form) => {
  const trunk = trunkAt(PELVIS, { pitch: -86, curl: (22 + 2 * breath) * form.depth, nod: 12 });
  return {
    trunk,
    arms: pair((side) => freeArm(trunk, side, -96 - 22 * form.depth, 176)),
    legs: pair((side) =>
      freeLeg(trunk, side, 92 + 16 * form.depth + form.kneesBentDeg / 2, 178 - form.kneesBentDeg, 55),
    ),
  };
});

export const tuckHollowHold = holding(72, (breath) => {
  const trunk = trunkAt(PELVIS, { pitch: -86, curl: 26 + 2 * breath, nod: 12 });
  return {
    trunk,
    arms: pair((side) => freeArm(trunk, side, 98, 176, 12)),
    legs: pair((side) => freeLeg(trunk, side, 182, 85, 55)),
  };
});

export const deadBug: Motion = {
  seconds: 3.4,
  viewDeg: 70,
  posture({ travel, lead }) {
    const trunk = trunkAt(PELVIS, { pitch: -90, nod: 4 });
    const out = (side: number): number => (side === lead ? travel : 0);
    return {
      trunk,
      arms: pair((side) => freeArm(trunk, side, 178 + 80 * out(-side), 176)),
      legs: pair((side) => freeLeg(trunk, side, lerp(178, 100, out(side)), lerp(90, 176, out(side)))),
    };
  },
};

export const superman: Motion = {
  seconds: 3,
  viewDeg: 78,
  posture({ travel, form }) {
    const trunk = trunkAt([0, 0.12, 0], {
      pitch: 90 - 8 * travel,
      curl: -14 * travel,
      nod: -18 + 10 * travel,
    });
    return {
      trunk,
      arms: pair((side) => freeArm(trunk, side, 82 + 26 * travel, 176, 10)),
      legs: pair((side) => freeLeg(trunk, side, -87 - 17 * travel, 178 - form.kneesBentDeg * travel, 60)),
    };
  },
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
  angle: hipAngle,
  posture({ travel, form }) {
    const trunk = trunkAt(BENCH_HIPS, {
      pitch: BENCH_DEG + 72 * travel - form.sagDeg * (1 - travel),
      curl: 8 * travel,
    });
    return {
      trunk,
      legs: pair((side) => freeLeg(trunk, side, -BENCH_DEG, 179, 0)),
      arms: pair((side) => handOnBody(trunk, side, [0.02, -0.04, 0.16], 25)),
    };
  },
};
