import { readFileSync } from 'node:fs';
import fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';
import { statedLicence, stationSchema } from '../contract/station';
import { EQUIPMENT_IDS } from './equipment';
import { distanceM } from './geo';
import { zOrder } from './grid';
import { oneStopATrail } from './nameSearch';
import { openPack } from './pack';
import { writeSamplePack } from './packSample';
import { combineSources } from './sources';
import { writePack, type PackEntry } from './packWriter';

const BUILT_AT = '2026-05-01T10:00:00.000Z';
const BARS: PackEntry = {
  id: '0b0e7a52-6f0c-4c0e-9d55-0d6a3f1b2c4d',
  name: 'Bars',
  type: 'calisthenics',
  lat: 10,
  lon: 20,
  equipment: [],
  origin: 'community',
  source: null,
};

const entries = fc.uniqueArray(
  fc.record({
    id: fc.uuid(),
    name: fc.string({ unit: fc.constantFrom('a', ' ', 'ö', '鉄', 'ש', '💪'), minLength: 2, maxLength: 60 }),
    type: fc.constantFrom('calisthenics', 'trail'),
    lat: fc.double({ min: -85, max: 85, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
    equipment: fc.subarray([...EQUIPMENT_IDS]),
    origin: fc.constantFrom('imported', 'community'),
    source: fc.constantFrom(null, { name: 'Städte', licence: 'ODbL' }),
    thumbnail: fc.option(fc.uint8Array({ minLength: 1 }), { nil: undefined }),
  }),
  { selector: ({ id }) => id, maxLength: 80, size: 'max' },
);

describe('the station pack', () => {
  it('gives back every station, in Z-order, by id with a right, a wrong or no hint', () => {
    fc.assert(
      fc.property(entries, (written) => {
        const pack = openPack(writePack(written, BUILT_AT));
        const keys = [...pack.x].map((x, row) => zOrder({ x, y: pack.y[row] }));
        expect(keys).toEqual([...keys].sort((a, b) => a - b));
        const asked = [BARS, ...written.map((entry, index) => (index % 2 ? entry : { ...entry, lat: 1 }))];
        expect(pack.rowsOf(asked)).toEqual(asked.map(({ id }) => pack.rowOf(id)));
        expect(pack.count).toBe(written.length);
        for (const { thumbnail, lat, lon, ...fields } of written) {
          const row = pack.rowOf(fields.id);
          expect([pack.rowOf(fields.id, { lat, lon }), pack.rowOf(fields.id, BARS)]).toEqual([row, row]);
          expect(pack.stationAt(row)).toMatchObject({ ...fields, status: 'active', updatedAt: BUILT_AT });
          expect(distanceM(pack.stationAt(row), { lat, lon })).toBeLessThan(0.5);
          expect(pack.thumbnailAt(row)).toEqual(thumbnail ?? null);
        }
      }),
      { seed: 4, numRuns: 25 },
    );
  });

  const trail = { id: BARS.id, name: 'Forest trail', stops: 3, lengthM: 2100 };
  const stop = (number, more = {}) => ({
    ...BARS,
    id: BARS.id.replace(/d$/, number),
    name: `Forest trail, No. ${number}`,
    lon: 20 - number / 100,
    trail: { ...trail, stop: number },
    ...more,
  });

  it("carries facts, broken pieces, the photo count and the data's day", () => {
    const details = {
      facts: { lit: true, directions: 'Bakom "ishallen" 💪' },
      equipment: ['rings', 'box'],
      broken: ['rings'],
      leftSource: true,
    };
    const pack = openPack(
      writePack(
        [stop(1), { ...BARS, ...details, photoCount: 3, dataDate: '2017-10-09T23:34:11.000Z' }],
        BUILT_AT,
      ),
    );
    const row = pack.rowOf(BARS.id);
    expect(stationSchema.parse(pack.stationAt(row))).toMatchObject({
      ...details,
      dataDate: '2017-10-09T12:00:00.000Z',
    });
    expect([pack.photoCountAt(row), pack.stationAt(1 - row).dataDate]).toEqual([3, null]);
  });

  it("gives a trail's stops in order and stations by name, with newer copies in place of its own", () => {
    const pack = openPack(
      writePack([stop(3), { ...BARS, name: 'Sjöängen 鉄棒公園' }, stop(1), stop(2)], BUILT_AT),
    );
    const renamed = {
      ...stop(2, { name: 'Hill rings' }),
      status: 'active',
      updatedAt: '2026-06-01T00:00:00.000Z',
    };
    const index = combineSources({ pack, cached: [renamed], local: [], showPending: false });
    expect(index.stopsOf(trail.id).map(({ name }) => name)).toEqual([
      stop(1).name,
      'Hill rings',
      stop(3).name,
    ]);
    const named = (query) => [...index.named(query, BARS, 5)].at(-1).map(({ station }) => station.name);
    expect(named(' TRAIL for')).toEqual([stop(1).name, stop(3).name]);
    expect(oneStopATrail([...index.named('forest', stop(3), 5)].at(-1))).toMatchObject([
      { station: { name: stop(1).name } },
    ]);
    expect(['sjoang', '公園', 'ring', 'orest', ','].map((query) => named(query).length)).toEqual([
      1, 1, 1, 0, 0,
    ]);
  });

  it('searches a large pack in steps, the nearest stations first, and misses no row', () => {
    const stations = Array.from({ length: 1600 }, (_, number) => ({
      ...BARS,
      id: `${String(number).padStart(8, '0')}${BARS.id.slice(8)}`,
      name: `Bänk ${number}x`,
      lon: BARS.lon + number / 1000,
    }));
    const pack = openPack(writePack(stations, BUILT_AT));
    const index = combineSources({ pack, cached: [], local: [], showPending: false });
    const steps = (query, from) => [...index.named(query, from, 1)].map((best) => best[0]?.station.name);
    expect(steps('bank', stations[1200])).toEqual([undefined, ...Array(7).fill('Bänk 1200x')]);
    for (const number of [0, 511, 512, 1599])
      expect(steps(`${number}x`, BARS).at(-1)).toBe(`Bänk ${number}x`);
    expect(new Set([...pack.rowsNamed('bank', BARS)].flat()).size).toBe(1600);
  });

  it('has room for more than 32 pieces, and a release that knows fewer still reads it', async () => {
    const ids = [...EQUIPMENT_IDS, ...Array.from({ length: 40 }, (_, number) => `piece ${number}`)];
    vi.resetModules();
    vi.doMock('./equipment', async (original) => ({
      ...(await original()),
      EQUIPMENT_IDS: ids,
      inCatalogueOrder: (pieces) => pieces,
    }));
    const [writer, reader] = [await import('./packWriter'), await import('./pack')];
    vi.doUnmock('./equipment');
    const equipment = ['rings', 'piece 0', 'piece 39'];
    const bytes = writer.writePack([{ ...BARS, equipment }], BUILT_AT);
    expect(reader.openPack(bytes).stationAt(0).equipment).toEqual(equipment);
    expect(openPack(bytes).stationAt(0).equipment).toEqual(['rings']);
  });

  it('opens a pack that release 0.2.0 wrote', () => {
    const pack = openPack(readFileSync(new URL('../testing/releases/0.2.0/stations.pack', import.meta.url)));
    expect(stationSchema.parse(pack.stationAt(pack.rowOf(BARS.id)))).toMatchObject({
      name: 'Sjöängen 💪',
      equipment: ['horizontal_bar', 'rings'],
      broken: ['rings'],
      facts: { lit: true, town: 'Skövde' },
      source: { name: 'Städte', licence: 'CC0' },
    });
  });

  it('opens a pack that release 0.1.0 wrote', () => {
    const pack = openPack(readFileSync(new URL('../testing/releases/0.1.0/stations.pack', import.meta.url)));
    const rows = ['1', '2', '3'].map((digit) => pack.rowOf(BARS.id.replace(/d$/, digit)));
    const stations = rows.map((row) => stationSchema.parse(pack.stationAt(row)));
    expect(stations).toMatchObject([
      {
        name: 'Sjöängen 💪',
        type: 'trail',
        equipment: ['horizontal_bar', 'sign'],
        lat: expect.closeTo(58.4, 4),
      },
      { name: 'Harbour bars', origin: 'community', equipment: ['rings'], lon: expect.closeTo(151.2, 4) },
      { name: 'Outdoor gym', equipment: [], dataDate: null },
    ]);
    expect(stations.map(({ source }) => statedLicence(source))).toEqual(['CC0', null, null]);
    expect([...pack.thumbnailAt(rows[0])]).toEqual([1, 2, 3]);
    expect([...pack.rowsNamed('harb', BARS), pack.photoCountAt(rows[0])]).toEqual([[rows[1]], 0]);
  });

  it('finds nothing for an unknown or malformed id', () => {
    const pack = openPack(writePack([BARS], BUILT_AT));
    for (const id of [BARS.id.replace(/d$/, 'e'), 'nonsense', '', `${BARS.id}0`])
      expect(pack.rowOf(id, BARS)).toBe(-1);
  });

  it('opens from bytes that are not aligned', () => {
    const shifted = Buffer.concat([new Uint8Array(1), writePack([BARS], BUILT_AT)]).subarray(1);
    expect(openPack(shifted).stationAt(0).name).toBe('Bars');
  });

  it('refuses a cut-off file and one that is no pack', () => {
    const bytes = writePack([BARS], BUILT_AT);
    for (const bad of [
      bytes.slice(0, -1),
      bytes.slice(0, 20),
      new Uint8Array(0),
      Buffer.from('<!doctype html>'),
    ]) {
      expect(() => openPack(bad)).toThrow(/damaged/);
    }
  });
});

describe('the sample park', () => {
  const centre = { lat: 52.5, lon: 179.999 };
  const samples = openPack(writeSamplePack()).samplesAround(centre);

  it('is valid, labelled and close enough to race around', () => {
    expect(samples).toHaveLength(8);
    samples.forEach((sample, index) => {
      expect(stationSchema.parse(sample)).toMatchObject({
        origin: 'sample',
        name: expect.stringMatching(/sample/),
      });
      const leg = distanceM(sample, samples[(index + 1) % samples.length]);
      expect(leg).toBeGreaterThan(100);
      expect(leg).toBeLessThan(250);
    });
  });

  it('is in no pack of real stations', () => {
    expect(openPack(writePack([BARS], BUILT_AT)).samplesAround(centre)).toEqual([]);
    expect(() => writePack(samples, BUILT_AT)).toThrow(/sample station/);
  });
});
