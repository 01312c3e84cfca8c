import type { Station, StationDraft } from '../contract/station';

/** "OWS" and the format's version, read as one little-endian word. */
export const PACK_MAGIC = 0x0153574f;
/** The magic word, then the length of the JSON header. */
export const PREAMBLE_BYTES = 8;
const ID_WORDS = 4;
/** Names are found by one offset a block and a length a row, which compress far better than an offset a row. */
export const NAME_BLOCK_ROWS = 32;

/** What many rows have in common, stored once. */
export type PackKind = Pick<Station, 'type' | 'origin' | 'source'>;

export interface SampleStation extends Omit<StationDraft, 'lat' | 'lon'> {
  readonly id: string;
  readonly northM: number;
  readonly eastM: number;
}

export interface PackHeader {
  readonly builtAt: string;
  readonly count: number;
  readonly nameBytes: number;
  readonly thumbnailBytes: number;
  readonly kinds: readonly PackKind[];
  readonly samples: readonly SampleStation[];
}

export interface PackColumns {
  readonly x: Uint32Array;
  readonly y: Uint32Array;
  readonly equipment: Uint32Array;
  /** The first word of every id, then the second of every id, and so on. */
  readonly ids: Uint32Array;
  readonly nameBlocks: Uint32Array;
  /** Where each row's thumbnail ends. Empty in a pack without thumbnails. */
  readonly thumbnailEnds: Uint32Array;
  readonly kinds: Uint16Array;
  readonly nameLengths: Uint8Array;
  readonly names: Uint8Array;
  readonly thumbnails: Uint8Array;
}

interface ColumnType<Column> {
  new (buffer: ArrayBufferLike, byteOffset: number, length: number): Column;
  readonly BYTES_PER_ELEMENT: number;
}

function columnsStart(headerBytes: number): number {
  return PREAMBLE_BYTES + Math.ceil(headerBytes / 4) * 4;
}

function nameBlockCount({ count }: PackHeader): number {
  return Math.ceil(count / NAME_BLOCK_ROWS);
}

function thumbnailEndCount({ count, thumbnailBytes }: PackHeader): number {
  return thumbnailBytes > 0 ? count : 0;
}

export function packSize(header: PackHeader, headerBytes: number): number {
  const words = header.count * (3 + ID_WORDS) + nameBlockCount(header) + thumbnailEndCount(header);
  return columnsStart(headerBytes) + words * 4 + header.count * 3 + header.nameBytes + header.thumbnailBytes;
}

/** Views over a pack's bytes, for the writer to fill and the reader to read. Wide columns go first, to stay aligned. */
export function columnsOf(bytes: Uint8Array, header: PackHeader, headerBytes: number): PackColumns {
  let offset = bytes.byteOffset + columnsStart(headerBytes);
  function take<Column>(Type: ColumnType<Column>, length: number): Column {
    const column = new Type(bytes.buffer, offset, length);
    offset += length * Type.BYTES_PER_ELEMENT;
    return column;
  }
  return {
    x: take<Uint32Array>(Uint32Array, header.count),
    y: take<Uint32Array>(Uint32Array, header.count),
    equipment: take<Uint32Array>(Uint32Array, header.count),
    ids: take<Uint32Array>(Uint32Array, header.count * ID_WORDS),
    nameBlocks: take<Uint32Array>(Uint32Array, nameBlockCount(header)),
    thumbnailEnds: take<Uint32Array>(Uint32Array, thumbnailEndCount(header)),
    kinds: take<Uint16Array>(Uint16Array, header.count),
    nameLengths: take<Uint8Array>(Uint8Array, header.count),
    names: take<Uint8Array>(Uint8Array, header.nameBytes),
    thumbnails: take<Uint8Array>(Uint8Array, header.thumbnailBytes),
  };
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
