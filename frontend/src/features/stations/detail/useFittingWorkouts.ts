import type { Station } from '@ows/core/contract/station';
import { workingEquipment } from '@ows/core/stations/equipment';
import { adaptRoutine, equipmentFor, matchRoutines, type RoutineMatch } from '@ows/core/workouts/matching';
import { asRoutine } from '@ows/core/workouts/routine';
import { useMemo } from 'react';
import { ownRoutines } from '@/data/routines';
import { useSettings } from '@/data/settings';
import { useRecords } from '@/data/useRecords';

const isAsWrittenForHere = ({ routine, equipment, substitutions }: RoutineMatch): boolean =>
  substitutions.length === 0 && equipmentFor(routine, equipment).length > 0;

/** Best first. The athlete's own lead where they use the station as written, and otherwise follow the best built-in one. */
export function useFittingWorkouts(station: Station): RoutineMatch[] {
  const level = useSettings((settings) => settings.level);
  const { records } = useRecords(ownRoutines);
  return useMemo(() => {
    const equipment = workingEquipment(station);
    const builtIn = matchRoutines(equipment, level);
    const own = records
      .map((record) => adaptRoutine(asRoutine(record), equipment))
      .filter(({ substitutions }) => substitutions.every(({ to }) => to !== null));
    return [
      ...own.filter(isAsWrittenForHere),
      ...builtIn.slice(0, 1),
      ...own.filter((match) => !isAsWrittenForHere(match)),
      ...builtIn.slice(1),
    ];
  }, [station, level, records]);
}
