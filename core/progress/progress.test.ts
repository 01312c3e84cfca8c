import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { achievementsOf } from './achievements';
import { sampleWorkout } from './sampleHistory';
import { streaksOf } from './streaks';
import { totalsOf, weeklyTotals } from './totals';

afterEach(() => vi.unstubAllEnvs());

describe('streaks', () => {
  it('counts local days, not UTC days', () => {
    const lateThenEarly = ['2027-01-05T10:30:00Z', '2027-01-05T11:30:00Z'];
    vi.stubEnv('TZ', 'Pacific/Auckland');
    expect(streaksOf(lateThenEarly, '2027-01-05T12:00:00Z')).toEqual({ current: 2, best: 2 });
    vi.stubEnv('TZ', 'UTC');
    expect(streaksOf(lateThenEarly, '2027-01-05T12:00:00Z')).toEqual({ current: 1, best: 1 });
  });

  it('runs through a change of the clocks', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const days = ['2026-10-24T00:10:00+02:00', '2026-10-25T23:50:00+01:00', '2026-10-26T00:10:00+01:00'];
    expect(streaksOf(days, '2026-10-26T12:00:00+01:00').current).toBe(3);
  });

  it('stays alive for a day and then ends', () => {
    const days = ['2027-01-01T12:00', '2027-01-02T12:00'];
    expect(streaksOf(days, '2027-01-03T23:00')).toEqual({ current: 2, best: 2 });
    expect(streaksOf(days, '2027-01-04T00:01')).toEqual({ current: 0, best: 2 });
  });
});

describe('totals', () => {
  it('keeps unscored sets out of the form score', () => {
    const workout = sampleWorkout('2027-01-04T12:00', [
      { formScore: 80 },
      { formScore: null, manual: true },
      { formScore: 100 },
    ]);
    expect(totalsOf([workout])).toMatchObject({ reps: 30, sets: 3, formScore: 90, activeMs: 600_000 });
    expect(totalsOf([]).formScore).toBeNull();
  });

  it('starts weeks on the local Monday and keeps empty ones', () => {
    const history = [sampleWorkout('2026-12-27T23:59'), sampleWorkout('2027-01-04T00:00', [{ reps: 7 }])];
    expect(weeklyTotals(history, '2027-01-10T22:00', 3).map((week) => [week.monday, week.reps])).toEqual([
      ['2026-12-21', 10],
      ['2026-12-28', 0],
      ['2027-01-04', 7],
    ]);
  });
});

describe('achievements', () => {
  const unlocked = (history, races = []) =>
    Object.fromEntries(
      achievementsOf(history, new Set(races), null).flatMap(({ id, unlockedAt }) =>
        unlockedAt ? [[id, unlockedAt]] : [],
      ),
    );

  it('offers at least 15, all locked at first', () => {
    expect(achievementsOf([], new Set(), null).length).toBeGreaterThanOrEqual(15);
    expect(unlocked([])).toEqual({});
  });

  it('dates each by the workout that reached it', () => {
    const history = [1, 2, 3].map((day) => sampleWorkout(`2027-01-0${day}T12:00`, [{ reps: 50 }]));
    expect(unlocked(history)).toEqual({
      'first-workout': history[0].endedAt,
      'hundred-reps': history[1].endedAt,
      'three-days': history[2].endedAt,
    });
  });

  it('gives no pull-up for an assisted one and no race for an aborted one', () => {
    const race = sampleWorkout('2027-01-01T12:00', [{ exerciseId: 'pull-up', reps: 1, weightKg: -20 }], {
      source: 'race',
    });
    expect(Object.keys(unlocked([race]))).toEqual(['first-workout']);
    expect(Object.keys(unlocked([race], [race.id]))).toEqual(['first-workout', 'first-race']);
  });

  it('does not depend on the order of history', () => {
    const history = Array.from({ length: 12 }, (_, day) =>
      sampleWorkout(`2027-01-${10 + day}T12:00`, [{ reps: day * 3 }]),
    );
    fc.assert(
      fc.property(fc.shuffledSubarray(history, { minLength: history.length }), (shuffled) => {
        expect(unlocked(shuffled)).toEqual(unlocked(history));
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
