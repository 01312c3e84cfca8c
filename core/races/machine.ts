import * as z from 'zod';
import {
  attemptSummarySchema,
  effortSchema,
  MAX_RACE_MS,
  MAX_RACE_PHOTOS,
  MIN_FIX_INTERVAL_MS,
  trackPointSchema,
  type AttemptSummary,
  type Run,
  type RunStop,
  type Target,
  type TrackPoint,
} from '../contract/race';
import { exerciseSetSchema, MAX_SETS_PER_WORKOUT, type ExerciseSet, type Workout } from '../contract/workout';
import { isCameraExercise } from '../exercises/ids';
import { easierVariantOf } from '../exercises/profiles/profiles';
import { distanceM } from '../stations/geo';
import { amountOf } from '../workouts/records';
import { advanceOdometer, NEW_ODOMETER, odometerSchema, uncountedM } from './odometer';
import { isAtStop, isPrecise, MANUAL_ARRIVAL_AFTER_MS, MANUAL_MS_PER_UNIT, MAX_TRACK_GAP_MS } from './rules';
import { lastActionMs, timesOf } from './splits';

/** The part of a race that every fix changes. It has a fixed size. */
export const trackingSchema = z.object({
  odometer: odometerSchema,
  distanceM: z.number(),
  lastFix: trackPointSchema.nullable(),
  lastPreciseMs: z.number(),
  longestGapMs: z.number().default(0),
});

export const raceSchema = z.object({
  attempt: attemptSummarySchema,
  sets: z.array(exerciseSetSchema),
  /** What has been done so far towards the current target. */
  effort: effortSchema.omit({ endedMs: true }),
  /** The race time of the latest event other than a fix. */
  actedMs: z.number(),
  tracking: trackingSchema,
});
export type Race = z.infer<typeof raceSchema>;

export type RaceEvent =
  | { type: 'start'; startedAt: string }
  | { type: 'fix'; fix: TrackPoint }
  | { type: 'claim-arrival' | 'begin-exercise' | 'skip-target' | 'abort' | 'tick'; t: number }
  | { type: 'set'; set: ExerciseSet; t: number }
  | { type: 'photo'; path: string; t: number };

const NO_EFFORT = { amount: 0, manualAmount: 0 };

export function readyRace(
  run: Run,
  identity: Pick<AttemptSummary, 'id' | 'workoutId' | 'userId' | 'startedAt'>,
): Race {
  return {
    attempt: {
      ...identity,
      runId: run.id,
      runTitle: run.title,
      stops: run.stops,
      state: 'ready',
      totalMs: null,
      splitsMs: [],
      submitted: false,
      reelPath: null,
      visits: [],
      distanceM: 0,
      photos: [],
    },
    sets: [],
    effort: NO_EFFORT,
    actedMs: 0,
    tracking: { odometer: NEW_ODOMETER, distanceM: 0, lastFix: null, lastPreciseMs: 0, longestGapMs: 0 },
  };
}

export function isUnderWay({ attempt }: Race): boolean {
  return attempt.state === 'running' || attempt.state === 'atStation' || attempt.state === 'exercising';
}

/** The stop that the athlete is at or heading for. */
export function currentStop({ attempt }: Race): RunStop | undefined {
  return attempt.stops[attempt.splitsMs.length];
}

/** The target to do now, lessened by what has been done towards it. */
export function currentTarget(race: Race): Target | undefined {
  const visit = race.attempt.visits[race.attempt.splitsMs.length];
  const target = visit && currentStop(race)?.targets[visit.efforts.length];
  return target && { ...target, target: target.target - race.effort.amount };
}

export function canClaimArrival(race: Race, t: number): boolean {
  return race.attempt.state === 'running' && t - race.tracking.lastPreciseMs > MANUAL_ARRIVAL_AFTER_MS;
}

/** Whether the track has, or will have with its next fix, a gap that keeps the race from being ranked. */
export function hasTrackGap({ tracking }: Race, t: number): boolean {
  return Math.max(tracking.longestGapMs, t - (tracking.lastFix?.t ?? 0)) > MAX_TRACK_GAP_MS;
}

