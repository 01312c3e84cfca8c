import { type Movement, movementOf, MOVEMENTS } from '@ows/core/exercises/catalogue';
import { useMemo } from 'react';
import { ownExercises } from '@/data/ownExercises';
import { useRecords } from '@/data/useRecords';

/** The athlete's own exercises, newest first, and then the library. */
export function useMovements(): readonly Movement[] {
  const { records } = useRecords(ownExercises);
  // Two devices can each have added the same one.
  return useMemo(
    () => [...[...new Set(records.map(({ exerciseId }) => exerciseId))].map(movementOf), ...MOVEMENTS],
    [records],
  );
}
