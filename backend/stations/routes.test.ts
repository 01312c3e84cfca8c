import { randomUUID } from 'node:crypto';
import { deleteMe } from '@ows/core/contract/api/accounts';
import * as contract from '@ows/core/contract/api/stations';
import { EQUIPMENT_IDS } from '@ows/core/stations/equipment';
import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addStation, stationDraft } from '../testing/samples';
import { useTestApi } from '../testing/testApi';
import { removeStation, restoreStation } from './moderation';
import { stations } from './tables';

const api = useTestApi({ RATE_LIMIT_SCALE: '100' });
const athletes = (count) => Promise.all(Array.from({ length: count }, () => api.signUp()));
const at = ({ id }) => ({ params: { id } });
const report = (athlete, station) =>
  athlete.call(contract.reportStation, { ...at(station), body: { reason: 'gone' } });
const detail = (athlete, station) => athlete.call(contract.getStation, at(station));

describe('stations in a box', () => {
  it.each([
    ['the world, across the antimeridian', 90, 180],
    ['a region', 1, 1],
  ])('are exactly those inside it, south to north, over any paging of %s', async (_, latReach, lonReach) => {
    const athlete = await api.signUp();
    const [lat, lon] = [latReach, lonReach].map((reach) =>
      fc.oneof(
        fc.constantFrom(-reach, 0, reach),
        fc.integer({ min: -reach * 1e7, max: reach * 1e7 }).map((n) => n / 1e7),
      ),
    );
    const all = fc.sample(fc.record({ lat, lon }), { seed: 1, numRuns: 120 }).map((position) => ({
      ...stationDraft(position),
      status: 'active',
      origin: 'imported',
      updatedAt: api.now,
    }));
    await api.db.insert(stations).values(all);

    const box = fc.asyncProperty(
      lon,
      lat,
      lon,
      lat,
      fc.integer({ min: 3, max: 60 }),
      async (west, a, east, b, limit) => {
        const [south, north] = [Math.min(a, b), Math.max(a, b)];
        const found = [];
        let cursor;
        do {
          const page = await athlete.call(contract.listStations, {
            query: { bbox: [west, south, east, north].join(), limit, cursor },
          });
          expect(page.items.length).toBeLessThanOrEqual(limit);
          found.push(...page.items);
          cursor = page.next;
        } while (cursor);
        const within = ({ lon }) => (west <= east ? lon >= west && lon <= east : lon >= west || lon <= east);
        const wanted = all.filter(
          (station) => station.lat >= south && station.lat <= north && within(station),
        );
        expect(found.map(({ id }) => id).sort()).toEqual(wanted.map(({ id }) => id).sort());
        expect(found).toEqual(found.toSorted((one, other) => one.lat - other.lat));
      },
    );
    await fc.assert(box, { seed: 2, numRuns: 30 });
  });

  it('read the same as a single station, with any text left as text', async () => {
    const athlete = await api.signUp();
    const station = await addStation(athlete, {
      name: `</script>"x'\\ 💪 שלום`,
      lat: 1e-7,
      lon: 13.123456789012345,
    });
    const source = { name: 'OpenStreetMap', licence: 'ODbL' };
    await api.db.update(stations).set({ source });
    const response = await athlete.send(contract.listStations, { query: { bbox: ' 13, -1, 14 ,1' } });
    expect(response.json()).toEqual({ items: [{ ...station, source }], next: null });
  });

  it('go to the right callers when many ask at once', async () => {
    const athlete = await api.signUp();
    const added = await Promise.all(
      Array.from({ length: 15 }, (_, lon) => addStation(athlete, { lat: 1, lon })),
    );
    const pages = await Promise.all(
      added.map(({ lon }) =>
        athlete.call(contract.listStations, { query: { bbox: [lon, Number.MIN_VALUE, lon, 2].join() } }),
      ),
    );
    expect(pages.map(({ items }) => items)).toEqual(added.map((station) => [station]));
  });

  it('include the largest station that the contract allows', async () => {
    const athlete = await api.signUp();
    const rareLetters = (length, seed) =>
      String.fromCodePoint(
        ...fc.sample(fc.noBias(fc.integer({ min: 0x20000, max: 0x2a6df })), { seed, numRuns: length }),
      );
    const station = {
      ...stationDraft({ name: rareLetters(60, 1), equipment: [...EQUIPMENT_IDS], lat: 1 / 3, lon: 1 / 7 }),
      status: 'pending',
      origin: 'community',
      source: { name: rareLetters(120, 2), licence: rareLetters(120, 3) },
      createdBy: athlete.userId,
      confirmedBy: athlete.userId,
      updatedAt: api.now,
      facts: { lit: true, directions: rareLetters(150, 4), link: `https://a.test/${rareLetters(140, 5)}` },
      trail: { id: randomUUID(), name: rareLetters(30, 6), stop: 1, stops: 2, lengthM: null },
      broken: [...EQUIPMENT_IDS],
      dataDate: api.now,
      leftSource: true,
    };
    await api.db.insert(stations).values(station);
    const response = await athlete.send(contract.listStations, { query: { bbox: '0,0,1,1' } });
    expect(response.json().items).toEqual([station]);
  });

  it.each([
    { bbox: '1,2,3' },
    { bbox: '1,,3,4' },
    { bbox: 'a,b,c,d' },
    { bbox: '0,5,1,4' },
    { bbox: '0,0,181,1' },
    { limit: 501 },
    { cursor: "1,2,'" },
  ])('are refused for %j', async (query) => {
    const response = await (
      await api.signUp()
    ).send(contract.listStations, { query: { bbox: '0,0,1,1', ...query } });
    expect([response.statusCode, response.json().field.split('.')[0]]).toEqual([400, Object.keys(query)[0]]);
  });
});

