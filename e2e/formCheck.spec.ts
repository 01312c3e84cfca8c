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
<<<<<<< HEAD

test('a workout whose page is killed comes back in history, where its sets can be deleted', async ({
  page,
}) => {
  const id = '00000000-0000-7000-8000-000000000001';
  const stationId = '00000000-0000-7000-8000-000000000002';
  const steps = [{ exerciseId: 'scapular-pull', variant: 'standard', sets: 3, target: 8, restSeconds: 60 }];
  const createdAt = new Date().toISOString();
  await page.goto('/me');
  await seedStore(page, [
    storedRecord('routines', 'guest', { id, title: 'Rows', order: 'straight', steps, createdAt }),
  ]);

  await page.goto(`/play/${id}?station=${stationId}`);
  await page.getByTestId('manual-done').click();
  await expect(page.getByTestId('up-next')).toContainText('Set 2 of 3');
  await page.getByTestId('skip-rest').click();
  await page.getByTestId('manual-amount-less').click();
  await page.getByTestId('manual-done').click();
  await expect(page.getByTestId('up-next')).toContainText('Set 3 of 3');

  await page.goto('/me');
  await page.getByTestId('history-row').click();
  await expect(page.getByTestId('total-reps')).toHaveText('15');
  expect(await storedWorkouts(page)).toMatchObject([{ title: 'Rows', stationId }]);

  await page.getByTestId('summary-set').first().click();
  await page.getByTestId('delete-set').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('total-reps')).toHaveText('7');
  await page.getByTestId('delete-workout').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('no-workouts')).toBeVisible();
});
=======
>>>>>>> f657310 (Run the player as a state machine that the athlete can change)
