import { startOfWeeks } from '@ows/core/progress/days';
import { streaksOf, type Streaks, weekStreakOf } from '@ows/core/progress/streaks';
import { weeklyTotals, type Totals, type WeekTotals } from '@ows/core/progress/totals';
import { allTime, listWorkouts } from '@/data/history/queries';

const WEEKS_SHOWN = 6;

export async function loadStatistics(): Promise<{
  streaks: Streaks;
  weekStreak: number;
  totals: Totals;
  weeks: WeekTotals[];
}> {
  const now = new Date().toISOString();
  const [{ days, totals }, recent] = await Promise.all([
    allTime(),
    listWorkouts({ from: startOfWeeks(now, WEEKS_SHOWN) }),
  ]);
  return {
    streaks: streaksOf(days, now),
    weekStreak: weekStreakOf(days, now),
    totals,
    weeks: weeklyTotals(recent, now, WEEKS_SHOWN),
  };
}
