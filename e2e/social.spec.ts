import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { createInvite } from '@ows/core/contract/api/accounts';
import { saveRun } from '@ows/core/contract/api/races';
import { createChallenge, listFriends } from '@ows/core/contract/api/social';
import { type Account, createAccount, fillSignIn, signIn } from './account';
import { enterSet, LEG_M, runNorth, startRace, twoStopRun } from './races';
import { skipOnboarding } from './support/store';
import { test as base, expect } from './support/test';

const test = base.extend<{ otherPage: Page }>({
  otherPage: async ({ browser }, use) => {
    const context = await browser.newContext();
    await skipOnboarding(context);
    await use(await context.newPage());
    await context.close();
  },
});

const shown = (page: Page, testId: string) => page.getByTestId(testId).filter({ visible: true });

async function press(page: Page, ...testIds: string[]) {
  for (const testId of testIds) await shown(page, testId).click();
}

function shareRun(owner: Account) {
  const body = twoStopRun();
  return owner.call(saveRun, { params: { id: body.id }, body });
}

async function finishAndSubmit(page: Page) {
  await enterSet(page);
  await press(page, 'submit-result');
  await expect(page.getByTestId('submitted')).toBeVisible();
}

test('@acceptance 9: A challenges a friend B, who finishes faster and is shown as the winner', async ({
  page: annPage,
  otherPage: bobPage,
}) => {
  const [, bob] = await Promise.all([signIn(annPage, 'Ann'), signIn(bobPage, 'Bob')]);
  const run = await shareRun(bob);
  await Promise.all([annPage.goto('/social'), bobPage.goto('/social')]);

  await press(annPage, 'add-friend');
  await annPage.getByTestId('code-field').fill('0000-0000');
  await press(annPage, 'send-request');
  await expect(annPage.getByTestId('code-field-note')).toContainText('Nobody has this code');
  await annPage
    .getByTestId('code-field')
    .fill((await bobPage.getByTestId('friend-code').innerText()).toLowerCase());
  await press(annPage, 'send-request');
  await expect(shown(annPage, 'contact-outgoing')).toContainText('Bob');
  await press(bobPage, 'social-challenges', 'social-friends', 'accept-friend');
  await expect(shown(bobPage, 'contact-friend')).toContainText('Ann');

  await press(
    annPage,
    'social-challenges',
    'social-friends',
    'contact-friend',
    'challenge-friend',
    'send-challenge',
  );
  await expect(annPage.getByTestId('challenge-status')).toHaveText('Waiting for Bob');
  await press(bobPage, 'social-challenges');
  await bobPage.getByRole('button', { name: 'You vs Ann' }).click();
  await press(bobPage, 'accept-challenge');
  await expect(bobPage.getByTestId('challenge-status')).toHaveText('Active');

  const challengeUrl = bobPage.url();
  await Promise.all(
    [annPage, bobPage].map(async (page) => {
      await page.context().grantPermissions(['geolocation']);
      await startRace(page, run);
      await enterSet(page);
      await runNorth(page, 0, LEG_M, LEG_M);
    }),
  );
  await finishAndSubmit(bobPage);
  await annPage.clock.fastForward(60_000);
  await finishAndSubmit(annPage);
  await Promise.all([annPage.goto(challengeUrl), bobPage.goto(challengeUrl)]);
  await expect(annPage.getByTestId('challenge-status')).toHaveText('Completed: Bob won');
  await expect(bobPage.getByTestId('challenge-status')).toHaveText('Completed: you won');
  await expect(annPage.getByTestId('standing')).toHaveText([/Bob.*Rank 1/, /Ann.*Rank 2/]);

  await annPage.goto('/social?section=leaderboards');
  await press(annPage, 'leaderboard-among-friends');
  await expect(annPage.getByTestId('leaderboard-own')).toHaveText(/^2Ann/);
});