/** The most that a set entered by hand may add to the current target at race time `t`. */
export function mostByHand({ attempt, effort }: Race, t: number): number {
  const earned = Math.floor((t - lastActionMs(attempt.visits.at(-1))) / MANUAL_MS_PER_UNIT);
  return Math.max(0, earned - effort.manualAmount);
}

/** The race time from which this set counts. Manual entries take a second a rep, or their hold. */
export function setCountsFromMs(race: Race, set: ExerciseSet): number {
  const { manualAmount } = effortWith(race, set);
  return lastActionMs(race.attempt.visits.at(-1)) + manualAmount * MANUAL_MS_PER_UNIT;
}

/** The race after an event. One that the state does not allow gives the same object back. */
export function applyEvent(race: Race, event: RaceEvent): Race {
  const { state } = race.attempt;
  if (event.type === 'start') {
    return state === 'ready' ? withAttempt(race, { state: 'running', startedAt: event.startedAt }) : race;
  }
  if (!isUnderWay(race)) return race;
  if (event.type === 'fix') return takeFix(race, event.fix);

  const t = Math.max(Math.round(event.t), latestMs(race));
  const acted = { ...race, actedMs: Math.min(t, MAX_RACE_MS) };
  if (t > MAX_RACE_MS) return end(race, 'aborted');
  switch (event.type) {
    case 'tick':
      return race;
    case 'abort':
      return end(acted, 'aborted');
    case 'claim-arrival':
      return canClaimArrival(race, t) ? claimArrival(acted) : race;
    case 'begin-exercise':
      return state === 'atStation' ? withAttempt(acted, { state: 'exercising' }) : race;
    case 'skip-target':
      return state === 'exercising' ? closeTarget(acted) : race;
    case 'set':
      return state === 'exercising' && amountOf(event.set) > 0 && t >= setCountsFromMs(race, event.set)
        ? takeSet(acted, event.set)
        : race;
    case 'photo':
      return race.attempt.photos.length < MAX_RACE_PHOTOS
        ? withAttempt(acted, { photos: [...race.attempt.photos, { path: event.path, t }] })
        : race;
  }
}

/** What a finished or aborted race leaves in the training history. */
export function workoutOf(race: Race): Workout {
  const { attempt } = race;
  return {
    id: attempt.workoutId,
    userId: attempt.userId,
    startedAt: attempt.startedAt,
    endedAt: new Date(Date.parse(attempt.startedAt) + (attempt.totalMs ?? latestMs(race))).toISOString(),
    source: 'race',
    syncedToHealth: false,
    title: attempt.runTitle,
    stationId: null,
    distanceM: attempt.distanceM,
    sets: race.sets,
  };
}

function latestMs(race: Race): number {
  return Math.max(race.actedMs, race.tracking.lastFix?.t ?? 0);
}

function withAttempt(race: Race, change: Partial<AttemptSummary>): Race {
  return { ...race, attempt: { ...race.attempt, ...change } };
}

function end(race: Race, state: 'finished' | 'aborted'): Race {
  const { odometer, distanceM: countedM } = race.tracking;
  const ended = withAttempt(race, { state, distanceM: Math.round(countedM + uncountedM(odometer)) });
  return state === 'aborted' ? withAttempt(ended, { abortedMs: latestMs(race) }) : ended;
}

function isUsable({ attempt, tracking: { lastFix } }: Race, fix: TrackPoint): boolean {
  // A fix from before "I'm here" would contradict the claim, which was right when it was made.
  const claimedMs = Math.max(0, ...attempt.visits.map((each) => (each.manualArrival ? each.arrivedMs : 0)));
  const earliestMs = Math.max(claimedMs, lastFix ? lastFix.t + MIN_FIX_INTERVAL_MS : 0);
  return fix.t >= earliestMs && (fix.lat !== 0 || fix.lon !== 0) && trackPointSchema.safeParse(fix).success;
}

