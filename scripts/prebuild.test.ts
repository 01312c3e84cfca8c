import { execFileSync } from 'node:child_process';
import { beforeAll, expect, it } from 'vitest';
import { FRONTEND } from './support/project';

let native;

// Introspection runs the config plugins that `expo prebuild` runs, and returns what they would write.
beforeAll(() => {
  const env = {
    ...process.env,
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    PUBLIC_URL: 'https://park.example.org',
  };
  const printed = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    cwd: FRONTEND,
    env,
  });
  native = JSON.parse(printed.toString())._internal.modResults;
});

it('asks Android for what the app uses and nothing more', () => {
  const asked = native.android.manifest.manifest['uses-permission']
    .filter(({ $ }) => $['tools:node'] !== 'remove')
    .map(({ $ }) => $['android:name'].replace('android.permission.', ''));
  expect([...new Set(asked)].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'READ_EXTERNAL_STORAGE',
    'RECEIVE_BOOT_COMPLETED',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
    'health.WRITE_EXERCISE',
  ]);
});

it('keeps Android from backing up or capping history, and opens our links', () => {
  const [application] = native.android.manifest.manifest.application;
  const properties = Object.fromEntries(
    native.android.gradleProperties.map(({ key, value }) => [key, value]),
  );
  const links = application.activity[0]['intent-filter'].flatMap(({ data = [] }) => data.map(({ $ }) => $));
  expect(application.$['android:allowBackup']).toBe('false');
  expect(properties).toMatchObject({ AsyncStorage_db_size_in_MB: '256', 'android.minSdkVersion': '26' });
  expect(links).toEqual(
    expect.arrayContaining([
      { 'android:scheme': 'outdoorworkout' },
      { 'android:scheme': 'https', 'android:host': 'park.example.org' },
    ]),
  );
});

it('gives iOS our own words for each permission, and only the background modes of a race', () => {
  const { infoPlist, entitlements } = native.ios;
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(texts.map(([key]) => key.replace('UsageDescription', '')).sort()).toEqual([
    'NSCamera',
    'NSHealthShare',
    'NSHealthUpdate',
    'NSLocationWhenInUse',
    'NSPhotoLibrary',
    'NSPhotoLibraryAdd',
  ]);
  expect(texts.filter(([, text]) => text.includes('PRODUCT_NAME'))).toEqual([]);
  expect(infoPlist.UIBackgroundModes).toEqual(['audio', 'location']);
  expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain('outdoorworkout');
  expect(entitlements).toEqual({
    'com.apple.developer.healthkit': true,
    'com.apple.developer.associated-domains': ['applinks:park.example.org'],
  });
});
