import { type HoldFault, type HoldSpan, MAX_HOLD_SPANS } from '../contract/rep';
import type { Rule } from '../exercises/profiles/types';
import type { FaultId } from './faults';
import { follow } from './geometry';
import {
  deduction,
  excessOf,
  type Finding,
  findingOf,
  measurementOf,
  MOST_POINTS,
  readRule,
} from './scoring';
import { SideVote } from './sides';
import type { Sighting } from './sighting';
import type { SetResult } from './types';

const RULE_LAG_MS = 200;
/** A fault that is over sooner is a wobble: it is neither named nor charged. */
const FAULT_PROOF_MS = 1000;

/** What one rule reads of a hold. */
export class Watch {
  readonly finding: Finding;
  readonly side: SideVote;
  value = NaN;
  brokenSince = Infinity;
  private worst = NaN;
  private worstAt = 0;

  constructor(readonly rule: Rule) {
    this.finding = findingOf(rule.fault, rule.marks);
    this.side = new SideVote(rule.side);
  }

  get broken(): boolean {
    return this.brokenSince < Infinity;
  }

  get measurement(): NonNullable<HoldFault['measurement']> {
    return { ...measurementOf(this.rule, this.worst, this.worstAt), ...this.side.result() };
  }

  isProvenAt(t: number): boolean {
    return t - this.brokenSince >= FAULT_PROOF_MS;
  }

  /** `body` is null while the athlete is out of the hold. */
  read(body: Sighting | null, t: number, gapMs: number): void {
    const value = body ? readRule(this.rule, body) : NaN;
    this.value = Number.isFinite(value) ? follow(this.value, value, gapMs, RULE_LAG_MS) : NaN;
    this.brokenSince = excessOf(this.rule, this.value) > 0 ? Math.min(this.brokenSince, t) : Infinity;
    if (body && this.broken) this.side.add(body);
  }

  keepIfWorst(t: number): void {
    if (excessOf(this.rule, this.value) <= excessOf(this.rule, this.worst)) return;
    this.worst = this.value;
    this.worstAt = t;
  }
}

/** A hold's score, faults and timeline. */
export class HoldLog {
  readonly judged = new Set<FaultId>();
  private readonly charges = new Map<FaultId, { ms: number; watch: Watch }>();
  private readonly timeline: HoldSpan[] = [];
  private scoredMs = 0;
  private lostSum = 0;
  private loggedFrom = Infinity;

  /** Null when the view showed no rule for most of the hold. */
  scoreOf(holdMs: number): number | null {
    if (holdMs === 0 || this.scoredMs < holdMs / 2) return null;
    return Math.max(0, Math.round(100 - this.lostSum / this.scoredMs));
  }

  /** Notes the `ms` up to `t`. A fault with a mild and a stopping rule is charged by the first that is broken. */
  add(watches: readonly Watch[], t: number, ms: number, held: boolean): void {
    this.loggedFrom = Math.min(this.loggedFrom, t - ms);
    const read = watches.filter(({ value }) => !Number.isNaN(value));
    for (const { rule } of read) this.judged.add(rule.fault);
    if (read.length > 0) this.scoredMs += ms;
    const proven = read.filter((watch) => watch.isProvenAt(t) && (held || watch.rule.stops));
    proven.forEach((watch, i) => {
      if (proven.findIndex(({ rule }) => rule.fault === watch.rule.fault) === i) this.charge(watch, t, ms);
    });
    const shown = held ? proven[0] : read.find(({ rule, broken }) => rule.stops && broken);
    this.extend({ fromMs: Math.round(t - ms), toMs: Math.round(t), held, fault: shown?.rule.fault ?? null });
  }

  details(): Pick<SetResult, 'holdFaults' | 'holdTimeline'> {
    const holdFaults = [...this.charges].map(([fault, { ms, watch }]) => ({
      fault,
      seconds: Math.round(ms / 100) / 10,
      measurement: watch.measurement,
    }));
    return { holdFaults: holdFaults.sort((a, b) => b.seconds - a.seconds), holdTimeline: [...this.timeline] };
  }

  private charge(watch: Watch, t: number, ms: number): void {
    const { rule, value, brokenSince } = watch;
    watch.keepIfWorst(t);
    const before = this.charges.get(rule.fault);
    // The time that it took to prove is charged with the frame that proves it.
    const chargedMs = watch.isProvenAt(t - ms) ? ms : t - Math.max(brokenSince, this.loggedFrom);
    this.lostSum += (rule.stops ? MOST_POINTS : deduction(rule, value)) * chargedMs;
    const worse = before?.watch.rule.stops ? before.watch : watch;
    this.charges.set(rule.fault, { ms: (before?.ms ?? 0) + chargedMs, watch: worse });
  }

  private extend(span: HoldSpan): void {
    const { timeline } = this;
    const last = timeline.at(-1);
    if (last && last.held === span.held && last.fault === span.fault && span.fromMs <= last.toMs + 1) {
      timeline[timeline.length - 1] = { ...last, toMs: span.toMs };
    } else if (timeline.length < MAX_HOLD_SPANS) {
      timeline.push({ ...span, fromMs: Math.max(span.fromMs, last?.toMs ?? 0) });
    }
  }
}
