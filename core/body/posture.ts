import {
  add,
  between,
  cosDeg,
  distance,
  FORWARD,
  LEFT,
  length,
  lerp,
  ORIGIN,
  rotate,
  sinDeg,
  subtract,
  unit,
  UP,
  type Vec,
} from './vector';

/** An adult of 1.75 m, in metres between joint centres. */
export const SIZE = {
  ankleHeight: 0.08,
  shin: 0.42,
  thigh: 0.43,
  lowerSpine: 0.23,
  upperSpine: 0.28,
  neck: 0.2,
  upperArm: 0.3,
  forearm: 0.26,
  halfHips: 0.1,
  halfShoulders: 0.19,
} as const;
export const LEG_M = SIZE.thigh + SIZE.shin;
export const TORSO_M = SIZE.lowerSpine + SIZE.upperSpine;

/** 1 is the athlete's left and -1 the right, so a side multiplies x. */
export type Side = 1 | -1;
export type Pair<T> = readonly [left: T, right: T];

export function pair<T>(make: (side: Side) => T): Pair<T> {
  return [make(1), make(-1)];
}

/** Angles are in degrees. */
export interface Trunk {
  readonly pelvis: Vec;
  /** 0 is upright, 90 face down and -90 on the back. */
  readonly pitch: number;
  /** How much further forward the chest is bent than the pelvis. */
  readonly curl: number;
  /** Sideways tilt, lowering the right side. */
  readonly roll: number;
  /** Turn of the shoulders about the spine, to the left. */
  readonly twist: number;
  /** How much further forward the head is bent than the chest. */
  readonly nod: number;
  /** Metres by which the shoulders ride up towards the ears. */
  readonly shrugM: number;
}

export interface Arm {
  readonly wrist: Vec;
  /** Degrees by which the elbow points outwards. */
  readonly flare: number;
  /** Where the fingers point. At zero length they follow the forearm. */
  readonly fingers: Vec;
}

export interface Leg {
  readonly ankle: Vec;
  /** Degrees by which the knee points outwards. */
  readonly flare: number;
  /** 0 is flat on the floor and 90 points the toes down. */
  readonly footPitch: number;
}

/** Says where the trunk, hands and feet are. Elbows and knees follow, so what is planted stays planted. */
export interface Posture {
  readonly trunk: Trunk;
  readonly arms: Pair<Arm>;
  readonly legs: Pair<Leg>;
}

export function trunkAt(pelvis: Vec, angles: Partial<Omit<Trunk, 'pelvis'>> = {}): Trunk {
  return { pelvis, pitch: 0, curl: 0, roll: 0, twist: 0, nod: 0, shrugM: 0, ...angles };
}

/** A body part's own position and directions. */
export interface Axes {
  readonly origin: Vec;
  readonly left: Vec;
  readonly up: Vec;
  readonly forward: Vec;
}

export function pointOn(axes: Axes, [left, up, forward]: Vec): Vec {
  return add(add(add(axes.origin, axes.left, left), axes.up, up), axes.forward, forward);
}

export function axesAt(origin: Vec, pitch: number, roll = 0, twist = 0): Axes {
  const turn = (axis: Vec): Vec => rotate(rotate(rotate(axis, UP, twist), LEFT, pitch), FORWARD, roll);
  return { origin, left: turn(LEFT), up: turn(UP), forward: turn(FORWARD) };
}

export interface Spine {
  readonly pelvis: Axes;
  readonly waist: Axes;
  /** Between the shoulders. */
  readonly chest: Axes;
  readonly head: Axes;
  readonly shrugM?: number;
}

export function spineOf({ pelvis: origin, pitch, curl, roll, twist, nod, shrugM }: Trunk): Spine {
  const pelvis = axesAt(origin, pitch, roll);
  const waist = axesAt(add(origin, pelvis.up, SIZE.lowerSpine), pitch + curl, roll, twist);
  const chest = { ...waist, origin: add(waist.origin, waist.up, SIZE.upperSpine) };
  const neck = axesAt(add(chest.origin, chest.up, SIZE.neck / 2), pitch + curl + nod, roll, twist / 2);
  return {
    pelvis,
    waist,
    chest,
    shrugM,
    head: { ...neck, origin: pointOn(neck, [0, SIZE.neck / 2, 0.015]) },
  };
}

export const shoulderOf = (spine: Spine, side: Side): Vec =>
  pointOn(spine.chest, [side * SIZE.halfShoulders, spine.shrugM ?? 0, 0]);
export const hipOf = (spine: Spine, side: Side): Vec =>
  add(spine.pelvis.origin, spine.pelvis.left, side * SIZE.halfHips);

/** A trunk placed by the middle of its shoulders, for a body that hangs or is propped on its arms. */
export function trunkUnder(shoulders: Vec, angles: Partial<Omit<Trunk, 'pelvis'>> = {}): Trunk {
  return trunkAt(add(shoulders, spineOf(trunkAt(ORIGIN, angles)).chest.origin, -1), angles);
}

