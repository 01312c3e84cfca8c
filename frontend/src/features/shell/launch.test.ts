import restoreSession from '@/features/account/start';
import recoverSet from '@/features/form-check/start';
import { startHealthSync } from '@/features/health/healthSync';
import { announceNewAchievements } from '@/features/me/earned';
import resumeRace from '@/features/races/start';
import { prepareFirstScreen, startBackgroundWork } from './launch';

jest.mock('expo-font', () => ({ loadAsync: async () => {} }));
jest.mock('@/features/account/start', () => jest.fn(async () => {}));
jest.mock('@/features/form-check/start', () => jest.fn(async () => {}));
jest.mock('@/features/races/start', () => jest.fn(async () => {}));
jest.mock('@/features/health/healthSync', () => ({ startHealthSync: jest.fn() }));
jest.mock('@/features/me/earned', () => ({ announceNewAchievements: jest.fn() }));
jest.useFakeTimers();

test('a new Android activity picks up the set and the race, and subscribes nothing twice', async () => {
  for (let activity = 0; activity < 2; activity++) {
    await prepareFirstScreen();
    startBackgroundWork();
  }
  const calls = (...starts) => starts.map((start) => start.mock.calls.length);
  expect(calls(restoreSession, startHealthSync, announceNewAchievements)).toEqual([1, 1, 1]);
  expect(calls(recoverSet, resumeRace)).toEqual([2, 2]);
});
