import type { Miss } from '../contract/rep';
import type { RepProfile, Stance } from '../exercises/profiles/types';
import { meets, stanceOf } from './conditions';
import type { Counter, Gauge, Try } from './counter';
import { gaugeFor } from './gauge';
import { Lead } from './lead';
import { Movement } from './movement';
import type { Sighting } from './sighting';
import { isWithin, type Spot, spotOf } from './spot';
import { Origin } from './travel';
import type { Variants } from './variants';

/** The wrong posture for this long ends the rep. Anything shorter is the model's slip. */
const POSTURE_GRACE_MS = 350;
/** One frame shows the wrong posture for no longer than this, however late it is. Before the first, all was well. */
const LONGEST_SLIP_MS = { first: 135, next: 180 };
const LONGEST_GAP_MS = 3000;
/** A rep that was broken off is reported if the start pose is back this soon. */
const RETURN_WITHIN_MS = 5000;
const STALLED_MS = 800;
const SHORTEST_REP_MS = 200;
const LONGEST_REP_MS = 30_000;
/** A try that fell short needs only this share of a rep's travel to be announced. */
const SHALLOW_TRAVEL = 0.4;
/** With no way back to confirm it, a rep needs more travel and a longer hang than a hop with raised arms. */
const LET_GO = { travel: 2.5, afterMs: 800 };
/** A try ends where it began, and near the one before it. A step on the way to the phone does neither. */
const ON_THE_SPOT = { metres: 0.3, zoom: 1.15 };
const NEAR_LAST_TRY = { metres: 0.7, zoom: 1.3 };
const SAME_SPOT = { metres: 0.25, zoom: 1.12 };
const SETTLED_MS = 400;
/** A lowering is over once it has gone no deeper for this long. */
const LOWERED_MS = 900;

/** A movement that can no longer count, followed on by its own gauge in case it turns out a full rep. */
interface BrokenOff {
  readonly movement: Movement;
  readonly gauge: Gauge;
  readonly reason: Miss;
  readonly at: number;
}

/** Follows the tracked angle from the top threshold to the bottom one and back. */
export class RepCounter implements Counter {
  progress = 0;
  inStartPose = false;
  private gauge: Gauge;
  private origin: Origin;
  private stance: Stance | undefined;
  private movement: Movement | null = null;
  private brokenOff: BrokenOff | null = null;
  private lastTrySpot: Spot | null = null;
  /** The straightest angle since the last try. */
  private straightest = 0;
  private readAt = -Infinity;
  private seenAt = -Infinity;
  private stanceSince = 0;
  private wrongMs = 0;
  private readonly lead: Lead;
  private anchor: Spot | null = null;
  /** A lowering has been counted, and the athlete is on the free way back. */
  private lowered = false;

  constructor(
    private readonly profile: RepProfile,
    private readonly variants: Variants,
  ) {
    this.gauge = gaugeFor(profile);
    this.origin = new Origin(profile);
    this.lead = new Lead(profile, variants.rules);
  }

  get inPosition(): boolean {
    return this.stance !== undefined;
  }

  get stalled(): Try | null {
    const { movement } = this;
    return movement && movement.stalledMs >= STALLED_MS && !this.profile.lowersFor
      ? this.unfinished(movement)
      : null;
  }

  push(body: Sighting, t: number): Try | null {
    const frameMs = t - this.seenAt;
    this.seenAt = t;
    const letGo = this.wrongMs > POSTURE_GRACE_MS ? this.breakOff('posture', t) : this.miss(t);
    if (letGo) return letGo;
    if (!this.stance) return this.awaitStance(body, t, frameMs);
    if (!meets(body, this.stance.always)) {
      this.movement?.journey.add(body);
      return this.doubt(frameMs);
    }

    const angle = this.read(body, t);
    if (Number.isNaN(angle)) return null;
    this.readAt = t;
    this.progress = Math.max(0, (180 - angle) / (180 - this.profile.bottom));
    this.inStartPose = angle > this.profile.top && meets(body, this.stance.atStart);
    const straightElsewhere = angle > this.profile.top && !this.inStartPose;
    if (straightElsewhere && (!this.movement || this.profile.mayLetGo)) return this.doubt(frameMs);
    this.wrongMs = 0;
    return this.inStartPose ? this.atTop(body, angle, t) : this.underWay(body, angle, t);
  }

  miss(t: number): Try | null {
    const stale = t - this.readAt > LONGEST_GAP_MS || t - this.origin.t > LONGEST_REP_MS;
    return stale && this.stance ? this.breakOff(this.wrongMs > 0 ? 'posture' : 'unseen', t) : null;
  }

  /** The tracked angle. A start pose that has only moved, as when the athlete walks, is taken anew. */
  private read(body: Sighting, t: number): number {
    const { onTheSpot, top } = this.profile;
    const angle = this.gauge.read(body, t - this.readAt);
    const drifted = !this.movement && !this.lead.isReady(body, t) && angle <= top;
    const walked = onTheSpot && !(this.anchor && isWithin(this.anchor, spotOf(body), SAME_SPOT));
    const unsettled = onTheSpot && angle <= top && t - this.stanceSince < SETTLED_MS;
    if (!drifted && !walked && !unsettled) return angle;
    this.anchor = spotOf(body);
    this.stanceSince = t;
    this.movement = null;
    return this.gauge.calibrate(body) ? 180 : NaN;
  }

