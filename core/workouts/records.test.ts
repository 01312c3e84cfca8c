import { describe, expect, it } from 'vitest';
import { type LoggedSet, newRecordsOver, personalRecords } from './records';

let made = 0;
const set = (reps: number, more: Partial<LoggedSet> = {}): LoggedSet => ({
  id: `set-${made++}`,
  exerciseId: 'pull-up',
  variant: 'standard',
  reps,
  holdSeconds: 0,
  weightKg: 0,
  formScore: 90,
  ...more,
});
const workout = (day: number, ...sets: LoggedSet[]) => ({
  id: `day-${day}`,
  startedAt: `2027-01-0${day}T10:00:00Z`,
  sets,
});

describe('personal records', () => {
  it('keeps one for each variant and weight, dated when it was first reached', () => {
    const history = [
      workout(3, set(8), set(0, { weightKg: 20 })),
      workout(2, set(8), set(11, { variant: 'chin-up' })),
      workout(1, set(6), set(4, { weightKg: 10 })),
    ];
    expect(personalRecords(history)).toMatchObject([
      { variant: 'standard', weightKg: 0, amount: 8, workoutId: 'day-2' },
      { variant: 'chin-up', weightKg: 0, amount: 11 },
      { variant: 'standard', weightKg: 10, amount: 4 },
    ]);
  });

  it('measures a hold in seconds', () => {
    expect(personalRecords([workout(1, set(0, { exerciseId: 'plank', holdSeconds: 45 }))])[0]!.amount).toBe(
      45,
    );
  });

  it("names only a workout's best set, against what came before it", () => {
    const today = workout(2, set(9), set(10), set(10));
    expect(newRecordsOver(today, personalRecords([workout(1, set(8))]))).toEqual([
      { setId: today.sets[1]!.id, amount: 10, previous: 8 },
    ]);
  });

  it('is not set by a tie, or by doing less with less weight', () => {
    const before = personalRecords([workout(1, set(8, { weightKg: 10 }))]);
    expect(newRecordsOver(workout(2, set(8, { weightKg: 10 }), set(7)), before)).toEqual([]);
    expect(newRecordsOver(workout(2, set(3, { weightKg: 20 })), before)).toMatchObject([{ previous: null }]);
  });
});
