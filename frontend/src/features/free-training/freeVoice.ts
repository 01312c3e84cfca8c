import type { FreeUpdate } from '@ows/core/coach/free/types';
import { exerciseName } from '@/data/exerciseNames';
import { announce, announceCues } from '@/features/form-check/announce';
import { speakNext } from '@/platform/voice';

/** Long enough for the longest name. Quick steps would cut it short with their next count. */
const NAME_HEARD_AFTER_MS = 1500;

/** Says each update: the exercise's name when it is recognised, and then its counts and cues. */
export function createFreeVoice(): (update: FreeUpdate, timeMs: number) => void {
  let namedAtMs = -Infinity;
  return ({ exercise, announce: isNews, cues }, timeMs) => {
    if (!exercise) return;
    if (isNews) {
      announce(exerciseName(exercise.exerciseId, exercise.variant));
      namedAtMs = timeMs;
    }
    const waits = timeMs - namedAtMs < NAME_HEARD_AFTER_MS;
    if (cues.length > 0) announceCues(cues, exercise.exerciseId, waits ? speakNext : undefined);
  };
}
