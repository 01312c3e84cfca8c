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
    [
      'flattened GeoJSON',
      'geometry.coordinates,properties.name,properties.equipment\n"[-18.25, 59.5]",Åby bars,rings;Reck',
    ],
    [
      'a cell of GeoJSON',
      `geometry,name,equipment\n"{'type': 'Point', 'coordinates': [-18.25, 59.5]}",Åby bars,rings;Reck`,
    ],
    [
      'a column an axis',
      'geometry/coordinates/0,geometry/coordinates/1,name,equipment\n-18.25,59.5,Åby bars,rings;Reck',
    ],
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

  it('reads the facts that it understands, and the date', async () => {
    const { sites } = await read(
      'Naam;lat;lon;Verlichting;Surface;Wheelchair;Website;Directions;Fee;City;Last updated\n' +
        'DE OUDE HAVEN IP;52;5;Nee.;Wood chips;limited;www.example.org/a;"Behind\nthe <b>rink</b>";ask;Utrecht;2022-02-23\n' +
        ';53;6;;lava;;ftp://example.org;;;Assen;01/02/2022',
    );
    expect(sites.map(({ name, facts, dataDate }) => [name, facts, dataDate])).toEqual([
      [
        'De Oude Haven IP',
        {
          lit: false,
          surface: 'woodchips',
          wheelchair: 'limited',
          link: 'https://www.example.org/a',
          directions: 'Behind the <b>rink</b>',
          town: 'Utrecht',
        },
        '2022-02-23T12:00:00.000Z',
      ],
      ['Assen outdoor gym', { town: 'Assen' }, undefined],
    ]);
  });

  it('skips a row at almost 0, 0 and one swapped into the sea, and keeps islands and coasts', async () => {
    const { sites, skipped } = await read(
      'name,lat,lon\nUtrecht,52.09,5.11\nMahé,-4.62,55.45\nSuva,-18.14,178.44\nSwapped,17.85,59.4\nNowhere,0.00004,-0.00001',
    );
    expect(sites).toHaveLength(3);
    expect(skipped.map(({ reason }) => reason)).toEqual([
      expect.stringMatching(/sea.*swapped/),
      'the position is almost 0, 0',
    ]);
    expect((await read('lat,lon\n17.85,59.4', { allowSea: true })).sites).toHaveLength(1);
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

describe('a list of all sports grounds', () => {
  const list = (heading, ...values) =>
    [`name,lat,lon,${heading}`, ...values.map((value, row) => `Site ${row},5${row},9,${value}`)].join('\n');
  const taken = async (text, options?) =>
    (await read(text, options)).sites.map(({ name }) => Number(name.slice(5)));

  it.each([
    [list('Category', 'Football', 'Outdoor gym', 'Curling', '', 'Tennis; Calisthenics'), [1, 4]],
    [list('Angebot', 'Fußball', 'Skaten', 'Fitness'), [2]],
    [list('Basketball,Fitness', 'yes,no', 'yes,yes', 'no,'), [1]],
    [list('type', 'Feature', 'Feature 2'), [0, 1]],
    [list('type', 'calisthenics', 'trail', ''), [0, 1, 2]],
    [list('Offer,Kind', 'Fitness,Playground', 'Football and fitness,Pitch'), [0, 1]],
  ])('gives its gyms: %#', async (text, rows) => expect(await taken(text)).toEqual(rows));

  it('refuses to guess, and says how to pick', async () => {
    const text = list('Tyyppi', 'Pallokenttä', 'Voimailupaikka', 'Pallokenttä');
    await expect(read(text)).rejects.toThrow(
      /"Tyyppi" holds "Pallokenttä" \(2\), "Voimailupaikka" \(1\).*--only/,
    );
    await expect(read(list('Use', 'Football', 'Tennis'))).rejects.toThrow(/"Use" holds/);
    expect(await taken(text, { only: ['tyyppi=voimailupaikka'] })).toEqual([1]);
    expect(await taken(text, { allRows: true })).toEqual([0, 1, 2]);
    await expect(read(text, { only: ['Tyyppi=Gym'] })).rejects.toThrow(/No row has/);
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
  [
    'Our gyms, 2024\n\nNr;Plek;Noord;Oost\n1;Dam;52,09;5,11\n2;Kade;52,10;5,13',
    /among "Nr", "Plek", "Noord", "Oost"\./,
  ],
  ['lat,lon\n17.85,59.4\n18.07,59.33\n18.1,56.5', /swapped: row 2 .* in the sea/],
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
