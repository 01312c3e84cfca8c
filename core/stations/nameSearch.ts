import type { NearbyStation } from './nearest';
import { foldLines, foldText } from './placesText';

/** Folded names, each led by a space. */
export type NameIndex = readonly string[];

/** Takes one name a line. */
export function indexNames(names: string): NameIndex {
  return foldLines(names)
    .split('\n')
    .map((line) => ` ${line}`);
}

/** Chinese, Japanese and Thai put no spaces between words. */
const UNSPACED = /^[\u0e00-\u0eff\u3040-\u9fff]/;

/** Finds the rows of the names in which each word of the query starts a word, in any order. */
export function nameMatcher(query: string): (lines: NameIndex) => number[] {
  const folded = foldText(query);
  if (!folded) return () => [];
  const [first = '', ...others] = folded.split(' ').map((word) => (UNSPACED.test(word) ? word : ` ${word}`));
  return (lines) => {
    const rows: number[] = [];
    for (let row = 0; row < lines.length; row++) {
      const line = lines[row]!;
      if (line.includes(first) && others.every((word) => line.includes(word))) rows.push(row);
    }
    return rows;
  };
}

/** A trail's name is in all of its stops, so the earliest one found stands for them. */
export function oneStopATrail(found: readonly NearbyStation[]): NearbyStation[] {
  return found.filter(
    ({ station: { trail } }) =>
      !trail ||
      !found.some(({ station }) => station.trail?.id === trail.id && station.trail.stop < trail.stop),
  );
}
