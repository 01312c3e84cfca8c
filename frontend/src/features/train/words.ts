import { exerciseOf, factsOf, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { isOwnExercise } from '@ows/core/exercises/ids';
import type { Prerequisite } from '@ows/core/exercises/ladders';
import type { SearchWords } from '@ows/core/exercises/search';
import type { EquipmentId } from '@ows/core/stations/equipment';
import type { Substitution } from '@ows/core/workouts/matching';
import { estimateMinutes, type Routine, workStepsOf } from '@ows/core/workouts/routine';
import { exists, t } from 'i18next';
import { exerciseName, formatAmount } from '@/data/exerciseNames';

export const nameOf = ({ exerciseId, variant }: Movement): string => exerciseName(exerciseId, variant);

export function equipmentNames(pieces: readonly EquipmentId[]): string[] {
  return pieces.length > 0 ? pieces.map((piece) => t(`equipment:${piece}`)) : [t('exercises:noEquipment')];
}

/** The same thing as other people call it: "press-up", "lats". */
function otherWords(key: string): string[] {
  return exists(`exercises:${key}`) ? t(`exercises:${key}` as 'exercises:squat.also').split(', ') : [];
}

function gatherSearchWords(movement: Movement): SearchWords {
  const { exerciseId, variant } = movement;
  const { group, muscles } = exerciseOf(exerciseId);
  const { needs = [], suits = [] } = factsOf(movement);
  const isOwn = isOwnExercise(exerciseId);
  return {
    name: nameOf(movement),
    aliases: isOwn ? [] : otherWords(`${keyOf(movement)}.also`),
    other: [
      ...(isOwn
        ? []
        : [
            exerciseName(exerciseId),
            ...otherWords(`${exerciseId}.also`),
            ...otherWords(`otherWords.variant.${variant}`),
          ]),
      t(`exercises:group.${group}`),
      ...otherWords(`otherWords.group.${group}`),
      ...muscles.flatMap((muscle) => [
        t(`exercises:muscle.${muscle}`),
        ...otherWords(`otherWords.muscle.${muscle}`),
      ]),
      ...[...needs, ...suits].map((piece) => t(`equipment:${piece}`)),
      ...(needs.length === 0 && !isOwn ? otherWords('otherWords.noEquipment') : []),
    ],
  };
}

const searchWords = new Map<string, SearchWords>();

/** Kept, since looking up two thousand strings for each letter typed would make typing lag. */
export function searchWordsOf(movement: Movement): SearchWords {
  const key = keyOf(movement);
  const words = searchWords.get(key) ?? gatherSearchWords(movement);
  searchWords.set(key, words);
  return words;
}

/** "Pull-up (10 reps)". */
export function describePrerequisite(needed: Prerequisite): string {
  return t('train:ladder.prerequisite', {
    name: nameOf(needed),
    amount: formatAmount(needed.exerciseId, needed.amount),
  });
}

/** "14 min · 5 exercises". */
export function describeRoutine(routine: Pick<Routine, 'blocks'>): string {
  return t('train:routine.summary', {
    minutes: estimateMinutes(routine),
    count: workStepsOf(routine).length,
  });
}

export function describeSubstitution({ missing, from, to }: Substitution): string {
  const words = { piece: t(`equipment:${missing}`), from: nameOf(from) };
  return to ? t('train:routine.swapped', { ...words, to: nameOf(to) }) : t('train:routine.lacking', words);
}
