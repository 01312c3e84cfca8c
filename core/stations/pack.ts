import { strFromU8 } from 'fflate';
import type { Station } from '../contract/station';
import { inCatalogueOrder } from './equipment';
import { offsetBy, type LatLon } from './geo';
import { fromCell, toCell, zOrder } from './grid';
import type { FilterableLayer } from './layers';
import { indexNames, type NameIndex, nameMatcher } from './nameSearch';
import {
  columnsOf,
  DAY_MS,
  idToWords,
  PACK_FORMAT,
  PACK_MAGIC,
  packSize,
  PREAMBLE_BYTES,
  TEXT_BLOCK_ROWS,
  wordsToId,
  type PackColumns,
  type PackDetails,
  type PackHeader,
  type PackRecipe,
  type TextColumn,
} from './packLayout';
import { workingEquipmentAt } from './traits';

type Located = Pick<Station, 'id' | 'lat' | 'lon'>;

/** The stations that ship inside the app. A row is decoded only when it is asked for. */
export interface StationPack extends FilterableLayer {
  readonly count: number;
  /** Stands in for every row's `updatedAt`: the rows were current at this instant. */
  readonly builtAt: string;
  readonly recipe: PackRecipe;
  /** -1 when absent. With the station's position as `near`, a present station is found without a scan. */
  rowOf(id: string, near?: LatLon): number;
  /** `rowOf` for many different stations, with at most one scan for all of them. */
  rowsOf(stations: readonly Located[]): number[];
  rowsOnTrail(trailId: string): number[];
  /** The matching rows, a short slice of the pack at a time, from the slice around `near` outwards. */
  rowsNamed(query: string, near: LatLon): Iterable<number[]>;
  /** How many photos the server would show. */
  photoCountAt(row: number): number;
  /** A small JPEG. */
  thumbnailAt(row: number): Uint8Array | null;
  /** The sample park, laid out around a point. Empty in every imported pack. */
  samplesAround(centre: LatLon): Station[];
}

const SIEVE_SHIFT = 12;
const DAMAGED = 'The station pack is damaged or from another release. Write it again with stations:pack.';

/** What a header of format 1 leaves unsaid. */
const FORMAT_1 = { equipmentWords: 1, detailBytes: 0, trailStops: 0 };
const NEWLINE = 10;
/** Hermes decodes and folds this many names in a few milliseconds. */
const SLICE_ROWS = 8 * TEXT_BLOCK_ROWS;

function readLayout(bytes: Uint8Array): { header: PackHeader; columns: PackColumns } {
  if (bytes.length < PREAMBLE_BYTES) throw new Error(DAMAGED);
  const [magic = 0, headerBytes = 0] = new Uint32Array(bytes.buffer, bytes.byteOffset, 2);
  const format = magic >>> 24;
  const isPack = (magic & 0xffffff) === PACK_MAGIC && format >= 1 && format <= PACK_FORMAT;
  if (!isPack || PREAMBLE_BYTES + headerBytes > bytes.length) throw new Error(DAMAGED);
  const text = strFromU8(bytes.subarray(PREAMBLE_BYTES, PREAMBLE_BYTES + headerBytes));
  const stored = JSON.parse(text) as PackHeader;
  const header =
    format > 1 ? stored : { ...stored, ...FORMAT_1, recipe: { thumbnails: stored.thumbnailBytes > 0 } };
  if (packSize(header, headerBytes, format) !== bytes.length) throw new Error(DAMAGED);
  return { header, columns: columnsOf(bytes, header, headerBytes, format) };
}

function textAt({ blocks, lengths, bytes }: TextColumn, row: number): string {
  if (!lengths[row]) return '';
  let start = blocks[Math.floor(row / TEXT_BLOCK_ROWS)]!;
  for (let earlier = row - (row % TEXT_BLOCK_ROWS); earlier < row; earlier++) start += lengths[earlier]!;
  return strFromU8(bytes.subarray(start, start + lengths[row]));
}

/** A slice's rows. Decoding them in one call costs a fraction of a call for each. */
function linesFrom(column: TextColumn, first: number): string {
  const lengths = column.lengths.subarray(first, first + SLICE_ROWS);
  const blockAt = (row: number): number | undefined => column.blocks[row / TEXT_BLOCK_ROWS];
  const bytes = column.bytes.subarray(blockAt(first), blockAt(first + SLICE_ROWS));
  const lines = new Uint8Array(bytes.length + lengths.length - 1).fill(NEWLINE);
  for (let row = 0, start = 0; row < lengths.length; start += lengths[row++]!)
    lines.set(bytes.subarray(start, start + lengths[row]!), start + row);
  return strFromU8(lines);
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
  const { header, columns } = readLayout(bytes);
  const { count, builtAt, recipe } = header;
  const { x, y, equipment, flags, ids, thumbnailEnds, trailKeys, trailRows } = columns;
  const nameSlices: NameIndex[] = [];
  const firstWords = ids.subarray(0, count);
  const published = { status: 'active', createdBy: null, confirmedBy: null, updatedAt: builtAt } as const;

  const wordsAt = (row: number): number[] => [0, 1, 2, 3].map((word) => ids[word * count + row]!);

  function stationAt(row: number): Station {
    const kind = header.kinds[columns.kinds[row] ?? -1];
    if (!kind) throw new RangeError(`The station pack has no row ${row}.`);
    const details = JSON.parse(textAt(columns.details, row) || '{}') as PackDetails;
    const day = columns.days[row];
    return {
      id: wordsToId(wordsAt(row)),
      name: textAt(columns.names, row),
      ...fromCell({ x: x[row]!, y: y[row]! }),
      equipment: inCatalogueOrder([...workingEquipmentAt(columns, row), ...(details.broken ?? [])]),
      ...kind,
      ...details,
      // Noon is the same date in almost every time zone.
      dataDate: day ? new Date(Math.min((day + 0.5) * DAY_MS, Date.parse(builtAt))).toISOString() : null,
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

  function rowsOnTrail(trailId: string): number[] {
    const key = idToWords(trailId)[0]!;
    const rows: number[] = [];
    for (let at = trailKeys.indexOf(key); at >= 0; at = trailKeys.indexOf(key, at + 1))
      rows.push(trailRows[at]!);
    return rows.filter((row) => stationAt(row).trail?.id === trailId);
  }

  function* rowsNamed(query: string, near: LatLon): Iterable<number[]> {
    const match = nameMatcher(query);
    const slices = Math.ceil(count / SLICE_ROWS);
    const home = Math.floor(firstRowFrom(columns, zOrder(toCell(near))) / SLICE_ROWS);
    const order = Array.from({ length: slices }, (_, slice) => slice);
    for (const slice of order.sort((a, b) => Math.abs(a - home) - Math.abs(b - home))) {
      const first = slice * SLICE_ROWS;
      yield match((nameSlices[slice] ??= indexNames(linesFrom(columns.names, first)))).map(
        (row) => first + row,
      );
    }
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

  return {
    count,
    builtAt,
    recipe,
    x,
    y,
    equipment,
    flags,
    stationAt,
    rowOf,
    rowsOf,
    rowsOnTrail,
    rowsNamed,
    photoCountAt: (row) => columns.photoCounts[row] ?? 0,
    thumbnailAt,
    samplesAround,
  };
}
