import { type Motion, holding, negative, postureAt } from '../motion';
import {
  armTo,
  footOn,
  type Leg,
  LEG_M,
  type Pair,
  pair,
  shoulderOf,
  SIZE,
  spineOf,
  trunkAt,
} from '../posture';
import { block } from '../props';
import { add, between, cosDeg, FORWARD, LEFT, lerp, remainder, sinDeg, UP, type Vec } from '../vector';
import {
  archer,
  ARCHER_HALF_GRIP_M,
  armSpan,
  bridge,
  elbowAngle,
  legSpan,
  middleOf,
  PALM_M,
  STRAIGHT_DEG,
} from './stances';

const ON_TOES = pair((side) => footOn([side * SIZE.halfHips, 0, -0.84], 76));
const TOES_PIVOT = middleOf(ON_TOES[0].ankle);
const HANDS = { halfGrip: 0.27, flare: 32, bottomDeg: 66, fingers: FORWARD };
export const PUSH_UP_PALMS_Z = 0.52;

function pushUpOn(
  palms: Vec,
  legs: Pair<Leg>,
  pivot: Vec,
  { legM, ...hands }: Partial<typeof HANDS & { legM: number }> = {},
): Motion {
  const { halfGrip, flare, bottomDeg, fingers } = { ...HANDS, ...hands };
  return {
    seconds: 2.2,
    viewDeg: 66,
    stillPhase: 0.2,
    angle: elbowAngle,
    posture({ travel, form }) {
      const reachM = remainder(armSpan(lerp(STRAIGHT_DEG, bottomDeg, travel)), halfGrip - SIZE.halfShoulders);
      const kneesM = legSpan(180 - form.kneesBentDeg);
      const board = bridge({ pivot, support: palms, reachM, legM: legM ?? kneesM, sagDeg: form.sagDeg });
      return {
        trunk: { ...board, nod: -12, twist: 20 * form.asymmetry * travel },
        legs,
        arms: pair((side) => armTo(add(palms, LEFT, side * halfGrip), flare, fingers)),
      };
    },
  };
}

const PALMS: Vec = [0, PALM_M, PUSH_UP_PALMS_Z];
export const pushUp = pushUpOn(PALMS, ON_TOES, TOES_PIVOT);

const KNEES: Vec = [0, 0.06, -0.3];
const SHINS_RAISED = pair((side): Leg => ({
  ankle: add(KNEES, [side * SIZE.halfHips, SIZE.shin * sinDeg(24), -SIZE.shin * cosDeg(24)]),
  flare: 0,
  footPitch: 150,
}));
export const kneePushUp = pushUpOn([0, PALM_M, 0.5], SHINS_RAISED, KNEES, { legM: SIZE.thigh });

export const inclinePushUpOn = (heightM: number, aheadM: number): Motion =>
  pushUpOn([0, heightM + PALM_M, aheadM], ON_TOES, TOES_PIVOT);

export const inclinePushUp: Motion = {
  ...inclinePushUpOn(0.5, 0.48),
  props: [block(0.43, 0.85, 0.5, 0.9)],
};

export const widePushUp: Motion = {
  ...pushUpOn(PALMS, ON_TOES, TOES_PIVOT, { halfGrip: 0.41, flare: 52, bottomDeg: 72 }),
  viewDeg: 36,
  phoneDeg: 66,
  stillPhase: 0.26,
};

export const diamondPushUp: Motion = {
  ...pushUpOn([0, PALM_M, 0.46], ON_TOES, TOES_PIVOT, { halfGrip: 0.08, flare: 24 }),
  viewDeg: 36,
  phoneDeg: 66,
};

const FEET_RAISED = pair((side) => footOn([side * SIZE.halfHips, 0.36, -0.88], 88));
export const declinePushUp: Motion = {
  ...pushUpOn(PALMS, FEET_RAISED, middleOf(FEET_RAISED[0].ankle)),
  props: [block(-1.05, -0.62, 0.36)],
};

const BEFORE_WALL = pair((side) => footOn([side * SIZE.halfHips, 0, -0.42], 12));
export const wallPushUp: Motion = {
  ...pushUpOn([0, 1.28, 0.47], BEFORE_WALL, middleOf(BEFORE_WALL[0].ankle), { fingers: UP, bottomDeg: 76 }),
  viewDeg: 104,
  props: [block(0.5, 0.6, 1.9, 1)],
};

const KNEES_DOWN = add(TOES_PIVOT, [
  0,
  KNEES[1] - TOES_PIVOT[1],
  remainder(SIZE.shin, TOES_PIVOT[1] - KNEES[1]),
]);
const fromKnees = pushUpOn(PALMS, ON_TOES, KNEES_DOWN, { legM: SIZE.thigh });
export const negativePushUp: Motion = {
  ...pushUp,
  ...negative(
    (travel, moment) => pushUp.posture({ ...moment, travel }),
    [
      [0.6, postureAt(fromKnees, 0.5)],
      [0.82, postureAt(fromKnees, 0)],
    ],
  ),
  stillPhase: 0.36,
};

export const archerPushUp: Motion = {
  seconds: 3,
  viewDeg: 28,
  stillPhase: 0.42,
  posture({ travel, lead }) {
    const { reachM, asideM } = archer(travel, 0.22);
    const board = bridge({ pivot: TOES_PIVOT, support: PALMS, reachM, legM: remainder(LEG_M, asideM) });
    return {
      trunk: { ...board, pelvis: add(board.pelvis, LEFT, lead * asideM), nod: -16 },
      legs: ON_TOES,
      arms: pair((side) => armTo(add(PALMS, LEFT, side * ARCHER_HALF_GRIP_M), 30, [side * 0.8, 0, 0.6])),
    };
  },
};

const leaning = pushUpOn([0, PALM_M, 0.28], ON_TOES, TOES_PIVOT, { flare: 0 });
export const plancheLean = holding(72, (breath) => postureAt(leaning, 0, { sagDeg: -6 - 2 * breath }));

export const mountainClimber: Motion = {
  seconds: 0.6,
  viewDeg: 70,
  posture({ travel, lead, form }) {
    const plankPose = postureAt(pushUp, 0, { sagDeg: form.sagDeg - 10 - 6 * travel });
    const drawnIn = (leg: Leg): Leg => ({
      ...leg,
      ankle: between(leg.ankle, [leg.ankle[0], 0.27, -0.17], travel),
      footPitch: lerp(leg.footPitch, 105, travel),
    });
    return {
      ...plankPose,
      legs: [lead === 1 ? drawnIn(ON_TOES[0]) : ON_TOES[0], lead === 1 ? ON_TOES[1] : drawnIn(ON_TOES[1])],
    };
  },
};

/** On the right forearm, facing forward with the head to the right. */
export const sidePlank = holding(14, (breath, form) => {
  const ankles: Vec = [0, 0.17, -0.75];
  const board = bridge({
    pivot: ankles,
    support: [0, 0.23, 0.56],
    reachM: SIZE.upperArm,
    sagDeg: form.sagDeg - 2 * breath,
  });
  const trunk = trunkAt([-board.pelvis[2], board.pelvis[1], 0], { roll: board.pitch });
  const spine = spineOf(trunk);
  return {
    trunk,
    arms: [
      armTo(add(shoulderOf(spine, 1), [0.04, 0.55, 0.04])),
      armTo([shoulderOf(spine, -1)[0], 0.045, SIZE.forearm], 0, FORWARD),
    ],
    legs: pair((side) => ({
      ankle: [0.75 + side * 0.015, ankles[1] + side * 0.06, 0],
      flare: 0,
      footPitch: 0,
    })),
  };
});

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
