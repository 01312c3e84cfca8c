import type { Page } from '@playwright/test';
import { numberedId, SIMULATED_START, simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { offsetBy } from '@ows/core/stations/geo';
import sharp from 'sharp';

import { seedStore, storedRecord } from './store';

export const REEL_ATTEMPT_ID = numberedId(101);

/** Noise over a colour, which is as hard to encode as a real photo. */
function photo(index: number): Promise<Buffer> {
  const [width, height] = index % 2 === 0 ? [1200, 1600] : [1600, 1200];
  const noise = { type: 'gaussian', mean: 160, sigma: 40 } as const;
  return sharp({ create: { width: width / 4, height: height / 4, channels: 3, background: '#000', noise } })
    .resize(width, height)
    .tint('#1f9d3a')
    .jpeg()
    .toBuffer();
}

/** Stores a guest's finished race around a ring of stops, with green photos. Reload to see it. */
export async function seedFinishedRace(
  page: Page,
  title: string,
  names: string[],
  photoCount: number,
): Promise<void> {
  const places = names.map((_, index) => {
    const angle = (2 * Math.PI * index) / names.length;
    return offsetBy(SIMULATED_START, 600 * Math.cos(angle), (500 + 150 * (index % 2)) * Math.sin(angle));
  });
  const run = simulatedRun(numberedId(100), places);
  const stops = run.stops.map((stop, index) => ({ ...stop, name: names[index]! }));
  const { track, ...attempt } = simulatedAttempt({ ...run, title, stops }, { id: REEL_ATTEMPT_ID });
  const folder = `races/${attempt.id}`;
  const photos = Array.from({ length: photoCount }, (_, index) => ({
    path: `${folder}/${index}.jpg`,
    t: 30_000 * (index + 1),
  }));

  await seedStore(page, [
    storedRecord('attempts', 'guest', { ...attempt, photos, uploaded: false, refusal: null }),
  ]);
  await seedStore(page, [[`${folder}/track.json`, JSON.stringify({ format: 1, track })]], 'ows-files');
  for (const [index, { path }] of photos.entries()) {
    // The store holds bytes as they are, and Playwright carries a Uint8Array into the page whole.
    const bytes = new Uint8Array(await photo(index)) as unknown as string;
    await seedStore(page, [[path, bytes]], 'ows-files');
  }
}
