import { isUsable, readPoint, readPosition } from './degrees';
import { isRecord, pinOf } from './geometry';
import {
  chooseHeadings,
  findHeading,
  foldHeading,
  HEADINGS,
  listHeadings,
  matchingHeadings,
} from './headings';
import {
  ImportRefusal,
  refuseTooManyRows,
  type ColumnChoice,
  type Fields,
  type Reading,
  type SourceTable,
} from './types';

type Cells = readonly string[];

/** Titles and notes may stand above the headings. */
export const HEADING_SEARCH_ROWS = 30;
const MAX_COLUMNS = 1000;
const MAX_HEADING_LENGTH = 100;
const TRIAL_ROWS = 200;

function headingsOf(cells: Cells): string[] {
  return cells.slice(0, MAX_COLUMNS).map((cell) => cell.trim().slice(0, MAX_HEADING_LENGTH));
}

function namesAxes(headings: Cells, choice: ColumnChoice): boolean {
  const [lats = [], lons = []] = (['lat', 'lon'] as const).map((axis) => {
    const wanted = choice[axis];
    if (wanted === undefined) return matchingHeadings(headings, HEADINGS[axis]);
    return headings.filter((heading) => heading === findHeading(headings, wanted));
  });
  return lats.some((lat) => lons.some((lon) => lon !== lat));
}

/** The first row that names the position's columns, or -1. */
export function findHeadingRow(table: readonly Cells[], choice: ColumnChoice): number {
  const top = table.slice(0, HEADING_SEARCH_ROWS).map(headingsOf);
  const row = top.findIndex((headings) => namesAxes(headings, choice));
  if (row >= 0 || choice.lat !== undefined || choice.lon !== undefined) return row;
  return top.findIndex((headings) => matchingHeadings(headings, HEADINGS.point).length > 0);
}

type PositionReader = (fields: Fields) => Reading;

/** A cell of JSON is GeoJSON, and so has the longitude first, unless its heading names the order. */
function pointReader(heading: string): PositionReader {
  const folded = foldHeading(heading);
  const [latFirst, lonFirst] = [/^(lat|geo point)/.test(folded), /^(lon|lng|geometry coord)/.test(folded)];
  return (fields) => {
    const cell = fields.get(heading) ?? '';
    if (latFirst || !/^[[{]/.test(cell)) return readPoint(cell, lonFirst);
    try {
      // Python writes its dictionaries with single quotes.
      const json: unknown = JSON.parse(cell.replace(/'/g, '"'));
      return pinOf(isRecord(json) ? json : { coordinates: json }, false);
    } catch {
      return readPoint(cell, true);
    }
  };
}

/** Files often carry degrees and a national grid side by side: the columns that hold degrees win. */
function choosePositionReader(
  headings: Cells,
  rows: readonly Fields[],
  choice: ColumnChoice,
): PositionReader {
  const lats = chooseHeadings(headings, HEADINGS.lat, choice.lat).slice(0, 5);
  const lons = chooseHeadings(headings, HEADINGS.lon, choice.lon).slice(0, 5);
  const points =
    choice.lat === undefined && choice.lon === undefined ? matchingHeadings(headings, HEADINGS.point) : [];
  const readers = [
    ...lats.flatMap((lat) =>
      lons
        .filter((lon) => lon !== lat)
        .map(
          (lon): PositionReader =>
            (fields) =>
              readPosition(fields.get(lat) ?? '', fields.get(lon) ?? ''),
        ),
    ),
    ...points.map(pointReader),
  ];
  const step = Math.ceil(rows.length / TRIAL_ROWS);
  const trial = rows.filter((_, index) => index % step === 0);
  const usable = readers.map((read) => trial.filter((fields) => isUsable(read(fields))).length);
  // The surest headings keep their place unless they are mostly unusable.
  const enough = Math.max(...usable) / 2;
  return readers[usable.findIndex((count) => count >= enough)]!;
}

function fieldsOf(headings: Cells, cells: Cells): Fields {
  const fields = new Map<string, string>();
  cells.forEach((cell, column) => {
    const [heading, value] = [headings[column], cell.trim()];
    if (heading && value && !fields.has(heading)) fields.set(heading, value);
  });
  return fields;
}

/** Where no heading is known: the first row that is as full as the table's usual row is, which no title is. */
export function likelyHeadings(table: readonly Cells[]): Cells {
  const top = table.slice(0, HEADING_SEARCH_ROWS);
  const filled = (cells: Cells): number => cells.filter((cell) => cell.trim() !== '').length;
  const widths = top
    .map(filled)
    .filter((width) => width > 1)
    .sort((a, b) => a - b);
  const usual = widths[Math.floor((widths.length - 1) / 2)] ?? 1;
  return top.find((cells) => filled(cells) >= usual) ?? [];
}

function refuseMissingHeadings(table: readonly Cells[]): never {
  throw new ImportRefusal(
    `No latitude and longitude columns were found among ${listHeadings(headingsOf(likelyHeadings(table)))}. ` +
      'Name them with --lat and --lon.',
  );
}

/** Rows are numbered as a spreadsheet shows them. */
export function readCsvTable(table: readonly Cells[], choice: ColumnChoice): SourceTable {
  const headingRow = findHeadingRow(table, choice);
  if (headingRow < 0) refuseMissingHeadings(table);
  if (table[headingRow]!.length > MAX_COLUMNS)
    throw new ImportRefusal(`The file has more than ${MAX_COLUMNS} columns.`);
  const headings = headingsOf(table[headingRow]!);
  const isFilled = (cell: string): boolean => cell.trim() !== '';
  const body = table
    .map((cells, index) => ({ cells, index }))
    .filter(({ cells, index }) => index > headingRow && cells.some(isFilled));
  refuseTooManyRows(body.length);

  const fields = body.map(({ cells }) => fieldsOf(headings, cells));
  const positionOf = choosePositionReader(headings, fields, choice);
  const rows = body.map(({ cells, index }, row) => {
    const position = positionOf(fields[row]!);
    const extra = cells.slice(headings.length);
    // Unquoted decimal commas split 59,4 into two whole numbers that would pass for a position.
    const isShifted =
      extra.some(isFilled) || (extra.length > 0 && 'lat' in position && Number.isInteger(position.lat));
    const problem = `${cells.length} cells under ${headings.length} headings: quote any value that holds the separator`;
    return { label: `row ${index + 1}`, fields: fields[row]!, position: isShifted ? { problem } : position };
  });
  return { headings, rows };
}
