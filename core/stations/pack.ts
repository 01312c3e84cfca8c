import { strFromU8 } from 'fflate';
import type { Station } from '../contract/station';
import { offsetBy, type LatLon } from './geo';
import { equipmentOfMask, fromCell, toCell, zOrder, type StationColumns } from './grid';
import {
  columnsOf,
  NAME_BLOCK_ROWS,
  idToWords,
  PACK_MAGIC,
  packSize,
  PREAMBLE_BYTES,
  wordsToId,
  type PackColumns,
  type PackHeader,
} from './packLayout';

type Located = Pick<Station, 'id' | 'lat' | 'lon'>;

/** The stations that ship inside the app. A row is decoded only when it is asked for. */
export interface StationPack extends StationColumns {
  readonly count: number;
  /** Stands in for every row's `updatedAt`: the rows were current at this instant. */
  readonly builtAt: string;
  stationAt(row: number): Station;
  /** -1 when absent. With the station's position as `near`, a present station is found without a scan. */
  rowOf(id: string, near?: LatLon): number;
  /** `rowOf` for many different stations, with at most one scan for all of them. */
  rowsOf(stations: readonly Located[]): number[];
  /** A small JPEG. */
  thumbnailAt(row: number): Uint8Array | null;
  /** The sample park, laid out around a point. Empty in every imported pack. */
  samplesAround(centre: LatLon): Station[];
}

const SIEVE_SHIFT = 12;
const DAMAGED = 'The station pack is damaged or from another release. Write it again with stations:pack.';

function readHeader(bytes: Uint8Array): { header: PackHeader; headerBytes: number } {
  if (bytes.length < PREAMBLE_BYTES) throw new Error(DAMAGED);
  const [magic, headerBytes = 0] = new Uint32Array(bytes.buffer, bytes.byteOffset, 2);
  if (magic !== PACK_MAGIC || PREAMBLE_BYTES + headerBytes > bytes.length) throw new Error(DAMAGED);
  const text = strFromU8(bytes.subarray(PREAMBLE_BYTES, PREAMBLE_BYTES + headerBytes));
  const header = JSON.parse(text) as PackHeader;
  if (packSize(header, headerBytes) !== bytes.length) throw new Error(DAMAGED);
  return { header, headerBytes };
}

function nameAt({ nameBlocks, nameLengths, names }: PackColumns, row: number): string {
  let start = nameBlocks[Math.floor(row / NAME_BLOCK_ROWS)]!;
  for (let earlier = row - (row % NAME_BLOCK_ROWS); earlier < row; earlier++) start += nameLengths[earlier]!;
  return strFromU8(names.subarray(start, start + nameLengths[row]!));
}

function firstRowFrom({ x, y }: PackColumns, key: number): number {
  let [low, high] = [0, x.length];
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (zOrder({ x: x[middle]!, y: y[middle]! }) < key) low = middle + 1;
    else high = middle;
  }
  return low;
}

/** Costs the same for any number of stations: it reads the header and lays views over the rest. */
export function openPack(file: Uint8Array): StationPack {
  const bytes = file.byteOffset % 4 === 0 ? file : new Uint8Array(file);
  const { header, headerBytes } = readHeader(bytes);
  const columns = columnsOf(bytes, header, headerBytes);
  const { count, builtAt } = header;
  const { x, y, equipment, ids, thumbnailEnds } = columns;
  const firstWords = ids.subarray(0, count);
  const published = { status: 'active', createdBy: null, confirmedBy: null, updatedAt: builtAt } as const;

  const wordsAt = (row: number): number[] => [0, 1, 2, 3].map((word) => ids[word * count + row]!);

  function stationAt(row: number): Station {
    const kind = header.kinds[columns.kinds[row] ?? -1];
    if (!kind) throw new RangeError(`The station pack has no row ${row}.`);
    return {
      id: wordsToId(wordsAt(row)),
      name: nameAt(columns, row),
      ...fromCell({ x: x[row]!, y: y[row]! }),
      equipment: equipmentOfMask(equipment[row]!),
      ...kind,
      ...published,
    };
  }

  function hasId(row: number, words: readonly number[]): boolean {
    return words.every((word, index) => ids[index * count + row] === word);
  }

  function rowInCell(words: readonly number[], position: LatLon): number {
    const cell = toCell(position);
    for (let row = firstRowFrom(columns, zOrder(cell)); x[row] === cell.x && y[row] === cell.y; row++) {
      if (hasId(row, words)) return row;
    }
    return -1;
  }

  function rowOf(id: string, near?: LatLon): number {
    const words = idToWords(id);
    let row = near ? rowInCell(words, near) : -1;
    if (row >= 0) return row;
    // The station may have moved since the pack was written.
    do row = firstWords.indexOf(words[0]!, row + 1);
    while (row >= 0 && !hasId(row, words));
    return row;
  }

  function rowsOf(stations: readonly Located[]): number[] {
    const wanted = stations.map(({ id }) => idToWords(id));
    const rows = stations.map((station, index) => rowInCell(wanted[index]!, station));
    const missing = new Map(
      stations.flatMap(({ id }, index) => (rows[index]! < 0 ? [[id, index] as const] : [])),
    );
    if (missing.size === 0) return rows;
    // A table of the ids' first bits rules out most rows for one array read each.
    const mayBeMissing = new Uint8Array(2 ** (32 - SIEVE_SHIFT));
    for (const index of missing.values()) mayBeMissing[wanted[index]![0]! >>> SIEVE_SHIFT] = 1;
    for (let row = 0; row < count; row++) {
      if (mayBeMissing[firstWords[row]! >>> SIEVE_SHIFT] === 0) continue;
      const index = missing.get(wordsToId(wordsAt(row)));
      if (index !== undefined) rows[index] = row;
    }
    return rows;
  }

  function thumbnailAt(row: number): Uint8Array | null {
    const [start, end] = [thumbnailEnds[row - 1] ?? 0, thumbnailEnds[row] ?? 0];
    return end > start ? columns.thumbnails.subarray(start, end) : null;
  }

  function samplesAround(centre: LatLon): Station[] {
    return header.samples.map(({ northM, eastM, ...sample }) => ({
      ...sample,
      ...offsetBy(centre, northM, eastM),
      ...published,
      origin: 'sample',
      source: null,
    }));
  }

  return { count, builtAt, x, y, equipment, stationAt, rowOf, rowsOf, thumbnailAt, samplesAround };
}
