import type { VariantId } from '../exercises/ids';
import type { HoldProfile } from '../exercises/profiles/types';
import type { Activity } from './activity';
import { stanceOf } from './conditions';
import { Corrections } from './corrections';
import type { FaultId } from './faults';
import { follow } from './geometry';
import { HoldLog, Watch } from './holdLog';
import type { Finding } from './scoring';
import { Pair, type Sighting } from './sighting';
import type { Cue, SetResult } from './types';

/** The time between two good frames is held, unless it is this long, or what came between lasted this long. */
const BRIDGED_MS = { noFrames: 3000, unseen: 1000, outOfHold: 100 };
/** A hold is credited from its first good frame once it has lasted this long, so passing through it is not. */
const PROOF_MS = 1000;
const PAUSE_SAID_AFTER_MS = 700;
const PAUSE_REPEATED_MS = 6000;
/** The still joint may be this far from where it has lately been: about 0.3 m/s. */
const STILL = { metres: 0.12, lagMs: 400 };
const CALL_EVERY_S = 10;
const CORRECTION_SPACING_MS = 8000;
const FIRST_ADVICE_MS = 2500;
const FIXED_AFTER_MS = 2000;

/** Times a hold and has it scored moment by moment. */
export class HoldSet implements Activity {
  readonly reps = 0;
  readonly progress = 0;
  readonly inStartPose = false;
  inPosition = false;
  holdMs = 0;
  holding = false;
  workedAt = -Infinity;
  finding: Finding | null = null;
  private readonly watches: Watch[];
  private readonly log = new HoldLog();
  private readonly corrections = new Corrections(CORRECTION_SPACING_MS, FIXED_AFTER_MS);
  private judging = true;
  private unprovenMs = 0;
  private seenAt = -Infinity;
  /** The last good frame of an unbroken run. */
  private goodAt = -Infinity;
  private unseenSince = Infinity;
  private badSince = Infinity;
  private stoppedSince = Infinity;
  private pauseSaidAt = -Infinity;
  private pauseSaidFor: FaultId | null | undefined;
  private restingY = NaN;

  constructor(
    private readonly profile: HoldProfile,
    readonly variant: VariantId = 'standard',
  ) {
    this.watches = profile.rules.map((rule) => new Watch(rule));
  }

  get formScore(): number | null {
    return this.judging ? this.log.scoreOf(this.holdMs) : null;
  }

  get judged(): ReadonlySet<FaultId> {
    return this.log.judged;
  }

  push(body: Sighting, t: number, cues: Cue[]): void {
    const gapMs = t - this.seenAt;
    const bridged = gapMs <= BRIDGED_MS.noFrames && t - this.unseenSince <= BRIDGED_MS.unseen;
    if (!bridged) this.stop();
    this.seenAt = t;
    this.unseenSince = Infinity;
    this.inPosition = this.isStill(body, gapMs) && stanceOf(body, this.profile.stances) !== undefined;
    for (const watch of this.watches) watch.read(this.inPosition ? body : null, t, gapMs);
    const stopper = this.watches.find(({ rule, broken }) => rule.stops && broken);
    this.finding = (stopper ?? this.watches.find((watch) => watch.isProvenAt(t)))?.finding ?? null;

    if (this.inPosition && !stopper) {
      this.run(t, cues);
      return;
    }
    this.badSince = Math.min(this.badSince, t);
    this.stoppedSince = Math.min(this.stoppedSince, t);
    if (t - this.badSince >= BRIDGED_MS.outOfHold) this.stop();
    if (stopper && bridged && !this.holding && this.holdMs > 0) this.log.add(this.watches, t, gapMs, false);
    this.explainPause(stopper, t, cues);
  }

  miss(t: number): void {
    this.unseenSince = Math.min(this.unseenSince, t);
    if (t - this.unseenSince > BRIDGED_MS.unseen) this.stop();
  }

  stopJudging(): void {
    this.judging = false;
  }

  details(): Pick<SetResult, 'repLog' | 'holdFaults' | 'holdTimeline'> {
    return { repLog: [], ...this.log.details() };
  }

  private isStill(body: Sighting, gapMs: number): boolean {
    const y = body.middle(Pair[this.profile.still], 'py');
    this.restingY = follow(this.restingY, y, gapMs, STILL.lagMs);
    return Math.abs(y - this.restingY) < STILL.metres * body.pixelsPerMetre;
  }

  private stop(): void {
    this.holding = false;
    this.unprovenMs = 0;
    this.goodAt = -Infinity;
  }

  private run(t: number, cues: Cue[]): void {
    if (this.goodAt > -Infinity) this.unprovenMs += t - this.goodAt;
    this.goodAt = t;
    this.badSince = Infinity;
    if (!this.holding && this.unprovenMs < PROOF_MS) return;

    const callsBefore = Math.floor(this.holdMs / 1000 / CALL_EVERY_S);
    if (this.pauseSaidFor !== undefined && this.holdMs > 0) {
      cues.push(this.pauseSaidFor ? { kind: 'fixed', fault: this.pauseSaidFor } : { kind: 'go' });
    }
    this.pauseSaidFor = undefined;
    this.stoppedSince = Infinity;
    this.holding = true;
    this.workedAt = t;
    this.holdMs += this.unprovenMs;
    this.log.add(this.watches, t, this.unprovenMs, true);
    this.unprovenMs = 0;
    const calls = Math.floor(this.holdMs / 1000 / CALL_EVERY_S);
    if (calls > callsBefore) cues.push({ kind: 'hold-time', seconds: calls * CALL_EVERY_S });
    if (cues.length === 0 && this.holdMs > FIRST_ADVICE_MS) this.advise(t, cues);
  }

  private advise(t: number, cues: Cue[]): void {
    const faults: FaultId[] = [];
    const judged: FaultId[] = [];
    for (const watch of this.watches) {
      if (watch.isProvenAt(t)) faults.push(watch.rule.fault);
      if (!Number.isNaN(watch.value)) judged.push(watch.rule.fault);
    }
    const advice = this.corrections.next(t, faults, judged);
    if (advice) cues.push(advice);
  }

  private explainPause(stopper: Watch | undefined, t: number, cues: Cue[]): void {
    if (t - this.stoppedSince < PAUSE_SAID_AFTER_MS) return;
    // Leaving the hold is said once; a fault that keeps the timer stopped is repeated.
    const due = stopper
      ? stopper.isProvenAt(t) && (t - this.pauseSaidAt >= PAUSE_REPEATED_MS || !this.pauseSaidFor)
      : this.pauseSaidFor === undefined && this.holdMs > 0;
    if (!due) return;
    this.pauseSaidAt = t;
    this.pauseSaidFor = stopper?.rule.fault ?? null;
    cues.push({ kind: 'hold-paused', fault: this.pauseSaidFor });
  }
}
