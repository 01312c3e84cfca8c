import { readFile, stat } from 'node:fs/promises';
import { findHeadingRow, HEADING_SEARCH_ROWS, readCsvTable } from '@ows/core/stations/import/csvTable';
import { readGeoJsonTable } from '@ows/core/stations/import/geoJsonTable';
import { findSites } from '@ows/core/stations/import/sites';
import { type ColumnChoice, ImportRefusal, MAX_ROWS, type SiteReport } from '@ows/core/stations/import/types';
import Papa from 'papaparse';

export const MAX_FILE_MB = 200;
/** Also below a stray first line, so that the refusal is about the JSON and not about missing columns. */
const JSON_START = /^(\{\s*("|$)|\[\s*[{\]])/m;
const SEPARATORS = [',', ';', '\t', '|'];
/** Room for titles and empty rows, which do not count towards the limit. */
const MAX_CSV_LINES = 2 * MAX_ROWS + HEADING_SEARCH_ROWS;

export interface ReadOptions extends ColumnChoice {
  readonly encoding?: string;
}

async function readText(path: string, encoding = 'utf-8'): Promise<string> {
  const file = await stat(path).catch(() => null);
  if (!file?.isFile()) throw new ImportRefusal('There is no such file.');
  if (file.size > MAX_FILE_MB * 2 ** 20)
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
  const delimiter = SEPARATORS.map((separator) => {
    const rows = Papa.parse<string[]>(top, { delimiter: separator, preview: HEADING_SEARCH_ROWS }).data;
    return { separator, columns: rows[findHeadingRow(rows, choice)]?.length ?? 0 };
  })
    .filter(({ columns }) => columns > 0)
    .sort((a, b) => b.columns - a.columns)[0]?.separator;

  const { data, errors } = Papa.parse<string[]>(lines, { delimiter, preview: MAX_CSV_LINES + 1 });
  if (data.length > MAX_CSV_LINES)
    throw new ImportRefusal(`The file has more than ${MAX_ROWS} rows. Split it by region.`);
  // A stray quote swallows the rows after it, so no row of such a file can be trusted.
  const broken = errors.find(({ type }) => type === 'Quotes');
  if (broken && delimiter) {
    throw new ImportRefusal(
      `Row ${(broken.row ?? 0) + 1} has a quote that is not closed. Inside a quoted value, write " as "".`,
    );
  }
  return data;
}

/** Reads GeoJSON or CSV, told apart by content. */
export async function readStationFile(path: string, options: ReadOptions = {}): Promise<SiteReport> {
  const text = await readText(path, options.encoding);
  const start = text.trimStart().slice(0, 100);
  if (start === '') throw new ImportRefusal('The file is empty.');
  if (start.startsWith('<'))
    throw new ImportRefusal('The file is XML or HTML. Convert it to GeoJSON, with osmium or ogr2ogr.');
  const table = JSON_START.test(start)
    ? readGeoJsonTable(parseJson(text))
    : readCsvTable(parseCsv(text, options), options);
  return findSites(table, options);
}
