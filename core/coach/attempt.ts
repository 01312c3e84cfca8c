import type { RepProfile, Rule } from '../exercises/profiles/types';
import { meets } from './conditions';
import { follow } from './geometry';

import { readRule } from './scoring';
import type { Sighting } from './sighting';
import { Journey, type Origin } from './travel';

/** Smooths what a rule reads, so that one bad frame is no fault. */
const RULE_LAG_MS = 80;
/** A rule is judged only when the view showed it for this share of the rep. */
const LEAST_SEEN_SHARE = 0.5;
const STALLED_WITHIN_DEG = 5;

/** What one rule has read during a rep. */
class Tally {
  private value = NaN;
  private lowest = Infinity;
  private highest = -Infinity;
  private sum = 0;
  private seen = 0;
  private frames = 0;

  constructor(readonly rule: Rule) {}

  add(body: Sighting, elapsedMs: number, nearFarPoint: boolean): void {
    if (!nearFarPoint && !this.rule.throughout) return;
    this.frames++;
    const value = readRule(this.rule, body);
    if (!Number.isFinite(value)) return;
    this.value = follow(this.value, value, elapsedMs, RULE_LAG_MS);
    this.lowest = Math.min(this.lowest, this.value);
    this.highest = Math.max(this.highest, this.value);
    this.sum += value;
    this.seen++;
  }

  /** NaN when the rule could not be judged. */
  result(): number {
    if (this.seen === 0 || this.seen < this.frames * LEAST_SEEN_SHARE) return NaN;
    const { of } = this.rule;
    if (of === 'range') return this.highest - this.lowest;
    return of === 'lowest' || of === 'highest' ? this[of] : this.sum / this.seen;
  }
}

/** One departure from the start pose, summed up as it happens so that no frame is kept. */
export class Attempt {
  deepest = Infinity;
  /** The straightest angle since the bottom threshold was passed, in two frames running: one may be a slip. */
  rebound = -Infinity;
  readonly journey: Journey;

  /** How long the athlete has stopped for on the way back. */
  stalledMs = 0;
  readonly tallies: Tally[];
  private stalledAt = 0;
  private lastAngle = 0;
  /** Frames near the far point that looked like this exercise, less those that did not. */
  private likeness = 0;

  constructor(
    private readonly profile: RepProfile,
    origin: Origin,
    readonly startedAt: number,
    readonly startAngle: number,
  ) {
    this.journey = new Journey(origin);
    this.tallies = profile.rules.map((rule) => new Tally(rule));
  }

  get lookedRight(): boolean {
    return this.likeness >= 0;
  }

  get deepEnough(): boolean {
    return this.deepest < this.profile.bottom;
  }

  add(body: Sighting, angle: number, elapsedMs: number): void {
    const { top, bottom, atFarPoint } = this.profile;
    const pastHalfway = angle < (top + bottom) / 2;
    if (this.deepEnough) this.rebound = Math.max(this.rebound, Math.min(angle, this.lastAngle));
    this.lastAngle = angle;
    this.deepest = Math.min(this.deepest, angle);
    const onWayBack = this.deepEnough && angle > bottom + (top - bottom) / 4;
    if (!onWayBack || Math.abs(angle - this.stalledAt) > STALLED_WITHIN_DEG) {
      this.stalledAt = angle;
      this.stalledMs = 0;
    } else {
      this.stalledMs += elapsedMs;
    }
    if (pastHalfway) {
      this.journey.add(body);
      this.likeness += meets(body, atFarPoint) ? 1 : -1;
    }
    for (const tally of this.tallies) tally.add(body, elapsedMs, angle < bottom);
  }
}
