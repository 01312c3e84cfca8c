import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { pickTextFile } from './pickFile';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));

/** The picker hands over a copy in the cache folder. */
function willPick(text) {
  const copy = new File(Paths.cache, 'picked.json');
  copy.write(text);
  getDocumentAsync.mockResolvedValueOnce({ canceled: false, assets: [{ uri: copy.uri, size: text.length }] });
}

it('reads the picked file unless it is too large, and leaves no copy either way', async () => {
  willPick('{"a":1}');
  expect(await pickTextFile(7)).toEqual({ text: '{"a":1}' });
  willPick('{"a":10}');
  expect(await pickTextFile(7)).toBe('too-large');
  expect(Paths.cache.list()).toEqual([]);
});

it('tells a cancelled pick from a file', async () => {
  getDocumentAsync.mockResolvedValueOnce({ canceled: true, assets: null });
  expect(await pickTextFile(7)).toBe('cancelled');
});
