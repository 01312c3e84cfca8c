import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { MAX_RACE_MS, raceAttemptSchema, type RaceState, type TrackPoint } from '../contract/race';
import { workoutSchema } from '../contract/workout';
import { offsetBy } from '../stations/geo';
import { sum } from './course';
import {
  applyEvent,
  canClaimArrival,
  currentStop,
  currentTarget,
  hasTrackGap,
  mostByHand,
  raceSchema,
  readyRace,
  workoutOf,
  type Race,
  type RaceEvent,
} from './machine';
import { shownTotals } from './shown';
import {
  numberedId,
  SIMULATED_START,
  simulatedAttempt,
  simulatedRun,
  simulatedSet,
  startedRace,
} from './simulate';
import { verifyAttempt } from './verify';

const ID = numberedId(1);
const north = (metres: number) => offsetBy(SIMULATED_START, metres, 0);
const fix = (metres: number, seconds: number, accuracyM: number | null = 5): RaceEvent => ({
  type: 'fix',
  fix: { ...north(metres), t: seconds * 1000, accuracyM },
});
const squats = (reps: number, seconds: number, change = {}): RaceEvent => ({
  type: 'set',
  set: { ...simulatedSet(numberedId(seconds), { exerciseId: 'squat', target: reps }), ...change },
  t: seconds * 1000,
});
const play = (race: Race, ...events: RaceEvent[]) => events.reduce(applyEvent, race);
const started = () => startedRace(simulatedRun(ID), ID);
const exercising = () => play(started(), fix(0, 1), { type: 'begin-exercise', t: 2000 });
const jog = (fromS: number, toS: number) =>
  Array.from({ length: toS - fromS + 1 }, (_, index) => fix(1000 + 3 * (fromS + index), fromS + index));

test('what may be entered by hand grows from the arrival, less what already was', () => {
  const race = exercising();
  expect([mostByHand(race, 1999), mostByHand(race, 71_000)]).toEqual([0, 70]);
  const partDone = play(race, squats(4, 6, { manual: true }));
  expect(mostByHand(partDone, 7000)).toBe(2);
  expect(play(partDone, squats(6, 11, { manual: true })).attempt.splitsMs).toEqual([11_000]);
});

test('a race aborted in a leg or at a stop shows the time until then', () => {
  const totals = (race, track = []) => shownTotals({ ...race.attempt, track });
  const inFirstLeg = play(started(), { type: 'abort', t: 42_600 });
  expect(totals(inFirstLeg)).toEqual({ totalMs: 42_000, runMs: 42_000, exerciseMs: 0 });
  expect(totals(play(exercising(), { type: 'abort', t: 9000 }))).toMatchObject({
    runMs: 1000,
    exerciseMs: 8000,
  });
  const fromFirstRelease = { attempt: { ...inFirstLeg.attempt, abortedMs: undefined } };
  expect(totals(fromFirstRelease, [fix(500, 41).fix]).runMs).toBe(41_000);
});

test('a gap in the track is known as it passes two minutes, and stays known', () => {
  const race = play(started(), fix(500, 10));
  expect([hasTrackGap(race, 130_000), hasTrackGap(race, 130_001)]).toEqual([false, true]);
  expect(hasTrackGap(play(race, fix(500, 131), fix(500, 132)), 132_000)).toBe(true);
});

