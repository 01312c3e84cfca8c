import { numberedId } from '@ows/core/races/simulate';
import { MAX_CACHED_STATIONS } from '@ows/core/stations/sources';
import { cacheStations, stationCache } from './records';
import { savedStations } from './saved';

jest.mock('@/platform/bundledData', () => ({ loadStationPack: async () => null }));

const NOW = '2026-01-01T00:00:00.000Z';
const station = (number) => ({
  id: numberedId(number),
  name: `No. ${number}`,
  type: 'calisthenics',
  lat: 52.5,
  lon: 13.4,
  equipment: [],
  status: 'active',
  origin: 'community',
  source: null,
  createdBy: null,
  confirmedBy: null,
  updatedAt: NOW,
});

test('looking at other towns does not push a saved station off the device', async () => {
  const [saved, unsaved] = [station(0), station(1)];
  await cacheStations([saved, unsaved]);
  await savedStations.put({ id: saved.id, savedAt: NOW });
  await cacheStations(Array.from({ length: MAX_CACHED_STATIONS }, (_, index) => station(2 + index)));

  const ids = (await stationCache.get('only')).stations.map(({ id }) => id);
  expect([ids.includes(saved.id), ids.includes(unsaved.id)]).toEqual([true, false]);
});
