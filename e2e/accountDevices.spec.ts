import { randomUUID } from 'node:crypto';
import { deleteMe, getProfile } from '@ows/core/contract/api/accounts';
import { backUpWorkouts, listWorkoutChanges } from '@ows/core/contract/api/history';
import { listAttempts, saveRun } from '@ows/core/contract/api/races';
import { simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { sampleWorkout } from '../backend/testing/samples';
import { accountOf, createAccount, fillSignIn, signIn } from './account';
import { finishFromFirstStop, startRace, twoStopRun } from './races';
import { seedStore, skipOnboarding, storedRecord } from './support/store';
import { expect, test } from './support/test';

test.use({ permissions: ['geolocation'] });

test('a new device says when its history could not be loaded, and tries again', async ({ page }) => {
  const ann = await signIn(page);
  await ann.call(backUpWorkouts, { body: { workouts: [sampleWorkout({ title: 'Morning legs' })] } });
  await page.route('**/sync', (route) => route.fulfill({ status: 503 }));
  await page.goto('/me');
  await expect(page.getByTestId('sync-failed')).toContainText('could not be loaded');
  await expect(page.getByText('No workouts yet')).toHaveCount(0);
  await page.unroute('**/sync');
  await page.getByTestId('sync-retry').dispatchEvent('click');
  await expect(page.getByText('Morning legs')).toBeVisible();
  await expect(page.getByTestId('sync-failed')).toHaveCount(0);
});

test('with backup on, a race and its achievement reach a second device', async ({ page, browser }) => {
  const ann = await signIn(page);
  await page.goto('/account');
  await page.getByTestId('backup-switch').click();
  await expect(page.getByTestId('backup-switch')).toBeChecked();
  const run = twoStopRun();
  await startRace(page, run);
  await finishFromFirstStop(page);
  await expect.poll(async () => (await ann.call(listAttempts, { query: {} })).items).toHaveLength(1);

  const device = await browser.newContext();
  await skipOnboarding(device);
  const second = await device.newPage();
  await signIn(second, ann);
  await second.goto('/races');
  await expect(second.getByTestId(/^result-/)).toContainText(run.title);
  await second.goto('/me');
  await second.getByTestId('me-achievements').click();
  await expect(second.getByTestId('achievement-first-race')).toContainText('Earned');
  await device.close();
});

test("a result goes with its run's owner, and the app says that only this device has it", async ({
  page,
}) => {
  const [owner, ann] = [await createAccount(page), await signIn(page)];
  const run = simulatedRun(randomUUID());
  await owner.call(saveRun, { params: run, body: run });
  const { track, ...attempt } = simulatedAttempt(run, { id: randomUUID() });
  await seedStore(page, [
    storedRecord('attempts', 'guest', { ...attempt, uploaded: false, refusal: null }),
    storedRecord('workouts', 'guest', sampleWorkout({ id: attempt.workoutId, source: 'race' })),
  ]);
  await seedStore(
    page,
    [[`races/${attempt.id}/track.json`, JSON.stringify({ format: 1, track })]],
    'ows-files',
  );
  await page.goto('/account/upload');
  await page.getByTestId('upload').click();
  await expect.poll(async () => (await ann.call(listAttempts, { query: {} })).items).toHaveLength(1);

  await owner.call(deleteMe);
  await page.goto('/account');
  await page.getByTestId(`device-only-${attempt.id}`).click();
  await expect(page.getByTestId('device-only')).toContainText('Its run was deleted');
  expect((await ann.call(listWorkoutChanges, { query: {} })).workouts).toMatchObject([
    { id: attempt.workoutId },
  ]);
});

test('tabs follow the owner, the settings and a deletion', async ({ page, context }) => {
  const [ann, bo] = [await signIn(page, 'Ann'), await createAccount(page, 'Bodil')];
  await ann.call(backUpWorkouts, { body: { workouts: [sampleWorkout({ title: 'Morning legs' })] } });
  const other = await context.newPage();
  await other.goto('/me');
  await expect(other.getByText('Morning legs')).toBeVisible();

  await page.goto('/account');
  await page.getByTestId('sign-out').click();
  await page.getByTestId('confirm-yes').click();
  await page.getByTestId('open-sign-in').click();
  await fillSignIn(page, bo);
  // The form goes back by itself, which would undo a navigation begun before it.
  await expect(page).toHaveURL('/account');
  await expect(other.getByText('No workouts yet')).toBeVisible();
  await other.getByTestId('me-profile').click();
  await expect(other.getByTestId('me-screen')).toContainText('Bodil');
  expect((await (await accountOf(page)).call(getProfile)).displayName).toBe('Bodil');

  await page.goto('/me');
  await page.getByTestId('me-profile').click();
  await page.getByTestId('units-imperial').click();
  await expect(other.getByTestId('units-imperial')).toBeChecked();

  // Deleted elsewhere first, so that this device's token no longer works.
  await bo.call(deleteMe);
  await page.getByTestId('delete-data').click();
  const restarted = other.waitForEvent('load');
  await page.getByTestId('erase-confirm').click();
  await restarted;
  await expect(page).toHaveURL('/');
});

test.describe('on a fresh device', () => {
  test.use({ onboarded: false });

  test('a password reset ends in the app, not in onboarding', async ({ page }) => {
    const { token, profile } = await createAccount(page, 'Ann');
    await page.route('**/auth/reset', (route) => route.fulfill({ json: { token, profile } }));
    await page.goto('/reset/link');
    await page.getByTestId('password').fill('correct horse');
    await page.getByTestId('submit').click();
    await expect(page.getByTestId('map-screen')).toBeVisible();
  });
});
