import { acosDeg, flatAngle, metresBetween, offsetFromLine, tiltOf, worldAngle } from './geometry';
import { DEGREES, LEFT, Pair, RIGHT, type Side, type Sighting } from './sighting';

/** One number about the athlete in one frame: degrees or metres, and NaN when its joints are unseen. */
type Measure = (body: Sighting) => number;

const { ear, mouth, shoulder, elbow, wrist, hip, knee, ankle } = Pair;
const MOUTH = [mouth];
const FOOT = [ankle];
const HAND = [wrist];
const TRUNK = [shoulder, hip];
const TO_KNEES = [shoulder, hip, knee];
const TO_ANKLES = [shoulder, hip, ankle];
const LEG = [hip, knee, ankle];

function blended(pairs: readonly number[], read: (body: Sighting, side: Side) => number): Measure {
  return (body) => body.blend(pairs, read);
}

function ofBothSides(pairs: readonly number[], read: Measure): Measure {
  return (body) => (body.seesBothSides(pairs) ? read(body) : NaN);
}

const angleAt =
  (a: number, corner: number, b: number) =>
  (body: Sighting, side: Side): number =>
    worldAngle(body.at(a, side), body.at(corner, side), body.at(b, side));

const jointAngle = (a: number, corner: number, b: number): Measure =>
  blended([a, corner, b], angleAt(a, corner, b));

const tilt = (top: number, base: number): Measure =>
  blended([top, base], (body, side) => tiltOf(body.at(top, side), body.at(base, side)));

/** Heights come from the picture, which shows them far better than the 3D estimate does. */
const heightOver = (top: number, base: number): Measure =>
  blended(
    [top, base],
    (body, side) => (body.at(base, side).py - body.at(top, side).py) / body.pixelsPerMetre,
  );

function sideGap(a: number, corner: number, b: number): Measure {
  const read = angleAt(a, corner, b);
  return ofBothSides([a, corner, b], (body) => Math.abs(read(body, LEFT) - read(body, RIGHT)));
}

/** How far the line across one pair is turned from the line across another, whatever the phone's tilt. */
function skew(upper: number, lower: number): Measure {
  const slope = (body: Sighting, pair: number): number =>
    Math.atan2(body.left(pair).py - body.right(pair).py, body.left(pair).px - body.right(pair).px);
  return ofBothSides([upper, lower], (body) => acosDeg(Math.cos(slope(body, upper) - slope(body, lower))));
}

/** Degrees by which the hips bend out of the line from the shoulders to `end`: positive when they sag. */
function hipBend(end: number): Measure {
  return blended([shoulder, hip, end], (body, side) => {
    const from = body.at(shoulder, side);
    const middle = body.at(hip, side);
    const to = body.at(end, side);
    const drop = (offsetFromLine(middle, from, to) * Math.sign(to.px - from.px)) / body.pixelsPerMetre;
    return 180 - acosDeg(drop / metresBetween(from, middle)) - acosDeg(drop / metresBetween(middle, to));
  });
}

/** Degrees from the picture's vertical to the line from one pair up to another, positive to the right. */
function leanOf(body: Sighting, top: number, base: number): number {
  const run = body.middle(top, 'px') - body.middle(base, 'px');
  return Math.atan2(run, body.middle(base, 'py') - body.middle(top, 'py')) * DEGREES;
}

const kneeAngle = jointAngle(hip, knee, ankle);
const kneeLine = hipBend(knee);
const ankleLine = hipBend(ankle);
const hipLine: Measure = (body) => (body.seesOneSide(TO_ANKLES) ? ankleLine(body) : kneeLine(body));
const armAngle = angleAt(hip, shoulder, elbow);
const armRaise = blended([hip, shoulder, elbow], armAngle);
const thighTilt = tilt(hip, knee);
const tiltOverAnkles = tilt(shoulder, ankle);
const tiltOverKnees = tilt(shoulder, knee);

