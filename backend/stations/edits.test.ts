import { randomUUID } from 'node:crypto';
import { listPhotos } from '@ows/core/contract/api/photos';
import * as contract from '@ows/core/contract/api/stations';
import { addTip, deleteTip, listTips, reportTip } from '@ows/core/contract/api/tips';
import { offsetBy } from '@ows/core/stations/geo';
import { beforeEach, describe, expect, it } from 'vitest';
import { addPhoto } from '../testing/fillEverything';
import { addStation } from '../testing/samples';
import { useTestApi } from '../testing/testApi';

const api = useTestApi();
let ann, bo, cy, station, params;

beforeEach(async () => {
  [ann, bo, cy] = [await api.signUp('Ann'), await api.signUp('Bo'), await api.signUp('Cy')];
  params = { id: (await addStation(ann)).id };
  ({ station } = await bo.call(contract.confirmStation, { params }));
});

const detail = (athlete) => athlete.call(contract.getStation, { params });
const tryToPropose = (athlete, changes) =>
  athlete.send(contract.proposeEdit, { params, body: { id: randomUUID(), changes } });
async function propose(athlete, changes, id = randomUUID()) {
  api.advance(1000);
  await athlete.call(contract.proposeEdit, { params, body: { id, changes } });
  return id;
}
const answer = (athlete, endpoint, editId) => athlete.send(endpoint, { params: { ...params, editId } });
const confirm = (athlete, editId) => answer(athlete, contract.confirmEdit, editId);
const waiting = async (athlete) => (await detail(athlete)).edits.map(({ changes }) => changes);

describe('an edit', () => {
  it('changes an active station only when a second athlete confirms it, and only once', async () => {
    const id = await propose(ann, { name: 'Renamed' });
    await propose(ann, { name: 'Renamed' }, id);
    expect(await detail(bo)).toMatchObject({ station: { name: station.name }, edits: [{ id }] });
    expect((await confirm(ann, id)).statusCode).toBe(403);
    expect((await confirm(bo, id)).json()).toMatchObject({
      station: { name: 'Renamed', dataDate: api.now },
      edits: [],
    });
    expect((await confirm(bo, id)).statusCode).toBe(200);
    expect((await confirm(bo, randomUUID())).statusCode).toBe(404);
  });

  it("keeps what others' edits change, when all are confirmed at once", async () => {
    const ids = [
      await propose(ann, { name: 'Renamed', facts: { lit: true } }),
      await propose(bo, { pieces: { wall_bars: true }, facts: { surface: 'sand' } }),
    ];
    await Promise.all(ids.map((id) => confirm(cy, id)));
    expect((await detail(cy)).station).toMatchObject({
      name: 'Renamed',
      equipment: ['rings', 'wall_bars'],
      facts: { lit: true, surface: 'sand' },
    });
  });

  it("corrects only the same thing in its author's earlier proposals", async () => {
    await propose(ann, { name: 'Typo', pieces: { box: true } });
    await propose(bo, { name: "Bo's name" });
    await propose(ann, { name: 'Fixed' });
    expect(await waiting(cy)).toEqual([{ name: 'Fixed' }, { name: "Bo's name" }, { pieces: { box: true } }]);
  });

  it('closes when another edit has done all that it asks', async () => {
    await propose(ann, { pieces: { box: true } });
    await confirm(cy, await propose(bo, { pieces: { box: true, rings: false } }));
    expect(await detail(cy)).toMatchObject({ station: { equipment: ['box'] }, edits: [] });
  });

  it('can be sent as a whole draft, of which only the differences are kept', async () => {
    const { name, type, lat, lon } = station;
    const body = { id: randomUUID(), name, type, lat, lon, equipment: ['rings', 'box'] };
    const { edits } = await ann.call(contract.proposeEdit, { params, body });
    expect(edits).toMatchObject([body]);
    expect(edits[0].changes).toEqual({ pieces: { box: true } });
  });

  it('is withdrawn by its author alone, and closed by two who say No', async () => {
    const [first, second] = [await propose(ann, { name: 'One' }), await propose(ann, { type: 'trail' })];
    expect((await answer(bo, contract.withdrawEdit, first)).statusCode).toBe(403);
    await answer(ann, contract.withdrawEdit, first);
    expect((await confirm(bo, first)).statusCode).toBe(409);

    for (let repeat = 0; repeat < 2; repeat++) await answer(bo, contract.rejectEdit, second);
    expect(await waiting(bo)).toEqual([]);
    expect((await detail(ann)).edits).toMatchObject([{ id: second, rejections: 1 }]);
    await answer(cy, contract.rejectEdit, second);
    expect(await waiting(ann)).toEqual([]);
  });

  it('moves a station 200 m at most, measured when it applies, and never onto another', async () => {
    const north = (metres) => ({ position: offsetBy(station, metres, 0) });
    await addStation(cy, offsetBy(station, 100, 0));
    expect((await tryToPropose(ann, north(201))).statusCode).toBe(400);
    expect((await tryToPropose(ann, north(90))).statusCode).toBe(409);
    const [up, down] = [await propose(ann, north(199)), await propose(bo, north(-150))];
    expect([(await confirm(cy, up)).statusCode, (await confirm(cy, down)).statusCode]).toEqual([200, 400]);
  });

  it.each([{ facts: { link: 'javascript:alert(1)' } }, { status: 'removed' }, { pieces: { sofa: true } }])(
    'is refused for %j',
    async (changes) => expect((await tryToPropose(ann, changes)).statusCode).toBe(400),
  );

  it('applies at once to a pending station, but only from its author', async () => {
    params = { id: (await addStation(ann)).id };
    await propose(bo, { pieces: { box: true } });
    await propose(ann, { name: 'Renamed' });
    expect(await detail(cy)).toMatchObject({
      station: { name: 'Renamed', equipment: ['rings'], status: 'pending' },
      edits: [{ changes: { pieces: { box: true } } }],
    });
  });
});

