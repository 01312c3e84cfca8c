import { execFileSync } from 'node:child_process';
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { createRequire } from 'node:module';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, it, onTestFinished } from 'vitest';
import { filesIn, FRONTEND } from './support/project';

let config;
let native;
let expoModules;

function expoJson(args, settings) {
  const env = { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...settings };
  return JSON.parse(execFileSync('npx', [...args, '--json'], { cwd: FRONTEND, env }).toString());
}

// Introspection runs the config plugins that `expo prebuild` runs, and returns what they would write.
const introspect = (settings) => expoJson(['expo', 'config', '--type', 'introspect'], settings);

const linked = (command) => expoJson(['expo-modules-autolinking', command, '--platform', 'android']);

/** A linked Expo module's Gradle project, with a reader of its Kotlin files. */
function androidProject(packageName) {
  const [project] = expoModules.find((module) => module.packageName === packageName).projects;
  const files = filesIn(path.join(project.sourceDir, 'src/main'));
  const fileOf = (name) => files.find((file) => path.basename(file) === `${name}.kt`);
  return { ...project, kotlin: (name) => readFileSync(fileOf(name), 'utf8') };
}

/** The permissions in the linked libraries' own manifests, which Gradle merges into the app's. */
function librariesPermissions() {
  const folders = [
    ...expoModules.flatMap(({ projects }) => projects.map(({ sourceDir }) => sourceDir)),
    ...Object.values(linked('react-native-config').dependencies).map(
      ({ platforms }) => platforms.android.sourceDir,
    ),
  ];
  return folders
    .map((folder) => path.join(folder, 'src/main/AndroidManifest.xml'))
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, 'utf8').matchAll(/<uses-permission\s+android:name="(.+?)"/g)])
    .map(([, name]) => name);
}

beforeAll(() => {
  expoModules = linked('resolve').modules;
  config = introspect({
    PUBLIC_URL: 'https://park.example.org',
    EXPO_PUBLIC_API_URL: 'https://park.example.org',
  });
  native = config._internal.modResults;
});

