import { numberedId, SIMULATED_START, simulatedRun } from '@ows/core/races/simulate';
import { offsetBy } from '@ows/core/stations/geo';
import { startRace, takeBackgroundFixes, useLiveRace } from './live/liveRace';
import { dropRace } from './underWay';
import { phone } from '@/testing/audioNatives';

jest.mock('expo-audio/build/AudioModule', () => require('@/testing/audioNatives').audioModule);
jest.mock('expo-speech/build/ExponentSpeech', () => require('@/testing/audioNatives').speechModule);
jest.mock('@/platform/location', () => ({ checkLocationAccess: async () => 'granted' }));
jest.mock('@/platform/raceTracking/gps', () => ({
  gps: { watch: async () => () => {}, startBackground: async () => true, stopBackground: async () => {} },
}));
jest.mock('@/platform/files', () => ({ writeFile: async () => {}, listFiles: async () => [] }));
jest.useFakeTimers();

async function hearOut() {
  await jest.advanceTimersByTimeAsync(0);
  while (phone.queue.length > 0) {
    phone.finishSpeaking();
    await jest.advanceTimersByTimeAsync(0);
  }
}

test('@acceptance 6: music goes on through a race, lowered during each cue', async () => {
  const stops = [100, 300].map((northM) => offsetBy(SIMULATED_START, northM, 0));
  await startRace(simulatedRun(numberedId(1), stops));
  await hearOut();
  expect(phone.musicLog).toEqual(['playing', 'lowered', 'playing']);

  for (
    let northM = 0;
    useLiveRace.getState().race?.attempt.state === 'running' && northM <= 100;
    northM += 4
  ) {
    await jest.advanceTimersByTimeAsync(1000);
    await takeBackgroundFixes([
      { ...offsetBy(SIMULATED_START, northM, 0), accuracyM: 5, timestampMs: Date.now() },
    ]);
  }
  await hearOut();

  expect(phone.heard.at(-1)?.text).toMatch(/squat/i);
  expect(phone.heard.filter(({ music }) => music !== 'lowered')).toEqual([]);
  expect(phone.musicLog).toEqual(['playing', 'lowered', 'playing', 'lowered', 'playing']);
  await dropRace();
});
