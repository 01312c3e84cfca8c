import type { Station } from '@ows/core/contract/station';
import { useMemo } from 'react';
import { useRecords } from '../useRecords';
import { savedStations } from './records';
import { useStationIndex } from './useStationIndex';

export { savedStations };

/** The saved stations that this device knows, the last saved first. */
export function useSavedStations(): Station[] {
  const { records } = useRecords(savedStations);
  const { find } = useStationIndex();
  return useMemo(
    () => [...records].sort((a, b) => b.savedAt.localeCompare(a.savedAt)).flatMap(({ id }) => find(id) ?? []),
    [records, find],
  );
}
