import { mondayOf } from '../progress/days';
import { sum } from '../progress/totals';
import { workSeconds } from '../workouts/routine';
import { halfOf, type Path } from './goals';
import { type Focus, focusOn, overlap, type Plan } from './plan';
import { movementAt, type Track } from './track';

// Volume is seconds of work, so that reps and holds add up.

export const WEEKLY_RISE = 0.1;

/** An ordinary workout's volume, and that of a whole week at its targets. */
export interface Load {
  readonly day: number;
  readonly asked: number;
  readonly weekly: number;
}

export const isIn = (track: Track, focus: Focus): boolean => overlap(halfOf(track.path.ladder), focus);

export function setsFor({ level, goal }: Plan, { leads, ladder }: Path, focus: Focus): number {
  const usual = level === 'beginner' ? 2 : 3;
  if (leads) return usual + 1;
  // The pull-up's first rungs are hangs, so rows build the pull.
  if (focus !== 'full' || (ladder === 'row' && goal === 'first-pull-up')) return 3;
  return ladder === 'hinge' || ladder === 'core' ? 2 : usual;
}

export const setVolumeOf = (track: Track): number => workSeconds(movementAt(track), track.target);

/** Of a week at these targets, less its first `done` workouts. */
export function volumeOf(plan: Plan, tracks: readonly Track[], done = 0): number {
  const focuses = [...plan.weekdays].sort().map((weekday) => focusOn(plan, weekday));
  return sum(focuses.slice(done), (focus) =>
    sum(tracks, (track) => (isIn(track, focus) ? setsFor(plan, track.path, focus) * setVolumeOf(track) : 0)),
  );
}

const inWeekOf = (loads: readonly Load[], day: number): Load[] =>
  loads.filter((load) => mondayOf(load.day) === mondayOf(day));

/** Of the last whole ordinary week. Where workouts were missed lately, of what a whole one would have been. */
export function volumeBefore(plan: Plan, loads: readonly Load[], day: number): number | undefined {
  const weeks = loads.filter((load) => load.day < mondayOf(day)).map((load) => inWeekOf(loads, load.day));
  const whole = weeks.filter((week) => week.length === plan.weekdays.length).at(-1);
  return whole ? sum(whole, ({ asked }) => asked) : (weeks.at(-1) ?? loads)[0]?.weekly;
}

/** Of this week, if it goes on at these targets. */
export function volumeThisWeek(
  plan: Plan,
  loads: readonly Load[],
  day: number,
  tracks: readonly Track[],
): number {
  const done = inWeekOf(loads, day);
  return sum(done, ({ asked }) => asked) + volumeOf(plan, tracks, done.length);
}
