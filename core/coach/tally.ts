import type { Rule } from '../exercises/profiles/types';
import { follow } from './geometry';
import { readRule } from './scoring';
import { SideVote } from './sides';
import type { Sighting } from './sighting';

/** Smooths what a rule reads, so that one bad frame is no fault. */
const RULE_LAG_MS = 80;
/** A rule is judged only when the view showed it for this share of the rep. */
const LEAST_SEEN_SHARE = 0.5;

/** What one rule has read during a rep. */
export class Tally {
  readonly side: SideVote;
  private value = NaN;
  private lowest = Infinity;
  private highest = -Infinity;
  private lowestAt = 0;
  private highestAt = 0;
  private sum = 0;
  private seenMs = 0;
  private allMs = 0;
  private waitedMs = 0;

  constructor(readonly rule: Rule) {
    this.side = new SideVote(rule.side);
  }

  /** The moment that shows the result best. */
  get worstAt(): number {
    const { of, limit, worst } = this.rule;
    return of === 'lowest' || (of !== 'highest' && worst < limit) ? this.lowestAt : this.highestAt;
  }

  add(body: Sighting, t: number, elapsedMs: number, nearFarPoint: boolean): void {
    if (!nearFarPoint && !this.rule.throughout) return;
    this.waitedMs += elapsedMs;
    if (this.waitedMs < (this.rule.afterMs ?? 0)) return;
    this.allMs += elapsedMs;
    const value = readRule(this.rule, body);
    if (!Number.isFinite(value)) return;
    this.value = follow(this.value, value, elapsedMs, RULE_LAG_MS);
    if (this.value < this.lowest) {
      this.lowest = this.value;
      this.lowestAt = t;
    }
    if (this.value > this.highest) {
      this.highest = this.value;
      this.highestAt = t;
    }
    this.sum += value * elapsedMs;
    this.seenMs += elapsedMs;
    this.side.add(body);
  }

  /** NaN when the rule could not be judged. */
  result(): number {
    if (this.seenMs === 0 || this.seenMs < this.allMs * LEAST_SEEN_SHARE) return NaN;
    const { of } = this.rule;
    if (of === 'range') return this.highest - this.lowest;
    return of === 'lowest' || of === 'highest' ? this[of] : this.sum / this.seenMs;
  }
}