function trunkTilt(body: Sighting): number {
  if (!body.seesOneSide(TRUNK)) return NaN;
  const along = (axis: 'x' | 'y' | 'z'): number => body.middle(hip, axis) - body.middle(shoulder, axis);
  return Math.atan2(Math.hypot(along('x'), along('z')), along('y')) * DEGREES;
}

/** Degrees by which one thigh is steeper than the other. */
const stride: Measure = (body) =>
  Math.abs(tiltOf(body.left(hip), body.left(knee)) - tiltOf(body.right(hip), body.right(knee)));

const standingShare = blended([shoulder, ...LEG], (body, side) => {
  const top = body.at(shoulder, side);
  const middle = body.at(hip, side);
  const joint = body.at(knee, side);
  const foot = body.at(ankle, side);
  const length = metresBetween(top, middle) + metresBetween(middle, joint) + metresBetween(joint, foot);
  return (foot.y - top.y) / length;
});

/** The model puts the hips of real, straight planks up to this much too high. */
const HIP_MISREADING_DEG = 13;
/** Feet closer than this are measured as if this far apart, so that a centimetre stays a small share. */
const NARROWEST_STANCE_M = 0.3;

function fromTheSide(read: Measure): Measure {
  return (body) => (body.shows('side') ? read(body) : NaN);
}

/** Metres in the picture from a pair's right joint to its left, along the line across the hips. */
function widthOf(body: Sighting, pair: number): number {
  const leftward = Math.sign(body.left(hip).px - body.right(hip).px);
  return (leftward * (body.left(pair).px - body.right(pair).px)) / body.pixelsPerMetre;
}

/** The lesser or greater of both sides' readings, hidden side included, so that swapped legs change nothing. */
function ofEither(
  pick: (left: number, right: number) => number,
  pairs: readonly number[],
  read: (body: Sighting, side: Side) => number,
): Measure {
  return (body) => (body.seesOneSide(pairs) ? pick(read(body, LEFT), read(body, RIGHT)) : NaN);
}

const gap = (left: number, right: number): number => Math.abs(left - right);
const heightOf =
  (pair: number) =>
  (body: Sighting, side: Side): number =>
    -body.at(pair, side).py / body.pixelsPerMetre;

/** Metres by which a foot is in front of the hips, the way that the athlete faces. */
function footAhead(body: Sighting, side: Side): number {
  const { x, z } = body.at(ankle, side);
  const acrossX = body.across('x');
  const acrossZ = body.across('z');
  return (x * acrossZ - z * acrossX) / Math.hypot(acrossX, acrossZ);
}

/** The 3D angle and the picture's err in different ways. */
function hipFold(body: Sighting, side: Side): number {
  const top = body.at(shoulder, side);
  const corner = body.at(hip, side);
  const end = body.at(knee, side);
  const placed = worldAngle(top, corner, end);
  return body.shows('side') ? (placed + flatAngle(top, corner, end)) / 2 : placed;
}

const middleOverLowest =
  (top: number, base: number, pairs = [top, base]): Measure =>
  (body) =>
    body.seesOneSide(pairs) ? (body.lowest(base) - body.middle(top, 'py')) / body.pixelsPerMetre : NaN;

