import type { AttemptSummary } from '@ows/core/contract/race';
import type { Workout } from '@ows/core/contract/workout';
import { achievementsOf, type Achievement } from '@ows/core/progress/achievements';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { ownerUserId } from '@/data/owner';
import { attempts } from '@/data/races';
import { loadedRecords } from '@/data/useRecords';
import { workouts } from '@/data/workouts';

/** A workout older than this was restored or corrected, not just finished. */
const FRESH_MS = 60_000;
/** Lets the result screen open, and a race save its attempt, before history is read. */
const SETTLE_MS = 1500;

export function achievementsFrom(
  history: readonly Workout[],
  races: readonly AttemptSummary[],
): Achievement[] {
  const finished = races.filter((race) => race.state === 'finished').map((race) => race.workoutId);
  return achievementsOf(history, new Set(finished), ownerUserId());
}

export async function loadAchievements(): Promise<Achievement[]> {
  return achievementsFrom(await loadedRecords(workouts), await loadedRecords(attempts));
}

async function announce(workout: Workout): Promise<void> {
  const earned = (await loadAchievements()).filter(({ unlockedAt }) => unlockedAt === workout.endedAt);
  const names = earned.map(({ id }) => t(`achievements:${id}.name`)).join(', ');
  if (earned.length > 0) toast(t('me:achievements.earned', { count: earned.length, names }), 'good');
}

export function announceNewAchievements(): void {
  let lastId: string | undefined;
  workouts.subscribe((change) => {
    const workout = change?.record;
    if (!workout || workout.id === lastId || Date.now() - Date.parse(workout.endedAt) > FRESH_MS) return;
    lastId = workout.id;
    setTimeout(() => announce(workout), SETTLE_MS);
  });
}
