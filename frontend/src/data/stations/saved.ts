import { savedStationSchema } from '@ows/core/contract/savedStation';
import type { Station } from '@ows/core/contract/station';
import { useMemo } from 'react';
import { Collection } from '../collection';
import { useRecords } from '../useRecords';
import { useStationIndex } from './useStationIndex';

export const savedStations = new Collection({
  name: 'saved-stations',
  scope: 'athlete',
  schema: savedStationSchema,
});

/** The saved stations that this device knows, the last saved first. */
export function useSavedStations(): Station[] {
  const { records } = useRecords(savedStations);
  const { find } = useStationIndex();
  return useMemo(
    () => [...records].sort((a, b) => b.savedAt.localeCompare(a.savedAt)).flatMap(({ id }) => find(id) ?? []),
    [records, find],
  );
}
