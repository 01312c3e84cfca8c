import type { ExerciseSet, Workout } from '../contract/workout';
import { dayNumberOf } from '../progress/days';
import { amountOf } from './records';
import { workSeconds } from './routine';
import { withManualAmount } from './sets';

const DAY_MS = 24 * 60 * 60_000;

export type SetEdit = Pick<ExerciseSet, 'variant' | 'weightKg'> & { amount: number };

/** Only another count takes the score away. */
export function withEdit(set: ExerciseSet, { amount, variant, weightKg }: SetEdit): ExerciseSet {
  return { ...(amount === amountOf(set) ? set : withManualAmount(set, amount)), variant, weightKg };
}

/** A set that is typed in was done before it was typed, so the workout began at least that much earlier. */
export function withTimeForWork(workout: Workout): Workout {
  const seconds = workout.sets.reduce(
    (sum, set) => sum + (set.manual ? workSeconds(set, amountOf(set)) : set.holdSeconds),
    0,
  );
  const latestStart = Date.parse(workout.endedAt) - seconds * 1000;
  if (Date.parse(workout.startedAt) <= latestStart) return workout;
  return { ...workout, startedAt: new Date(latestStart).toISOString() };
}

/** At the same time of another day (YYYY-MM-DD), and as long, but never ending after `nowMs`. */
export function movedTo(workout: Workout, day: string, nowMs: number): Workout {
  const days = dayNumberOf({ startedAt: `${day}T12:00:00Z`, utcOffsetMinutes: 0 }) - dayNumberOf(workout);
  if (days === 0) return workout;
  const byMs = Math.min(days * DAY_MS, nowMs - Date.parse(workout.endedAt));
  const moved = (instant: string): string => new Date(Date.parse(instant) + byMs).toISOString();
  return { ...workout, startedAt: moved(workout.startedAt), endedAt: moved(workout.endedAt) };
}

interface PastTimes {
  /** Nobody is asked for the hour, so it starts at noon of its day, or ends now if that is sooner. */
  noonMs: number;
  minutes: number;
  nowMs: number;
}

/** A workout that was done without the app. */
export function pastWorkout(
  { title, note, ...rest }: Pick<Workout, 'id' | 'userId' | 'sets'> & { title: string; note: string },
  { noonMs, minutes, nowMs }: PastTimes,
): Workout {
  const endMs = Math.min(nowMs, noonMs + minutes * 60_000);
  const startMs = Math.max(endMs - minutes * 60_000, Math.min(endMs, noonMs - DAY_MS / 2));
  return {
    ...rest,
    title: title.trim() || null,
    note: note.trim() || undefined,
    startedAt: new Date(startMs).toISOString(),
    endedAt: new Date(endMs).toISOString(),
    source: 'free',
    syncedToHealth: false,
    stationId: null,
    distanceM: 0,
  };
}
