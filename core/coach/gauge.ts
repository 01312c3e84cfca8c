import { clamp } from '../body/vector';
import type { RepProfile, Tracked } from '../exercises/profiles/types';
import type { Gauge } from './counter';
import { flatAngle, follow, metresBetween, tiltOf, worldAngle } from './geometry';
import { MEASURES, type MeasureId } from './measures';
import { DEGREES, LEFT, Pair, RIGHT, type Side, type Sighting } from './sighting';
import { TravelGauge } from './travelGauge';

/** A start pose that reads straighter is believed at once, and one that reads less straight only slowly. */
const QUICK_MS = 100;
const SETTLE_MS = 500;
const SLOW_MS = 4000;

/** The model reads no straight limb under this, even head-on. */
const LEAST_STRAIGHT_DEG = 118;
const SURELY_STRAIGHT_DEG = 160;
const STRAIGHT_WITHIN_DEG = 8;
const FULL_REACH_WITHIN = 0.03;
const SCALE_DRIFT = 1.15;
/** A straight limb that has lost this share of its height has swung or is misread. It has not bent. */
const SWUNG_FROM = 0.2;
/** Bounds on the shortening that the 3D angle may claim, from what the picture shows. Perspective fits inside. */
const LEAST_CLAIM = { share: 0.85, less: 0.07 };
const MOST_CLAIM = 1.7;
const ONE_LEG = { liftM: 0.2, thighWithinDeg: 25 };

/** The share of its length that a limb of two equal bones loses at this angle, and the reverse. */
const shorteningAt = (degrees: number): number => 1 - Math.sin(degrees / 2 / DEGREES);
const angleAt = (shortening: number): number => 2 * Math.asin(clamp(1 - shortening, 0, 1)) * DEGREES;

type Limb = Extract<Tracked, { kind: 'limb' }>;

/**
 * Two witnesses: the model's 3D angle, which is exact on a clean body but often 30° off on a real one, and
 * the limb's height in the picture, which is steady but bent by perspective. The angle is believed as far as
 * the height bears it out.
 */
class LimbGauge implements Gauge {
  private readonly root: number;
  private readonly joint: number;
  private readonly end: number;
  private readonly whole: number[];
  private readonly upper: number[];
  private angle = NaN;
  private flat = NaN;
  private reach = NaN;
  private startAngle = NaN;
  private startReach = NaN;
  private startScale = NaN;

  constructor(
    private readonly limb: Limb,
    private readonly bottom: number,
  ) {
    this.root = Pair[limb.root];
    this.joint = Pair[limb.joint];
    this.end = Pair[limb.end];
    this.upper = [this.root, this.joint];
    this.whole = [...this.upper, this.end];
  }

  calibrate(body: Sighting): boolean {
    this.look(body);
    this.startAngle = this.angle;
    this.startReach = this.reach;
    this.startScale = body.pixelsPerMetre;
    const straightest = Math.max(this.angle, this.flat);
    return this.reach > 0 && this.angle >= LEAST_STRAIGHT_DEG && straightest >= this.limb.straightFrom;
  }

  read(body: Sighting, elapsedMs: number): number {
    this.look(body);
    const { angle, reach, bottom } = this;
    if (Number.isNaN(angle)) return NaN;
    const straight =
      Math.min(angle, this.flat) >= Math.min(this.startAngle - STRAIGHT_WITHIN_DEG, SURELY_STRAIGHT_DEG);
    // A misread pose also skews the fitted scale, so while the limb is bent the start pose's scale is kept.
    const drift = straight ? 1 : clamp(body.pixelsPerMetre / this.startScale, 1 / SCALE_DRIFT, SCALE_DRIFT);
    const pictured = Math.max(0, 1 - (reach * drift) / this.startReach);
    this.recalibrate(body, straight, pictured, elapsedMs);
    if (straight && pictured > SWUNG_FROM) return NaN;
    // The model's error is largest on a straight limb, so the correction fades out at the bottom threshold.
    const stretch = angle > bottom ? (180 - bottom) / (this.startAngle - bottom) : 1;
    const claimed = shorteningAt(Math.min(180, bottom + (angle - bottom) * stretch));
    const believed = angleAt(
      clamp(claimed, LEAST_CLAIM.share * pictured - LEAST_CLAIM.less, MOST_CLAIM * pictured),
    );
    return Math.max(believed, angle - (this.limb.mostOverread ?? Infinity));
  }

