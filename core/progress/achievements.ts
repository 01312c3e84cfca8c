import type { ExerciseSet, Workout } from '../contract/workout';
import type { ExerciseId } from '../exercises/ids';
import { createStreakCounter, localDayNumber } from './streaks';
import { sum } from './totals';

/** Takes workouts oldest first and gives the progress after each. */
type Meter = (workout: Workout, finishedRaces: ReadonlySet<string>) => number;

const total = (gain: Meter) => (): Meter => {
  let value = 0;
  return (workout, finishedRaces) => (value += gain(workout, finishedRaces));
};

const bestSet = (measure: (set: ExerciseSet) => number) => (): Meter => {
  let value = 0;
  return (workout) => (value = Math.max(value, ...workout.sets.map(measure)));
};

const different = (valuesOf: (workout: Workout) => string[]) => (): Meter => {
  const seen = new Set<string>();
  return (workout) => valuesOf(workout).reduce((all, value) => all.add(value), seen).size;
};

const longestStreak = (): Meter => {
  const count = createStreakCounter();
  let value = 0;
  return (workout) => (value = Math.max(value, count(localDayNumber(workout.startedAt))));
};

/** Only the full exercise, unassisted, sets a mark. */
const bestAt = (exerciseId: ExerciseId): (() => Meter) =>
  bestSet((set) =>
    set.exerciseId === exerciseId && set.variant === 'standard' && set.weightKg >= 0
      ? set.reps + set.holdSeconds
      : 0,
  );

const workoutCount = total(() => 1);
const repCount = total((workout) => sum(workout.sets, (set) => set.reps));
const raceCount = total((workout, finishedRaces) => Number(finishedRaces.has(workout.id)));
const metresRun = total((workout) => workout.distanceM);

const ACHIEVEMENTS = [
  { id: 'first-workout', goal: 1, meter: workoutCount },
  { id: 'ten-workouts', goal: 10, meter: workoutCount },
  { id: 'hundred-workouts', goal: 100, meter: workoutCount },
  { id: 'hundred-reps', goal: 100, meter: repCount },
  { id: 'thousand-reps', goal: 1000, meter: repCount },
  { id: 'ten-thousand-reps', goal: 10_000, meter: repCount },
  { id: 'three-days', goal: 3, meter: longestStreak },
  { id: 'seven-days', goal: 7, meter: longestStreak },
  { id: 'thirty-days', goal: 30, meter: longestStreak },
  { id: 'clean-ten', goal: 10, meter: bestSet((set) => ((set.formScore ?? 0) >= 95 ? set.reps : 0)) },
  { id: 'first-pull-up', goal: 1, meter: bestAt('pull-up') },
  { id: 'ten-pull-ups', goal: 10, meter: bestAt('pull-up') },
  { id: 'thirty-push-ups', goal: 30, meter: bestAt('push-up') },
  { id: 'two-minute-plank', goal: 120, meter: bestAt('plank') },
  { id: 'ten-exercises', goal: 10, meter: different((workout) => workout.sets.map((set) => set.exerciseId)) },
  { id: 'five-stations', goal: 5, meter: different(({ stationId }) => (stationId ? [stationId] : [])) },
  { id: 'first-race', goal: 1, meter: raceCount },
  { id: 'ten-races', goal: 10, meter: raceCount },
  { id: 'five-kilometres', goal: 5000, meter: metresRun },
  { id: 'marathon', goal: 42_195, meter: metresRun },
] as const;

export type AchievementId = (typeof ACHIEVEMENTS)[number]['id'];

export interface Achievement {
  id: AchievementId;
  userId: string | null;
  /** The end of the workout that reached the goal, or null until one does. */
  unlockedAt: string | null;
  progress: number;
  goal: number;
}

/**
 * Achievements follow from history, so they are never stored and come back with it on another device.
 * `finishedRaces` holds the workout ids of the races that were not aborted.
 */
export function achievementsOf(
  workouts: readonly Workout[],
  finishedRaces: ReadonlySet<string>,
  userId: string | null,
): Achievement[] {
  const oldestFirst = [...workouts].sort(
    (a, b) => Number(a.startedAt > b.startedAt) - Number(a.startedAt < b.startedAt),
  );
  return ACHIEVEMENTS.map(({ id, goal, meter }) => {
    const measure = meter();
    let progress = 0;
    const unlocking = oldestFirst.find((workout) => (progress = measure(workout, finishedRaces)) >= goal);
    return { id, userId, unlockedAt: unlocking?.endedAt ?? null, progress: Math.min(progress, goal), goal };
  });
}
