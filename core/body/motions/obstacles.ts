import { type Form, type Motion, throughKeys } from '../motion';
import { armTo, footOn, freeArm, mirrored, moved, pair, type Posture, trunkAt } from '../posture';
import { block, crossbar, tube } from '../props';
import { add, clamp, cosDeg, LEFT, ORIGIN, sinDeg, type Vec } from '../vector';
import { gait } from './everyday';
import { standing } from './stances';

const BOX_M = 0.42;
const BOX = block(0.02, 0.6, BOX_M);
const BEFORE_BOX: Vec = [0, 0, -0.32];
const ON_BOX: Vec = [0, BOX_M, 0.2];

/** Between floor and box, with the left foot at `lead` and the right at `trail`. */
function straddling(pelvis: Vec, pitch: number, lead: Vec, trail: Vec, trailHeel = 0): Posture {
  const trunk = trunkAt(pelvis, { pitch, nod: -pitch / 2 });
  return {
    trunk,
    legs: [footOn(add(lead, LEFT, 0.13)), footOn(add(trail, LEFT, -0.13), trailHeel)],
    arms: pair((side) => freeArm(trunk, side, side === 1 ? -38 : 28, 95)),
  };
}

const FOOT_RAISED = straddling([0, 0.915, -0.28], 4, [0, BOX_M + 0.08, -0.1], BEFORE_BOX);
const FOOT_ON_BOX = straddling([0, 0.92, -0.14], 16, ON_BOX, BEFORE_BOX, 14);
const RISING = straddling([0, 1.26, 0.08], 12, ON_BOX, [0, BOX_M + 0.04, -0.22], 40);
const onTop = ({ kneesBentDeg }: Form): Posture => standing(ON_BOX, kneesBentDeg / 100);
const ON_FLOOR = standing(BEFORE_BOX);

export const stepUp: Motion = {
  seconds: 3.6,
  viewDeg: 66,
  stillPhase: 0.22,
  props: [BOX],
  posture({ phase, lead, form }) {
    const leftFirst = throughKeys(
      0.5 - Math.abs(phase - 0.5),
      ON_FLOOR,
      [0.12, FOOT_RAISED],
      [0.21, FOOT_ON_BOX],
      [0.36, RISING],
      [0.47, onTop(form)],
    );
    return lead === 1 ? leftFirst : mirrored(leftFirst);
  },
};

export const boxJump: Motion = {
  seconds: 4,
  viewDeg: 66,
  stillPhase: 0.29,
  props: [BOX],
  posture: ({ phase, form }) =>
    throughKeys(
      phase,
      ON_FLOOR,
      [0.14, standing(BEFORE_BOX, 0.75, -45)],
      [0.23, standing([0, 0.16, -0.3], 0.15, 65, 40)],
      [0.29, standing([0, BOX_M + 0.16, 0.02], 0.85, 85, 15)],
      [0.36, standing(ON_BOX, 0.8, 70)],
      [0.52, onTop(form)],
      [0.64, RISING],
      [0.77, FOOT_ON_BOX],
      [0.88, FOOT_RAISED],
      [1, ON_FLOOR],
    ),
};

export const hurdleHop: Motion = {
  seconds: 1.5,
  viewDeg: 36,
  props: [tube(0.022, [0, 0, -0.45], [0, 0.28, -0.45], [0, 0.28, 0.5], [0, 0, 0.5])],
  posture({ phase, lead }) {
    const flight = clamp((phase - 0.22) / 0.56, 0, 1);
    const height = sinDeg(180 * flight);
    const crouch = 0.15 + 0.4 * Math.abs(cosDeg(360 * phase));
    const onTheSpot = standing(ORIGIN, crouch, -30 + 90 * height, 25 * height);
    return moved(onTheSpot, [lead * 0.42 * cosDeg(180 * flight), 0.42 * height, 0]);
  },
};

export const slalomRun: Motion = {
  seconds: 0.9,
  viewDeg: 52,
  stillPhase: 0.02,
  props: [-0.95, 0, 0.95].map((z) =>
    tube(0.022, [z === 0 ? -0.5 : 0.3, 0, z], [z === 0 ? -0.5 : 0.3, 1.1, z]),
  ),
  posture({ phase }) {
    const own = (side: number): number => 360 * phase + (side === 1 ? 0 : 180);
    const trunk = trunkAt([0, 0.9 + 0.025 * cosDeg(720 * phase), 0], {
      pitch: 14,
      nod: -10,
      roll: 4 * sinDeg(360 * phase),
    });
    const legs = pair((side) => {
      const lift = 0.3 * Math.max(0, cosDeg(own(side) - 235)) + 0.14 * Math.max(0, cosDeg(own(side) - 345));
      return footOn([side * 0.1, lift, 0.4 * cosDeg(own(side)) - 0.1], 32 - 36 * cosDeg(own(side)));
    });
    return { trunk, legs, arms: pair((side) => freeArm(trunk, side, -8 - 44 * cosDeg(own(side)), 85)) };
  },
};

const BEAM_M = 0.3;

export const balanceWalk: Motion = {
  seconds: 3,
  viewDeg: 40,
  stillPhase: 0.04,
  props: [
    { kind: 'box', min: [-0.07, BEAM_M - 0.1, -1], max: [0.07, BEAM_M, 1] },
    ...[-0.8, 0.8].flatMap((z) => crossbar(BEAM_M - 0.13, z, 0.09)),
  ],
  posture({ phase }) {
    const { trunk: walking, legs } = moved(gait(phase, 0.7, 0.02), [0, BEAM_M, 0]);
    const sway = sinDeg(360 * phase);
    const trunk = trunkAt(walking.pelvis, { pitch: 4, roll: 3 * sway, nod: 8 });
    const arms = pair((side) => armTo(add(trunk.pelvis, [side * 0.72, 0.42 + side * 0.1 * sway, 0.14])));
    return { trunk, legs, arms };
  },
};
