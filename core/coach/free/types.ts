import type { CameraExerciseId, VariantId } from '../../exercises/ids';
import type { PoseFrame } from '../../pose/frame';
import type { CoachUpdate, SetResult } from '../types';

/** A set, taken as one exercise. All moments are in ms after the free coach's first frame. */
export interface Guess extends SetResult {
  readonly exerciseId: CameraExerciseId;
}

export interface FreeSet {
  readonly recognised: Guess;
  /** Other exercises that counted something of the same work, the likeliest first. */
  readonly runnersUp: readonly Guess[];
  readonly fromMs: number;
  /** When the work ended. Rest runs from here. */
  readonly toMs: number;
}

/** Its phase is `setup` between sets, and never `ended`. */
export interface FreeUpdate extends CoachUpdate {
  /** The exercise of the set under way. */
  readonly exercise: { readonly exerciseId: CameraExerciseId; readonly variant: VariantId } | null;
  /** True on the frame that recognises it, or thinks better of it: say its name before the cues. */
  readonly announce: boolean;
  /** The set that this frame closes. The next may be announced by the same frame. */
  readonly closed: FreeSet | null;
}

/** Coaches a whole workout without being told the exercises. */
export interface FreeCoach {
  push(frame: PoseFrame): FreeUpdate;
  /** The set under way, so far. */
  result(): Guess | null;
  /** Closes the set under way, if there is one. Frames may follow. */
  closeSet(): FreeSet | null;
}
