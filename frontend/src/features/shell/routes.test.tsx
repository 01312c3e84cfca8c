import '@/testing/wholePhone';
import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { numberedId, simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { router } from 'expo-router';
import { act, getMockContext, renderRouter, screen } from 'expo-router/testing-library';
import path from 'node:path';
import { beginSession } from '@/api/session';
import { attempts, runs, writeTrack } from '@/data/races';
import { updateSettings } from '@/data/settings';
import { workouts } from '@/data/workouts';
import { spots } from '@/data/stations/records';

const APP = path.join(__dirname, '../../../app');
const run = simulatedRun(numberedId(1));
const { track, ...attempt } = simulatedAttempt(run, { id: numberedId(2) });
const workout = sampleWorkout('2026-05-02T07:00:00.000Z');
const spot = {
  ...{ id: numberedId(3), name: 'River bars', type: 'calisthenics', lat: 52.52, lon: 13.4 },
  ...{ equipment: [], status: 'active', origin: 'private', createdBy: null, confirmedBy: null },
  source: null,
  updatedAt: workout.startedAt,
};
const TOKEN = 'a'.repeat(43);

/** A route's file, an address that opens it, and something that must then be on screen. */
const VISITS = [
  ['(tabs)/index', '/', 'own-map'],
  ['(tabs)/train', '/train', 'exercise-squat'],
  ['(tabs)/races', '/races', 'races-screen'],
  ['(tabs)/social', '/social', 'social-screen'],
  ['(tabs)/me', '/me', 'me-screen'],
  ['+not-found', '/nowhere', 'not-found'],
  ['account/edit', '/account/edit', 'credentials-screen'],
  ['account/index', '/account', 'account-screen'],
  ['account/sign-in', '/account/sign-in', 'sign-in-screen'],
  ['account/upload', '/account/upload', 'offer-workouts'],
  ['camera-check', '/camera-check', 'start-check'],
  ['challenge/[id]', `/challenge/${numberedId(4)}`, 'challenge-screen'],
  ['challenge/new', '/challenge/new', 'new-challenge-screen'],
  ['credits', '/credits', 'credits-screen'],
  ['exercise/[id]', '/exercise/squat', 'start-set'],
  ['exercise/own', '/exercise/own', 'own-exercise-screen'],
  ['feedback', '/feedback', 'feedback-screen'],
  ['form-check/[exercise]', '/form-check/squat', 'skeleton'],
  ['form-check/[exercise]', '/form-check/squat?demo=1', 'rep-count'],
  ['free-training', '/free-training', 'skeleton'],
  ['friend/[code]', '/friend/ABCD2345', 'add-friend-screen'],
  ['friend/new', '/friend/new', 'add-friend-screen'],
  ['invite/[token]', `/invite/${TOKEN}`, 'invite-screen'],
  ['ladder/[id]', '/ladder/pull', 'ladder-path'],
  ['outbox', '/outbox', 'outbox-screen'],
  ['plan/edit', '/plan/edit', 'save-plan'],
  ['plan/index', '/plan', 'make-plan'],
  ['play/[routineId]', '/play/first-steps', 'live-set'],
  ['privacy', '/privacy', 'privacy-health'],
  ['race/index', `/race?run=${run.id}`, 'stop-guide'],
  ['reel/[attemptId]', `/reel/${attempt.id}`, 'reel-renderer'],
  ['reset/[token]', `/reset/${TOKEN}`, 'reset-screen'],
  ['result/[id]', `/result/${attempt.id}`, 'share-result'],
  ['review', '/review', 'review-empty'],
  ['routine/[id]', '/routine/first-steps', 'routine-minutes'],
  ['routine/build', '/routine/build', 'builder-screen'],
  ['run/[id]', `/run/${run.id}`, 'route'],
  ['run/build', '/run/build', 'run-builder'],
  ['station/[id]/edit', `/station/${spot.id}/edit`, 'move-pin'],
  ['station/[id]/index', `/station/${spot.id}`, 'directions'],
  ['station/new', '/station/new', 'pin-placer'],
  ['summary/[workoutId]', `/summary/${workout.id}`, 'summary-score'],
  ['video-check/[exercise]', '/video-check/squat', 'pick-video'],
  ['workout/new', '/workout/new', 'log-screen'],
];

const shown = (testID) => screen.queryAllByTestId(testID, { includeHiddenElements: true });

/** A browser draws these, and a phone does not. */
const stringsOutsideText = () =>
  screen.UNSAFE_root.findAll(({ type }) => type === 'View').flatMap(function loose({ children }) {
    return children.flatMap((child) =>
      typeof child === 'string' ? child : typeof child.type === 'string' ? [] : loose(child),
    );
  });

/** Nothing is laid out in a test, and much is drawn only once it has a size. */
async function settle() {
  const layout = { x: 0, y: 0, width: 390, height: 600 };
  for (let round = 0; round < 2; round++) {
    await act(() => jest.advanceTimersByTimeAsync(100));
    const measured = screen.UNSAFE_root.findAll(({ type, props }) => type === 'View' && props.onLayout);
    act(() => measured.forEach(({ props }) => props.onLayout({ nativeEvent: { layout }, persist() {} })));
  }
  await act(() => jest.advanceTimersByTimeAsync(100));
}

test('every route has a visit', () => {
  const files = getMockContext(APP)
    .keys()
    .map((file) => file.replace(/^\.\/|\.tsx$/g, ''));
  const routes = files.filter((file) => !file.endsWith('_layout'));
  expect([...new Set(VISITS.map(([file]) => file))].sort()).toEqual(routes.sort());
});

test('the real app opens onboarding and then every route, without a crash or a complaint', async () => {
  const complaints = [];
  jest
    .spyOn(console, 'error')
    .mockImplementation((...words) => complaints.push(words.join(' ').slice(0, 400)));
  await Promise.all([
    runs.put({ ...run, mine: true, uploaded: false }),
    attempts.put({ ...attempt, uploaded: false, refusal: null }),
    writeTrack(attempt.id, track),
    workouts.put(workout),
    spots.put(spot),
  ]);
  renderRouter(APP);
  await settle();
  expect(shown('onboarding-stations')).toHaveLength(1);
  act(() => router.push('/privacy'));
  await settle();
  expect(shown('privacy-health')).toHaveLength(1);
  await act(() => updateSettings({ onboarded: true }));
  await act(() =>
    beginSession({
      token: TOKEN,
      profile: { userId: numberedId(5), displayName: 'Ann', email: 'ann@example.org' },
    }),
  );

  const missing = [];
  for (const [, address, testID] of VISITS) {
    act(() => router.replace(address));
    await settle();
    if (shown(testID).length === 0) missing.push(address);
    complaints.push(...stringsOutsideText().map((text) => `"${text}" is outside Text at ${address}`));
  }
  expect({ missing, complaints: [...new Set(complaints)] }).toEqual({ missing: [], complaints: [] });
});
