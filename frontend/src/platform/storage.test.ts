import AsyncStorage from '@react-native-async-storage/async-storage';
import { sqlite } from '@/testing/sqlite';

const old = Array.from({ length: 450 }, (_, index) => [
  `things/guest/${1000 + index}`,
  `{"n":"é💪${index}"}`,
]);

/** The app's modules afresh, on the same disk. */
function launch() {
  let storage;
  jest.isolateModules(() => {
    jest.doMock('expo-sqlite', () => mockSqlite);
    jest.doMock('@react-native-async-storage/async-storage', () => AsyncStorage);
    storage = require('./storage');
  });
  return storage;
}
const mockSqlite = require('@/testing/sqlite');
const everything = async (storage) => (await storage.readRange({ from: '', to: '\uffff' })).reverse();

beforeEach(async () => {
  sqlite.beforeWrite = () => {};
  sqlite.database.exec('DROP TABLE IF EXISTS entries');
  await AsyncStorage.clear();
  await AsyncStorage.multiSet(old);
});

it.each([1, 2, 3])('moves in what 0.1.0 stored, though killed before writing batch %i', async (fatal) => {
  let batches = 0;
  sqlite.beforeWrite = () => {
    if (++batches === fatal) throw new Error('killed');
  };
  await expect(launch().readValue('owner')).rejects.toThrow('killed');
  expect(await everything(launch())).toEqual(old);
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

it('brings back no deleted record after a kill between copying and clearing', async () => {
  AsyncStorage.multiRemove.mockRejectedValueOnce(new Error('killed'));
  await expect(launch().removeValues([old[0][0]])).rejects.toThrow('killed');
  await launch().removeValues([old[0][0]]);
  expect(await everything(launch())).toEqual(old.slice(1));
});

it('opens without a row that AsyncStorage cannot read, and takes it when it can', async () => {
  AsyncStorage.getItem.mockRejectedValueOnce(new Error('Row too big to fit into CursorWindow'));
  expect(await everything(launch())).toEqual(old.slice(1));
  expect(await everything(launch())).toEqual(old);
});

it('writes a batch whole or not at all, and reads a range from its end', async () => {
  const storage = launch();
  const batch = new Map([
    [old[0][0], null],
    [`it's "quoted"`, ''],
  ]);
  await storage.readValue('owner');
  mockSqlite.fillDiskOnce();
  await expect(storage.writeBatch(batch)).rejects.toThrow('full');
  expect(await storage.readValues([...batch.keys()])).toEqual([old[0][1], null]);
  await storage.writeBatch(batch);
  expect(await storage.readValues([...batch.keys()])).toEqual([null, '']);
  expect(await storage.readRange({ from: old[0][0], to: old[9][0], limit: 2 })).toEqual([old[8], old[7]]);
});
