import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { switchBackup } from './choice';
import { MemoryDevice } from './memoryDevice';
import { firstCopy, isSameCopy, merge, revise } from './merge';

const START = { title: 0, sets: ['a', 'b', 'c'].map((id) => ({ id, reps: 0, weight: 0 })) };
const base = firstCopy({ format: 1, data: START });
const edited = (change, from = base) => revise(from, { format: 1, data: change(from.data) });
const withSet = (id, change) => (data) => ({
  ...data,
  sets: data.sets.map((set) => (set.id === id ? { ...set, ...change } : set)),
});
const withoutSet = (id) => (data) => ({ ...data, sets: data.sets.filter((set) => set.id !== id) });
const withNewSet = (id, at) => (data) => ({
  ...data,
  sets: data.sets.toSpliced(at, 0, { id, reps: 0, weight: 0 }),
});

describe('two copies', () => {
  it('keep edits to different fields of one set', () => {
    const merged = merge(edited(withSet('a', { reps: 9 })), edited(withSet('a', { weight: 5 })));
    expect(merged.data.sets[0]).toEqual({ id: 'a', reps: 9, weight: 5 });
  });

  it('keep the sets that each added, where each put them', () => {
    const merged = merge(edited(withNewSet('x', 3)), edited(withNewSet('y', 1)));
    expect(merged.data.sets.map(({ id }) => id).join('')).toBe('aybcx');
  });

  it("keep the server's value when both changed one field, and the later one when it saw the earlier", () => {
    const first = edited(withSet('a', { reps: 9 }));
    expect(merge(first, edited(withSet('a', { reps: 4 })))).toEqual(first);
    expect(merge(first, edited(withSet('a', { reps: 4 }), first)).data.sets[0].reps).toBe(4);
  });

  it('let a deletion beat an edit, and a deliberate return beat the deletion', () => {
    const [deleted, corrected] = [revise(base, null), edited(withSet('a', { reps: 9 }))];
    expect([merge(deleted, corrected).data, merge(corrected, deleted).data]).toEqual([null, null]);
    expect(merge(deleted, revise(deleted, base)).data).toEqual(START);
    expect(merge(corrected, edited(withoutSet('a'))).data.sets).toHaveLength(2);
  });

  it('keep a field that only one has, whatever its name', () => {
    const later = firstCopy({ format: 3, data: { ...START, constructor: 'kept' } });
    expect(
      merge(
        edited((data) => ({ ...data, title: 1 })),
        later,
      ),
    ).toMatchObject({ format: 3, data: { title: 1, constructor: 'kept' } });
  });
});

/** The least server that speaks the protocol, for one record. */
function oneRecordServer() {
  let state = { copy: null, writes: [] };
  let lastWrite = 0;
  return {
    dump: () => state,
    restore: (dump) => void (state = dump),
    async answer({ cursor, records: [sent] }) {
      const restarted = Boolean(cursor) && !state.writes.includes(cursor);
      const copy = sent && (state.copy ? merge(state.copy, sent) : sent);
      if (copy && !(state.copy && isSameCopy(state.copy, copy)))
        state = { copy, writes: [...state.writes, `${++lastWrite}`] };
      const newest = state.writes.at(-1) ?? '';
      const records = state.copy && newest !== cursor ? [{ ...state.copy, kind: 'logs', id: 'one' }] : [];
      return { records, refused: [], cursor: newest, more: false, restarted };
    },
  };
}

const DEVICES = 4;
const device = fc.nat(DEVICES - 1);
const step = fc.oneof(
  {
    weight: 5,
    arbitrary: fc.record({
      does: fc.constant('edit'),
      device,
      set: fc.nat(5),
      field: fc.constantFrom('reps', 'weight'),
    }),
  },
  {
    weight: 2,
    arbitrary: fc.record({ does: fc.constantFrom('addSet', 'addSet', 'removeSet'), device, set: fc.nat(5) }),
  },
  { weight: 5, arbitrary: fc.record({ does: fc.constantFrom('sync', 'sync', 'loseReply'), device }) },
  { weight: 1, arbitrary: fc.record({ does: fc.constantFrom('dump', 'restore'), device }) },
);

/** Plays the steps, lets every device sync, and gives what each holds and what was written on top of what. */
async function play(steps) {
  const server = oneRecordServer();
  const devices = Array.from({ length: DEVICES }, () => new MemoryDevice(['logs']));
  let dump = server.dump();
  await switchBackup(devices[0], true, []);
  await devices[0].save('logs', 'one', START);
  for (const each of devices) await each.sync(server.answer);

  const [added, removed, writes] = [['a', 'b', 'c'], [], []];
  for (const [index, { does, device, set, field }] of steps.entries()) {
    const data = devices[device].get('logs', 'one');
    const save = (change) => devices[device].save('logs', 'one', change(data));
    const target = data.sets[set % data.sets.length];
    if (does === 'edit' && target) {
      writes.push({ id: target.id, field, value: index + 1, over: target[field] });
      await save(withSet(target.id, { [field]: index + 1 }));
    } else if (does === 'addSet') {
      added.push(`set${index}`);
      await save(withNewSet(`set${index}`, set));
    } else if (does === 'removeSet' && target) {
      removed.push(target.id);
      await save(withoutSet(target.id));
    } else if (does === 'sync') await devices[device].sync(server.answer);
    else if (does === 'dump') dump = server.dump();
    else if (does === 'restore') server.restore(dump);
    else if (does === 'loseReply') {
      const losing = (request) =>
        server
          .answer(request)
          .then((reply) => (request.records.length > 0 ? Promise.reject(new Error('lost')) : reply));
      await devices[device].sync(losing).catch(() => undefined);
    }
  }
  for (const each of [...devices, ...devices]) await each.sync(server.answer);
  return {
    held: devices.map((each) => each.get('logs', 'one')),
    onServer: server.dump().copy.data,
    added,
    removed,
    writes,
  };
}

it('four devices agree and lose no edit, through lost replies and restored dumps', async () => {
  const property = fc.asyncProperty(fc.array(step, { maxLength: 60, size: 'max' }), async (steps) => {
    const { held, onServer, added, removed, writes } = await play(steps);
    for (const data of held) expect(data).toEqual(onServer);
    expect(onServer.sets.map(({ id }) => id).sort()).toEqual(
      added.filter((id) => !removed.includes(id)).sort(),
    );
    for (const set of onServer.sets) {
      for (const field of ['reps', 'weight']) {
        const toField = writes.filter((write) => write.id === set.id && write.field === field);
        const neverOverwritten = toField
          .map(({ value }) => value)
          .filter((value) => !toField.some(({ over }) => over === value));
        expect(toField.length > 0 ? neverOverwritten : [0]).toContain(set[field]);
      }
    }
  });
  await fc.assert(property, { seed: 11, numRuns: 200 });
});
