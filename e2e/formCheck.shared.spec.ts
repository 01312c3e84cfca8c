import { execFileSync } from 'node:child_process';
import { mkdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { SHARED } from '../scripts/support/project';
import { test } from './support/cameraTest';
import { startServer } from './support/server';
import { readStore } from './support/store';
import { expect } from './support/test';

const CORPUS = path.join(SHARED, 'corpus');
const LABELS = JSON.parse(readFileSync(path.join(CORPUS, 'labels.json'), 'utf8'));
const labelOf = (clip: string) => (LABELS.clips ?? LABELS).find((label) => label.clip === clip);

/** Chromium plays Motion JPEG at 30 frames a second, and loops it. */
function asCamera(clip: string, filters: string[]): string {
  const file = test.info().outputPath(`${clip}.mjpeg`);
  mkdirSync(path.dirname(file), { recursive: true });
  const input = ['-v', 'error', '-y', '-i', path.join(CORPUS, 'videos', `${clip}.mp4`)];
  execFileSync('ffmpeg', [
    ...input,
    '-vf',
    [...filters, 'fps=30'].join(),
    '-q:v',
    '3',
    '-pix_fmt',
    'yuvj420p',
    file,
  ]);
  return file;
}

const padded = (before: number, after: number, mode = 'clone') =>
  `tpad=start_mode=${mode}:start_duration=${before}:stop_mode=${mode}:stop_duration=${after}`;

/** All that the origin has stored, by name. */
async function everythingStored(page): Promise<Record<string, unknown>> {
  const stored = await page.evaluate(async () => {
    const cached = await Promise.all(
      (await caches.keys()).map(async (name) => (await caches.open(name)).keys()),
    );
    const files = await Array.fromAsync((await navigator.storage.getDirectory()).keys());
    return {
      databases: (await indexedDB.databases()).map(({ name }) => name),
      names: [
        ...cached.flat().map(({ url }) => url),
        ...files,
        ...Object.keys(localStorage),
        ...Object.keys(sessionStorage),
      ],
    };
  });
  const entries = await Promise.all(stored.databases.map((name) => readStore(page, name)));
  return Object.assign(Object.fromEntries(stored.names.map((name) => [name, true])), ...entries);
}

test('ten real squats read 10, with no request and no frame stored for over a minute, and then offline', async ({
  withCamera,
}) => {
  test.setTimeout(240_000);
  const server = await startServer();
  try {
    // Six more seconds first, so that a minute has passed before the set would end by itself.
    const { page, requests, cameraIsOn } = await withCamera(
      asCamera('ten-squats', [padded(6, 10)]),
      server.url,
    );
    await page.goto('/train');
    await page.getByTestId('start-squat').click();
    await page.getByTestId('rep-count').waitFor({ timeout: 60_000 });
    const minute = page.waitForTimeout(60_500);
    const before = await everythingStored(page);
    await minute;
    await expect(page.getByTestId('rep-count')).toHaveText('10');
    await expect(page.getByTestId('form-score')).toHaveText(/^\d+$/);

    const changed = Object.entries(await everythingStored(page)).filter(
      ([name, value]) => before[name] !== value,
    );
    await page.getByTestId('stop-set').click();
    await expect(page.getByTestId('summary-amount')).toHaveText('10');
    expect(await cameraIsOn()).toBe(false);
    expect(requests).toEqual([]);
    expect(changed.map(([name]) => name.split('/')[0])).toEqual(['workout-drafts']);
    // Smaller than the landmarks of a single frame.
    expect(String(changed[0][1]).length).toBeLessThan(3000);

    await server.stop();
    await page.context().setOffline(true);
    await page.goto('/me');
    await expect(page.getByTestId('history-row')).toContainText('10');
    await page.goto('/form-check/squat');
    await expect(page.getByTestId('cue')).toHaveText(/^(Go|Keep going)$/, { timeout: 30_000 });
  } finally {
    await server.stop();
  }
});

const LEAD_SECONDS = 3;

for (const clip of ['pushup-45', 'pullup-14', 'lunge-05', 'plank-12']) {
  test(`${clip} gives its label through the screen`, async ({ withCamera }) => {
    const { exercise, from, to, reps, hold } = labelOf(clip);
    // A still of a hold is more of the hold, so it is padded with black.
    const filters = [
      `trim=${from}:${to}`,
      'setpts=PTS-STARTPTS',
      'fps=15',
      padded(LEAD_SECONDS, 15, hold ? 'add' : 'clone'),
    ];
    const { page } = await withCamera(asCamera(clip, filters));
    await page.goto(`/form-check/${exercise}`);
    await page.getByTestId('form-score').waitFor({ timeout: 60_000 });
    await page.waitForTimeout((LEAD_SECONDS + to - from + 2) * 1000);
    await page.getByTestId('stop-set').click();

    const amount = Number(await page.getByTestId('summary-amount').textContent());
    if (reps) expect(amount).toBe(reps[0]);
    // The screen shows whole seconds, rounded down.
    else expect([Math.floor(hold[0]) - 1, Math.floor(hold[1])]).toContain(amount);
    await expect(page.getByTestId('summary-score')).toHaveText(/^\d+$/);
  });
}
