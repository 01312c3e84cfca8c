import { samplePlan, simulate } from '@ows/core/plans/simulate';
import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { readStore, seedStore, storedRecord } from './support/store';
import { expect, test } from './support/test';

test.use({ timezoneId: 'UTC' });

test('a plan is made from Train, which then opens on its baseline test', async ({ page }) => {
  await page.clock.setSystemTime('2027-01-04T09:00:00Z');
  await page.goto('/train');
  await expect(page.getByTestId('exercise-squat')).toBeVisible();
  await page.getByTestId('make-plan').click();

  await page.getByTestId('goal-first-dip').click();
  await expect(page.getByTestId('plan-problem')).toContainText('Parallel bars');
  await page.getByTestId('piece-parallel_bars').click();
  await page.getByTestId('days-a-week-2').click();
  await page.getByTestId('weekday-0').click();
  await expect(page.getByTestId('save-plan')).toBeDisabled();
  await page.getByTestId('weekday-5').click();
  await page.getByTestId('save-plan').dblclick();

  await expect(page.getByTestId('plan-today')).toHaveText('Baseline test');
  expect(Object.keys(await readStore(page)).filter((key) => key.startsWith('plans/'))).toHaveLength(1);
  await page.reload();
  await expect(page.getByTestId('plan-day-Thu')).toHaveAttribute('aria-label', 'Thursday: Whole body');

  await page.getByTestId('open-plan').click();
  await page.getByTestId('end-plan').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('make-plan')).toBeVisible();
});

test("a missed day moves to today, and fits another station's working equipment", async ({ page }) => {
  const plan = samplePlan({ goal: 'ten-pull-ups', level: 'intermediate' });
  const history = simulate(plan, { strength: 3, strengths: { pull: 5.3, push: 4.4 }, gain: 0.03 }, 14).map(
    ({ saved: { startedAt, sets, planDay } }) =>
      sampleWorkout(
        startedAt,
        sets.map(({ id: _, ...set }) => set),
        { planDay, utcOffsetMinutes: 0 },
      ),
  );
  const spot = {
    ...{ id: '01900000-0000-7000-8000-000000000002', name: 'River bars', type: 'calisthenics' },
    ...{ lat: 52.52, lon: 13.4, equipment: ['horizontal_bar', 'pull_down'], broken: ['horizontal_bar'] },
    ...{ status: 'active', origin: 'private', createdBy: null, confirmedBy: null, source: null },
    updatedAt: plan.createdAt,
  };
  await page.clock.setSystemTime('2027-01-19T09:00:00Z');
  await page.goto('/train');
  await seedStore(page, [
    storedRecord('plans', 'guest', plan),
    storedRecord('spots', 'guest', spot),
    ...history.map((workout) => storedRecord('workouts', 'guest', workout)),
  ]);
  await page.reload();
  await expect(page.getByTestId('plan-facts')).toContainText('Moved from Monday');
  await expect(page.getByTestId('plan-week')).toHaveText('Week 3 of 5 · 2 weeks in a row');
  await expect(page.getByTestId('plan-lines')).toContainText(/^Pull-up4 × \d+ reps/);

  await page.goto(`/station/${spot.id}`);
  const here = page.getByTestId('plan-at-station');
  await expect(here.getByTestId('plan-adapted')).toBeVisible();
  await expect(here.getByTestId('plan-lines')).toContainText(/^[^×]*pull-down/i);
});
