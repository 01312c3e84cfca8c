import { type Level, LEVELS } from '../contract/settings';
import { canDoWith, factsOf, type Movement, movementOf } from '../exercises/catalogue';
import type { EquipmentId } from '../stations/equipment';
import type { Routine, RoutineStep } from './routine';
import { ROUTINES } from './routines';

export interface Substitution {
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

/** The pieces that a routine is done on: those `at hand` where they will do, and otherwise the usual ones. */
export function equipmentFor(
  { steps }: Pick<Routine, 'steps'>,
  atHand: readonly EquipmentId[] = [],
): EquipmentId[] {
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

/** The same effort in another movement: as far along its range of reps or seconds. */
function swapped(step: RoutineStep, to: Movement): RoutineStep {
  if (step.target === null) return { ...step, ...to };
  const [first, mastered] = factsOf(step).range;
  const [newFirst, newMastered] = factsOf(to).range;
  const share = Math.max(0, (step.target - first) / (mastered - first));
  return { ...step, ...to, target: Math.round(newFirst + Math.min(1, share) * (newMastered - newFirst)) };
}

export function adaptRoutine(routine: Routine, equipment: readonly EquipmentId[]): RoutineMatch {
  const substitutions: Substitution[] = [];
  const lacking = equipmentFor({ steps: routine.steps.filter((step) => !canDoWith(step, equipment)) });
  const steps = routine.steps.map((step, stepIndex) => {
    const { needs = [], instead = [] } = factsOf(step);
    const missing = lacking.find((piece) => needs.includes(piece));
    if (!missing || canDoWith(step, equipment)) return step;
    const to = instead.map(movementOf).find((movement) => canDoWith(movement, equipment)) ?? null;
    substitutions.push({
      stepIndex,
      missing,
      from: { exerciseId: step.exerciseId, variant: step.variant },
      to,
    });
    return to ? swapped(step, to) : step;
  });
  return { routine: { ...routine, steps }, substitutions, equipment };
}

/** A routine a level too hard is a worse offer than one a level too easy. */
const COST = { levelAbove: 5, levelBelow: 3, substitute: 2, usesStation: -2, eachPiece: -0.5 };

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
    return [{ match, cost: fit + levelCost(original, level) }];
  })
    .sort((a, b) => a.cost - b.cost)
    .map(({ match }) => match);
}
