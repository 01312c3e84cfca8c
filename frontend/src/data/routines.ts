import { RECORD_KINDS } from '@ows/core/records/kinds';
import { type EquipmentId, workingEquipment } from '@ows/core/stations/equipment';
import { adaptRoutine, asWritten, type RoutineMatch } from '@ows/core/workouts/matching';
import { asRoutine, type OwnRoutine, type Routine } from '@ows/core/workouts/routine';
import { builtInRoutine } from '@ows/core/workouts/routines';
import { t } from 'i18next';
import { useMemo } from 'react';
import { Collection } from './collection';
import { type LiveRecord, useRecord } from './useRecords';

export const ownRoutines = new Collection<OwnRoutine>({
  name: 'routines',
  scope: 'athlete',
  ...RECORD_KINDS.routines,
});

export function routineName({ id, title }: Routine): string {
  const builtIn = builtInRoutine(id);
  return builtIn ? t(`routines:${builtIn.id}.name`) : (title ?? '');
}

export interface LiveRoutine extends Omit<LiveRecord<unknown>, 'record'> {
  /** Null while loading, and when there is no such routine. */
  match: RoutineMatch | null;
}

/** A built-in routine or one of the athlete's own, with substitutes for what a station's `equipment` lacks or has `broken`. */
export function useRoutine(
  id: string,
  equipment?: readonly EquipmentId[],
  broken?: readonly EquipmentId[] | null,
): LiveRoutine {
  const { status, record, reload } = useRecord(ownRoutines, id);
  const builtIn = builtInRoutine(id);
  const own = builtIn ? null : record;
  const match = useMemo(() => {
    const routine = builtIn ?? (own && asRoutine(own));
    if (!routine) return null;
    // A station with nothing listed may have anything.
    return equipment?.length
      ? adaptRoutine(routine, workingEquipment({ equipment, broken }))
      : asWritten(routine);
  }, [builtIn, own, equipment, broken]);
  return { status: builtIn ? 'ready' : status, match, reload };
}
