import { randomUUID } from 'node:crypto';
import { saveRun, submitAttempt } from '@ows/core/contract/api/races';
import { createChallenge } from '@ows/core/contract/api/social';
import { createStation } from '@ows/core/contract/api/stations';
import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import axe from 'axe-core';
import { signIn } from './account';
import { REEL_ATTEMPT_ID, seedFinishedRace } from './support/reel';
import { seedStore, storedRecord } from './support/store';
import { expect, test } from './support/test';

test.use({ viewport: { width: 360, height: 640 }, reducedMotion: 'reduce' });

async function seriousProblems(page) {
  await expect(page.getByTestId('loading').filter({ visible: true })).toHaveCount(0);
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run({ resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) =>
      nodes.map(({ html }) => `${id}: ${html.replace(/ (class|style)="[^"]*"/g, '').slice(0, 200)}`),
    );
}

/** Each stop is an address, or a control to press on the screen before. */
async function tour(page, stops) {
  for (const stop of stops) {
    if (stop.startsWith('/')) await page.goto(stop);
    else await page.getByTestId(stop).filter({ visible: true }).last().click();
    await page.getByRole('heading').first().waitFor();
    expect.soft(await seriousProblems(page), stop).toEqual([]);
  }
}

test('no screen has a serious accessibility problem on a small phone', async ({ page }) => {
  test.slow();
  await tour(page, ['/social', 'open-sign-in']);

  const athlete = await signIn(page, 'A name of the full length'.slice(0, 24));
  const [stationId, challengeId, run] = [randomUUID(), randomUUID(), simulatedRun(randomUUID())];
  const attempt = simulatedAttempt(run, { id: randomUUID(), startedAt: new Date().toISOString() });
  const workout = sampleWorkout(new Date().toISOString());
  const station = {
    name: 'Harbour bars',
    type: 'calisthenics',
    lat: -33.9,
    lon: 18.4,
    equipment: ['horizontal_bar', 'rings'],
  };
  const dates = { startsAt: null, endsAt: new Date(Date.now() + 3_600_000).toISOString() };
  await athlete.call(createStation, { body: { id: stationId, ...station } });
  await athlete.call(saveRun, { params: { id: run.id }, body: run });
  await athlete.call(submitAttempt, { params: { id: attempt.id }, body: attempt });
  await athlete.call(createChallenge, {
    params: { id: challengeId },
    body: { runId: run.id, opponentId: null, ...dates },
  });
  await seedStore(page, [storedRecord('workouts', athlete.userId, workout)]);
  await seedFinishedRace(page, 'Harbour loop', ['Bars', 'Steps'], 0);

  await tour(page, [
    ...['/', 'filter-dips', '/station/new', `/station/${stationId}`, 'report-or-edit'],
    ...['/train', 'train-section-workouts', '/routine/build', '/exercise/squat', 'exercise-section-progress'],
    ...['/exercise/own', '/ladder/pull', '/plan/edit', 'save-plan', 'open-plan', '/camera-check'],
    ...['/form-check/squat', 'manual-entry', '/form-check/squat?demo=1', `/summary/${workout.id}`],
    ...['/races', '/run/build', `/run/${run.id}`, `/result/${REEL_ATTEMPT_ID}`, `/reel/${REEL_ATTEMPT_ID}`],
    ...['/social', 'social-challenges', `/challenge/${challengeId}`],
    ...[
      '/me',
      'me-stats',
      'me-achievements',
      'me-profile',
      'open-account',
      '/outbox',
      '/feedback',
      '/credits',
      '/privacy',
    ],
  ]);
});

test.describe(() => {
  test.use({ onboarded: false });

  test('nor has onboarding', async ({ page }) => {
    await tour(page, ['/', 'onboarding-next']);
  });
});
