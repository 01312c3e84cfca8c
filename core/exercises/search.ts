import { type Level, LEVELS } from '../contract/settings';
import { canDoWith, exerciseOf, factsOf, type Movement, MOVEMENTS } from './catalogue';
import type { Group } from './facts';
import { isCameraExercise } from './ids';

export interface LibraryFilter {
  readonly query?: string;
  readonly group?: Group | null;
  readonly cameraOnly?: boolean;
  readonly noEquipment?: boolean;
  /** Nothing harder than this. */
  readonly upTo?: Level | null;
}

export interface SearchWords {
  readonly name: string;
  /** Muscles, equipment and the like. */
  readonly other: readonly string[];
}

/** People type "pushups", "push ups" and "Push-Up" for the same thing. */
const squashed = (text: string): string => text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
const singular = (word: string): string => word.replace(/(?<=(?:ch|ss))es$|(?<=..)s$/, '');

/** The movements that pass the filter, those found by name first. */
export function searchMovements(
  filter: LibraryFilter,
  wordsOf: (movement: Movement) => SearchWords,
): Movement[] {
  const { query = '', group, cameraOnly, noEquipment, upTo } = filter;
  const terms = query.split(/\s+/).map(squashed).filter(Boolean).map(singular);
  const hasTerms = (texts: readonly string[]): boolean =>
    terms.every((term) => texts.some((text) => squashed(text).includes(term)));
  const allowed = MOVEMENTS.filter(
    (movement) =>
      (!group || exerciseOf(movement.exerciseId).group === group) &&
      (!cameraOnly || isCameraExercise(movement.exerciseId)) &&
      (!noEquipment || canDoWith(movement, [])) &&
      (!upTo || LEVELS.indexOf(factsOf(movement).level) <= LEVELS.indexOf(upTo)),
  );
  if (terms.length === 0) return allowed;
  const worded = allowed.map((movement) => ({ movement, ...wordsOf(movement) }));
  const byName = worded.filter(({ name }) => hasTerms([name]));
  const byOther = worded.filter(({ name, other }) => !hasTerms([name]) && hasTerms([name, ...other]));
  return [...byName, ...byOther].map(({ movement }) => movement);
}

/** The first movement of each exercise. */
export function onePerExercise(movements: readonly Movement[]): Movement[] {
  return movements.filter(
    (movement, index) => movements.findIndex((other) => other.exerciseId === movement.exerciseId) === index,
  );
}
