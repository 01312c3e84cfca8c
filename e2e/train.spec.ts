import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import type { Page } from '@playwright/test';
import { seedStore, storedRecord } from './support/store';
import { expect, test } from './support/test';

function pullUps(daysAgo: number, ...sets: [reps: number, weightKg: number][]) {
  const startedAt = new Date(Date.now() - daysAgo * 86_400_000).toISOString();
  const done = sets.map(([reps, weightKg]) => ({ exerciseId: 'pull-up' as const, reps, weightKg }));
  return storedRecord('workouts', 'guest', sampleWorkout(startedAt, done));
}

const drawing = (page: Page) => page.getByTestId('exercise-screen').getByTestId('figure').first().innerHTML();

test('the library is searched and filtered, and a card starts a set in one tap', async ({ page }) => {
  await page.goto('/train');
  const cards = page.locator('[data-testid^="start-"]');
  await expect(page.getByTestId('exercise-squat').getByTestId('figure')).toBeVisible();

  await page.getByTestId('exercise-search').fill('chinups');
  await expect(cards).toHaveCount(1);
  await expect(page.getByTestId('exercise-pull-up')).toContainText('Chin-up');
  await page.getByTestId('filter-no-equipment').click();
  await expect(page.getByText('No exercise matches')).toBeVisible();

  await page.getByTestId('clear-filters').click();
  await page.getByTestId('start-squat').dblclick();
  await expect(page).toHaveURL(/\/form-check\/squat$/);
  await page.goBack();
  await expect(page).toHaveURL(/\/train$/);
});

test('an exercise page builds on last time and keeps records by variant and weight', async ({ page }) => {
  await page.goto('/train');
  await seedStore(page, [pullUps(9, [5, 0], [3, 10]), pullUps(1, [7, 0], [6, 0])]);
  await page.goto('/exercise/pull-up');
  await expect(page.getByTestId('last-time')).toHaveText('Last time · Yesterday7 reps6 reps');
  await expect(page.getByTestId('start-set')).toContainText('8 reps');

  await page.getByTestId('exercise-section-progress').click();
  await expect(page.getByTestId('record-0')).toContainText('7 reps');
  await expect(page.getByTestId('record-10')).toContainText('3 reps');
  await expect(page.getByTestId('progress-chart')).toHaveAttribute('aria-label', / 3, .* 7$/);
  await expect(page.getByTestId('load-chart')).toHaveAttribute('aria-label', / 10, .* 0$/);
  await expect(page.getByTestId('load-chart').getByText('10', { exact: true })).toBeVisible();

  await page.getByTestId('variant-chin-up').click();
  await expect(page.getByText('No sets yet')).toBeVisible();
  await page.getByTestId('max-set').click();
  await page.getByTestId('target-more').click();
  await page.getByTestId('weight-less').click();
  await page.getByTestId('variant-standard').click();
  await expect(page.getByTestId('start-set')).toContainText('8 reps −2.5');
  await page.getByTestId('variant-chin-up').click();
  await page.getByTestId('start-set').click();
  await expect(page).toHaveURL(/\/form-check\/pull-up\?variant=chin-up&target=5&weightKg=-2.5$/);
});

test('an athlete who cannot do one yet is placed on the rung below', async ({ page }) => {
  await page.goto('/exercise/pull-up');
  await page.getByTestId('not-yet').click();
  await expect(page.getByTestId('start-set')).toContainText('Negative pull-up · 2 reps');
  await page.goto('/ladder/pull');
  await expect(page.getByTestId('rung-pull-up/negative')).toContainText('You are here');
  await expect(page.getByTestId('rung-muscle-up')).toContainText('Needs Pull-up (10 reps)');
});

test("the athlete's own exercise is counted by hand, and its sets outlive it", async ({ page }) => {
  const name = 'Log/Tyre 50% <b>$t(back)?';
  await page.goto('/train');
  await page.getByTestId('add-own').click();
  await page.getByTestId('own-name').fill('push up');
  await page.getByTestId('save-own').click();
  await expect(page.getByTestId('own-name-note')).toHaveText('Push-up is already in your library.');
  await page.getByTestId('own-name').fill(name);
  await page.getByTestId('save-own').dblclick();
  await expect(page.getByRole('heading', { name })).toBeVisible();

  const address = page.url();
  await page.getByTestId('max-set').click();
  await page.getByTestId('start-set').click();
  await page.getByTestId('manual-done').click();
  await expect(page).toHaveURL(/\/summary\//);
  await page.goto(address);
  await expect(page.getByTestId('start-set')).toContainText('6 reps');
  await page.getByTestId('delete-own').click();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page).not.toHaveURL(address);
  await page.goto('/me');
  await expect(page.getByText(name).first()).toBeVisible();
});

test('the figure moves, unless motion is reduced', async ({ page }) => {
  await page.goto('/exercise/squat');
  const first = await drawing(page);
  await expect.poll(() => drawing(page)).not.toBe(first);

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await expect(page.getByTestId('pause-figure')).toBeHidden();
  const still = await drawing(page);
  await page.waitForTimeout(300);
  expect(await drawing(page)).toBe(still);
});

test("the athlete's level is kept and puts its workouts first", async ({ page }) => {
  await page.goto('/train');
  await page.getByTestId('level').click();
  await page.getByTestId('level-advanced').click();
  await page.getByTestId('train-section-workouts').click();
  await expect(page.getByTestId('routine-list').locator('[data-testid^="routine-"]').first()).toContainText(
    'Advanced',
  );
  await page.reload();
  await expect(page.getByTestId('level')).toContainText('Advanced');
});

test('a free workout is built, edited, started and deleted', async ({ page }) => {
  await page.goto('/train');
  await page.getByTestId('train-section-workouts').click();
  await page.getByTestId('build-workout').click();
  await page.getByTestId('save-routine').click();
  await expect(page.getByTestId('routine-title-note')).toHaveText('Use at least 2 characters');
  await expect(page.getByTestId('steps-error')).toContainText('Add at least one exercise');

  const title = '<b>Mo & "Di"</b> $t(back) 💪';
  await page.getByTestId('routine-title').fill(` ${title} `);
  for (const key of ['squat', 'plank']) {
    await page.getByTestId('add-exercise-0').click();
    await page.getByTestId(`pick-${key}`).click();
  }
  await page.getByTestId('save-routine').click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();

  const address = page.url();
  await page.getByTestId('edit-routine').click();
  await page.getByTestId('builder-step-0-1').click();
  await page.getByTestId('max-set').click();
  await page.getByTestId('position-less').click();
  await page.getByTestId('step-done').click();
  await page.getByTestId('save-routine').click();
  await expect(page).toHaveURL(address);
  await page.reload();
  await expect(page.getByTestId('step-0-0')).toContainText('Plank3 × Max · 60 s rest');

  await page.getByTestId('start-workout').click();
  await expect(page).toHaveURL(address.replace('/routine/', '/play/'));

  await page.goto(address);
  await page.getByTestId('delete-routine').click();
  await expect(page.getByText(`Delete ${title}?`)).toBeVisible();
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page).not.toHaveURL(address);
  await page.goto(address);
  await expect(page.getByText('There is no such workout')).toBeVisible();
});
