import type { FreeUpdate } from '@ows/core/coach/free/types';
import type { GuessedSet } from '@ows/core/workouts/guesses';
import { t } from 'i18next';
import { exerciseName } from '@/data/exerciseNames';
import { createReader, type Readout } from '@/features/form-check/live/readout';
import { setWords } from './words';

type Reading = Omit<Readout, 'flawed'>;

function betweenSets(
  hint: FreeUpdate['hint'],
  last: GuessedSet | undefined,
): Pick<Reading, 'message' | 'tone'> {
  // In a rest the athlete may well be out of view.
  if (hint && !(last && hint === 'nobody')) return { message: t(`coach:hint.${hint}`), tone: 'guide' };
  return last?.choice
    ? { message: setWords(last), tone: 'quiet' }
    : { message: t('freeTraining:ready'), tone: 'good' };
}

/** Reads a set as the form check does, with the exercise's name whenever the banner has nothing else to say. */
export function createFreeReader(): (update: FreeUpdate, timeMs: number, last?: GuessedSet) => Reading {
  let set: { read: ReturnType<typeof createReader>; variant: string; name: string } | null = null;
  let rest: { hint: FreeUpdate['hint']; last?: GuessedSet; reading: Reading } | null = null;

  return (update, timeMs, last) => {
    const { exercise, announce, hint } = update;
    if (!exercise) {
      if (rest?.hint !== hint || rest.last !== last) {
        const reading = { phase: 'setup', athleteSeen: hint === null, amount: 0, formScore: null } as const;
        rest = { hint, last, reading: { ...reading, ...betweenSets(hint, last) } };
      }
      return rest.reading;
    }
    const { exerciseId, variant } = exercise;
    if (announce || set?.variant !== variant) {
      const read = announce || !set ? createReader(exerciseId) : set.read;
      set = { read, variant, name: exerciseName(exerciseId, variant) };
    }
    const reading = set.read(update, timeMs);
    return reading.tone === 'quiet' ? { ...reading, message: set.name } : reading;
  };
}