function takeFix(race: Race, fix: TrackPoint): Race {
  if (!isUsable(race, fix)) return race;
  const { attempt, tracking } = race;
  const { odometer, believed, addedM } = advanceOdometer(tracking.odometer, fix);
  const tracked: Race = {
    ...race,
    tracking: {
      odometer,
      distanceM: tracking.distanceM + (attempt.state === 'exercising' ? 0 : addedM),
      lastFix: fix,
      lastPreciseMs: isPrecise(fix) ? fix.t : tracking.lastPreciseMs,
      longestGapMs: Math.max(tracking.longestGapMs, fix.t - (tracking.lastFix?.t ?? 0)),
    },
  };
  const stop = currentStop(race);
  const onLeg = attempt.state === 'running' && fix.t >= lastActionMs(attempt.visits.at(-1));
  return stop && onLeg && believed && isAtStop(fix, stop) ? arrive(tracked, fix.t, false) : tracked;
}

function arrive(race: Race, arrivedMs: number, manualArrival: boolean): Race {
  const visits = [...race.attempt.visits, { arrivedMs, manualArrival, efforts: [] }];
  return withAttempt(race, { state: 'atStation', visits });
}

/** Without fixes, the way here counts as a straight line from the last known place. */
function claimArrival(race: Race): Race {
  const stop = currentStop(race);
  if (!stop) return race;
  const { tracking, actedMs } = race;
  const here = { lat: stop.lat, lon: stop.lon, t: actedMs, accuracyM: null };
  const moved = {
    ...tracking,
    odometer: { position: here, countedTo: here, jump: null },
    distanceM: tracking.distanceM + distanceM(tracking.odometer.countedTo ?? here, here),
  };
  return arrive({ ...race, tracking: moved }, actedMs, true);
}

/** The camera may see a harder variant than was asked for, as with leg raises done on the bar. */
function meetsStandard({ exerciseId, variant, weightKg }: ExerciseSet): boolean {
  const harder = isCameraExercise(exerciseId) ? easierVariantOf(exerciseId)?.harder : undefined;
  return (variant === 'standard' || variant === harder) && weightKg >= 0;
}

function effortWith(race: Race, set: ExerciseSet): Race['effort'] {
  const target = currentTarget(race);
  const counts = target?.exerciseId === set.exerciseId && meetsStandard(set);
  const added = counts ? Math.min(amountOf(set), target.target) : 0;
  return {
    amount: race.effort.amount + added,
    manualAmount: race.effort.manualAmount + (set.manual ? added : 0),
  };
}

/** Adds a set to the race's workout, once, without counting it towards a target. */
export function keepSet(race: Race, set: ExerciseSet): Race {
  if (amountOf(set) === 0 || race.sets.some((taken) => taken.id === set.id)) return race;
  return { ...race, sets: withinSetLimit([...race.sets, { ...set, workoutId: race.attempt.workoutId }]) };
}

function takeSet(race: Race, set: ExerciseSet): Race {
  const kept = keepSet(race, set);
  if (kept === race) return race;
  const next = { ...kept, effort: effortWith(race, set) };
  return currentTarget(next)?.target === 0 ? closeTarget(next) : next;
}

/** Past a workout's limit, the latest two sets of one exercise become one, so that no rep is lost. */
function withinSetLimit(sets: ExerciseSet[]): ExerciseSet[] {
  if (sets.length <= MAX_SETS_PER_WORKOUT) return sets;
  for (const later of [...sets].reverse()) {
    const earlier = sets.find((set) => set !== later && set.exerciseId === later.exerciseId);
    if (!earlier) continue;
    const joined = {
      ...earlier,
      reps: earlier.reps + later.reps,
      holdSeconds: earlier.holdSeconds + later.holdSeconds,
    };
    return sets.filter((set) => set !== later).map((set) => (set === earlier ? joined : set));
  }
  return sets;
}

function closeTarget(race: Race): Race {
  const endedMs = race.actedMs;
  const { stops, visits: before, splitsMs } = race.attempt;
  const visits = before.map((visit, index) =>
    index === splitsMs.length
      ? { ...visit, efforts: [...visit.efforts, { ...race.effort, endedMs }] }
      : visit,
  );
  const times = timesOf({ stops, visits });
  const state = times.splitsMs.length > splitsMs.length ? 'running' : 'exercising';
  const next = withAttempt({ ...race, effort: NO_EFFORT }, { ...times, visits, state });
  return times.totalMs === null ? next : end(next, 'finished');
}
