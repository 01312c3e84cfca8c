import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { distanceM, offsetBy } from '../stations/geo';
import { EXERCISE_IDS } from '../exercises/ids';
import { layOutRace } from '../reel/layout';
import { bestBefore, compareToBest, personalBest } from './bests';
import { raceableDraftSchema, sum } from './course';
import { attemptToGpx } from './gpx';
import { runFromLink, runLinkPath } from './link';
import { fitToBox, publicRoute } from './route';
import { numberedId, SIMULATED_START, simulatedAttempt, simulatedRun } from './simulate';
import { gapToBestMs, shownSplits, shownTotals } from './shown';
import { runningMs, splitsOf, timesOf } from './splits';
import { verifyAttempt } from './verify';

const run = simulatedRun(numberedId(1));
const onDay = (day: number, metresPerSecond: number) =>
  simulatedAttempt(run, { id: numberedId(day), startedAt: `2026-05-0${day}T07:00:00.000Z`, metresPerSecond });
const [slow, fast, middling] = [onDay(1, 3), onDay(2, 5), onDay(3, 4)] as const;
const AWKWARD = `<b>"Q&A"</b> 🏃 مرحبا 100%`;

test('a run measures the straight-line sum', () => {
  expect(run.distanceM).toBe(800);
});

test('splits keep running and exercise apart', () => {
  expect(splitsOf(middling)[1]).toMatchObject({ name: 'Stop 2', runMs: 93_000, exerciseMs: 19_000 });
});

test('a run needs a way to run', () => {
  const onOneSpot = simulatedRun(run.id, [SIMULATED_START, SIMULATED_START]);
  expect([run, onOneSpot].map((each) => raceableDraftSchema.safeParse(each).success)).toEqual([true, false]);
});

test('every exercise that the builder offers can be saved, linked, raced and verified', () => {
  const places = [SIMULATED_START, offsetBy(SIMULATED_START, 40, 0)];
  for (const exerciseId of EXERCISE_IDS) {
    const built = simulatedRun(run.id, places, [{ exerciseId, target: 2 }]);
    expect(raceableDraftSchema.safeParse(built).success).toBe(true);
    const linked = runFromLink(run.id, runLinkPath(built).split('course=')[1]!)!;
    expect(verifyAttempt(simulatedAttempt(linked, { id: run.id, manual: true })).verified).toBe(true);
  }
});

test("shown splits add up to the total, in the reel too, and the gap is the totals' difference", () => {
  const shifted = (attempt, fractions) => {
    const visits = attempt.visits.map((visit, at) => ({
      ...visit,
      arrivedMs: visit.arrivedMs + fractions[2 * at],
      efforts: [{ ...visit.efforts[0], endedMs: visit.efforts[0].endedMs + fractions[2 * at + 1] }],
    }));
    return { ...attempt, visits, track: [], ...timesOf({ ...attempt, visits }) };
  };
  const seconds = (ms) => Math.floor(ms / 1000);
  const fractions = fc.array(fc.nat(999), { minLength: 6, maxLength: 6 });
  fc.assert(
    fc.property(fractions, fractions, (own, others) => {
      const [attempt, best] = [shifted(middling, own), shifted(fast, others)];
      const total = seconds(attempt.totalMs);
      const { runMs, exerciseMs } = shownTotals(attempt);
      expect([
        sum(shownSplits(attempt).map((split) => seconds(split.runMs) + seconds(split.exerciseMs))),
        sum(layOutRace(attempt, seconds).splits.map(({ time }) => time)),
        seconds(runMs) + seconds(exerciseMs),
        compareToBest(attempt, best).gapMs / 1000 + seconds(best.totalMs),
      ]).toEqual([total, total, total, total]);
    }),
    { seed: 16, numRuns: 50 },
  );
});

