import { expect, test } from 'vitest';

import { MAX_RACE_PHOTOS } from '../contract/race';
import { numberedId, SIMULATED_START, simulatedAttempt, simulatedRun } from '../races/simulate';
import { offsetBy } from '../stations/geo';
import { layOutRace } from './layout';
import { REEL } from './story';
import { momentAt, reelSeconds } from './timeline';

const raced = (places) => simulatedAttempt(simulatedRun(numberedId(1), places), { id: numberedId(2) });
const CORNERS = [SIMULATED_START, offsetBy(SIMULATED_START, 4000, 0), offsetBy(SIMULATED_START, 4000, 4000)];

test('with any number of photos a reel lasts 15 to 30 s, shows each, and ends on the result', () => {
  for (let photos = 0; photos <= MAX_RACE_PHOTOS; photos++) {
    const seconds = reelSeconds(photos);
    expect(seconds >= 15 && seconds <= 30).toBe(true);
    const moments = Array.from({ length: seconds * REEL.fps }, (_, frame) =>
      momentAt(frame / REEL.fps, photos),
    );
    expect([...new Set(moments.map(({ scene, index }) => scene + index))]).toEqual([
      'route0',
      ...Array.from({ length: photos }, (_, index) => `photo${index}`),
      'result0',
    ]);
  }
});

test('the route is thinned, stays in the picture and passes each stop in turn', () => {
  const { route, stops, splits } = layOutRace(raced(CORNERS), String);
  expect(route.length).toBeLessThan(620);
  expect(route.every(({ x, y }) => x > 0 && x < REEL.width && y > 0 && y < REEL.height)).toBe(true);
  expect(stops.map(({ along }) => along)).toEqual([0, 0.5, 1].map((along) => expect.closeTo(along, 1)));
  expect(Math.max(...splits.map(({ running, exercise }) => running + exercise))).toBeCloseTo(1);
});

test('the way from home to the first stop is not drawn', () => {
  const attempt = raced(CORNERS);
  const later = (ms) => ms + 100_000;
  const setOutLater = {
    ...attempt,
    track: attempt.track.map((fix) => ({ ...fix, t: later(fix.t) })),
    visits: attempt.visits.map((visit) => ({
      ...visit,
      arrivedMs: later(visit.arrivedMs),
      efforts: visit.efforts.map((effort) => ({ ...effort, endedMs: later(effort.endedMs) })),
    })),
  };
  const fromHome = Array.from({ length: 100 }, (_, second) => ({
    ...offsetBy(SIMULATED_START, 0, (second - 100) * 3),
    t: second * 1000,
    accuracyM: 5,
  }));
  const { route, stops } = layOutRace({ ...setOutLater, track: [...fromHome, ...setOutLater.track] }, String);
  expect(Math.min(...route.map(({ x }) => x))).toBeCloseTo(stops[0].x, 0);
});

test('a race without a track, or on one spot, still has a route', () => {
  expect(layOutRace({ ...raced(CORNERS), track: [] }, String).route).toHaveLength(3);
  const { route } = layOutRace(raced([SIMULATED_START, SIMULATED_START]), String);
  expect(route.flatMap(({ x, y, along }) => [x, y, along]).every(Number.isFinite)).toBe(true);
});