describe('arrival', () => {
  test.each([
    [29.9, 25, 'atStation'],
    [30.1, 5, 'running'],
    [0, 25.1, 'running'],
    [0, null, 'running'],
  ])('%s m away at %s m accuracy leaves the race %s', (metres, accuracyM, state) => {
    expect(play(started(), fix(metres, 1, accuracyM)).attempt.state).toBe(state);
  });

  test('only the next stop counts, and a GPS jump onto it does not', () => {
    expect(play(started(), fix(400, 1)).attempt.state).toBe('running');
    expect(play(started(), fix(200, 1), fix(0, 2), fix(197, 3)).attempt.state).toBe('running');
  });

  test('"I\'m here" needs more than 60 s of poor fixes or none, and a good fix withdraws it', () => {
    const race = play(started(), fix(200, 10), fix(150, 40, 80));
    expect(canClaimArrival(race, 70_000)).toBe(false);
    expect(play(race, { type: 'claim-arrival', t: 70_000 })).toBe(race);
    expect(canClaimArrival(play(race, fix(100, 71)), 72_000)).toBe(false);
    expect(canClaimArrival(started(), 60_001)).toBe(true);

    const claimed = play(race, { type: 'claim-arrival', t: 70_001 });
    expect(claimed.attempt.visits).toEqual([{ arrivedMs: 70_001, manualArrival: true, efforts: [] }]);
    expect(claimed.tracking.distanceM).toBeCloseTo(200);
  });

  test.each([
    ['two stops 40 m apart', [0, 40]],
    ['a loop through one station twice', [0, 300, 0, 300, 0]],
  ])('%s finishes and verifies', (_, metres) => {
    const attempt = simulatedAttempt(simulatedRun(ID, metres.map(north)), { id: ID });
    expect(attempt.splitsMs).toHaveLength(metres.length);
    expect(verifyAttempt(attempt)).toEqual({ verified: true, totalMs: attempt.totalMs, manual: false });
  });
});

describe('distance', () => {
  const distanceAfter = (...events: RaceEvent[]) => play(started(), ...events).tracking.distanceM;
  const nullIsland: RaceEvent = { type: 'fix', fix: { lat: 0, lon: 0, t: 50_900, accuracyM: 1 } };

  test.each([
    ['a stale fix', [fix(900, -30)]],
    ['a 0,0 fix', [nullIsland]],
    ['a fix that is not a number', [fix(NaN, 50.9)]],
    ['a repeated fix', [fix(1150, 50)]],
    ['an out-of-order fix', [fix(1090, 30)]],
    ['a spike', [fix(1900, 51)]],
    ['a jump that lasts', [51, 52, 53, 54, 55, 56, 57].map((s) => fix(1100 + 3 * s, s))],
  ])('%s adds none', (_, events) => {
    const distance = distanceAfter(...jog(0, 50), ...events, ...jog(58, 100));
    expect(distance).toBeLessThan(300.01);
    expect(distance).toBeGreaterThan(290);
  });

  test('a tunnel loses none, with poor fixes in it or no fixes', () => {
    expect(distanceAfter(...jog(0, 20), ...jog(80, 100))).toBeCloseTo(300);
    expect(distanceAfter(...jog(0, 20), fix(1700, 50, 900), ...jog(80, 100))).toBeCloseTo(300);
  });

  test('standing still adds none', () => {
    expect(distanceAfter(...Array.from({ length: 600 }, (_, s) => fix(1000 + (s % 5), s)))).toBe(0);
  });
});

describe('targets', () => {
  test('short sets add up to the target', () => {
    const short = play(exercising(), squats(6, 20));
    expect(currentTarget(short)).toEqual({ exerciseId: 'squat', target: 4 });
    expect(play(short, squats(6, 20))).toMatchObject({ sets: [{ reps: 6 }] });
    expect(play(short, squats(5, 40)).attempt).toMatchObject({ state: 'running', splitsMs: [40_000] });
  });

  test.each([{ variant: 'knee' }, { weightKg: -20 }, { exerciseId: 'lunge' }])(
    'a set with %o is kept but does not count',
    (change) => {
      const race = play(exercising(), squats(10, 20, change));
      expect(race.sets).toHaveLength(1);
      expect(currentTarget(race)?.target).toBe(10);
    },
  );

  test.each([
    ['hanging', 4],
    ['knee', 10],
  ])('six leg raises that the camera saw as %s leave %i of ten', (variant, left) => {
    const ready = startedRace(simulatedRun(ID, undefined, [{ exerciseId: 'leg-raise', target: 10 }]), ID);
    const set = squats(6, 20, { exerciseId: 'leg-raise', variant });
    const race = play(ready, fix(0, 1), { type: 'begin-exercise', t: 2000 }, set);
    expect(currentTarget(race)).toEqual({ exerciseId: 'leg-raise', target: left });
  });

  test('a manual target takes a second a rep', () => {
    expect(play(exercising(), squats(10, 10, { manual: true })).attempt.state).toBe('exercising');
    expect(play(exercising(), squats(10, 11, { manual: true })).attempt.state).toBe('running');
  });

  test('more sets than a workout holds lose no rep', () => {
    const run = simulatedRun(ID, undefined, [{ exerciseId: 'squat', target: 300 }]);
    const singles = Array.from({ length: 250 }, (_, index) => squats(1, index + 5));
    const race = play(startedRace(run, ID), fix(0, 1), { type: 'begin-exercise', t: 2000 }, ...singles);
    expect(sum(workoutSchema.parse(workoutOf(race)).sets.map((set) => set.reps))).toBe(250);
  });
});

