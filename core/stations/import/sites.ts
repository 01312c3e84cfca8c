import type { DataSource, StationFacts } from '../../contract/station';
import type { EquipmentId } from '../equipment';
import type { LatLon } from '../geo';
import { foldText } from '../placesText';
import {
  looksSwapped,
  positionProblem,
  refuseSwappedIntoSea,
  refuseWrongAxes,
  type SeaTest,
} from './degrees';
import { equipmentNamed, isGeneralWord } from './equipmentWords';
import { DATE_HEADINGS, factsReader, latestDate, readDate, readYesNo } from './facts';
import { gymPicker, type RowPicker } from './gymRows';
import { chooseHeadings, foldHeading, HEADINGS, matchingHeadings } from './headings';
import { mergeSpots, type Spot } from './merge';
import { cleanName, TRAIL_WORDS } from './siteNames';
import { marksAnEnd, signOf } from './trailStops';
import {
  ImportRefusal,
  quoted,
  type ColumnChoice,
  type Fields,
  type RowChoice,
  type SiteReport,
  type SkippedRow,
  type SourceRow,
  type SourceTable,
} from './types';

const OPENSTREETMAP: DataSource = { name: 'OpenStreetMap contributors', licence: 'ODbL 1.0' };

const CALISTHENICS_WORDS = /calisthenics|street.?workout/i;

/** Headings by what they hold. A row's value is taken from the first that it fills. */
interface Layout {
  readonly name: readonly string[];
  readonly type: readonly string[];
  readonly equipmentLists: ReadonlySet<string>;
  /** A column a piece, ticked where the station has it. */
  readonly equipmentTicks: ReadonlyMap<string, EquipmentId | undefined>;
  readonly dates: readonly string[];
  readonly factsOf: (fields: Fields) => StationFacts;
}

function layoutOf(headings: readonly string[], choice: ColumnChoice, isOsm: boolean): Layout {
  // OpenStreetMap's other keys that end in "name", such as addr:housename, name something else.
  const names = chooseHeadings(headings, isOsm ? HEADINGS.name.slice(0, 1) : HEADINGS.name, choice.name);
  return {
    name: names.slice(0, 5),
    type: chooseHeadings(headings, HEADINGS.type, choice.type).slice(0, 5),
    equipmentLists: new Set(chooseHeadings(headings, HEADINGS.equipment, choice.equipment)),
    equipmentTicks: new Map(headings.map((heading) => [heading, equipmentNamed(foldHeading(heading))])),
    dates: matchingHeadings(headings, DATE_HEADINGS).slice(0, 5),
    factsOf: factsReader(headings),
  };
}

/** An extract also holds the gates and benches that a station's outline touches. */
export function isTaggedAsStation(fields: Fields): boolean {
  const leisure = fields.get('leisure') ?? '';
  if (leisure.includes('fitness_station') || fields.get('route') === 'fitness_trail') return true;
  if (leisure === 'fitness_centre' || leisure === 'sports_centre') return false;
  return (
    CALISTHENICS_WORDS.test(fields.get('sport') ?? '') ||
    [...fields.keys()].some((key) => key.startsWith('fitness_station'))
  );
}

function reasonToSkip({ fields, position }: SourceRow, pick: RowPicker, isAtSea?: SeaTest): string | null {
  const otherKind = pick(fields);
  if (otherKind) return otherKind;
  const problem = 'problem' in position ? position.problem : positionProblem(position);
  if (problem) return problem;
  if (isAtSea && looksSwapped(position as LatLon, isAtSea))
    return 'it lies in the sea: latitude and longitude look swapped';
  const access = fields.get('access') ?? '';
  if (/^(private|no)$/i.test(access)) return `closed to the public (access ${quoted(access)})`;
  return fields.get('indoor') === 'yes' ? 'indoors' : null;
}

