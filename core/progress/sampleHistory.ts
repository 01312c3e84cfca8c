import type { ExerciseSet, Workout } from '../contract/workout';
import { offsetOf } from './days';

const hex = (value: number, digits: number): string => value.toString(16).padStart(digits, '0');

/** A time-ordered id like the app's, without randomness. */
function idAt(ms: number, serial: number): string {
  const time = hex(ms, 12);
  return `${time.slice(0, 8)}-${time.slice(8)}-7000-8000-${hex(serial, 12)}`;
}

/** A ten-minute workout for tests and benchmarks. A set is ten squats unless it says otherwise. */
export function sampleWorkout(
  startedAt: string,
  sets: Partial<ExerciseSet>[] = [{}],
  changes: Partial<Workout> = {},
): Workout {
  const ms = Date.parse(startedAt);
  const id = idAt(ms, 0);
  return {
    id,
    userId: null,
    startedAt: new Date(ms).toISOString(),
    endedAt: new Date(ms + 600_000).toISOString(),
    utcOffsetMinutes: offsetOf({ startedAt }),
    source: 'free',
    syncedToHealth: false,
    title: null,
    stationId: null,
    distanceM: 0,
    sets: sets.map(({ reps = 10, ...set }, index) => ({
      id: idAt(ms, index + 1),
      workoutId: id,
      exerciseId: 'squat',
      reps,
      holdSeconds: 0,
      formScore: 90,
      manual: false,
      variant: 'standard',
      weightKg: 0,
      repLog: Array.from({ length: reps }, (_, rep) => ({
        atMs: 4000 + rep * 2100,
        durationMs: 1900,
        counted: true,
        score: 90,
        depth: 94,
        faults: rep % 3 === 2 ? ['depth'] : [],
      })),
      holdFaults: [],
      notJudged: ['symmetry'],
      ...set,
    })),
    ...changes,
  };
}
