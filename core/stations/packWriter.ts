import { strToU8 } from 'fflate';
import type { Station, StationDraft } from '../contract/station';
import { toCell, zOrder } from './grid';
import {
  columnsOf,
  DAY_MS,
  idToWords,
  PACK_FORMAT,
  PACK_MAGIC,
  packSize,
  PREAMBLE_BYTES,
  TEXT_BLOCK_ROWS,
  type PackDetails,
  type PackHeader,
  type PackKind,
  type PackRecipe,
  type SampleStation,
  type TextColumn,
} from './packLayout';
import { traitColumnsOf } from './traits';

export interface PackEntry extends StationDraft, PackKind, PackDetails, Pick<Station, 'dataDate'> {
  readonly id: string;
  readonly photoCount?: number;
  readonly thumbnail?: Uint8Array;
}

const MAX_KINDS = 0x10000;
const NO_TEXT = new Uint8Array(0);

function totalLength(parts: readonly (Uint8Array | undefined)[]): number {
  return parts.reduce((total, part) => total + (part?.length ?? 0), 0);
}

function detailsOf({ facts, trail, broken, equipment, leftSource }: PackEntry): Uint8Array {
  const listedAndBroken = broken?.filter((piece) => equipment.includes(piece));
  const json = JSON.stringify({
    facts: facts && Object.keys(facts).length > 0 ? facts : undefined,
    trail: trail ?? undefined,
    broken: listedAndBroken?.length ? listedAndBroken : undefined,
    leftSource: leftSource || undefined,
  });
  return json === '{}' ? NO_TEXT : strToU8(json);
}

function fillText({ blocks, lengths, bytes }: TextColumn, texts: readonly Uint8Array[]): void {
  let end = 0;
  texts.forEach((text, row) => {
    if (row % TEXT_BLOCK_ROWS === 0) blocks[row / TEXT_BLOCK_ROWS] = end;
    lengths[row] = text.length;
    if (lengths[row] !== text.length) throw new Error("A station's text is too long for the pack.");
    bytes.set(text, end);
    end += text.length;
  });
}

function encode(
  entries: readonly PackEntry[],
  samples: readonly SampleStation[],
  builtAt: string,
  recipe: PackRecipe,
): Uint8Array {
  const placed = entries
    .map((entry) => {
      const cell = toCell(entry);
      return { entry, cell, order: zOrder(cell) };
    })
    .sort((a, b) => a.order - b.order || (a.entry.id < b.entry.id ? -1 : 1));
  const rows = placed.map(({ entry }) => entry);
  const kindNumbers = new Map<string, number>();
  const rowKinds = rows.map(({ type, origin, source }) => {
    const kind = JSON.stringify({ type, origin, source });
    if (!kindNumbers.has(kind)) kindNumbers.set(kind, kindNumbers.size);
    return kindNumbers.get(kind)!;
  });
  if (kindNumbers.size > MAX_KINDS) throw new Error('The stations have more sources than a pack can hold.');
  const [names, details] = [rows.map(({ name }) => strToU8(name)), rows.map(detailsOf)];
  const traits = traitColumnsOf(rows);

  const header: PackHeader = {
    builtAt,
    count: rows.length,
    nameBytes: totalLength(names),
    detailBytes: totalLength(details),
    thumbnailBytes: totalLength(rows.map(({ thumbnail }) => thumbnail)),
    equipmentWords: traits.equipment.length,
    trailStops: rows.filter(({ trail }) => trail).length,
    kinds: [...kindNumbers.keys()].map((kind) => JSON.parse(kind) as PackKind),
    samples,
    recipe,
  };
  const headerJson = strToU8(JSON.stringify(header));
  const bytes = new Uint8Array(packSize(header, headerJson.length, PACK_FORMAT));
  new Uint32Array(bytes.buffer, 0, 2).set([PACK_MAGIC | (PACK_FORMAT << 24), headerJson.length]);
  bytes.set(headerJson, PREAMBLE_BYTES);

  const columns = columnsOf(bytes, header, headerJson.length, PACK_FORMAT);
  columns.kinds.set(rowKinds);
  columns.flags.set(traits.flags);
  traits.equipment.forEach((word, index) => columns.equipment[index]!.set(word));
  fillText(columns.names, names);
  fillText(columns.details, details);
  let [trailStops, thumbnailEnd] = [0, 0];
  placed.forEach(({ entry, cell }, row) => {
    columns.x[row] = cell.x;
    columns.y[row] = cell.y;
    idToWords(entry.id).forEach((word, index) => (columns.ids[index * rows.length + row] = word));
    columns.photoCounts[row] = Math.min(entry.photoCount ?? 0, 0xffff);
    if (entry.dataDate) columns.days[row] = Math.floor(Date.parse(entry.dataDate) / DAY_MS);
    if (entry.trail) {
      columns.trailRows[trailStops] = row;
      columns.trailKeys[trailStops++] = idToWords(entry.trail.id)[0]!;
    }
    if (entry.thumbnail) columns.thumbnails.set(entry.thumbnail, thumbnailEnd);
    thumbnailEnd += entry.thumbnail?.length ?? 0;
    if (header.thumbnailBytes > 0) columns.thumbnailEnds[row] = thumbnailEnd;
  });
  return bytes;
}

/** A pack of real stations. It never holds samples. */
export function writePack(
  entries: readonly PackEntry[],
  builtAt: string,
  recipe: PackRecipe = {},
): Uint8Array {
  const sample = entries.find(({ origin }) => origin === 'sample');
  if (sample)
    throw new Error(`"${sample.name}" is a sample station, which no pack of real stations may hold.`);
  return encode(entries, [], builtAt, recipe);
}

/** A pack with no rows, only samples for the app to lay out near the athlete. */
export function writePackOfSamples(samples: readonly SampleStation[], builtAt: string): Uint8Array {
  return encode([], samples, builtAt, {});
}
