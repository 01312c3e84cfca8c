import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stationFactsSchema, trailStopSchema } from '@ows/core/contract/station';
import { offsetBy } from '@ows/core/stations/geo';
import { afterAll, expect, it } from 'vitest';
import { readStationFile } from './stationFile';
import { writeExtract } from './testing/writeExtract';

const folder = mkdtempSync(join(tmpdir(), 'ows-extract-'));
afterAll(() => rmSync(folder, { recursive: true }));
const path = join(folder, 'town.osm.pbf');

const at = (northM, eastM) => offsetBy({ lat: 47.005, lon: 9.005 }, northM, eastM);
let [elements, lastId] = [[], 5_000_000_000];
const add = (type, fields) => {
  elements.push({ type, id: ++lastId, ...fields });
  return { type, ref: lastId, role: '' };
};
const node = (northM, eastM, tags?) => add('node', { ...at(northM, eastM), tags });
const gym = (northM, eastM, tags = {}) => node(northM, eastM, { leisure: 'fitness_station', ...tags });
const way = (points, tags?) =>
  add('way', { refs: points.map(([north, east]) => node(north, east).ref), tags });
const route = (members, tags = {}) => add('relation', { members, tags: { route: 'fitness_trail', ...tags } });
const square = (north, east, side) => [
  [north, east],
  [north + side, east],
  [north + side, east + side],
  [north, east + side],
  [north, east],
];

function read(draw, onProgress?) {
  elements = [];
  node(1000, 0, { place: 'town', name: 'Aldorf' });
  draw();
  writeExtract(
    path,
    ['node', 'way', 'relation'].flatMap((type) => elements.filter((element) => element.type === type)),
  );
  return readStationFile(path, {}, onProgress);
}

it('names a site for its park, else its street, else its town, and finds water and toilets', async () => {
  const shares = [];
  const { sites, source } = await read(
    () => {
      const outline = square(-400, -400, 800);
      add('relation', {
        members: [way(outline.slice(0, 3)), way(outline.slice(2))],
        tags: { leisure: 'park', name: 'Mill Park' },
      });
      gym(0, 0, { name: 'Outdoor gym', lit: 'yes', surface: 'tartan', website: 'javascript:alert(1)' });
      node(120, 0, { amenity: 'drinking_water' });
      way(square(0, 150, 5), { amenity: 'toilets' });

      way(
        [
          [560, -50],
          [560, 50],
        ],
        { highway: 'residential', name: 'Far Lane' },
      );
      way(
        [
          [620, -120],
          [620, 120],
        ],
        { highway: 'residential', name: 'Kiln Road' },
      );
      way(square(595, -5, 10), { leisure: 'fitness_station', fitness_station: 'rings' });
      node(600, 50, { amenity: 'toilets', access: 'customers' });

      gym(2000, 0);
      gym(3000, 0, { name: 'Iron Garden', check_date: '2023-05-06' });
    },
    (share) => shares.push(share),
  );
  expect(sites.map(({ name, facts }) => [name, stationFactsSchema.parse(facts)])).toEqual([
    [
      'Mill Park outdoor gym, Aldorf',
      { park: 'Mill Park', town: 'Aldorf', water: true, toilets: true, lit: true, surface: 'rubber' },
    ],
    ['Kiln Road outdoor gym, Aldorf', { town: 'Aldorf' }],
    ['Aldorf outdoor gym', { town: 'Aldorf' }],
    ['Iron Garden', { town: 'Aldorf' }],
  ]);
  expect(sites.slice(2).map(({ dataDate }) => dataDate.slice(0, 10))).toEqual(['2024-03-04', '2023-05-06']);
  expect([source.licence, shares.at(-1)]).toEqual(['ODbL 1.0', 1]);
});

it("orders a trail's stops by their signs, keeps close ones apart, and leaves out its start", async () => {
  const { sites, skipped } = await read(() => {
    const path = way([
      [0, 0],
      [0, 600],
    ]);
    const stops = [
      gym(0, 300, { name: 'Station No10' }),
      gym(0, 100, { ref: '1' }),
      gym(0, 130, { ref: '2' }),
    ];
    route([path, path, gym(0, 0, { name: 'Start' }), ...stops], { name: 'Beech Run' });
  });
  expect(sites.map(({ name, type, trail }) => [name, type, trailStopSchema.parse(trail)])).toEqual(
    ['1', '2', '10'].map((sign, index) => [
      `Beech Run, No. ${sign}`,
      'trail',
      { id: sites[0].trail.id, name: 'Beech Run', stop: index + 1, stops: 3, lengthM: 1200 },
    ]),
  );
  expect(skipped).toHaveLength(1);
});

it('takes the stations along a route that lists none, and makes one station of a route with none', async () => {
  const { sites } = await read(() => {
    route([
      way([
        [0, 200],
        [0, 0],
      ]),
      way([
        [200, 200],
        [0, 200],
      ]),
    ]);
    ['rings', 'box', 'wall'].forEach((piece, index) =>
      gym(
        ...[
          [150, 205],
          [5, 20],
          [5, 150],
        ][index],
        { fitness_station: piece },
      ),
    );
    route(
      [
        way([
          [900, 0],
          [900, 500],
        ]),
        { type: 'way', ref: 1, role: '' },
      ],
      { name: 'Pine Loop' },
    );
  });
  expect(sites.map(({ name, equipment, type }) => [name, ...equipment, type])).toEqual([
    ['Aldorf fitness trail, stop 1', 'box', 'trail'],
    ['Aldorf fitness trail, stop 2', 'wall', 'trail'],
    ['Aldorf fitness trail, stop 3', 'rings', 'trail'],
    ['Pine Loop', 'trail'],
  ]);
});

it("trusts a trail's stated length where the extract cuts its path off", async () => {
  const { sites } = await read(() =>
    route(
      [
        way([
          [0, 0],
          [0, 99],
        ]),
        { type: 'way', ref: 1, role: '' },
        gym(0, 0),
      ],
      { distance: '2,4 km' },
    ),
  );
  expect(sites[0].trail.lengthM).toBe(2400);
});

it('covers the ground that it has nodes on, and not what a power line crosses', async () => {
  const { covers } = await read(() => {
    gym(0, 0);
    for (let north = -2000; north <= 2000; north += 500)
      way(
        [-1500, -1000, -500, 0, 500, 1000, 1500].map((east) => [north, east]),
        { highway: 'residential' },
      );
    way(Array.from({ length: 30 }, (_, step) => [0, 1500 + step * 300]));
  });
  expect([at(100, 100), at(0, 6000), at(9000, 0)].map(covers)).toEqual([true, false, false]);
});

it('refuses an extract that is cut short or damaged', async () => {
  await read(() => gym(0, 0));
  const whole = readFileSync(path);
  for (const bytes of [
    whole.subarray(0, -9),
    Buffer.from(whole).fill(7, whole.length - 40),
    Buffer.concat([whole, Buffer.from([0, 0, 0, 2, 10, 0])]),
  ]) {
    writeFileSync(path, bytes);
    await expect(readStationFile(path)).rejects.toThrow(/cut short, damaged/);
  }
});
