import type { Motion } from '../motion';
import { armTo, footOn, freeLeg, type Leg, type Pair, pair, SIZE, trunkUnder } from '../posture';
import { block, parallelBars } from '../props';
import { add, cosDeg, FORWARD, LEFT, lerp, remainder, sinDeg, type Vec } from '../vector';
import { armSpan, bridge, elbowAngle, legSpan, middleOf, PALM_M, STRAIGHT_DEG } from './stances';

const ON_TOES = pair((side) => footOn([side * SIZE.halfHips, 0, -0.84], 76));
const TOES_PIVOT = middleOf(ON_TOES[0].ankle);
const PUSH_UP_HALF_GRIP_M = 0.27;
export const PUSH_UP_PALMS_Z = 0.52;

function pushUpOn(palms: Vec, legs: Pair<Leg>, pivot: Vec, legM?: number): Motion {
  return {
    seconds: 2.2,
    viewDeg: 66,
    stillPhase: 0.2,
    angle: elbowAngle,
    posture({ travel, form }) {
      const reachM = remainder(
        armSpan(lerp(STRAIGHT_DEG, 66, travel)),
        PUSH_UP_HALF_GRIP_M - SIZE.halfShoulders,
      );
      const kneesM = legSpan(180 - form.kneesBentDeg);
      const board = bridge({ pivot, support: palms, reachM, legM: legM ?? kneesM, sagDeg: form.sagDeg });
      return {
        trunk: { ...board, nod: -12, twist: 20 * form.asymmetry * travel },
        legs,
        arms: pair((side) => armTo(add(palms, LEFT, side * PUSH_UP_HALF_GRIP_M), 32, FORWARD)),
      };
    },
  };
}

export const pushUp = pushUpOn([0, PALM_M, PUSH_UP_PALMS_Z], ON_TOES, TOES_PIVOT);

const KNEES: Vec = [0, 0.06, -0.3];
const SHINS_RAISED = pair((side): Leg => ({
  ankle: add(KNEES, [side * SIZE.halfHips, SIZE.shin * sinDeg(24), -SIZE.shin * cosDeg(24)]),
  flare: 0,
  footPitch: 150,
}));
export const kneePushUp = pushUpOn([0, PALM_M, 0.5], SHINS_RAISED, KNEES, SIZE.thigh);

export const inclinePushUpOn = (heightM: number, aheadM: number): Motion =>
  pushUpOn([0, heightM + PALM_M, aheadM], ON_TOES, TOES_PIVOT);

export const inclinePushUp: Motion = {
  ...inclinePushUpOn(0.5, 0.48),
  props: [block(0.43, 0.85, 0.5, 0.9)],
};

export const plank: Motion = {
  seconds: 4,
  viewDeg: 78,
  phoneDeg: 68,
  posture({ phase, form }) {
    const elbows: Vec = [0, 0.045, 0.6];
    const board = bridge({
      pivot: TOES_PIVOT,
      support: elbows,
      reachM: SIZE.upperArm,
      legM: legSpan(180 - form.kneesBentDeg),
      sagDeg: form.sagDeg - 1 + cosDeg(360 * phase),
    });
    return {
      trunk: { ...board, nod: -8 },
      legs: ON_TOES,
      arms: pair((side) => armTo(add(elbows, [side * SIZE.halfShoulders, 0, SIZE.forearm]))),
    };
  },
};

const DIP_HALF_GRIP_M = 0.27;

/** The middle of the shoulders over hands at `wrists`, `ahead` metres in front of them. */
function shouldersOver(wrists: Vec, halfGrip: number, elbow: number, ahead: number): Vec {
  return add(wrists, [0, remainder(armSpan(elbow), halfGrip - SIZE.halfShoulders, ahead), ahead]);
}

export const dip: Motion = {
  seconds: 2.4,
  viewDeg: 58,
  stillPhase: 0.36,
  angle: elbowAngle,
  props: parallelBars(1.15, DIP_HALF_GRIP_M),
  posture({ phase, travel, form }) {
    const wrists: Vec = [0, 1.2, 0];
    const shoulders = shouldersOver(
      wrists,
      DIP_HALF_GRIP_M,
      lerp(STRAIGHT_DEG, 76, travel),
      lerp(0.03, 0.17, travel),
    );
    const kick = form.kipping * sinDeg(360 * phase);
    const trunk = trunkUnder(shoulders, {
      pitch: 8 + (20 + form.leanDeg) * travel - 12 * kick,
      nod: -16 * travel,
      roll: 16 * form.asymmetry * travel,
    });
    return {
      trunk,
      legs: pair((side) => freeLeg(trunk, side, 8 + 45 * kick, 100)),
      arms: pair((side) => armTo(add(wrists, LEFT, side * DIP_HALF_GRIP_M), 12, [0, -0.5, 0.5])),
    };
  },
};

export const benchDip: Motion = {
  seconds: 2.2,
  viewDeg: 62,
  stillPhase: 0.4,
  angle: elbowAngle,
  props: [block(-0.8, -0.4, 0.45, 0.9)],
  posture({ travel, form }) {
    const wrists: Vec = [0, 0.45 + PALM_M, -0.46];
    const shoulders = shouldersOver(wrists, 0.23, lerp(STRAIGHT_DEG, 80, travel), lerp(0.1, 0.19, travel));
    return {
      trunk: trunkUnder(shoulders, {
        pitch: lerp(-10, form.leanDeg, travel),
        roll: 16 * form.asymmetry * travel,
      }),
      legs: pair((side) => footOn([side * 0.12, 0, 0.38])),
      arms: pair((side) => armTo(add(wrists, LEFT, side * 0.23), 8, FORWARD)),
    };
  },
};

export const lSit: Motion = {
  seconds: 4,
  viewDeg: 62,
  props: parallelBars(0.55, DIP_HALF_GRIP_M),
  posture({ phase }) {
    const wrists: Vec = [0, 0.6, -0.15];
    const trunk = trunkUnder(shouldersOver(wrists, DIP_HALF_GRIP_M, STRAIGHT_DEG, 0), {
      pitch: 2,
      curl: 8,
      nod: -8,
    });
    return {
      trunk,
      legs: pair((side) => freeLeg(trunk, side, 95 + 2 * cosDeg(360 * phase), 178, 55)),
      arms: pair((side) => armTo(add(wrists, LEFT, side * DIP_HALF_GRIP_M), 0, [0, -0.5, 0.5])),
    };
  },
};

export const handstand: Motion = {
  seconds: 4,
  viewDeg: 138,
  props: [block(0.3, 0.42, 2.2, 1.1)],
  posture({ phase }) {
    const wrists: Vec = [0, PALM_M, 0];
    const sway = cosDeg(360 * phase);
    const trunk = trunkUnder(shouldersOver(wrists, 0.22, STRAIGHT_DEG, 0.02), {
      pitch: 183 + sway,
      nod: -28,
    });
    return {
      trunk,
      legs: pair((side) => freeLeg(trunk, side, 173 + sway, 178, 60)),
      arms: pair((side) => armTo(add(wrists, LEFT, side * 0.22), 20, FORWARD)),
    };
  },
};
