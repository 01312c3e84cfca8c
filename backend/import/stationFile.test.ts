import { mkdtempSync, rmSync, truncateSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it, vi } from 'vitest';
import { importStations } from './importCommand';
import { MAX_FILE_MB, readStationFile } from './stationFile';

const folder = mkdtempSync(join(tmpdir(), 'ows-import-'));
afterAll(() => rmSync(folder, { recursive: true }));

function saved(content) {
  const path = join(folder, 'stations');
  writeFileSync(
    path,
    typeof content === 'string' || Buffer.isBuffer(content) ? content : JSON.stringify(content),
  );
  return path;
}
const read = (content, options?) => readStationFile(saved(content), options);
const feature = (properties, coordinates, type = 'Point') => ({
  type: 'Feature',
  properties,
  geometry: { type, coordinates },
});
const collection = (...features) => ({ type: 'FeatureCollection', features });
const STATION = { leisure: 'fitness_station' };

describe('CSV', () => {
  const SITE = {
    name: 'Åby bars',
    lat: 59.5,
    lon: -18.25,
    type: 'calisthenics',
    equipment: ['horizontal_bar', 'rings'],
    osmIds: [],
  };

  it.each([
    ['commas', 'name,lat,lon,equipment\nÅby bars,59.5,-18.25,rings;horizontal_bar\n'],
    [
      'semicolons and decimal commas',
      'Name;Latitude;Longitude;Equipment\r\nÅby bars;59,5;-18,25;Rings, Pull-up bars\r\n',
    ],
    [
      'a mark, a title and empty rows',
      '\ufeffGyms, by name\n\n NAME \tLAT\tLNG\tEQUIPMENT\n\t\t\t\n Åby  bars \t 59.5 \t−18.25\tchin_up_bar|RINGS',
    ],
    ['a column a piece', 'Namn,Y,X,Romerska ringar,Horisontell stång,Rodd\nÅby bars,59.5,-18.25,Ja,x,Nej'],
    [
      'degrees beside a grid',
      'name,lat_grid,lon_grid,lat_wgs84,lon_wgs84,rings,pullUpBar\nÅby bars,6588557,145156,59.5,-18.25,1,TRUE',
    ],
    ['minutes and hemispheres', `name|lat|lon|equipment\nÅby bars|59°30'N|W 18.25°|rings and pull ups`],
    ['well-known text', 'WKT,name,equipment\nPOINT (-18.25 59.5),Åby bars,"rings,horizontal_bar"'],
    ['one cell for both', 'name,Coordinates,equipment\nÅby bars,"59.5, -18.25",rings/horizontal_bar'],
    ['spreadsheet number formats', "name,lat,lon,equipment\nÅby bars,'５９．５,(18.25),rings;Reck,"],
  ])('reads %s', async (_, text) => {
    expect(await read(text)).toMatchObject({ sites: [SITE], skipped: [] });
  });

  it('takes named columns and another encoding', async () => {
    const bytes = Buffer.from('a,b,c,d\nÅby bars,59.5,-18.25,rings;Reck', 'latin1');
    const options = { name: 'A', lat: 'b', lon: 'c', equipment: 'd' };
    await expect(read(bytes, options)).rejects.toThrow(/--encoding/);
    expect((await read(bytes, { ...options, encoding: 'windows-1252' })).sites).toEqual([SITE]);
  });

  it('skips bad rows, each with its number and reason', async () => {
    const { sites, skipped, unknownEquipment } = await read(
      'name,lat,lon,equipment\nGood,1,2,Zipline\n\nNone,,2\nText,north,2\nNull,0,0\nFar,95,200\nBars, big,3,4,rings\nFine,5,6\nSplit,59,4,,,\n',
    );
    expect(sites.map(({ name }) => name)).toEqual(['Good', 'Fine']);
    expect([...unknownEquipment]).toEqual([['zipline', 1]]);
    expect(skipped.map(({ label, reason }) => `${label}: ${reason}`)).toEqual([
      'row 4: no position',
      'row 5: the latitude "north" is not a number',
      'row 6: the position is 0, 0',
      'row 7: latitude 95, longitude 200 is off the map',
      expect.stringMatching(/^row 8: 5 cells under 4 headings/),
      expect.stringMatching(/^row 10: 6 cells/),
    ]);
  });
});

