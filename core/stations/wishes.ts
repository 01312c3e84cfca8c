import type { Station } from '../contract/station';
import { canDoWith, type Movement } from '../exercises/catalogue';
import { EQUIPMENT_IDS } from './equipment';
import { type FilterableLayer, layerOf, onlyRows, type StationLayer } from './layers';
import { equipmentMasks, FLAGS } from './traits';

/** The exercises that decide whether a park is worth the trip. Each one's own rule says what it can be done on. */
const MOVEMENTS = {
  pullUps: { exerciseId: 'pull-up', variant: 'standard' },
  dips: { exerciseId: 'dip', variant: 'standard' },
  rows: { exerciseId: 'row', variant: 'standard' },
} as const satisfies Record<string, Movement>;

/** What an athlete can ask of a station. */
export type Wish = keyof typeof MOVEMENTS | 'lit';
export const WISHES = [...Object.keys(MOVEMENTS), 'lit'] as readonly Wish[];

export interface SortedByWishes {
  /** Known to grant every wish. */
  readonly full: StationLayer;
  /** Known to grant some. */
  readonly partial: StationLayer;
  /** Grants none for sure, but says nothing against any. */
  readonly unknown: StationLayer;
}

/** A sign says nothing about what else stands there. */
const TELLING_PIECES = equipmentMasks(EQUIPMENT_IDS.filter((piece) => piece !== 'sign'));

/** Adds one to each row that has any of the pieces. */
function countRowsWith(
  { equipment }: FilterableLayer,
  masks: readonly number[],
  counts: Uint8Array,
): Uint8Array {
  const total = counts.length;
  const words = Math.min(equipment.length, masks.length);
  for (let row = 0; row < total; row++) {
    let word = 0;
    while (word < words && (equipment[word]![row]! & masks[word]!) === 0) word++;
    if (word < words) counts[row]!++;
  }
  return counts;
}

export function sortByWishes(layer: FilterableLayer, wishes: readonly Wish[]): SortedByWishes {
  if (wishes.length === 0) return { full: layer, partial: onlyRows(layer, []), unknown: onlyRows(layer, []) };
  const { flags } = layer;
  const total = flags.length;
  const movements = wishes.flatMap((wish) => (wish === 'lit' ? [] : MOVEMENTS[wish]));
  const granted = new Uint8Array(total);
  for (const movement of movements)
    countRowsWith(
      layer,
      equipmentMasks(EQUIPMENT_IDS.filter((piece) => canDoWith(movement, [piece]))),
      granted,
    );
  const listed = movements.length > 0 ? countRowsWith(layer, TELLING_PIECES, new Uint8Array(total)) : granted;
  const wantsLight = wishes.includes('lit');
  const lit = wantsLight ? FLAGS.lit : 0;
  const against = (wantsLight ? FLAGS.unlit : 0) | (movements.length > 0 ? FLAGS.hasBroken : 0);

  const [full, partial, unknown]: [number[], number[], number[]] = [[], [], []];
  for (let row = 0; row < total; row++) {
    const count = granted[row]! + (flags[row]! & lit ? 1 : 0);
    if (count === wishes.length) full.push(row);
    else if (count > 0) partial.push(row);
    else if (listed[row] === 0 && (flags[row]! & against) === 0) unknown.push(row);
  }
  return {
    full: onlyRows(layer, full),
    partial: onlyRows(layer, partial),
    unknown: onlyRows(layer, unknown),
  };
}

type Answer = 'yes' | 'no' | 'unknown';

export function answerTo(wish: Wish, station: Station): Answer {
  const { full, unknown } = sortByWishes(layerOf([station]), [wish]);
  return full.x.length > 0 ? 'yes' : unknown.x.length > 0 ? 'unknown' : 'no';
}
