import { describe, expect, test } from 'vitest';
import { distanceM, offsetBy } from '../stations/geo';
import { attemptToGpx } from './gpx';
import { runFromLink, runLinkPath } from './link';
import { fitToBox, publicRoute } from './route';
import { numberedId, SIMULATED_START, simulatedAttempt, simulatedRun } from './simulate';
import { bestBefore, gapToBestMs, personalBest, runningMs, splitsOf } from './splits';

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
  const course = runLinkPath(titled).split('=')[1]!;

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
