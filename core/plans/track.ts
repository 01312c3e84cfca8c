import { canDoWith, isSameMovement, type Movement } from '../exercises/catalogue';
import { hasFixedDose } from '../workouts/progression';
import { amountOf, type LoggedSet } from '../workouts/records';
import { workSeconds } from '../workouts/routine';
import { isSound } from '../workouts/standing';
import { ceilingOf, entryOf, firstOf, rounded, topOf, workingTarget } from './doses';
import type { Path } from './goals';

/** Why a target is what it is. `met` is a success whose rise is still to come. */
export type Reason = 'placed' | 'met' | 'up' | 'harder' | 'missed' | 'form' | 'lowered' | 'break';

/** Where the athlete stands on one path. */
export interface Track {
  readonly path: Path;
  readonly rung: number;
  readonly target: number;
  readonly reason: Reason;
  /** The target that the last all-out set would allow. Below it, rises are larger. */
  readonly reach: number;
  /** Workouts running with a miss or poor form. */
  readonly setbacks: number;
  /** Workouts since the target last rose. */
  readonly waited: number;
  /** The day from which a set of the next rung is tried. Null until that is earned. */
  readonly tryFrom: number | null;
  /** False while the rung is a guess, made because a harder one failed. */
  readonly isProven: boolean;
  /** The last day with work on this ladder. */
  readonly day: number;
}

export const BREAK_DAYS = 10;
const LOSS_A_WEEK = 0.1;
const LEAST_AFTER_BREAK = 0.5;
const SETBACKS_TO_LOWER = 3;
/** Under this share of the target, repeating it would help nobody. */
const FAR_MISS = 0.7;
const DAYS_BETWEEN_TRIES = 7;

export const movementAt = ({ path, rung }: Pick<Track, 'path' | 'rung'>): Movement => path.rungs[rung]!;

const setsOfMovement = (sets: readonly LoggedSet[], movement: Movement): LoggedSet[] =>
  sets.filter((set) => isSameMovement(set, movement));

/** The best set without help. Poor form counts for half. */
export function mostOf(sets: readonly LoggedSet[], movement: Movement): number {
  const unaided = setsOfMovement(sets, movement).filter(({ weightKg }) => weightKg >= 0);
  return Math.max(0, ...unaided.map((set) => amountOf(set) * (isSound(set) ? 1 : 0.5)));
}

function startOn(path: Path, rung: number, most: number, day: number): Track {
  const movement = movementAt({ path, rung });
  const isOutgrown = most >= topOf(movement);
  const target = workingTarget(movement, most);
  return {
    ...{ path, rung, day, target, reach: target, reason: 'placed' },
    ...{ setbacks: 0, waited: 0, tryFrom: isOutgrown ? day : null, isProven: true },
  };
}

function guessAt(path: Path, rung: number, day: number): Track {
  const within = Math.max(0, rung);
  return { ...startOn(path, within, firstOf(movementAt({ path, rung: within })), day), isProven: false };
}

/** The highest rung on which the sets show enough to train it, or -1. */
function highestShown({ rungs, leads }: Path, sets: readonly LoggedSet[]): number {
  return rungs.map((movement) => mostOf(sets, movement) >= entryOf(movement, leads)).lastIndexOf(true);
}

/** A set of no reps is not saved, so a test without a set reads as one that could not be done. */
export function placed(path: Path, sets: readonly LoggedSet[], day: number): Track {
  const shown = highestShown(path, sets);
  const rung = shown >= 0 ? shown : Math.min(...path.tests);
  const most = mostOf(sets, movementAt({ path, rung }));
  if (shown >= 0 || (rung === 0 && most > 0)) return startOn(path, rung, most, day);
  return guessAt(path, most > 0 ? rung - 1 : Math.min(rung - 2, path.base), day);
}

function steppedDown({ path, rung }: Track, day: number): Track {
  return { ...guessAt(path, rung - 1, day), reason: 'lowered' };
}

/** The track on a later day: lower, if that ends a break. */
export function rested(track: Track, day: number): Track {
  const days = day - track.day;
  if (days < BREAK_DAYS) return track;
  const share = Math.max(LEAST_AFTER_BREAK, 1 - LOSS_A_WEEK * Math.floor(days / 7));
  const target = rounded(movementAt(track), track.target * share);
  return { ...track, target, reach: 0, reason: 'break', setbacks: 0, tryFrom: null };
}

