import { clamp } from '../body/vector';
import type { RepProfile, Stance } from '../exercises/profiles/types';
import { Attempt } from './attempt';
import { meets, stanceOf } from './conditions';
import type { FaultId } from './faults';
import { type Gauge, gaugeFor } from './gauge';
import { deduction, type Finding, findingOf, isBorderline, type Limit } from './scoring';
import type { Sighting } from './sighting';
import { Origin } from './travel';

/** The wrong posture for this long ends the rep. Anything shorter is the model's slip. */
const POSTURE_GRACE_MS = 350;
const LONGEST_GAP_MS = 3000;
const STALLED_MS = 800;
const SHORTEST_REP_MS = 200;
const LONGEST_REP_MS = 30_000;
/** An attempt that fell short needs only this share of a rep's travel to be announced. */
const SHALLOW_TRAVEL = 0.4;
const MISSED_POINTS = 50;

export interface Rep {
  readonly durationMs: number;
  /** Why it did not count, or null when it did. */
  readonly missed: Finding | null;
  readonly score: number;
  readonly depth: number;
  /** The most important first. */
  readonly findings: readonly Finding[];
  /** The faults that were only just past their limits. */
  readonly borderline: readonly FaultId[];
  readonly judged: readonly FaultId[];
}

/** Follows the tracked angle from the top threshold to the bottom one and back. */
export class RepCounter {
  /** 0 at the start pose and 1 at the bottom threshold. */
  progress = 0;
  inStartPose = false;
  private readonly gauge: Gauge;
  private readonly origin: Origin;
  private stance: Stance | undefined;
  private attempt: Attempt | null = null;
  /** The straightest angle since the last attempt. */
  private straightest = 0;
  private readAt = -Infinity;
  private wrongSince = Infinity;

  constructor(private readonly profile: RepProfile) {
    this.gauge = gaugeFor(profile);
    this.origin = new Origin(profile.travel);
  }

  get inPosition(): boolean {
    return this.stance !== undefined;
  }

  /** The rep under way, as a miss, when the athlete has stopped just short of its end. */
  get stalled(): Rep | null {
    const { attempt } = this;
    return attempt && attempt.stalledMs >= STALLED_MS ? this.judge(attempt, this.readAt, 'lockout') : null;
  }

  /** Forgets the rep under way and the start pose. */
  reset(): void {
    this.stance = undefined;
    this.attempt = null;
    this.inStartPose = false;
    this.progress = this.straightest = 0;
    this.wrongSince = Infinity;
  }

  /** The attempt that this frame ends, if any. */
  push(body: Sighting, t: number): Rep | null {
    const stale = t - this.readAt > LONGEST_GAP_MS || t - this.origin.t > LONGEST_REP_MS;
    if (stale || t - this.wrongSince > POSTURE_GRACE_MS) this.reset();
    const stance = this.stance ?? this.takeStance(body, t);
    if (!stance) return null;
    if (!meets(body, stance.always)) {
      this.attempt?.journey.add(body);
      return this.doubt(t);
    }

    const elapsedMs = t - this.readAt;
    const angle = this.gauge.read(body, elapsedMs);
    if (Number.isNaN(angle)) return null;
    this.readAt = t;
    this.progress = clamp((180 - angle) / (180 - this.profile.bottom), 0, 1);
    this.inStartPose = angle > this.profile.top && meets(body, stance.atStart);
    if (angle > this.profile.top && !this.inStartPose && !this.attempt) return this.doubt(t);
    this.wrongSince = Infinity;
    return this.inStartPose ? this.atTop(body, angle, t) : this.underWay(body, angle, t, elapsedMs);
  }

  private takeStance(body: Sighting, t: number): Stance | undefined {
    const stance = stanceOf(body, this.profile.stances);
    if (!stance || !this.gauge.calibrate(body)) return undefined;
    this.readAt = t;
    this.origin.mark(body, t);
    return (this.stance = stance);
  }

  private doubt(t: number): null {
    this.wrongSince = Math.min(this.wrongSince, t);
    this.inStartPose = false;
    return null;
  }

  private atTop(body: Sighting, angle: number, t: number): Rep | null {
    const { attempt } = this;
    const rep =
      attempt && this.origin.isNear(body)
        ? this.judge(attempt, t, attempt.deepEnough && attempt.journey.share >= 1 ? null : 'depth')
        : null;
    this.attempt = null;
    this.straightest = rep ? angle : Math.max(this.straightest, angle);
    this.origin.mark(body, t);
    return rep;
  }

  private underWay(body: Sighting, angle: number, t: number, elapsedMs: number): Rep | null {
    const { profile, origin } = this;
    let rep: Rep | null = null;
    if (this.attempt && angle < profile.bottom && this.attempt.rebound > (profile.top + profile.bottom) / 2) {
      rep = this.judge(this.attempt, t, 'lockout');
      if (rep) this.attempt = new Attempt(profile, origin, t, this.attempt.rebound);
    }
    this.attempt ??= new Attempt(profile, origin, origin.t, this.straightest);
    this.attempt.add(body, angle, elapsedMs);
    return rep;
  }

  /** Null when the movement was not a try at this exercise. */
  private judge(attempt: Attempt, t: number, missedFor: 'depth' | 'lockout' | null): Rep | null {
    const durationMs = t - attempt.startedAt;

    if (attempt.journey.share < SHALLOW_TRAVEL || !attempt.lookedRight || durationMs < SHORTEST_REP_MS)
      return null;

    const { top, bottom, full, lockout = 0, marks } = this.profile;
    const readings: [Limit, number][] = [
      ...attempt.tallies.map((tally): [Limit, number] => [tally.rule, tally.result()]),
      [{ fault: 'depth', limit: full, worst: bottom, points: 25, marks }, attempt.deepest],
      [{ fault: 'lockout', limit: lockout, worst: top, points: 15, marks }, lockout ? attempt.startAngle : 0],
    ];
    const missed = missedFor && findingOf(missedFor, marks);
    const findings = missed ? [missed] : [];
    const borderline: FaultId[] = [];
    let score = missed ? 100 - MISSED_POINTS : 100;
    for (const [rule, value] of readings) {
      const points = rule.fault === missedFor ? 0 : deduction(rule, value);
      if (points > 0) findings.push(findingOf(rule.fault, rule.marks));
      if (points > 0 && isBorderline(rule, value)) borderline.push(rule.fault);
      score -= points;
    }
    return {
      durationMs: Math.round(durationMs),
      missed,
      score: Math.max(0, Math.round(score)),
      depth: Math.min(100, Math.round((100 * (180 - attempt.deepest)) / (180 - full))),
      findings,
      borderline,
      judged: readings.filter(([, value]) => !Number.isNaN(value)).map(([rule]) => rule.fault),
    };
  }
}
