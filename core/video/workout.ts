import type { ExerciseSet, Workout } from '../contract/workout';
import { spanOfSet } from '../review/reps';

interface Filming {
  readonly id: string;
  readonly userId: string | null;
  /** Each with the place in the video where its clock starts. */
  readonly sets: readonly { readonly set: ExerciseSet; readonly fromMs: number }[];
  /** Milliseconds since 1970: the chosen day's first moment, and the present. */
  readonly dayStartMs: number;
  readonly nowMs: number;
}

const NOON_MS = 12 * 3_600_000;
const DAY_MS = 2 * NOON_MS;

/** It lasts from the first work to the last, and ends now if the day is today, or else starts at noon. */
export function workoutOfVideo({ id, userId, sets, dayStartMs, nowMs }: Filming): Workout {
  const moments = sets.flatMap(({ set, fromMs }) => {
    const span = spanOfSet(set);
    return span ? [fromMs + span.fromMs, fromMs + span.toMs] : [];
  });
  const lengthMs = (moments.at(-1) ?? 0) - (moments[0] ?? 0);
  const startMs = nowMs < dayStartMs + DAY_MS ? Math.max(dayStartMs, nowMs - lengthMs) : dayStartMs + NOON_MS;
  return {
    id,
    userId,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(Math.min(nowMs, startMs + lengthMs)).toISOString(),
    source: 'free',
    fromVideo: true,
    syncedToHealth: false,
    title: null,
    stationId: null,
    distanceM: 0,
    sets: sets.map(({ set }) => set),
  };
}
