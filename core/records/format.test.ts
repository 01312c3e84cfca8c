import { describe, expect, it } from 'vitest';
import * as z from 'zod';
import { sampleWorkout } from '../progress/sampleHistory';
import { decodeRecord, encodeRecord } from './format';
import { RECORD_KINDS } from './kinds';

const { workouts } = RECORD_KINDS;
const workout = () => JSON.parse(JSON.stringify(sampleWorkout('2027-01-04T10:00:00Z', [{ reps: 3 }, {}])));
const statusAfter = (edit, format = 2) => {
  const data = workout();
  edit(data);
  return decodeRecord(workouts, { format, data }).status;
};

describe('decoding', () => {
  it('migrates format 1, which has no offset', () => {
    const { utcOffsetMinutes: _, ...data } = workout();
    expect(decodeRecord(workouts, { format: 1, data })).toEqual({
      status: 'readable',
      record: { ...data, utcOffsetMinutes: null },
    });
  });

  it('takes a later format, and an unknown exercise, variant or fault, for a newer release', () => {
    expect([
      statusAfter(() => {}, 3),
      statusAfter((data) => (data.sets[0].exerciseId = 'moon-walk')),
      statusAfter((data) => (data.sets[0].variant = 'on-the-moon')),
      statusAfter((data) => data.sets[1].repLog[2].faults.push('floating')),
    ]).toEqual(['newer', 'newer', 'newer', 'newer']);
  });

  it('takes anything else that fails for damage', () => {
    expect(statusAfter((data) => (data.sets[0].reps = 'many'))).toBe('damaged');
    expect(statusAfter((data) => delete data.sets[0].exerciseId)).toBe('damaged');
    for (const stored of [null, 'text', { format: 0, data: workout() }, { format: 1, data: [] }])
      expect(decodeRecord(workouts, stored)).toEqual({ status: 'damaged' });
  });
});

describe('unknown fields', () => {
  const later = workout();
  later.mood = 'good';
  later.sets[1].grip = { width: 2 };
  later.sets[1].repLog[4].power = 300;

  it('survive reading and writing, at any depth', () => {
    const { record } = decodeRecord(workouts, { format: 2, data: later });
    expect(encodeRecord(workouts, record)).toEqual({ format: 2, data: later });
  });

  it('follow their set when a record is rebuilt without them', () => {
    const rebuilt = workouts.schema.parse(later);
    const edited = { ...rebuilt, sets: [{ ...rebuilt.sets[1], weightKg: 5 }] };
    expect(encodeRecord(workouts, edited, later).data).toEqual({
      ...later,
      sets: [{ ...later.sets[1], weightKg: 5 }],
    });
  });

  it('do not bring back a known field that was removed', () => {
    expect(encodeRecord(workouts, workout(), { ...later, note: 'Windy' }).data).toEqual(later);
  });

  it('follow items that have no id through a move and an edit', () => {
    const kind = { schema: z.object({ steps: z.array(z.object({ reps: z.int() })) }) };
    const stored = { steps: [1, 2, 3].map((reps) => ({ reps, tag: `was ${reps}` })) };
    const { data } = encodeRecord(kind, { steps: [{ reps: 2 }, { reps: 1 }, { reps: 9 }] }, stored);
    expect(data.steps.map(({ tag }) => tag)).toEqual(['was 2', 'was 1', 'was 3']);
  });
});
