import type { CameraExerciseId } from '../../exercises/ids';
import type { Replay } from '../recording';
import type { Coach } from '../types';
import { createFreeCoach } from './freeCoach';
import type { FreeSet, Guess } from './types';

/** The longest set, with every set in `sets`. `exercise` is null when nothing was recognised. */
export interface FreeReplay extends Replay {
  readonly exercise: CameraExerciseId | null;
  readonly sets: { exercise: CameraExerciseId; reps: number; holdSeconds: number; fromMs: number }[];
}

const NOTHING: Omit<Guess, 'exerciseId'> = {
  reps: 0,
  holdSeconds: 0,
  formScore: null,
  variant: 'standard',
  repLog: [],
  holdFaults: [],
  notJudged: [],
};

/** As `createReplay`, without being told the exercise. */
export function createFreeReplay(): { push: Coach['push']; result(): FreeReplay } {
  const coach = createFreeCoach();
  const sets: FreeSet[] = [];
  let firstT: number | undefined;
  return {
    push(frame) {
      firstT ??= frame.t;
      const update = coach.push(frame);
      if (update.closed) sets.push(update.closed);
      return update;
    },
    result() {
      const last = coach.closeSet();
      if (last) sets.push(last);
      const [longest] = [...sets].sort((a, b) => b.toMs - b.fromMs - (a.toMs - a.fromMs));
      const { exerciseId, ...result } = longest?.recognised ?? { exerciseId: null, ...NOTHING };
      return {
        exercise: exerciseId,
        ...result,
        repTimesMs: result.repLog.filter(({ counted }) => counted).map(({ atMs }) => atMs + (firstT ?? 0)),
        sets: sets.map(({ recognised: { exerciseId: exercise, reps, holdSeconds }, fromMs }) => ({
          exercise,
          reps,
          holdSeconds,
          fromMs: Math.round(fromMs),
        })),
      };
    },
  };
}
