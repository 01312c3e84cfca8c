import type { ExerciseSet, Workout } from '@ows/core/contract/workout';
import { withTimeForWork } from '@ows/core/workouts/edits';
import { amountOf } from '@ows/core/workouts/records';
import { hasWork } from '@ows/core/workouts/sets';
import { t } from 'i18next';
import { reportSave, toast } from '@/components/ui/toast';
import { newId } from '@/data/ids';
import { ownerUserId } from '@/data/owner';
import { drafts, saveToHistory } from './drafts';

export type WorkoutHeading = Pick<Workout, 'title' | 'stationId'>;

/** Keeps one free workout safe from its first rep until it is in history. */
export interface Recorder {
  readonly workoutId: string;
  /** Stores all the sets so far as a draft. */
  keep(sets: readonly ExerciseSet[]): void;
  workoutOf(sets: readonly ExerciseSet[]): Workout;
  /** Rejects when storage refuses. It can then be called again. */
  save(workout: Workout): Promise<void>;
  /** The screen has gone, by whatever way. Work that was not saved goes to history now. */
  leave(): Promise<void>;
}

/** The camera knows when its set ended, however long the screen then stays open. */
function endOf(set: ExerciseSet | undefined): number {
  return set?.workEndedAt && !set.manual ? Date.parse(set.workEndedAt) : Date.now();
}

export function createRecorder(heading: WorkoutHeading): Recorder {
  const id = newId();
  const startedAt = Date.now();
  let unsaved: Workout | null = null;
  let warned = false;

  const workoutOf = (sets: readonly ExerciseSet[]): Workout =>
    withTimeForWork({
      ...heading,
      id,
      userId: ownerUserId(),
      startedAt: new Date(startedAt).toISOString(),
      endedAt: new Date(Math.max(startedAt, endOf(sets.at(-1)))).toISOString(),
      source: 'free',
      syncedToHealth: false,
      distanceM: 0,
      sets: [...sets],
    });

  return {
    workoutId: id,
    workoutOf,
    keep(sets) {
      const worked = sets.filter(hasWork);
      unsaved = worked.some((set) => amountOf(set) > 0) ? workoutOf(worked) : null;
      (unsaved ? drafts.put(unsaved) : drafts.remove(id)).catch(() => {
        if (!warned) toast(t('saveFailed'), 'fault');
        warned = true;
      });
    },
    async save(workout) {
      unsaved = null;
      await saveToHistory(workout).catch((error: unknown) => {
        unsaved = workout;
        throw error;
      });
    },
    async leave() {
      const workout = unsaved;
      unsaved = null;
      if (workout && (await reportSave(saveToHistory(workout)))) toast(t('formCheck:save.kept'), 'good');
    },
  };
}
