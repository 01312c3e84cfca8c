import { expect, test } from 'vitest';
import type { RaceAttempt } from '../contract/race';
import { offsetBy } from '../stations/geo';
import { numberedId, simulatedAttempt, simulatedRun } from './simulate';
import { verifyAttempt } from './verify';

const id = numberedId(1);
const run = simulatedRun(id);
const honest = simulatedAttempt(run, { id });
const reasonOf = (attempt: RaceAttempt) => {
  const verdict = verifyAttempt(attempt);
  return verdict.verified ? null : verdict.reason;
};
const changed = (change: (attempt: RaceAttempt) => unknown) => {
  const attempt = JSON.parse(JSON.stringify(honest));
  change(attempt);
  return attempt;
};

test('the total comes from the visits, whatever the attempt states', () => {
  const boasting = changed((attempt) => Object.assign(attempt, { totalMs: 1, splitsMs: [1] }));
  expect(verifyAttempt(boasting)).toEqual({ verified: true, totalMs: honest.totalMs, manual: false });
});

test('manual sets verify, and are marked', () => {
  expect(verifyAttempt(simulatedAttempt(run, { id, manual: true }))).toMatchObject({ manual: true });
});

test.each<[string, (attempt: RaceAttempt) => unknown]>([
  ['not-finished', (attempt) => (attempt.state = 'aborted')],
  ['not-finished', (attempt) => attempt.visits.pop()],
  ['target-missed', (attempt) => (attempt.visits[1]!.efforts[0]!.amount = 9)],
  ['times-out-of-order', (attempt) => (attempt.visits[2]!.efforts[0]!.endedMs = 5000)],
  ['times-out-of-order', (attempt) => attempt.track.reverse()],
  [
    'manual-too-fast',
    ({ visits }) => (visits[0]!.efforts[0] = { amount: 10, manualAmount: 10, endedMs: 9999 }),
  ],
  ['track-gap', (attempt) => (attempt.track = [])],
  ['stop-not-reached', (attempt) => (attempt.visits[1]!.arrivedMs -= 5000)],
  ['stop-not-reached', (attempt) => (attempt.visits[1]!.manualArrival = true)],
])('refuses as %s', (reason, change) => {
  expect(reasonOf(changed(change))).toBe(reason);
});

test('a gap may last 120 s and no longer', () => {
  const withGap = (gapMs: number) => ({
    ...honest,
    track: honest.track.filter(({ t }) => t === 0 || t >= gapMs),
  });
  expect(reasonOf(withGap(120_000))).toBeNull();
  expect(reasonOf(withGap(121_000))).toBe('track-gap');
});

test('long exercises do not hide a bicycle, and a very fast runner passes', () => {
  const long = simulatedRun(id, undefined, [{ exerciseId: 'plank', target: 300 }]);
  expect(reasonOf(simulatedAttempt(long, { id, metresPerSecond: 8.5 }))).toBe('pace-too-fast');
  expect(reasonOf(simulatedAttempt(long, { id, metresPerSecond: 6.5 }))).toBeNull();
});

test('a GPS jump does not fail a runner', () => {
  const jumped = changed(({ track }) => Object.assign(track[60]!, offsetBy(track[60]!, 0, 9000)));
  expect(reasonOf(jumped)).toBeNull();
});