  /** Each witness is recalibrated while the other says that the limb is straight. */
  private recalibrate(body: Sighting, straight: boolean, pictured: number, elapsedMs: number): void {
    if (straight || this.reach > this.startReach) {
      const lagMs = this.reach > this.startReach ? QUICK_MS : SETTLE_MS;
      this.startReach = follow(this.startReach, this.reach, elapsedMs, lagMs);
      this.startScale = follow(this.startScale, body.pixelsPerMetre, elapsedMs, QUICK_MS);
    }
    if (pictured < FULL_REACH_WITHIN && this.angle >= LEAST_STRAIGHT_DEG) {
      const lagMs = this.angle > this.startAngle ? SETTLE_MS : SLOW_MS;
      this.startAngle = follow(this.startAngle, this.angle, elapsedMs, lagMs);
    }
  }

  private look(body: Sighting): void {
    if (body.seesOneSide(this.whole)) {
      const side = this.limb.oneSided ? this.standingSide(body) : null;
      const { whole, worldAngleOf, flatAngleOf, reachOf } = this;
      this.angle = side === null ? this.combine(body, whole, worldAngleOf) : worldAngleOf(body, side);
      this.flat = side === null ? this.combine(body, whole, flatAngleOf) : flatAngleOf(body, side);
      this.reach = side === null ? body.blend(whole, reachOf) : reachOf(body, side);
    } else {
      this.angle = this.flat = this.combine(body, this.upper, this.upperAngleOf);
      this.reach = body.blend(this.upper, this.upperReachOf);
    }
  }

  private combine(body: Sighting, joints: number[], read: (body: Sighting, side: Side) => number): number {
    return this.limb.oneSided && body.seesBothSides(joints)
      ? Math.min(read(body, LEFT), read(body, RIGHT))
      : body.blend(joints, read);
  }

  /** The one leg that the athlete stands on, while the other is in the air and its bend means nothing. */
  private standingSide(body: Sighting): Side | null {
    if (!body.seesBothSides(this.whole)) return null;
    const leftLowerM = (body.left(this.end).py - body.right(this.end).py) / body.pixelsPerMetre;
    const side = leftLowerM > 0 ? LEFT : RIGHT;
    const stands =
      Math.abs(leftLowerM) > ONE_LEG.liftM &&
      tiltOf(body.at(this.root, side), body.at(this.joint, side)) < ONE_LEG.thighWithinDeg &&
      this.worldAngleOf(body, side) > this.limb.straightFrom;
    return stands ? side : null;
  }

  private readonly worldAngleOf = (body: Sighting, side: Side): number =>
    worldAngle(body.at(this.root, side), body.at(this.joint, side), body.at(this.end, side));

  private readonly flatAngleOf = (body: Sighting, side: Side): number =>
    flatAngle(body.at(this.root, side), body.at(this.joint, side), body.at(this.end, side));

  private readonly reachOf = (body: Sighting, side: Side): number =>
    ((body.at(this.end, side).py - body.at(this.root, side).py) * (this.limb.hangs ? -1 : 1)) /
    body.pixelsPerMetre;

  private upperTiltOf(body: Sighting, side: Side): number {
    const tilt = tiltOf(body.at(this.root, side), body.at(this.joint, side));
    return this.limb.hangs ? 180 - tilt : tilt;
  }

  /** With the hand or foot unseen, the upper bone tells the angle: the lower one has to stay under the load. */
  private readonly upperAngleOf = (body: Sighting, side: Side): number =>
    180 - this.upperTiltOf(body, side) * (1 + (this.limb.lowerLean ?? 0));

  private readonly upperReachOf = (body: Sighting, side: Side): number => {
    const root = body.at(this.root, side);
    const joint = body.at(this.joint, side);
    const lean = (this.upperTiltOf(body, side) * (this.limb.lowerLean ?? 0)) / DEGREES;
    const upperM = ((joint.py - root.py) * (this.limb.hangs ? -1 : 1)) / body.pixelsPerMetre;
    return upperM + metresBetween(root, joint) * Math.cos(lean);
  };
}

function relativeGauge(measure: MeasureId, { top, bottom }: RepProfile): Gauge {
  let start = NaN;
  return {
    calibrate(body) {
      start = MEASURES[measure](body);
      return !Number.isNaN(start);
    },
    read(body, elapsedMs) {
      const value = MEASURES[measure](body);
      const angle = Math.min(180, 180 - start + value);
      if (angle > (top + bottom) / 2)
        start = follow(start, value, elapsedMs, value > start ? QUICK_MS : SLOW_MS);
      return angle;
    },
  };
}

export function gaugeFor(profile: RepProfile): Gauge {
  const { tracked, top, bottom } = profile;
  if (tracked.kind === 'limb') return new LimbGauge(tracked, bottom);
  if (tracked.kind === 'relative') return relativeGauge(tracked.measure, profile);
  if (tracked.kind === 'travel') return new TravelGauge(tracked, profile);
  const read = MEASURES[tracked.measure];
  return { read, calibrate: (body) => read(body) > top };
}
