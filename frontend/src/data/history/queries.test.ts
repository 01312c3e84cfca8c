import { movementOf } from '@ows/core/exercises/catalogue';
import { achievementsOf } from '@ows/core/progress/achievements';
import { periodOf } from '@ows/core/progress/period';
import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { summarise } from '@ows/core/progress/summary';
import { newRecordsOver, personalRecords } from '@ows/core/workouts/records';
import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as fc from 'fast-check';
import { listKeys, readValue, removeValues, writeValue } from '@/platform/storage';
import { fillDiskOnce } from '@/testing/sqlite';
import { GUEST, setOwner } from '../owner';
import { workouts } from '../workouts';
import {
  allTime,
  countUnreadable,
  listWorkouts,
  movementWorkouts,
  newRecordsIn,
  stationVisits,
  wholeHistory,
} from './queries';
import { noteGuestRestore } from './twins';
import { useHistory } from './useHistory';

const STATION = '00000000-0000-4000-8000-000000000001';
const store = (data, format = 2) => writeValue(`workouts/guest/${data.id}`, JSON.stringify({ format, data }));

async function wipe() {
  await removeValues(await listKeys(''));
  await setOwner(GUEST);
}
beforeEach(wipe);

const anySet = fc.record({
  exerciseId: fc.constantFrom('squat', 'pull-up'),
  reps: fc.integer({ min: 0, max: 40 }),
  weightKg: fc.constantFrom(0, 10),
  repLog: fc.constant([]),
});
const anyStep = fc.record({
  action: fc.constantFrom('put', 'put', 'put', 'remove', 'claim', 'sign in'),
  slot: fc.nat(7),
  // Around two New Years, so that months and years begin, end and empty.
  day: fc.oneof(fc.integer({ min: -3, max: 3 }), fc.integer({ min: 330, max: 400 })),
  sets: fc.array(anySet, { maxLength: 3 }),
  stationId: fc.constantFrom(null, STATION),
});

it('answers as the workouts themselves do, after any saves, new dates, deletions and claims', async () => {
  const property = fc.asyncProperty(fc.array(anyStep, { maxLength: 25, size: 'max' }), async (steps) => {
    await wipe();
    await allTime();
    for (const { action, slot, day, sets, stationId } of steps) {
      const id = `00000000-0000-4000-8000-00000000000${slot}`;
      const startedAt = new Date(Date.UTC(2026, 0, day, 23, slot)).toISOString();
      if (action === 'put') await workouts.put(sampleWorkout(startedAt, sets, { id, stationId }));
      if (action === 'remove') await workouts.remove(id);
      if (action === 'claim') await workouts.claim(id);
      if (action === 'sign in') await setOwner('athlete').then(allTime);
    }
    const all = (await workouts.list()).records
      .map(summarise)
      .sort((a, b) => b.startedAt.localeCompare(a.startedAt));
    expect(await listWorkouts({})).toEqual(all);
    expect(await listWorkouts({ olderThan: all[1], limit: 2 })).toEqual(all[1] ? all.slice(2, 4) : all);
    expect(await allTime()).toEqual(periodOf(all).digest);
    const isSquat = ({ exerciseId, reps }) => exerciseId === 'squat' && reps > 0;
    expect(await movementWorkouts(movementOf('squat'), { limit: 3 })).toEqual(
      all
        .flatMap((one) => (one.sets.some(isSquat) ? [{ ...one, sets: one.sets.filter(isSquat) }] : []))
        .slice(0, 3),
    );
    expect((await stationVisits(STATION)).records).toEqual(
      personalRecords(all.filter((one) => one.stationId)),
    );
    for (const [place, one] of all.entries())
      expect(await newRecordsIn(one)).toEqual(newRecordsOver(one, personalRecords(all.slice(place + 1))));
    expect(await achievementsOf(await wholeHistory(), periodOf([]), null)).toEqual(
      await achievementsOf(periodOf(all), periodOf([]), null),
    );
  });
  await fc.assert(property, { seed: 1, numRuns: 15 });
});

it('gives a new workout the offset of the device, and leaves an old one without', async () => {
  const [old, fresh] = ['2026-05-01T10:00Z', '2026-05-02T10:00Z'].map((at) =>
    sampleWorkout(at, [{}], { utcOffsetMinutes: undefined }),
  );
  const zone = jest.spyOn(Date.prototype, 'getTimezoneOffset').mockReturnValue(480);
  await store(old, 1);
  await workouts.update(old.id, (workout) => ({ ...workout, note: 'Windy' }));
  await workouts.put(fresh);
  zone.mockRestore();
  expect((await workouts.list()).records.map((workout) => workout.utcOffsetMinutes)).toEqual([-480, null]);
});

it('indexes what was stored without an index, past a full disk, and counts what it cannot read', async () => {
  const [good, later, broken] = [1, 2, 3].map((day) => sampleWorkout(`2026-05-0${day}T10:00Z`));
  await store(good, 1);
  await store({ ...later, sets: [{ ...later.sets[0], exerciseId: 'moon-walk' }] });
  await store({ ...broken, sets: 3 });
  const kept = await readValue(`workouts/guest/${later.id}`);
  fillDiskOnce();
  await expect(allTime()).rejects.toThrow('full');
  expect(await listWorkouts({})).toMatchObject([{ id: good.id }]);
  expect(await countUnreadable()).toEqual({ newer: 1, damaged: 1 });
  await workouts.put(broken);
  expect(await countUnreadable()).toEqual({ newer: 1, damaged: 0 });
  expect(await readValue(`workouts/guest/${later.id}`)).toBe(kept);
});

it('counts a workout once that both the guest and the account have', async () => {
  const workout = sampleWorkout('2026-05-01T10:00Z');
  await setOwner('athlete');
  await workouts.put(workout);
  await allTime();
  await setOwner(GUEST);
  await noteGuestRestore();
  await workouts.restore(
    new Map([
      [
        workout.id,
        { stored: { format: 2, data: workout }, decoded: { status: 'readable', record: workout } },
      ],
    ]),
  );
  expect((await allTime()).totals.workouts).toBe(1);
  await setOwner('athlete');
  expect((await allTime()).totals.workouts).toBe(1);
});

it("keeps a screen in step with writes, and never shows it the last owner's answer", async () => {
  await setOwner('first');
  const { result } = renderHook(() => useHistory(listWorkouts, { limit: 5 }));
  await act(() => workouts.putMany([1, 2].map((day) => sampleWorkout(`2026-05-0${day}T10:00Z`))));
  await waitFor(() => expect(result.current.data).toHaveLength(2));
  act(() => void setOwner('second'));
  expect(result.current.status).toBe('loading');
  await waitFor(() => expect(result.current.data).toEqual([]));
});