describe('a new station', () => {
  it('is stored once when its call is repeated, and its id cannot be taken over', async () => {
    const [ann, bo] = await athletes(2);
    const body = stationDraft();
    await Promise.all([1, 2].map(() => ann.call(contract.createStation, { body })));
    expect((await bo.send(contract.createStation, { body: { ...body, name: 'Mine' } })).statusCode).toBe(409);
    expect(await api.db.select().from(stations)).toMatchObject([{ name: body.name, status: 'pending' }]);
  });

  it('is refused on top of another, even when both arrive together', async () => {
    const bodies = [0, 0.0001].map((north) => stationDraft({ lat: 1 + north, lon: 1 }));
    const replies = await Promise.all(
      (await athletes(2)).map((athlete, index) =>
        athlete.send(contract.createStation, { body: bodies[index] }),
      ),
    );
    expect(replies.map(({ statusCode }) => statusCode).sort()).toEqual([200, 409]);
  });

  it('can be withdrawn by its author until it is confirmed, and added again', async () => {
    const [ann, bo] = await athletes(2);
    const station = await addStation(ann);
    expect((await bo.send(contract.withdrawStation, at(station))).statusCode).toBe(403);
    expect((await ann.call(contract.withdrawStation, at(station))).station.status).toBe('removed');
    const body = { ...stationDraft({ name: 'Second thoughts' }), id: station.id, facts: { lit: true } };
    expect((await ann.call(contract.createStation, { body })).station).toMatchObject({
      ...body,
      status: 'pending',
    });

    await bo.call(contract.confirmStation, at(station));
    expect((await ann.send(contract.withdrawStation, at(station))).statusCode).toBe(409);
    await removeStation(api, station.id);
    expect((await ann.call(contract.createStation, { body })).station.status).toBe('removed');
  });

  it('cannot be confirmed by its author', async () => {
    const ann = await api.signUp();
    expect((await ann.send(contract.confirmStation, at(await addStation(ann)))).statusCode).toBe(403);
  });

  it('has one confirmer when two confirm at the same moment', async () => {
    const [ann, ...others] = await athletes(3);
    const station = await addStation(ann);
    const [first, second] = await Promise.all(
      others.map((other) => other.call(contract.confirmStation, at(station))),
    );
    expect(first.station).toEqual(second.station);
    expect(first.station.status).toBe('active');
    expect(others.map(({ userId }) => userId)).toContain(first.station.confirmedBy);
  });
});

describe('reports', () => {
  it('count once an athlete, and remove at three even when they arrive together', async () => {
    const [ann, bo, cy] = await athletes(3);
    const station = await addStation(ann);
    for (let repeat = 0; repeat < 3; repeat++) await report(ann, station);
    expect(await detail(ann, station)).toMatchObject({ station: { status: 'pending' }, reportedByMe: true });
    expect((await detail(bo, station)).reportedByMe).toBe(false);

    await Promise.all([report(bo, station), report(cy, station)]);
    const { items } = await ann.call(contract.listStations, { query: { bbox: '13,52,14,53' } });
    expect(items).toMatchObject([{ status: 'removed' }]);
    expect((await bo.send(contract.confirmStation, at(station))).statusCode).toBe(409);
  });

  it('are undone by an operator, back to the status before, and cannot be repeated by the same athletes', async () => {
    const [confirmer, ...reporters] = await athletes(4);
    const [active, pending] = [await addStation(reporters[0]), await addStation(reporters[0])];
    await confirmer.call(contract.confirmStation, at(active));
    await confirmer.call(deleteMe);
    for (const [station, status] of [
      [active, 'active'],
      [pending, 'pending'],
    ]) {
      for (const reporter of reporters) await report(reporter, station);
      expect(await restoreStation(api, station.id)).toBe(true);
      for (const reporter of reporters) expect((await report(reporter, station)).station.status).toBe(status);
    }
  });
});
