import type { Motion } from '../motion';
import { armTo, footOn, pair, type Side, type Trunk, trunkAt } from '../posture';
import { post, type Prop, SIDES, tube } from '../props';
import { add, between, cosDeg, FORWARD, LEFT, lerp, ORIGIN, sinDeg, UP, type Vec } from '../vector';
import { pelvisOver, standing } from './stances';

const SEAT_M = 0.46;
const MAST_Z = -0.36;
const SEATED = trunkAt([0, SEAT_M + 0.1, -0.1], { pitch: -3 });
const SEATED_LEGS = pair((side) => footOn([side * 0.17, 0, 0.33], 0, 10));

function seatAt(z: number): Prop[] {
  return [
    { kind: 'box', min: [-0.2, SEAT_M - 0.05, z - 0.16], max: [0.2, SEAT_M, z + 0.2] },
    { kind: 'box', min: [-0.17, SEAT_M + 0.12, z - 0.2], max: [0.17, SEAT_M + 0.58, z - 0.15] },
  ];
}

/** A seat on a mast, with a lever from `pivotM` up the mast to each hand. The grips are the left hand's. */
function leverMachine(pivotM: number, from: Vec, to: Vec, flare: number, viewDeg: number): Motion {
  const gripAt = (side: Side, travel: number): Vec => {
    const [x, y, z] = between(from, to, travel);
    return [side * x, y, z];
  };
  return {
    seconds: 2.6,
    viewDeg,
    stillPhase: 0.3,
    props: [
      tube(0.045, [0, 0, MAST_Z], [0, pivotM, MAST_Z]),
      tube(0.025, [0, SEAT_M - 0.2, MAST_Z], [0, SEAT_M - 0.06, -0.05]),
      ...seatAt(SEATED.pelvis[2]),
    ],
    posture: ({ travel }) => ({
      trunk: SEATED,
      legs: SEATED_LEGS,
      arms: pair((side) => armTo(gripAt(side, travel), flare)),
    }),
    held: ({ arms }) =>
      arms.map(({ index }) => {
        const outer = Math.sign(index[0]) * 0.46;
        return tube(
          0.018,
          [0, pivotM, MAST_Z],
          [outer, pivotM, MAST_Z],
          [outer, index[1], index[2]],
          [index[0] * 0.7, index[1], index[2]],
        );
      }),
  };
}

export const chestPress = leverMachine(0.72, [0.3, 0.95, 0.1], [0.25, 1.02, 0.42], 50, 68);
export const overheadPress = leverMachine(1.3, [0.36, 1.14, 0.02], [0.28, 1.61, -0.04], 55, 24);
export const pullDown = leverMachine(1.95, [0.34, 1.59, 0], [0.38, 1.1, 0.02], 55, 24);

const FOOT_PLATE_Z = 0.55;
const legPressTrunk = (travel: number): Trunk =>
  trunkAt([0, SEAT_M + 0.1, lerp(0, -0.35, travel)], { pitch: -4 });

export const legPress: Motion = {
  seconds: 2.8,
  viewDeg: 68,
  stillPhase: 0.33,
  props: [
    tube(0.045, [0, 0, FOOT_PLATE_Z + 0.08], [0, 0.85, FOOT_PLATE_Z + 0.08]),
    tube(0.03, [0, 0.03, FOOT_PLATE_Z + 0.08], [0, 0.03, -0.3]),
    { kind: 'box', min: [-0.22, 0.5, FOOT_PLATE_Z], max: [0.22, 0.85, FOOT_PLATE_Z + 0.035] },
  ],
  posture({ travel }) {
    const trunk = legPressTrunk(travel);
    return {
      trunk,
      legs: pair((side) => ({ ankle: [side * 0.12, 0.61, FOOT_PLATE_Z - 0.08], flare: 8, footPitch: -88 })),
      arms: pair((side) => armTo(add(trunk.pelvis, [side * 0.25, 0, 0.12]), 20)),
    };
  },
  held: ({ pelvis }) => [
    ...seatAt(pelvis.origin[2]),
    tube(0.028, [0, 0.03, -0.2], add(pelvis.origin, UP, -0.15)),
  ],
};

const strideOf = (phase: number, side: number): number => side * cosDeg(360 * phase);

/** The cross trainer stands for every machine that is simply kept moving. */
export const cardioMachine: Motion = {
  seconds: 1.6,
  viewDeg: 64,
  stillPhase: 0.02,
  props: [
    tube(0.045, [0, 0, 0.58], [0, 1.15, 0.58]),
    tube(0.03, [0, 0.03, 0.58], [0, 0.03, -0.6]),
    tube(0.02, [-0.3, 0.85, 0.58], [0.3, 0.85, 0.58]),
  ],
  posture({ phase }) {
    const legs = pair((side) =>
      footOn([side * 0.12, 0.22 - 0.05 * side * sinDeg(360 * phase), 0.25 * strideOf(phase, side) - 0.08]),
    );
    const trunk = trunkAt(pelvisOver(footOn([0.12, 0.17, -0.3]), 168, -0.08), { pitch: 7 });
    return {
      trunk,
      legs,
      arms: pair((side) => armTo([side * 0.28, 1.32, 0.3 - 0.13 * strideOf(phase, side)], 15)),
    };
  },
  held: ({ arms, legs }) =>
    SIDES.flatMap((side) => {
      const which = side === 1 ? 0 : 1;
      const sole = add(legs[which].end, UP, -0.1);
      const knuckle: Vec = [side * 0.28, sole[1] + 0.06, sole[2] + 0.62];
      return [
        tube(0.018, add(arms[which].index, [0, 0.14, -0.04]), [side * 0.28, 0.85, 0.58], knuckle),
        tube(0.022, knuckle, add(sole, FORWARD, 0.22), add(sole, FORWARD, -0.12)),
      ];
    }),
};

const WHEEL = { radius: 0.22, x: 0.28, y: 1.28, z: 0.42 };
const onWheel = (side: number, degrees: number, radius = WHEEL.radius): Vec => [
  side * (WHEEL.x + radius * cosDeg(degrees)),
  WHEEL.y + radius * sinDeg(degrees),
  WHEEL.z,
];

export const shoulderWheel: Motion = {
  seconds: 2.6,
  viewDeg: 128,
  stillPhase: 0.1,
  props: [
    post(0, WHEEL.z + 0.08, WHEEL.y),
    tube(0.022, add(onWheel(1, 0, 0), FORWARD, 0.08), add(onWheel(-1, 0, 0), FORWARD, 0.08)),
    ...SIDES.map((side) => tube(0.016, ...Array.from({ length: 25 }, (_, step) => onWheel(side, step * 15)))),
  ],
  posture: ({ phase }) => ({
    ...standing(ORIGIN),
    arms: pair((side) => armTo(add(add(onWheel(side, 360 * phase), FORWARD, -0.08), LEFT, -side * 0.01), 25)),
  }),
  held: (_, { phase }) =>
    SIDES.map((side) => tube(0.012, onWheel(side, 360 * phase), onWheel(side, 360 * phase + 180))),
};
