import { describe, expect, it } from 'vitest';
import { sampleWorkout } from '../progress/sampleHistory';
import { movedTo, withEdit, withTimeForWork } from '../workouts/edits';
import { firstCopy, isSameCopy, merge, revise } from './merge';

const NOW = Date.parse('2027-01-20T00:00Z');
const workout = sampleWorkout('2027-01-09T10:00Z', [{}], { utcOffsetMinutes: 0 });
const base = firstCopy({ format: 2, data: workout });
const edited = (...changes) =>
  changes.reduce((copy, change) => revise(copy, { format: 2, data: change(copy.data) }), base);
const lengthOf = ({ data }) => Date.parse(data.endedAt) - Date.parse(data.startedAt);
const daysOf = ({ data }) => [data.startedAt, data.endedAt].map((instant) => instant.slice(0, 10));

const move = (day) => (data) => movedTo(data, day, NOW);
const raise = (amount) => (data) =>
  withTimeForWork({ ...data, sets: [withEdit(data.sets[0], { ...data.sets[0], amount })] });
const goOn = (data) => ({ ...data, endedAt: new Date(Date.parse(data.endedAt) + 90_000).toISOString() });

describe.each(['2027-01-06', '2027-01-12'])('a workout that one device moves to %s', (day) => {
  const moved = edited(move(day));

  it.each([
    ['raises a count', edited(raise(400))],
    ['raises it again and again', edited(raise(400), raise(500), raise(600))],
    ['goes on with it', edited(goOn)],
    ['does both', edited(raise(400), goOn, goOn)],
  ])('keeps that day, and the length from another that %s', (_, longer) => {
    expect(lengthOf(longer)).toBeGreaterThan(lengthOf(base));
    for (const [first, second] of [
      [moved, longer],
      [longer, moved],
    ]) {
      const merged = merge(first, second);
      expect([daysOf(merged), lengthOf(merged)]).toEqual([[day, day], lengthOf(longer)]);
      expect(merged.data.sets).toEqual(longer.data.sets);
      // The server takes it as it is, and no repeat changes it.
      for (const again of [merge(first, merged), merge(merged, first), merge(merged, second)])
        expect(isSameCopy(again, merged)).toBe(true);
    }
  });

  it('keeps that day when release 0.2.0, which counts no moves, made the edit', () => {
    const uncounted = { ...moved, edits: { '/startedAt': 1, '/endedAt': 1 } };
    expect(daysOf(merge(edited(raise(400)), uncounted))).toEqual([day, day]);
  });

  it("takes the server's day when both moved it", () => {
    expect(daysOf(merge(moved, edited(move('2027-01-02'), raise(400))))).toEqual([day, day]);
  });
});

it('lets a program give a workout other times, and shorter ones', () => {
  const times = { startedAt: '2027-01-02T08:00:00.000Z', endedAt: '2027-01-02T08:01:00.000Z' };
  const replaced = edited((data) => ({ ...data, ...times }));
  expect(merge(replaced, base)).toEqual(replaced);
});
