import type { ExerciseSet } from '@ows/core/contract/workout';
import type { ExerciseId, VariantId } from '@ows/core/exercises/ids';
import type { ReactElement, ReactNode } from 'react';

export interface SetPlan {
  /**
   * `single` runs until Stop or until the athlete walks away. `workout` moves on by itself soon after the
   * target. `race` ends at the target and does not let a manual set be rushed.
   */
  mode: 'single' | 'workout' | 'race';
  workoutId: string;
  exerciseId: ExerciseId;
  variant?: VariantId;
  /** Reps, or seconds for a hold. */
  target?: number;
  weightKg?: number;
}

export interface LiveSetProps extends SetPlan {
  /** Called once, after the camera has been released. */
  onFinish: (set: ExerciseSet) => void;
  /** The set so far, after each rep or second that was counted, for the caller to keep safe. Never a typed number. */
  onProgress?: (set: ExerciseSet) => void;
  onClose?: () => void;
  /** Shown under the top bar. */
  header?: ReactNode;
  /** Starts in manual entry, for an athlete who chose it for the set before. */
  startManual?: boolean;
  /** Shown in place of the set, which waits with the camera closed. */
  paused?: ReactElement;
  /** Ends the set with what has been counted. One that is counted by hand asks for its count. */
  timeUp?: boolean;
  /** Against the clock: no pause follows the last rep. */
  endsAtTarget?: boolean;
  /** Goes on past its target, as a single set does. */
  openEnded?: boolean;
  /** In a race: the most reps or seconds that may be entered by hand so far. It grows with the race's clock. */
  mostByHand?: number;
  onManualChange?: (manual: boolean) => void;
}
