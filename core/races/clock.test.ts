import { expect, test } from 'vitest';
import { advanceClock, resumeClock, startClock, timeFixes, type RaceClock } from './clock';

const START = 1_800_000_000_000;
const HOUR = 3_600_000;
const reading = (monotonicMs: number, sinceStartMs: number, mayHaveStopped = false) => ({
  monotonicMs,
  wallMs: START + sinceStartMs,
  mayHaveStopped,
});
const atOneMinute = advanceClock(startClock(reading(500, 0)), reading(60_500, 60_000));
const fixAt = (sinceStartMs: number) => ({ lat: 1, lon: 1, accuracyM: 5, timestampMs: START + sinceStartMs });

/** Delivers a fix each second, stamped from the given time on. */
function deliver(from: RaceClock, firstStampMs: number) {
  let clock = from;
  const times = [0, 1000, 2000].map((afterMs) => {
    const now = { monotonicMs: from.monotonicMs + afterMs, wallMs: from.wallMs + afterMs };
    const timed = timeFixes(advanceClock(clock, now), [fixAt(firstStampMs + afterMs)]);
    clock = timed.clock;
    return timed.points[0]?.t;
  });
  return { elapsedMs: clock.elapsedMs, lastFixMs: times.at(-1) };
}

test.each([HOUR, -HOUR])('setting the clock by %d ms changes neither the time nor the fixes', (shiftMs) => {
  const clock = advanceClock(atOneMinute, reading(61_500, 61_000 + shiftMs));
  expect(clock.elapsedMs).toBe(61_000);
  const expected = { elapsedMs: 63_000, lastFixMs: 63_000 };
  expect(deliver(clock, 61_000 + shiftMs)).toEqual(expected);
  expect(deliver(clock, 61_000)).toEqual(expected);
});

test('time that a hidden page slept through counts', () => {
  expect(advanceClock(atOneMinute, reading(61_500, 100_000, true)).elapsedMs).toBe(100_000);
});

test('a restart is bridged by the wall clock', () => {
  const resumed = resumeClock(atOneMinute, reading(20, 90_000));
  expect(deliver(resumed, 90_000)).toEqual({ elapsedMs: 92_000, lastFixMs: 92_000 });
});

test.each([HOUR, -HOUR])('the fixes correct a clock set by %d ms while the app was dead', (shiftMs) => {
  const resumed = resumeClock(atOneMinute, reading(20, 90_000 + shiftMs));
  expect(resumed.elapsedMs).toBeGreaterThanOrEqual(60_000);
  expect(deliver(resumed, 90_000)).toEqual({ elapsedMs: 92_000, lastFixMs: 92_000 });
});

test('a stale fix after a restart does not turn the clock back, however often it comes', () => {
  const resumed = resumeClock(atOneMinute, reading(20, 300_000));
  const { clock } = timeFixes(timeFixes(resumed, [fixAt(61_000)]).clock, [fixAt(61_000)]);
  expect(clock.elapsedMs).toBe(300_000);
});

test('a late batch keeps its own times, in order, without fixes from before Start', () => {
  const { points } = timeFixes(atOneMinute, [fixAt(30_000), fixAt(-5000), fixAt(10_000)]);
  expect(points.map(({ t }) => t)).toEqual([10_000, 30_000]);
});