function equipmentOf(fields: Fields, layout: Layout, onUnknown: (word: string) => void): EquipmentId[] {
  const equipment: EquipmentId[] = [];
  for (const [heading, value] of fields) {
    const ticked = layout.equipmentTicks.get(heading);
    if (ticked && readYesNo(value)) equipment.push(ticked);
    if (!layout.equipmentLists.has(heading) || isGeneralWord(value)) continue;
    for (const word of value.split(/[;,|/+&\n]|\sand\s/i)) {
      const id = equipmentNamed(word);
      if (id) equipment.push(id);
      else if (!isGeneralWord(word)) onUnknown(word.trim().toLowerCase());
    }
  }
  return equipment;
}

function typeOf(fields: Fields, layout: Layout, name: string | null): Spot['type'] {
  const stated = layout.type.map((heading) => fields.get(heading) ?? '').join(' ');
  if (CALISTHENICS_WORDS.test(stated)) return 'calisthenics';
  const isTrail =
    fields.get('route') === 'fitness_trail' || TRAIL_WORDS.test(foldText(`${stated} ${name ?? ''}`));
  return isTrail ? 'trail' : 'calisthenics';
}

function spotOf(row: SourceRow, layout: Layout, onUnknown: (word: string) => void): Spot {
  const { fields, osmId, onTrail, surroundings: { street, ...around } = {} } = row;
  const { lat, lon } = row.position as LatLon;
  const name = layout.name.map((heading) => cleanName(fields.get(heading) ?? '')).find(Boolean) ?? null;
  const equipment = equipmentOf(fields, layout, onUnknown);
  // Mappers often put the machine in the name.
  const namedPiece = osmId && name ? equipmentNamed(name) : undefined;
  if (namedPiece) equipment.push(namedPiece);
  return {
    lat,
    lon,
    osmId,
    equipment,
    type: typeOf(fields, layout, name),
    name: namedPiece ? null : name,
    street,
    onTrail,
    facts: { ...around, ...layout.factsOf(fields) },
    date: latestDate([row.date, ...layout.dates.map((heading) => readDate(fields.get(heading) ?? ''))]),
    sign: onTrail && signOf(name, fields.get('ref')),
  };
}

/** Turns a file's rows into sites, and says what it left out. */
export function findSites(
  table: SourceTable,
  choice: ColumnChoice & RowChoice = {},
  seaTest?: SeaTest,
): SiteReport {
  const { headings, rows, date, covers } = table;
  if (rows.length === 0) throw new ImportRefusal('The file holds no stations.');
  refuseWrongAxes(rows);
  const isOsm = rows.some(({ osmId }) => osmId !== undefined) || headings.includes('@lat');
  const needsStationTag = isOsm && ['leisure', 'amenity', 'highway'].some((key) => headings.includes(key));
  // OpenStreetMap's axes have one order, and it maps islands that our coasts lack.
  const isAtSea = rows.every(({ osmId }) => osmId) ? undefined : seaTest;
  if (isAtSea) refuseSwappedIntoSea(rows, isAtSea);
  const pick: RowPicker =
    needsStationTag && !choice.only?.length
      ? (fields) => (isTaggedAsStation(fields) ? null : 'not tagged as a fitness station')
      : gymPicker(table, { ...choice, allRows: choice.allRows ?? isOsm });
  const layout = layoutOf(headings, choice, isOsm);
  const unknownEquipment = new Map<string, number>();
  const onUnknown = (word: string): void =>
    void unknownEquipment.set(word, (unknownEquipment.get(word) ?? 0) + 1);

  const spots: Spot[] = [];
  const skipped: SkippedRow[] = [];
  for (const row of rows) {
    const reason = reasonToSkip(row, pick, isAtSea);
    const spot = reason ? null : spotOf(row, layout, onUnknown);
    if (spot && !marksAnEnd(spot, row.fields.get('tourism') === 'information'))
      spots.push({ ...spot, date: spot.date ?? date });
    else skipped.push({ label: row.label, reason: reason ?? "a trail's start, finish or notice board" });
  }
  return {
    rowCount: rows.length,
    sites: mergeSpots(spots),
    skipped,
    unknownEquipment,
    source: isOsm ? OPENSTREETMAP : null,
    covers,
  };
}
