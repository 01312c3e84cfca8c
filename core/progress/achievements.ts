import type { ExerciseId } from '../exercises/ids';
import type { Digest } from './digest';
import { firstToPass, type Period } from './period';
import { longestOf } from './streaks';

type Meter = (history: Digest) => number;

const workoutCount: Meter = ({ totals }) => totals.workouts;
const repCount: Meter = ({ totals }) => totals.reps;
const metresRun: Meter = ({ totals }) => totals.distanceM;
const longestStreak: Meter = ({ days }) => longestOf(days);
const cleanReps: Meter = (history) => history.cleanReps;
const exerciseCount: Meter = ({ records }) => new Set(records.map((record) => record.exerciseId)).size;
const stationCount: Meter = ({ stationIds }) => stationIds.length;

/** Only the full exercise, unassisted, sets a mark. */
function bestAt(id: ExerciseId): Meter {
  return ({ records }) =>
    records
      .filter(
        ({ exerciseId, variant, weightKg }) => exerciseId === id && variant === 'standard' && weightKg >= 0,
      )
      .reduce((best, { amount }) => Math.max(best, amount), 0);
}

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
  { id: 'clean-ten', goal: 10, meter: cleanReps },
  { id: 'first-pull-up', goal: 1, meter: bestAt('pull-up') },
  { id: 'ten-pull-ups', goal: 10, meter: bestAt('pull-up') },
  { id: 'thirty-push-ups', goal: 30, meter: bestAt('push-up') },
  { id: 'two-minute-plank', goal: 120, meter: bestAt('plank') },
  { id: 'ten-exercises', goal: 10, meter: exerciseCount },
  { id: 'five-stations', goal: 5, meter: stationCount },
  { id: 'first-race', goal: 1, meter: workoutCount, ofRaces: true },
  { id: 'ten-races', goal: 10, meter: workoutCount, ofRaces: true },
  { id: 'five-kilometres', goal: 5000, meter: metresRun },
  { id: 'marathon', goal: 42_195, meter: metresRun },
] as const;

export type AchievementId = (typeof ACHIEVEMENTS)[number]['id'];

export interface Achievement {
  id: AchievementId;
  userId: string | null;
  /** The end of the workout that reached the goal, or null until one does. */
  unlockedAt: string | null;
  /** Where that workout was done. */
  utcOffsetMinutes: number | null;
  progress: number;
  goal: number;
}

/**
 * Achievements follow from history, so they are never stored and come back with it on another device.
 * `finishedRaces` holds the workouts of the races that were not aborted.
 */
export function achievementsOf(
  history: Period,
  finishedRaces: Period,
  userId: string | null,
): Promise<Achievement[]> {
  return Promise.all(
    ACHIEVEMENTS.map(async (achievement) => {
      const { id, goal, meter } = achievement;
      const period = 'ofRaces' in achievement ? finishedRaces : history;
      const progress = Math.min(meter(period.digest), goal);
      const unlocking = progress < goal ? null : await firstToPass(period, (soFar) => meter(soFar) >= goal);
      const { endedAt: unlockedAt = null, utcOffsetMinutes = null } = unlocking ?? {};
      return { id, userId, unlockedAt, utcOffsetMinutes, progress, goal };
    }),
  );
}
