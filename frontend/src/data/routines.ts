import type { EquipmentId } from '@ows/core/stations/equipment';
import { adaptRoutine, asWritten, type RoutineMatch } from '@ows/core/workouts/matching';
import { asRoutine, ownRoutineSchema, type Routine } from '@ows/core/workouts/routine';
import { builtInRoutine } from '@ows/core/workouts/routines';
import { t } from 'i18next';
import { useMemo } from 'react';
import { Collection } from './collection';
import { type LiveRecord, useRecord } from './useRecords';

export const ownRoutines = new Collection({ name: 'routines', scope: 'athlete', schema: ownRoutineSchema });

export function routineName({ id, title }: Routine): string {
  const builtIn = builtInRoutine(id);
  return builtIn ? t(`routines:${builtIn.id}.name`) : (title ?? '');
}

export interface LiveRoutine extends Omit<LiveRecord<unknown>, 'record'> {
  /** Null while loading, and when there is no such routine. */
  match: RoutineMatch | null;
}

/** A built-in routine or one of the athlete's own, with substitutes for what a station's `equipment` lacks. */
export function useRoutine(id: string, equipment?: readonly EquipmentId[]): LiveRoutine {
  const { status, record, reload } = useRecord(ownRoutines, id);
  const builtIn = builtInRoutine(id);
  const own = builtIn ? null : record;
  const match = useMemo(() => {
    const routine = builtIn ?? (own && asRoutine(own));
    if (!routine) return null;
    // A station with nothing listed may have anything.
    return equipment?.length ? adaptRoutine(routine, equipment) : asWritten(routine);
  }, [builtIn, own, equipment]);
  return { status: builtIn ? 'ready' : status, match, reload };
}
