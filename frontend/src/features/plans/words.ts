import type { Movement } from '@ows/core/exercises/catalogue';
import type { DayType } from '@ows/core/plans/plan';
import type { Slot } from '@ows/core/plans/week';
import type { DayWorkout, Item } from '@ows/core/plans/workout';
import { mondayOf } from '@ows/core/progress/days';
import dayjs from 'dayjs';
import { t } from 'i18next';
import { exerciseName, formatAmount } from '@/data/exerciseNames';

export const nameOf = ({ exerciseId, variant }: Movement): string => exerciseName(exerciseId, variant);

/** Monday is 0. */
export const weekdayName = (weekday: number, format = 'dddd'): string =>
  dayjs()
    .day(weekday + 1)
    .format(format);

export const dayName = (day: number, format?: string): string => weekdayName(day - mondayOf(day), format);

/** "tomorrow", "on Friday" or "next Monday". */
export function whenIs(day: number, today: number): string {
  if (day === today + 1) return t('plans:tomorrow');
  return t(day - today < 7 ? 'plans:on' : 'plans:onNext', { day: dayName(day) });
}

export function workoutName({ kind, focus }: DayType): string {
  if (kind === 'baseline' || kind === 'retest') return t(`plans:workout.${kind}`);
  const name = t(`plans:workout.${focus}`);
  return kind === 'easy' ? t('plans:workout.easy', { name }) : name;
}

/** "3 × 8 reps", or "Max". */
export function describeDose({ movement, sets, target }: Item): string {
  const amount = formatAmount(movement.exerciseId, target);
  return target === null ? amount : t('plans:workout.dose', { sets, amount });
}

/** What is special about a day, if anything. */
export function noteOn({ kind }: Slot, { items }: DayWorkout): string | null {
  if (kind !== 'build') return t(`plans:note.${kind}`);
  return items.every(({ reason }) => reason === 'break') ? t('plans:note.break') : null;
}
