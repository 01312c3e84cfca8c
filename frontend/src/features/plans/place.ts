import type { Station } from '@ows/core/contract/station';
import type { Plan } from '@ows/core/plans/plan';
import { type EquipmentId, workingEquipment } from '@ows/core/stations/equipment';
import { useStation } from '@/data/stations/useStationIndex';

/** Where a plan's workout is done. */
export interface Place {
  readonly station: Station | null;
  readonly equipment: readonly EquipmentId[];
}

/** At their own station the athlete's list counts, which may know more than the map, less what is broken. */
export function placeAt(plan: Plan, station: Station | null): Place {
  const isAway = station !== null && station.id !== plan.stationId;
  return {
    station,
    equipment: workingEquipment(isAway ? station : { ...station, equipment: plan.equipment }),
  };
}

export function usePlace(plan: Plan, stationId?: string): Place {
  return placeAt(plan, useStation(stationId ?? plan.stationId ?? undefined).station);
}
