import { clamp } from '../body/vector';
import { acosDeg, flatAngle, metresBetween, offsetFromLine, tiltOf, worldAngle } from './geometry';
import { DEGREES, Pair, type Side, type Sighting } from './sighting';

/** One number about the athlete in one frame: degrees or metres, and NaN when its joints are unseen. */
type Measure = (body: Sighting) => number;

const { ear, mouth, shoulder, elbow, wrist, hip, knee, ankle, heel, toe } = Pair;
const MOUTH = [mouth];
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
    worldAngle(body.at(a + side), body.at(corner + side), body.at(b + side));

const jointAngle = (a: number, corner: number, b: number): Measure =>
  blended([a, corner, b], angleAt(a, corner, b));

const tilt = (top: number, base: number): Measure =>
  blended([top, base], (body, side) => tiltOf(body.at(top + side), body.at(base + side)));

/** Heights come from the picture, which shows them far better than the 3D estimate does. */
const heightOver = (top: number, base: number): Measure =>
  blended(
    [top, base],
    (body, side) => (body.at(base + side).py - body.at(top + side).py) / body.pixelsPerMetre,
  );

function sideGap(a: number, corner: number, b: number): Measure {
  const read = angleAt(a, corner, b);
  return ofBothSides([a, corner, b], (body) => Math.abs(read(body, 0) - read(body, 1)));
}

/** How far the line across one pair is turned from the line across another, whatever the phone's tilt. */
function skew(upper: number, lower: number): Measure {
  const slope = (body: Sighting, pair: number): number =>
    Math.atan2(body.at(pair).py - body.at(pair + 1).py, body.at(pair).px - body.at(pair + 1).px);
  return ofBothSides([upper, lower], (body) => acosDeg(Math.cos(slope(body, upper) - slope(body, lower))));
}

/** Degrees by which the hips bend out of the line from the shoulders to `end`: positive when they sag. */
function hipBend(end: number): Measure {
  return blended([shoulder, hip, end], (body, side) => {
    const from = body.at(shoulder + side);
    const middle = body.at(hip + side);
    const to = body.at(end + side);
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
const tiltOverAnkles = tilt(shoulder, ankle);
const tiltOverKnees = tilt(shoulder, knee);

function trunkTilt(body: Sighting): number {
  if (!body.seesOneSide(TRUNK)) return NaN;
  const along = (axis: 'x' | 'y' | 'z'): number => body.middle(hip, axis) - body.middle(shoulder, axis);
  return Math.atan2(Math.hypot(along('x'), along('z')), along('y')) * DEGREES;
}

/** Degrees by which one thigh is steeper than the other. */
const stride: Measure = (body) =>
  Math.abs(tiltOf(body.at(hip), body.at(knee)) - tiltOf(body.at(hip + 1), body.at(knee + 1)));

const standingShare = blended([shoulder, ...LEG], (body, side) => {
  const top = body.at(shoulder + side);
  const middle = body.at(hip + side);
  const joint = body.at(knee + side);
  const foot = body.at(ankle + side);
  const length = metresBetween(top, middle) + metresBetween(middle, joint) + metresBetween(joint, foot);
  return (foot.y - top.y) / length;
});

/** The most that the model is taken to raise the hips of a straight body. */
const HIP_MISREADING_DEG = 14;
/** Degrees by which it raises them for each degree that it bends the straight legs. */
const HIP_PER_KNEE_MISREADING = 1.4;
/** Heel to toe. The model's own feet are too rough to measure. */
const FOOT_M = 0.2;

export const MEASURES = {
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
      (metresBetween(body.at(ear), body.at(hip)) + metresBetween(body.at(ear + 1), body.at(hip + 1))) / 2;
    const placed = body.middle(hip, 'y') - body.middle(ear, 'y');
    return (acosDeg(height / length) + acosDeg(placed / length)) / 2;
  },
  /** Shoulders to the lowest joint in view. */
  bodyTilt: (body) => {
    if (body.seesOneSide(TO_ANKLES)) return tiltOverAnkles(body);
    return body.seesOneSide(TO_KNEES) ? tiltOverKnees(body) : trunkTilt(body);
  },
  tiltOverKnees,
  thighTilt: tilt(hip, knee),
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
  feetApart: ofBothSides([ankle], (body) => metresBetween(body.at(ankle), body.at(ankle + 1))),
  thighSplit: ofBothSides([hip, knee], stride),
  /** The same with a hidden leg included, which the model places beside the other unless it is really apart. */
  stride,

  hipLine,
  kneeLine,
  /** Degrees by which the head hangs below the line of a level back. */
  headDrop: blended([ear, shoulder, hip], (body, side) => {
    const head = body.at(ear + side);
    const top = body.at(shoulder + side);
    const base = body.at(hip + side);
    const drop = offsetFromLine(head, base, top) * Math.sign(top.px - base.px);
    return (180 - flatAngle(head, top, base)) * Math.sign(drop);
  }),
  /**
   * The model puts the hips of a real, straight plank several degrees high. The legs are straight too, so
   * the bend that it reads into them tells how far off it is, and raised hips are forgiven in proportion.
   */
  plankLine: (body) => {
    const bend = hipLine(body);
    const legs = kneeAngle(body);
    const doubt = Number.isNaN(legs)
      ? HIP_MISREADING_DEG
      : clamp(HIP_PER_KNEE_MISREADING * (180 - legs), 0, HIP_MISREADING_DEG);
    return bend < 0 ? Math.min(0, bend + doubt) : bend;
  },
  /** Degrees by which the knees point outside the feet: negative when they cave, and 0 once over the toes. */
  kneeTracking: ofBothSides([hip, knee, ankle, toe], (body) => {
    const facing = Math.sign(body.at(hip).px - body.at(hip + 1).px) / Math.cos(body.yawDeg / DEGREES);
    const outward = (pair: number): number =>
      (facing * (body.at(pair).px - body.at(pair + 1).px)) / 2 / body.pixelsPerMetre;
    if (outward(knee) >= outward(toe)) return 0;
    const kneesOut = outward(knee) - (outward(hip) + outward(ankle)) / 2;
    const kneesBent = metresBetween(body.at(hip), body.at(knee)) * Math.cos(kneeAngle(body) / 2 / DEGREES);
    return acosDeg((outward(toe) - outward(heel)) / FOOT_M) - acosDeg(kneesOut / kneesBent);
  }),
  shouldersAgainstHands: skew(shoulder, wrist),
  shouldersAgainstFeet: skew(shoulder, ankle),
  /** Degrees between the line across the shoulders and the one across the hips. */
  trunkTwist: ofBothSides(TRUNK, (body) => {
    const width = (pair: number): number => metresBetween(body.at(pair), body.at(pair + 1));
    const both = body.across('x') ** 2 + body.across('y') ** 2 + body.across('z') ** 2;
    return acosDeg((both - width(shoulder) ** 2 - width(hip) ** 2) / (2 * width(shoulder) * width(hip)));
  }),
  /** Degrees by which the trunk leans to the left or right in the picture. */
  sideLean: (body) => leanOf(body, shoulder, hip),
  armGap: sideGap(hip, shoulder, elbow),
} as const satisfies Record<string, Measure>;

export type MeasureId = keyof typeof MEASURES;
