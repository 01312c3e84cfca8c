import { strToU8 } from 'fflate';
import type { StationDraft } from '../contract/station';
import { equipmentMask, toCell, zOrder } from './grid';
import {
  columnsOf,
  idToWords,
  NAME_BLOCK_ROWS,
  PACK_MAGIC,
  packSize,
  PREAMBLE_BYTES,
  type PackHeader,
  type PackKind,
  type SampleStation,
} from './packLayout';

export interface PackEntry extends StationDraft, PackKind {
  readonly id: string;
  readonly thumbnail?: Uint8Array;
}

const MAX_NAME_BYTES = 0xff;
const MAX_KINDS = 0x10000;

function sum(values: readonly number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

function encode(
  entries: readonly PackEntry[],
  samples: readonly SampleStation[],
  builtAt: string,
): Uint8Array {
  const kindNumbers = new Map<string, number>();
  const rows = entries
    .map((entry) => {
      const cell = toCell(entry);
      return { entry, cell, order: zOrder(cell), name: strToU8(entry.name) };
    })
    .sort((a, b) => a.order - b.order || (a.entry.id < b.entry.id ? -1 : 1));
  const rowKinds = rows.map(({ entry: { type, origin, source } }) => {
    const kind = JSON.stringify({ type, origin, source });
    if (!kindNumbers.has(kind)) kindNumbers.set(kind, kindNumbers.size);
    return kindNumbers.get(kind)!;
  });
  if (kindNumbers.size > MAX_KINDS) throw new Error('The stations have more sources than a pack can hold.');

  const header: PackHeader = {
    builtAt,
    count: rows.length,
    nameBytes: sum(rows.map(({ name }) => name.length)),
    thumbnailBytes: sum(entries.map(({ thumbnail }) => thumbnail?.length ?? 0)),
    kinds: [...kindNumbers.keys()].map((kind) => JSON.parse(kind) as PackKind),
    samples,
  };
  const headerJson = strToU8(JSON.stringify(header));
  const bytes = new Uint8Array(packSize(header, headerJson.length));
  new Uint32Array(bytes.buffer, 0, 2).set([PACK_MAGIC, headerJson.length]);
  bytes.set(headerJson, PREAMBLE_BYTES);

  const columns = columnsOf(bytes, header, headerJson.length);
  columns.kinds.set(rowKinds);
  let [nameEnd, thumbnailEnd] = [0, 0];
  rows.forEach(({ entry, cell, name }, row) => {
    if (name.length > MAX_NAME_BYTES) throw new Error(`The name of station ${entry.id} is too long.`);
    columns.x[row] = cell.x;
    columns.y[row] = cell.y;
    columns.equipment[row] = equipmentMask(entry.equipment);
    idToWords(entry.id).forEach((word, index) => (columns.ids[index * rows.length + row] = word));
    if (row % NAME_BLOCK_ROWS === 0) columns.nameBlocks[row / NAME_BLOCK_ROWS] = nameEnd;
    columns.nameLengths[row] = name.length;
    columns.names.set(name, nameEnd);
    nameEnd += name.length;
    if (entry.thumbnail) columns.thumbnails.set(entry.thumbnail, thumbnailEnd);
    thumbnailEnd += entry.thumbnail?.length ?? 0;
    if (header.thumbnailBytes > 0) columns.thumbnailEnds[row] = thumbnailEnd;
  });
  return bytes;
}

/** A pack of real stations. It never holds samples. */
export function writePack(entries: readonly PackEntry[], builtAt: string): Uint8Array {
  const sample = entries.find(({ origin }) => origin === 'sample');
  if (sample)
    throw new Error(`"${sample.name}" is a sample station, which no pack of real stations may hold.`);
  return encode(entries, [], builtAt);
}

/** A pack with no rows, only samples for the app to lay out near the athlete. */
export function writePackOfSamples(samples: readonly SampleStation[], builtAt: string): Uint8Array {
  return encode([], samples, builtAt);
}
