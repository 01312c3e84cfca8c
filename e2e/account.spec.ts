import { createInvite, getProfile, signOut } from '@ows/core/contract/api/accounts';
import { listWorkoutChanges } from '@ows/core/contract/api/history';
import { sampleWorkout } from '../backend/testing/samples';
import { accountOf, createAccount, fillSignIn, signIn } from './account';
import { readStore, seedStore, skipOnboarding, storedRecord } from './support/store';
import { expect, test } from './support/test';

const storedKeys = async (page, prefix) =>
  Object.keys(await readStore(page)).filter((key) => key.startsWith(prefix));
const onServer = async (account) =>
  (await account.call(listWorkoutChanges, { query: {} })).workouts.map(({ id }) => id);

async function seedWorkout(page, owner = 'guest') {
  const workout = sampleWorkout();
  await page.goto('/healthz');
  await seedStore(page, [storedRecord('workouts', owner, workout)]);
  return workout;
}

test('a guest makes no API call on any tab', async ({ page, context }) => {
  const { paths } = await (await page.request.get('/openapi.json')).json();
  const routes = Object.keys(paths).map((path) => new RegExp(`^${path.replace(/{\w+}/g, '[^/]+')}$`));
  const isCall = (request) => routes.some((route) => route.test(new URL(request.url()).pathname));
  const calls = [];
  context.on('request', (request) =>
    request.resourceType() === 'xhr' || isCall(request) ? calls.push(request.url()) : null,
  );

  await seedWorkout(page);
  await page.goto('/');
  await page.getByTestId('map-screen').waitFor();
  await page.getByTestId('place-search').fill('Berlin');
  await page.getByText('Germany').first().click();
  for (const tab of ['train', 'races', 'social', 'me']) {
    await page.getByTestId(`tab-${tab}`).click();
    await page.getByTestId(`${tab}-screen`).waitFor();
  }
  await context.setOffline(true);
  await context.setOffline(false);
  await page.waitForTimeout(1000);
  expect(calls).toEqual([]);

  // The same watch does see a signed-in athlete's calls.
  await signIn(page);
  await page.goto('/');
  await expect.poll(() => calls.length).toBeGreaterThan(0);
});

test('signing up returns to where the athlete was, and uploads only when asked', async ({
  page,
  browser,
}) => {
  const workout = await seedWorkout(page);
  const credentials = { email: `${workout.id}@example.org`, password: 'correct horse' };
  await page.goto('/social');
  await page.getByTestId('open-sign-in').click();
  await fillSignIn(page, credentials);
  await expect(page.getByTestId('password-note')).toHaveText('The email or the password is wrong.');

  await page.getByTestId('mode-signUp').click();
  await page.getByTestId('submit').click();
  await expect(page.getByTestId('display-name-note')).toHaveText('Use at least 2 characters');
  await page.getByTestId('display-name').fill('Ann');
  await page.getByTestId('submit').click();
  await expect(page.getByTestId('offer-workouts')).toContainText('1 workout');
  await expect(page.getByTestId('backup-switch')).not.toBeChecked();
  await page.getByTestId('not-now').click();
  await expect(page).toHaveURL('/social');
  await expect(page.getByTestId('sign-in-prompt')).toHaveCount(0);

  const ann = await accountOf(page);
  expect(await onServer(ann)).toEqual([]);
  await page.goto('/account');
  await page.getByTestId('open-upload').click();
  await page.getByTestId('upload').click();
  await expect.poll(() => onServer(ann)).toEqual([workout.id]);

  const secondDevice = await browser.newContext();
  await skipOnboarding(secondDevice);
  const second = await secondDevice.newPage();
  await second.goto('/account/sign-in');
  await fillSignIn(second, credentials);
  await expect.poll(() => storedKeys(second, 'workouts/')).toEqual([`workouts/${ann.userId}/${workout.id}`]);
  await secondDevice.close();
});

test('an app killed during an upload loses and duplicates nothing', async ({ page, context }) => {
  const ann = await signIn(page);
  const workout = await seedWorkout(page, ann.userId);
  // The server takes the upload, and its reply never arrives.
  await page.route('**/sync', async (route) => {
    const response = await route.fetch();
    if (route.request().postDataJSON().records.length === 0) await route.fulfill({ response });
  });
  await page.goto('/account');
  await page.getByTestId('open-upload').click();
  await page.getByTestId('upload').click();
  await page.getByTestId('open-outbox').click();
  await expect(page.getByTestId('outbox-changes')).toContainText('1 change waits');
  await expect.poll(() => onServer(ann)).toEqual([workout.id]);
  await page.close();

  const reopened = await context.newPage();
  const repeated = reopened.waitForResponse((response) => response.url().endsWith('/sync'));
  await reopened.goto('/outbox');
  await repeated;
  await expect(reopened.getByTestId('empty')).toContainText('Nothing is waiting');
  expect(await onServer(ann)).toEqual([workout.id]);
  expect(await storedKeys(reopened, 'workouts/')).toHaveLength(1);
});

test('a revoked token signs the athlete out and keeps their data', async ({ page }) => {
  const ann = await signIn(page);
  await seedWorkout(page, ann.userId);
  await ann.call(signOut);
  await page.goto('/account');
  await expect(page.getByTestId('toast')).toContainText('You were signed out');
  await expect(page.getByTestId('continue-as-guest')).toBeVisible();
  expect([await storedKeys(page, 'session'), (await storedKeys(page, 'workouts/')).length]).toEqual([[], 1]);
});

test('an invite link makes an account, which gets an email, and signing out revokes its token', async ({
  page,
}) => {
  const { url } = await (await createAccount(page, 'Sam')).call(createInvite);
  await page.goto(new URL(url).pathname);
  await expect(page.getByText('Sam invited you')).toBeVisible();
  await page.getByTestId('display-name').fill('Bo');
  await page.getByTestId('submit').click();
  await expect(page.getByTestId('toast')).toContainText('Signed in as Bo');

  const bo = await accountOf(page);
  const email = `${bo.userId}@example.org`;
  await page.goto('/account');
  await page.getByTestId('edit-credentials').click();
  await fillSignIn(page, { email, password: 'correct horse' });
  await expect(page.getByTestId('edit-credentials')).toContainText(email);
  await page.getByTestId('edit-credentials').click();
  await page.getByTestId('email').fill(`new-${email}`);
  await page.getByTestId('currentPassword').fill('correct horse');
  await page.getByTestId('submit').click();
  await expect(page.getByTestId('edit-credentials')).toContainText(`new-${email}`);
  await page.getByTestId('display-name').fill(' Bodil ');
  await page.getByTestId('submit').click();
  await expect(page.getByTestId('submit')).toHaveCount(0);
  expect((await bo.call(getProfile)).displayName).toBe('Bodil');
  await page.getByTestId('sign-out').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('sign-in-prompt')).toBeVisible();
  await expect.poll(() => bo.call(getProfile).catch(String)).toContain('401');

  await page.goto(new URL(url).pathname);
  await expect(page.getByTestId('invite-screen')).toContainText('already used');
  await expect(page.getByTestId('display-name')).toHaveCount(0);
});