it('a listed piece is marked as broken and repaired at once, and its mark goes with it', async () => {
  const mark = (piece, broken) =>
    bo.send(contract.markPiece, { params: { ...params, piece }, body: { broken } });
  expect((await mark('box', true)).statusCode).toBe(409);
  expect((await mark('rings', true)).json().station.broken).toEqual(['rings']);
  expect((await mark('rings', false)).json().station.broken).toBeNull();
  await mark('rings', true);
  await confirm(cy, await propose(ann, { pieces: { rings: false } }));
  expect((await detail(cy)).station).toMatchObject({ equipment: [], broken: null });
});

it("a withdrawn station's photos and tips are listed to their authors alone, until it is added again", async () => {
  const garden = await addStation(ann);
  params = { id: garden.id };
  await addPhoto(ann, garden);
  await ann.call(addTip, { params, body: { id: randomUUID(), text: 'The key is under the mat' } });
  const countsFor = (athlete) =>
    Promise.all(
      [listPhotos, listTips].map(
        async (list) => (await athlete.call(list, { params, query: {} })).items.length,
      ),
    );

  await ann.call(contract.withdrawStation, { params });
  expect(await countsFor(bo)).toEqual([0, 0]);
  expect(await countsFor(ann)).toEqual([1, 1]);
  await ann.call(contract.createStation, { body: garden });
  expect(await countsFor(bo)).toEqual([1, 1]);
});

describe('a tip', () => {
  const tipsFor = async (athlete) => (await athlete.call(listTips, { params, query: {} })).items;
  const write = (text, id = randomUUID()) => ann.call(addTip, { params, body: { id, text } });

  it('is dated and credited, corrected by a repeat, and deleted by its author alone', async () => {
    const tip = await write('Bring chlak');
    await write('Bring chalk', tip.id);
    expect((await bo.send(addTip, { params, body: { id: tip.id, text: 'Mine now' } })).statusCode).toBe(409);
    expect(await tipsFor(bo)).toMatchObject([{ text: 'Bring chalk', authorName: 'Ann', createdAt: api.now }]);
    expect((await bo.send(deleteTip, { params: tip })).statusCode).toBe(403);
    await ann.call(deleteTip, { params: tip });
    expect(await tipsFor(bo)).toEqual([]);
  });

  it('is hidden from its reporter at once, and from everyone by three', async () => {
    const tip = await write('Buy my pills');
    for (const athlete of [bo, bo, cy]) await athlete.call(reportTip, { params: tip });
    expect([await tipsFor(bo), await tipsFor(ann)]).toEqual([[], [tip]]);
    await (await api.signUp()).call(reportTip, { params: tip });
    expect(await tipsFor(ann)).toEqual([]);
  });
});
