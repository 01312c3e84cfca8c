import type { RepRecord } from '../contract/rep';
import { SET_LIMITS } from '../contract/workout';
import type { VariantId } from '../exercises/ids';
import type { RepProfile } from '../exercises/profiles/types';
import type { Activity } from './activity';
import { Corrections } from './corrections';
import type { Counter, Try } from './counter';
import type { FaultId } from './faults';
import { JumpCounter } from './jumpCounter';
import { RepCounter } from './repCounter';
import type { Finding } from './scoring';
import type { Sighting } from './sighting';
import { StepCounter } from './stepCounter';
import type { CoachOptions, Cue, SetResult } from './types';
import { Variants } from './variants';
import { isScored, type Verdict, verdictOn } from './verdict';

const REPS_BETWEEN_CORRECTIONS = 3;
const CLEAN_REPS_TO_BE_FIXED = 2;
/** Quick steps are corrected no more often in time than other reps. */
const STEPS_FOR_A_REP = 5;
const FAULT_SHOWN_MS = 3000;
/** Reaching this much further into a rep is work, so that a very slow rep does not end the set. */
const PROGRESS_STEP = 0.25;
const UNDER_WAY = 0.7;

function counterFor(profile: RepProfile, variants: Variants): Counter {
  if (profile.alternates) return new StepCounter(profile, profile.alternates, variants);
  return profile.thenJumps
    ? new JumpCounter(profile, profile.thenJumps, variants)
    : new RepCounter(profile, variants);
}

/** Keeps the count, the log and the score of a set of reps. */
export class RepSet implements Activity {
  readonly holdMs = 0;
  readonly holding = false;
  readonly judged = new Set<FaultId>();
  reps = 0;
  workedAt = -Infinity;
  finding: Finding | null = null;
  private readonly counter: Counter;
  private readonly variants: Variants;
  private readonly corrections: Corrections;
  private readonly log: RepRecord[] = [];
  /** A rep that stopped short of the start pose. It is listed as a miss unless the athlete goes on. */
  private unfinished: RepRecord | null = null;
  private judging = true;
  private scored = 0;
  private scoreSum = 0;
  private foundAt = 0;
  private lastProgress = 0;

  constructor(profile: RepProfile, options: CoachOptions) {
    this.variants = new Variants(options);
    this.counter = counterFor(profile, this.variants);
    const pace = profile.alternates ? STEPS_FOR_A_REP : 1;
    this.corrections = new Corrections(pace * REPS_BETWEEN_CORRECTIONS, pace * CLEAN_REPS_TO_BE_FIXED);
  }

  get inPosition(): boolean {
    return this.counter.inPosition;
  }

  get inStartPose(): boolean {
    return this.counter.inStartPose;
  }

  get progress(): number {
    return this.counter.progress;
  }

  get variant(): VariantId {
    return this.variants.ofSet;
  }

  get formScore(): number | null {
    const scored = this.scored + (this.unfinished ? 1 : 0);
    if (!this.judging || scored === 0) return null;
    return Math.round((this.scoreSum + (this.unfinished?.score ?? 0)) / scored);
  }

  push(body: Sighting, t: number, cues: Cue[]): void {
    const ended = this.counter.push(body, t);
    const stalled = this.unfinished ? null : this.counter.stalled;
    if (ended) this.record(ended, t, cues);
    else if (stalled) this.urgeOn(stalled, t, cues);
    else if (t - this.foundAt > FAULT_SHOWN_MS) this.finding = null;
    const progress = Math.min(1, this.progress);
    if (Math.abs(progress - this.lastProgress) < PROGRESS_STEP) return;
    if (progress > UNDER_WAY) this.workedAt = t;
    this.lastProgress = progress;
  }

  miss(t: number, cues: Cue[]): void {
    const ended = this.counter.miss(t);
    if (ended) this.record(ended, t, cues);
  }

  stopJudging(): void {
    this.judging = false;
  }

  details(): Pick<SetResult, 'repLog' | 'holdFaults'> {
    const repLog = this.log.concat(this.unfinished ?? []);
    const unjudged = ({ measurements: _measurements, ...rep }: RepRecord): RepRecord => ({
      ...rep,
      score: 0,
      faults: [],
    });
    return { repLog: this.judging ? repLog : repLog.map(unjudged), holdFaults: [] };
  }

  private judge({ movement, missedFor }: Try, t: number): Verdict {
    const { variants, judging } = this;
    const variant = variants.ofRep(movement.variant.isEasier);
    // A slow device misses the far point of good reps.
    const reason = missedFor === 'depth' && !judging ? 'unseen' : missedFor;
    const refusal = variants.allows(variant) ? null : 'variant';
    return verdictOn(movement, t, reason ?? refusal, judging ? variants.rulesOf(variant) : null);
  }

  private urgeOn(stalled: Try, t: number, cues: Cue[]): void {
    const { record, findings } = this.judge(stalled, t);
    this.unfinished = record;
    this.finding = findings[0] ?? null;
    this.foundAt = t;
    cues.push({ kind: 'correction', fault: 'lockout' });
  }

  private list(record: RepRecord): void {
    this.unfinished = null;
    // Misses stop being listed at the limit, so that the log always has room for every counted rep.
    if (!record.counted && this.log.length - this.reps >= SET_LIMITS.reps - 1) return;
    this.log.push(record);
    if (!isScored(record)) return;
    this.scored++;
    this.scoreSum += record.score;
  }

  private record(ended: Try, t: number, cues: Cue[]): void {
    const { record, findings, judged } = this.judge(ended, t);
    this.list(record);
    for (const fault of judged) this.judged.add(fault);
    this.finding = findings[0] ?? null;
    this.workedAt = this.foundAt = t;
    if (record.missedFor) {
      cues.push({ kind: 'no-rep', reason: record.missedFor });
      if (record.missedFor === 'variant') this.variants.refuse();
      if (this.finding) this.corrections.said(this.reps, this.finding.fault);
      return;
    }
    this.reps++;
    cues.push({ kind: 'count', reps: this.reps });
    const { announced } = this.variants;
    this.variants.count(ended.movement.variant.isEasier);
    if (this.variants.announced !== announced) {
      cues.push({ kind: 'variant', variant: this.variant });
      return;
    }
    const advice = this.corrections.next(this.reps, record.faults, judged);
    if (advice) cues.push(advice);
  }
}
