import type { ExpoConfig } from 'expo/config';

const config: ExpoConfig = {
  name: 'Outdoor Workout Station',
  slug: 'outdoor-workout-station',
  scheme: 'outdoorworkout',
  version: '0.1.0',
  userInterfaceStyle: 'dark',
  backgroundColor: '#0E0E0E',
  ios: { bundleIdentifier: 'app.outdoorworkoutstation' },
  android: { package: 'app.outdoorworkoutstation', allowBackup: false },
  web: { output: 'single' },
  experiments: { typedRoutes: true },
  plugins: [['expo-router', { asyncRoutes: { web: true }, sitemap: false }]],
};

export default config;
