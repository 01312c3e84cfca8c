import type { PlaceIndex } from '@ows/core/stations/places';
import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { BUNDLED } from '@/data/stations/useStationIndex';
import { loadPlaces } from '@/platform/bundledData';

/** The bundled places, which are read only once something needs them. */
export function usePlaces(enabled: boolean): UseQueryResult<PlaceIndex> {
  return useQuery({ queryKey: ['bundled', 'places'], queryFn: loadPlaces, enabled, ...BUNDLED });
}
