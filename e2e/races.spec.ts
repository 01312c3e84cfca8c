import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { getLeaderboard, listAttempts, listRuns, saveRun } from '@ows/core/contract/api/races';
import { runLinkPath } from '@ows/core/races/link';
import { SAMPLE_PARK } from '@ows/core/stations/packSample';
import { simulatedAttempt } from '@ows/core/races/simulate';
import { createAccount, fillSignIn, signIn } from './account';
import {
  enterSet,
  finishFromFirstStop,
  LEG_M,
  press,
  runNorth,
  standAt,
  startRace,
  state,
  STRIDE_M,
  twoStopRun,
} from './races';
import { readStore, seedStore, skipOnboarding, storedRecord } from './support/store';
import { expect, test } from './support/test';
import { spokenTexts } from './support/voice';

test.use({ permissions: ['geolocation'] });

test('@acceptance 4: a run built from two stations is in My runs with its distance', async ({ page }) => {
  const ann = await signIn(page, 'Ann');
  const [rig, corner] = SAMPLE_PARK;
  await page.goto('/races');
  await press(page, 'create-run');
  await press(page, 'save-run');
  await expect(page.getByTestId('stops-error')).toContainText('Add at least 2 stops');

  await page.getByTestId('run-name').fill('  Rig & corner <1> ');
  for (const [station, exercise] of [
    [rig!, 'squat'],
    [corner!, 'back-extension'],
  ] as const) {
    await press(page, 'add-stop');
    await press(page, `pick-${station.id}`);
    await press(page, `pick-${exercise}`);
  }
  await expect(page.getByTestId('stop-0-lacks')).toBeHidden();
  await expect(page.getByTestId('stop-1-lacks')).toContainText('Back extension');
  await page.getByTestId('stop-0-target-0').fill('2.5');
  await expect(page.getByTestId('stop-0-target-0-note')).toHaveText('Use a whole number from 1 to 600');
  await page.getByTestId('stop-0-target-0').fill(' 49');
  await press(page, 'stop-0-target-0-more');
  await press(page, 'visibility-shared');
  await press(page, 'save-run');
  await expect(page.getByText('can tell where you were, to about 500 m')).toBeVisible();
  await press(page, 'confirm-yes');

  const distanceM = Math.round(Math.hypot(corner!.northM, corner!.eastM));
  const row = page.getByTestId('races-screen').getByRole('button', { name: 'Rig & corner <1>' });
  await expect(row).toContainText(`2 stops · ${distanceM} m straight-line`);
  await expect
    .poll(async () => (await ann.call(listRuns, { query: { by: 'me' } })).items)
    .toMatchObject([{ title: 'Rig & corner <1>', distanceM, stops: [{ targets: [{ target: 50 }] }, {}] }]);

  await row.click();
  await press(page, 'delete-run');
  await page.getByRole('button', { name: 'Delete', exact: true }).click();
  await expect(page.getByText('No runs yet')).toBeVisible();
  await expect.poll(async () => (await ann.call(listRuns, { query: { by: 'me' } })).items).toEqual([]);
});

test('@acceptance 5: within 30 m of a station the voice announces its exercise', async ({ page }) => {
  const apiCalls: string[] = [];
  page.on('request', (request) => request.resourceType() === 'xhr' && apiCalls.push(request.url()));
  await startRace(page, twoStopRun(), -71);
  await runNorth(page, -71, -31, 0);
  await expect(state(page)).toHaveText('Running');
  expect(await spokenTexts(page)).toEqual(['Go! First stop: Stop 1.']);

  await standAt(page, -29);
  await expect(state(page)).toHaveText('At the station');
  expect((await spokenTexts(page)).at(-1)).toBe('You are at Stop 1. Squat, 10 reps.');
  // The guest opened this run from its link.
  expect(apiCalls).toEqual([]);
});

test('@acceptance 8: a result submitted offline is queued, and ranked once back online', async ({
  page,
  context,
}) => {
  const ann = await signIn(page, 'Ann');
  const run = twoStopRun();
  const params = { id: run.id };
  await ann.call(saveRun, { params, body: run });
  await startRace(page, run);
  await page.evaluate('navigator.serviceWorker.ready');
  await context.setOffline(true);
  await finishFromFirstStop(page);
  const total = await page.getByTestId('total-time').innerText();

  await press(page, 'submit-result');
  await expect(page.getByTestId('submission-queued')).toBeVisible();
  expect((await ann.call(getLeaderboard, { params, query: {} })).items).toEqual([]);

  await context.setOffline(false);
  await expect(page.getByTestId('submitted')).toContainText('Rank 1 on the leaderboard');
  await press(page, 'view-leaderboard');
  const board = page.getByTestId('leaderboard-sheet');
  await expect(board.getByTestId('leaderboard-own')).toHaveText(`1AnnYou · Today · Manual${total}`);
  await press(page, 'hide-manual');
  await expect(board.getByText('No times yet')).toBeVisible();
  await page.goto(`/run/${run.id}`);
  await expect(page.getByTestId('run-locked')).toBeVisible();
});