const READERS = {
  kneeAngle,
  elbowAngle: jointAngle(shoulder, elbow, wrist),
  hipAngle: jointAngle(shoulder, hip, knee),
  /** 180 with the arms by the sides and 0 with them overhead. */
  armsDown: (body) => 180 - armRaise(body),

  /** Tilts are 0 when upright and 90 when level. */
  trunkTilt,
  /** Hips to ears, which a curl of the upper back moves more than it moves the shoulders. */
  spineTilt: (body) => {
    const height = (body.middle(hip, 'py') - body.middle(ear, 'py')) / body.pixelsPerMetre;
    const length =
      (metresBetween(body.left(ear), body.left(hip)) + metresBetween(body.right(ear), body.right(hip))) / 2;
    const placed = body.middle(hip, 'y') - body.middle(ear, 'y');
    return (acosDeg(height / length) + acosDeg(placed / length)) / 2;
  },
  /** Shoulders to the lowest joint in view. */
  bodyTilt: (body) => {
    if (body.seesOneSide(TO_ANKLES)) return tiltOverAnkles(body);
    return body.seesOneSide(TO_KNEES) ? tiltOverKnees(body) : trunkTilt(body);
  },
  tiltOverKnees,
  thighTilt,
  /** Degrees past level: the hips over the shoulders, the knees over the hips, and the knees under them. */
  trunkSlope: (body) => trunkTilt(body) - 90,
  legLift: (body) => thighTilt(body) - 90,
  legDrop: (body) => 90 - thighTilt(body),
  forearmTilt: tilt(elbow, wrist),
  /** Hips to hands, in the picture. Whoever hangs has their weight under their hands. */
  hangTilt: (body) => (body.seesOneSide(TRUNK) ? Math.abs(leanOf(body, wrist, hip)) : NaN),
  /** 180 standing tall and 90 with the shoulders as low as the feet. */
  uprightness: (body) => {
    const share = standingShare(body);
    return 180 - (Number.isNaN(share) ? trunkTilt(body) : acosDeg(share));
  },
  /** 1 with the chest to the floor and -1 with it to the sky. */
  chestDown: (body) => {
    if (!body.seesOneSide(TRUNK)) return NaN;
    const x = body.middle(shoulder, 'x') - body.middle(hip, 'x');
    const y = body.middle(shoulder, 'y') - body.middle(hip, 'y');
    const z = body.middle(shoulder, 'z') - body.middle(hip, 'z');
    const acrossX = body.across('x');
    const acrossZ = body.across('z');
    const lengths = Math.hypot(x, y, z) * Math.hypot(acrossX, body.across('y'), acrossZ);
    return (acrossZ * x - acrossX * z) / lengths;
  },

  handsOverShoulders: heightOver(wrist, shoulder),
  elbowsOverShoulders: heightOver(elbow, shoulder),
  kneesOverHips: heightOver(knee, hip),
  hipsOverAnkles: heightOver(hip, ankle),
  /** From between the hands, since a low phone sees the nearer one higher. */
  mouthOverHands: (body) =>
    body.seesOneSide(MOUTH) && body.seesOneSide(HAND)
      ? (body.middle(wrist, 'py') - body.middle(mouth, 'py')) / body.pixelsPerMetre
      : NaN,
  handsOverAnkles: heightOver(wrist, ankle),
  feetApart: ofBothSides([ankle], (body) => metresBetween(body.left(ankle), body.right(ankle))),
  thighSplit: ofBothSides([hip, knee], stride),
  /** The same with a hidden leg included, which the model places beside the other unless it is really apart. */
  stride,

  hipLine,
  kneeLine,
  /** Degrees by which the head hangs below the line of a level back. */
  headDrop: blended([ear, shoulder, hip], (body, side) => {
    const head = body.at(ear, side);
    const top = body.at(shoulder, side);
    const base = body.at(hip, side);
    const drop = offsetFromLine(head, base, top) * Math.sign(top.px - base.px);
    return (180 - flatAngle(head, top, base)) * Math.sign(drop);
  }),
  plankLine: (body) => {
    const bend = hipLine(body);
    return bend < 0 ? Math.min(0, bend + HIP_MISREADING_DEG) : bend;
  },
  /** The knee's angle in the picture, which is steadier than the model's own. */
  kneeInProfile: fromTheSide(
    blended(LEG, (body, side) => flatAngle(body.at(hip, side), body.at(knee, side), body.at(ankle, side))),
  ),
  /** Metres from the line between hands and ankles up to the knees. A knee on the floor is under it. */
  kneeClearance: fromTheSide(
    blended([wrist, knee, ankle], (body, side) => {
      const hand = body.at(wrist, side);
      const foot = body.at(ankle, side);
      const offset = offsetFromLine(body.at(knee, side), hand, foot);
      return (offset * Math.sign(hand.px - foot.px)) / body.pixelsPerMetre;
    }),
  ),
  /** How far apart the knees are, as a share of how far the ankles are. */
  kneeSpread: ofBothSides(LEG, (body) => {
    const stance = widthOf(body, ankle);
    return 1 + (widthOf(body, knee) - stance) / Math.max(stance, NARROWEST_STANCE_M);
  }),
  shouldersAgainstHands: skew(shoulder, wrist),
  shouldersAgainstFeet: skew(shoulder, ankle),
  /** Degrees between the line across the shoulders and the one across the hips. */
  trunkTwist: ofBothSides(TRUNK, (body) => {
    const width = (pair: number): number => metresBetween(body.left(pair), body.right(pair));
    const both = body.across('x') ** 2 + body.across('y') ** 2 + body.across('z') ** 2;
    return acosDeg((both - width(shoulder) ** 2 - width(hip) ** 2) / (2 * width(shoulder) * width(hip)));
  }),
  /** Degrees by which the trunk leans to the left or right in the picture. */
  sideLean: (body) => leanOf(body, shoulder, hip),
  armGap: sideGap(hip, shoulder, elbow),

  straighterKnee: ofEither(Math.max, LEG, angleAt(hip, knee, ankle)),
  moreBentKnee: ofEither(Math.min, LEG, angleAt(hip, knee, ankle)),
  moreBentHip: ofEither(Math.min, TO_KNEES, hipFold),
  hipGap: ofEither(gap, TO_KNEES, hipFold),
  /** Metres by which the left knee is higher than the right. */
  kneeLead: ofEither((left, right) => left - right, [knee], heightOf(knee)),
  /** Metres by which one of a pair is higher than the other. */
  kneeGap: ofEither(gap, [knee], heightOf(knee)),
  footGap: ofEither(gap, [ankle], heightOf(ankle)),
  elbowGap: ofBothSides([elbow], ofEither(gap, [elbow], heightOf(elbow))),
  frontFoot: ofEither(Math.max, [ankle], footAhead),
  /** Metres by which the front foot is higher than the rear one, beyond what a leaning phone makes of a stride. */
  frontFootLift: (body) => {
    const lift = (body.right(ankle).py - body.left(ankle).py) / body.pixelsPerMetre;
    const apart = Math.abs(body.right(ankle).px - body.left(ankle).px) / body.pixelsPerMetre;
    const ofFront = lift * Math.sign(footAhead(body, LEFT) - footAhead(body, RIGHT));
    return body.seesOneSide(FOOT) ? ofFront - apart * Math.tan(PHONE_LEAN_DEG / DEGREES) : NaN;
  },
  footSplit: ofEither(gap, [ankle], footAhead),
  rearFoot: ofEither(Math.min, [ankle], footAhead),
  hipsOverLowerFoot: middleOverLowest(hip, ankle),
  shouldersOverLowerElbow: middleOverLowest(shoulder, elbow),
  shouldersOverHips: heightOver(shoulder, hip),
  earsOverHips: heightOver(ear, hip),
  hipsOverHands: heightOver(hip, wrist),
  upperArmTilt: tilt(shoulder, elbow),
  /** Metres from shoulder to wrist: the picture's, which perspective shortens, averaged with the 3D estimate's. */
  armReach: blended([shoulder, wrist], (body, side) => {
    const from = body.at(shoulder, side);
    const to = body.at(wrist, side);
    return (Math.hypot(to.px - from.px, to.py - from.py) / body.pixelsPerMetre + metresBetween(from, to)) / 2;
  }),
  /** 0 with the shoulders level and 90 with one over the other. */
  shoulderRoll: (body) => Math.abs(90 - tiltOf(body.left(shoulder), body.right(shoulder))),
} as const satisfies Record<string, Measure>;

export type MeasureId = keyof typeof READERS;

/** Each is worked out once a frame, however many exercises ask. */
/** As far as a phone leans against a bottle. */
const PHONE_LEAN_DEG = 20;

export const MEASURES = Object.fromEntries(
  Object.entries(READERS).map(([id, read]: [string, Measure], i): [string, Measure] => [
    id,
    (body) => (body.measured[i] ??= read(body)),
  ]),
) as Record<MeasureId, Measure>;
