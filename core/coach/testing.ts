import type { CameraExerciseId, VariantId } from '../exercises/ids';
import { CAMERA_EXERCISE_IDS, modeOf, cameraVariantsOf } from '../exercises/ids';
import type { PoseFrame } from '../pose/frame';
import { createCoach } from './coach';
import type { CoachOptions, CoachUpdate, Cue, SetResult } from './types';

export interface CoachedSet extends SetResult {
  readonly updates: CoachUpdate[];
  readonly cues: (Cue & { readonly second: number })[];
}

/** Coaches the frames and keeps everything that was shown and said. */
export function coached(frames: Iterable<PoseFrame>, options: CoachOptions): CoachedSet {
  const coach = createCoach(options);
  const updates: CoachedSet['updates'] = [];
  const cues: CoachedSet['cues'] = [];
  for (const frame of frames) {
    const update = coach.push(frame);
    updates.push(update);
    cues.push(...update.cues.map((cue) => ({ ...cue, second: frame.t / 1000 })));
  }
  return { ...coach.result(), updates, cues };
}

/** The cues as short words, such as `count 3` or `correction depth`. */
export function said({ cues }: CoachedSet): string[] {
  return cues.map(({ second: _second, ...cue }) => Object.values(cue).join(' ').trim());
}

const ALL = CAMERA_EXERCISE_IDS.flatMap((id) =>
  cameraVariantsOf(id).map((variant): [CameraExerciseId, VariantId] => [id, variant]),
);
export const REP_MOVEMENTS = ALL.filter(([id]) => modeOf(id) === 'reps');
export const HOLD_IDS = CAMERA_EXERCISE_IDS.filter((id) => modeOf(id) === 'hold');
