import { randomUUID } from 'node:crypto';
import { offsetBy } from '@ows/core/stations/geo';
import { signIn } from '../account';
import { seedStore, storedRecord } from '../support/store';
import { expect, test } from '../support/test';
import { addStation, bundleStations, standAt } from './fixtures';

test("a guest reads a trail stop's facts, saves it, walks to the next and races the trail", async ({
  page,
}) => {
  const start = { lat: 47.14, lon: 9.52 };
  const trail = { id: randomUUID(), name: 'Forest trail', stops: 17, lengthM: 2400 };
  const stops = Array.from({ length: trail.stops }, (_, index) => ({
    id: randomUUID(),
    name: `Forest trail ${index + 1}`,
    type: 'trail',
    ...offsetBy(start, index * 120, 0),
    trail: { ...trail, stop: index + 1 },
    source: { name: 'Town survey' },
    dataDate: '2019-05-04T12:00:00.000Z',
    photoCount: 3,
    facts: {
      lit: false,
      openingHours: 'Mo-Su 06:00-22:00',
      directions: '<b>Behind</b> the pool',
      link: 'https://www.example.org/a',
    },
  }));
  await bundleStations(page, stops);
  await page.clock.setFixedTime('2030-06-03T19:30:00Z');
  await page.goto(`/station/${stops[3].id}`);
  await expect(page.getByTestId('station-open')).toContainText('Open until 22:00');
  await expect(page.getByTestId('fact-directions')).toContainText('<b>Behind</b> the pool');
  await expect(page.getByTestId('fact-link')).toContainText('example.org');
  await expect(page.getByTestId('fact-fee')).toHaveCount(0);
  await expect(page.getByTestId('photos-behind-sign-in')).toContainText('3 photos');
  await expect(page.getByTestId('station-updated')).toContainText('4 May 2019');
  await expect(page.getByTestId('station-source')).not.toContainText('under');
  await expect(page.getByTestId('trail-facts')).toHaveText('Stop 4 of 17 · 2.4 km long');
  await page.getByTestId('bookmark-station').click();
  await expect(page.getByRole('button', { name: 'Remove from saved stations' })).toBeVisible();

  await page.getByTestId('trail-next').click();
  await expect(page.getByTestId('trail-facts')).toContainText('Stop 5 of 17');
  await page.getByTestId('race-trail').click();
  await expect(page.getByTestId('builder-note')).toContainText("15 of the trail's 17");
  await expect(page.getByTestId('stop-14')).toContainText('Forest trail 17');
  await page.getByTestId('save-run').click();
  await expect(page).toHaveURL(/\/races/);
});

test('an athlete marks a piece as broken and leaves a tip, and pins a private spot for a run', async ({
  page,
}) => {
  const here = { lat: 45.76, lon: 4.83 };
  const { id } = await addStation(page, { name: 'Bridge bar', ...here, equipment: ['horizontal_bar'] });
  await standAt(page, here);
  await signIn(page, 'Ann');
  const steps = [{ exerciseId: 'pull-up', variant: 'standard', sets: 3, target: 5, restSeconds: 60 }];
  const own = {
    id: randomUUID(),
    title: 'My pulls',
    order: 'straight',
    steps,
    createdAt: '2026-01-01T00:00:00Z',
  };
  await seedStore(page, [storedRecord('routines', 'guest', own)]);
  await page.goto(`/station/${id}`);
  const usingTheBar = page
    .getByTestId(/^routine-/)
    .filter({ has: page.getByText('Pull-up bar', { exact: true }) });
  await expect(usingTheBar.first()).toContainText('My pulls');
  await page.getByTestId('equipment-horizontal_bar').click();
  await page.getByTestId('mark-broken').click();
  await expect(page.getByTestId('equipment-horizontal_bar')).toContainText('Broken');
  await expect(usingTheBar).toHaveCount(0);

  await page.getByTestId('add-tip').click();
  await page.getByTestId('tip-text').fill('The bar spins');
  await page.getByTestId('send-tip').click();
  await expect(page.getByTestId('tip')).toContainText('The bar spinsAnn · Today');
  await page.getByTestId('tip-delete').click();
  await page.getByTestId('confirm-yes').click();
  await expect(page.getByTestId('tip')).toHaveCount(0);

  await page.getByTestId('build-run-here').click();
  await page.getByTestId('add-stop').click();
  await page.getByTestId('pin-spot').click();
  await page.getByTestId('place-pin').click();
  await page.getByTestId('name').fill('My steps');
  await expect(page.getByTestId('save-station')).toContainText('Save private spot');
  await page.getByTestId('save-station').click();
  await page.getByTestId('pick-squat').click();
  await expect(page.getByTestId('stop-1')).toContainText('My steps');
});
