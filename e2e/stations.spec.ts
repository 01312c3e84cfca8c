import { randomUUID } from 'node:crypto';
import { listPhotos, photoFile } from '@ows/core/contract/api/photos';
import { urlOf } from '@ows/core/contract/api/endpoint';
import { confirmEdit, getStation, reportStation } from '@ows/core/contract/api/stations';
import { offsetBy } from '@ows/core/stations/geo';
import { SAMPLE_PARK } from '@ows/core/stations/packSample';
import sharp from 'sharp';
import { createAccount, fillSignIn, signIn } from './account';
import { addStation, pinNamed, standAt } from './stations/fixtures';
import { seedStore, storedRecord } from './support/store';
import { expect, test } from './support/test';

/** Taken with the phone on its side, and tagged with where. */
const phonePhoto = (background) =>
  sharp({ create: { width: 1800, height: 1200, channels: 3, background } })
    .withExif({ IFD0: { Make: 'TellTale' }, IFD3: { GPSLatitudeRef: 'N', GPSLatitude: '51/1 30/1 0/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();

async function choosePhoto(page, buffer) {
  const choosing = page.waitForEvent('filechooser');
  await page.getByTestId('photo-from-library').click();
  await (await choosing).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

async function reopenOffline(page) {
  await page.context().setOffline(true);
  await page.reload();
}

const cachedForOffline = (page) =>
  expect
    .poll(() =>
      page.evaluate(async () => (await caches.match('/generated/stations.bin', { ignoreVary: true }))?.ok),
    )
    .toBe(true);

test('@acceptance 12: with the network off, the Map shows the offline banner and cached pins', async ({
  page,
}) => {
  const here = { lat: 64.14, lon: -21.9 };
  await addStation(page, { name: 'Harbour bars', ...offsetBy(here, 400, -300) });
  await standAt(page, here);
  await signIn(page);
  await page.goto('/');
  await expect(pinNamed(page, 'Harbour bars')).toBeVisible();
  await cachedForOffline(page);

  await reopenOffline(page);
  await expect(page.getByTestId('offline-banner')).toBeVisible();
  await expect(pinNamed(page, 'Harbour bars')).toBeVisible();
  await expect(page.getByTestId('station-list')).toContainText('Harbour bars');
  await expect(page.getByTestId('station-list')).toContainText('Main rig (sample)');
});

test('a station shows its equipment, workouts, visits and bests, and starts the player', async ({ page }) => {
  const stationId = SAMPLE_PARK[0].id;
  const visit = (at, reps, where = stationId) => {
    const id = randomUUID();
    const set = {
      id: randomUUID(),
      workoutId: id,
      exerciseId: 'pull-up',
      variant: 'standard',
      reps,
      holdSeconds: 0,
      formScore: 90,
      manual: false,
      weightKg: 0,
      repLog: [],
      holdFaults: [],
      notJudged: [],
    };
    return storedRecord('workouts', 'guest', {
      id,
      userId: null,
      startedAt: at,
      endedAt: at,
      source: 'free',
      syncedToHealth: false,
      title: null,
      stationId: where,
      distanceM: 0,
      sets: [set],
    });
  };
  await page.goto('/healthz');
  await seedStore(page, [
    visit('2025-05-01T12:00:00Z', 9),
    visit('2025-05-03T12:00:00Z', 7),
    visit('2025-05-04T12:00:00Z', 20, null),
  ]);
  await page.goto(`/station/${stationId}`);
  await expect(page.getByTestId('station-drawings')).toBeVisible();
  await expect(page.getByTestId('station-standing')).toHaveText(/Sample/);
  await expect(page.getByTestId('visit-count')).toHaveText('2');
  await expect(page.getByTestId('movement-pull-up')).toContainText('Best here: 9 reps');

  await page.getByTestId('all-workouts').click();
  await expect(page.getByText(/missing: .* replaces /).first()).toBeVisible();
  await page.getByTestId('equipment-parallel_bars').click();
  await expect(page.getByTestId('equipment-sheet').getByTestId('movement-dip')).toBeVisible();
  await page.getByTestId('movement-dip').click();
  await page.getByTestId('start-set').click();
  await page.getByTestId('manual-entry').click();
  await page.getByTestId('manual-amount').fill('6');
  await page.getByTestId('manual-done').click();
  await page.getByTestId('summary-done').click();
  await page.getByTestId('exercise-screen').getByTestId('back').click();
  await page.getByTestId('equipment-sheet-close').click();
  await expect(page.getByTestId('visit-count')).toHaveText('3');
  await expect(page.getByTestId('station-screen').getByTestId('movement-dip')).toContainText(
    'Best here: 6 reps',
  );

  await page.getByTestId('start-workout').click();
  await expect(page).toHaveURL(new RegExp(`/play/[\\w-]+\\?station=${stationId}`));
});

test("a guest's private spot is shared after signing in, and waits for a second athlete", async ({
  page,
}) => {
  const account = await createAccount(page);
  await standAt(page, { lat: -33.9, lon: 18.42 });
  await page.goto('/');
  await expect(page.getByTestId('map-you')).toBeVisible();
  await page.getByTestId('add-station').click();
  await page.getByTestId('place-pin').click();
  await page.getByTestId('save-station').click();
  await expect(page.getByTestId('name-note')).toHaveText('Use at least 2 characters');
  await page.getByTestId('name').fill('  Promenade rig ');
  await page.getByTestId('type-trail').click();
  await page.getByTestId('has-rings').click();
  await page.getByTestId('save-station').click();
  await expect(page.getByTestId('station-standing')).toHaveText(/Private spot/);

  await page.getByTestId('edit-spot').click();
  await page.getByTestId('has-box').click();
  await page.getByTestId('save-station').click();
  await expect(page.getByTestId('equipment-box')).toBeVisible();

  await page.getByTestId('share-spot').click();
  await page.getByTestId('open-sign-in').click();
  await fillSignIn(page, account);
  await page.getByTestId('not-now').click();
  await page.getByTestId('share-spot-confirm').click();
  await expect(page.getByTestId('station-standing')).toHaveText(/Unconfirmed/);
  await expect(page.getByTestId('confirm-station')).toHaveCount(0);

  const { station } = await account.call(getStation, { params: { id: page.url().split('/').at(-1) } });
  expect(station).toMatchObject({
    name: 'Promenade rig',
    type: 'trail',
    equipment: ['rings', 'box'],
    lat: -33.9,
    lon: 18.42,
  });
});

test('an athlete confirms a station, proposes an edit, and gives the third report', async ({ page }) => {
  const { id } = await addStation(page, { name: 'Quay bars', lat: 35.1, lon: 129.04 }, 'pending');
  const [second, third] = [await createAccount(page), await createAccount(page)];
  await signIn(page);
  await page.goto(`/station/${id}`);
  await page.getByTestId('confirm-station').click();
  await expect(page.getByTestId('station-standing')).toHaveText(/Confirmed/);

  await page.getByTestId('list-equipment').click();
  await page.getByTestId('has-wall_bars').click();
  await page.getByTestId('save-station').click();
  await expect(page.getByTestId('proposed-edit')).toContainText('Add: Wall bars');
  await expect(page.getByTestId('equipment-not-listed')).toBeVisible();

  const { edits } = await second.call(getStation, { params: { id } });
  await second.call(confirmEdit, { params: { id, editId: edits[0].id } });
  for (const athlete of [second, third])
    await athlete.call(reportStation, { params: { id }, body: { reason: 'gone' } });
  await page.getByTestId('report-or-edit').click();
  await page.getByTestId('reason-gone').click();
  await page.getByTestId('send-report').click();
  await expect(page.getByTestId('removed-notice')).toBeVisible();
  await expect(page.getByTestId('equipment-wall_bars')).toBeVisible();
});

test('photos wait offline, go up small and untagged, stay viewable offline, and can be deleted or reported', async ({
  page,
}) => {
  const { id } = await addStation(page, { name: 'Canal rig', lat: 52.37, lon: 4.9 });
  const ann = await signIn(page, 'Ann');
  await page.goto(`/station/${id}`);
  await page.getByTestId('add-photo').click();
  await choosePhoto(page, Buffer.from('not a picture'));
  await expect(page.getByTestId('photo-problem')).toContainText('could not be opened');
  await cachedForOffline(page);

  await page.context().setOffline(true);
  await choosePhoto(page, await phonePhoto('teal'));
  await expect(page.getByTestId('photo-credit')).toHaveText(/Waiting to upload/);
  const queued = await page
    .getByTestId('photo-carousel')
    .locator('img')
    .last()
    .evaluate(async (image: HTMLImageElement) => [
      ...new Uint8Array(await (await fetch(image.src)).arrayBuffer()),
    ]);
  const leaving = await sharp(Buffer.from(queued)).metadata();
  expect([leaving.format, leaving.width, leaving.height, leaving.exif]).toEqual([
    'jpeg',
    1067,
    1600,
    undefined,
  ]);
  await page.context().setOffline(false);
  await expect(page.getByTestId('photo-credit')).toHaveText(/Ann · Today/);

  await page.route('**/photos?photoId=*', (route) => route.fulfill({ status: 500 }));
  await page.getByTestId('add-photo').click();
  await choosePhoto(page, await phonePhoto('navy'));
  await expect(page.getByTestId('photo-credit')).toHaveText(/Upload failed/);
  await page.getByTestId('delete-waiting-photo').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('upload-notice')).toHaveCount(0);

  await page.getByTestId('add-photo').click();
  await choosePhoto(page, await phonePhoto('olive'));
  await expect(page.getByTestId('retry-photo')).toBeVisible();
  await page.getByTestId('retry-photo').click();
  await page.unroute('**/photos?photoId=*');
  await expect(page.getByTestId('photo-count')).toHaveText('1 / 2');
  await expect(page.getByTestId('photo-credit')).toHaveText(/Ann · Today/);
  const {
    items: [newer, older],
  } = await ann.call(listPhotos, { params: { id }, query: {} });
  await page.getByTestId('photo-carousel').hover();
  await page.mouse.wheel(390, 0);
  await expect(page.getByTestId('photo-count')).toHaveText('2 / 2');
  await page.getByTestId('photo-carousel-page').last().click();
  await expect(page.getByTestId('viewer-count')).toHaveText('2 / 2');
  await page.getByTestId('photo-delete').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('photo-count')).toHaveCount(0);
  expect((await page.request.get(urlOf(photoFile, { params: { id: older.id } }))).status()).toBe(404);

  // Another athlete, on a device that has not seen the photo.
  await signIn(page, 'Bo');
  await page.evaluate(() => new Promise((done) => (indexedDB.deleteDatabase('ows-files').onsuccess = done)));
  const downloaded = page.waitForResponse(`**/photos/${newer.id}/file`);
  await page.goto(`/station/${id}`);
  await downloaded;
  const picture = page.getByTestId('photo-carousel').locator('img').last();
  await expect(picture).toHaveJSProperty('naturalHeight', 1600);
  await reopenOffline(page);
  await expect(picture).toHaveJSProperty('naturalHeight', 1600);

  await page.context().setOffline(false);
  await page.getByTestId('photo-carousel-page').click();
  await page.getByTestId('photo-report').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('station-drawings')).toBeVisible();
});

test("a new station's pin goes to the athlete when the fix comes late", async ({ page }) => {
  await page.addInitScript(() => {
    const locate = navigator.geolocation.getCurrentPosition.bind(navigator.geolocation);
    const fixed = new Promise((resolve) => Object.assign(window, { giveFix: resolve }));
    navigator.geolocation.getCurrentPosition = (...asked) => void fixed.then(() => locate(...asked));
  });
  await standAt(page, { lat: -33.9, lon: 18.42 });
  await page.goto('/');
  await expect(page.getByTestId('station-list')).toContainText('(sample)');
  await page.getByTestId('add-station').click();
  await expect(page.getByTestId('pin-position')).toHaveText(/^52\./);

  await page.evaluate('giveFix()');
  await expect(page.getByTestId('pin-position')).toHaveText('-33.90000, 18.42000');
});