test('an aborted race keeps its sets and has no total', () => {
  const race = play(exercising(), squats(10, 20), { type: 'abort', t: 90_000 });
  expect(race.attempt).toMatchObject({ state: 'aborted', totalMs: null });
  expect(workoutOf(race)).toMatchObject({
    source: 'race',
    endedAt: '2026-05-02T07:01:30.000Z',
    sets: [{ reps: 10, workoutId: ID }],
  });
});

test('a forgotten race ends by itself, at the last sign of life', () => {
  const race = play(exercising(), squats(10, 20), { type: 'tick', t: MAX_RACE_MS + 1 });
  expect(race.attempt.state).toBe('aborted');
  expect(workoutOf(race).endedAt).toBe('2026-05-02T07:00:20.000Z');
});

test('any events keep the race to its legal moves, its schemas and its own verification', () => {
  const LEGAL: Record<RaceState, RaceState[]> = {
    ready: ['running'],
    running: ['atStation', 'aborted'],
    atStation: ['exercising', 'aborted'],
    exercising: ['running', 'finished', 'aborted'],
    finished: [],
    aborted: [],
  };
  const kinds = ['start', 'claim-arrival', 'begin-exercise', 'tick', 'photo', 'set', 'set', 'fix', 'fix'];
  const step = fc.record({
    kind: fc.oneof(
      { weight: 80, arbitrary: fc.constantFrom(...kinds) },
      { weight: 1, arbitrary: fc.constantFrom('abort', 'skip-target') },
    ),
    stepMs: fc.integer({ min: -3000, max: 30_000 }),
    amount: fc.integer({ min: 0, max: 40 }),
    manual: fc.boolean(),
  });
  const run = simulatedRun(ID, [0, 50, 0].map(north));
  const endings = new Set<RaceState>();

  const property = fc.property(fc.array(step, { maxLength: 150, size: 'max' }), (steps) => {
    const startedAt = run.createdAt;
    let race = readyRace(run, { id: ID, workoutId: ID, userId: null, startedAt });
    const track: TrackPoint[] = [];
    let t = 0;
    for (const [index, { kind, stepMs, amount, manual }] of steps.entries()) {
      t += stepMs;
      const near = offsetBy(currentStop(race) ?? SIMULATED_START, amount, 0);
      const event = {
        type: kind,
        t,
        startedAt,
        path: 'photo.jpg',
        fix: { ...near, t, accuracyM: manual ? 60 : 5 },
        set: simulatedSet(numberedId(index), { exerciseId: 'squat', target: amount }, manual),
      } as RaceEvent;
      const next = applyEvent(race, event);
      const [from, to] = [race.attempt.state, next.attempt.state];
      if (to !== from) expect(LEGAL[from]).toContain(to);
      if (LEGAL[from].length === 0) expect(next).toBe(race);
      expect(next.tracking.distanceM).toBeGreaterThanOrEqual(race.tracking.distanceM);
      if (event.type === 'fix' && next !== race) track.push(event.fix);
      race = next;
    }
    endings.add(race.attempt.state);
    expect(raceSchema.parse(JSON.parse(JSON.stringify(race)))).toEqual(race);
    const attempt = raceAttemptSchema.parse({ ...race.attempt, track });
    expect(attempt.totalMs).toBe(attempt.state === 'finished' ? sum(attempt.splitsMs) : null);
    const verdict = verifyAttempt(attempt);
    // The machine never writes a record that the server would take for tampering.
    if (!verdict.verified) expect(['not-finished', 'target-missed', 'track-gap']).toContain(verdict.reason);
  });
  fc.assert(property, { seed: 5, numRuns: 200 });
  expect([...endings].sort()).toEqual(Object.keys(LEGAL).sort());
});
