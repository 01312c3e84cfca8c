import type { Station } from '../contract/station';
import type { LatLon } from './geo';
import { type FilterableLayer, layerOf, onlyRows, withoutRows } from './layers';
import { indexNames, type NameIndex, nameMatcher } from './nameSearch';
import { type NearbyStation, nearestStations } from './nearest';
import type { StationPack } from './pack';

export const MAX_CACHED_STATIONS = 1000;

export interface StationSources {
  /** Null when it could not be loaded. */
  readonly pack: StationPack | null;
  /** What the server said, removals included. */
  readonly cached: readonly Station[];
  /** Private spots and samples. */
  readonly local: readonly Station[];
  readonly showPending: boolean;
}

export interface StationIndex {
  /** Each station that belongs on the map, once. */
  readonly layers: readonly FilterableLayer[];
  /** Also finds a removed station, so that its page can say so. */
  find(id: string): Station | null;
  /** A trail's stops in order. One that was removed, or that this device lacks, leaves a gap. */
  stopsOf(trailId: string): Station[];
  /**
   * The nearest stations in whose name each word of the query starts a word. It works in steps of a few
   * milliseconds, each of which gives the best so far, so that its caller can let the screen draw between them.
   */
  named(query: string, from: LatLon, limit: number): Generator<NearbyStation[], void>;
}

/** The stations that the pack lacks or has an older copy of, with that copy's row. */
function newerThanPack(
  stations: readonly Station[],
  pack: StationPack | null,
): { station: Station; row: number }[] {
  const rows = pack?.rowsOf(stations) ?? [];
  const builtAt = Date.parse(pack?.builtAt ?? '');
  return stations
    .map((station, index) => ({ station, row: rows[index] ?? -1 }))
    .filter(({ station, row }) => row < 0 || Date.parse(station.updatedAt) > builtAt);
}

export function combineSources({ pack, cached, local, showPending }: StationSources): StationIndex {
  const newer = newerThanPack(cached, pack);
  const known = newer
    .map(({ station }) => station)
    .filter(({ status }) => showPending || status !== 'pending');
  const byId = new Map([...known, ...local].map((station) => [station.id, station]));
  const shown = [...byId.values()].filter(({ status }) => status !== 'removed');
  const loose = layerOf(shown);
  const outdatedRows = newer.map(({ row }) => row).filter((row) => row >= 0);
  const outdated = new Set(outdatedRows);
  const isCurrent = (row: number): boolean => !outdated.has(row);
  let looseNames: NameIndex | undefined;
  return {
    layers: pack ? [withoutRows(pack, outdatedRows), loose] : [loose],
    find(id) {
      const row = byId.has(id) ? -1 : (pack?.rowOf(id) ?? -1);
      return pack && row >= 0 ? pack.stationAt(row) : (byId.get(id) ?? null);
    },
    stopsOf(trailId) {
      const packed = pack?.rowsOnTrail(trailId).filter(isCurrent).map(pack.stationAt) ?? [];
      const stops = [...packed, ...shown.filter(({ trail }) => trail?.id === trailId)];
      // An import numbers the listed stops anew, so one that has left the source holds another's number.
      const listed = stops.filter(({ leftSource }) => !leftSource);
      return (listed.length > 0 ? listed : stops).sort((a, b) => a.trail!.stop - b.trail!.stop);
    },
    *named(query, from, limit) {
      looseNames ??= indexNames(Array.from(loose.x, (_, row) => loose.stationAt(row).name).join('\n'));
      let best = nearestStations([onlyRows(loose, nameMatcher(query)(looseNames))], from, limit);
      yield best;
      if (!pack) return;
      for (const rows of pack.rowsNamed(query, from)) {
        const matches = onlyRows(pack, rows.filter(isCurrent));
        const [closest] = rows.length > 0 ? nearestStations([matches], from, 1) : [];
        if (closest && closest.distanceM < (best[limit - 1]?.distanceM ?? Infinity))
          best = nearestStations([layerOf(best.map(({ station }) => station)), matches], from, limit);
        yield best;
      }
    },
  };
}

/**
 * The cache with what the server just said. It is the same array when that holds nothing new. A `partial` list,
 * as from a whole continent, only takes free room, so that zooming out never pushes out the athlete's own town.
 * Stations in `savedIds` stay past the limit.
 */
export function addToCache(
  cached: Station[],
  fetched: readonly Station[],
  pack: StationPack | null,
  { partial = false, savedIds = new Set<string>() } = {},
): Station[] {
  const held = new Map(cached.map((station) => [station.id, station]));
  const news = newerThanPack(fetched, pack)
    .map(({ station }) => station)
    // A slow reply must not undo a newer one.
    .filter(({ id, updatedAt }) => !(Date.parse(held.get(id)?.updatedAt ?? '') >= Date.parse(updatedAt)));
  if (news.length === 0) return cached;
  const kept = partial ? [...cached, ...news] : [...news, ...cached];
  news.forEach((station) => held.set(station.id, station));
  return [...new Set(kept.map(({ id }) => held.get(id)!))].filter(
    ({ id }, place) => place < MAX_CACHED_STATIONS || savedIds.has(id),
  );
}