/** A harder rung starts with no more work than the one before, however well its first set went. */
function movedUp(track: Track, sets: readonly LoggedSet[], day: number): Track | null {
  const rung = highestShown(track.path, sets.filter(isSound));
  if (rung <= track.rung) return null;
  const movement = movementAt({ path: track.path, rung });
  const next = startOn(track.path, rung, mostOf(sets, movement), day);
  const asMuch = workSeconds(movementAt(track), track.target) / workSeconds(movement, 1);
  return { ...next, target: rounded(movement, Math.min(next.target, asMuch)), reason: 'harder' };
}

/** On the goal's ladder, a try that gave a rep is practice, and is repeated. Any other waits. */
function nextTry(track: Track, sets: readonly LoggedSet[], day: number, hasTried: boolean): number {
  const harder = track.path.rungs[track.rung + 1];
  if (!hasTried || !harder) return track.tryFrom ?? day;
  return track.path.leads && mostOf(sets, harder) > 0 ? day : day + DAYS_BETWEEN_TRIES;
}

export interface Asked {
  readonly sets: number;
  readonly hasTry: boolean;
  /** Then a missing set may say more of the place than of the athlete. */
  readonly lackedEquipment: boolean;
}

/** The track after a workout that asked for it. Null when the workout says nothing about it. */
export function afterWork(track: Track, asked: Asked, sets: readonly LoggedSet[], day: number): Track | null {
  const higher = movedUp(track, sets, day);
  if (higher) return higher;
  const movement = movementAt(track);
  const all = setsOfMovement(sets, movement);
  const isExcused = asked.lackedEquipment && !canDoWith(movement, []);
  if (all.length === 0) return track.isProven || isExcused ? null : steppedDown(track, day);

  // Another exercise that was swapped for this one brings sets with a target of their own.
  const asPlanned = all.filter((set) => set.target === track.target);
  const done = asPlanned.length >= asked.sets ? asPlanned : all;
  // The target that the athlete saw, which differs where earlier workouts have been corrected since.
  const target = (asPlanned[0] ?? all[0])?.target ?? track.target;
  const amounts = done.map(amountOf);
  const mean = amounts.reduce((sum, amount) => sum + amount) / amounts.length;
  const kept = { ...track, target, day, isProven: true, waited: track.waited + 1 };
  const isShort = done.some((set) => amountOf(set) < target || set.weightKg < 0);
  if (!isShort && done.every(isSound)) {
    if (done.length < asked.sets) return { ...kept, reason: 'missed' };
    // A guess may be far too low, as when the test's bar was taken.
    const isGuess = !track.isProven && track.reason === 'placed';
    const hasEarnedTry =
      isGuess ||
      track.tryFrom !== null ||
      target >= ceilingOf(movement) ||
      Math.max(...amounts) >= topOf(movement);
    const tryFrom = hasEarnedTry ? nextTry(track, sets, day, asked.hasTry) : null;
    return { ...kept, reason: 'met', setbacks: 0, tryFrom };
  }

  const setbacks = track.setbacks + 1;
  if (mean >= target * FAR_MISS && setbacks < SETBACKS_TO_LOWER)
    return { ...kept, setbacks, tryFrom: null, reason: isShort ? 'missed' : 'form' };
  const lower = rounded(movement, Math.min(mean, target) * 0.9);
  if (track.rung > 0 && (lower < workingTarget(movement, firstOf(movement) / 2) || lower === target))
    return steppedDown(track, day);
  return { ...kept, target: lower, reach: 0, setbacks: 0, tryFrom: null, reason: 'lowered' };
}

/** A retest can open the next rung, or show that the target has been too near the athlete's limit. */
export function afterRetest(track: Track, sets: readonly LoggedSet[], day: number): Track {
  const higher = movedUp(track, sets, day);
  if (higher) return higher;
  const movement = movementAt(track);
  const most = mostOf(sets, movement);
  if (most === 0 || hasFixedDose(movement)) return track;
  if (track.rung > 0 && most < firstOf(movement) / 2) return steppedDown(track, day);
  const fresh = startOn(track.path, track.rung, most, day);
  if (fresh.target >= track.target)
    return setsOfMovement(sets, movement).some(isSound)
      ? { ...fresh, target: track.target, reason: 'met' }
      : { ...track, reason: 'form', tryFrom: null };
  return { ...fresh, target: rounded(movement, Math.min(track.target, most * 0.8)) };
}
