import fc from 'fast-check';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { achievementsOf } from './achievements';
import { weeklyForm } from './movementWeeks';
import { periodOf } from './period';
import { sampleWorkout } from './sampleHistory';
import { streaksOf, weekStreakOf } from './streaks';
import { summarise } from './summary';
import { totalsOf, weeklyTotals } from './totals';

afterEach(() => vi.unstubAllEnvs());

const asPeriod = (history) => periodOf(history.map(summarise));
const streaksAt = (instants, now) =>
  streaksOf(asPeriod(instants.map((instant) => sampleWorkout(instant))).digest.days, now);

describe('streaks', () => {
  it('counts weeks across rest days, until a whole week has none', () => {
    const trained = ['2026-12-21T10:00', '2027-01-03T10:00', '2027-01-06T10:00'];
    const { days } = asPeriod(trained.map((instant) => sampleWorkout(instant))).digest;
    const at = ['2027-01-08T10:00', '2027-01-17T23:00', '2027-01-18T00:30'];
    expect(at.map((now) => weekStreakOf(days, now))).toEqual([3, 3, 0]);
  });

  it('counts local days, not UTC days', () => {
    const lateThenEarly = ['2027-01-05T10:30:00Z', '2027-01-05T11:30:00Z'];
    vi.stubEnv('TZ', 'Pacific/Auckland');
    expect(streaksAt(lateThenEarly, '2027-01-05T12:00:00Z')).toEqual({ current: 2, best: 2 });
    vi.stubEnv('TZ', 'UTC');
    expect(streaksAt(lateThenEarly, '2027-01-05T12:00:00Z')).toEqual({ current: 1, best: 1 });
  });

  it('keeps a streak from Los Angeles whole in Berlin', () => {
    vi.stubEnv('TZ', 'America/Los_Angeles');
    const week = [1, 2, 3, 4, 5, 6, 7].map((day) => sampleWorkout(`2027-01-0${day}T${day % 2 ? 18 : 10}:00`));
    vi.stubEnv('TZ', 'Europe/Berlin');
    expect(streaksOf(asPeriod(week).digest.days, '2027-01-08T20:00')).toEqual({ current: 7, best: 7 });
    expect(weeklyTotals(week, '2027-01-08T20:00', 2).map(({ workouts }) => workouts)).toEqual([3, 4]);
  });

  it('runs through a change of the clocks', () => {
    vi.stubEnv('TZ', 'Europe/Berlin');
    const days = ['2026-10-24T00:10:00+02:00', '2026-10-25T23:50:00+01:00', '2026-10-26T00:10:00+01:00'];
    expect(streaksAt(days, '2026-10-26T12:00:00+01:00').current).toBe(3);
  });

  it('stays alive for a day and then ends', () => {
    const days = ['2027-01-01T12:00', '2027-01-02T12:00'];
    expect(streaksAt(days, '2027-01-03T23:00')).toEqual({ current: 2, best: 2 });
    expect(streaksAt(days, '2027-01-04T00:01')).toEqual({ current: 0, best: 2 });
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

it("gives a movement's weeks their form score, fault shares and load", () => {
  const sets = [{ reps: 6 }, { reps: 4, weightKg: 20, formScore: 70 }, { formScore: null, repLog: [] }];
  const history = [summarise(sampleWorkout('2027-01-05T12:00', sets))];
  expect(weeklyForm(history, '2027-01-10T12:00', 2)).toMatchObject([
    { monday: '2026-12-28', formScore: null, faultShares: {}, best: null, volume: 0 },
    { formScore: 80, faultShares: { depth: 0.3 }, best: { reps: 4, weightKg: 20 }, volume: 20 },
  ]);
});

describe('achievements', () => {
  const unlocked = async (history, races = []) =>
    Object.fromEntries(
      (await achievementsOf(asPeriod(history), asPeriod(races), null)).flatMap(({ id, unlockedAt }) =>
        unlockedAt ? [[id, unlockedAt]] : [],
      ),
    );

  it('offers at least 15, all locked at first', async () => {
    expect((await achievementsOf(asPeriod([]), asPeriod([]), null)).length).toBeGreaterThanOrEqual(15);
    expect(await unlocked([])).toEqual({});
  });

  it('dates each by the workout that reached it', async () => {
    const history = [1, 2, 3].map((day) => sampleWorkout(`2027-01-0${day}T12:00`, [{ reps: 50 }]));
    expect(await unlocked(history)).toEqual({
      'first-workout': history[0].endedAt,
      'hundred-reps': history[1].endedAt,
      'three-days': history[2].endedAt,
    });
  });

  it('gives no pull-up for an assisted one and no race for an aborted one', async () => {
    const race = sampleWorkout('2027-01-01T12:00', [{ exerciseId: 'pull-up', reps: 1, weightKg: -20 }], {
      source: 'race',
    });
    expect(Object.keys(await unlocked([race]))).toEqual(['first-workout']);
    expect(Object.keys(await unlocked([race], [race]))).toEqual(['first-workout', 'first-race']);
  });

  it('does not depend on the order of history', async () => {
    const history = Array.from({ length: 12 }, (_, day) =>
      sampleWorkout(`2027-01-${10 + day}T12:00`, [{ reps: day * 3 }]),
    );
    await fc.assert(
      fc.asyncProperty(fc.shuffledSubarray(history, { minLength: history.length }), async (shuffled) => {
        expect(await unlocked(shuffled)).toEqual(await unlocked(history));
      }),
      { seed: 1, numRuns: 20 },
    );
  });
});
