import { randomUUID } from 'node:crypto';
import { deleteMe } from '@ows/core/contract/api/accounts';
import { listPhotos, reportPhoto } from '@ows/core/contract/api/photos';
import * as contract from '@ows/core/contract/api/stations';
import { addTip, listTips } from '@ows/core/contract/api/tips';
import { offsetBy } from '@ows/core/stations/geo';
import { Command } from 'commander';
import { beforeEach, expect, it, vi } from 'vitest';
import { DAY_MS, HOUR_MS } from '../services';
import { addPhoto } from '../testing/fillEverything';
import { addStation, stationDraft } from '../testing/samples';
import { useTestApi } from '../testing/testApi';
import { addStationCommands } from './commands';
import { DAILY_LIMITS, NEW_ACCOUNT_MS } from './contributors';
import { stations } from './tables';

const api = useTestApi();
vi.mock('../command', () => ({ withContext: (work) => work(api) }));

async function operator(...args) {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  const program = new Command().exitOverride().configureOutput({ writeErr: () => undefined });
  addStationCommands(program);
  try {
    await program.parseAsync(args, { from: 'user' });
    return log.mock.calls.flat().map((line) => (line.startsWith('{') ? JSON.parse(line) : line));
  } finally {
    log.mockRestore();
  }
}

const accounts = (count) => Promise.all(Array.from({ length: count }, () => api.signUp()));
const at = ({ id }) => ({ params: { id } });
const report = (athlete, station) =>
  athlete.send(contract.reportStation, { ...at(station), body: { reason: 'gone' } });
const read = async (station) => (await honest.call(contract.getStation, at(station))).station;

/** What a guest would see. */
async function theMap() {
  const rows = await api.db.select().from(stations).orderBy(stations.id);
  return rows.filter(({ status }) => status === 'active').map(({ updatedAt: _, ...station }) => station);
}

async function edit(author, confirmer, station, changes) {
  const id = randomUUID();
  const proposal = await author.send(contract.proposeEdit, { ...at(station), body: { id, changes } });
  await confirmer?.send(contract.confirmEdit, { params: { id: station.id, editId: id } });
  return proposal.statusCode;
}

let town, honest, witness, vandals;

beforeEach(async () => {
  town = Array.from({ length: 60 }, (_, index) => ({
    ...stationDraft({ lat: 48 + index / 100, lon: 9 }),
    status: 'active',
    origin: 'imported',
    updatedAt: api.now,
    dataDate: '2024-01-01T00:00:00.000Z',
  }));
  await api.db.insert(stations).values(town);
  [honest, witness] = await accounts(2);
  vandals = await accounts(3);
});

/** Everything that three accounts can do, against a map that has an honest photo and an honest proposal. */
async function attack() {
  const [one, two] = vandals;
  const photo = await addPhoto(honest, town[20]);
  await edit(honest, null, town[21], { facts: { lit: true } });
  api.advance(HOUR_MS);
  const before = await theMap();

  expect(await edit(one, two, town[10], { position: { lat: -33.9, lon: 151.2 } })).toBe(400);
  await edit(one, two, town[10], { position: offsetBy(town[10], 190, 0), name: 'Spam' });
  await edit(two, one, town[10], { position: offsetBy(town[10], 380, 0), pieces: { rings: false } });
  await edit(one, null, town[11], { name: 'More spam' });
  await one.call(contract.markPiece, { params: { id: town[12].id, piece: 'rings' }, body: { broken: true } });
  await two.call(contract.confirmStation, at(await addStation(one)));
  await one.call(addTip, { ...at(town[20]), body: { id: randomUUID(), text: 'Spam' } });
  const [proposal] = (await one.call(contract.getStation, at(town[21]))).edits;
  for (const vandal of vandals) {
    await vandal.call(reportPhoto, at(photo));
    await vandal.call(contract.rejectEdit, { params: { id: town[21].id, editId: proposal.id } });
    for (const station of town.slice(0, 5)) await report(vandal, station);
  }
  expect(await theMap()).not.toEqual(before);

  return async function expectAllBack() {
    expect(await theMap()).toEqual(before);
    const list = async (endpoint) => (await witness.call(endpoint, { ...at(town[20]), query: {} })).items;
    expect([await list(listPhotos), await list(listTips)]).toEqual([[photo], []]);
    const waiting = async (station) => (await witness.call(contract.getStation, at(station))).edits;
    expect([await waiting(town[21]), await waiting(town[10]), await waiting(town[11])]).toEqual([
      [proposal],
      [],
      [],
    ]);
  };
}

