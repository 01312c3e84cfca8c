import {
  armTo,
  footOn,
  freeArm,
  type Leg,
  LEG_M,
  pair,
  type Posture,
  type Side,
  SIZE,
  TORSO_M,
  type Trunk,
  trunkAt,
} from '../posture';
import type { Limb, Skeleton } from '../skeleton';
import {
  add,
  atan2Deg,
  cornerDeg,
  cross,
  FORWARD,
  hinge,
  LEFT,
  lerp,
  remainder,
  span,
  subtract,
  unit,
  type Vec,
} from '../vector';

/** A joint that is straight without being locked. */
export const STRAIGHT_DEG = 175;
/** The wrist's height when the palm is on the floor. */
export const PALM_M = 0.035;

export const legSpan = (knee: number): number => span(SIZE.thigh, SIZE.shin, knee);
export const armSpan = (elbow: number): number => span(SIZE.upperArm, SIZE.forearm, elbow);

const limbDeg = ({ root, joint, end }: Limb): number => cornerDeg(root, joint, end);
export const kneeAngle = ({ legs }: Skeleton): number => limbDeg(legs[0]);
export const elbowAngle = ({ arms }: Skeleton): number => limbDeg(arms[0]);
export const hipAngle = ({ arms, legs }: Skeleton): number =>
  cornerDeg(arms[0].root, legs[0].root, legs[0].joint);

/** The pelvis at `z`, as high as a leg bent to `knee` holds it. */
export function pelvisOver({ ankle }: Leg, knee: number, z: number): Vec {
  return [0, ankle[1] + remainder(legSpan(knee), Math.abs(ankle[0]) - SIZE.halfHips, ankle[2] - z), z];
}

/** On both feet at `ground`, from upright at `bend` 0 to a full squat at 1. */
export function standing(ground: Vec, bend = 0, armSwing = -4, heelRaise = 0): Posture {
  const legs = pair((side) => footOn(add(ground, LEFT, side * 0.13), heelRaise, 10));
  const pelvis = pelvisOver(legs[0], STRAIGHT_DEG - 100 * bend, legs[0].ankle[2] - 0.22 * bend);
  const trunk = trunkAt(pelvis, { pitch: 48 * bend, nod: -25 * bend });
  return { trunk, legs, arms: pair((side) => freeArm(trunk, side, armSwing)) };
}

/** Squatting with the feet at `z` and the palms on the floor in front of them. */
export function crouching(z: number, palmsZ = z + 0.35): Posture {
  return {
    trunk: trunkAt([0, 0.52, z - 0.2], { pitch: 78, curl: 14, nod: -25 }),
    arms: pair((side) => armTo([side * 0.27, PALM_M, palmsZ], 20, FORWARD)),
    legs: pair((side) => footOn([side * 0.13, 0, z], 15, 10)),
  };
}

/** The unit vector at right angles to the line from `from` to `to`, upwards when that line runs forward. */
export const overLine = (from: Vec, to: Vec): Vec => unit(cross(subtract(to, from), LEFT));

export interface Bridge {
  /** The ankles or knees, and the hands or elbows, both on the middle line. */
  readonly pivot: Vec;
  readonly support: Vec;
  /** From the support to the shoulders. */
  readonly reachM: number;
  readonly legM?: number;
  readonly sagDeg?: number;
}

/** A trunk that spans two planted points like a board: propped above a support ahead, hung below one behind. */
export function bridge({ pivot, support, reachM, legM = LEG_M, sagDeg = 0 }: Bridge): Trunk {
  const bodyM = span(legM, TORSO_M, 180 - Math.abs(sagDeg));
  const shoulders = hinge(pivot, support, bodyM, reachM, overLine(pivot, support));
  const hipSide = sagDeg > 0 ? overLine(shoulders, pivot) : overLine(pivot, shoulders);
  const pelvis = hinge(pivot, shoulders, legM, TORSO_M, hipSide);
  return trunkBetween(pelvis, shoulders);
}

export function trunkBetween(pelvis: Vec, shoulders: Vec): Trunk {
  const [, rise, run] = subtract(shoulders, pelvis);
  return trunkAt(pelvis, { pitch: atan2Deg(run, rise) });
}

/** The middle of the shoulders over hands at `wrists`, `ahead` metres in front of them. */
export function shouldersOver(wrists: Vec, halfGrip: number, elbow: number, ahead: number): Vec {
  return add(wrists, [0, remainder(armSpan(elbow), halfGrip - SIZE.halfShoulders, ahead), ahead]);
}

export const ARCHER_HALF_GRIP_M = 0.52;

/** How far the shoulders are from the line between an archer's hands, and how far aside while one arm stays straight. */
export function archer(travel: number, nearestM: number): { reachM: number; asideM: number } {
  const outM = ARCHER_HALF_GRIP_M - SIZE.halfShoulders;
  const reachM = lerp(remainder(armSpan(STRAIGHT_DEG), outM), nearestM, travel);
  return { reachM, asideM: remainder(armSpan(STRAIGHT_DEG), reachM) - outM };
}

/** How many knees are drawn to the chest, which shortens the lever. */
export type Tuck = 'both' | 'one' | 'none';
export const isTucked = (tuck: Tuck, side: Side): boolean =>
  tuck === 'both' || (tuck === 'one' && side === -1);

export const middleOf = ([, y, z]: Vec): Vec => [0, y, z];
