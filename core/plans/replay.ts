import type { Workout } from '../contract/workout';
import { exerciseOf, isSameMovement, keyOf } from '../exercises/catalogue';
import type { Group } from '../exercises/facts';
import { dayNumberOf, mondayOf } from '../progress/days';
import { sum } from '../progress/totals';
import { amountOf, type LoggedSet, type LoggedWorkout } from '../workouts/records';
import { workSeconds } from '../workouts/routine';
import { isSound } from '../workouts/standing';
import { lackedEquipment } from './adapt';
import { type Half, type Path, pathsOf } from './goals';
import { type DayType, dayTypeOf, type Focus, type Plan } from './plan';
import { dosesFor, type Footing } from './targets';
import { afterRetest, afterWork, BREAK_DAYS, mostOf, movementAt, placed, rested, type Track } from './track';
import { setVolumeOf, volumeOf } from './volume';

export type PastWorkout = LoggedWorkout & Pick<Workout, 'planDay'> & Partial<Pick<Workout, 'stationId'>>;

export interface DoneDay extends DayType {
  readonly day: number;
  readonly workoutId: string;
}

/** All that history says about a plan. It has no tracks until the baseline is done. */
export interface Standing extends Footing {
  /** The plan's workouts, oldest first. */
  readonly done: readonly DoneDay[];
  /** What was worked hard on which day of the latest week, in the plan or outside it. */
  readonly efforts: readonly { day: number; focus: Focus }[];
  /** The Mondays of the weeks trained since the last test or break. */
  readonly weeks: readonly number[];
  /** The baseline's sets. */
  readonly tested: readonly LoggedSet[];
}

const HALVES: Partial<Record<Group, Half>> = { push: 'upper', pull: 'upper', legs: 'lower', core: 'lower' };
/** Outside the plan, this many sets for one muscle group are a hard day. */
const HARD_SETS = 3;

function workedHard(sets: readonly LoggedSet[]): Half[] {
  const groups = sets.map(({ exerciseId }) => exerciseOf(exerciseId).group);
  return [...new Set(groups)].flatMap((group) =>
    groups.filter((other) => other === group).length >= HARD_SETS ? (HALVES[group] ?? []) : [],
  );
}

const touches = ({ rungs }: Path, sets: readonly LoggedSet[]): boolean =>
  sets.some((set) => rungs.some((rung) => isSameMovement(rung, set)));

/** Work that sets no target still shows that there was no break. */
function keptUp(track: Track, sets: readonly LoggedSet[], day: number): Track {
  return touches(track.path, sets) ? { ...rested(track, day), day } : track;
}

function afterDay(
  plan: Plan,
  before: Standing,
  type: DayType,
  sets: readonly LoggedSet[],
  day: number,
  isAway: boolean,
): Standing {
  if (type.kind === 'retest') {
    const tracks = before.tracks.map((track) =>
      touches(track.path, sets) ? { ...afterRetest(rested(track, day), sets, day), day } : track,
    );
    return { ...before, tracks, weeks: [] };
  }
  const isBack = day - (before.done.at(-1)?.day ?? day) >= BREAK_DAYS;
  const weeks = [...new Set([...(isBack ? [] : before.weeks), mondayOf(day)])];
  if (type.kind !== 'build')
    return { ...before, weeks, tracks: before.tracks.map((track) => keptUp(track, sets, day)) };

  const doses = dosesFor(plan, before, type, day);
  const doseOf = ({ path }: Track): (typeof doses)[number] | undefined =>
    doses.find(({ track }) => track.path === path);
  const movements = doses.map(({ track }) => movementAt(track));
  const place = { lackedEquipment: lackedEquipment(movements, sets, isAway) };
  const tracks = before.tracks.map((track) => {
    const dose = doseOf(track);
    const after =
      dose && afterWork(dose.track, { ...place, sets: dose.sets, hasTry: dose.toTry !== null }, sets, day);
    return after ?? keptUp(track, sets, day);
  });
  const held = before.tracks.map((track) => doseOf(track)?.track ?? rested(track, day));
  const asked = sum(
    doses,
    (dose) =>
      dose.sets * setVolumeOf(dose.track) +
      (dose.toTry ? workSeconds(dose.toTry, mostOf(sets, dose.toTry)) : 0),
  );
  const loads = [...(isBack ? [] : before.loads), { day, asked, weekly: volumeOf(plan, held) }];
  return { ...before, tracks, weeks, loads: loads.slice(-3 * plan.weekdays.length) };
}

/** A test that was broken off early is offered once more. Where it was deleted, ordinary workouts stand in. */
function afterBaseline(plan: Plan, before: Standing, sets: readonly LoggedSet[], day: number): Standing {
  const [paths, tested] = [pathsOf(plan), [...before.tested, ...sets]];
  const isEnough =
    before.tested.length > 0 || paths.filter((path) => touches(path, tested)).length >= paths.length / 2;
  return { ...before, tested, tracks: isEnough ? paths.map((path) => placed(path, tested, day)) : [] };
}

export function afterWorkout(plan: Plan, before: Standing, workout: PastWorkout): Standing {
  const day = dayNumberOf(workout);
  const sets = workout.sets.filter((set) => !set.warmUp && amountOf(set) > 0);
  const bests = { ...before.bests };
  for (const set of sets)
    if (isSound(set) && set.weightKg >= 0)
      bests[keyOf(set)] = Math.max(bests[keyOf(set)] ?? 0, amountOf(set));
  const recent = before.efforts.filter((effort) => effort.day >= mondayOf(day) - 1);

  const type = workout.planDay?.planId === plan.id ? dayTypeOf(workout.planDay.day) : undefined;
  if (!type || sets.length === 0) {
    const efforts = [...recent, ...workedHard(sets).map((focus) => ({ day, focus }))];
    return { ...before, bests, efforts, tracks: before.tracks.map((track) => keptUp(track, sets, day)) };
  }
  const isAway = Boolean(workout.stationId) && workout.stationId !== plan.stationId;
  const after =
    before.tracks.length > 0
      ? afterDay(plan, before, type, sets, day, isAway)
      : afterBaseline(plan, before, sets, day);
  const efforts = [...recent, { day, focus: type.focus }];
  if (after.tracks.length === 0) return { ...after, bests, efforts };
  const done = [...before.done, { ...type, day, workoutId: workout.id }];
  return { ...after, bests, done, efforts };
}

/** Applies the plan's rules to each workout since it was made. They may come in any order. */
export function standingOf(plan: Plan, history: readonly PastWorkout[]): Standing {
  const start: Standing = { tracks: [], loads: [], weeks: [], bests: {}, done: [], efforts: [], tested: [] };
  return [...history]
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
    .reduce((standing, workout) => afterWorkout(plan, standing, workout), start);
}
