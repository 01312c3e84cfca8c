import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';
import { beginSession, useSession } from '@/api/session';
import { writeTrack } from '@/data/races';
import { workouts } from '@/data/workouts';
import { writeFile } from '@/platform/files';
import { listKeys, writeValue } from '@/platform/storage';
import { fillDiskOnce } from '@/testing/sqlite';
import { eraseDevice } from './eraseDevice';

const mockKeychain = new Map();
jest.mock('expo-secure-store', () => ({
  setItemAsync: async (key, value) => mockKeychain.set(key, value),
  deleteItemAsync: async (key) => mockKeychain.delete(key),
}));
jest.mock('@/platform/health', () => ({ healthStore: null }));
jest.mock('expo-image', () => ({ Image: { clearDiskCache: jest.fn() } }));

it('leaves nothing in any store of a phone', async () => {
  await workouts.put(sampleWorkout('2027-01-01T10:00:00Z'));
  await beginSession({ token: 'secret', profile: { userId: 'athlete' } });
  await workouts.put(sampleWorkout('2027-01-02T10:00:00Z'));
  await writeValue('a-kind-added-later/athlete/1', '{}');
  await writeTrack('attempt', [{ lat: 1, lon: 2, t: 0, accuracyM: 5 }]);
  await writeFile('races/attempt/reel.mp4', new Uint8Array(4));
  new File(Paths.cache, 'picked.jpg').write('photo');
  expect(mockKeychain.size).toBe(1);

  await eraseDevice();

  expect(await listKeys('')).toEqual([]);
  expect([...Paths.document.list(), ...Paths.cache.list(), ...mockKeychain]).toEqual([]);
  expect(Image.clearDiskCache).toHaveBeenCalled();
  expect(useSession.getState().token).toBeNull();
});

it('works when storage is too full to write', async () => {
  await beginSession({ token: 'secret', profile: { userId: 'athlete' } });
  await workouts.put(sampleWorkout('2027-01-02T10:00:00Z'));
  fillDiskOnce();
  await eraseDevice();
  expect(await listKeys('')).toEqual([]);
});
