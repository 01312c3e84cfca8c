import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { stationDraftSchema } from '../../contract/station';
import { distanceM, offsetBy } from '../geo';
import { mergeSpots } from './merge';
import { planImport } from './plan';
import { cleanName } from './siteNames';

const ORIGIN = { lat: 70, lon: 179.998 };
const spot = (northM, eastM, more = {}) => ({
  ...offsetBy(ORIGIN, northM, eastM),
  name: null,
  type: 'calisthenics',
  equipment: [],
  ...more,
});
const metres = fc.integer({ min: 0, max: 250 });
const spots = fc.array(
  fc
    .tuple(metres, metres, fc.constantFrom(null, 'Bars', 'Gym'), fc.subarray(['rings', 'box']))
    .map(([north, east, name, equipment]) => spot(north, east, { name, equipment })),
  { maxLength: 30, size: 'max' },
);
const SEEDED = { seed: 4, numRuns: 100 };

describe('merging', () => {
  it('joins points within 50 m and no further', () => {
    expect(mergeSpots([spot(0, 0), spot(0, 49)])).toHaveLength(1);
    expect(mergeSpots([spot(0, 0), spot(0, 51)])).toHaveLength(2);
  });

  it('does not fold a trail of close stations into one', () => {
    expect(mergeSpots(Array.from({ length: 20 }, (_, step) => spot(step * 40, 0)))).toHaveLength(10);
  });

  it('leaves sites apart and near every point, in any order of rows', () => {
    fc.assert(
      fc.property(spots, (points) => {
        const sites = mergeSpots(points);
        expect(mergeSpots([...points].reverse())).toEqual(sites);
        expect(sites.every((a) => sites.every((b) => a === b || distanceM(a, b) > 50))).toBe(true);
        expect(points.every((point) => sites.some((site) => distanceM(point, site) < 75))).toBe(true);
      }),
      SEEDED,
    );
  });

  it("takes the place's name, not one machine's", () => {
    const nameOf = (...names) =>
      mergeSpots(names.map((name) => spot(0, 0, { name, equipment: ['rings', 'horizontal_bar'] })))[0].name;
    expect(nameOf('Mill Park', 'Twister', 'Mill Park', null)).toBe('Mill Park');
    expect(nameOf('Twister', 'Stepper', 'Swing')).toBe('Outdoor gym with pull-up bar and rings');
  });

  it('makes a valid name of any text, or none', () => {
    fc.assert(
      fc.property(fc.string({ unit: 'binary', maxLength: 90, size: 'max' }), (text) => {
        const name = cleanName(text) ?? 'None';
        expect(stationDraftSchema.shape.name.parse(name)).toBe(name);
      }),
      SEEDED,
    );
    expect(['NULL', ' - ', 'x'].map(cleanName)).toEqual([null, null, null]);
  });
});

describe('planning an import', () => {
  const SOURCE = { name: 'Town', licence: 'CC0' };
  const incoming = (points) =>
    mergeSpots(points).map((site) => ({ id: site.osmIds[0] ?? `${site.lat},${site.lon}`, site }));
  function imported(points, known = [], source = SOURCE) {
    const { added, updated } = planImport(incoming(points), known, source);
    const written = [...added, ...updated].map(({ id, station, site }) => ({
      id,
      ...station,
      status: 'active',
      source,
      imported: site,
    }));
    return [...known.filter(({ id }) => !written.some((row) => row.id === id)), ...written];
  }

  it('writes nothing for the same file again, whatever came before', () => {
    fc.assert(
      fc.property(spots, spots, spots, (foreign, older, newer) => {
        const known = imported(
          newer,
          imported(older, imported(foreign, [], { name: 'County', licence: 'CC0' })),
        );
        expect(planImport(incoming(newer), known, SOURCE)).toMatchObject({ added: [], updated: [] });
      }),
      { ...SEEDED, numRuns: 300 },
    );
  });

  it('moves a station that keeps its OpenStreetMap id', () => {
    const known = imported([spot(0, 0, { osmId: 'node/1' })]);
    const [moved, ...others] = imported([spot(500, 0, { osmId: 'node/1' })], known);
    expect([moved.id, Math.round(distanceM(moved, ORIGIN)), others]).toEqual(['node/1', 500, []]);
  });

  it('neither moves back nor doubles a station that users moved', () => {
    const known = [{ ...imported([spot(0, 0)])[0], ...offsetBy(ORIGIN, 300, 0) }];
    expect(imported([spot(5, 0)], known)).toMatchObject([offsetBy(ORIGIN, 300, 0)]);
  });

  it("leaves a user's or another source's station alone, removed or not", () => {
    const community = { ...spot(0, 0), id: 'c', status: 'removed', source: null, imported: null };
    const known = [community, ...imported([spot(200, 0)], [], { name: 'County', licence: 'CC0' })];
    expect(planImport(incoming([spot(10, 0), spot(200, 0, { name: 'Other' })]), known, SOURCE)).toMatchObject(
      { added: [], updated: [], listedByOthers: 2 },
    );
  });

  it('adds the credit that the first import lacked', () => {
    const known = imported([spot(0, 0)], [], { name: 'gyms.csv' });
    expect(imported([spot(0, 0)], known)).toMatchObject([{ source: SOURCE }]);
  });
});