describe('GeoJSON', () => {
  it('pins an area in its middle and a trail at its start', async () => {
    const ring = [
      [179.9999, 10],
      [-179.9997, 10],
      [-179.9997, 10.0002],
      [179.9999, 10.0002],
      [179.9999, 10],
    ];
    const { sites } = await read(
      collection(
        feature({}, [ring], 'Polygon'),
        feature(
          { route: 'fitness_trail' },
          [
            [5, 20],
            [5.01, 20],
            [5.01, 20.01],
          ],
          'LineString',
        ),
      ),
    );
    expect(sites).toMatchObject([
      { lat: 10.0001, lon: -179.9999 },
      { lat: 20, lon: 5, type: 'trail', name: 'Fitness trail' },
    ]);
  });

  it.each([
    [
      'overpass turbo',
      collection(
        feature(
          { '@id': 'node/7', ...STATION, 'fitness_station:rings': 'yes', 'fitness_station:box': 'no' },
          [2, 1],
        ),
      ),
    ],
    ['osmium', collection({ ...feature({ ...STATION, fitness_station: 'rings;yes' }, [2, 1]), id: 'n7' })],
    [
      'osmium with attributes',
      collection(feature({ '@type': 'node', '@id': 7, ...STATION, name: 'Turnringe' }, [2, 1])),
    ],
    [
      'GDAL',
      collection(
        feature({ osm_id: '7', other_tags: '"note"=>"\\"a\\", b","fitness_station"=>"rings"' }, [2, 1]),
      ),
    ],
    [
      'the Overpass API',
      { elements: [{ type: 'node', id: 7, lat: 1, lon: 2, tags: { ...STATION, fitness_station: 'rings' } }] },
    ],
  ])('reads and credits an export from %s', async (_, json) => {
    expect(await read(json)).toMatchObject({
      sites: [{ name: 'Outdoor gym with rings', lat: 1, lon: 2, equipment: ['rings'], osmIds: ['node/7'] }],
      source: { name: 'OpenStreetMap contributors' },
    });
  });

  it('makes one site of a large area that is exported both as a line and as a polygon', async () => {
    const ring = [
      [8, 50],
      [8.003, 50],
      [8.003, 50.003],
      [8, 50],
    ];
    const tags = { '@type': 'way', '@id': 11, ...STATION };
    const { sites } = await read(
      collection(feature(tags, ring, 'LineString'), feature(tags, [[ring]], 'MultiPolygon')),
    );
    expect(sites).toMatchObject([{ lat: 50.0015, lon: 8.0015, osmIds: ['way/11'] }]);
  });

  it('skips what is not a public outdoor station', async () => {
    const tags = [
      { barrier: 'gate' },
      { ...STATION, access: 'private' },
      { leisure: 'fitness_centre', sport: 'calisthenics' },
      STATION,
    ];
    const features = tags.map((properties, index) =>
      feature({ '@id': `node/${index}`, ...properties }, [index, 1]),
    );
    const { sites, skipped } = await read(
      collection(...features, { properties: STATION, geometry: null }, null),
    );
    expect(sites.map(({ osmIds }) => osmIds)).toEqual([['node/3']]);
    expect(skipped[0]).toEqual({ label: 'feature 1 (node/0)', reason: 'not tagged as a fitness station' });
    expect(skipped).toHaveLength(5);
  });
});

it.each([
  ['', /empty/],
  ['name,lat,lon\n', /no stations/],
  ['name,street\nBars,High Street', /among "name", "street". Name them with --lat/],
  ['name,north,east\nBars,6588557,145156', /projected metres, not degrees: row 2/],
  ['name,lat,lon\nBars,103.8,1.3', /swapped/],
  ['name,lat,lon\n"Bars,1,2\nMore,3,4', /Row 2 has a quote/],
  ['<osm></osm>', /XML/],
  ['{"features": [', /not one valid GeoJSON/],
  ['// Export\n{"features": []}', /not one valid GeoJSON/],
  [{ type: 'Topology' }, /not GeoJSON/],
  [{ ...collection(feature({}, [1, 2])), crs: { properties: { name: 'EPSG:3857' } } }, /EPSG:3857/],
  [{ features: Array(500_001).fill(0) }, /more than 500000 rows/],
])('refuses file %# with its cause', async (content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});

it('refuses a missing file, a missing column and a file over the limit', async () => {
  await expect(readStationFile(join(folder, 'absent'))).rejects.toThrow(/no such file/);
  await expect(read('lat,lon\n1,2', { name: 'title' })).rejects.toThrow(/no column "title"/);
  const path = saved('');
  truncateSync(path, MAX_FILE_MB * 2 ** 20 + 1);
  await expect(readStationFile(path)).rejects.toThrow(/over 200 MB/);
});

it('ends a dry run with the counts', async () => {
  const log = vi.spyOn(console, 'log').mockImplementation(() => undefined);
  await importStations(saved('lat,lon\n1,2\n1.0001,2\n3,4\n5,'), { dryRun: true });
  expect(log.mock.lastCall).toEqual(['2 sites, 1 skipped']);
  log.mockRestore();
});