describe('personal bests', () => {
  const all = [slow, fast, middling];

  test('an old result is compared with the best of its day', () => {
    expect(all.map((attempt) => bestBefore(all, attempt))).toEqual([null, slow, fast]);
  });

  test('a changed target starts a new one, and a renamed stop does not', () => {
    const harder = simulatedRun(run.id, undefined, [{ exerciseId: 'squat', target: 11 }]);
    const renamed = run.stops.map((stop) => ({ ...stop, name: 'Renamed' }));
    expect(personalBest(all, { runId: run.id, stops: harder.stops })).toBeNull();
    expect(personalBest(all, { runId: run.id, stops: renamed })).toBe(fast);
  });

  test('1:45 a kilometre sets none and is compared with none, though a gap in the track does no harm', () => {
    const cycled = onDay(4, 1000 / 105);
    expect([personalBest([...all, cycled], slow), compareToBest(cycled, fast)]).toEqual([fast, null]);
    expect(compareToBest({ ...fast, track: [] }, slow)).toMatchObject({ kind: 'faster' });
  });

  test('a skipped target sets none', () => {
    const visits = fast.visits.map((visit) => ({ ...visit, efforts: [{ ...visit.efforts[0]!, amount: 0 }] }));
    expect(personalBest([slow, { ...fast, visits }], slow)).toBe(slow);
  });

  test('the gap holds between stops until the best has reached the next one', () => {
    const soFar = slow.visits.slice(0, 1);
    const bestArrivedMs = fast.visits[1]!.arrivedMs;
    expect(gapToBestMs([], fast.visits, 0)).toBeNull();
    expect(gapToBestMs(soFar, fast.visits, bestArrivedMs - 1000)).toBe(0);
    expect(gapToBestMs(soFar, fast.visits, bestArrivedMs + 7000)).toBe(7000);
    expect(gapToBestMs(fast.visits, slow.visits, fast.totalMs!)).toBe(fast.totalMs! - slow.totalMs!);
  });
});

test('the public route leaves out the way from home', () => {
  const home = offsetBy(SIMULATED_START, -300, 0);
  const fromHome = simulatedAttempt(simulatedRun(run.id, [home, ...run.stops]), { id: run.id });
  const route = publicRoute({ ...fromHome, visits: fromHome.visits.slice(1) });
  expect(Math.min(...route.map((fix) => distanceM(fix, home)))).toBeCloseTo(271, -1);
});

test('a route fills its box across the antimeridian, and a single place sits in the middle', () => {
  const box = { width: 200, height: 100, margin: 10 };
  const ends = [179.999, -179.999].map((lon) => ({ lat: -16, lon }));
  expect(ends.map(fitToBox(ends, box)).map(({ x }) => Math.round(x))).toEqual([10, 190]);
  expect(fitToBox([SIMULATED_START], box)(SIMULATED_START)).toEqual({ x: 100, y: 50 });
});

test('running time stands still at a stop', () => {
  const [first, second] = middling.visits;
  const waiting = { ...middling, visits: [first!, { ...second!, efforts: [] }] };
  expect(runningMs(waiting, second!.arrivedMs + 50_000)).toBe(93_000);
});

test('GPX has a timed point for each fix, and names stay text', () => {
  const gpx = attemptToGpx({ ...slow, runTitle: AWKWARD });
  expect(gpx.match(/<trkpt /g)).toHaveLength(slow.track.length);
  expect(gpx).toContain('<trkpt lat="52.520000" lon="13.400000"><time>2026-05-01T07:00:01.000Z</time>');
  expect(gpx).toContain('<name>&#60;b&#62;&#34;Q&#38;A&#34;&#60;/b&#62; 🏃 مرحبا 100%</name>');
});

describe('links', () => {
  const titled = { ...run, title: AWKWARD };
  const course = runLinkPath(titled).split('course=')[1]!;

  test('carry the whole run in characters that survive any messenger', () => {
    expect(course).toMatch(/^[\w-]+$/);
    expect(runFromLink(run.id, course)).toEqual(titled);
  });

  test('that are damaged give no run', () => {
    const oneStop = runLinkPath({ ...run, stops: run.stops.slice(0, 1) }).split('=')[1]!;
    for (const damaged of [course.slice(0, -9), '', '%%%', oneStop, 'A'.repeat(1e6)]) {
      expect(runFromLink(run.id, damaged)).toBeNull();
    }
    expect(runFromLink('../elsewhere', course)).toBeNull();
  });
});
