import type { ExerciseSet } from '@ows/core/contract/workout';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { createRecorder, type Recorder, type WorkoutHeading } from './recorder';
import { useSaving } from './useSaving';

interface Recording extends Pick<Recorder, 'workoutId' | 'keep'> {
  /** Saves the workout and opens its summary. */
  finish(sets: readonly ExerciseSet[]): void;
  /** What to show in place of the screen after a save that failed. */
  failedSave: ReactElement | null;
}

export function useRecorder(heading: WorkoutHeading): Recording {
  const [recorder] = useState(() => createRecorder(heading));
  const { workoutId, keep, workoutOf } = recorder;
  const { finish, failedSave } = useSaving(recorder.save, () => router.replace(`/summary/${workoutId}`));
  useEffect(() => () => void recorder.leave(), [recorder]);
  return { workoutId, keep, finish: (sets) => finish(workoutOf(sets)), failedSave };
}
