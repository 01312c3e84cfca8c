import type { LatLon } from './geo';
import { foldText } from './placesText';

export interface Place extends LatLon {
  /** The GeoNames id. */
  readonly id: number;
  readonly name: string;
  /** Tells namesakes apart: "Germany", "OR, United States". */
  readonly area: string;
  readonly population: number;
}

/** Plain data, written as JSON at build time, so that opening it is one native parse. */
export interface PlaceIndex {
  /** Biggest first. */
  readonly places: readonly Place[];
  /** Every place's search key in the same order, each between line breaks and led by a space. */
  readonly keys: string;
  /** Where in `keys` each place's line starts. */
  readonly keyStarts: readonly number[];
}

const SHORT_FORMS: Readonly<Record<string, string>> = {
  saint: 'st',
  sankt: 'st',
  sainte: 'ste',
  mount: 'mt',
  fort: 'ft',
};
const AREA_NICKNAMES: Readonly<Record<string, string>> = {
  'united states': 'usa us',
  'united kingdom': 'uk gb',
};
const MAX_AREA_WORDS = 3;

/** "Saint Louis" is also found as "St Louis". */
function spellingsOf(name: string): string[] {
  const key = foldText(name);
  const short = key.replace(/\b(saint|sankt|sainte|mount|fort)(?= )/g, (word) => SHORT_FORMS[word]!);
  return short === key ? [key] : [key, short];
}

export function indexPlaces(unsorted: readonly Place[]): PlaceIndex {
  const places = [...unsorted].sort((a, b) => b.population - a.population || a.id - b.id);
  const keyStarts: number[] = [];
  let keys = '';
  for (const { name } of places) {
    keyStarts.push(keys.length);
    for (const spelling of spellingsOf(name)) keys += `\n ${spelling}`;
  }
  return { places, keys: `${keys}\n`, keyStarts };
}

function placeAt({ places, keyStarts }: PlaceIndex, offset: number): Place {
  let [low, high] = [0, keyStarts.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >>> 1;
    if (keyStarts[middle]! <= offset) low = middle;
    else high = middle - 1;
  }
  return places[low]!;
}

function areaFilter(words: readonly string[]): (place: Place) => boolean {
  if (words.length === 0) return () => true;
  const verdicts = new Map<string, boolean>();
  return ({ area }) => {
    if (!verdicts.has(area)) {
      const nicknames = AREA_NICKNAMES[foldText(area.split(',').pop() ?? '')] ?? '';
      const key = ` ${foldText(area)} ${nicknames}`;
      verdicts.set(
        area,
        words.every((word) => key.includes(` ${word}`)),
      );
    }
    return verdicts.get(area)!;
  };
}

/**
 * Whole names first, then names that start with the query, then names with a later word that does; biggest first
 * within each. The last words may name the area: "portland me", "Córdoba, Spain".
 */
export function searchPlaces(index: PlaceIndex, query: string, limit = 8): Place[] {
  const folded = foldText(query);
  if (!folded) return [];
  const words = folded.split(' ');
  const found = new Set<Place>();
  const shortestName = Math.max(1, words.length - MAX_AREA_WORDS);
  for (let nameWords = words.length; nameWords >= shortestName && found.size === 0; nameWords--) {
    const name = words.slice(0, nameWords).join(' ');
    const inArea = areaFilter(words.slice(nameWords));
    for (const needle of [`\n ${name}\n`, `\n ${name}`, ` ${name}`]) {
      let offset = index.keys.indexOf(needle);
      while (offset >= 0 && found.size < limit) {
        const place = placeAt(index, offset);
        if (inArea(place)) found.add(place);
        offset = index.keys.indexOf(needle, offset + 1);
      }
    }
  }
  return [...found];
}
