import { test } from './support/cameraTest';
import { drawSquats } from './support/drawnSquats';
import { readStore } from './support/store';
import { expect } from './support/test';
import { spokenTexts, utterances } from './support/voice';

const storedWorkouts = async (page) =>
  Object.entries(await readStore(page))
    .filter(([key]) => key.startsWith('workouts/'))
    .map(([, value]) => JSON.parse(String(value)).data);

test('@acceptance 2: a denied camera is explained, with a settings link and manual entry', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await page.goto('/train');
  await page.getByTestId('start-squat').click();
  await expect(page.getByTestId('camera-denied')).toContainText('needs the camera');
  await page.getByRole('button', { name: 'Go to settings' }).click();
  await expect(page.getByTestId('settings-steps')).toContainText('set Camera to Allow');

  await page.getByTestId('manual-entry').click();
  await page.getByTestId('manual-amount').fill('a dozen');
  await expect(page.getByRole('alert')).toContainText('whole number');
  await page.getByTestId('manual-amount').fill('11');
  await page.getByTestId('manual-amount-more').click();
  await page.getByTestId('manual-done').click();
  await expect(page.getByTestId('summary-amount')).toHaveText('12');
  await expect(page.getByTestId('summary-score')).toHaveText('–');
});

test('@acceptance 3: offline, ten squats read 10 with a score and no request is made', async ({
  withCamera,
}) => {
  const video = await drawSquats('ten-drawn-squats', { count: 10, secondsEach: 2, secondsBefore: 3 });
  const { page, requests, cameraIsOn } = await withCamera(video);
  await page.goto('/form-check/squat');
  await page.getByTestId('rep-count').waitFor({ timeout: 60_000 });

  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByTestId('rep-count')).toHaveText('10', { timeout: 60_000 });
  await expect(page.getByTestId('form-score')).toHaveText(/^\d+$/);
  const counts = (await spokenTexts(page)).flatMap((text) => /^\d+/.exec(text) ?? []);
  expect(counts).toEqual(['1', '2', '3', '4', '5', '6', '7', '8', '9', '10']);
  expect((await utterances(page)).filter(({ local }) => !local)).toEqual([]);

  await page.getByTestId('stop-set').click();
  await expect(page.getByTestId('summary-amount')).toHaveText('10');
  await expect(page.getByTestId('rep-row')).toHaveCount(10);
  expect(await cameraIsOn()).toBe(false);
  expect(requests).toEqual([]);

  // It arrives last, and moves the rows.
  await expect(page.getByTestId('personal-record')).toBeVisible();
  await page.getByTestId('rep-row').nth(3).click();
  await expect(page.getByTestId('review-figure')).toBeVisible();
  await expect(page.getByTestId('review-acted')).toBeHidden();
  await page.goBack();

  await page.getByTestId('correct-count').click();
  await page.getByTestId('corrected-amount-more').click();
  await page.getByTestId('save-correction').click();
  await expect(page.getByTestId('summary-amount')).toHaveText('11');
  expect(await storedWorkouts(page)).toMatchObject([{ sets: [{ reps: 11, manual: true, formScore: null }] }]);
});
