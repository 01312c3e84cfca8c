import type { ExpoConfig } from 'expo/config';

const APP_ID = 'app.outdoorworkoutstation';
const PAGE = '#0E0E0E';

const CAMERA =
  'The camera counts your reps on this phone, scans invite codes and takes photos that you choose to keep. Workout video is never saved or sent.';
const LOCAL_NETWORK = 'This build talks to a server on your own network.';
const LOCATION = 'Your position shows nearby stations and times your races.';
/** Never shown. expo-location links the motion activity API, and the App Store refuses that without a text. */
const MOTION = 'The form check senses which way up the phone is. Your motion activity is never read.';
/** Never shown either: expo-audio and VisionCamera link the recording APIs. Any plugin told `false` removes it. */
const MICROPHONE = 'This app never records sound. It only plays the coach’s voice.';

/** Links to this host open the app where it is installed. */
const publicUrl = process.env.PUBLIC_URL ?? process.env.EXPO_PUBLIC_API_URL;
const linkHost = publicUrl?.startsWith('https://') ? new URL(publicUrl).hostname : undefined;

/** An Android release build fails every request to a plain http server, unless it is built for one. */
const usesCleartextTraffic = /^\s*http:/i.test(process.env.EXPO_PUBLIC_API_URL ?? '');

const config: ExpoConfig = {
  name: 'Outdoor Workout Station',
  slug: 'outdoor-workout-station',
  scheme: 'outdoorworkout',
  version: '0.2.0',
  // The form check works in landscape.
  orientation: 'default',
  userInterfaceStyle: 'dark',
  backgroundColor: PAGE,
  icon: './generated/icon.png',
  ios: {
    bundleIdentifier: APP_ID,
    associatedDomains: linkHost ? [`applinks:${linkHost}`] : undefined,
    infoPlist: usesCleartextTraffic ? { NSLocalNetworkUsageDescription: LOCAL_NETWORK } : undefined,
    config: { usesNonExemptEncryption: false },
  },
  android: {
    package: APP_ID,
    // A backup would carry tracks off the phone unasked.
    allowBackup: false,
    adaptiveIcon: { foregroundImage: './generated/adaptive-icon.png', backgroundColor: PAGE },
    // Without exact alarms, the notification that ends a rest may come late.
    permissions: [
      'POST_NOTIFICATIONS',
      'RECEIVE_BOOT_COMPLETED',
      'SCHEDULE_EXACT_ALARM',
      'android.permission.health.WRITE_EXERCISE',
    ],
    blockedPermissions: [
      'ACCESS_WIFI_STATE',
      'READ_EXTERNAL_STORAGE',
      'RECORD_AUDIO',
      'SYSTEM_ALERT_WINDOW',
      'READ_MEDIA_VISUAL_USER_SELECTED',
    ].map((name) => `android.permission.${name}`),
    intentFilters: linkHost
      ? [
          {
            action: 'VIEW',
            autoVerify: true,
            category: ['BROWSABLE', 'DEFAULT'],
            data: [{ scheme: 'https', host: linkHost }],
          },
        ]
      : undefined,
  },
  web: { output: 'single', favicon: './generated/splash.png' },
  experiments: { typedRoutes: true },
  plugins: [
    // First in the list, so that they have the last word.
    './plugins/withBackgroundModes',
    './plugins/withoutPush',
    ['expo-router', { asyncRoutes: { web: true }, sitemap: false }],
    ['expo-splash-screen', { image: './generated/splash.png', imageWidth: 160, backgroundColor: PAGE }],
    [
      'expo-build-properties',
      {
        // Health Connect needs Android 8.
        android: { minSdkVersion: 26, usesCleartextTraffic },
        // Built with Xcode 27, an app without scenes crashes at launch.
        ios: { enableSceneSupport: true },
      },
    ],
    [
      'expo-audio',
      { enableBackgroundPlayback: false, microphonePermission: MICROPHONE, recordAudioAndroid: false },
    ],
    [
      'expo-camera',
      { cameraPermission: CAMERA, microphonePermission: MICROPHONE, recordAudioAndroid: false },
    ],
    [
      'expo-image-picker',
      {
        cameraPermission: CAMERA,
        microphonePermission: MICROPHONE,
        photosPermission: 'Choose a photo to add to a station.',
      },
    ],
    [
      'expo-location',
      {
        locationWhenInUsePermission: LOCATION,
        locationAlwaysAndWhenInUsePermission: false,
        locationAlwaysPermission: false,
        motionUsagePermission: MOTION,
        isAndroidForegroundServiceEnabled: true,
        isIosBackgroundLocationEnabled: true,
      },
    ],
    [
      'expo-media-library',
      { savePhotosPermission: 'Save your run reel to the gallery.', granularPermissions: [] },
    ],
    ['expo-secure-store', { faceIDPermission: false, configureAndroidBackup: false }],
    'react-native-health-connect',
    [
      '@kingstinct/react-native-healthkit',
      {
        background: false,
        NSHealthUpdateUsageDescription: 'Finished workouts are added to Health while health sync is on.',
        NSHealthShareUsageDescription:
          'Only the workouts that this app added are looked up, to delete them when you ask.',
      },
    ],
    './plugins/withFreeCameraExecutor',
    './plugins/withHistoryRoom',
    './plugins/withLeftToRight',
  ],
};

export default config;
