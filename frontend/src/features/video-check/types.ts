import type { SetupHint } from '@ows/core/coach/types';
import type { ExerciseSet } from '@ows/core/contract/workout';
import type { CameraExerciseId, VariantId } from '@ows/core/exercises/ids';
import type { VideoProblem } from '@/platform/videoFile/types';

export interface FilmedMovement {
  readonly exerciseId: CameraExerciseId;
  readonly variant: VariantId;
}

/** Why a video gave no set: the file, or what it shows. */
export interface Refusal {
  readonly cause: VideoProblem | SetupHint;
  readonly codec?: string;
}

export interface CheckedSet {
  readonly set: ExerciseSet;
  /** Where in the video the set's own clock starts. */
  readonly fromMs: number;
}

export interface CheckedVideo {
  readonly workoutId: string;
  /** At least one. */
  readonly sets: readonly CheckedSet[];
}
