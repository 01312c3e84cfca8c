import { act, renderHook, waitFor } from '@testing-library/react-native';
import * as z from 'zod';
import { listKeys, readValue, removeValues, writeValue } from '@/platform/storage';
import { fillDiskOnce } from '@/testing/sqlite';
import { Collection } from './collection';
import { newId } from './ids';
import { GUEST, setOwner } from './owner';
import { useRecord, useRecords } from './useRecords';

const schema = z.object({ id: z.string(), reps: z.int() });
const create = (scope = 'athlete') => new Collection({ name: 'things', scope, schema });
const ids = async (collection) => (await collection.list()).records.map(({ id }) => id);

beforeEach(async () => {
  await removeValues(await listKeys(''));
  await setOwner(GUEST);
});

it('stores each record with its owner and format, and lists the newest first', async () => {
  const things = create();
  const made = [newId(), newId(), newId()];
  for (const id of made) await things.put({ id, reps: 1 });
  expect(await ids(things)).toEqual([...made].reverse());
  expect(JSON.parse(await readValue(`things/guest/${made[0]}`))).toEqual({
    format: 1,
    owner: 'guest',
    data: { id: made[0], reps: 1 },
  });
});

it('writes many records or none', async () => {
  const things = create();
  const many = Array.from({ length: 250 }, (_, reps) => ({ id: newId(), reps }));
  await expect(things.putMany([...many, { id: 'bad', reps: 0.5 }])).rejects.toThrow();
  expect(await things.ids()).toEqual([]);
  await things.putMany(many);
  expect(await ids(things)).toHaveLength(250);
});

it('keeps fields that it does not know through an update and a put', async () => {
  const things = create();
  await writeValue('things/guest/a', '{"format":1,"data":{"id":"a","reps":1,"mood":"good"}}');
  await things.update('a', (thing) => ({ ...thing, reps: 2 }));
  await things.put({ id: 'a', reps: 3 });
  expect(JSON.parse(await readValue('things/guest/a')).data).toEqual({ id: 'a', reps: 3, mood: 'good' });
});

it("lets sync carry a newer record, and notes only the athlete's own changes for it", async () => {
  const things = new Collection({ name: 'routines', scope: 'athlete', schema });
  await things.put({ id: 'a', reps: 1 });
  await setOwner('first');
  const newer = { format: 9, data: { id: 'b', laps: 2 } };
  await things.rewrite(['a', 'b'], (_, stored) => stored ?? newer);
  expect(await listKeys('routines/')).toEqual(['routines/first/a', 'routines/first/b']);
  expect(JSON.parse(await readValue('routines/first/b'))).toMatchObject(newer);
  expect(await listKeys('changed/')).toEqual([]);
  await things.remove('a');
  expect(await listKeys('changed/')).toEqual(['changed/first/routines/a']);
});

it('reads past damaged and newer records, and leaves them in storage', async () => {
  const things = create();
  await things.put({ id: 'a', reps: 1 });
  await writeValue('things/guest/b', '{"format":1,"da');
  await writeValue('things/guest/c', '{"format":1,"data":{"id":"c","reps":"many"}}');
  await writeValue('things/guest/d', '{"format":2,"data":{"id":"d","reps":1}}');
  expect(await things.list()).toEqual({ records: [{ id: 'a', reps: 1 }], damaged: 2, newer: 1 });
  await expect(things.put({ id: 'd', reps: 2 })).rejects.toThrow('later release');
  expect(await things.ids()).toHaveLength(4);
});

it('migrates an older format on reading', async () => {
  await create().put({ id: 'a', reps: 2 });
  const later = new Collection({
    name: 'things',
    scope: 'athlete',
    schema: z.object({ id: z.string(), count: z.int() }),
    migrations: [({ id, reps }) => ({ id, count: reps })],
  });
  expect(await later.get('a')).toEqual({ id: 'a', count: 2 });
});

it('rejects a write that storage refuses, keeps the old record and goes on', async () => {
  const things = create();
  await things.put({ id: 'a', reps: 1 });
  fillDiskOnce();
  await expect(things.put({ id: 'a', reps: 2 })).rejects.toThrow('full');
  await expect(things.put({ id: 'a', reps: 0.5 })).rejects.toThrow();
  expect(await things.update('a', (thing) => ({ ...thing, reps: thing.reps + 10 }))).toEqual({
    id: 'a',
    reps: 11,
  });
});

it('loses no update made at the same moment', async () => {
  const things = create();
  await things.put({ id: 'a', reps: 0 });
  await Promise.all([1, 2, 3].map(() => things.update('a', (thing) => ({ ...thing, reps: thing.reps + 1 }))));
  expect((await things.get('a')).reps).toBe(3);
});

it("never shows one account another's records", async () => {
  const things = create();
  await things.put({ id: 'guest-kept', reps: 1 });
  await things.put({ id: 'guest-claimed', reps: 1 });
  await setOwner('first');
  await things.put({ id: 'first', reps: 1 });
  await things.put({ id: 'guest-kept', reps: 2 });
  await things.claim('guest-claimed');
  expect(await ids(things)).toEqual(['guest-kept', 'guest-claimed', 'first']);
  expect(await ids(create('account'))).toEqual(['guest-claimed', 'first']);
  await setOwner('second');
  expect((await things.list()).records).toEqual([{ id: 'guest-kept', reps: 2 }]);
});

it('keeps screens in step with writes and with the owner', async () => {
  const things = create('account');
  await things.put({ id: 'b', reps: 1 });
  const { result } = renderHook(() => ({ all: useRecords(things), one: useRecord(things, 'a') }));
  await act(() =>
    Promise.all([things.put({ id: 'a', reps: 1 }), things.put({ id: 'c', reps: 1 }), things.remove('b')]),
  );
  await waitFor(() => expect(result.current.all.records.map(({ id }) => id)).toEqual(['c', 'a']));
  expect(result.current.one.record).toEqual({ id: 'a', reps: 1 });
  await act(() => setOwner('other'));
  await waitFor(() =>
    expect(result.current).toMatchObject({ all: { status: 'ready', records: [] }, one: { record: null } }),
  );
});