  /** Forgets the start pose. Only a rep that may end at its far point, and got there, still counts. */
  private breakOff(reason: Miss, t: number): Try | null {
    const movement = this.movement ?? this.depart(this.origin.t, this.straightest);
    const letGo = this.isDoneAtFarPoint(movement);
    // Almost any other movement covers the little travel of one that is done on the spot.
    const isOver = letGo || this.lowered || this.profile.onTheSpot;
    this.brokenOff = isOver ? null : { movement, gauge: this.gauge, reason, at: t };
    this.gauge = gaugeFor(this.profile);
    this.origin = new Origin(this.profile);
    this.stance = undefined;
    this.movement = null;
    this.inStartPose = false;
    this.progress = this.straightest = this.wrongMs = 0;
    return letGo ? { movement, missedFor: null } : null;
  }

  private awaitStance(body: Sighting, t: number, frameMs: number): Try | null {
    if (this.brokenOff && t - this.brokenOff.at > RETURN_WITHIN_MS) this.brokenOff = null;
    const { brokenOff } = this;
    const stance = stanceOf(body, this.profile.stances);
    if (!stance || !this.gauge.calibrate(body)) {
      const angle = brokenOff?.gauge.read(body, frameMs) ?? NaN;
      if (!Number.isNaN(angle)) brokenOff?.movement.add(body, angle, t);
      return null;
    }
    this.stance = stance;
    this.readAt = this.stanceSince = t;
    // The next frame may be under way already.
    this.straightest = this.gauge.read(body, 0);
    this.origin.mark(body, t);
    this.brokenOff = null;
    if (!brokenOff || brokenOff.movement.travelAtDepth < 1) return null;
    return this.missed(brokenOff.movement, brokenOff.reason, body, NEAR_LAST_TRY);
  }

  private doubt(frameMs: number): null {
    this.wrongMs += Math.min(frameMs, LONGEST_SLIP_MS[this.wrongMs > 0 ? 'next' : 'first']);
    this.inStartPose = false;
    return null;
  }

  private atTop(body: Sighting, angle: number, t: number): Try | null {
    const ended = this.movement && this.origin.isNear(body) ? this.finish(this.movement, body, t) : null;
    this.lead.judge(body, angle, t, this.movement !== null);
    this.movement = null;
    this.lowered = false;
    this.straightest = ended ? angle : Math.max(this.straightest, angle);
    this.origin.mark(body, t);
    return ended;
  }

  private underWay(body: Sighting, angle: number, t: number): Try | null {
    const { top, bottom, lowersFor } = this.profile;
    if (lowersFor) return this.lowering(body, angle, t);
    const last = this.movement;
    const again = last && angle < bottom && (last.hidesTop || last.rebound > (top + bottom) / 2);
    const ended = !again ? null : last.hidesTop ? this.finish(last, body, t) : this.unfinished(last);
    if (ended)
      this.movement = this.depart(t, ended.movement.hidesTop ? this.straightest : ended.movement.rebound);
    this.movement ??= this.depart(this.origin.t, this.straightest);
    this.movement.add(body, angle, t);
    return ended;
  }

  private lowering(body: Sighting, angle: number, t: number): Try | null {
    if (this.lowered) return null;
    const movement = (this.movement ??= this.depart(this.origin.t, this.straightest));
    movement.add(body, angle, t);
    if (t - movement.arrivedAt < LOWERED_MS || !this.isDoneAtFarPoint(movement)) return null;
    this.movement = null;
    this.lowered = true;
    return { movement, missedFor: null };
  }

  private depart(t: number, angle: number): Movement {
    return new Movement(this.profile, this.variants, this.origin, t, angle, this.lead);
  }

  private isDoneAtFarPoint(movement: Movement): boolean {
    const { travelAtDepth, deepestAt, lookedRight } = movement;
    if (this.profile.lowersFor) return travelAtDepth >= 1 && lookedRight;
    const arrived = travelAtDepth >= LET_GO.travel && deepestAt - this.stanceSince >= LET_GO.afterMs;
    return this.profile.mayLetGo === true && arrived && lookedRight && movement.shown;
  }

  private unfinished(movement: Movement): Try | null {
    const isTry = movement.journey.share >= SHALLOW_TRAVEL && movement.lookedRight;
    return isTry && this.readAt - movement.startedAt >= SHORTEST_REP_MS
      ? { movement, missedFor: 'lockout' }
      : null;
  }

  /** Null when the movement was not a try at this exercise. */
  private finish(movement: Movement, body: Sighting, t: number): Try | null {
    if (t - movement.startedAt < (this.profile.shortestMs ?? SHORTEST_REP_MS)) return null;
    const { deepEnough, journey, lookedRight } = movement;
    const isFull = (deepEnough && journey.share >= 1) || this.isDoneAtFarPoint(movement);
    if (isFull && lookedRight && movement.shown) {
      this.lastTrySpot = spotOf(body);
      return { movement, missedFor: null };
    }
    if (isFull) return this.missed(movement, 'posture', body, NEAR_LAST_TRY);
    if (!lookedRight) return null;
    if (movement.hidesFarPoint(t)) return this.missed(movement, 'unseen', body, ON_THE_SPOT);
    return journey.share < SHALLOW_TRAVEL ? null : this.missed(movement, 'depth', body, ON_THE_SPOT);
  }

  private missed(
    movement: Movement,
    missedFor: Miss,
    body: Sighting,
    leeway: typeof ON_THE_SPOT,
  ): Try | null {
    const spot = spotOf(body);
    if (!isWithin(movement.origin.spot, spot, leeway)) return null;
    const isNearLast = isWithin(this.lastTrySpot ?? spot, spot, NEAR_LAST_TRY);
    this.lastTrySpot = spot;
    return isNearLast ? { movement, missedFor } : null;
  }
}
