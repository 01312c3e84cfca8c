import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { stationSchema } from '@ows/core/contract/station';
import { openPack } from '@ows/core/stations/pack';
import { writePack } from '@ows/core/stations/packWriter';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { photos } from '../photos/tables';
import { stations } from '../stations/tables';
import { useTestApi } from '../testing/testApi';
import { packEntries, packStations } from './packCommand';
import { siteId, storeSites } from './storeSites';

const api = useTestApi();
const SOURCE = { name: 'Town "hall"', licence: 'CC0' };
const site = (name, lon, more = {}) => ({
  name,
  type: 'calisthenics',
  lat: 10.123456,
  lon,
  equipment: ['rings'],
  osmIds: [],
  ...more,
});
const SITES = [
  site(`O'Neil's "bars" \\ 💪`, -179.5),
  site('Middle', 20),
  site('East', 179.5, { equipment: [] }),
];
const rows = () => api.db.select().from(stations).orderBy(stations.lon);
const change = (entry, fields) =>
  api.db
    .update(stations)
    .set(fields)
    .where(eq(stations.id, siteId(entry)));

it('adds active, credited stations, and changes nothing the second time', async () => {
  expect((await storeSites(api, SITES, SOURCE)).added).toHaveLength(3);
  const first = await rows();
  expect(first.map((row) => stationSchema.parse(row))).toMatchObject(
    SITES.map(({ osmIds: _, ...draft }) => ({
      ...draft,
      status: 'active',
      origin: 'imported',
      source: SOURCE,
    })),
  );
  api.advance(1000);
  expect(await storeSites(api, SITES, SOURCE)).toMatchObject({ added: [], updated: [], unchanged: 3 });
  expect(await rows()).toEqual(first);
});

it('adds each station once when two imports run at the same moment', async () => {
  const plans = await Promise.all([storeSites(api, SITES, SOURCE), storeSites(api, SITES, SOURCE)]);
  expect(plans.map(({ added }) => added.length).sort()).toEqual([0, 3]);
});

it("follows a newer file without undoing users' edits or removals", async () => {
  await storeSites(api, SITES, SOURCE);
  await change(SITES[0], { name: 'Corrected', equipment: ['box'] });
  await change(SITES[1], { status: 'removed' });
  await storeSites(
    api,
    SITES.map((old) => ({ ...old, name: 'Renamed', lat: 10.1235, equipment: ['rings', 'wall'] })),
    SOURCE,
  );
  expect(await rows()).toMatchObject([
    { name: 'Corrected', lat: 10.1235, equipment: ['box', 'wall'] },
    { name: 'Middle', status: 'removed' },
    { name: 'Renamed', equipment: ['rings', 'wall'] },
  ]);
});

it('packs the active stations under their own ids, for the world or across the antimeridian', async () => {
  await storeSites(api, [...SITES, site('Gone', 30), site('Unconfirmed', 40)], SOURCE);
  await change(site('Gone', 30), { status: 'removed' });
  await change(site('Unconfirmed', 40), { status: 'pending' });
  const pack = openPack(writePack(await packEntries(api, {}), api.now));
  expect(pack.count).toBe(3);
  for (const entry of SITES)
    expect(pack.stationAt(pack.rowOf(siteId(entry)))).toMatchObject({ name: entry.name, source: SOURCE });
  expect((await packEntries(api, { bbox: '179,0,-179,20' })).map(({ lon }) => lon).sort()).toEqual([
    -179.5, 179.5,
  ]);
  await expect(packEntries(api, { bbox: 'Berlin' })).rejects.toThrow(/west,south,east,north/);
});

it("gives the web app the operator's pack, compressed, and writes no empty one", async () => {
  await expect(packStations(api, {})).rejects.toThrow(/no active station/);
  await storeSites(api, SITES, SOURCE);
  await packStations(api, {});
  const response = await api.inject({
    url: '/generated/stations.bin',
    headers: { 'accept-encoding': 'br, gzip' },
  });
  expect(openPack(gunzipSync(response.rawPayload)).count).toBe(3);
});

it('packs a small thumbnail of a photo that is not hidden', async () => {
  await storeSites(api, SITES, SOURCE);
  const { userId } = await api.signUp();
  await mkdir(api.config.MEDIA_DIR, { recursive: true });
  const size = { width: 800, height: 600 };
  await sharp({ create: { ...size, channels: 3, background: 'green' } }).toFile(
    join(api.config.MEDIA_DIR, 'a.jpg'),
  );
  const photo = (entry, hidden) => ({
    id: randomUUID(),
    stationId: siteId(entry),
    userId,
    storagePath: 'a.jpg',
    ...size,
    createdAt: api.now,
    hidden,
  });
  await api.db.insert(photos).values([photo(SITES[0], false), photo(SITES[1], true)]);
  const pack = openPack(writePack(await packEntries(api, { thumbnails: true }), api.now));
  const [shown, ...none] = SITES.map((entry) => pack.thumbnailAt(pack.rowOf(siteId(entry))));
  expect(await sharp(shown).metadata()).toMatchObject({ format: 'jpeg', width: 240 });
  expect(none).toEqual([null, null]);
});