it('asks Android for what the app uses and nothing more', () => {
  const own = native.android.manifest.manifest['uses-permission'].map(({ $ }) => $);
  const removed = own.filter(($) => $['tools:node'] === 'remove').map(($) => $['android:name']);
  const asked = [...own.map(($) => $['android:name']), ...librariesPermissions()]
    .filter((name) => !removed.includes(name))
    .map((name) => name.replace('android.permission.', ''));
  expect([...new Set(asked)].sort()).toEqual([
    'ACCESS_COARSE_LOCATION',
    'ACCESS_FINE_LOCATION',
    'ACCESS_NETWORK_STATE',
    'CAMERA',
    'FOREGROUND_SERVICE',
    'FOREGROUND_SERVICE_LOCATION',
    'INTERNET',
    'MODIFY_AUDIO_SETTINGS',
    'POST_NOTIFICATIONS',
    'RECEIVE_BOOT_COMPLETED',
    'SCHEDULE_EXACT_ALARM',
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

it("turns each of Health Connect's privacy intents into a link to the privacy screen", () => {
  const [application] = native.android.manifest.manifest.application;
  const actions = [...application.activity, ...application['activity-alias']]
    .flatMap((activity) => activity['intent-filter'] ?? [])
    .flatMap(({ action }) => action.map(({ $ }) => $['android:name']))
    .filter((name) => name.includes('PERMISSION'));
  const { packages, kotlin } = androidProject('privacy-link');
  expect(packages).toEqual(['expo.modules.privacylink.PrivacyLinkPackage']);
  expect(actions).toHaveLength(2);
  for (const text of [...actions, 'outdoorworkout://privacy']) {
    expect(kotlin('PrivacyLinkPackage')).toContain(`"${text}"`);
  }
});

// No compiler sees modules/lasting-speech here, so an upgrade that moves what it relies on must fail this.
it("keeps Android's speech engine past the activity, through parts of Expo that are still there", () => {
  expect(androidProject('lasting-speech').modules).toMatchObject([
    { classifier: 'expo.modules.lastingspeech.LastingSpeechModule' },
  ]);
  const speech = androidProject('expo-speech').kotlin('SpeechModule');
  expect(speech).toContain('Name("ExpoSpeech")');
  expect(speech).toMatch(/OnActivityDestroys \{\s+textToSpeech\.shutdown\(\)\s+\}/);
  const { kotlin } = androidProject('expo-modules-core');
  expect(kotlin('AppContext')).toMatch(/^ +val registry\b/m);
  expect(kotlin('ModuleRegistry')).toMatch(/^ +fun getModuleHolder\(name/m);
  expect(kotlin('ModuleHolder')).toMatch(/^ +val definition\b/m);
  expect(kotlin('ModuleDefinitionData')).toMatch(/^ +val eventListeners\b/m);
  expect(kotlin('ModuleDefinitionBuilder')).toMatch(/eventListeners = mutableMapOf[^]+^ +eventListeners,$/m);
});

it('starts iOS through a scene, without which a build from Xcode 27 crashes at launch', () => {
  const { UISceneConfigurations } = native.ios.infoPlist.UIApplicationSceneManifest;
  expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
    { UISceneDelegateClassName: 'EXExpoAppSceneDelegate' },
  ]);
});

it("links no accelerator, and keeps CameraX's own work off the thread that runs the models", async () => {
  expect(config.plugins.flat()).not.toContain('react-native-fast-tflite');
  expect(config.plugins).toContain('./plugins/withFreeCameraExecutor');

  const require = createRequire(path.join(FRONTEND, 'package.json'));
  const projectRoot = mkdtempSync(path.join(tmpdir(), 'prebuild-'));
  onTestFinished(() => rmSync(projectRoot, { recursive: true }));
  const installed = path.dirname(require.resolve('react-native-vision-camera/package.json'));
  const copy = path.join(projectRoot, 'node_modules/react-native-vision-camera');
  for (const part of ['package.json', 'android/src/main/java']) {
    cpSync(path.join(installed, part), path.join(copy, part), { recursive: true });
  }
  const { dangerous } = require('./plugins/withFreeCameraExecutor')({}).mods.android;
  for (let run = 0; run < 2; run++) await dangerous({ modRequest: { projectRoot } });

  const file = filesIn(copy).find((name) => path.basename(name) === 'HybridFrameOutput.kt');
  expect(readFileSync(file, 'utf8')).toContain('imageAnalysis.setAnalyzer(executor)');
  expect(readFileSync(file, 'utf8')).not.toContain('setBackgroundExecutor');
});

it('keeps the map unmirrored on a right-to-left Android phone', () => {
  expect(native.android.manifest.manifest.application[0].$['android:supportsRtl']).toBe('false');
});

it('allows plain http only in a build for a plain http server', () => {
  const cleartext = ({ android }) =>
    android.manifest.manifest.application[0].$['android:usesCleartextTraffic'];
  const local = introspect({ EXPO_PUBLIC_API_URL: 'http://192.168.1.20:3000' })._internal.modResults;
  expect([cleartext(native), cleartext(local)]).toEqual(['false', 'true']);
  expect(local.ios.infoPlist).toHaveProperty('NSLocalNetworkUsageDescription');
});

it('gives iOS our own words for each permission, and only the background modes of a race', () => {
  const { infoPlist, entitlements } = native.ios;
  const texts = Object.entries(infoPlist).filter(([key]) => key.endsWith('UsageDescription'));
  expect(texts.map(([key]) => key.replace('UsageDescription', '')).sort()).toEqual([
    'NSCamera',
    'NSHealthShare',
    'NSHealthUpdate',
    'NSLocationWhenInUse',
    'NSMicrophone',
    'NSMotion',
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
