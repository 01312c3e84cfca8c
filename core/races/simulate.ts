import type { RaceAttempt, Run, Target, TrackPoint } from '../contract/race';
import type { ExerciseSet } from '../contract/workout';
import { modeOf } from '../exercises/ids';
import { distanceM, offsetBy, type LatLon } from '../stations/geo';
import { buildRun } from './course';
import { applyEvent, currentStop, currentTarget, isUnderWay, readyRace, type Race } from './machine';

/** Made-up runs and athletes for tests and benchmarks. They go through the real state machine. */

export const SIMULATED_START: LatLon = { lat: 52.52, lon: 13.4 };

export function numberedId(number: number): string {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

/** A shared run through these places, by default three stops 400 m apart with ten squats at each. */
export function simulatedRun(
  id: string,
  places: readonly LatLon[] = [0, 400, 800].map((northM) => offsetBy(SIMULATED_START, northM, 0)),
  targets: Target[] = [{ exerciseId: 'squat', target: 10 }],
): Run {
  const stops = places.map(({ lat, lon }, order) => {
    const name = `Stop ${order + 1}`;
    return { order, stationId: numberedId(order), name, lat, lon, targets, origin: 'community' as const };
  });
  const identity = { id, ownerId: null, createdAt: '2026-05-01T06:00:00.000Z' };
  return buildRun({ title: 'Park loop', visibility: 'shared', stops }, identity);
}

export function simulatedSet(id: string, { exerciseId, target }: Target, manual = false): ExerciseSet {
  const isHold = modeOf(exerciseId) === 'hold';
  return {
    id,
    workoutId: id,
    exerciseId,
    reps: isHold ? 0 : target,
    holdSeconds: isHold ? target : 0,
    formScore: manual ? null : 90,
    manual,
    variant: 'standard',
    weightKg: 0,
    repLog: [],
    holdFaults: [],
    notJudged: [],
  };
}

export function startedRace(run: Run, id: string, startedAt = '2026-05-02T07:00:00.000Z'): Race {
  const ready = readyRace(run, { id, workoutId: id, userId: null, startedAt });
  return applyEvent(ready, { type: 'start', startedAt });
}

export interface SimulatedAthlete {
  readonly id: string;
  readonly startedAt?: string;
  readonly metresPerSecond?: number;
  readonly manual?: boolean;
}

/** A finished attempt: straight from stop to stop with a fix each second, and two seconds a rep. */
export function simulatedAttempt(run: Run, athlete: SimulatedAthlete): RaceAttempt {
  const { id, startedAt, metresPerSecond = 3.3, manual = false } = athlete;
  const track: TrackPoint[] = [];
  let race = startedRace(run, id, startedAt);
  let place: LatLon = run.stops[0] ?? SIMULATED_START;
  let targetStartMs = 0;
  for (let t = 0; isUnderWay(race); t += 1000) {
    place = towards(place, currentStop(race) ?? place, metresPerSecond);
    const fix = { ...place, t, accuracyM: 5 };
    track.push(fix);
    race = applyEvent(applyEvent(race, { type: 'fix', fix }), { type: 'begin-exercise', t });
    const target = currentTarget(race);
    if (target && t - targetStartMs < target.target * 2000) continue;
    targetStartMs = t;
    race = applyEvent(
      race,
      target ? { type: 'set', set: simulatedSet(numberedId(t), target, manual), t } : { type: 'tick', t },
    );
  }
  return { ...race.attempt, track };
}

function towards(from: LatLon, to: LatLon, stepM: number): LatLon {
  const share = Math.min(1, stepM / distanceM(from, to));
  return { lat: from.lat + (to.lat - from.lat) * share, lon: from.lon + (to.lon - from.lon) * share };
}
