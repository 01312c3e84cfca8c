import { writeSamplePack } from '@ows/core/stations/packSample';
import { loadStationPack } from './bundledData';

const mockDownload = jest.fn();
const mockFiles = { 'file:///cache/stations.bin': writeSamplePack() };
jest.mock('@generated/stations.bin', () => 7, { virtual: true });
jest.mock('expo-asset', () => ({
  Asset: { fromModule: (id) => ({ downloadAsync: () => mockDownload(id) }) },
}));
jest.mock('expo-file-system', () => ({ File: jest.fn((uri) => ({ bytes: async () => mockFiles[uri] })) }));

it('opens the pack from its local asset on first use, tries again after a failure, then keeps it', async () => {
  expect(mockDownload).not.toHaveBeenCalled();
  mockDownload.mockRejectedValueOnce(new Error('storage is full'));
  mockDownload.mockResolvedValue({ localUri: 'file:///cache/stations.bin' });
  await expect(loadStationPack()).rejects.toThrow('storage is full');
  const pack = await loadStationPack();
  expect(pack.samplesAround({ lat: 1, lon: 2 })).toHaveLength(8);
  expect(await loadStationPack()).toBe(pack);
  expect(mockDownload.mock.calls).toEqual([[7], [7]]);
});
