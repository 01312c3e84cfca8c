import { offsetBy } from '@ows/core/stations/geo';
import { signIn } from './account';
import { startAppWithMapKey, type AppWithMapKey } from './stations/appWithMapKey';
import { addStation, bundleStations, pinNamed, standAt } from './stations/fixtures';
import { expect, test } from './support/test';

test.use({ serviceWorkers: 'block' });

test('a guest without a position finds a town, brings the sample park there, and calls no API', async ({
  page,
}) => {
  const fetched: string[] = [];
  page.on('request', (request) => {
    if (['xhr', 'fetch'].includes(request.resourceType())) fetched.push(new URL(request.url()).pathname);
  });
  await page.goto('/');
  await expect(page.getByTestId('location-hint')).toBeVisible();
  await expect(page.getByTestId('map-pin')).toHaveCount(8);
  expect(fetched).not.toContain('/generated/places.json');

  await page.getByTestId('place-search').fill('  são paulo');
  await page.getByTestId('place-result').first().click();
  await expect(page.getByTestId('map-place-label').first()).toHaveText('São Paulo');
  await page.getByTestId('sample-park-here').click();
  await expect(page.getByTestId('sample-park-tag')).toBeVisible();

  await page.getByTestId('filter-pullUps').click();
  await expect(page.getByTestId('station-count')).toHaveText('2 stations in view');

  await pinNamed(page, 'Main rig (sample)').click();
  await expect(page.getByTestId('pin-sheet')).toContainText(/Main rig.*Calisthenics.*215\u00a0m.*Sample/);
  await page.getByTestId('pin-sheet-open').click();
  await expect(page.getByTestId('station-position')).toContainText('-23.5');
  await expect(page.getByTestId('own-map')).toHaveCount(0);
  expect(fetched.filter((path) => !path.startsWith('/generated/'))).toEqual([]);
});

test('a station is found by name and by what can be done there, with near misses below', async ({ page }) => {
  const cologne = { lat: 50.933, lon: 6.95 };
  await bundleStations(page, [
    {
      name: 'Rheinpark ladder',
      ...offsetBy(cologne, 900, 0),
      equipment: ['horizontal_ladder', 'parallel_bars'],
    },
    { name: 'Lone bar', ...offsetBy(cologne, 300, 0), equipment: ['horizontal_bar'] },
    { name: 'Südstadt', ...offsetBy(cologne, -500, 0) },
  ]);
  await page.goto('/');
  await expect(page.getByTestId('station-count')).toHaveText('3 stations in view');
  await page.getByTestId('place-search').fill('Cologne');
  await page.getByTestId('place-result').filter({ hasText: 'Köln' }).first().click();
  await page.getByTestId('filter-pullUps').click();
  await page.getByTestId('filter-dips').click();
  await expect(page.getByTestId('station-list')).toContainText(
    /1 station in view.*Rheinpark.*from centre.*Lone bar.*No dips.*Südstadt.*Equipment not listed/,
  );
  await page.getByTestId('place-search').fill('sudst');
  await page.getByTestId('station-result').click();
  await expect(page.getByTestId('pin-sheet')).toContainText('Südstadt');
});

test('the nearest station may be one that only the server has, outside the view', async ({ page }) => {
  const here = { lat: -41.3, lon: 174.8 };
  await bundleStations(page, [{ name: 'Far bars', ...offsetBy(here, 60_000, 0) }]);
  await addStation(page, { name: 'Near bars', ...offsetBy(here, 0, 16_000) });
  await signIn(page);
  await page.goto('/');
  await page.getByTestId('place-search').fill('Wellington, New Zealand');
  await page.getByTestId('place-result').first().click();
  await expect(page.getByTestId('show-nearest')).toContainText(/: 1\d\.\d\u00a0km/);
});

