import type { Workout } from '@ows/core/contract/workout';
import { achievementsOf, type Achievement } from '@ows/core/progress/achievements';
import { periodOf } from '@ows/core/progress/period';
import { summarise } from '@ows/core/progress/summary';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { wholeHistory } from '@/data/history/queries';
import { ownerUserId } from '@/data/owner';
import { attempts } from '@/data/races';
import { workouts } from '@/data/workouts';

/** A workout older than this was corrected or logged in the past, not just finished. */
const FRESH_MS = 60_000;
/** Lets the result screen open, and a race save its attempt, before history is read. */
const SETTLE_MS = 1500;

export async function loadAchievements(): Promise<Achievement[]> {
  const finished = (await attempts.list()).records.filter((race) => race.state === 'finished');
  const raced = await workouts.getMany(finished.map((race) => race.workoutId));
  return achievementsOf(await wholeHistory(), periodOf(raced.records.map(summarise)), ownerUserId());
}

async function announce(workout: Workout): Promise<void> {
  const earned = (await loadAchievements().catch(() => [])).filter(
    ({ unlockedAt }) => unlockedAt === workout.endedAt,
  );
  const names = earned.map(({ id }) => t(`achievements:${id}.name`)).join(', ');
  if (earned.length > 0) toast(t('me:achievements.earned', { count: earned.length, names }), 'good');
}

export function announceNewAchievements(): void {
  let lastId: string | undefined;
  workouts.subscribe((change) => {
    const workout = change?.origin ? null : change?.record;
    if (!workout || workout.id === lastId || Date.now() - Date.parse(workout.endedAt) > FRESH_MS) return;
    lastId = workout.id;
    setTimeout(() => announce(workout), SETTLE_MS);
  });
}
