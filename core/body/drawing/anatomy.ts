import type { Muscle } from '../../exercises/facts';
import { type Axes, SIZE } from '../posture';
import type { ArmBones, LegBones, Skeleton } from '../skeleton';
import { add, between, cross, dot, LEFT, subtract, unit, type Vec } from '../vector';
import { type Mass, massOn, type Patch } from './outlines';

export type Flesh = readonly [Mass, ...Mass[]];
export type Marking = readonly [mass: Mass, patch: Patch];

export interface Part {
  readonly flesh: readonly Flesh[];
  /** The flesh to draw a line around. It stops short of where the part grows out of the trunk. */
  readonly edged: readonly Flesh[];
  readonly muscles: Partial<Record<Muscle, readonly Marking[]>>;
  readonly shorts?: Flesh;
  readonly shoe?: Flesh;
  readonly hair?: Marking;
}

/** Axes at the near end of a bone, with `up` pointing back along it and `forward` as close to `front` as it can be. */
function boneAxes(from: Vec, to: Vec, front: Vec): Axes {
  const up = unit(subtract(from, to));
  const forward = unit(add(front, up, -dot(front, up)));
  return { origin: from, left: cross(up, forward), up, forward };
}

const FRONT: Vec = [0, 0, 1];
const BACK: Vec = [0, 0, -1];

/** An arm's `forward` is the way its elbow points, so the triceps are in front. */
export function armPart({ root, joint, end, bend, index, pinky }: ArmBones): Part {
  const upper = boneAxes(root, joint, bend);
  const lower = boneAxes(joint, end, bend);
  const hand = boneAxes(end, between(index, pinky), bend);
  const deltoid = massOn(upper, [0, -0.025, 0], [0.066, 0.085, 0.066]);
  const belly = massOn(upper, [0, -0.16, 0], [0.05, 0.125, 0.056]);
  const elbow = massOn(upper, [0, -SIZE.upperArm, 0], 0.039);
  const forearm = massOn(lower, [0, -0.085, 0], [0.044, 0.11, 0.046]);
  const wrist = massOn(lower, [0, -SIZE.forearm, 0], 0.025);
  const belowShoulder: Flesh[] = [
    [belly, elbow, massOn(upper, [0, -0.075, 0], 0.05)],
    [forearm, elbow, wrist],
    [massOn(hand, [0, -0.058, 0], [0.042, 0.052, 0.034]), wrist],
  ];
  return {
    flesh: [[deltoid, massOn(upper, [0, -0.12, 0], 0.046)], ...belowShoulder],
    edged: belowShoulder,
    muscles: {
      shoulders: [-1, 1].map((side) => [deltoid, [[side, 0.1, 0], 89, 76]]),
      triceps: [[belly, [FRONT, 88, 66]]],
      biceps: [[belly, [BACK, 88, 66]]],
      forearms: [-1, 1].map((side) => [forearm, [[side, 0, 0], 80, 66]]),
    },
  };
}

export function legPart({ root, joint, end, bend, heel, toe }: LegBones): Part {
  const upper = boneAxes(root, joint, bend);
  const lower = boneAxes(joint, end, bend);
  const foot = boneAxes(heel, toe, cross(subtract(toe, heel), LEFT));
  const hip = massOn(upper, [0, -0.015, -0.012], [0.084, 0.108, 0.1]);
  const thigh = massOn(upper, [0, -0.19, 0.004], [0.082, 0.21, 0.088]);
  const knee = massOn(upper, [0, -SIZE.thigh, 0], 0.053);
  const calf = massOn(lower, [0, -0.135, -0.013], [0.056, 0.14, 0.062]);
  const shin = massOn(lower, [0, -0.27, -0.004], 0.04);
  const ankle = massOn(lower, [0, -SIZE.shin, 0], 0.031);
  const belowHip: Flesh[] = [
    [thigh, knee],
    [calf, knee, shin],
    [shin, ankle],
  ];
  return {
    flesh: [[hip, thigh], ...belowHip],
    edged: belowHip,
    shorts: [
      massOn(upper, [0, -0.015, -0.012], [0.088, 0.112, 0.104]),
      massOn(upper, [0, -0.22, 0.004], [0.088, 0.012, 0.094]),
    ],
    shoe: [
      massOn(foot, [0, -0.015, 0.008], [0.038, 0.036, 0.036]),
      massOn(foot, [0, -0.06, 0.035], 0.036),
      massOn(foot, [0, -0.185, 0.006], [0.046, 0.055, 0.024]),
    ],
    muscles: {
      quads: [[thigh, [[0, -0.08, 1], 86, 68]]],
      hamstrings: [[thigh, [[0, -0.15, -1], 80, 56]]],
      glutes: [[hip, [[0, 0.1, -1], 88, 72]]],
      calves: [-1, 1].map((side) => [calf, [[side * 0.7, 0, -0.7], 72, 68]]),
    },
  };
}

export function trunkPart({ pelvis, waist, chest, head }: Skeleton): Part {
  const hips = massOn(pelvis, [0, 0.025, -0.01], [0.158, 0.125, 0.108]);
  const belly = massOn(waist, [0, -0.02, 0.004], [0.135, 0.2, 0.1]);
  const ribs = massOn(chest, [0, -0.125, 0.008], [0.175, 0.165, 0.122]);
  const yoke = massOn(chest, [0, -0.012, -0.01], [0.2, 0.06, 0.075]);
  const nape = massOn(chest, [0, 0.05, -0.018], 0.05);
  const skull = massOn(head, [0, 0.022, -0.006], [0.082, 0.096, 0.1]);
  const flesh: Flesh[] = [
    [hips, massOn(waist, [0, -0.04, 0], [0.132, 0.05, 0.098])],
    [belly, ribs],
    [ribs, yoke, nape],
    [nape, massOn(head, [0, -0.04, -0.018], 0.047)],
    [skull, massOn(head, [0, -0.06, 0.04], 0.054)],
  ];
  const both = (mass: Mass, [x, y, z]: Vec, wide: number, high: number): Marking[] =>
    [-1, 1].map((side) => [mass, [[side * x, y, z], wide, high]]);
  return {
    flesh,
    edged: flesh.slice(1),
    shorts: [
      massOn(pelvis, [0, 0, -0.012], [0.164, 0.104, 0.112]),
      massOn(pelvis, [0, 0.115, -0.004], [0.152, 0.008, 0.112]),
    ],
    hair: [massOn(head, [0, 0.03, -0.008], [0.088, 0.102, 0.107]), [[0, 0.82, -0.57], 89, 89]],
    muscles: {
      chest: both(ribs, [0.7, 0.36, 0.72], 42, 22),
      abs: [[belly, [[0, 0.02, 1], 74, 46]]],
      'upper-back': both(ribs, [0.86, -0.1, -0.5], 54, 58),
      'lower-back': both(belly, [0.66, -0.08, -0.75], 38, 38),
    },
  };
}
