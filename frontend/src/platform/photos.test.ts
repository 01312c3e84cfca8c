import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { pickPhoto } from './photos';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
const picker = jest.mocked(ImagePicker);
const original = new File(Paths.cache, 'a.heic');

/** Has the picker give a HEIC file that decodes to this size. Returns the native objects not yet released. */
function givenPicture(decoded) {
  const unreleased = new Set();
  const shared = (members) => {
    const object = { ...members, release: () => unreleased.delete(object) };
    unreleased.add(object);
    return object;
  };
  original.write('pixels and EXIF');
  // The size before rotation, which is what some pickers report.
  picker.launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: original.uri, width: decoded?.height, height: decoded?.width }],
  });
  jest.mocked(ImageManipulator.manipulate).mockImplementation(() => {
    let size = decoded;
    const context = shared({
      resize(wanted) {
        size = wanted;
        return context;
      },
      async renderAsync() {
        if (!size) throw new Error('Could not decode');
        return shared({
          ...size,
          saveAsync: async ({ format }) => ({ uri: `file:///new.${format}`, ...size }),
        });
      },
    });
    return context;
  });
  return unreleased;
}

test.each([
  [3024, 4032, 1200, 1600],
  [4032, 3024, 1600, 1200],
  [800, 600, 800, 600],
  [16000, 4, 1600, 1],
])(
  'a HEIC of %i by %i becomes a new JPEG of %i by %i, and its bitmaps are freed',
  async (fromWidth, fromHeight, width, height) => {
    const unreleased = givenPicture({ width: fromWidth, height: fromHeight });
    expect(await pickPhoto('library')).toEqual({ outcome: 'picked', uri: 'file:///new.jpeg', width, height });
    expect(unreleased.size).toBe(0);
  },
);

test('a file that does not decode is named as unreadable', async () => {
  const unreleased = givenPicture(null);
  expect(await pickPhoto('library')).toEqual({ outcome: 'unreadable' });
  expect(unreleased.size).toBe(0);
});

test('the camera opens only with permission, and can be cancelled', async () => {
  picker.requestCameraPermissionsAsync
    .mockResolvedValueOnce({ granted: false })
    .mockResolvedValueOnce({ granted: true });
  picker.launchCameraAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickPhoto('camera')).toEqual({ outcome: 'denied' });
  expect(picker.launchCameraAsync).not.toHaveBeenCalled();
  expect(await pickPhoto('camera')).toEqual({ outcome: 'cancelled' });
});

test.each([{ width: 800, height: 600 }, null])(
  "the picker's copy of the original is not left in the cache (decodes to %j)",
  async (decoded) => {
    givenPicture(decoded);
    await pickPhoto('library');
    expect(original.exists).toBe(false);
  },
);

test('refusing storage, which the camera needs on Android 8 and 9, is a refusal', async () => {
  picker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  picker.launchCameraAsync.mockRejectedValue(
    Object.assign(new Error('Rejected'), { code: 'ERR_USER_REJECTED_PERMISSIONS' }),
  );
  expect(await pickPhoto('camera')).toEqual({ outcome: 'denied' });
});
