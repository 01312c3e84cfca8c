import { type Level, LEVELS } from '../contract/settings';
import { canDoWith, exerciseOf, factsOf, type Movement } from './catalogue';
import type { Group } from './facts';
import { isCameraMovement } from './ids';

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
  /** Its other names. */
  readonly aliases: readonly string[];
  /** Muscles, equipment and the like. */
  readonly other: readonly string[];
}

const wordsIn = (text: string): string[] =>
  text
    .normalize('NFD')
    .replace(/\p{M}/gu, '')
    .toLowerCase()
    .match(/[\p{L}\p{N}]+/gu) ?? [];
const singular = (word: string): string => word.replace(/(?<=(?:ch|ss))es$|(?<=..)s$/, '');

/** The text from each word on, without its gaps: people type "pushups", "push ups" and "Push-Up" for one thing. */
function tailsOf(text: string): string[] {
  return wordsIn(text).map((_, index, words) => words.slice(index).join(''));
}

/** 0 is the closest match, and -1 none. */
function rankOf(terms: readonly string[], { name, aliases, other }: SearchWords): number {
  const phrase = singular(terms.join(''));
  const names = [name, ...aliases];
  // A plural also finds the whole singular word, but "abs" is not the start of "abduction".
  const hasAll = (texts: readonly string[]): boolean => {
    const tails = texts.flatMap(tailsOf);
    const wholes = [...tails, ...texts.flatMap(wordsIn)];
    return terms.every(
      (term) => tails.some((tail) => tail.startsWith(term)) || wholes.includes(singular(term)),
    );
  };
  return [
    () => names.some((text) => singular(wordsIn(text).join('')) === phrase),
    () => hasAll([name]),
    () => names.some((text) => hasAll([text])),
    () => hasAll([...names, ...other]),
  ].findIndex((matches) => matches());
}

/** The movements that pass the filter, the closest names first. */
export function searchMovements(
  movements: readonly Movement[],
  filter: LibraryFilter,
  wordsOf: (movement: Movement) => SearchWords,
): Movement[] {
  const { query = '', group, cameraOnly, noEquipment, upTo } = filter;
  const allowed = movements.filter(
    (movement) =>
      (!group || exerciseOf(movement.exerciseId).group === group) &&
      (!cameraOnly || isCameraMovement(movement)) &&
      (!noEquipment || canDoWith(movement, [])) &&
      (!upTo || LEVELS.indexOf(factsOf(movement).level) <= LEVELS.indexOf(upTo)),
  );
  const terms = wordsIn(query);
  if (terms.length === 0) return allowed;
  return allowed
    .map((movement) => ({ movement, rank: rankOf(terms, wordsOf(movement)) }))
    .filter(({ rank }) => rank >= 0)
    .sort((a, b) => a.rank - b.rank)
    .map(({ movement }) => movement);
}

/** The first movement of each exercise. */
export function onePerExercise(movements: readonly Movement[]): Movement[] {
  return movements.filter(
    (movement, index) => movements.findIndex((other) => other.exerciseId === movement.exerciseId) === index,
  );
}
