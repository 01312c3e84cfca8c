import { lerp } from '../body/vector';
import type { Alternation, RepProfile } from '../exercises/profiles/types';
import { stanceOf } from './conditions';
import type { Counter, Gauge, Try } from './counter';
import { gaugeFor } from './gauge';
import { MEASURES } from './measures';
import { Movement } from './movement';
import type { Sighting } from './sighting';
import { isWithin, spotOf } from './spot';
import { Origin } from './travel';
import type { Variants } from './variants';

/** Four steps a second are 250 ms apart, less a frame's jitter. */
const SHORTEST_STEP_MS = 160;
/** A leg that stays up this long is being stretched. */
const LONGEST_STEP_MS = 2500;
/** A peak this soon after the last, as a share of the usual time, is the same step with the legs misread. */
const ECHO_SHARE = 0.55;
const SLOW_STEP_MS = 600;
/** A runner covers more ground than this in a step. */
const ON_THE_SPOT = { metres: 0.35, zoom: 1.3 };
const POSTURE_GRACE_MS = 400;
/** The legs can pass between two frames only if the gap is this share of the step. Else the model swapped them. */
const PASS_SHARE = 1 / 6;

/**
 * Counts alternating work by the peaks of a signal that is the same for either leg, so it does not matter
 * which the model takes for which. Quick steps overlap and never reach a start pose, so a step is measured
 * from the valley before it.
 */
export class StepCounter implements Counter {
  readonly stalled = null;
  progress = 0;
  inPosition = false;
  inStartPose = false;
  private readonly gauge: Gauge;
  private readonly origin: Origin;
  private step: Movement | null = null;
  /** The straightest angle since the last step. */
  private valley = -Infinity;
  private lead = 0;
  private readAt = -Infinity;
  private countedAt = -Infinity;
  private endedAt = -Infinity;
  private periodMs = 0;
  /** A first step, which counts once a second shows that it was not the athlete getting into place. */
  private first: Try | null = null;

  constructor(
    private readonly profile: RepProfile,
    private readonly alternation: Alternation,
    private readonly variants: Variants,
  ) {
    this.gauge = gaugeFor(profile);
    this.origin = new Origin(profile);
  }

  push(body: Sighting, t: number): Try | null {
    this.miss(t);
    this.inStartPose = false;
    if (!stanceOf(body, this.profile.stances)) return null;
    if (!this.inPosition) this.gauge.calibrate(body);
    const gapMs = t - this.readAt;
    const angle = this.gauge.read(body, gapMs);
    if (Number.isNaN(angle)) return null;
    const { top, bottom } = this.profile;
    this.inPosition = true;
    this.readAt = t;
    this.inStartPose = angle > top;
    this.progress = Math.max(0, (180 - angle) / (180 - bottom));

    const passed = this.legsPassed(body, t, gapMs);
    const { step } = this;
    const isOver = step && (passed || angle > step.deepest + this.alternation.swing);
    const ended = isOver ? this.end(step, body, t) : null;
    if (passed || (!this.step && (angle >= this.valley || t - this.origin.t > SLOW_STEP_MS))) {
      this.valley = passed ? 180 : angle;
      this.origin.mark(body, passed ? t - gapMs / 2 : t);
    }
    if (angle < this.valley - this.alternation.swing) {
      this.step ??= new Movement(this.profile, this.variants, this.origin, this.origin.t, this.valley);
    }
    this.step?.add(body, angle, t);
    const { first } = this;
    if (ended || !first || !this.step || !this.isStep(this.step, t)) return ended;
    this.first = null;
    return t - this.countedAt < LONGEST_STEP_MS ? first : null;
  }

  miss(t: number): null {
    if (t - this.readAt <= POSTURE_GRACE_MS) return null;
    this.inPosition = false;
    this.step = this.first = null;
    this.valley = -Infinity;
    this.progress = 0;
    return null;
  }

  private legsPassed(body: Sighting, t: number, gapMs: number): boolean {
    const { lead } = this.alternation;
    if (!lead) return false;
    const before = this.lead;
    this.lead = Math.sign(MEASURES[lead](body));
    const stepMs = t - this.origin.t;
    if (this.lead * before >= 0) return false;
    if (!this.step) return true;
    const wasOnWayBack = this.step.deepestAt < t - gapMs - 1 || gapMs >= SHORTEST_STEP_MS / 2;
    return wasOnWayBack && stepMs >= SHORTEST_STEP_MS && gapMs >= PASS_SHARE * stepMs;
  }

  private end(step: Movement, body: Sighting, t: number): Try | null {
    this.step = null;
    this.valley = -Infinity;
    if (!isWithin(step.origin.spot, spotOf(body), ON_THE_SPOT)) return null;
    const isFirst = t - this.countedAt >= LONGEST_STEP_MS;
    if (!this.isStep(step, t)) {
      const isShallow = step.deepest < this.profile.top && step.deepest >= this.profile.bottom;
      const isInStep = !isFirst && !this.first && t - this.countedAt >= this.periodMs * ECHO_SHARE;
      return isShallow && isInStep ? { movement: step, missedFor: 'depth' } : null;
    }
    const isEcho = t - this.countedAt < ECHO_SHARE * this.periodMs;
    // Echoes shorten the period too, so a real change of pace is soon followed.
    this.periodMs = isFirst ? 0 : lerp(this.periodMs, Math.min(t - this.endedAt, SLOW_STEP_MS), 0.3);
    this.endedAt = t;
    if (isEcho && !isFirst) return null;
    this.countedAt = t;
    const ended = { movement: step, missedFor: null };
    this.first = isFirst ? ended : null;
    return isFirst ? null : ended;
  }

  private isStep(step: Movement, t: number): boolean {
    return step.deepEnough && step.journey.share >= 1 && t - step.startedAt < LONGEST_STEP_MS;
  }
}
