import { Camera } from 'expo-camera';
import { AppState, Linking } from 'react-native';
import type { CameraPermission } from './types';

export const cameraPermission: CameraPermission = {
  async check() {
    return (await Camera.getCameraPermissionsAsync()).granted ? 'allowed' : 'denied';
  },
  async request() {
    const { granted, canAskAgain } = await Camera.getCameraPermissionsAsync();
    if (granted) return 'allowed';
    return canAskAgain && (await Camera.requestCameraPermissionsAsync()).granted ? 'allowed' : 'denied';
  },
  openSettings: () =>
    Linking.openSettings().then(
      () => true,
      () => false,
    ),
  watch(onChange) {
    const subscription = AppState.addEventListener('change', (state) => state === 'active' && onChange());
    return () => subscription.remove();
  },
};
