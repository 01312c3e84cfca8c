import * as Location from 'expo-location';
import { Linking, Platform } from 'react-native';
import { openDirections } from './directions';
import { checkLocationAccess, currentPosition, requestLocationAccess } from './location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  getCurrentPositionAsync: jest.fn(),
}));
const native = jest.mocked(Location);

test.each([
  ['granted', true, 'granted'],
  ['undetermined', true, 'askable'],
  ['denied', true, 'askable'],
  ['denied', false, 'blocked'],
])(
  'permission %s with canAskAgain %s is %s, and looking shows no dialog',
  async (status, canAskAgain, access) => {
    native.getForegroundPermissionsAsync.mockResolvedValue({ status, canAskAgain });
    expect(await checkLocationAccess()).toBe(access);
    expect(native.requestForegroundPermissionsAsync).not.toHaveBeenCalled();
  },
);

test('a request that fails counts as blocked', async () => {
  native.requestForegroundPermissionsAsync.mockRejectedValueOnce(new Error('No activity'));
  expect(await requestLocationAccess()).toBe('blocked');
  native.requestForegroundPermissionsAsync.mockClear();
});

test('there is no position from a 0,0 fix, from location switched off, or from a receiver that stays silent', async () => {
  jest.useFakeTimers();
  native.getCurrentPositionAsync
    .mockResolvedValueOnce({ coords: { latitude: 0, longitude: 9.5 } })
    .mockResolvedValueOnce({ coords: { latitude: 0, longitude: 0 } })
    .mockRejectedValueOnce(new Error('Location services are disabled'))
    .mockReturnValueOnce(new Promise(() => undefined));
  const positions = Promise.all([1, 2, 3, 4].map(currentPosition));
  await jest.advanceTimersByTimeAsync(15_000);
  expect(await positions).toEqual([{ lat: 0, lon: 9.5 }, null, null, null]);
  jest.useRealTimers();
});

test("directions open in the phone's own maps app", async () => {
  const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await openDirections({ lat: -33.9, lon: 1e-7 });
  expect(open).toHaveBeenCalledWith(
    Platform.OS === 'ios'
      ? 'maps://?daddr=-33.900000,0.000000&dirflg=w'
      : 'geo:-33.900000,0.000000?q=-33.900000,0.000000',
  );
});