test('a killed app resumes its race, and the result has the whole track', async ({ page }) => {
  await startRace(page, twoStopRun());
  await enterSet(page);
  await runNorth(page, 0, 40, LEG_M);
  await page.goto('/healthz');
  await page.clock.fastForward(60_000);
  await page.goto('/');

  await expect(state(page)).toHaveText('Running');
  await expect(page.getByTestId('elapsed')).toHaveText(/^1:[2-5]\d$/);
  await expect(page.getByTestId('split-0')).toBeVisible();
  await page.reload();
  await runNorth(page, 40, LEG_M, LEG_M);
  await enterSet(page);
  await expect(page.getByTestId('result-distance')).toHaveText('100 m');
  await expect(page.getByTestId('best-delta')).toHaveText('First finish: your time to beat');

  const [download] = await Promise.all([page.waitForEvent('download'), press(page, 'export-gpx')]);
  const latitudes = readFileSync(await download.path(), 'utf8').match(/(?<=<trkpt lat=")[\d.]+/g);
  expect(new Set(latitudes).size).toBe(1 + LEG_M / STRIDE_M);
});

test('the wait for a set by hand runs from the arrival, through a restart', async ({ page }) => {
  await startRace(page, twoStopRun([{ exerciseId: 'squat', target: 50 }]));
  await expect(state(page)).toHaveText('At the station');
  await page.clock.fastForward(20_000);
  await press(page, 'begin-exercise');
  await expect(page.getByTestId('manual-done')).toHaveText(/Done in (30|[12]\d) s/);
  await expect(page.getByTestId('manual-done')).toBeDisabled();
  await page.clock.fastForward(50_000);
  await page.reload();
  await press(page, 'manual-done');
  await expect(page.getByTestId('split-0')).toContainText('Manual');
});

test('poor GPS offers "I\'m here", and End race asks first', async ({ page }) => {
  await startRace(page, twoStopRun());
  await expect(state(page)).toHaveText('At the station');
  await standAt(page, 0, 80);
  await enterSet(page);
  await expect(state(page)).toHaveText('Running');
  await expect(page.getByTestId('claim-arrival')).toBeHidden();
  await page.clock.fastForward(55_000);
  await press(page, 'claim-arrival');
  await expect(state(page)).toHaveText('At the station');

  await press(page, 'end-race');
  await page.getByRole('button', { name: 'Keep racing' }).click();
  await expect(state(page)).toHaveText('At the station');
  await press(page, 'end-race');
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('aborted')).toBeVisible();
  await expect(page.getByTestId('submit-result')).toBeHidden();
  await page.goto('/me');
  await expect(page.getByText('Park loop')).toBeVisible();
});

test('racing a second run says that the first is open, and ending that keeps the time run', async ({
  page,
}) => {
  const second = { ...twoStopRun(), title: 'Second loop' };
  await startRace(page, twoStopRun(), -200);
  await expect(page.getByTestId('route-position')).toBeVisible();
  await expect(page.getByTestId('race-directions')).toBeVisible();
  await page.clock.fastForward(40_000);
  await page.goto('/healthz');
  await seedStore(page, [storedRecord('runs', 'guest', { ...second, mine: true, uploaded: false })]);
  await page.goto('/');
  await expect(state(page)).toHaveText('Running');
  await press(page, 'back');
  await press(page, 'tab-races');
  await press(page, `run-${second.id}`);
  await press(page, 'race-run');
  await expect(page.getByTestId('other-race-open')).toContainText('still racing Park loop');
  await press(page, 'return-to-race');
  await expect(page.getByTestId('end-race')).toBeVisible();

  await press(page, 'back');
  await press(page, 'race-run');
  await press(page, 'end-other-race');
  await expect(state(page)).toHaveText('Ready');
  await page.goto('/races');
  await page.getByText('Ended early').click();
  await expect(page.getByTestId('result-running')).toHaveText(/^(0:[45]|1:)/);
});

test("a guest's run and result are uploaded by choice, stay private, and come back on a second device", async ({
  page,
  browser,
}) => {
  const ann = await createAccount(page, 'Ann');
  const run = { ...twoStopRun(), visibility: 'private', mine: true, uploaded: false } as const;
  const { track, ...attempt } = simulatedAttempt(run, { id: randomUUID() });
  const trackFile = `races/${attempt.id}/track.json`;
  await page.goto('/healthz');
  await seedStore(page, [
    storedRecord('runs', 'guest', run),
    storedRecord('attempts', 'guest', { ...attempt, uploaded: false, refusal: null }),
  ]);
  await seedStore(page, [[trackFile, JSON.stringify({ format: 1, track })]], 'ows-files');
  await page.goto(`/result/${attempt.id}`);
  await press(page, 'submit-result');
  await fillSignIn(page, ann);
  await press(page, 'upload');
  await expect
    .poll(async () => (await ann.call(listAttempts, { query: {} })).items)
    .toEqual([{ id: attempt.id }]);
  expect((await ann.call(getLeaderboard, { params: { id: run.id }, query: {} })).items).toEqual([]);

  const device = await browser.newContext();
  await skipOnboarding(device);
  const second = await device.newPage();
  await signIn(second, ann);
  await second.goto('/races');
  await expect(second.getByTestId(`run-${run.id}`)).toContainText('Private');
  await expect(second.getByTestId(`result-${attempt.id}`)).toBeVisible();
  expect(JSON.parse((await readStore(second, 'ows-files'))[trackFile] as string).track).toEqual(track);
  await device.close();
});

test.describe('on a fresh install', () => {
  test.use({ onboarded: false });

  test("a run's link survives onboarding, and a reload in it", async ({ page }) => {
    await page.goto(runLinkPath({ ...twoStopRun(), title: '<b>"ריצה"</b> 💪' }));
    await press(page, 'onboarding-next');
    await page.reload();
    await press(page, 'continue-as-guest');
    await expect(page.getByTestId('run-title')).toHaveText('<b>"ריצה"</b> 💪');
    await press(page, 'race-run');
    await expect(state(page)).toHaveText('Ready');
  });
});
