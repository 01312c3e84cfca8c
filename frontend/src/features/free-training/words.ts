import { takenAs, type GuessedSet } from '@ows/core/workouts/guesses';
import { amountOf } from '@ows/core/workouts/records';
import { t } from 'i18next';
import { exerciseName, formatAmount } from '@/data/exerciseNames';

/** "Knee push-up · 12 reps", or "Not a set". */
export function setWords(guessed: GuessedSet): string {
  const { choice } = guessed;
  if (!choice) return t('freeTraining:notASet');
  const set = takenAs(guessed, choice);
  return t('freeTraining:done', {
    name: exerciseName(choice, set.variant),
    amount: formatAmount(choice, amountOf(set)),
  });
}