test('the map clusters, zooms and drags across the antimeridian', async ({ page }) => {
  await bundleStations(page, [
    { name: 'West of the line', lat: -16.8, lon: 179.9995 },
    { name: 'East of the line', lat: -16.8, lon: -179.9995 },
  ]);
  await standAt(page, { lat: -16.8, lon: 179.9 });
  await page.goto('/');
  await expect(page.getByTestId('map-you')).toBeVisible();
  await expect(page.getByTestId('sample-park-here')).toHaveCount(0);
  await pinNamed(page, 'West of the line').or(page.getByTestId('map-cluster')).waitFor();
  await page.getByTestId('map-zoom-in').click();
  await page.getByTestId('map-zoom-in').click();
  await page.getByTestId('show-nearest').click();
  await expect(page.getByTestId('pin-sheet')).toContainText(/West of the line.*10\.6\u00a0km/);

  await page.getByTestId('map-zoom-out').click();
  await page.getByTestId('map-cluster').click();
  await expect(page.getByTestId('map-pin')).toHaveCount(2);

  const east = pinNamed(page, 'East of the line');
  const before = await east.boundingBox();
  await page.mouse.move(before.x + 24, before.y + 24);
  await page.mouse.down();
  await page.mouse.move(before.x + 24 - 180, before.y + 24 + 40, { steps: 12 });
  await page.mouse.up();
  await expect.poll(async () => Math.round((await east.boundingBox()).x - before.x)).toBe(-180);
  await expect(page.getByTestId('pin-sheet')).toHaveCount(0);

  await page.mouse.wheel(0, 2400);
  await expect(page.getByTestId('map-coasts')).toBeVisible();
  await page.getByTestId('map-recentre').click();
  await expect(page.getByTestId('map-scale')).toHaveText('5 km');
});

test.describe('with the service worker', () => {
  test.use({ serviceWorkers: 'allow' });

  test('a returning browser shows a changed pack on its first load', async ({ page }) => {
    await bundleStations(page, [{ name: 'Old bars', lat: 10, lon: 10 }]);
    await page.goto('/');
    await page.waitForFunction(() => navigator.serviceWorker.controller);
    await page.reload();
    await expect(pinNamed(page, 'Old bars')).toBeVisible();
    await bundleStations(page, [{ name: 'New bars', lat: 10, lon: 10 }]);
    await page.reload();
    await expect(pinNamed(page, 'New bars')).toBeVisible();
  });
});

test.describe('with a Yandex key', () => {
  const HERE = { lat: 41.3, lon: 69.27 };
  const NAME = '<img src=x> "Bars" 💪 حديقة';
  let app: AppWithMapKey;
  test.beforeAll(async () => {
    app = await startAppWithMapKey();
  });
  test.afterAll(() => app.stop());
  test.beforeEach(async ({ page }) => {
    await bundleStations(page, [
      { name: NAME, ...offsetBy(HERE, 200, 0) },
      { name: 'Further east', ...offsetBy(HERE, 0, 3000) },
    ]);
    await standAt(page, HERE);
  });

  test('pins go into a frame on another origin, and taps and moves come out', async ({ page }) => {
    app.answer = 'map';
    await page.goto(app.url);
    const frame = page.getByTestId('map-frame').contentFrame();
    await frame.getByRole('button', { name: NAME }).click();
    await expect(page.getByTestId('pin-sheet')).toContainText(NAME);
    await expect(frame.locator('img')).toHaveCount(0);
    await expect(page.getByTestId('own-map')).toHaveCount(0);

    const frameOrigin = await frame.locator('main[data-theme=dark]').evaluate(() => origin);
    expect(frameOrigin).not.toBe(app.url);
    expect(app.referers).toEqual([`${frameOrigin}/`]);
    expect(await page.evaluate(() => crossOriginIsolated)).toBe(true);

    await frame.locator('main').click({ position: { x: 20, y: 300 } });
    await expect(page.getByTestId('pin-sheet')).toHaveCount(0);
    await page.mouse.wheel(1000, 0);
    await expect(frame.getByRole('button', { name: 'Further east' })).toBeInViewport();
    await page.getByTestId('map-recentre').click();
    await expect(frame.getByRole('button', { name: NAME })).toBeInViewport();

    await page.context().setOffline(true);
    await expect(pinNamed(page, NAME)).toBeVisible();
    await page.context().setOffline(false);
    await expect(frame.getByRole('button', { name: NAME })).toBeVisible();
    await page.getByTestId('tab-me').click();
    await expect(page.getByTestId('map-frame')).toHaveCount(0);
  });

  test('a refused key leaves our own map', async ({ page }) => {
    for (const answer of ['error', 'nothing'] as const) {
      app.answer = answer;
      app.referers.length = 0;
      await page.goto(app.url);
      await expect.poll(() => app.referers).toHaveLength(1);
      await expect(page.getByTestId('map-frame')).toHaveCount(0, { timeout: 10_000 });
      await expect(pinNamed(page, NAME)).toBeVisible();
    }
  });
});
