import { exerciseOf, factsOf, type Movement } from '@ows/core/exercises/catalogue';
import type { SearchWords } from '@ows/core/exercises/search';
import type { EquipmentId } from '@ows/core/stations/equipment';
import type { Substitution } from '@ows/core/workouts/matching';
import { estimateMinutes, type Routine, type RoutineStep } from '@ows/core/workouts/routine';
import { t } from 'i18next';
import { exerciseName, formatAmount } from '@/data/exerciseNames';

export const nameOf = ({ exerciseId, variant }: Movement): string => exerciseName(exerciseId, variant);

export function equipmentNames(pieces: readonly EquipmentId[]): string[] {
  return pieces.length > 0 ? pieces.map((piece) => t(`equipment:${piece}`)) : [t('exercises:noEquipment')];
}

export function searchWordsOf(movement: Movement): SearchWords {
  const { group, muscles } = exerciseOf(movement.exerciseId);
  const { needs = [], suits = [] } = factsOf(movement);
  return {
    name: nameOf(movement),
    other: [
      t(`exercises:group.${group}`),
      ...muscles.map((muscle) => t(`exercises:muscle.${muscle}`)),
      ...[...needs, ...suits].map((piece) => t(`equipment:${piece}`)),
    ],
  };
}

/** "3 × 12 reps · 45 s rest". */
export function describeStep({ exerciseId, sets, target, restSeconds }: RoutineStep): string {
  const work = t('train:routine.work', { sets, amount: formatAmount(exerciseId, target) });
  return restSeconds > 0 ? t('train:routine.withRest', { work, seconds: restSeconds }) : work;
}

/** "14 min · 5 exercises". */
export function describeRoutine(routine: Pick<Routine, 'order' | 'steps'>): string {
  return t('train:routine.summary', { minutes: estimateMinutes(routine), count: routine.steps.length });
}

export function describeSubstitution({ missing, from, to }: Substitution): string {
  const words = { piece: t(`equipment:${missing}`), from: nameOf(from) };
  return to ? t('train:routine.swapped', { ...words, to: nameOf(to) }) : t('train:routine.lacking', words);
}
