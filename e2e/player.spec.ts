import { runLinkPath } from '@ows/core/races/link';
import { setTimeout as delay } from 'node:timers/promises';
import { standAt, state, twoStopRun } from './races';
import { readStore, seedStore, storedRecord } from './support/store';
import { expect, test } from './support/test';

test.use({ permissions: ['geolocation'] });

const ID = '00000000-0000-7000-8000-000000000001';

const stored = async (page, kind) =>
  Object.entries(await readStore(page))
    .filter(([key]) => key.startsWith(`${kind}/`))
    .map(([, value]) => JSON.parse(String(value)).data);

/** Three sets that are counted by hand, as 0.1.0 stored them. */
async function openPulls(page) {
  const steps = [{ exerciseId: 'scapular-pull', variant: 'standard', sets: 3, target: 8, restSeconds: 60 }];
  const createdAt = new Date().toISOString();
  await page.goto('/me');
  await seedStore(page, [
    storedRecord('routines', 'guest', { id: ID, title: 'Pulls', order: 'straight', steps, createdAt }),
  ]);
  await page.goto(`/routine/${ID}`);
}

test('a double tap is one press: it logs no set, skips no rest and starts nothing', async ({ page }) => {
  /** Low and to the right, where the next screen has its main button. */
  async function doubleTap(testID) {
    const button = page.getByTestId(testID);
    await button.click({ trial: true });
    const { x, y, width, height } = await button.boundingBox();
    const position = { x: width * 0.8, y: height / 2 };
    // Waits out the double tap before this one.
    await button.click({ trial: true, position });
    const tap = () => page.mouse.click(x + position.x, y + position.y);
    // A finger does not wait for a busy page to finish with its first tap.
    await Promise.all([tap(), delay(150).then(tap)]);
  }
  const chip = page.getByTestId('current-exercise');

  await openPulls(page);
  await doubleTap('start-workout');
  await expect(chip).toContainText('1/3');
  await doubleTap('manual-done');
  await expect(page.getByTestId('rest-sheet')).toBeVisible();
  await doubleTap('skip-rest');
  await expect(page.getByTestId('manual-done')).toBeVisible();
  await expect(chip).toContainText('2/3');
  await page.getByTestId('skip-set').click();
  await expect(chip).toContainText('2/2');
  await doubleTap('manual-done');
  await expect(page.getByTestId('total-reps')).toHaveText('16');
  await doubleTap('summary-done');

  await page.getByTestId('edit-routine').click();
  await page.getByTestId('routine-title').fill('More pulls');
  await doubleTap('save-routine');
  await expect(page.getByRole('heading', { name: 'More pulls' })).toBeVisible();
  await expect(page).toHaveURL(`/routine/${ID}`);

  await page.goto('/exercise/scapular-pull');
  await doubleTap('start-set');
  await expect(page.getByTestId('manual-done')).toBeVisible();
  expect(await stored(page, 'workouts')).toMatchObject([{ sets: [{ reps: 8 }, { reps: 8 }] }]);

  await standAt(page, 0);
  await page.goto(runLinkPath(twoStopRun()));
  await doubleTap('race-run');
  await expect(page.getByTestId('start-race')).toBeEnabled();
  await expect(state(page)).toHaveText('Ready');
});

test('a workout whose page is killed goes on, and can be changed once it is saved', async ({ page }) => {
  await openPulls(page);
  await page.getByTestId('start-workout').click();
  await page.getByTestId('manual-done').click();
  await expect.poll(() => stored(page, 'plays')).toHaveLength(1);
  await page.reload();
  await expect(page.getByTestId('up-next')).toContainText('Set 2 of 3');
  await page.goto('/me');
  await page.getByTestId('skip-rest').click();
  await page.getByTestId('manual-amount-less').click();
  await page.getByTestId('manual-done').click();
  await page.getByTestId('player-rest').getByTestId('back').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('total-reps')).toHaveText('15');

  await page.getByTestId('edit-details').click();
  await page.getByTestId('workout-day').fill('2026-03-01');
  await page.getByTestId('workout-note').fill(' Wet bar ');
  await page.getByTestId('save-details').click();
  await expect(page.getByTestId('edit-details')).toContainText('Wet bar');
  await expect(page.getByTestId('summary')).toContainText('1 Mar 2026');

  await page.getByTestId('summary-set').first().click();
  await page.getByTestId('delete-set').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('total-reps')).toHaveText('7');
  await page.getByTestId('delete-workout').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('no-workouts')).toBeVisible();
});

test('a past workout is logged on its day', async ({ page }) => {
  await page.goto('/me');
  await page.getByTestId('log-workout').click();
  await page.getByTestId('workout-day').fill('2026-03-01');
  await page.getByTestId('add-exercise').click();
  await page.getByTestId('pick-pull-up').click();
  await page.getByTestId('corrected-amount').fill('5');
  await page.getByTestId('weight-more').click();
  await page.getByTestId('save-correction').click();
  await page.getByTestId('repeat-set').click();
  await page.getByTestId('save-log').click();
  await expect(page.getByTestId('total-time')).toHaveText('30:00');
  await page.getByTestId('summary-done').click();
  await expect(page.getByTestId('history-row')).toContainText(/2\.5\skg.*1 Mar 2026/s);
});
