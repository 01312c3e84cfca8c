import { keyOf } from '@ows/core/exercises/catalogue';
import {
  type ExerciseId,
  isOwnExercise,
  type LibraryKey,
  modeOf,
  ownNameOf,
  type VariantId,
} from '@ows/core/exercises/ids';
import { t } from 'i18next';
import { formatDuration } from './format';

/** "Push-up" or "Knee push-up". */
export function exerciseName(exerciseId: ExerciseId, variant: VariantId = 'standard'): string {
  if (isOwnExercise(exerciseId)) return ownNameOf(exerciseId);
  return t(`exercises:${keyOf({ exerciseId, variant }) as LibraryKey}.name`);
}

const LONGEST_IN_SECONDS = 99;

/** "12 reps", "45 s", "2:00 min", or "Max" for an open-ended set. */
export function formatAmount(exerciseId: ExerciseId, amount: number | null): string {
  if (amount === null) return t('exercises:amount.max');
  if (modeOf(exerciseId) === 'reps') return t('exercises:amount.reps', { count: amount });
  return amount > LONGEST_IN_SECONDS
    ? t('exercises:amount.minutes', { time: formatDuration(amount * 1000) })
    : t('exercises:amount.seconds', { count: amount });
}
