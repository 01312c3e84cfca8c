import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { stationSchema } from '../contract/station';
import { EQUIPMENT_IDS } from './equipment';
import { distanceM } from './geo';
import { zOrder } from './grid';
import { openPack } from './pack';
import { writeSamplePack } from './packSample';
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
