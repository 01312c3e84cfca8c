import { armPart, legPart, type Part, trunkPart } from '../body/drawing/anatomy';
import { drawPart, type Shape } from '../body/drawing/figure';
import type { Eye } from '../body/drawing/outlines';
import { type Axes, pair, type Side, SIZE, TORSO_M } from '../body/posture';
import type { Limb, Skeleton } from '../body/skeleton';
import {
  add,
  atan2Deg,
  between,
  cosDeg,
  cross,
  dot,
  ORIGIN,
  remainder,
  sinDeg,
  subtract,
  unit,
  type Vec,
} from '../body/vector';
import { Joint } from '../pose/joints';
import { flatDistance, middleAt } from './stage';
import type { Body } from './tape';

const FOOT_M = 0.21;
/** With the shoulders turned less than this share of side on, neither side is the far one. */
const SQUARE_ON = 0.5;

/** The camera, as seen by a body whose own left is the stage's. */
function eyeOn(body: Body): Eye {
  const across = add(
    subtract(body[Joint.leftShoulder]!, body[Joint.rightShoulder]!),
    subtract(body[Joint.leftHip]!, body[Joint.rightHip]!),
  );
  const yawDeg = atan2Deg(-across[2], across[0]);
  return {
    right: [cosDeg(yawDeg), 0, -sinDeg(yawDeg)],
    down: [0, -1, 0],
    toward: [sinDeg(yawDeg), 0, cosDeg(yawDeg)],
  };
}

function axesOf(origin: Vec, along: Vec, across: Vec): Axes {
  const up = unit(along);
  const left = unit(add(across, up, -dot(across, up)));
  return { origin, up, left, forward: cross(left, up) };
}

/** Each joint stays where the picture has it. Only its depth is chosen, so that the figure's bones fit. */
function skeletonSeen(body: Body, eye: Eye): Skeleton {
  const onStage = ([x, y, z]: Vec): Vec => add(add(add(ORIGIN, eye.right, x), eye.down, y), eye.toward, -z);
  const boneTo = (from: Vec, [x, y, z]: Vec, metres: number): Vec => [
    x,
    y,
    from[2] + (z < from[2] ? -1 : 1) * remainder(metres, flatDistance(from, [x, y, z])),
  ];
  const at = (leftJoint: number, side: Side): Vec => body[leftJoint + Number(side < 0)]!;
  const across = (leftJoint: number): Vec => onStage(subtract(at(leftJoint, 1), at(leftJoint, -1)));

  const hips = onStage(middleAt(body, 'hip'));
  const shoulders = onStage(middleAt(body, 'shoulder'));
  const ears = onStage(middleAt(body, 'ear'));
  const spine = subtract(shoulders, hips);
  const chest = axesOf(shoulders, spine, across(Joint.leftShoulder));
  const pelvis = axesOf(hips, spine, add(across(Joint.leftHip), across(Joint.leftShoulder)));

  function limb(
    rootJoint: number,
    side: Side,
    upperM: number,
    lowerM: number,
    fold: 1 | -1,
  ): [Limb, (joint: number) => Vec] {
    const root = at(rootJoint, side);
    const middle = boneTo(root, at(rootJoint + 2, side), upperM);
    const seenEnd = at(rootJoint + 4, side);
    const end = boneTo(middle, seenEnd, lowerM);
    const bend = unit(add(onStage(subtract(middle, between(root, end))), pelvis.forward, 0.1 * fold));
    const beyond = (joint: number): Vec => add(at(joint, side), [0, 0, end[2] - seenEnd[2]]);
    return [{ root: onStage(root), joint: onStage(middle), end: onStage(end), bend }, beyond];
  }
  return {
    pelvis,
    waist: { ...chest, origin: between(hips, shoulders, SIZE.lowerSpine / TORSO_M) },
    chest,
    head: axesOf(ears, add(unit(subtract(ears, shoulders)), chest.up, 0.5), chest.left),
    arms: pair((side) => {
      const [arm, beyond] = limb(Joint.leftShoulder, side, SIZE.upperArm, SIZE.forearm, -1);
      const hand = (joint: number): Vec => onStage(beyond(joint));
      return {
        ...arm,
        pinky: hand(Joint.leftPinky),
        index: hand(Joint.leftIndex),
        thumb: hand(Joint.leftThumb),
      };
    }),
    legs: pair((side) => {
      const [leg, beyond] = limb(Joint.leftHip, side, SIZE.thigh, SIZE.shin, 1);
      const heel = beyond(Joint.leftHeel);
      return { ...leg, heel: onStage(heel), toe: onStage(boneTo(heel, beyond(Joint.leftToe), FOOT_M)) };
    }),
  };
}

/** The app's figure in a life-size body's pose, back to front, in millimetres. */
export function shapesOf(body: Body): Shape[] {
  const eye = eyeOn(body);
  const skeleton = skeletonSeen(body, eye);
  const [near, far] = eye.toward[0] > 0 ? ([0, 1] as const) : ([1, 0] as const);
  const squareOn = Math.abs(eye.toward[0]) < SQUARE_ON;
  const limbs = (side: 0 | 1): Part[] => [legPart(skeleton.legs[side]), armPart(skeleton.arms[side])];
  const [farLeg, farArm] = limbs(far);
  const [nearLeg, nearArm] = limbs(near);
  const trunk = trunkPart(skeleton);
  const legsAreBehind = middleAt(body, 'knee')[2] - middleAt(body, 'shoulder')[2] > TORSO_M;
  const parts = !squareOn
    ? [farArm, farLeg, trunk, nearLeg, nearArm]
    : legsAreBehind
      ? [farLeg, nearLeg, trunk, farArm, nearArm]
      : [trunk, farLeg, nearLeg, farArm, nearArm];
  return parts.flatMap((part, index) => drawPart(eye, part!, !squareOn && index < 2 ? 'far' : 'near', []));
}
