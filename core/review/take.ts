import { clamp, lerp } from '../body/vector';
import type { FaultId } from '../coach/faults';
import type { HoldSpan } from '../contract/rep';
import type { ExerciseSet } from '../contract/workout';
import { actedAtMs, reenactHold, reenactRep } from './reenact';
import { type Remark, remarksOnHold, remarksOnRep } from './remarks';
import { betterRepThan, farPointOf, LEAD_MS, middleOf, type Span, spanOfRep, spanOfSet } from './reps';
import { bodyAt, type Clip } from './tape';

/** The athlete's best, to lay over a take. */
export interface Best {
  readonly clip: Clip;
  /** Its place in the rep log. Null for a hold's best moment. */
  readonly index: number | null;
  /** Its moment that matches one of the take's. */
  readonly momentAt: (atMs: number) => number;
}

/** One rep or one hold, ready to be played. */
export interface Take extends Span {
  readonly clip: Clip;
  /** Whether the synthetic body acts it, for want of the athlete's own landmarks. */
  readonly acted: boolean;
  readonly remarks: readonly Remark[];
  readonly shown?: Remark;
  readonly opensAtMs: number;
  /** When the body is furthest into the work. */
  readonly peakMs: number;
  readonly best: Best | null;
}

/** The tape loses its oldest frames first, so what has its start has the rest. */
function shows(clip: Clip | undefined, startMs: number): boolean {
  return clip !== undefined && bodyAt(clip, startMs) !== null;
}

function within(clip: Clip, { fromMs, toMs }: Span): Span {
  return { fromMs: Math.max(fromMs, clip.times[0]!), toMs: Math.min(toMs, clip.times.at(-1)!) };
}

/** Maps one rep's moments on to another's, so that both set off, turn and arrive together. */
function inStep(own: readonly number[], other: readonly number[]): Best['momentAt'] {
  return (atMs) => {
    const phase = own.slice(1, -1).filter((endMs) => endMs < atMs).length;
    const share = (atMs - own[phase]!) / (own[phase + 1]! - own[phase]! || 1);
    return lerp(other[phase]!, other[phase + 1]!, clamp(share, 0, 1));
  };
}

const pick = (remarks: readonly Remark[], fault?: FaultId): Remark | undefined =>
  remarks.find((remark) => remark.fault === fault) ?? remarks[0];

/** The rep at `index` of the log, opening on `fault` or else its first. */
export function takeOfRep(set: ExerciseSet, index: number, footage?: Clip, fault?: FaultId): Take {
  const phasesOf = (at: number): number[] => {
    const [whole, far] = [spanOfRep(set.repLog[at]!), farPointOf(set.repLog[at]!)];
    return [whole.fromMs, far.fromMs, far.toMs, whole.toMs];
  };
  const rep = set.repLog[index]!;
  const isOnTape = (at: number): boolean => shows(footage, spanOfRep(set.repLog[at]!).fromMs + LEAD_MS);
  const own = isOnTape(index) ? footage : undefined;
  const remarks = remarksOnRep(set, rep).map((remark) =>
    own ? remark : { ...remark, atMs: actedAtMs(rep, remark) },
  );
  const shown = pick(remarks, fault);
  const clip = own ?? reenactRep(set, rep, remarks, shown);
  const span = within(clip, spanOfRep(rep));
  const peakMs = middleOf(farPointOf(rep));

  function bestOf(at: number | null): Best | null {
    if (at === null || (own && !isOnTape(at))) return null;
    const other = set.repLog[at]!;
    return {
      index: at,
      clip: own ?? reenactRep(set, other, remarksOnRep(set, other), shown),
      momentAt: inStep(phasesOf(index), phasesOf(at)),
    };
  }
  const opensAtMs = clamp(shown?.atMs ?? peakMs, span.fromMs, span.toMs);
  return {
    ...span,
    clip,
    acted: !own,
    remarks,
    shown,
    opensAtMs,
    peakMs,
    best: bestOf(betterRepThan(set.repLog, index)),
  };
}

function longest(spans: readonly HoldSpan[]): HoldSpan | undefined {
  return [...spans].sort((a, b) => b.toMs - b.fromMs - (a.toMs - a.fromMs))[0];
}

/** A hold that has a timeline. */
export function takeOfHold(set: ExerciseSet, footage?: Clip, fault?: FaultId): Take {
  const timeline = set.holdTimeline ?? [];
  const whole = spanOfSet(set) ?? { fromMs: 0, toMs: 0 };
  const measured = remarksOnHold(set);
  const own = shows(footage, whole.fromMs) ? footage : undefined;
  const remarks = measured.map((remark) => {
    const span = longest(timeline.filter((known) => known.fault === remark.fault));
    return own || !span ? remark : { ...remark, atMs: middleOf(span) };
  });
  const shown = pick(remarks, fault);
  const clip = own ?? reenactHold(set, remarks, shown);
  const clean = longest(timeline.filter((span) => span.held && !span.fault));
  const opensAtMs = clamp(shown?.atMs ?? middleOf(clean ?? whole), whole.fromMs, whole.toMs);
  const best = clean && shown ? { clip, index: null, momentAt: () => middleOf(clean) } : null;
  return { ...whole, clip, acted: !own, remarks, shown, opensAtMs, peakMs: opensAtMs, best };
}
