import { describe, expect, test } from 'vitest';
import type { Station } from '../contract/station';
import { numberedId } from '../races/simulate';
import { distanceM, offsetBy } from './geo';
import { nearestStations } from './nearest';
import { openPack } from './pack';
import { writePack } from './packWriter';
import { sampleAnchorNear, sampleParkMiddle } from './sampleAnchor';
import { addToCache, combineSources, MAX_CACHED_STATIONS } from './sources';

const [BEFORE, BUILT, AFTER, LATER] = [1, 2, 3, 4].map((month) => `2026-0${month}-01T00:00:00.000Z`);

function station(number: number, changes: Partial<Station> = {}) {
  const id = numberedId(number);
  const facts = {
    type: 'trail',
    equipment: [],
    status: 'active',
    origin: 'community',
    source: null,
    createdBy: null,
    confirmedBy: null,
  };
  return {
    id,
    name: `No. ${number}`,
    lat: number / 100,
    lon: 0,
    updatedAt: AFTER,
    ...facts,
    ...changes,
  } as Station & { origin: 'community' };
}

const pack = openPack(writePack([station(1), station(2), station(3)], BUILT));
const combine = (cached, showPending = true, local = []) =>
  combineSources({ pack, cached, local, showPending });
const namesOn = ({ layers }) =>
  nearestStations(layers, { lat: 0, lon: 0 }, 10).map((near) => near.station.name);

describe('the map', () => {
  test('shows a packed station once, as the server last had it', () => {
    const index = combine([station(1, { name: 'Moved', lat: 5 }), station(2, { status: 'removed' })]);
    expect(namesOn(index)).toEqual(['No. 3', 'Moved']);
    expect(index.find(station(2).id).status).toBe('removed');
    expect(index.find(station(3).id).name).toBe('No. 3');
    expect(index.find(station(9).id)).toBeNull();
  });

  test('prefers a newer pack to an old cache', () => {
    expect(namesOn(combine([station(1, { name: 'Old', updatedAt: BEFORE })]))).toEqual([
      'No. 1',
      'No. 2',
      'No. 3',
    ]);
  });

  test('keeps unconfirmed stations from guests, but not their own spots', () => {
    const [cached, local] = [[station(4, { status: 'pending' })], [station(5, { origin: 'private' })]];
    expect(namesOn(combine(cached, true, local)).slice(3)).toEqual(['No. 4', 'No. 5']);
    expect(namesOn(combine(cached, false, local)).slice(3)).toEqual(['No. 5']);
  });

  test('leaves out of a trail the stop that its source dropped, whose number another has taken', () => {
    const trail = { id: station(0).id, name: 'Loop', stops: 2, lengthM: null };
    const stop = (number, place, leftSource) =>
      station(number, { trail: { ...trail, stop: place }, leftSource });
    const stopsOf = (stops) =>
      combine(stops)
        .stopsOf(trail.id)
        .map(({ name }) => name);
    expect(stopsOf([stop(4, 1, null), stop(5, 2, true), stop(6, 2, null)])).toEqual(['No. 4', 'No. 6']);
    expect(stopsOf([stop(4, 1, true), stop(5, 2, true)])).toEqual(['No. 4', 'No. 5']);
  });

  test('works without the pack', () => {
    expect(
      namesOn(combineSources({ pack: null, cached: [station(1)], local: [], showPending: false })),
    ).toEqual(['No. 1']);
  });
});

describe('the cache', () => {
  test('is left alone by what it or the pack already has, and by a late reply', () => {
    const cached = [station(4, { updatedAt: LATER })];
    expect(addToCache(cached, [station(1, { updatedAt: BEFORE }), station(4), cached[0]], pack)).toBe(cached);
  });

  test('puts news first and drops the oldest past its limit, but not for part of a larger area', () => {
    const full = Array.from({ length: MAX_CACHED_STATIONS }, (_, index) => station(10 + index));
    const news = [station(4), station(11, { updatedAt: LATER })];
    expect(addToCache(full, news, pack)).toEqual([...news, full[0], ...full.slice(2, -1)]);
    expect(addToCache(full, news, pack, { partial: true })).toEqual([full[0], news[1], ...full.slice(2)]);
  });
});

test('the sample park lies within a walk, and in the same place for a whole neighbourhood', () => {
  const home = { lat: 48.2011, lon: 179.9991 };
  expect(distanceM(home, sampleParkMiddle(sampleAnchorNear(home)))).toBeLessThan(400);
  expect(sampleAnchorNear(offsetBy(home, 100, -50))).toEqual(sampleAnchorNear(home));
});
