import { PermissionsAndroid } from 'react-native';
import { resetPhone } from '@/platform/pose/testing/fakeCamera';

// Stands in for the native side of a phone, so that the app's own adapters run as they ship.

resetPhone();
Object.assign(PermissionsAndroid, { request: async () => 'granted', check: async () => true });

// Node has these and Hermes does not.
for (const name of [
  'PluralRules',
  'ListFormat',
  'RelativeTimeFormat',
  'Segmenter',
  'DisplayNames',
  'Locale',
]) {
  Reflect.deleteProperty(Intl, name);
}

jest.mock('react-native-vision-camera', () => ({
  ...jest.requireActual('@/platform/pose/testing/fakeCamera'),
  ...jest.requireActual('react-native-vision-camera/src/utils/getUIRotation'),
  NativePreviewView: 'NativePreviewView',
}));
jest.mock('react-native-vision-camera-worklets', () => ({ createWorkletRuntimeForThread: () => ({}) }));
jest.mock('react-native-worklets', () => ({
  ...jest.requireActual('react-native-worklets/src/mock'),
  scheduleOnRuntime: () => {},
}));
jest.mock('react-native-fast-tflite', () => ({ loadTensorflowModel: async () => ({ dispose() {} }) }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('react-native-video', () => ({ Video: 'Video', ViewType: {} }));
jest.mock('react-native-health-connect', () => ({}));
jest.mock('@kingstinct/react-native-healthkit', () => ({}));
jest.mock('expo-media-library', () => ({}));
jest.mock('expo-audio/build/AudioModule', () => jest.requireActual('./audioNatives').audioModule);
jest.mock('expo-speech/build/ExponentSpeech', () => jest.requireActual('./audioNatives').speechModule);
jest.mock('expo-camera', () => ({ Camera: { getCameraPermissionsAsync: async () => ({ granted: true }) } }));
jest.mock('expo-location', () => {
  const fix = async (): Promise<object> => ({
    coords: { latitude: 52.52, longitude: 13.4, accuracy: 5 },
    timestamp: Date.now(),
  });
  return {
    ...jest.requireActual('expo-location'),
    getForegroundPermissionsAsync: async () => ({ status: 'granted' }),
    requestForegroundPermissionsAsync: async () => ({ status: 'granted' }),
    getLastKnownPositionAsync: fix,
    getCurrentPositionAsync: fix,
    watchPositionAsync: async () => ({ remove() {} }),
  };
});

jest.mock('@/platform/pose/phone/modelAssets', () => ({ MODEL_ASSETS: {} }));
jest.mock('@generated/stations.bin', () => 'stations.bin');
jest.mock('@generated/places.bin', () => 'places.bin');
jest.mock('@generated/land.bin', () => 'land.bin');
jest.mock('@generated/reel.html', () => 'reel.html');
jest.mock('@generated/videoDecoder.html', () => 'videoDecoder.html');
jest.mock('@/platform/assetFile', () => ({
  async assetFile(name: string) {
    const read = (): Buffer =>
      jest.requireActual('node:fs').readFileSync(`${__dirname}/../../generated/${name}`);
    return { uri: name, text: async () => read().toString(), bytes: async () => new Uint8Array(read()) };
  },
}));

// A server that is down.
jest.mock('@/api/transport', () => ({ exchange: async () => ({ status: 503, headers: {}, data: null }) }));
