import { randomUUID } from 'node:crypto';
import { mkdir } from 'node:fs/promises';
import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';
import { reportStation, withdrawStation } from '@ows/core/contract/api/stations';
import { stationSchema } from '@ows/core/contract/station';
import { openPack } from '@ows/core/stations/pack';
import { writePack } from '@ows/core/stations/packWriter';
import { eq } from 'drizzle-orm';
import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { photos } from '../photos/tables';
import { stations } from '../stations/tables';
import { aliasOf } from '../stations/moderation';
import { undo } from '../stations/undo';
import { addStation } from '../testing/samples';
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

it('follows the facts of a newer file but for those that athletes changed, and keeps the later date', async () => {
  const before = site('Bars', 20, {
    facts: { lit: false, fee: true, town: 'Old', water: true },
    dataDate: '2019-01-01T12:00:00.000Z',
  });
  await storeSites(api, [before], SOURCE);
  expect(await storeSites(api, [before], SOURCE)).toMatchObject({ unchanged: 1 });
  expect(await rows()).toMatchObject([{ facts: before.facts, dataDate: before.dataDate }]);
  await change(before, {
    facts: { lit: true, town: 'Old', water: true },
    dataDate: '2021-01-01T12:00:00.000Z',
    broken: ['rings'],
  });
  const trail = { id: siteId(before), name: 'Loop', stop: 1, stops: 2, lengthM: null };
  await storeSites(
    api,
    [
      {
        ...before,
        facts: { lit: false, fee: true, town: 'New' },
        trail,
        dataDate: '2020-01-01T12:00:00.000Z',
      },
    ],
    SOURCE,
  );
  const [after] = await rows();
  expect(after).toMatchObject({ trail, dataDate: '2021-01-01T12:00:00.000Z', broken: ['rings'] });
  expect(after.facts).toEqual({ lit: true, town: 'New' });
});

it("adds a site where an athlete's station was withdrawn or undone, but not where one was reported away", async () => {
  const [ann, vandal, bo] = [await api.signUp(), await api.signUp(), await api.signUp()];
  const sites = [site('Withdrawn', 1), site('Undone', 2), site('Reported', 3), site('Waiting', 4)];
  const addAt = async (author, { lat, lon }) => ({ id: (await addStation(author, { lat, lon })).id });
  await ann.call(withdrawStation, { params: await addAt(ann, sites[0]) });
  await addAt(vandal, sites[1]);
  await undo(api, { aliases: [await aliasOf(api.db, vandal.userId)] });
  const params = await addAt(ann, sites[2]);
  for (const athlete of [ann, vandal, bo])
    await athlete.call(reportStation, { params, body: { reason: 'gone' } });
  await addAt(ann, sites[3]);

  const { added } = await storeSites(api, sites, SOURCE);
  expect(added.map(({ station }) => station.name)).toEqual(['Withdrawn', 'Undone']);
});

it('marks a station that has left a file which covers it, until it is back', async () => {
  const town = [20.01, 20.02, 20.03].map((lon) => site('Bars', lon));
  const between = [25.01, 25.02].map((lon) => site('From another file', lon));
  const far = site('Far', 30);
  const left = async () => (await rows()).filter(({ leftSource }) => leftSource).map(({ lon }) => lon);
  await storeSites(api, [...town, far], SOURCE);
  await storeSites(api, between, SOURCE);
  await storeSites(api, [town[0], town[2], far], { name: 'Someone else' });
  expect(await left()).toEqual([]);
  await storeSites(api, [town[0], town[2], far], SOURCE);
  expect(await left()).toEqual([20.02]);
  await storeSites(api, town, SOURCE, { covers: ({ lon }) => lon > 28 });
  expect(await left()).toEqual([30]);
});

it("keeps the web's pack current, within the region that it was written for", async () => {
  await storeSites(api, SITES, SOURCE);
  await packStations(api, { bbox: '0,0,180,20' });
  const get = (headers?) => api.inject({ url: '/generated/stations.bin', headers });
  const { etag } = (await get()).headers;
  expect((await get({ 'if-none-match': etag })).statusCode).toBe(304);
  await change(SITES[1], { status: 'removed' });
  await change(SITES[2], { name: 'Renamed' });
  await vi.waitFor(async () => {
    const pack = openPack((await get({ 'if-none-match': etag })).rawPayload);
    expect([pack.count, pack.stationAt(0).name]).toEqual([1, 'Renamed']);
  }, 10_000);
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
  expect(SITES.map((entry) => pack.photoCountAt(pack.rowOf(siteId(entry))))).toEqual([1, 0, 0]);
});
