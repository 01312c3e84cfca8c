import type { AttemptSummary, RaceAttempt, Visit } from '../contract/race';
import { checkpointsMs, lastActionMs, runningMs, type Split, splitsOf } from './splits';

/**
 * Times as every screen, the voice, the card and the reel give them. Each moment is cut to the second that the
 * race's clock showed, and only then subtracted, so splits add up to the total and gaps to the totals' difference.
 */

type Progress = Pick<AttemptSummary, 'stops' | 'visits'>;

export function onClock(ms: number): number {
  return ms - (ms % 1000);
}

function visitsOnClock(visits: readonly Visit[]): Visit[] {
  return visits.map((visit) => ({
    ...visit,
    arrivedMs: onClock(visit.arrivedMs),
    efforts: visit.efforts.map((effort) => ({ ...effort, endedMs: onClock(effort.endedMs) })),
  }));
}

export function shownSplits({ stops, visits }: Progress): Split[] {
  return splitsOf({ stops, visits: visitsOnClock(visits) });
}

/** How long a race lasted, with the leg or stop that it was aborted in. */
export function shownTotals(attempt: RaceAttempt): Record<'totalMs' | 'runMs' | 'exerciseMs', number> {
  const { stops, visits, track } = attempt;
  const lastSeenMs = Math.max(lastActionMs(visits.at(-1)), track.at(-1)?.t ?? 0);
  const totalMs = onClock(attempt.totalMs ?? attempt.abortedMs ?? lastSeenMs);
  const runMs = runningMs({ stops, visits: visitsOnClock(visits) }, totalMs);
  return { totalMs, runMs, exerciseMs: totalMs - runMs };
}

/**
 * How far behind the best the athlete is; negative when ahead. It is the gap at the latest arrival or target.
 * Given the time now, it grows once the best had already passed the next one.
 */
export function gapToBestMs(visits: readonly Visit[], best: readonly Visit[], nowMs = 0): number | null {
  const [mine, theirs] = [checkpointsMs(visits).map(onClock), checkpointsMs(best).map(onClock)];
  const [latest, theirLatest, theirNext] = [mine.at(-1), theirs[mine.length - 1], theirs[mine.length]];
  if (latest === undefined || theirLatest === undefined) return null;
  const overdueMs = theirNext === undefined ? 0 : onClock(nowMs) - theirNext;
  return overdueMs > 0 ? Math.max(latest - theirLatest, overdueMs) : latest - theirLatest;
}
