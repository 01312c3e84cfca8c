import { open, readFile, stat } from 'node:fs/promises';
import {
  findHeadingRow,
  HEADING_SEARCH_ROWS,
  likelyHeadings,
  readCsvTable,
} from '@ows/core/stations/import/csvTable';
import { readGeoJsonTable } from '@ows/core/stations/import/geoJsonTable';
import { findSites } from '@ows/core/stations/import/sites';
import {
  type ColumnChoice,
  ImportRefusal,
  MAX_ROWS,
  type RowChoice,
  type SiteReport,
} from '@ows/core/stations/import/types';
import Papa from 'papaparse';
import { isAtSea } from './coasts';
import { readPbfFile } from './pbfFile';

export const MAX_FILE_MB = 200;
/** Also below a stray first line, so that the refusal is about the JSON and not about missing columns. */
const JSON_START = /^(\{\s*("|$)|\[\s*[{\]])/m;
const SEPARATORS = [',', ';', '\t', '|'];
/** Room for titles and empty rows, which do not count towards the limit. */
const MAX_CSV_LINES = 2 * MAX_ROWS + HEADING_SEARCH_ROWS;

export interface ReadOptions extends ColumnChoice, RowChoice {
  readonly encoding?: string;
  readonly allowSea?: boolean;
}

async function isPbf(path: string): Promise<boolean> {
  const file = await open(path);
  const { buffer } = await file.read(Buffer.alloc(15)).finally(() => file.close());
  return buffer.toString('latin1', 6) === 'OSMHeader';
}

async function readText(path: string, size: number, encoding = 'utf-8'): Promise<string> {
  if (size > MAX_FILE_MB * 2 ** 20)
    throw new ImportRefusal(`The file is over ${MAX_FILE_MB} MB. Split it by region.`);
  const bytes = await readFile(path);
  try {
    return new TextDecoder(encoding, { fatal: true }).decode(bytes);
  } catch {
    throw new ImportRefusal(
      `The file is not ${encoding} text. Save it as UTF-8 CSV or GeoJSON, or name its encoding: --encoding windows-1252.`,
    );
  }
}

function parseJson(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch (error) {
    throw new ImportRefusal(`The file is not one valid GeoJSON document: ${(error as Error).message}.`);
  }
}

/** The separator is the one under which a row of headings appears. Counting marks is misled by titles and decimal commas. */
function parseCsv(text: string, choice: ColumnChoice): string[][] {
  const lines = text.replace(/\r\n?/g, '\n');
  const top = lines.slice(0, 2 ** 18);
  const trials = SEPARATORS.map((separator) => {
    const rows = Papa.parse<string[]>(top, { delimiter: separator, preview: HEADING_SEARCH_ROWS }).data;
    const words = likelyHeadings(rows).filter((cell) => /^\s*\p{L}/u.test(cell)).length;
    return { separator, words, columns: rows[findHeadingRow(rows, choice)]?.length ?? 0 };
  });
  // Where no heading is known, the refusal is to list the real ones: the row that splits into most words.
  const { separator: delimiter, columns } = trials.sort(
    (a, b) => b.columns - a.columns || b.words - a.words,
  )[0]!;

  const { data, errors } = Papa.parse<string[]>(lines, { delimiter, preview: MAX_CSV_LINES + 1 });
  if (data.length > MAX_CSV_LINES)
    throw new ImportRefusal(`The file has more than ${MAX_ROWS} rows. Split it by region.`);
  // A stray quote swallows the rows after it, so no row of such a file can be trusted.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken && columns > 0) {
    throw new ImportRefusal(
      `Row ${(broken.row ?? 0) + 1} has a quote that is not closed. Inside a quoted value, write " as "".`,
    );
  }
  return data;
}

/** Reads an OpenStreetMap extract, GeoJSON or CSV, told apart by content. Only an extract takes long enough for `onProgress`. */
export async function readStationFile(
  path: string,
  options: ReadOptions = {},
  onProgress: (share: number) => void = () => undefined,
): Promise<SiteReport> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new ImportRefusal('There is no such file.');
  if (await isPbf(path)) return findSites(await readPbfFile(path, file.size, onProgress), options);
  const text = await readText(path, file.size, options.encoding);
  const start = text.trimStart().slice(0, 100);
  if (start === '') throw new ImportRefusal('The file is empty.');
  if (start.startsWith('<'))
    throw new ImportRefusal(
      'The file is XML or HTML. Use an .osm.pbf extract, or convert it to GeoJSON with ogr2ogr.',
    );
  const table = JSON_START.test(start)
    ? readGeoJsonTable(parseJson(text))
    : readCsvTable(parseCsv(text, options), options);
  return findSites(table, options, options.allowSea ? undefined : isAtSea);
}
