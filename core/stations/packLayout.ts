import type { Station, StationDraft } from '../contract/station';
import type { TraitColumns } from './traits';

export const PACK_FORMAT = 2;
/** "OWS", which with a byte for the format makes the first little-endian word. */
export const PACK_MAGIC = 0x53574f;
/** The magic word, then the length of the JSON header. */
export const PREAMBLE_BYTES = 8;
const ID_WORDS = 4;
/** Texts are found by one offset a block and a length a row, which compress far better than an offset a row. */
export const TEXT_BLOCK_ROWS = 32;
export const DAY_MS = 86_400_000;

/** What many rows have in common, stored once. */
export type PackKind = Pick<Station, 'type' | 'origin' | 'source'>;

/** What few rows have, stored as JSON and parsed when the row is asked for. */
export type PackDetails = Pick<Station, 'facts' | 'trail' | 'broken' | 'leftSource'>;

export interface SampleStation extends Omit<StationDraft, 'lat' | 'lon'> {
  readonly id: string;
  readonly northM: number;
  readonly eastM: number;
}

/** How a pack was made, so that a server can tell when it is out of date and make the same again. */
export interface PackRecipe {
  readonly bbox?: string;
  readonly thumbnails?: boolean;
  /** Stands for the state of the database that it was read from. */
  readonly edition?: string;
}

export interface PackHeader {
  readonly builtAt: string;
  readonly count: number;
  readonly nameBytes: number;
  readonly thumbnailBytes: number;
  readonly kinds: readonly PackKind[];
  readonly samples: readonly SampleStation[];
  /** Each word holds 32 pieces. */
  readonly equipmentWords: number;
  readonly detailBytes: number;
  readonly trailStops: number;
  readonly recipe: PackRecipe;
}

export interface TextColumn {
  readonly blocks: Uint32Array;
  readonly lengths: Uint8Array | Uint16Array;
  readonly bytes: Uint8Array;
}

export interface PackColumns extends TraitColumns {
  readonly x: Uint32Array;
  readonly y: Uint32Array;
  /** The first word of every id, then the second of every id, and so on. */
  readonly ids: Uint32Array;
  /** Where each row's thumbnail ends. Empty in a pack without thumbnails. */
  readonly thumbnailEnds: Uint32Array;
  /** The rows that are on a trail, and the first word of that trail's id. */
  readonly trailRows: Uint32Array;
  readonly trailKeys: Uint32Array;
  readonly kinds: Uint16Array;
  /** The data's date in days since 1970, or 0. */
  readonly days: Uint16Array;
  readonly photoCounts: Uint16Array;
  readonly names: TextColumn;
  readonly details: TextColumn;
  readonly thumbnails: Uint8Array;
}

interface ColumnType<Column> {
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): Column;
  readonly BYTES_PER_ELEMENT: number;
}

type Take = <Column>(Type: ColumnType<Column>, length: number) => Column;

/** The columns in the file's order. Wide ones go first, to stay aligned. Format 1 has none of the `added` ones. */
function layOut(header: PackHeader, format: number, take: Take): PackColumns {
  const { count, thumbnailBytes, trailStops } = header;
  const blocks = Math.ceil(count / TEXT_BLOCK_ROWS);
  const added = (length: number): number => (format > 1 ? length : 0);
  const words = (length: number): Uint32Array => take<Uint32Array>(Uint32Array, length);
  const halves = (length: number): Uint16Array => take<Uint16Array>(Uint16Array, length);
  const bytes = (length: number): Uint8Array => take<Uint8Array>(Uint8Array, length);

  const [x, y] = [words(count), words(count)];
  const equipment = Array.from({ length: header.equipmentWords }, () => words(count));
  const ids = words(count * ID_WORDS);
  const [nameBlocks, detailBlocks] = [words(blocks), words(added(blocks))];
  const thumbnailEnds = words(thumbnailBytes > 0 ? count : 0);
  const [trailRows, trailKeys] = [words(trailStops), words(trailStops)];
  const [kinds, days, detailLengths] = [halves(count), halves(added(count)), halves(added(count))];
  const photoCounts = halves(added(count));
  const flags = format > 1 ? bytes(count) : new Uint8Array(count);
  const names = { blocks: nameBlocks, lengths: bytes(count), bytes: bytes(header.nameBytes) };
  const details = { blocks: detailBlocks, lengths: detailLengths, bytes: bytes(header.detailBytes) };
  const thumbnails = bytes(thumbnailBytes);
  return {
    x,
    y,
    equipment,
    ids,
    thumbnailEnds,
    trailRows,
    trailKeys,
    kinds,
    days,
    photoCounts,
    flags,
    names,
    details,
    thumbnails,
  };
}

function columnsStart(headerBytes: number): number {
  return PREAMBLE_BYTES + Math.ceil(headerBytes / 4) * 4;
}

export function packSize(header: PackHeader, headerBytes: number, format: number): number {
  let size = columnsStart(headerBytes);
  layOut(header, format, (Type, length) => {
    size += length * Type.BYTES_PER_ELEMENT;
    return new Type(new ArrayBuffer(0), 0, 0);
  });
  return size;
}

/** Views over a pack's bytes, for the writer to fill and the reader to read. */
export function columnsOf(
  file: Uint8Array,
  header: PackHeader,
  headerBytes: number,
  format: number,
): PackColumns {
  let offset = file.byteOffset + columnsStart(headerBytes);
  return layOut(header, format, (Type, length) => {
    const column = new Type(file.buffer, offset, length);
    offset += length * Type.BYTES_PER_ELEMENT;
    return column;
  });
}

export function idToWords(id: string): number[] {
  const hex = id.replace(/-/g, '');
  return [hex.slice(0, 8), hex.slice(8, 16), hex.slice(16, 24), hex.slice(24)].map((word) =>
    Number(`0x${word}`),
  );
}

export function wordsToId(words: readonly number[]): string {
  const hex = words.map((word) => word.toString(16).padStart(8, '0')).join('');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
}
