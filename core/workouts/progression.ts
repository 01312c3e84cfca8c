import type { Units } from '../contract/settings';
import { exerciseOf, factsOf, type Movement } from '../exercises/catalogue';
import { modeOf, type VariantId } from '../exercises/ids';
import { easierThan, type Prerequisite, rungsAbove } from '../exercises/ladders';
import { amountOf, type LoggedSet } from './records';
import { ROUTINE_LIMITS } from './routine';
import { isMastered, isSound, missingFor, saidNotYet, type TrainingLog, workoutsOf } from './standing';
import { steppedWeight, weightLimitsOf } from './weights';

/** A set to do. Without a target it is as many as possible. */
export interface SetAim {
  readonly target: number | null;
  readonly weightKg: number;
}

export interface NextSet extends SetAim {
  readonly reason:
    | 'first'
    | 'firstDose'
    | 'more'
    | 'repeat'
    | 'form'
    | 'confirm'
    | 'keep'
    | 'heavier'
    | 'lessHelp'
    | 'lighter';
}

const HOLD_STEP_SECONDS = 5;
/** Weighted sets climb this many reps past the first target before the weight goes up. */
const LOADED_REPS = 4;
/** Easier ways of doing an exercise. Nobody is told to load one. */
const STEPPING_STONES: readonly VariantId[] = ['negative', 'assisted', 'wall', 'incline', 'knee', 'bench'];
const NOMINAL_BODY_KG = 70;
const SECONDS_PER_REP = 3;

const EPLEY_REPS = 30;

type Effort = Pick<LoggedSet, 'exerciseId' | 'reps' | 'holdSeconds' | 'weightKg'>;

/** The reps or seconds without weight that are as hard, by Epley's formula. Negative when none would be possible. */
function effortOf(set: Effort): number {
  const offset = EPLEY_REPS * (modeOf(set.exerciseId) === 'hold' ? SECONDS_PER_REP : 1);
  return Math.max(0.1, 1 + set.weightKg / NOMINAL_BODY_KG) * (offset + amountOf(set)) - offset;
}

/** A set on one scale with all others: 5 reps at +20 kg are about 15 without. */
export function asUnweighted(set: Effort): number {
  return Math.max(0, Math.round(effortOf(set)));
}

/** The hardest set, and of equal ones the one with sound form. */
export function strongestOf<T extends LoggedSet>(sets: readonly T[]): T | undefined {
  return [...sets].sort((a, b) => effortOf(b) - effortOf(a) || Number(isSound(b)) - Number(isSound(a)))[0];
}

/** The reps or seconds to work through at a weight. */
function rangeAt(movement: Movement, weightKg: number): readonly [first: number, top: number] {
  const [first, mastered] = factsOf(movement).range;
  if (weightKg === 0) return [first, mastered];
  return [
    first,
    Math.min(mastered, modeOf(movement.exerciseId) === 'hold' ? 2 * first : first + LOADED_REPS),
  ];
}

/** About a tenth more. Short holds grow by the second. */
export function raised(movement: Movement, amount: number): number {
  const step =
    modeOf(movement.exerciseId) === 'hold' && amount >= 3 * HOLD_STEP_SECONDS ? HOLD_STEP_SECONDS : 1;
  return amount + step * Math.max(1, Math.round(amount / 10 / step));
}

/** Slow lowering and jumps go bad when taken to failure, and a drill has no maximum. */
export function hasFixedDose({ exerciseId, variant }: Movement): boolean {
  const isRisky =
    variant === 'negative' || ['nordic-curl', 'german-hang', 'box-jump', 'jump-squat'].includes(exerciseId);
  return isRisky || exerciseOf(exerciseId).group === 'mobility';
}