/** A limb's direction: `swing` 0 hangs down, 90 points forward and 180 up; `out` leads it away from the body. */
function limbDirection(side: Side, swing: number, out: number): Vec {
  return [side * sinDeg(out), -cosDeg(out) * cosDeg(swing), cosDeg(out) * sinDeg(swing)];
}

export function armTo(wrist: Vec, flare = 0, fingers = ORIGIN): Arm {
  return { wrist, flare, fingers };
}

export function freeArm(trunk: Trunk, side: Side, swing: number, elbow = 165, out = 7): Arm {
  const joint = add(shoulderOf(spineOf(trunk), side), limbDirection(side, swing, out), SIZE.upperArm);
  return armTo(add(joint, limbDirection(side, swing + 180 - elbow, out), SIZE.forearm));
}

/** A hand held at a place on the chest's own axes, given for the left hand. */
export function handOnBody(trunk: Trunk, side: Side, [left, up, forward]: Vec, flare: number): Arm {
  return armTo(pointOn(spineOf(trunk).chest, [side * left, up, forward]), flare);
}

export function freeLeg(trunk: Trunk, side: Side, swing: number, knee = 176, pointed = 30): Leg {
  const shinSwing = swing - (180 - knee);
  const joint = add(hipOf(spineOf(trunk), side), limbDirection(side, swing, 0), SIZE.thigh);
  return {
    ankle: add(joint, limbDirection(side, shinSwing, 0), SIZE.shin),
    flare: 0,
    footPitch: pointed - shinSwing,
  };
}

export const HEEL_FROM_ANKLE: Vec = [0, -0.05, -0.045];
export const TOE_FROM_ANKLE: Vec = [0, -0.06, 0.16];

/** A foot whose ankle is over `ground` when flat. Raising the heel leaves the toes where they are. */
export function footOn(ground: Vec, heelRaise = 0, flare = 0): Leg {
  const toe = add(add(ground, UP, SIZE.ankleHeight), TOE_FROM_ANKLE);
  return { ankle: add(toe, rotate(TOE_FROM_ANKLE, LEFT, heelRaise), -1), flare, footPitch: heelRaise };
}

export function moved({ trunk, arms, legs }: Posture, by: Vec): Posture {
  const arm = (own: Arm): Arm => ({ ...own, wrist: add(own.wrist, by) });
  const leg = (own: Leg): Leg => ({ ...own, ankle: add(own.ankle, by) });
  return {
    trunk: { ...trunk, pelvis: add(trunk.pelvis, by) },
    arms: [arm(arms[0]), arm(arms[1])],
    legs: [leg(legs[0]), leg(legs[1])],
  };
}

/** The same posture with left and right exchanged. */
export function mirrored({ trunk, arms, legs }: Posture): Posture {
  const flip = ([x, y, z]: Vec): Vec => [-x, y, z];
  const arm = (own: Arm): Arm => armTo(flip(own.wrist), own.flare, flip(own.fingers));
  const leg = (own: Leg): Leg => ({ ...own, ankle: flip(own.ankle) });
  return {
    trunk: { ...trunk, pelvis: flip(trunk.pelvis), roll: -trunk.roll, twist: -trunk.twist },
    arms: [arm(arms[1]), arm(arms[0])],
    legs: [leg(legs[1]), leg(legs[0])],
  };
}

/** A hand that goes further than this swings round its shoulder instead of cutting the corner. */
const SWING_M = 0.3;

export function blend(from: Posture, to: Posture, share: number): Posture {
  const mix = (a: number, b: number): number => lerp(a, b, share);
  const angle = (name: keyof Omit<Trunk, 'pelvis'>): number => mix(from.trunk[name], to.trunk[name]);
  const trunk: Trunk = {
    pelvis: between(from.trunk.pelvis, to.trunk.pelvis, share),
    pitch: angle('pitch'),
    curl: angle('curl'),
    roll: angle('roll'),
    twist: angle('twist'),
    nod: angle('nod'),
    shrugM: angle('shrugM'),
  };
  const wrist = (side: Side, a: Vec, b: Vec): Vec => {
    if (distance(a, b) < SWING_M) return between(a, b, share);
    const start = subtract(a, shoulderOf(spineOf(from.trunk), side));
    const end = subtract(b, shoulderOf(spineOf(to.trunk), side));
    const direction = unit(between(start, end, share));
    return add(shoulderOf(spineOf(trunk), side), direction, mix(length(start), length(end)));
  };
  const arm = (side: Side, a: Arm, b: Arm): Arm =>
    armTo(wrist(side, a.wrist, b.wrist), mix(a.flare, b.flare), between(a.fingers, b.fingers, share));
  const leg = (a: Leg, b: Leg): Leg => ({
    ankle: between(a.ankle, b.ankle, share),
    flare: mix(a.flare, b.flare),
    footPitch: mix(a.footPitch, b.footPitch),
  });
  return {
    trunk,
    arms: [arm(1, from.arms[0], to.arms[0]), arm(-1, from.arms[1], to.arms[1])],
    legs: [leg(from.legs[0], to.legs[0]), leg(from.legs[1], to.legs[1])],
  };
}
