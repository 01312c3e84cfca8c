import type { FaultId } from '@ows/core/coach/faults';
import type { ExerciseSet } from '@ows/core/contract/workout';
import { isCameraExercise } from '@ows/core/exercises/ids';
import { worstRepFor } from '@ows/core/review/remarks';
import { spanOfSet } from '@ows/core/review/reps';
import { useState, type ReactElement } from 'react';
import { Review, type Opening } from './Review';

interface Reviewing {
  /** False for a set that no camera saw, and for a hold that was stored without its timeline. */
  canOpen: boolean;
  open(opening: Opening): void;
  /** Opens where the fault shows most. */
  openOn(fault: FaultId): void;
  /** To be rendered anywhere in the screen. */
  review: ReactElement | null;
}

export function useReview(set: ExerciseSet): Reviewing {
  const [opening, open] = useState<Opening | null>(null);
  const { repLog } = set;
  const canOpen = isCameraExercise(set.exerciseId) && spanOfSet(set) !== null;
  // Another device may change the set while it is open.
  const isOpen = canOpen && opening && (opening.index ?? -1) < repLog.length;
  return {
    canOpen,
    open,
    openOn: (fault) =>
      open({ fault, index: repLog.length > 0 ? Math.max(0, worstRepFor(fault, repLog)) : undefined }),
    review: isOpen ? <Review set={set} opening={opening} onClose={() => open(null)} /> : null,
  };
}
