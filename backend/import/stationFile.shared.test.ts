import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { stationDraftSchema } from '@ows/core/contract/station';
import { equipmentNamed, isGeneralWord } from '@ows/core/stations/import/equipmentWords';
import { expect, it } from 'vitest';
import { PACKAGE_ROOT } from '../paths';
import { readStationFile } from './stationFile';

const pathOf = (name) => join(PACKAGE_ROOT, '../shared/stations', name);
async function read(name) {
  const report = await readStationFile(pathOf(name));
  for (const site of report.sites) stationDraftSchema.parse(site);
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

it('refuses projected metres and says so', async () => {
  await expect(read('se-stockholm-city.csv')).rejects.toThrow(/projected metres, not degrees/);
});

it('knows every spelling of the vocabulary but two pieces that have no id', () => {
  const { note: _, ...lists } = JSON.parse(readFileSync(pathOf('equipment-values.json'), 'utf8'));
  const words = Object.values(lists).flatMap((list) => (Array.isArray(list) ? list : Object.keys(list)));
  expect(words.filter((word) => !equipmentNamed(word) && !isGeneralWord(word))).toHaveLength(2);
});
