import type { FaultId } from '../coach/faults';
import type { RepRecord } from '../contract/rep';
import type { ExerciseSet } from '../contract/workout';
import type { Movement } from '../exercises/catalogue';
import { isCameraExercise } from '../exercises/ids';
import { profileOf } from '../exercises/profiles/profiles';

export interface Span {
  readonly fromMs: number;
  readonly toMs: number;
}

/** A rep is timed from threshold to threshold, so its first and last movement lie this far outside. */
export const LEAD_MS = 450;

export function spanOfRep({ atMs, durationMs }: RepRecord): Span {
  return { fromMs: atMs - durationMs - LEAD_MS, toMs: atMs + LEAD_MS };
}

/** From the first work of a set to its last. Null where no camera saw any. */
export function spanOfSet({ repLog, holdTimeline = [] }: ExerciseSet): Span | null {
  const spans = repLog.length > 0 ? repLog.map(spanOfRep) : holdTimeline;
  const [first, last] = [spans[0], spans.at(-1)];
  return first && last ? { fromMs: first.fromMs, toMs: last.toMs } : null;
}

/** The stay at the far point. A rep stored without its tempo is taken to turn in its middle. */
export function farPointOf({ atMs, durationMs, tempo }: RepRecord): Span {
  const toMs = atMs - (tempo?.backMs ?? durationMs / 2);
  return { fromMs: toMs - (tempo?.pauseMs ?? 0), toMs };
}

export const middleOf = ({ fromMs, toMs }: Span): number => (fromMs + toMs) / 2;

/** The number that the coach called for each try, or null for one that did not count. */
export function repNumbers(repLog: readonly RepRecord[]): (number | null)[] {
  let counted = 0;
  return repLog.map((rep) => (rep.counted ? ++counted : null));
}

/** The index of the rep to hold another against: the best that counted on the same side, if it is better. */
export function betterRepThan(repLog: readonly RepRecord[], index: number): number | null {
  const merit = ({ score, depth }: RepRecord): number => 1000 * score + depth;
  const side = repLog[index]?.side;
  let best = index;
  repLog.forEach((rep, other) => {
    const comparable = rep.counted && (!side || !rep.side || rep.side === side);
    if (comparable && merit(rep) > merit(repLog[best]!)) best = other;
  });
  return best === index ? null : best;
}

/** What a rep's extent is called. All but `depth` go up first. */
export type Extent = 'depth' | 'height' | 'range';

export function extentOf({ exerciseId, variant }: Movement): Extent {
  const profile = isCameraExercise(exerciseId) ? profileOf(exerciseId, variant) : null;
  if (profile?.mode !== 'reps') return 'range';
  const { tracked, travel } = profile;
  const rises = travel.some((way) => 'rises' in way && way.rises > 0);
  if (tracked.kind === 'limb') return rises ? 'height' : 'depth';
  if (tracked.kind === 'travel')
    return rises || 'joint' in tracked || profile.alternates ? 'height' : 'depth';
  return rises || profile.alternates || tracked.measure === 'armsDown' ? 'range' : 'depth';
}

const SHORT_FAULTS: readonly FaultId[] = ['depth', 'chin-under-bar'];
export const READS_AS_FULL_PERCENT = 90;

/** The percent of the full range, or null where it would read as full beside a fault that says otherwise. */
export function percentToShow({ depth, faults, missedFor }: RepRecord): number | null {
  const isShort = missedFor === 'depth' || faults.some((fault) => SHORT_FAULTS.includes(fault));
  return isShort && depth >= READS_AS_FULL_PERCENT ? null : depth;
}
