import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import type { TrackPoint } from '../contract/race';
import { courseDistanceM } from './course';
import { applyEvent, currentTarget, isUnderWay } from './machine';
import { numberedId, simulatedRun, simulatedSet, startedRace } from './simulate';
import { verifyAttempt } from './verify';

function readTrack(file: string): TrackPoint[] {
  const gpx = readFileSync(new URL(`../../../shared/tracks/${file}`, import.meta.url), 'utf8');
  const fixes = [...gpx.matchAll(/<trkpt.*?<\/trkpt>/gs)].map(([point]) => ({
    lat: Number(/lat="(.*?)"/.exec(point)![1]),
    lon: Number(/lon="(.*?)"/.exec(point)![1]),
    t: Date.parse(/<time>(.*?)</.exec(point)![1]!),
    accuracyM: Number(/hAcc>(.*?)</.exec(point)?.[1] ?? 5),
  }));
  return fixes.map((fix) => ({ ...fix, t: fix.t - fixes[0]!.t }));
}

/** Races through stops at the track's start, thirds and end. The last set ends when the track does. */
function raceAlong(fixes: TrackPoint[]) {
  const endMs = fixes.at(-1)!.t;
  const places = [0, 1, 2, 3].map((third) => fixes.find(({ t }) => t >= (endMs * third) / 3)!);
  let race = startedRace(simulatedRun(numberedId(1), places), numberedId(1));
  const track: TrackPoint[] = [];
  for (const [index, fix] of fixes.entries()) {
    const next = applyEvent(race, { type: 'fix', fix });
    if (next !== race) track.push(fix);
    race = next;
    const target = currentTarget(race);
    if (!target || !isUnderWay(race) || fix.t < places[race.attempt.splitsMs.length]!.t) continue;
    race = applyEvent(race, { type: 'begin-exercise', t: fix.t });
    race = applyEvent(race, { type: 'set', set: simulatedSet(numberedId(index), target), t: fix.t });
  }
  return { ...race.attempt, track };
}

test.each(['clean-1s-tomtom.gpx', 'hacc-1s-healthfit.gpx', 'gap-106s.gpx', 'gap-120s.gpx'])(
  '%s verifies, within 3%% of its length',
  (file) => {
    const fixes = readTrack(file);
    const attempt = raceAlong(fixes);
    expect(verifyAttempt(attempt)).toEqual({ verified: true, totalMs: fixes.at(-1)!.t, manual: false });
    expect(Math.abs(attempt.distanceM / courseDistanceM(fixes) - 1)).toBeLessThan(0.03);
  },
);

test('the clean track reads 4.8 km at 4:56 a kilometre', () => {
  const { distanceM, totalMs } = raceAlong(readTrack('clean-1s-tomtom.gpx'));
  expect((distanceM / 1000).toFixed(1)).toBe('4.8');
  expect(Math.abs(totalMs! / distanceM - 296)).toBeLessThan(2);
});

test('a gap of 155 s is unverified', () => {
  const verdict = verifyAttempt(raceAlong(readTrack('gap-155s-stop.gpx')));
  expect(verdict).toEqual({ verified: false, reason: 'track-gap' });
});

test('GPS jumps neither inflate the distance nor fail the pace', () => {
  const fixes = readTrack('teleport-false-pace.gpx');
  // The jumps all fall between these two fixes, while the runner rests.
  const withoutJumps = courseDistanceM([...fixes.slice(0, 186), ...fixes.slice(570)]);
  const attempt = raceAlong(fixes);
  expect(courseDistanceM(fixes)).toBeGreaterThan(4 * withoutJumps);
  expect(Math.abs(attempt.distanceM / withoutJumps - 1)).toBeLessThan(0.05);
  expect(verifyAttempt(attempt).verified).toBe(true);
});
