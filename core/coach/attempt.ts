import type { RepProfile, Rule, Travel } from '../exercises/profiles/types';
import { meets } from './conditions';
import { follow } from './geometry';
import { MEASURES } from './measures';
import { readRule } from './scoring';
import { Pair, type Sighting } from './sighting';

/** Smooths what a rule reads, so that one bad frame is no fault. */
const RULE_LAG_MS = 80;
/** A rule is judged only when the view showed it for this share of the rep. */
const LEAST_SEEN_SHARE = 0.5;
/** An athlete who grows or shrinks by this much in a rep is walking. */
const MOST_ZOOM = 1.5;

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
    if (!nearFarPoint && (this.rule.of ?? 'far-point') === 'far-point') return;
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

/** Where the body was when it last was in the start pose. */
export class Origin {
  t = 0;
  private pixelsPerMetre = 0;
  private readonly moving: number[] = [];
  private readonly planted: number[] = [];

  constructor(private readonly travel: readonly Travel[]) {}

  mark(body: Sighting, t: number): void {
    this.t = t;
    this.pixelsPerMetre = body.pixelsPerMetre;
    this.travel.forEach((way, i) => {
      this.moving[i] = 'measure' in way ? MEASURES[way.measure](body) : body.middle(Pair[way.joint], 'py');
      this.planted[i] = 'planted' in way && way.planted ? body.middle(Pair[way.planted], 'py') : NaN;
    });
  }

  /** How far the body has come, as a share of what a rep needs. */
  travelled(body: Sighting): number {
    const zoom = body.pixelsPerMetre / this.pixelsPerMetre;
    if (zoom > MOST_ZOOM || zoom < 1 / MOST_ZOOM) return 0;
    let most = 0;
    this.travel.forEach((way, i) => {
      const share = this.shareOf(way, body, this.moving[i] ?? NaN, this.planted[i] ?? NaN);
      if (share > most) most = share;
    });
    return most;
  }

  private shareOf(way: Travel, body: Sighting, moving: number, planted: number): number {
    if ('measure' in way) return (MEASURES[way.measure](body) - moving) / way.grows;
    const needed = way.rises * this.pixelsPerMetre;
    const share = (moving - body.middle(Pair[way.joint], 'py')) / needed;
    if (!way.planted) return share;
    const slip = (planted - body.middle(Pair[way.planted], 'py')) / needed;
    return -slip > share ? 0 : share;
  }
}

/** One departure from the start pose, summed up as it happens so that no frame is kept. */
export class Attempt {
  deepest = Infinity;
  /** The straightest angle since the bottom threshold was passed. */
  rebound = -Infinity;
  travelled = 0;
  lookedRight = false;
  readonly tallies: Tally[];

  constructor(
    private readonly profile: RepProfile,
    private readonly origin: Origin,
    readonly startedAt: number,
    readonly startAngle: number,
  ) {
    this.tallies = profile.rules.map((rule) => new Tally(rule));
  }

  get deepEnough(): boolean {
    return this.deepest < this.profile.bottom;
  }

  add(body: Sighting, angle: number, elapsedMs: number): void {
    const { top, bottom, atFarPoint } = this.profile;
    const pastHalfway = angle < (top + bottom) / 2;
    if (this.deepEnough) this.rebound = Math.max(this.rebound, angle);
    this.deepest = Math.min(this.deepest, angle);
    if (pastHalfway) {
      this.travelled = Math.max(this.travelled, this.origin.travelled(body));
      this.lookedRight ||= meets(body, atFarPoint);
    }
    for (const tally of this.tallies) tally.add(body, elapsedMs, angle < bottom);
  }
}
