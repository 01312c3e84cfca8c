import { gps } from '@/platform/raceTracking/gps';

gps.onBackgroundFixes(async (fixes) => {
  const { takeBackgroundFixes } = await import('./live/session');
  await takeBackgroundFixes(fixes);
});
