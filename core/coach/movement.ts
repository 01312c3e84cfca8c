import type { RepRecord } from '../contract/rep';
import type { RepProfile } from '../exercises/profiles/types';
import { meets } from './conditions';
import type { Lead } from './lead';
import { SideVote } from './sides';
import type { Sighting } from './sighting';
import { Tally } from './tally';
import { Journey, type Origin } from './travel';
import type { Variants, VariantVote } from './variants';

const STALLED_WITHIN_DEG = 5;
/** Staying this near the deepest angle is the pause at the far point. */
const PAUSE_WITHIN_DEG = 6;
/** A gap this long can hide a far point. No frame stands for more time than this. */
const BLIND_MS = 400;
/** A quick rep turns at the top in less. */
const BLIND_AT_TOP_MS = 300;

/** One departure from the start pose, summed up as it happens so that no frame is kept. */
export class Movement {
  deepest = Infinity;
  deepestAt = 0;
  /** The straightest angle since the bottom threshold was passed, in two frames running: one may be a slip. */
  rebound = -Infinity;
  /** How long the athlete has stopped for on the way back. */
  stalledMs = 0;
  /** The most travel that it showed while deep enough, in shares of what a rep needs. */
  travelAtDepth = 0;
  /** Sight was lost while the athlete was most of the way back, so they may have got there unseen. */
  hidesTop = false;
  /** Whether it has shown what tells this exercise from its neighbours. */
  shown = false;
  readonly journey: Journey;
  readonly tallies: Tally[];
  readonly variant: VariantVote;
  readonly side: SideVote;
  private stalledAt = 0;
  private lastAngle = 0;
  private lastAt: number;
  /** The time with no reading just before and just after the deepest one. */
  private gapBeforeMs = 0;
  private gapAfterMs = NaN;
  private readonly pause = { angle: Infinity, from: 0, to: 0 };
  /** Time near the far point that looked like this exercise, less the time that did not. */
  private likeness = 0;
  private reached = false;

  constructor(
    readonly profile: RepProfile,
    variants: Variants,
    readonly origin: Origin,
    readonly startedAt: number,
    readonly startAngle: number,
    lead?: Lead,
  ) {
    this.journey = new Journey(origin);
    this.tallies = variants.rules.map(
      (rule) => lead?.tallies.find((tally) => tally.rule === rule) ?? new Tally(rule),
    );
    this.side = lead?.side ?? new SideVote(profile.side);
    this.variant = variants.newVote();
    this.lastAt = startedAt;
  }

  get lookedRight(): boolean {
    return this.likeness >= 0;
  }

  get deepEnough(): boolean {
    return this.reached && this.deepest < this.profile.bottom;
  }

  /** When it last went clearly deeper. */
  get arrivedAt(): number {
    return this.pause.from;
  }

  /** Whether it was well on its way and may have gone deeper while nothing was seen. */
  hidesFarPoint(t: number): boolean {
    const afterMs = Number.isNaN(this.gapAfterMs) ? t - this.lastAt : this.gapAfterMs;
    const { top, bottom } = this.profile;
    return this.deepest < top - (top - bottom) / 4 && Math.max(this.gapBeforeMs, afterMs) >= BLIND_MS;
  }

  tempo(endedAt: number): NonNullable<RepRecord['tempo']> {
    const from = Math.round(this.pause.from);
    const to = Math.round(this.pause.to);
    return { outMs: from - Math.round(this.startedAt), pauseMs: to - from, backMs: Math.round(endedAt) - to };
  }

  add(body: Sighting, angle: number, t: number): void {
    const { top, bottom, atFarPoint } = this.profile;
    const elapsedMs = Math.min(t - this.lastAt, BLIND_MS);
    const pastHalfway = angle < (top + bottom) / 2;
    if (this.deepEnough) this.rebound = Math.max(this.rebound, Math.min(angle, this.lastAngle));
    const nearTop = Math.max(angle, this.lastAngle) > (top + bottom) / 2;
    this.hidesTop ||= this.deepEnough && nearTop && t - this.lastAt >= BLIND_AT_TOP_MS;
    this.noteDepth(angle, t);
    this.lastAngle = angle;
    this.lastAt = t;
    const onWayBack = this.deepEnough && angle > bottom + (top - bottom) / 4;
    if (!onWayBack || Math.abs(angle - this.stalledAt) > STALLED_WITHIN_DEG) {
      this.stalledAt = angle;
      this.stalledMs = 0;
    } else {
      this.stalledMs += elapsedMs;
    }
    if (pastHalfway) {
      this.journey.add(body);
      this.likeness += meets(body, atFarPoint) ? elapsedMs : -elapsedMs;
      if (!this.profile.setsOff) this.side.add(body);
      this.shown ||= meets(body, this.profile.shows);
      this.reached ||= meets(body, this.profile.reaches);
    }
    if (angle < bottom) this.travelAtDepth = Math.max(this.travelAtDepth, this.journey.share);
    this.variant.add(body, pastHalfway ? 'far-point' : 'start');
    for (const tally of this.tallies)
      if (!tally.rule.inStartPose) tally.add(body, t, elapsedMs, angle < bottom);
  }

  private noteDepth(angle: number, t: number): void {
    const { pause } = this;
    if (angle < this.deepest) {
      this.deepest = angle;
      this.deepestAt = t;
      this.gapBeforeMs = t - this.lastAt;
      this.gapAfterMs = NaN;
    } else if (Number.isNaN(this.gapAfterMs)) {
      this.gapAfterMs = t - this.lastAt;
    }
    if (angle < pause.angle - PAUSE_WITHIN_DEG) {
      pause.angle = angle;
      pause.from = t;
    }
    if (angle < this.deepest + PAUSE_WITHIN_DEG) pause.to = t;
  }
}