/** The next set of this very movement, from the best set of its last workout. */
export function nextSetOf(log: TrainingLog, movement: Movement, units: Units): NextSet {
  const [best, before] = workoutsOf(log, movement)
    .slice(0, 2)
    .map(({ sets }) => strongestOf(sets));
  if (!best) {
    return hasFixedDose(movement)
      ? { reason: 'firstDose', target: factsOf(movement).range[0], weightKg: 0 }
      : { reason: 'first', target: null, weightKg: 0 };
  }
  const { minKg, maxKg } = weightLimitsOf(movement.exerciseId);
  const weightKg = Math.min(maxKg, Math.max(minKg, best.weightKg));
  const aim = (reason: NextSet['reason'], target: number, atKg = weightKg): NextSet => ({
    reason,
    target: Math.min(target, ROUTINE_LIMITS.target),
    weightKg: atKg,
  });
  const [first, top] = rangeAt(movement, weightKg);
  const amount = amountOf(best);

  if (weightKg > 0 && amount < first / 2) return aim('lighter', first, steppedWeight(weightKg, -1, units));
  if (!isSound(best)) return aim('form', amount);
  // A target more than twice what was done was a guess, and repeating it would help nobody.
  if (best.target && amount < best.target && amount < top)
    return aim('repeat', amount < best.target / 2 ? amount : best.target);
  if (exerciseOf(movement.exerciseId).group === 'mobility') return aim('keep', amount);
  if (amount < top) {
    const fellBack = !best.target && before?.weightKg === weightKg && amountOf(before) > amount;
    return fellBack
      ? aim('repeat', Math.min(amountOf(before), raised(movement, amount)))
      : aim('more', Math.min(top, raised(movement, amount)));
  }
  if (weightKg === 0 && !isMastered(log, movement)) return aim('confirm', amount);
  const heavier = steppedWeight(weightKg, 1, units);
  if (heavier <= maxKg && (weightKg !== 0 || !STEPPING_STONES.includes(movement.variant)))
    return aim(weightKg < 0 ? 'lessHelp' : 'heavier', first, heavier);
  return hasFixedDose(movement) || weightKg !== 0
    ? aim('keep', amount)
    : aim('more', raised(movement, amount));
}

export interface Advice extends Movement, SetAim {
  /** The last four name another movement than the one asked about. */
  readonly reason: NextSet['reason'] | 'easier' | 'notYet' | 'harder' | 'prerequisite';
  /** What the movement asked about, or once that is mastered the next rung, still needs. */
  readonly missing: readonly Prerequisite[];
}

function isOutOfReach(log: TrainingLog, movement: Movement): boolean {
  const best = strongestOf(workoutsOf(log, movement)[0]?.sets ?? []);
  return best !== undefined && best.weightKg <= 0 && amountOf(best) < factsOf(movement).range[0] / 2;
}

/** Whether the athlete went down from a movement and has mastered the easier one since. */
function hasEarnedAnotherTry(log: TrainingLog, movement: Movement, easier: Movement): boolean {
  const lastAt = (of: Movement): number => Date.parse(workoutsOf(log, of)[0]?.startedAt ?? '');
  return isMastered(log, easier) && lastAt(easier) > lastAt(movement);
}

/** Goes down from `movement` past whatever the athlete cannot do yet. */
function withinReach(log: TrainingLog, movement: Movement): Movement {
  const easier = easierThan(movement);
  if (easier && (saidNotYet(log, movement) || isOutOfReach(log, movement))) return withinReach(log, easier);
  return movement;
}

/** The first thing on the way to `movement` that the athlete has the prerequisites for. */
function firstStepTo(log: TrainingLog, movement: Movement): Movement {
  const [missing] = workoutsOf(log, movement).length > 0 ? [] : missingFor(log, movement);
  return missing ? firstStepTo(log, missing) : withinReach(log, movement);
}

/** What to do next for a movement: another set of it, or a step down or up. */
export function adviceFor(log: TrainingLog, movement: Movement, units: Units): Advice {
  const setOf = ({ exerciseId, variant }: Movement, missing: readonly Prerequisite[] = []): Advice => ({
    exerciseId,
    variant,
    ...nextSetOf(log, { exerciseId, variant }, units),
    missing,
  });
  const easier = easierThan(movement);
  if (easier && saidNotYet(log, movement)) return { ...setOf(withinReach(log, easier)), reason: 'notYet' };
  if (easier && isOutOfReach(log, movement) && !hasEarnedAnotherTry(log, movement, easier)) {
    return { ...setOf(withinReach(log, easier)), reason: 'easier' };
  }
  const [last] = workoutsOf(log, movement);
  const missing = last ? [] : missingFor(log, movement);
  if (missing.length > 0) return { ...setOf(firstStepTo(log, movement), missing), reason: 'prerequisite' };

  const [harder] = rungsAbove(movement);
  // An athlete who has taken up weights has chosen that way forward.
  if (!harder || !isMastered(log, movement) || strongestOf(last?.sets ?? [])?.weightKg !== 0)
    return setOf(movement);
  const lacking = missingFor(log, harder);
  const isBlocked =
    saidNotYet(log, harder) || (isOutOfReach(log, harder) && !hasEarnedAnotherTry(log, harder, movement));
  return lacking.length > 0 || isBlocked ? setOf(movement, lacking) : { ...setOf(harder), reason: 'harder' };
}
