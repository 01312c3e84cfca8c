import { waitFor } from '@testing-library/react-native';
import { useSession } from '@/api/session';
import { albums, changeAlbum, dropAlbumsWhileSignedOut, fileOf, MAX_ALBUMS, photoUri } from './albums';

const mockFiles = new Map();
jest.mock('@/platform/files', () => {
  const inFolder = (folder) => [...mockFiles.keys()].filter((name) => name.startsWith(`${folder}/`));
  return {
    writeFile: async (name, bytes) => mockFiles.set(name, bytes),
    fileUri: async (name) => (mockFiles.has(name) ? `file:///${name}` : null),
    listFiles: async (folder) => inFolder(folder),
    removeFile: async (name) => mockFiles.delete(name),
    removeFolder: async (folder) => inFolder(folder).forEach((name) => mockFiles.delete(name)),
  };
});

const idOf = (number) => `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
const photo = (station, number) => ({
  id: idOf(number),
  stationId: idOf(station),
  userId: idOf(0),
  storagePath: '',
  width: 4,
  height: 3,
  createdAt: '2026-01-01T00:00:00Z',
  authorName: 'Ann',
});

test('a photo is downloaded once, only when allowed, and an error page is not kept as a picture', async () => {
  const { signal } = new AbortController();
  globalThis.fetch = jest
    .fn()
    .mockResolvedValueOnce({ ok: false })
    .mockResolvedValueOnce({ ok: true, arrayBuffer: async () => new ArrayBuffer(3) });
  const wanted = photo(100, 1);
  const uri = `file:///${fileOf(wanted)}`;
  const found = [];
  for (const download of [null, signal, signal, signal, null]) found.push(await photoUri(wanted, download));
  expect(found).toEqual([null, null, uri, uri, uri]);
  expect(fetch).toHaveBeenCalledTimes(2);
});

test('the files of deleted photos and of the album seen longest ago are removed', async () => {
  jest.useFakeTimers();
  mockFiles.clear();
  for (let station = 0; station <= MAX_ALBUMS; station++) {
    for (const number of [1, 2]) mockFiles.set(fileOf(photo(station, number)), 'jpeg');
    await changeAlbum(idOf(station), () => [photo(station, 1)]);
    jest.advanceTimersByTime(1000);
  }
  expect(await albums.get(idOf(0))).toBeNull();
  expect([...mockFiles.keys()]).toEqual(
    Array.from({ length: MAX_ALBUMS }, (_, index) => fileOf(photo(index + 1, 1))),
  );
});

test('signing out leaves no photo on the device', async () => {
  jest.useRealTimers();
  useSession.setState({ token: 'token' });
  dropAlbumsWhileSignedOut();
  mockFiles.set(fileOf(photo(1, 1)), 'jpeg');
  await changeAlbum(idOf(1), () => [photo(1, 1)]);
  expect(await albums.get(idOf(1))).not.toBeNull();

  useSession.setState({ token: null });
  await waitFor(async () => expect(await albums.ids()).toEqual([]));
  expect([...mockFiles.keys()]).toEqual([]);
});
