import {
  type DataSource,
  statedLicence,
  type Station,
  type StationDraft,
  type StationFacts,
} from '../../contract/station';
import { inCatalogueOrder } from '../equipment';
import { coverageOfList } from './coverage';
import { latestDate } from './facts';
import { ProximityIndex } from './proximity';
import type { Coverage, Site } from './types';

export interface KnownStation
  extends StationDraft, Pick<Station, 'id' | 'status' | 'source' | 'facts' | 'dataDate' | 'leftSource'> {
  /** What the last import said about it. Any difference from this is a user's edit. */
  readonly imported: Site | null;
}

export interface IncomingSite {
  /** The id that it gets if it is new. */
  readonly id: string;
  readonly site: Site;
}

export interface StationWrite extends IncomingSite {
  readonly station: Omit<Site, 'osmIds'>;
}

export interface ImportPlan {
  readonly added: StationWrite[];
  readonly updated: StationWrite[];
  readonly unchanged: number;
  /** Sites that users reported away, which stay removed. */
  readonly removed: number;
  /** Sites already listed by a user or another source, which are left to them. */
  readonly listedByOthers: number;
  /** The ids of this source's stations that the file covers and, for the first time, does not list. */
  readonly left: string[];
}

function samePosition(a: StationDraft, b: StationDraft): boolean {
  return a.lat === b.lat && a.lon === b.lon;
}

function sameFields(a: object = {}, b: object = {}): boolean {
  const others = new Map(Object.entries(b));
  return (
    Object.keys(a).length === others.size &&
    Object.entries(a).every(([key, value]) => others.get(key) === value)
  );
}

function sameSite(a: Site, b: Site): boolean {
  const summary = ({ name, type, equipment, osmIds, dataDate }: Site): string =>
    [name, type, equipment, osmIds, dataDate].join('\n');
  return (
    summary(a) === summary(b) &&
    samePosition(a, b) &&
    sameFields(a.facts, b.facts) &&
    sameFields(a.trail, b.trail)
  );
}

function keepEditedFacts(
  current: StationFacts,
  before: StationFacts,
  site: StationFacts,
): StationFacts | undefined {
  const keys = Object.keys({ ...current, ...site }) as (keyof StationFacts)[];
  const facts = keys
    .map((key) => [key, current[key] === before[key] ? site[key] : current[key]] as const)
    .filter(([, value]) => value !== undefined);
  return facts.length > 0 ? Object.fromEntries(facts) : undefined;
}

/** Follows the file wherever the station still says what the last import said, and keeps the rest. */
function keepEdits(current: KnownStation, before: Site, site: Site): StationWrite['station'] {
  const { lat, lon } = samePosition(current, before) ? site : current;
  const addedByUsers = current.equipment.filter((id) => !before.equipment.includes(id));
  const notRemovedByUsers = site.equipment.filter(
    (id) => current.equipment.includes(id) || !before.equipment.includes(id),
  );
  return {
    name: current.name === before.name ? site.name : current.name,
    type: current.type === before.type ? site.type : current.type,
    lat,
    lon,
    equipment: inCatalogueOrder([...addedByUsers, ...notRemovedByUsers]),
    facts: keepEditedFacts(current.facts ?? {}, before.facts ?? {}, site.facts ?? {}),
    trail: site.trail,
    dataDate: latestDate([current.dataDate, site.dataDate]),
  };
}

/** Pairs each site with the station that this source made for it: by id, by OpenStreetMap id, then nearest first. */
function pairWithOwn(
  incoming: readonly IncomingSite[],
  known: readonly KnownStation[],
  source: DataSource,
): Map<IncomingSite, KnownStation> {
  const pairs = new Map<IncomingSite, KnownStation>();
  const taken = new Set<KnownStation>();
  function pair(site: IncomingSite, station: KnownStation | undefined): void {
    if (!station || pairs.has(site) || taken.has(station)) return;
    pairs.set(site, station);
    taken.add(station);
  }

  const byId = new Map<string, KnownStation>();
  const byOsmId = new Map<string, KnownStation>();
  const nearby = new ProximityIndex<KnownStation>();
  for (const station of known) {
    if (!station.imported) continue;
    const isOwn = station.source?.name === source.name;
    // The same point again, now with its credit or under another file name.
    if (isOwn || !statedLicence(station.source)) byId.set(station.id, station);
    if (!isOwn) continue;
    for (const osmId of station.imported.osmIds) byOsmId.set(osmId, station);
    nearby.add(station.imported, station);
  }

  for (const site of incoming) pair(site, byId.get(site.id));
  for (const site of incoming) for (const osmId of site.site.osmIds) pair(site, byOsmId.get(osmId));
  incoming
    .filter((site) => !pairs.has(site))
    .flatMap((site) => nearby.near(site.site).map((neighbour) => ({ site, ...neighbour })))
    .sort((a, b) => a.distanceM - b.distanceM)
    .forEach(({ site, item }) => pair(site, item));
  return pairs;
}

/** Decides what an import writes. It never deletes, never revives a removed station and never undoes an edit. */
export function planImport(
  incoming: readonly IncomingSite[],
  known: readonly KnownStation[],
  source: DataSource,
  covers?: Coverage,
): ImportPlan {
  const pairs = pairWithOwn(incoming, known, source);
  const paired = new Set(pairs.values());
  const knownIds = new Set(known.map(({ id }) => id));
  const others = new ProximityIndex<KnownStation>();
  for (const station of known.filter((candidate) => !paired.has(candidate))) {
    others.add(station, station);
    if (station.imported && !samePosition(station, station.imported)) others.add(station.imported, station);
  }

  const missing = known.filter(
    (station) => station.imported && station.source?.name === source.name && !paired.has(station),
  );
  const isCovered =
    covers ??
    coverageOfList(
      incoming.map(({ site }) => site),
      missing.filter(({ leftSource }) => !leftSource).map(({ imported }) => imported!),
    );
  const plan = {
    left: missing
      .filter(
        ({ status, leftSource, imported }) => status !== 'removed' && !leftSource && isCovered(imported!),
      )
      .map(({ id }) => id),
    added: [] as StationWrite[],
    updated: [] as StationWrite[],
    unchanged: 0,
    removed: 0,
    listedByOthers: 0,
  };
  for (const entry of incoming) {
    const { site } = entry;
    const own = pairs.get(entry);
    if (!own?.imported) {
      const { osmIds: _, ...station } = site;
      if (knownIds.has(entry.id) || others.near(site).length > 0) plan.listedByOthers++;
      else plan.added.push({ ...entry, station });
      knownIds.add(entry.id);
    } else if (own.status === 'removed') plan.removed++;
    else {
      const sameCredit =
        own.source?.name === source.name && statedLicence(own.source) === statedLicence(source);
      if (sameCredit && !own.leftSource && sameSite(own.imported, site)) plan.unchanged++;
      else plan.updated.push({ id: own.id, site, station: keepEdits(own, own.imported, site) });
    }
  }
  return plan;
}
