import type { ExerciseSet, Workout } from '@ows/core/contract/workout';
import { movedTo, type SetEdit, withEdit, withTimeForWork } from '@ows/core/workouts/edits';
import { t } from 'i18next';
import { confirm } from '@/components/ui/confirm';
import { goBack } from '@/components/ui/Screen';
import { reportSave } from '@/components/ui/toast';
import { workouts } from '@/data/workouts';
import { forgetSet } from '../review/betweenSets';

/** A race's times are its result's. */
function changeSets(workout: Workout, edit: (sets: ExerciseSet[]) => ExerciseSet[]): Promise<boolean> {
  return reportSave(
    workouts.update(workout.id, (saved) => {
      const edited = { ...saved, sets: edit(saved.sets) };
      return saved.source === 'race' ? edited : withTimeForWork(edited);
    }),
  );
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
export function editSet(workout: Workout, setId: string, edit: SetEdit): Promise<boolean> {
  forgetSet(setId);
  return changeSets(workout, (sets) => sets.map((set) => (set.id === setId ? withEdit(set, edit) : set)));
}

/** A null `day` leaves the date. Resolves to whether it was saved. */
export function editDetails(workout: Workout, day: string | null, note: string): Promise<boolean> {
  return reportSave(
    workouts.update(workout.id, (saved) => ({
      ...(day ? movedTo(saved, day, Date.now()) : saved),
      note: note.trim() || undefined,
    })),
  );
}

/** A workout goes with its last set, unless it was a race, whose running remains. */
export async function deleteSet(workout: Workout, setId: string): Promise<void> {
  if (!(await confirmDeletion('deleteSet'))) return;
  forgetSet(setId);
  if (workout.sets.length === 1 && workout.source !== 'race') await removeAndLeave(workout.id);
  else await changeSets(workout, (sets) => sets.filter(({ id }) => id !== setId));
}

export async function deleteWorkout(workout: Workout): Promise<void> {
  const message = workout.source === 'race' ? t('summary:deleteWorkout.raceMessage') : undefined;
  if (await confirmDeletion('deleteWorkout', message)) await removeAndLeave(workout.id);
}
