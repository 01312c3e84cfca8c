import { gps } from '@/platform/raceTracking/gps';

gps.onBackgroundFixes(async (fixes) => {
  const { takeBackgroundFixes } = await import('./live/liveRace');
  await takeBackgroundFixes(fixes);
});
