import type { Station } from '@ows/core/contract/station';
import { useMemo } from 'react';
import { useStationIndex } from '@/data/stations/useStationIndex';

/** The stops of a station's trail, in order. Empty when it is on none. */
export function useTrailStops({ trail }: Station): Station[] {
  const { stopsOf } = useStationIndex();
  const id = trail?.id;
  return useMemo(() => (id ? stopsOf(id) : []), [stopsOf, id]);
}
