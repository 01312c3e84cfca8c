import type { HoldProfile, Rule } from '../exercises/profiles/types';
import type { Activity } from './activity';
import { stanceOf } from './conditions';
import { Corrections } from './corrections';
import type { FaultId } from './faults';
import { follow } from './geometry';
import { deduction, type Finding, findingOf, readRule } from './scoring';
import { Pair, type Sighting } from './sighting';
import type { Cue, SetResult } from './types';

/** Lost frames for up to this long do not stop the timer. */
const BRIDGED_GAP_MS = 500;
/** A hold is credited from its first good frame once it has lasted this long, so passing through it is not. */
const PROOF_MS = 1000;
const PAUSE_SAID_AFTER_MS = 700;
const PAUSE_REPEATED_MS = 6000;
const RULE_LAG_MS = 200;
/** The still joint may be this far from where it has lately been: about 0.3 m/s. */
const STILL = { metres: 0.12, lagMs: 400 };
const CALL_EVERY_S = 10;
const CORRECTION_SPACING_MS = 8000;
const FIRST_ADVICE_MS = 2500;
const FIXED_AFTER_MS = 2000;
const FAULT_PROOF_MS = 1000;

interface Watch {
  readonly rule: Rule;
  readonly finding: Finding;
  value: number;
  points: number;
  brokenSince: number;
}

/** Times a hold and scores it moment by moment. */
export class HoldSet implements Activity {
  readonly reps = 0;
  readonly progress = 0;
  readonly inStartPose = false;
  readonly judged = new Set<FaultId>();
  inPosition = false;
  holdMs = 0;
  holding = false;
  workedAt = -Infinity;
  finding: Finding | null = null;
  private readonly watches: Watch[];
  private readonly corrections = new Corrections(CORRECTION_SPACING_MS, FIXED_AFTER_MS);
  private readonly faultMs = new Map<FaultId, number>();
  private scoredMs = 0;
  private scoreSum = 0;
  private unprovenMs = 0;
  private seenAt = -Infinity;
  private goodAt = -Infinity;
  private stoppedSince = Infinity;
  private pauseSaidAt = -Infinity;
  private pauseSaidFor: FaultId | null | undefined;
  private restingY = NaN;

  constructor(private readonly profile: HoldProfile) {
    this.watches = profile.rules.map((rule) => ({
      rule,
      finding: findingOf(rule.fault, rule.marks),
      value: NaN,
      points: 0,
      brokenSince: Infinity,
    }));
  }

  get formScore(): number | null {
    return this.holdMs > 0 ? Math.round(this.scoreSum / this.scoredMs) : null;
  }

  push(body: Sighting, t: number, cues: Cue[]): void {
    const gapMs = t - this.seenAt;
    const elapsedMs = gapMs > BRIDGED_GAP_MS ? 0 : gapMs;
    this.seenAt = t;
    this.inPosition = this.isStill(body, gapMs) && stanceOf(body, this.profile.stances) !== undefined;
    this.readRules(this.inPosition ? body : null, t, gapMs);
    const stopper = this.watches.find(({ rule, points }) => rule.stops && points > 0);
    this.finding = (stopper ?? this.watches.find(({ points }) => points > 0))?.finding ?? null;

    if (this.inPosition && !stopper) {
      this.run(t, elapsedMs, cues);
      return;
    }
    this.stoppedSince = Math.min(this.stoppedSince, t);
    if (t - this.goodAt > BRIDGED_GAP_MS / 2) this.stop();
    if (stopper && this.holdMs > 0) this.score(elapsedMs);
    this.explainPause(stopper?.rule.fault ?? null, t, cues);
  }

  miss(t: number): void {
    if (t - this.goodAt > BRIDGED_GAP_MS) this.stop();
  }

  details(): Pick<SetResult, 'repLog' | 'holdFaults'> {
    const holdFaults = [...this.faultMs]
      .filter(([, ms]) => ms >= FAULT_PROOF_MS)
      .map(([fault, ms]) => ({ fault, seconds: Math.round(ms / 100) / 10 }));
    return { repLog: [], holdFaults: holdFaults.sort((a, b) => b.seconds - a.seconds) };
  }

  private isStill(body: Sighting, gapMs: number): boolean {
    const y = body.middle(Pair[this.profile.still], 'py');
    this.restingY = follow(this.restingY, y, gapMs, STILL.lagMs);
    return Math.abs(y - this.restingY) < STILL.metres * body.pixelsPerMetre;
  }

  private readRules(body: Sighting | null, t: number, gapMs: number): void {
    for (const watch of this.watches) {
      const value = body ? readRule(watch.rule, body) : NaN;
      watch.value = Number.isFinite(value) ? follow(watch.value, value, gapMs, RULE_LAG_MS) : NaN;
      watch.points = deduction(watch.rule, watch.value);
      watch.brokenSince = watch.points > 0 ? Math.min(watch.brokenSince, t) : Infinity;
    }
  }

  private stop(): void {
    this.holding = false;
    this.unprovenMs = 0;
  }

  private run(t: number, elapsedMs: number, cues: Cue[]): void {
    if (t - this.goodAt > BRIDGED_GAP_MS) this.stop();
    else this.unprovenMs += elapsedMs;
    this.goodAt = t;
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
    this.score(this.unprovenMs);
    this.unprovenMs = 0;
    const calls = Math.floor(this.holdMs / 1000 / CALL_EVERY_S);
    if (calls > callsBefore) cues.push({ kind: 'hold-time', seconds: calls * CALL_EVERY_S });
    if (cues.length === 0 && this.holdMs > FIRST_ADVICE_MS) this.advise(t, cues);
  }

  /** A fault with a mild and a stopping rule costs the points of the first that is broken. */
  private score(ms: number): void {
    const charged: FaultId[] = [];
    let score = 100;
    for (const { rule, points, value } of this.watches) {
      if (!Number.isNaN(value)) this.judged.add(rule.fault);
      if (points === 0 || charged.includes(rule.fault)) continue;
      charged.push(rule.fault);
      score -= rule.stops ? rule.points : points;
      this.faultMs.set(rule.fault, (this.faultMs.get(rule.fault) ?? 0) + ms);
    }
    this.scoredMs += ms;
    this.scoreSum += Math.max(0, score) * ms;
  }

  private advise(t: number, cues: Cue[]): void {
    const faults: FaultId[] = [];
    const judged: FaultId[] = [];
    for (const { rule, value, brokenSince } of this.watches) {
      if (t - brokenSince >= FAULT_PROOF_MS) faults.push(rule.fault);
      if (!Number.isNaN(value)) judged.push(rule.fault);
    }
    const advice = this.corrections.next(t, faults, judged);
    if (advice) cues.push(advice);
  }

  private explainPause(fault: FaultId | null, t: number, cues: Cue[]): void {
    if (t - this.stoppedSince < PAUSE_SAID_AFTER_MS) return;
    // Leaving the hold is said once; a fault that keeps the timer stopped is repeated.
    const due = fault
      ? t - this.pauseSaidAt >= PAUSE_REPEATED_MS || !this.pauseSaidFor
      : this.pauseSaidFor === undefined && this.holdMs > 0;
    const lasting = !fault || this.watches.some((watch) => t - watch.brokenSince >= PAUSE_SAID_AFTER_MS);
    if (!due || !lasting) return;
    this.pauseSaidAt = t;
    this.pauseSaidFor = fault;
    cues.push({ kind: 'hold-paused', fault });
  }
}
