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

interface Keys {
  /** Every place's spellings in the places' order, each between line breaks and led by a space. */
  readonly text: string;
  /** Where in `text` each place's spellings start. */
  readonly starts: readonly number[];
}

/** Plain data, written as JSON at build time, so that opening it is one native parse. */
export interface PlaceIndex {
  /** Biggest first. */
  readonly places: readonly Place[];
  readonly names: Keys;
  /** What other languages call them. */
  readonly otherNames: Keys;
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
/** Found by another name, a place ranks as if it were this many times smaller: Bienne is also a name of Vienna. */
const OTHER_NAME_HANDICAP = 5;
/** Fewer letters start some foreign name of almost every large city. */
const OTHER_NAME_MIN_LETTERS = 4;

/** "Saint Louis" is also found as "St Louis". */
function spellingsOf(name: string): string[] {
  const key = foldText(name);
  const short = key.replace(/\b(saint|sankt|sainte|mount|fort)(?= )/g, (word) => SHORT_FORMS[word]!);
  return short === key ? [key] : [key, short];
}

function keysOf(spellings: readonly (readonly string[])[]): Keys {
  const starts: number[] = [];
  let text = '';
  for (const ofPlace of spellings) {
    starts.push(text.length);
    for (const spelling of ofPlace) text += `\n ${spelling}`;
  }
  return { text: `${text}\n`, starts };
}

export function indexPlaces(unsorted: readonly (Place & { otherNames?: readonly string[] })[]): PlaceIndex {
  const sorted = [...unsorted].sort((a, b) => b.population - a.population || a.id - b.id);
  const names = sorted.map(({ name }) => spellingsOf(name));
  const others = sorted.map(({ otherNames = [] }, place) =>
    [...new Set(otherNames.map(foldText))].filter((key) => key && !names[place]!.includes(key)),
  );
  return {
    places: sorted.map(({ otherNames: _, ...place }) => place),
    names: keysOf(names),
    otherNames: keysOf(others),
  };
}

function placeAt({ starts }: Keys, offset: number): number {
  let [low, high] = [0, starts.length - 1];
  while (low < high) {
    const middle = (low + high + 1) >>> 1;
    if (starts[middle]! <= offset) low = middle;
    else high = middle - 1;
  }
  return low;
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
    const biggest = (keys: Keys, needle: string, handicap: number): { place: Place; weight: number }[] => {
      const matches = new Set<Place>();
      let offset = keys.text.indexOf(needle);
      while (offset >= 0 && matches.size < limit) {
        const place = index.places[placeAt(keys, offset)]!;
        if (inArea(place)) matches.add(place);
        offset = keys.text.indexOf(needle, offset + 1);
      }
      return [...matches].map((place) => ({ place, weight: place.population / handicap }));
    };
    const tiers = [
      { needle: `\n ${name}\n`, inOtherNames: true },
      { needle: `\n ${name}`, inOtherNames: name.length >= OTHER_NAME_MIN_LETTERS },
      { needle: ` ${name}`, inOtherNames: false },
    ];
    for (const { needle, inOtherNames } of tiers) {
      if (found.size >= limit) break;
      const others = inOtherNames ? biggest(index.otherNames, needle, OTHER_NAME_HANDICAP) : [];
      [...biggest(index.names, needle, 1), ...others]
        .sort((a, b) => b.weight - a.weight)
        .forEach(({ place }) => found.add(place));
    }
  }
  return [...found].slice(0, limit);
}
