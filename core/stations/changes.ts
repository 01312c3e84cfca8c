import type { Station } from '../contract/station';
import { type DescribedStation, FACT_IDS, type StationChanges } from '../contract/stationChanges';
import { EQUIPMENT_IDS, type EquipmentId } from './equipment';
import { distanceM, type LatLon } from './geo';

/** The pack rounds positions, so a smaller step is not a move. */
const LEAST_MOVE_M = 2;

/** An edit's changes, and those that no edit can make. */
export interface StationPatch extends StationChanges, Partial<Pick<Station, 'status' | 'dataDate'>> {
  broken?: StationChanges['pieces'];
}

type Patchable = DescribedStation & Partial<Pick<Station, 'status' | 'dataDate' | 'broken'>>;

const GROUPS = ['pieces', 'broken', 'facts'];

/** The things that a patch sets independently of each other, such as `name` and `pieces.rings`. */
export function partsOf(patch: StationPatch): Map<string, unknown> {
  const parts = Object.entries(patch).flatMap(([key, value]): [string, unknown][] =>
    GROUPS.includes(key)
      ? Object.entries(value ?? {}).map(([member, inner]) => [`${key}.${member}`, inner])
      : [[key, value]],
  );
  return new Map(parts.filter(([, value]) => value !== undefined));
}

export function keepParts(patch: StationPatch, keep: (part: string) => boolean): StationPatch {
  const kept: Record<string, unknown> = {};
  for (const [part, value] of partsOf(patch)) {
    if (!keep(part)) continue;
    const [key = '', member] = part.split('.');
    kept[key] = member ? { ...(kept[key] as object), [member]: value } : value;
  }
  return kept;
}

export function isEmptyPatch(patch: StationPatch): boolean {
  return partsOf(patch).size === 0;
}

const flagsOf = (pieces: readonly EquipmentId[]): StationPatch['pieces'] =>
  Object.fromEntries(EQUIPMENT_IDS.map((piece) => [piece, pieces.includes(piece)]));

function wholePatch(station: Patchable): StationPatch {
  const { name, type, lat, lon, status, dataDate = null } = station;
  return {
    name,
    type,
    position: { lat, lon },
    status,
    dataDate,
    pieces: flagsOf(station.equipment),
    broken: flagsOf(station.broken ?? []),
    facts: Object.fromEntries(FACT_IDS.map((id) => [id, station.facts?.[id] ?? null])),
  };
}

/** The parts of a patch that are not true of the station yet. */
export function unmetParts(station: Patchable, patch: StationPatch): StationPatch {
  const [now, wanted] = [partsOf(wholePatch(station)), partsOf(patch)];
  return keepParts(patch, (part) =>
    part === 'position'
      ? distanceM(station, wanted.get(part) as LatLon) >= LEAST_MOVE_M
      : now.get(part) !== wanted.get(part),
  );
}

export function patchBetween(before: Patchable, after: Patchable): StationPatch {
  return unmetParts(before, wholePatch(after));
}

/** What an edit must change to turn any of the earlier descriptions into the last. */
export function changesSince(earlier: readonly DescribedStation[], last: DescribedStation): StationChanges {
  const differing = new Set(earlier.flatMap((before) => [...partsOf(patchBetween(before, last)).keys()]));
  return keepParts(
    wholePatch(last),
    (part) => differing.has(part) && !/^(status|dataDate|broken)/.test(part),
  );
}

export function changesBetween(before: DescribedStation, after: DescribedStation): StationChanges {
  return changesSince([before], after);
}

/** The pieces that a patch sets to `value`. */
export function piecesSetTo(value: boolean, flags: StationPatch['pieces']): EquipmentId[] {
  return EQUIPMENT_IDS.filter((piece) => flags?.[piece] === value);
}

function withFlags(pieces: readonly EquipmentId[], flags: StationPatch['pieces']): EquipmentId[] {
  return [...new Set([...pieces, ...piecesSetTo(true, flags)])].filter((piece) => flags?.[piece] !== false);
}

export function applyPatch<Target extends Patchable>(station: Target, patch: StationPatch): Target {
  const { position, pieces, broken, facts, ...plain } = keepParts(patch, () => true);
  const equipment = withFlags(station.equipment, pieces);
  const stillBroken = withFlags(station.broken ?? [], broken).filter((piece) => equipment.includes(piece));
  const known = Object.entries({ ...station.facts, ...facts }).filter(([, value]) => value !== null);
  return {
    ...station,
    ...plain,
    ...position,
    equipment,
    broken: stillBroken.length > 0 ? stillBroken : null,
    facts: known.length > 0 ? Object.fromEntries(known) : null,
  };
}
