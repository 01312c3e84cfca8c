import type { FaultId } from '@ows/core/coach/faults';
import type { ExerciseSet } from '@ows/core/contract/workout';
import { isCameraExercise } from '@ows/core/exercises/ids';
import { worstRepFor } from '@ows/core/review/remarks';
import { spanOfSet } from '@ows/core/review/reps';
import { router } from 'expo-router';
import { create } from 'zustand';

export interface Opening {
  /** A place in the rep log. A hold has none. */
  index?: number;
  fault?: FaultId;
}

/** What the review was asked to show. It is no part of the address, since the set need not be saved. */
export const useAskedReview = create<{ set: ExerciseSet; opening: Opening } | null>(() => null);

/** False for a set that no camera saw, and for a hold that was stored without its timeline. */
export function canReview(set: ExerciseSet): boolean {
  return isCameraExercise(set.exerciseId) && spanOfSet(set) !== null;
}

/** Over the summary, which stays mounted and so keeps its landmarks. */
export function openReview(set: ExerciseSet, opening: Opening): void {
  useAskedReview.setState({ set, opening }, true);
  router.push('/review');
}

/** Opens where the fault shows most. */
export function openReviewOn(set: ExerciseSet, fault: FaultId): void {
  const { repLog } = set;
  openReview(set, { fault, index: repLog.length > 0 ? worstRepFor(fault, repLog) : undefined });
}
