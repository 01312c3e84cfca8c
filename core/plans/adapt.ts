import {
  canDoWith,
  exerciseOf,
  factsOf,
  isSameMovement,
  type Movement,
  movementOf,
} from '../exercises/catalogue';
import { rungOf, rungsOf } from '../exercises/ladders';
import { EQUIPMENT_IDS, type EquipmentId } from '../stations/equipment';
import { targetIn } from '../workouts/matching';
import { firstOf, rounded } from './doses';
import { WITHOUT_A_BAR } from './goals';
import type { Item } from './workout';

/** The closest first. None works another muscle group, which may be resting today. */
function standInsFor(movement: Movement): Movement[] {
  const rung = rungOf(movement);
  const below = rung ? rungsOf(rung.ladder).slice(0, rung.index).reverse() : [];
  const { group } = exerciseOf(movement.exerciseId);
  const listed = (factsOf(movement).instead ?? []).map(movementOf);
  return [
    ...below.slice(0, 1),
    ...listed.filter(({ exerciseId }) => exerciseOf(exerciseId).group === group),
    ...below,
    ...(group === 'pull' ? WITHOUT_A_BAR : []),
  ];
}

/**
 * Whether one of the movements `asked` for gave way to a stand-in that does without its equipment. An easier rung
 * shows that only at another station: at home, the harder one may have been too hard.
 */
export function lackedEquipment(
  asked: readonly Movement[],
  done: readonly Movement[],
  isAway: boolean,
): boolean {
  const isAmong = (movement: Movement, others: readonly Movement[]): boolean =>
    others.some((other) => isSameMovement(other, movement));
  const unasked = done.filter((movement) => !isAmong(movement, asked));
  return asked.some((movement) => {
    const otherPieces = EQUIPMENT_IDS.filter((piece) => !factsOf(movement).needs?.includes(piece));
    if (isAmong(movement, done) || canDoWith(movement, otherPieces)) return false;
    return standInsFor(movement)
      .filter((option) => isAway || rungOf(option)?.ladder !== rungOf(movement)?.ladder)
      .some((option) => isAmong(option, unasked) && canDoWith(option, otherPieces));
  });
}

export interface Adapted {
  readonly items: readonly Item[];
  /** What nothing here can stand in for. */
  readonly leftOut: readonly Movement[];
}

/** `held` is where the athlete stands on each ladder: a stand-in above that gets half its first target. */
export function adaptItems(
  items: readonly Item[],
  equipment: readonly EquipmentId[],
  held: readonly Movement[],
): Adapted {
  function isBeyond(movement: Movement): boolean {
    const rung = rungOf(movement);
    const places = held.map(rungOf).filter((place) => place?.ladder === rung?.ladder);
    return rung !== null && places.some((place) => place !== null && place.index < rung.index);
  }
  const kept: Item[] = [];
  const leftOut: Movement[] = [];
  for (const item of items) {
    const { movement, toTry, target } = item;
    const sets = item.sets + Number(toTry !== null && target !== null);
    if (canDoWith(movement, equipment)) {
      kept.push(toTry && !canDoWith(toTry, equipment) ? { ...item, sets, toTry: null } : item);
      continue;
    }
    const options = standInsFor(movement).filter(
      (option) =>
        canDoWith(option, equipment) &&
        ![...items, ...kept].some((other) => isSameMovement(other.movement, option)),
    );
    const to = options.find((option) => !isBeyond(option)) ?? options[0];
    if (!to) {
      leftOut.push(movement);
      continue;
    }
    const amount = isBeyond(to)
      ? firstOf(to) / 2
      : Math.min(targetIn(to, { ...movement, target }) ?? 0, 1.5 * firstOf(to));
    kept.push({
      ...item,
      movement: to,
      sets,
      toTry: null,
      target: target && rounded(to, amount),
      insteadOf: movement,
    });
  }
  return { items: kept, leftOut };
}
