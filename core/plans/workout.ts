import { canDoWith, type Movement, movementOf } from '../exercises/catalogue';
import type { EquipmentId } from '../stations/equipment';
import { hasFixedDose } from '../workouts/progression';
import type { Block, RoutineStep } from '../workouts/routine';
import { warmUpFor } from '../workouts/routines';
import { adaptItems, type Adapted } from './adapt';
import { firstOf } from './doses';
import { pathsOf } from './goals';
import { type DayType, isTest, type Plan } from './plan';
import type { Standing } from './replay';
import { dosesFor } from './targets';
import { movementAt, type Reason } from './track';
import type { Slot } from './week';

/** One exercise of a day. */
export interface Item {
  readonly movement: Movement;
  readonly sets: number;
  /** Null is as many as possible. */
  readonly target: number | null;
  /** The next rung, of which one set comes first. */
  readonly toTry: Movement | null;
  readonly leads: boolean;
  /** Null in a test or an easier week. */
  readonly reason: Reason | null;
  /** What the plan's own equipment would have had. */
  readonly insteadOf?: Movement;
}

export interface DayWorkout extends Adapted {
  readonly blocks: readonly Block[];
}

const REST_SECONDS = { lead: 120, test: 120, try: 90, withinPair: 30, other: 75 };
const HARD_PULLS = ['pull-up', 'muscle-up'];

/** As many as possible, unless that is unsafe. */
const allOut = (movement: Movement, dose = firstOf(movement)): number | null =>
  hasFixedDose(movement) ? dose : null;

function itemsFor(plan: Plan, standing: Standing, slot: Slot): Item[] {
  if (standing.tracks.length === 0) {
    // The easier tests of the leading ladder come last, when its muscles have recovered.
    return [0, 1].flatMap((turn) =>
      pathsOf(plan).flatMap(({ tests, rungs, leads }) =>
        tests.slice(turn, turn + 1).map((rung) => {
          const movement = rungs[rung]!;
          return { movement, sets: 1, target: allOut(movement), toTry: null, leads, reason: null };
        }),
      ),
    );
  }
  return dosesFor(plan, standing, slot, slot.day).map(({ track, sets, toTry }) => {
    const movement = movementAt(track);
    const target = isTest(slot) ? allOut(movement, track.target) : track.target;
    const reason = slot.kind === 'build' ? track.reason : null;
    return { movement, sets, target, toTry, leads: track.path.leads, reason };
  });
}

function stepOf(
  { movement, sets, target }: Pick<Item, 'movement' | 'sets' | 'target'>,
  restSeconds: number,
): RoutineStep {
  return {
    exerciseId: movement.exerciseId,
    variant: movement.variant,
    sets,
    target,
    restSeconds,
    weightKg: 0,
  };
}

const tryOf = ({ toTry }: Item): RoutineStep[] =>
  toTry ? [stepOf({ movement: toTry, sets: 1, target: allOut(toTry) }, REST_SECONDS.try)] : [];

/** The goal's work comes while the athlete is fresh. The rest is paired, so that one exercise rests the other. */
function blocksOf(items: readonly Item[], type: DayType, equipment: readonly EquipmentId[]): Block[] {
  const alone = items.filter((item) => item.leads || isTest(type));
  const others = items.filter((item) => !alone.includes(item));
  const rest = isTest(type) ? REST_SECONDS.test : REST_SECONDS.lead;
  const first = [...alone.flatMap((item) => [...tryOf(item), stepOf(item, rest)]), ...others.flatMap(tryOf)];
  const pairs = others.flatMap((item, place): Block[] => {
    const partner = others[place + 1];
    if (place % 2 === 1) return [];
    if (!partner) return [{ kind: 'straight', steps: [stepOf(item, REST_SECONDS.other)] }];
    return [
      {
        kind: 'superset',
        steps: [stepOf(item, REST_SECONDS.withinPair), stepOf(partner, REST_SECONDS.other)],
      },
    ];
  });
  const part = type.focus === 'full' ? 'whole' : type.focus;
  const pullsHard = first.some(({ exerciseId }) => HARD_PULLS.includes(exerciseId));
  const rehearses = pullsHard && canDoWith(movementOf('scapular-pull'), equipment);
  const warmUp = rehearses ? warmUpFor(part, ['scapular-pull', 4, 60]) : warmUpFor(part);
  return [warmUp, ...(first.length > 0 ? [{ kind: 'straight' as const, steps: first }] : []), ...pairs];
}

/** A day's workout, on the plan's own equipment unless another is given. */
export function workoutFor(
  plan: Plan,
  standing: Standing,
  slot: Slot,
  equipment: readonly EquipmentId[] = plan.equipment,
): DayWorkout {
  const planned = itemsFor(plan, standing, slot);
  const held =
    standing.tracks.length > 0 ? standing.tracks.map(movementAt) : planned.map(({ movement }) => movement);
  const adapted = adaptItems(planned, equipment, held);
  return { ...adapted, blocks: blocksOf(adapted.items, slot, equipment) };
}
