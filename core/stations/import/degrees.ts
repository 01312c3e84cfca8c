import type { LatLon } from '../geo';
import { ImportRefusal, quoted, type Reading, type SourceRow } from './types';

const MAX_CELL_LENGTH = 40;
const DECIMAL = /^[+-]?(\d+([.,]\d*)?|[.,]\d+)(e[+-]?\d+)?$/i;
/** "6 588 557", "6,588,557": only ever metres. */
const GROUPED = /^-?\d{1,3}(([ ,.'])\d{3})(\2\d{3})+$|^-?\d{1,3}[ ']\d{3}$/;
const SEXAGESIMAL = /^([+-]?)([\d.,]+) ?[°º](?: ?([\d.,]+) ?['′’])?(?: ?([\d.,]+) ?(?:"|″|”|''))?$/;

function decimal(text: string): number {
  return Number(text.replace(',', '.'));
}

function unsignedForm(text: string): number {
  if (DECIMAL.test(text)) return decimal(text);
  if (GROUPED.test(text)) return Number(text.replace(/[ ,.']/g, ''));
  const [, sign, degrees, minutes = '0', seconds = '0'] = SEXAGESIMAL.exec(text) ?? [];
  if (degrees === undefined || decimal(minutes) >= 60 || decimal(seconds) >= 60) return NaN;
  return (sign === '-' ? -1 : 1) * (decimal(degrees) + decimal(minutes) / 60 + decimal(seconds) / 3600);
}

/** Undoes a spreadsheet's dress: the apostrophe of a number kept as text, full-width digits and accounting negatives. */
function plainNumber(cell: string): string {
  return cell
    .replace(/[\uff01-\uff5e]/g, (wide) => wide.normalize('NFKC'))
    .replace(/\s+/g, ' ')
    .trim()
    .replace(/^'/, '')
    .replace(/[−–]/, '-')
    .replace(/^\(([\d.,]+)\)$|^([\d.,]+)-$/, '-$1$2')
    .toUpperCase();
}

/** Reads "59.4", "59,4", "59.4° N" and 59°24'0"N. NaN for anything else, such as "E" on a latitude. */
function parseDegrees(cell: string, axis: keyof LatLon): number {
  if (cell.length > MAX_CELL_LENGTH) return NaN;
  const text = plainNumber(cell);
  const letters = axis === 'lat' ? /^[NS] ?| ?[NS]$/ : /^[EW] ?| ?[EW]$/;
  const hemisphere = letters.exec(text)?.[0];
  const value = unsignedForm(text.replace(letters, ''));
  if (hemisphere === undefined) return value;
  if (value < 0) return NaN;
  return /[SW]/.test(hemisphere) ? -value : value;
}

export function readPosition(latCell: string, lonCell: string): Reading {
  if (!latCell || !lonCell) return { problem: 'no position' };
  const position = { lat: parseDegrees(latCell, 'lat'), lon: parseDegrees(lonCell, 'lon') };
  if (Number.isNaN(position.lat)) return { problem: `the latitude ${quoted(latCell)} is not a number` };
  if (Number.isNaN(position.lon)) return { problem: `the longitude ${quoted(lonCell)} is not a number` };
  return position;
}

/** "POINT (lon lat)" as GIS tools write it, or a pair: "lat, lon" as map apps copy it, unless the heading says otherwise. */
export function readPoint(cell: string, lonFirst: boolean): Reading {
  if (!cell) return { problem: 'no position' };
  const text = cell.slice(0, 4 * MAX_CELL_LENGTH);
  const wkt = /^POINT ?Z? ?\( ?(\S+) ([^\s)]+)/i.exec(text);
  if (wkt) return readPosition(wkt[2]!, wkt[1]!);
  const pair = /^[([]? ?(-?\d+\.\d+) ?[,;] ?(-?\d+\.\d+) ?[)\]]?$/.exec(text);
  if (!pair) return { problem: `the position ${quoted(cell)} is not a point` };
  return lonFirst ? readPosition(pair[2]!, pair[1]!) : readPosition(pair[1]!, pair[2]!);
}

/** Web Mercator, which the map and the pack use, ends here. */
const MAX_LAT = 85;
/** A missing position becomes 0, 0, give or take what a change of projection adds. It is open sea. */
const NOWHERE_DEGREES = 0.1;

export function positionProblem({ lat, lon }: LatLon): string | null {
  if (lat === 0 && lon === 0) return 'the position is 0, 0';
  if (Math.hypot(lat, lon) < NOWHERE_DEGREES) return 'the position is almost 0, 0';
  return Math.abs(lat) <= MAX_LAT && Math.abs(lon) <= 180
    ? null
    : `latitude ${lat}, longitude ${lon} is off the map`;
}

export function isUsable(reading: Reading): reading is LatLon {
  return 'lat' in reading && positionProblem(reading) === null;
}

export const CONVERT_TO_DEGREES =
  'Convert the file to WGS 84 (EPSG:4326), for example with ogr2ogr -t_srs EPSG:4326.';

const SWAP_ADVICE = 'GeoJSON puts longitude first; in a CSV file, name the columns with --lat and --lon.';
/** Some of a swapped country falls on another continent, so the share at sea can be small. */
const SWAPPED_SHARE_AT_SEA = 0.1;

/** Far from any coast. */
export type SeaTest = (position: LatLon) => boolean;

export function looksSwapped({ lat, lon }: LatLon, isAtSea: SeaTest): boolean {
  return Math.abs(lon) <= MAX_LAT && isAtSea({ lat, lon }) && !isAtSea({ lat: lon, lon: lat });
}

/** Refuses a file that fits the land better with its axes swapped. */
export function refuseSwappedIntoSea(rows: readonly SourceRow[], isAtSea: SeaTest): void {
  const placed = rows.flatMap(({ label, position }) => (isUsable(position) ? [{ label, ...position }] : []));
  const wrong = placed.filter((position) => looksSwapped(position, isAtSea));
  const right = placed.filter(
    ({ lat, lon }) => Math.abs(lon) > MAX_LAT || looksSwapped({ lat: lon, lon: lat }, isAtSea),
  );
  if (wrong.length <= right.length || wrong.length < placed.length * SWAPPED_SHARE_AT_SEA) return;
  const { label, lat, lon } = wrong[0]!;
  throw new ImportRefusal(
    `Latitude and longitude look swapped: ${label} has latitude ${lat}, longitude ${lon}, which is in the sea. ` +
      `${SWAP_ADVICE} If it is on a small island, add --allow-sea.`,
  );
}

/** When most positions are wrong in one way, the few that look right are wrong too. */
export function refuseWrongAxes(rows: readonly SourceRow[]): void {
  const placed = rows.flatMap(({ label, position }) => ('lat' in position ? [{ label, ...position }] : []));
  const refuseIfMost = (isWrong: (position: LatLon) => boolean, cause: string, fix: string): void => {
    const wrong = placed.filter(isWrong);
    if (wrong.length * 2 <= placed.length) return;
    const { label, lat, lon } = wrong[0]!;
    throw new ImportRefusal(`${cause}: ${label} has latitude ${lat}, longitude ${lon}. ${fix}`);
  };
  refuseIfMost(
    ({ lat, lon }) => Math.max(Math.abs(lat), Math.abs(lon)) > 360,
    'The positions look like projected metres, not degrees',
    CONVERT_TO_DEGREES,
  );
  refuseIfMost(
    ({ lat, lon }) => Math.abs(lat) > 90 && Math.abs(lon) <= 90,
    'Latitude and longitude look swapped',
    SWAP_ADVICE,
  );
}
