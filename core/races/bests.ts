import type { AttemptSummary } from '../contract/race';
import { courseKey } from './course';
import { gapToBestMs } from './shown';
import { metEveryTarget } from './splits';
import { hasPossibleTimes } from './verify';

/** A poor track keeps a race off the leaderboard, but not from being the athlete's own best. */
export function mayBeBest(attempt: AttemptSummary): boolean {
  return attempt.state === 'finished' && metEveryTarget(attempt) && hasPossibleTimes(attempt);
}

/** The fastest attempt that may be a best on this run as it is now. */
export function personalBest<Attempt extends AttemptSummary>(
  attempts: readonly Attempt[],
  course: Pick<AttemptSummary, 'runId' | 'stops'>,
): Attempt | null {
  const key = courseKey(course.stops);
  const comparable = attempts.filter(
    (attempt) => attempt.runId === course.runId && courseKey(attempt.stops) === key && mayBeBest(attempt),
  );
  return comparable.sort((a, b) => (a.totalMs ?? 0) - (b.totalMs ?? 0))[0] ?? null;
}

/** The best that stood when this attempt started, so an old result keeps its delta. */
export function bestBefore<Attempt extends AttemptSummary>(
  attempts: readonly Attempt[],
  attempt: AttemptSummary,
): Attempt | null {
  return personalBest(
    attempts.filter((other) => other.id !== attempt.id && other.startedAt < attempt.startedAt),
    attempt,
  );
}

export interface Comparison {
  readonly kind: 'first' | 'faster' | 'level' | 'slower';
  readonly gapMs: number;
}

/** Null for an attempt that can be no best. */
export function compareToBest(attempt: AttemptSummary, best: AttemptSummary | null): Comparison | null {
  if (!mayBeBest(attempt)) return null;
  const gapMs = best && gapToBestMs(attempt.visits, best.visits);
  if (gapMs === null) return { kind: 'first', gapMs: 0 };
  return { kind: gapMs < 0 ? 'faster' : gapMs > 0 ? 'slower' : 'level', gapMs };
}
