import {
  type Arm,
  axesAt,
  HEEL_FROM_ANKLE,
  hipOf,
  type Leg,
  type Pair,
  pointOn,
  type Posture,
  shoulderOf,
  type Side,
  SIZE,
  type Spine,
  spineOf,
  TOE_FROM_ANKLE,
} from './posture';
import { add, cross, hinge, LEFT, length, rotate, subtract, unit, type Vec } from './vector';

export interface Limb {
  /** Shoulder or hip. */
  readonly root: Vec;
  /** Elbow or knee. */
  readonly joint: Vec;
  /** Wrist or ankle. */
  readonly end: Vec;
  /** The way the elbow or knee points. */
  readonly bend: Vec;
}

export interface ArmBones extends Limb {
  readonly pinky: Vec;
  readonly index: Vec;
  readonly thumb: Vec;
}

export interface LegBones extends Limb {
  readonly heel: Vec;
  readonly toe: Vec;
}

export interface Skeleton extends Spine {
  readonly arms: Pair<ArmBones>;
  readonly legs: Pair<LegBones>;
}

/** Bones never stretch: a limb that cannot reach its target points at it. `fold` is 1 for a knee, -1 for an elbow. */
function reach(root: Vec, target: Vec, bones: Pair<number>, fold: 1 | -1, swivel: number): Limb {
  const axis = unit(subtract(target, root));
  const bend = rotate(unit(fold === 1 ? cross(axis, LEFT) : cross(LEFT, axis)), axis, -fold * swivel);
  const joint = hinge(root, target, bones[0], bones[1], bend);
  return { root, joint, end: add(joint, unit(subtract(target, joint)), bones[1]), bend };
}

function solveArm(spine: Spine, side: Side, arm: Arm): ArmBones {
  const limb = reach(shoulderOf(spine, side), arm.wrist, [SIZE.upperArm, SIZE.forearm], -1, side * arm.flare);
  const fingers = unit(add(arm.fingers, unit(subtract(limb.end, limb.joint)), 1 - length(arm.fingers)));
  const knuckles = add(limb.end, fingers, 0.085);
  return {
    ...limb,
    pinky: add(knuckles, LEFT, side * 0.025),
    index: add(knuckles, LEFT, side * -0.02),
    thumb: add(add(limb.end, fingers, 0.045), LEFT, side * -0.035),
  };
}

function solveLeg(spine: Spine, side: Side, leg: Leg): LegBones {
  const limb = reach(hipOf(spine, side), leg.ankle, [SIZE.thigh, SIZE.shin], 1, side * leg.flare);
  const foot = axesAt(limb.end, leg.footPitch);
  const toe = add(pointOn(foot, TOE_FROM_ANKLE), LEFT, side * 0.03);
  return { ...limb, heel: pointOn(foot, HEEL_FROM_ANKLE), toe };
}

export function skeletonOf({ trunk, arms, legs }: Posture): Skeleton {
  const spine = spineOf(trunk);
  return {
    ...spine,
    arms: [solveArm(spine, 1, arms[0]), solveArm(spine, -1, arms[1])],
    legs: [solveLeg(spine, 1, legs[0]), solveLeg(spine, -1, legs[1])],
  };
}

/** Nose, three points of each eye, ears and mouth corners, on the head's own axes. */
const FACE: readonly Vec[] = [
  [0, -0.02, 0.11],
  [0.017, 0.015, 0.09],
  [0.032, 0.015, 0.088],
  [0.046, 0.015, 0.082],
  [-0.017, 0.015, 0.09],
  [-0.032, 0.015, 0.088],
  [-0.046, 0.015, 0.082],
  [0.075, 0, -0.005],
  [-0.075, 0, -0.005],
  [0.025, -0.055, 0.09],
  [-0.025, -0.055, 0.09],
];
const ARM_POINTS = ['root', 'joint', 'end', 'pinky', 'index', 'thumb'] as const;
const LEG_POINTS = ['root', 'joint', 'end', 'heel', 'toe'] as const;

/** The 33 points in BlazePose's order. */
export function jointsOf({ head, arms, legs }: Skeleton): Vec[] {
  return [
    ...FACE.map((point) => pointOn(head, point)),
    ...ARM_POINTS.flatMap((name) => arms.map((arm) => arm[name])),
    ...LEG_POINTS.flatMap((name) => legs.map((leg) => leg[name])),
  ];
}
