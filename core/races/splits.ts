import type { AttemptSummary, Visit } from '../contract/race';
import { sum } from './course';

type Progress = Pick<AttemptSummary, 'stops' | 'visits'>;

export interface Split {
  readonly name: string;
  readonly runMs: number;
  readonly exerciseMs: number;
  /** The race time at which the stop was left. */
  readonly leftMs: number;
  readonly manual: boolean;
  readonly targetsMet: boolean;
}

/** When the latest thing at this stop happened: leaving it, once every target is behind the athlete. */
export function lastActionMs(visit: Visit | undefined): number {
  return visit?.efforts.at(-1)?.endedMs ?? visit?.arrivedMs ?? 0;
}

export function isManualVisit(visit: Visit): boolean {
  return visit.manualArrival || visit.efforts.some((effort) => effort.manualAmount > 0);
}

/** One split for each completed stop, with running and exercise apart. */
export function splitsOf({ stops, visits }: Progress): Split[] {
  return stops.flatMap((stop, index) => {
    const visit = visits[index];
    if (visit?.efforts.length !== stop.targets.length) return [];
    const leftMs = lastActionMs(visit);
    return {
      name: stop.name,
      runMs: visit.arrivedMs - lastActionMs(visits[index - 1]),
      exerciseMs: leftMs - visit.arrivedMs,
      leftMs,
      manual: isManualVisit(visit),
      targetsMet: stop.targets.every(({ target }, at) => (visit.efforts[at]?.amount ?? 0) >= target),
    };
  });
}

/** The total and the splits, worked out from the visits. */
export function timesOf(progress: Progress): Pick<AttemptSummary, 'totalMs' | 'splitsMs'> {
  const splits = splitsOf(progress);
  return {
    totalMs: splits.length === progress.stops.length ? (splits.at(-1)?.leftMs ?? null) : null,
    splitsMs: splits.map((split) => split.runMs + split.exerciseMs),
  };
}

/** The time up to now that was not spent at a stop. */
export function runningMs({ stops, visits }: Progress, nowMs: number): number {
  const atStopsMs = visits.map((visit, index) => {
    const hasLeft = visit.efforts.length === stops[index]?.targets.length;
    return (hasLeft ? lastActionMs(visit) : nowMs) - visit.arrivedMs;
  });
  return nowMs - sum(atStopsMs);
}

export function metEveryTarget(progress: Progress): boolean {
  const splits = splitsOf(progress);
  return splits.length === progress.stops.length && splits.every((split) => split.targetsMet);
}

/** Every arrival and every end of a target, in order. */
export function checkpointsMs(visits: readonly Visit[]): number[] {
  return visits.flatMap((visit) => [visit.arrivedMs, ...visit.efforts.map((effort) => effort.endedMs)]);
}
