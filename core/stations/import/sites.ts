import type { DataSource } from '../../contract/station';
import type { EquipmentId } from '../equipment';
import type { LatLon } from '../geo';
import { foldText } from '../placesText';
import { positionProblem, refuseWrongAxes } from './degrees';
import { equipmentNamed, isGeneralWord } from './equipmentWords';
import { chooseHeadings, HEADINGS } from './headings';
import { mergeSpots, type Spot } from './merge';
import { cleanName } from './siteNames';
import {
  ImportRefusal,
  quoted,
  type ColumnChoice,
  type Fields,
  type SiteReport,
  type SkippedRow,
  type SourceRow,
  type SourceTable,
} from './types';

const OPENSTREETMAP: DataSource = { name: 'OpenStreetMap contributors', licence: 'ODbL 1.0' };

const TICKED = /^(yes|y|true|x|ja|j|oui|si|sí|sant|wahr|vrai|✓|✔|0*[1-9]\d*([.,]0+)?)$/i;
const TRAIL_WORDS = /\b(trails?|parcours|parcourse|vitaparcours|trimm ?dich\w*|\w*pfad|\w*sparet?)\b/;
const CALISTHENICS_WORDS = /calisthenics|street.?workout/i;

/** Headings by what they hold. A row's value is taken from the first that it fills. */
interface Layout {
  readonly name: readonly string[];
  readonly type: readonly string[];
  readonly equipmentLists: ReadonlySet<string>;
  /** A column a piece, ticked where the station has it. */
  readonly equipmentTicks: ReadonlyMap<string, EquipmentId | undefined>;
}

function layoutOf(headings: readonly string[], choice: ColumnChoice, isOsm: boolean): Layout {
  // OpenStreetMap's other keys that end in "name", such as addr:housename, name something else.
  const names = chooseHeadings(headings, isOsm ? HEADINGS.name.slice(0, 1) : HEADINGS.name, choice.name);
  return {
    name: names.slice(0, 5),
    type: chooseHeadings(headings, HEADINGS.type, choice.type).slice(0, 5),
    equipmentLists: new Set(chooseHeadings(headings, HEADINGS.equipment, choice.equipment)),
    equipmentTicks: new Map(headings.map((heading) => [heading, equipmentNamed(heading)])),
  };
}

/** An extract also holds the gates and benches that a station's outline touches. */
function isTaggedAsStation(fields: Fields): boolean {
  const leisure = fields.get('leisure') ?? '';
  if (leisure.includes('fitness_station') || fields.get('route') === 'fitness_trail') return true;
  if (leisure === 'fitness_centre' || leisure === 'sports_centre') return false;
  return (
    CALISTHENICS_WORDS.test(fields.get('sport') ?? '') ||
    [...fields.keys()].some((key) => key.startsWith('fitness_station'))
  );
}

function reasonToSkip({ fields, position }: SourceRow, needsStationTag: boolean): string | null {
  if (needsStationTag && !isTaggedAsStation(fields)) return 'not tagged as a fitness station';
  const problem = 'problem' in position ? position.problem : positionProblem(position);
  if (problem) return problem;
  const access = fields.get('access') ?? '';
  if (/^(private|no)$/i.test(access)) return `closed to the public (access ${quoted(access)})`;
  return fields.get('indoor') === 'yes' ? 'indoors' : null;
}

function equipmentOf(fields: Fields, layout: Layout, onUnknown: (word: string) => void): EquipmentId[] {
  const equipment: EquipmentId[] = [];
  for (const [heading, value] of fields) {
    const ticked = layout.equipmentTicks.get(heading);
    if (ticked && TICKED.test(value)) equipment.push(ticked);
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
  const { fields, osmId } = row;
  const { lat, lon } = row.position as LatLon;
  const name = layout.name.map((heading) => cleanName(fields.get(heading) ?? '')).find(Boolean) ?? null;
  const equipment = equipmentOf(fields, layout, onUnknown);
  // Mappers often put the machine in the name.
  const namedPiece = osmId && name ? equipmentNamed(name) : undefined;
  if (namedPiece) equipment.push(namedPiece);
  return { lat, lon, osmId, equipment, type: typeOf(fields, layout, name), name: namedPiece ? null : name };
}

/** Turns a file's rows into sites, and says what it left out. */
export function findSites({ headings, rows }: SourceTable, choice: ColumnChoice = {}): SiteReport {
  if (rows.length === 0) throw new ImportRefusal('The file holds no stations.');
  refuseWrongAxes(rows);
  const isOsm = rows.some(({ osmId }) => osmId !== undefined) || headings.includes('@lat');
  const needsStationTag = isOsm && ['leisure', 'amenity', 'highway'].some((key) => headings.includes(key));
  const layout = layoutOf(headings, choice, isOsm);
  const unknownEquipment = new Map<string, number>();
  const onUnknown = (word: string): void =>
    void unknownEquipment.set(word, (unknownEquipment.get(word) ?? 0) + 1);

  const spots: Spot[] = [];
  const skipped: SkippedRow[] = [];
  for (const row of rows) {
    const reason = reasonToSkip(row, needsStationTag);
    if (reason) skipped.push({ label: row.label, reason });
    else spots.push(spotOf(row, layout, onUnknown));
  }
  return {
    rowCount: rows.length,
    sites: mergeSpots(spots),
    skipped,
    unknownEquipment,
    source: isOsm ? OPENSTREETMAP : null,
  };
}
