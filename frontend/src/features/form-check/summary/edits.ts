import type { ExerciseSet, Workout } from '@ows/core/contract/workout';
import type { VariantId } from '@ows/core/exercises/ids';
import { withManualAmount } from '@ows/core/workouts/sets';
import { t } from 'i18next';
import { confirm } from '@/components/ui/confirm';
import { goBack } from '@/components/ui/Screen';
import { reportSave } from '@/components/ui/toast';
import { workouts } from '@/data/workouts';

function changeSets(workoutId: string, change: (sets: ExerciseSet[]) => ExerciseSet[]): Promise<boolean> {
  return reportSave(workouts.update(workoutId, (workout) => ({ ...workout, sets: change(workout.sets) })));
}

function confirmDeletion(
  what: 'deleteSet' | 'deleteWorkout',
  message: string = t(`summary:${what}.message`),
): Promise<boolean> {
  return confirm({
    title: t(`summary:${what}.title`),
    message,
    confirmLabel: t('delete'),
    destructive: true,
  });
}

async function removeAndLeave(workoutId: string): Promise<void> {
  if (await reportSave(workouts.remove(workoutId))) goBack();
}

/** Resolves to whether it was saved. */
export function correctSet(workout: Workout, setId: string, amount: number): Promise<boolean> {
  return changeSets(workout.id, (sets) =>
    sets.map((set) => (set.id === setId ? withManualAmount(set, amount) : set)),
  );
}

export function setVariant(workout: Workout, setId: string, variant: VariantId): Promise<boolean> {
  return changeSets(workout.id, (sets) => sets.map((set) => (set.id === setId ? { ...set, variant } : set)));
}

/** A workout goes with its last set, unless it was a race, whose running remains. */
export async function deleteSet(workout: Workout, setId: string): Promise<void> {
  if (!(await confirmDeletion('deleteSet'))) return;
  if (workout.sets.length === 1 && workout.source !== 'race') await removeAndLeave(workout.id);
  else await changeSets(workout.id, (sets) => sets.filter(({ id }) => id !== setId));
}

export async function deleteWorkout(workout: Workout): Promise<void> {
  const message = workout.source === 'race' ? t('summary:deleteWorkout.raceMessage') : undefined;
  if (await confirmDeletion('deleteWorkout', message)) await removeAndLeave(workout.id);
}
