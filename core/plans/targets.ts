import { keyOf, type Movement } from '../exercises/catalogue';
import { prerequisitesOf, rungOf } from '../exercises/ladders';
import { workSeconds } from '../workouts/routine';
import { stepUp, topOf } from './doses';
import { featOf } from './goals';
import type { DayType, Plan } from './plan';
import { movementAt, rested, type Track } from './track';
import {
  isIn,
  type Load,
  setsFor,
  setVolumeOf,
  volumeBefore,
  volumeOf,
  volumeThisWeek,
  WEEKLY_RISE,
} from './volume';

const MOST_STEPS = 3;
const RUNGS_FROM_GOAL = 2;

/** What the next targets are worked out from. */
export interface Footing {
  readonly tracks: readonly Track[];
  /** By movement key, the best sound set without help. */
  readonly bests: Readonly<Partial<Record<string, number>>>;
  /** The latest ordinary workouts since the last break, oldest first. */
  readonly loads: readonly Load[];
}

/** One track's part of a workout. */
export interface Dose {
  readonly track: Track;
  readonly sets: number;
  /** The next rung, of which one set comes first. */
  readonly toTry: Movement | null;
}

/** Standing on a higher rung of a prerequisite's ladder meets it too. */
function isOpen(movement: Movement, { tracks, bests }: Footing): boolean {
  return prerequisitesOf(movement).every((needed) => {
    const rung = rungOf(needed);
    const isBelow = (track: Track): boolean => {
      const held = rungOf(movementAt(track));
      return track.isProven && held !== null && held.ladder === rung?.ladder && held.index > rung.index;
    };
    return (bests[keyOf(needed)] ?? 0) >= needed.amount || tracks.some(isBelow);
  });
}

/** The rung that is tried on a day. A retest near the goal tries the goal itself. */
function tryOn(
  plan: Plan,
  footing: Footing,
  track: Track,
  kind: DayType['kind'],
  day: number,
): Movement | null {
  const { rungs, leads } = track.path;
  const above = rungs.slice(track.rung + 1);
  const isNearGoal = kind === 'retest' && leads && featOf(plan.goal) && above.length <= RUNGS_FROM_GOAL;
  const isDue = track.tryFrom !== null && track.tryFrom <= day;
  const isWayOpen = above.every((movement) => isOpen(movement, footing));
  const options = [...(isNearGoal && isWayOpen ? above.slice(-1) : []), ...(isDue ? above.slice(0, 1) : [])];
  return options.find((movement) => isOpen(movement, footing)) ?? null;
}

/** The goal's ladder first, then those that hold its next rung back, then the longest waiting. */
function byClaim(due: readonly Track[], footing: Footing): Track[] {
  const [lead] = footing.tracks;
  const next = lead?.path.rungs[lead.rung + 1];
  const holding =
    next && !isOpen(next, footing) ? prerequisitesOf(next).map((needed) => rungOf(needed)?.ladder) : [];
  const rank = ({ path }: Track): number => (path.leads ? 2 : Number(holding.includes(path.ladder)));
  return [...due].sort((a, b) => rank(b) - rank(a) || b.waited - a.waited);
}

/** The targets that a track may rise to, highest first: one step, or several while an all-out set allows them. */
function risesOf(track: Track): number[] {
  const steps = [track.target];
  while (steps.length <= MOST_STEPS) steps.push(stepUp(movementAt(track), steps.at(-1)!));
  const [, first, ...further] = steps;
  return [first!, ...further.filter((target) => target <= track.reach)]
    .filter((target) => target > track.target)
    .reverse();
}

/** Raises what is due, in its order, as far as `fits` allows. */
function withRises(
  held: readonly Track[],
  due: readonly Track[],
  fits: (tracks: readonly Track[], isFirst: boolean) => boolean,
): readonly Track[] {
  let result = held;
  for (const track of due) {
    const options = risesOf(track).map((target) =>
      result.map((other): Track => (other === track ? { ...track, target, reason: 'up', waited: 0 } : other)),
    );
    const mayExceed = (tracks: Track[]): boolean => result === held && tracks === options.at(-1);
    result = options.find((tracks) => fits(tracks, mayExceed(tracks))) ?? result;
  }
  return result;
}

/** An ordinary workout. Tries have the first claim on the week's room, and rises share what is left. */
function buildDoses(plan: Plan, footing: Footing, focus: DayType['focus'], day: number): Dose[] {
  const now = volumeOf(plan, footing.tracks);
  const before = volumeBefore(plan, footing.loads, day) ?? now;
  const room = (tracks: readonly Track[]): number =>
    before * (1 + WEEKLY_RISE) - volumeThisWeek(plan, footing.loads, day, tracks);
  const trained = footing.tracks.filter((track) => isIn(track, focus));
  const tries = new Map<Track['path'], Movement>();
  // The other half of the body keeps its claim, or the week's first day would take all the room.
  const due = footing.tracks.filter(
    (track) => track.reason === 'met' && !tryOn(plan, footing, track, 'build', day),
  );
  let spent = 0;
  for (const track of trained) {
    const toTry = tryOn(plan, footing, track, 'build', day);
    if (!toTry) continue;
    const extra = Math.max(0, workSeconds(toTry, topOf(toTry)) - setVolumeOf(track));
    if (extra > 0 && spent + extra > room(footing.tracks) && !track.path.leads) continue;
    tries.set(track.path, toTry);
    spent += extra;
  }
  // One workout takes only a part of the room, which leaves the goal some in the next. Its first step may be larger.
  const mostToday = Math.max(now, before) * (1 + (1.5 * WEEKLY_RISE) / plan.weekdays.length);
  // A week that ends far above its own average would make the next one jump.
  const isEven = (tracks: readonly Track[]): boolean =>
    volumeOf(plan, tracks) <= volumeThisWeek(plan, footing.loads, day, tracks) * (1 + WEEKLY_RISE);
  const fits = (tracks: readonly Track[], isFirst: boolean): boolean =>
    room(tracks) >= spent && isEven(tracks) && (isFirst || volumeOf(plan, tracks) <= mostToday);
  return withRises(footing.tracks, byClaim(due, footing), fits)
    .filter((track) => isIn(track, focus))
    .map((track) => {
      const toTry = tries.get(track.path) ?? null;
      return { track, toTry, sets: setsFor(plan, track.path, focus) - Number(toTry !== null) };
    });
}

/** What a day asks of each track that it trains. */
export function dosesFor(plan: Plan, footing: Footing, { kind, focus }: DayType, day: number): Dose[] {
  const tracks = footing.tracks.map((track) => rested(track, day));
  if (kind === 'build') return buildDoses(plan, { ...footing, tracks }, focus, day);
  return tracks
    .filter((track) => isIn(track, focus))
    .map((track) =>
      kind === 'easy'
        ? { track, toTry: null, sets: Math.ceil(setsFor(plan, track.path, focus) / 2) }
        : { track, toTry: tryOn(plan, footing, track, kind, day), sets: 1 },
    );
}
