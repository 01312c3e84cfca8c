import type { Station } from '../contract/station';
import { EQUIPMENT_IDS, type EquipmentId, workingEquipment } from './equipment';

export const FLAGS = { lit: 1, unlit: 2, hasBroken: 4 } as const;
const WORD_BITS = 32;
const BIT_OF = new Map(EQUIPMENT_IDS.map((piece, bit) => [piece, bit]));

/** What the map filters by, as columns that are read without decoding a station. */
export interface TraitColumns {
  /** The working pieces. Bit n of word w stands for `EQUIPMENT_IDS[32 * w + n]`. */
  readonly equipment: readonly Uint32Array[];
  readonly flags: Uint8Array;
}

/** One number for each word of `TraitColumns.equipment`. */
export function equipmentMasks(pieces: readonly EquipmentId[]): number[] {
  const masks = new Array<number>(Math.ceil(EQUIPMENT_IDS.length / WORD_BITS)).fill(0);
  for (const piece of pieces) {
    const bit = BIT_OF.get(piece)!;
    masks[Math.floor(bit / WORD_BITS)]! |= 1 << (bit % WORD_BITS);
  }
  return masks;
}

export function traitColumnsOf(
  stations: readonly Pick<Station, 'equipment' | 'broken' | 'facts'>[],
): TraitColumns {
  const equipment = equipmentMasks([]).map(() => new Uint32Array(stations.length));
  const flags = new Uint8Array(stations.length);
  stations.forEach((station, row) => {
    const working = workingEquipment(station);
    equipmentMasks(working).forEach((mask, word) => (equipment[word]![row] = mask));
    const lit = station.facts?.lit;
    const light = lit === undefined ? 0 : lit ? FLAGS.lit : FLAGS.unlit;
    flags[row] = light | (working.length < station.equipment.length ? FLAGS.hasBroken : 0);
  });
  return { equipment, flags };
}

/** A pack with more pieces than this release knows, or fewer, gives those that both know. */
export function workingEquipmentAt({ equipment }: TraitColumns, row: number): EquipmentId[] {
  return EQUIPMENT_IDS.filter(
    (_, bit) => ((equipment[Math.floor(bit / WORD_BITS)]?.[row] ?? 0) >>> (bit % WORD_BITS)) & 1,
  );
}
