import { createCoach } from '../coach/coach';
import type { ExerciseSet } from '../contract/workout';
import type { CameraExerciseId, VariantId } from '../exercises/ids';
import type { PoseFrame } from '../pose/frame';
import { emptySet } from '../workouts/sets';
import { type Clip, Tape } from './tape';

/** The set that the coach makes of the frames, with their landmarks. */
export function taped(
  frames: readonly PoseFrame[],
  exerciseId: CameraExerciseId,
  variant?: VariantId,
): { set: ExerciseSet; clip: Clip } {
  const coach = createCoach({ exerciseId, variant });
  const tape = new Tape(frames.length);
  for (const frame of frames) {
    tape.add(frame);
    coach.push(frame);
  }
  const set = { ...emptySet('set', { workoutId: 'workout', exerciseId }), ...coach.result() };
  return { set, clip: tape.cut(0, Infinity) };
}
