import { factsOf, keyOf, type Movement } from '../exercises/catalogue';
import {
  easierThan,
  type LadderId,
  type Prerequisite,
  prerequisitesOf,
  rungsAbove,
  rungsOf,
} from '../exercises/ladders';
import { amountOf, type LoggedSet, type LoggedWorkout } from './records';

/** What advice is worked out from, by movement key. */
export interface TrainingLog {
  /** A movement's latest workouts, newest first, each with only its own sets. */
  readonly workouts: Partial<Record<string, readonly LoggedWorkout[]>>;
  /** When the athlete said that they cannot do one yet. */
  readonly notYet: Partial<Record<string, string>>;
}

/** How many of a movement's workouts a log needs. */
export const LOG_DEPTH = 8;
export const WORKOUTS_TO_MOVE_UP = 2;
const SOUND_FORM = 75;

export const workoutsOf = (log: TrainingLog, movement: Movement): readonly LoggedWorkout[] =>
  log.workouts[keyOf(movement)] ?? [];

/** A set counted by hand has no score, and is taken at the athlete's word. */
export const isSound = ({ formScore }: LoggedSet): boolean => (formScore ?? SOUND_FORM) >= SOUND_FORM;

const shows = ({ sets }: LoggedWorkout, amount: number): boolean =>
  sets.some((set) => isSound(set) && set.weightKg >= 0 && amountOf(set) >= amount);

/** In how many of the last two workouts, counting back, the top of the range was met with sound form and no help. */
export function timesMet(log: TrainingLog, movement: Movement): number {
  const latest = workoutsOf(log, movement).slice(0, WORKOUTS_TO_MOVE_UP);
  const miss = latest.findIndex((workout) => !shows(workout, factsOf(movement).range[1]));
  return miss < 0 ? latest.length : miss;
}

export const isMastered = (log: TrainingLog, movement: Movement): boolean =>
  timesMet(log, movement) === WORKOUTS_TO_MOVE_UP;

/** "I can't do one yet" stands until a later workout holds the movement, or masters the one below. */
export function saidNotYet(log: TrainingLog, movement: Movement): boolean {
  const at = log.notYet[keyOf(movement)];
  if (!at) return false;
  const doneSince = (other: Movement): boolean =>
    workoutsOf(log, other).some(({ startedAt }) => Date.parse(startedAt) > Date.parse(at));
  const easier = easierThan(movement);
  return !doneSince(movement) && !(easier && doneSince(easier) && isMastered(log, easier));
}

function hasShown(log: TrainingLog, movement: Movement, amount: number): boolean {
  return !saidNotYet(log, movement) && workoutsOf(log, movement).some((workout) => shows(workout, amount));
}

/** Whether the athlete can train the movement usefully: half of its first target. */
const hasFooting = (log: TrainingLog, movement: Movement): boolean =>
  hasShown(log, movement, factsOf(movement).range[0] / 2);

/** Mastering a higher rung stands in for a lower one: nobody with 14 pull-ups needs to log a dead hang. */
export function isMet(log: TrainingLog, prerequisite: Prerequisite): boolean {
  return (
    hasShown(log, prerequisite, prerequisite.amount) ||
    rungsAbove(prerequisite).some((higher) => hasShown(log, higher, factsOf(higher).range[1]))
  );
}

export function missingFor(log: TrainingLog, movement: Movement): Prerequisite[] {
  return prerequisitesOf(movement).filter((prerequisite) => !isMet(log, prerequisite));
}

/** The index of the rung to train. Null when nothing is known of the athlete on this ladder. */
export function placeOn(log: TrainingLog, ladder: LadderId): number | null {
  const rungs = rungsOf(ladder);
  const held = rungs.map((rung) => hasFooting(log, rung)).lastIndexOf(true);
  const tried = rungs.findIndex(
    (rung, index) => index > held && (saidNotYet(log, rung) || workoutsOf(log, rung).length > 0),
  );
  const [rung, next] = [rungs[held], rungs[held + 1]];
  if (!rung) return tried < 0 ? null : Math.max(0, tried - 1);
  const movesUp =
    next && isMastered(log, rung) && !saidNotYet(log, next) && missingFor(log, next).length === 0;
  return movesUp ? held + 1 : held;
}
