import { openPack, type StationPack } from '@ows/core/stations/pack';
import type { PlaceIndex } from '@ows/core/stations/places';
import { readPlacesJson, readStationPackBytes } from './bundledDataFiles';

/** Keeps a result for good, but lets a failed load be tried again. */
export function loadOnce<Value>(load: () => Promise<Value>): () => Promise<Value> {
  let loading: Promise<Value> | undefined;
  return () =>
    (loading ??= load().catch((error: unknown) => {
      loading = undefined;
      throw error;
    }));
}

export const loadStationPack = loadOnce<StationPack>(async () => openPack(await readStationPackBytes()));

export const loadPlaces = loadOnce(async () => JSON.parse(await readPlacesJson()) as PlaceIndex);
