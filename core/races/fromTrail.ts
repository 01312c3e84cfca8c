import { RUN_LIMITS, type RunStop, type Target } from '../contract/race';
import type { Station } from '../contract/station';
import { exercisesOn, factsOf, type Movement } from '../exercises/catalogue';
import { workingEquipment } from '../stations/equipment';

/** Taken in turn at the stops that offer nothing. */
const ON_OPEN_GROUND = ['squat', 'push-up', 'lunge', 'plank'] as const;

/** Its order is given when the run is saved. */
export function stopAt({ id, name, lat, lon, origin }: Station, targets: Target[] = []): RunStop {
  return { order: 0, stationId: id, name, lat, lon, origin, targets };
}

function targetAt(station: Station, turn: number): Target {
  const movement: Movement = workingEquipment(station)
    .flatMap((piece) => exercisesOn(piece))
    .find(({ variant }) => variant === 'standard') ?? {
    exerciseId: ON_OPEN_GROUND[turn % ON_OPEN_GROUND.length]!,
    variant: 'standard',
  };
  return { exerciseId: movement.exerciseId, target: factsOf(movement).range[0] };
}

/** A trail as a run, with an exercise that suits each stop. Of too many stops, the ends and an even spread stay. */
export function stopsAlong(trail: readonly Station[]): RunStop[] {
  const count = Math.min(trail.length, RUN_LIMITS.maxStops);
  const step = count > 1 ? (trail.length - 1) / (count - 1) : 0;
  return Array.from({ length: count }, (_, turn) => {
    const station = trail[Math.round(turn * step)]!;
    return stopAt(station, [targetAt(station, turn)]);
  });
}
