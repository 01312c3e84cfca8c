import { File, Paths } from 'expo-file-system';
import {
  fileUri,
  importFile,
  listFiles,
  readBytes,
  readText,
  removeAllFiles,
  removeFolder,
  writeFile,
} from './files';

beforeEach(removeAllFiles);

it('writes into new folders and replaces what was there', async () => {
  await writeFile('races/one/2.json', 'old');
  await writeFile('races/one/2.json', 'new');
  await writeFile('races/one/1.json', 'first');
  await writeFile('races/one/photos/1.jpg', new Uint8Array([1]));
  expect(await readText('races/one/2.json')).toBe('new');
  expect(await listFiles('races/one')).toEqual(['races/one/1.json', 'races/one/2.json']);
});

it('answers null or nothing for what is not there', async () => {
  await writeFile('races/one/1.json', 'first');
  await removeFolder('races/one');
  expect([
    await readText('races/one/1.json'),
    await fileUri('races/one/1.json'),
    await listFiles('races/one'),
  ]).toEqual([null, null, []]);
});

it("keeps a picker's file and leaves no copy to outlive it", async () => {
  const picked = new File(Paths.cache, 'picked.jpg');
  picked.write(new Uint8Array([7, 8]));
  await importFile('photos/a.jpg', picked.uri);
  expect([...(await readBytes('photos/a.jpg'))]).toEqual([7, 8]);
  expect(picked.exists).toBe(false);
});

it('empties the cache with the rest', async () => {
  const cached = new File(Paths.cache, 'cached.jpg');
  cached.write('photo');
  await writeFile('photos/a.jpg', 'photo');
  await removeAllFiles();
  expect([await fileUri('photos/a.jpg'), cached.exists]).toEqual([null, false]);
});
