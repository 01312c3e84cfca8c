import { randomUUID } from 'node:crypto';
import { deleteMe, signOut } from '@ows/core/contract/api/accounts';
import { deleteRun, listRuns, saveRun } from '@ows/core/contract/api/races';
import { createChallenge } from '@ows/core/contract/api/social';
import { runLinkPath } from '@ows/core/races/link';
import { simulatedAttempt } from '@ows/core/races/simulate';
import { createAccount, fillSignIn, signIn } from './account';
import { press, twoStopRun } from './races';
import { readStore, seedStore, storedRecord } from './support/store';
import { expect, test } from './support/test';

const squats = (target) => [{ exerciseId: 'squat', target }];
const save = (owner, run) => owner.call(saveRun, { params: { id: run.id }, body: run });
const shown = (page, testId) => page.getByTestId(testId).filter({ visible: true });

/** Resolves to the path of its screen. */
async function seedResult(page, owner, run, how = {}) {
  const { track, ...attempt } = simulatedAttempt(run, { id: randomUUID(), ...how });
  await seedStore(page, [
    storedRecord('attempts', owner.userId, { ...attempt, uploaded: false, refusal: null }),
  ]);
  await seedStore(
    page,
    [[`races/${attempt.id}/track.json`, JSON.stringify({ format: 1, track })]],
    'ows-files',
  );
  return `/result/${attempt.id}`;
}

test('a result names its challenge, and says where it stands as that changes', async ({ page }) => {
  const [ann, bob] = [await signIn(page, 'Ann'), await createAccount(page, 'Bob')];
  const run = await save(bob, twoStopRun());
  const endsAt = new Date(Date.now() + 3_600_000).toISOString();
  const { startsAt: startedAt } = await ann.call(createChallenge, {
    params: { id: randomUUID() },
    body: { runId: run.id, opponentId: null, startsAt: null, endsAt },
  });
  const fast = await seedResult(page, ann, run, { metresPerSecond: 4, startedAt });
  const [slow, unsent] = [await seedResult(page, ann, run), await seedResult(page, ann, run)];

  await page.goto(fast);
  await expect(page.getByTestId('open-challenge')).toContainText('A community challenge by Ann');
  await press(page, 'submit-result');
  await expect(page.getByTestId('submitted')).toContainText('Rank 1 on the leaderboard');
  await page.goto(slow);
  await press(page, 'submit-result');
  await expect(page.getByTestId('submitted')).toContainText('The leaderboard keeps your best, 0:57');

  await bob.call(deleteRun, { params: run });
  await page.reload();
  await expect(page.getByTestId('submitted')).toContainText('its run has been deleted');
  await page.goto(unsent);
  await expect(page.getByTestId('run-gone')).toBeVisible();
  await expect(page.getByTestId('submit-result')).toBeHidden();
});

test('submitting on a private run asks first, and with an expired session waits for a sign-in', async ({
  page,
}) => {
  const ann = await signIn(page, 'Ann');
  const run = { ...twoStopRun(), visibility: 'private', mine: true, uploaded: false };
  await seedStore(page, [storedRecord('runs', ann.userId, run)]);
  await page.goto(await seedResult(page, ann, run));
  await press(page, 'submit-result');
  await expect(page.getByText('This uploads the run and your GPS track')).toBeVisible();
  await page.getByRole('button', { name: 'Cancel' }).click();
  await press(page, 'submit-result');
  expect((await ann.call(listRuns, { query: { by: 'me' } })).items).toEqual([]);

  await ann.call(signOut);
  await press(page, 'confirm-yes');
  await expect(page.getByTestId('submission-queued')).toContainText('Sign in to send');
  await press(page, 'open-sign-in');
  await fillSignIn(page, ann);
  await expect(page.getByTestId('submitted')).toContainText('Rank 1');
});

test('a run edited on another device is raced as it is now', async ({ page }) => {
  const ann = await signIn(page, 'Ann');
  const run = await save(ann, twoStopRun());
  await page.goto('/races');
  await expect(page.getByTestId(`run-${run.id}`)).toBeVisible();
  await save(ann, { ...twoStopRun(squats(25)), id: run.id });
  await press(page, `run-${run.id}`);
  await expect(shown(page, 'stop-0')).toContainText('25 reps');
  await press(page, 'race-run');
  await expect(page.getByTestId('stop-guide')).toContainText('25 reps');
});

test("an older link never replaces a newer copy, and a deleted athlete's run leaves every list", async ({
  page,
}) => {
  const bob = await createAccount(page, 'Bob');
  const old = twoStopRun();
  const edited = { ...twoStopRun(squats(25)), id: old.id };
  await save(bob, { ...twoStopRun(squats(40)), id: old.id });
  for (const [link, target] of [
    [runLinkPath(old, 1000), 10],
    [runLinkPath(edited, 2000), 25],
    [runLinkPath(old, 1000), 25],
  ]) {
    await page.goto(link);
    await press(page, 'race-run');
    await expect(page.getByTestId('stop-guide')).toContainText(`${target} reps`);
  }
  await signIn(page, 'Ann');
  await page.goto(runLinkPath(old, 1000));
  await press(page, 'race-run');
  await expect(page.getByTestId('stop-guide')).toContainText('40 reps');

  await bob.call(deleteMe);
  await page.goto('/races?list=shared');
  await expect(page.getByText('Nothing shared with you yet')).toBeVisible();
  expect(JSON.stringify(await readStore(page))).not.toContain(bob.userId);
  for (const path of ['/social?section=leaderboards', '/challenge/new']) {
    await page.goto(path);
    await expect(page.getByText('No shared runs yet')).toBeVisible();
  }
  await page.goto(runLinkPath(old, 1000));
  await expect(page.getByTestId('run-withdrawn')).toBeVisible();
  await expect(page.getByTestId('challenge-on-run')).toBeHidden();
});