it('three new accounts that report 60 stations remove three, and cannot remove those again', async () => {
  const replies = [];
  for (const station of town) for (const vandal of vandals) replies.push(await report(vandal, station));
  expect(await theMap()).toHaveLength(60 - DAILY_LIMITS.reports.fresh);
  expect(replies.at(-1).json()).toMatchObject({
    code: 'dailyLimit',
    message: expect.stringContaining('24 h'),
  });

  await operator('stations:undo', '--account', vandals[0].userId);
  api.advance(DAY_MS);
  for (const station of town.slice(0, 3)) for (const vandal of vandals) await report(vandal, station);
  expect(await theMap()).toHaveLength(60);

  for (const other of [honest, witness, await api.signUp()]) await report(other, town[0]);
  expect((await read(town[0])).status).toBe('removed');
});

it('an account gets the wider limits after its first week', async () => {
  api.advance(NEW_ACCOUNT_MS);
  const statuses = [];
  for (const station of town.slice(0, 12)) statuses.push((await report(honest, station)).statusCode);
  expect(statuses.indexOf(429)).toBe(DAILY_LIMITS.reports.settled);
});

it('an attack is undone account by account, and a barred account can do no more', async () => {
  const expectAllBack = await attack();
  const ids = vandals.map(({ userId }) => userId);
  await operator('accounts:bar', ...ids);
  for (const id of ids) await operator('stations:undo', '--account', id);
  await expectAllBack();

  api.advance(DAY_MS);
  expect((await report(vandals[0], town[30])).statusCode).toBe(403);
  await operator('accounts:bar', ids[0], '--lift');
  expect((await report(vandals[0], town[30])).statusCode).toBe(200);
});

it('an attack is undone by its time, after a dry run that changes nothing', async () => {
  const expectAllBack = await attack();
  const vandalised = await theMap();
  const counts = await operator('stations:undo', '--since', '2030-06-01T10:30+02:00', '--dry-run');
  expect(counts).toMatchObject([{ stationsChanged: 6, postsHidden: 1, postsShownAgain: 1 }]);
  expect(await theMap()).toEqual(vandalised);
  expect(await operator('stations:undo', '--since', api.now)).toEqual(counts);
  await expectAllBack();
  await expect(operator('stations:undo', '--since', '2030-06-01T08:00')).rejects.toThrow('with its zone');
  await expect(operator('stations:undo')).rejects.toThrow('--account');
});

it('an attack is undone after its accounts are deleted, from a history that no longer names them', async () => {
  const expectAllBack = await attack();
  for (const vandal of vandals) await vandal.call(deleteMe);
  const [removal] = await operator('stations:history', town[0].id);
  expect(removal).toMatchObject({ kind: 'removed', before: { status: 'active' } });
  expect(removal.by).toEqual(Array(3).fill({ alias: expect.any(String) }));
  const whole = JSON.stringify(await operator('stations:history'));
  expect(vandals.filter(({ userId }) => whole.includes(userId))).toEqual([]);

  await operator('stations:undo', '--account', ...removal.by.map(({ alias }) => alias));
  await expectAllBack();
});

it("an undo keeps later honest edits and the operator's removals, in whatever order it comes", async () => {
  const [one, two, three] = vandals;
  const fourth = await api.signUp();
  await edit(one, two, town[0], { name: 'Spam', type: 'trail' });
  await edit(three, fourth, town[0], { type: 'calisthenics', name: 'More spam', pieces: { rings: false } });
  await edit(honest, witness, town[0], { pieces: { box: true } });
  await edit(one, two, town[1], { name: 'Spam' });
  await edit(honest, witness, town[1], { name: 'Better name' });
  for (const vandal of vandals) await report(vandal, town[2]);
  await operator('stations:remove', town[2].id);

  for (const { userId } of [one, three]) await operator('stations:undo', '--account', userId);
  expect(await read(town[0])).toMatchObject({
    name: town[0].name,
    type: 'calisthenics',
    equipment: ['box', 'rings'],
  });
  expect((await read(town[1])).name).toBe('Better name');
  expect((await read(town[2])).status).toBe('removed');
});
