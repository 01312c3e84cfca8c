import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Linking } from 'react-native';
import '@/locales/i18n';
import { CodeScanner } from './CodeScanner';

jest.mock('expo-camera', () => ({
  CameraView: () => null,
  Camera: { getCameraPermissionsAsync: jest.fn(), requestCameraPermissionsAsync: jest.fn() },
}));

function openScanner(granted) {
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: false, canAskAgain: true });
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  const onCode = jest.fn();
  render(<CodeScanner onCode={onCode} onClose={jest.fn()} />);
  return onCode;
}

it('asks first, turns down other QR codes, and hands over a friend code once', async () => {
  const onCode = openScanner(true);
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
  await screen.findByTestId('scan-hint');
  const see = (data) =>
    act(() => screen.UNSAFE_getByType(CameraView).props.onBarcodeScanned({ type: 'qr', data }));
  see('https://example.org/menu');
  expect(screen.getByText('That QR code is not a friend code.')).toBeTruthy();
  see('https://stations.test/friend/ABCD1234');
  see('https://stations.test/friend/ABCD1234');
  expect(onCode.mock.calls).toEqual([['ABCD1234']]);
});

it('offers the settings, and opens no camera, when the permission is denied', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  openScanner(false);
  fireEvent.press(await screen.findByTestId('open-settings'));
  expect(openSettings).toHaveBeenCalled();
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});
