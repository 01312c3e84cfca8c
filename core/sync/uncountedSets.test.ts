import { describe, expect, it } from 'vitest';
import { sampleWorkout } from '../progress/sampleHistory';
import { MemoryDevice } from './memoryDevice';
import { firstCopy, merge, revise } from './merge';
import { editedThroughout } from './uncountedSets';

const whole = sampleWorkout('2026-05-01T07:00Z', [{ reps: 1 }, { reps: 2 }, { reps: 3 }]);
const address = { kind: 'workouts', id: whole.id };
const BEFORE_THIRD_SET = { endedAt: '2026-05-01T07:06:00.000Z' };
const MOVED = { startedAt: '2026-04-28T07:00:00.000Z', endedAt: '2026-04-28T07:10:00.000Z' };
const keeping = (reps, times = {}) =>
  firstCopy({
    format: 2,
    data: { ...whole, sets: whole.sets.filter((set) => reps.includes(set.reps)), ...times },
  });

/** What the device and the server agree on after a sync. */
async function synced(held, { data }, inherited?) {
  const device = new MemoryDevice(['workouts']);
  const { ledger } = device;
  await device.save('workouts', whole.id, data, 2);
  if (inherited) await ledger.write(ledger.copyEntries(address, inherited));
  await device.sync(async ({ records: [sent] }) => {
    if (sent) held = merge(held, sent);
    return { records: [{ ...address, ...held }], refused: [], cursor: 'all', more: false, restarted: false };
  });
  expect(device.get('workouts', whole.id)).toEqual(held.data);
  return held.data;
}

describe('a workout from a file', () => {
  it.each([
    ['its last set', keeping([1, 2])],
    ['its first set, and went on', keeping([2, 3], { endedAt: '2026-05-01T07:12:00.000Z' })],
    ['its last set, and was moved', keeping([1, 2], MOVED)],
  ])('adds nothing to one that, before its upload, lost %s', async (_, uploaded) => {
    expect(await synced(uploaded, keeping([1, 2, 3]))).toEqual(uploaded.data);
  });

  it('keeps a set that was done after the upload', async () => {
    expect(await synced(keeping([1, 2], BEFORE_THIRD_SET), keeping([1, 2, 3]))).toEqual(whole);
  });

  it('takes no set from the account', async () => {
    expect(await synced(keeping([1, 2, 3]), keeping([1, 2]))).toEqual(whole);
  });
});

it("0.1.0's queued correction neither brings back nor drops what another device has changed since", async () => {
  const queued = keeping([1, 2], BEFORE_THIRD_SET);
  const changed = revise(queued, keeping([1, 3]));
  expect(await synced(changed, queued, editedThroughout(queued))).toEqual(changed.data);
});
