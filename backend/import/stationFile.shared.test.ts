import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stationDraftSchema, stationFactsSchema } from '@ows/core/contract/station';
import { equipmentNamed, isGeneralWord } from '@ows/core/stations/import/equipmentWords';
import { layerOf } from '@ows/core/stations/layers';
import { sortByWishes } from '@ows/core/stations/wishes';
import { expect, it } from 'vitest';
import { PACKAGE_ROOT } from '../paths';
import { readStationFile } from './stationFile';

const pathOf = (name) => join(PACKAGE_ROOT, '../shared/stations', name);
async function read(name) {
  const report = await readStationFile(pathOf(name));
  for (const site of report.sites)
    stationDraftSchema.extend({ facts: stationFactsSchema.optional() }).parse(site);
  return { ...report, pieces: report.sites.flatMap(({ equipment }) => equipment) };
}

it('merges the machines of an Overpass export and reads their German names', async () => {
  const { rowCount, sites, skipped, source, pieces } = await read('de-fulda-osm.geojson');
  expect([rowCount, sites.length, skipped.length, source.licence]).toEqual([45, 20, 0, 'ODbL 1.0']);
  expect(pieces).toEqual(expect.arrayContaining(['exercise_bike', 'elliptical_trainer', 'stretch_bars']));
});

it("reads a GDAL export's packed tags and polygons", async () => {
  const { rowCount, sites, skipped, source, pieces } = await read('gb-west-yorkshire-osm.geojson');
  expect([rowCount, sites.length, source.licence]).toEqual([45, 34, 'ODbL 1.0']);
  expect(skipped.map(({ reason }) => reason)).toEqual([expect.stringContaining('private')]);
  expect(pieces).toEqual(expect.arrayContaining(['horizontal_bar', 'wall_bars', 'air_walker']));
});

it('reads upper-case keys and names the unnamed', async () => {
  const { rowCount, sites, skipped, pieces } = await read('sg-nparks.geojson');
  expect([rowCount, sites.length, skipped.length, pieces.length]).toEqual([448, 365, 0, 0]);
  const unnamed = sites.filter(({ name }) => name === 'Outdoor gym');
  expect(unnamed.length).toBeGreaterThan(0);
  expect(unnamed.length).toBeLessThan(90);
});

it('finds a name under a prefixed key', async () => {
  const { rowCount, sites, skipped } = await read('at-vienna.geojson');
  expect([rowCount, sites.length, skipped.length]).toEqual([150, 149, 0]);
  expect(sites.filter(({ name }) => name.startsWith('Outdoor gym'))).toEqual([]);
});

it('reads Swedish headings with a column for each piece', async () => {
  const { rowCount, sites, skipped, pieces } = await read('se-stockholm-region.csv');
  expect(rowCount).toBe(111);
  expect(skipped.map(({ reason }) => reason)).toEqual(Array(9).fill('no position'));
  expect(sites.length).toBeGreaterThanOrEqual(100);
  expect(pieces.filter((id) => id === 'sit-up').length).toBeGreaterThanOrEqual(30);
  expect(pieces).not.toContain('rings');
});

it('finds Stockholm parks for pull-ups and dips, and keeps what the file says of them', async () => {
  const { sites } = await read('se-stockholm-region.csv');
  const { full } = sortByWishes(layerOf(sites), ['pullUps', 'dips']);
  const found = Array.from(full.x, (_, row) => full.stationAt(row).equipment);
  // Two more have a captain's chair.
  expect([found.filter((pieces) => pieces.includes('parallel_bars')).length, found.length]).toEqual([9, 11]);
  const stating = (fact) => sites.filter(({ facts }) => facts?.[fact] !== undefined).length;
  expect(['lit', 'directions', 'link'].map(stating)).toEqual([24, 62, 80]);
});

it("gives both of Liechtenstein's trails, and no bare name", async () => {
  const { sites, rowCount } = await read('li-2024.osm.pbf');
  const firstStops = sites.flatMap(({ trail }) => (trail?.stop === 1 ? trail : []));
  expect(firstStops).toMatchObject([
    { name: 'ParcoursVita Schaan', stops: 14 },
    { name: 'Triesen fitness trail', stops: 14 },
  ]);
  expect([rowCount, sites.length, sites.filter(({ type }) => type === 'trail').length]).toEqual([35, 31, 28]);
  expect(sites.filter(({ name, facts }) => !name.includes(facts.town))).toEqual([]);
}, 30_000);

it('gives the stated result for each made-up file', async () => {
  expect((await read('made/mixed-facilities.geojson')).sites).toMatchObject([
    { name: 'Dijkpark', facts: { lit: true, surface: 'rubber' } },
  ]);
  expect(
    (await read('made/flattened-geojson.csv')).sites.map(({ name, lat }) => [
      !name.startsWith('Outdoor'),
      Math.floor(lat),
    ]),
  ).toEqual([
    [true, 58],
    [true, 58],
  ]);
  await expect(read('made/unknown-headings.csv')).rejects.toThrow(/among ("[A-Z][a-z]+",? ?){6}\./);
});

it('refuses projected metres and says so', async () => {
  await expect(read('se-stockholm-city.csv')).rejects.toThrow(/projected metres, not degrees/);
});

it('knows every spelling of the vocabulary but two pieces that have no id', () => {
  const { note: _, ...lists } = JSON.parse(readFileSync(pathOf('equipment-values.json'), 'utf8'));
  const words = Object.values(lists).flatMap((list) => (Array.isArray(list) ? list : Object.keys(list)));
  expect(words.filter((word) => !equipmentNamed(word) && !isGeneralWord(word))).toHaveLength(2);
});
