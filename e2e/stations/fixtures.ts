import { randomUUID } from 'node:crypto';
import { confirmStation, createStation } from '@ows/core/contract/api/stations';
import type { Station, StationDraft } from '@ows/core/contract/station';
import type { LatLon } from '@ows/core/stations/geo';
import { writePack, type PackEntry } from '@ows/core/stations/packWriter';
import type { Locator, Page } from '@playwright/test';
import { createAccount } from '../account';

export async function standAt(page: Page, { lat, lon }: LatLon): Promise<void> {
  await page.context().grantPermissions(['geolocation']);
  await page.context().setGeolocation({ latitude: lat, longitude: lon });
}

export function pinNamed(page: Page, name: string): Locator {
  return page.getByTestId('own-map').getByRole('button', { name, exact: true });
}

type Sketch = LatLon & { name: string } & Partial<StationDraft>;

const draftOf = (sketch: Sketch): StationDraft & { id: string } => ({
  id: randomUUID(),
  type: 'calisthenics',
  equipment: [],
  ...sketch,
});

/** A station on the server, added by one new athlete and, unless `pending`, confirmed by another. */
export async function addStation(
  page: Page,
  sketch: Sketch,
  status: 'active' | 'pending' = 'active',
): Promise<Station> {
  const { station } = await (
    await createAccount(page, 'Author')
  ).call(createStation, { body: draftOf(sketch) });
  if (status === 'active')
    await (await createAccount(page, 'Witness')).call(confirmStation, { params: { id: station.id } });
  return station;
}

/** Gives the app an imported pack in place of the sample park. */
export async function bundleStations(page: Page, sketches: (Sketch & Partial<PackEntry>)[]): Promise<void> {
  const source = { name: 'Park survey', licence: 'CC0' };
  const entries = sketches.map((sketch): PackEntry => ({ source, ...draftOf(sketch), origin: 'imported' }));
  const body = Buffer.from(writePack(entries, '2026-01-01T00:00:00.000Z'));
  await page.context().route('**/generated/stations.bin', (route) => route.fulfill({ body }));
}
