import type { RepRecord } from '../contract/rep';
import { SET_LIMITS } from '../contract/workout';
import type { RepProfile } from '../exercises/profiles/types';
import type { Activity } from './activity';
import { Corrections } from './corrections';
import type { FaultId } from './faults';

import { type Rep, RepCounter } from './repCounter';
import type { Finding } from './scoring';
import type { Sighting } from './sighting';
import type { Cue, SetResult } from './types';

const REPS_BETWEEN_CORRECTIONS = 3;
const CLEAN_REPS_TO_BE_FIXED = 2;
const FAULT_SHOWN_MS = 3000;
/** Reaching this much further into a rep is work, so that a very slow rep does not end the set. */
const PROGRESS_STEP = 0.25;
const UNDER_WAY = 0.7;

function recordOf({ durationMs, missed, score, depth, findings }: Rep, t: number): RepRecord {
  return {
    atMs: Math.round(t),
    durationMs,
    counted: !missed,
    score,
    depth,
    faults: findings.map(({ fault }) => fault),
  };
}

/** Keeps the count, the log and the score of a set of reps. */
export class RepSet implements Activity {
  readonly holdMs = 0;
  readonly holding = false;
  readonly judged = new Set<FaultId>();
  reps = 0;
  workedAt = -Infinity;
  finding: Finding | null = null;
  private readonly counter: RepCounter;
  private readonly corrections = new Corrections(REPS_BETWEEN_CORRECTIONS, CLEAN_REPS_TO_BE_FIXED);
  private readonly log: RepRecord[] = [];
  /** A rep that stopped short of the start pose. It is listed as a miss unless the athlete goes on. */
  private unfinished: RepRecord | null = null;
  private scoreSum = 0;
  private foundAt = 0;
  private lastProgress = 0;

  constructor(profile: RepProfile) {
    this.counter = new RepCounter(profile);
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

  get formScore(): number | null {
    const listed = this.log.length + (this.unfinished ? 1 : 0);
    return listed > 0 ? Math.round((this.scoreSum + (this.unfinished?.score ?? 0)) / listed) : null;
  }

  push(body: Sighting, t: number, cues: Cue[]): void {
    const rep = this.counter.push(body, t);
    const stalled = this.unfinished ? null : this.counter.stalled;
    if (rep) this.record(rep, t, cues);
    else if (stalled) this.urgeOn(stalled, t, cues);
    else if (t - this.foundAt > FAULT_SHOWN_MS) this.finding = null;
    const { progress, lastProgress } = this;
    if (Math.abs(progress - lastProgress) < PROGRESS_STEP) return;
    if (progress > UNDER_WAY) this.workedAt = t;
    this.lastProgress = progress;
  }

  miss(): void {
    // A frame without the needed joints is ignored: the rep goes on when they are back.
  }

  details(): Pick<SetResult, 'repLog' | 'holdFaults'> {
    return { repLog: this.log.concat(this.unfinished ?? []), holdFaults: [] };
  }

  private urgeOn(rep: Rep, t: number, cues: Cue[]): void {
    this.unfinished = recordOf(rep, t);
    this.finding = rep.missed;
    this.foundAt = t;
    cues.push({ kind: 'correction', fault: 'lockout' });
  }

  private record(rep: Rep, t: number, cues: Cue[]): void {
    const { missed, findings, borderline, judged } = rep;
    const record = recordOf(rep, t);
    // A wrong correction is worse than none, so a borderline fault is spoken only once it repeats.
    const unproven = borderline.filter((fault) => !this.log.at(-1)?.faults.includes(fault));
    this.unfinished = null;
    // Misses stop being listed at the limit, so that the log always has room for every counted rep.
    if (!missed || this.log.length - this.reps < SET_LIMITS.reps - 1) {
      this.log.push(record);
      this.scoreSum += record.score;
    }
    for (const fault of judged) this.judged.add(fault);
    this.finding = findings[0] ?? null;
    this.workedAt = this.foundAt = t;
    if (missed) {
      cues.push({ kind: 'no-rep', fault: missed.fault });
      this.corrections.said(this.reps, missed.fault);
      return;
    }
    this.reps++;
    cues.push({ kind: 'count', reps: this.reps });
    const advice = this.corrections.next(this.reps, record.faults, judged, unproven);
    if (advice) cues.push(advice);
  }
}
