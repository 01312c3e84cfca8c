import { type Level, LEVELS } from '../contract/settings';
import {
  canDoWith,
  exerciseOf,
  factsOf,
  isSameMovement,
  keyOf,
  type Movement,
  movementOf,
  MOVEMENTS,
} from '../exercises/catalogue';
import { modeOf } from '../exercises/ids';
import { rungOf } from '../exercises/ladders';
import { EQUIPMENT_IDS, type EquipmentId } from '../stations/equipment';
import { type Routine, type RoutineStep, stepsOf } from './routine';
import { isBaseline, ROUTINES } from './routines';

export interface Substitution {
  /** Its place in `stepsOf(routine)`. */
  readonly stepIndex: number;
  readonly missing: EquipmentId;
  readonly from: Movement;
  /** Null when nothing at hand can stand in, so the step stays as it was. */
  readonly to: Movement | null;
}

export interface RoutineMatch {
  /** With the substitutes in place. */
  readonly routine: Routine;
  readonly substitutions: readonly Substitution[];
  /** What it was matched against. */
  readonly equipment: readonly EquipmentId[];
}

/** A routine away from any station. */
export function asWritten(routine: Routine): RoutineMatch {
  return { routine, substitutions: [], equipment: [] };
}

function piecesFor(steps: readonly Movement[], atHand: readonly EquipmentId[] = []): EquipmentId[] {
  const choices = steps.map((step) => factsOf(step).needs ?? []).sort((a, b) => a.length - b.length);
  const pieces = new Set<EquipmentId>();
  for (const needs of choices) {
    const piece = [...pieces, ...needs.filter((need) => atHand.includes(need)), ...needs].find((option) =>
      needs.includes(option),
    );
    if (piece) pieces.add(piece);
  }
  return [...pieces];
}

/** The pieces that a routine is done on: those `atHand` where they will do, and otherwise the usual ones. */
export function equipmentFor(
  routine: Pick<Routine, 'blocks'>,
  atHand?: readonly EquipmentId[],
): EquipmentId[] {
  return piecesFor(stepsOf(routine), atHand);
}

/** The same effort in another movement: as far along its range of reps or seconds. */
export function targetIn(to: Movement, from: Movement & Pick<RoutineStep, 'target'>): number | null {
  if (from.target === null) return null;
  const [first, mastered] = factsOf(from).range;
  const [newFirst, newMastered] = factsOf(to).range;
  const share = Math.max(0, (from.target - first) / (mastered - first));
  return Math.round(newFirst + Math.min(1, share) * (newMastered - newFirst));
}

export function adaptRoutine(routine: Routine, equipment: readonly EquipmentId[]): RoutineMatch {
  const substitutions: Substitution[] = [];
  const lacking = piecesFor(stepsOf(routine).filter((step) => !canDoWith(step, equipment)));
  let stepIndex = -1;
  function adapt(step: RoutineStep): RoutineStep {
    stepIndex++;
    const { exerciseId, variant, sets, restSeconds } = step;
    const { needs = [], instead = [] } = factsOf(step);
    const missing = lacking.find((piece) => needs.includes(piece));
    if (!missing || canDoWith(step, equipment)) return step;
    const to = instead.map(movementOf).find((movement) => canDoWith(movement, equipment)) ?? null;
    substitutions.push({ stepIndex, missing, from: { exerciseId, variant }, to });
    return to ? { ...to, sets, restSeconds, target: targetIn(to, step) } : step;
  }
  const blocks = routine.blocks.map((block) => ({ ...block, steps: block.steps.map(adapt) }));
  return { routine: { ...routine, blocks }, substitutions, equipment };
}

const ALTERNATIVES = { all: 8, elsewhere: 3 };

/**
 * What can stand in for a movement, the closest first. A few that do without its piece lead, since that may be
 * taken. Null `equipment` is a place that may have anything.
 */
export function alternativesTo(movement: Movement, equipment: readonly EquipmentId[] | null): Movement[] {
  const { group, muscles } = exerciseOf(movement.exerciseId);
  const { level, needs = [], instead = [] } = factsOf(movement);
  const rung = rungOf(movement);
  function distance(other: Movement): number {
    const otherRung = rungOf(other);
    const isStepDown = rung && otherRung?.ladder === rung.ladder && otherRung.index === rung.index - 1;
    if (isStepDown || instead.some((key) => key === keyOf(other))) return -muscles.length - 2;
    const shared = exerciseOf(other.exerciseId).muscles.filter((muscle) => muscles.includes(muscle)).length;
    const harder = LEVELS.indexOf(factsOf(other).level) - LEVELS.indexOf(level);
    const otherMode = Number(modeOf(other.exerciseId) !== modeOf(movement.exerciseId));
    return Math.max(-harder, 3 * harder) + otherMode - shared;
  }
  const closest = MOVEMENTS.filter(
    (other) =>
      !isSameMovement(other, movement) &&
      (!equipment || canDoWith(other, equipment)) &&
      (exerciseOf(other.exerciseId).group === group || instead.some((key) => key === keyOf(other))),
  ).sort((a, b) => distance(a) - distance(b));
  const otherPieces = (equipment ?? EQUIPMENT_IDS).filter((piece) => !needs.includes(piece));
  const elsewhere = closest.filter((other) => canDoWith(other, otherPieces)).slice(0, ALTERNATIVES.elsewhere);
  return [...new Set([...elsewhere, ...closest])].slice(0, ALTERNATIVES.all);
}

/** A routine a level too hard is a worse offer than one a level too easy. */
const COST = { levelAbove: 5, levelBelow: 3, substitute: 2, usesStation: -2, eachPiece: -0.5, test: 2.5 };

export function levelCost({ level }: Routine, athlete: Level): number {
  const gap = LEVELS.indexOf(level ?? athlete) - LEVELS.indexOf(athlete);
  return gap > 0 ? gap * COST.levelAbove : -gap * COST.levelBelow;
}

/**
 * The built-in routines that can be done at a station, best first. One missing piece is replaced, as long as
 * the routine still uses something there. With no equipment, that leaves the routines that need none.
 */
export function matchRoutines(equipment: readonly EquipmentId[], level: Level): RoutineMatch[] {
  return ROUTINES.flatMap((original) => {
    const match = adaptRoutine(original, equipment);
    const missing = new Set(match.substitutions.map((substitution) => substitution.missing)).size;
    const pieces = equipmentFor(match.routine, equipment).length;
    const replaced = match.substitutions.every(({ to }) => to !== null);
    if (missing > 1 || !replaced || (missing === 1 && pieces === 0)) return [];
    const fit = missing * COST.substitute + (pieces > 0 ? COST.usesStation : 0) + pieces * COST.eachPiece;
    return [{ match, cost: fit + levelCost(original, level) + (isBaseline(original) ? COST.test : 0) }];
  })
    .sort((a, b) => a.cost - b.cost)
    .map(({ match }) => match);
}