test('a QR code on one screen is scanned by the other with no outside request, and its sender can be blocked', async ({
  page,
  otherPage,
  baseURL,
}) => {
  await Promise.all([signIn(page, 'Ann'), signIn(otherPage, 'Bob')]);
  await otherPage.goto('/social');
  await press(otherPage, 'show-qr');
  const picture = (await otherPage.getByTestId('qr-code').screenshot({ animations: 'disabled' })).toString(
    'base64',
  );

  await page.addInitScript((png) => {
    navigator.mediaDevices.enumerateDevices = async () => [{ kind: 'videoinput' }];
    navigator.mediaDevices.getUserMedia = async () => {
      const image = await createImageBitmap(
        new Blob([Uint8Array.from(atob(png), (byte) => byte.charCodeAt(0))]),
      );
      const canvas = Object.assign(document.createElement('canvas'), { width: 640, height: 480 });
      setInterval(() => canvas.getContext('2d').drawImage(image, 170, 90, 300, 300), 50);
      return (globalThis.cameraStream = canvas.captureStream());
    };
  }, picture);
  const outside: string[] = [];
  page.on(
    'request',
    (request) => new URL(request.url()).origin !== new URL(baseURL).origin && outside.push(request.url()),
  );
  await page.goto('/friend/new');
  await press(page, 'scan-code');
  await expect(shown(page, 'contact-outgoing')).toContainText('Bob');
  await expect.poll(() => page.evaluate('cameraStream.active')).toBe(false);
  expect(outside).toEqual([]);

  await otherPage.reload();
  await press(otherPage, 'contact-incoming', 'block-contact', 'confirm-yes');
  await expect(shown(otherPage, 'contact-blocked')).toContainText('Ann');
});

test("a guest is asked to sign in, keeps a friend's link through it, and joins a community challenge", async ({
  page,
}) => {
  const [ann, bob] = [await createAccount(page, 'Ann'), await createAccount(page, '<b>Bob</b> 💪')];
  const id = randomUUID();
  const endsAt = new Date(Date.now() + 3_600_000).toISOString();
  await bob.call(createChallenge, {
    params: { id },
    body: { runId: (await shareRun(bob)).id, opponentId: null, startsAt: null, endsAt },
  });
  await page.goto('/social');
  await expect(page.getByTestId('sign-in-prompt')).toBeVisible();

  await page.goto(`/friend/${(await bob.call(listFriends)).code}`);
  await press(page, 'open-sign-in');
  await fillSignIn(page, ann);
  await press(page, 'send-request');
  await expect(shown(page, 'contact-outgoing')).toContainText('<b>Bob</b> 💪');

  await press(page, 'social-challenges', `challenge-${id}`, 'join-challenge');
  await expect(page.getByTestId('standing')).toHaveCount(2);
  await press(page, 'leave-challenge', 'confirm-yes');
  await expect(page.getByTestId('standing')).toHaveCount(1);
});

test.describe('on a fresh install', () => {
  test.use({ onboarded: false });

  test("a friend's link survives onboarding with a sign-in", async ({ page }) => {
    const [ann, bob] = [await createAccount(page, 'Ann'), await createAccount(page, 'Bob')];
    await page.goto(`/friend/${(await bob.call(listFriends)).code}`);
    await press(page, 'onboarding-next', 'onboarding-next', 'onboarding-next');
    await press(page, 'skip-location', 'onboarding-sign-in');
    await fillSignIn(page, ann);
    await press(page, 'send-request');
    await expect(shown(page, 'contact-outgoing')).toContainText('Bob');
  });

  test('an invite link survives onboarding, and makes a friend', async ({ page }) => {
    const bob = await createAccount(page, 'Bob');
    await page.goto(new URL((await bob.call(createInvite)).url).pathname);
    await press(page, 'continue-as-guest');
    await page.getByTestId('display-name').fill('Ann');
    await press(page, 'submit', 'tab-social');
    await expect(shown(page, 'contact-friend')).toContainText('Bob');
  });
});
