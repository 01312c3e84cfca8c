import { readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { FRONTEND } from '../scripts/support/project';
import { readStore } from './support/store';
import { expect, test } from './support/test';
import { drawnVideo, ffmpeg, HAS_FFMPEG, inForm, outcomeOf, pickVideo } from './support/videoFiles';

test.skip(!HAS_FFMPEG && !process.env.CI, 'ffmpeg makes the videos');

let squats: string;
test.beforeAll(async () => {
  squats = await drawnVideo('filmed-squats', { count: 2, secondsBefore: 1, secondsAfter: 1 });
});

const grey = (name, source, ...options) =>
  ffmpeg(name, '-f', 'lavfi', '-i', `color=gray:${source}`, ...options);

test('a rotated video is counted, cancelled and saved on a chosen day, and nothing of it is sent or kept', async ({
  page,
  context,
}) => {
  const sent = [];
  context.on('request', (request) => {
    if (request.method() !== 'GET' || request.url().includes('/api/')) sent.push(request.url());
  });
  const file = await inForm(squats, 'rotated-270.mov');
  await page.goto('/exercise/squat');
  await page.getByTestId('check-video').click();
  await pickVideo(page, file);
  await page.getByTestId('cancel-video').click();
  await expect.poll(() => page.workers().length).toBe(0);

  await pickVideo(page, file);
  await expect(page.getByTestId('summary-amount')).toHaveText('2', { timeout: 90_000 });
  await page.getByTestId('save-video-set').click();
  await page.getByTestId('video-day').fill('2999-01-01');
  await expect(page.getByTestId('confirm-video-save')).toBeDisabled();
  await page.getByTestId('video-day').fill('2025-05-02');
  await page.getByTestId('confirm-video-save').dblclick();
  await expect(page.getByTestId('summary')).toContainText('2 May 2025');

  const stored = await readStore(page);
  const saved = Object.keys(stored).filter((key) => key.startsWith('workouts/'));
  expect(saved.map((key) => JSON.parse(stored[key] as string).data)).toMatchObject([
    { fromVideo: true, source: 'free', sets: [{ reps: 2 }] },
  ]);
  expect(await readStore(page, 'ows-files')).toEqual({});
  expect(sent).toEqual([]);
});

test('a file that gives no set is refused with its cause', async ({ page }) => {
  const cut = await grey('cut.mp4', 's=64x64:r=5:d=20', '-g', '1', '-movflags', 'faststart');
  writeFileSync(cut, readFileSync(cut).subarray(0, -2000));
  const causes = [
    [await grey('long.mp4', 's=64x64:r=1:d=605'), 'over 10 minutes'],
    [await grey('prores.mov', 's=64x64:d=1', '-c:v', 'prores'), 'codec, ProRes'],
    [await grey('still.png', 's=64x64', '-frames:v', '1'), 'not an MP4, MOV or WebM'],
    [await grey('empty.mp4', 's=64x64:d=2'), 'Nobody was found'],
    [cut, 'damaged or cut short'],
  ];
  for (const [file, cause] of causes) expect(await outcomeOf(page, file)).toContain(cause);
});

test("the phone's page decodes a file that it gets in stretches, upright and only when asked", async ({
  page,
}) => {
  const halves = await grey('halves.mp4', 's=1280x720:r=30:d=1', '-vf', 'drawbox=w=iw/2:h=ih/2:c=red:t=fill');
  const bytes = readFileSync(await inForm(halves, 'rotated-90.mp4'));
  const replies = [];
  const post = (message) =>
    page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(message),
    );
  await page.exposeFunction('toApp', (text) => {
    const { kind, id, start, end, ...rest } = JSON.parse(text);
    if (kind === 'read') void post({ kind: 'bytes', id, base64: bytes.toString('base64', start, end) });
    else replies.push({ kind, ...rest });
  });
  const ask = async (request) => {
    const before = replies.length;
    await post(request);
    await expect.poll(() => replies.length).toBe(before + 1);
    return replies.at(-1);
  };
  await page.addInitScript('window.ReactNativeWebView = { postMessage: (text) => void toApp(text) }');
  await page.route('**/decoder', (route) =>
    route.fulfill({ path: path.join(FRONTEND, 'generated/videoDecoder.html') }),
  );
  await page.goto('/decoder');
  await expect.poll(() => replies).toEqual([{ kind: 'ready' }]);

  expect(await ask({ kind: 'open', input: bytes.length })).toEqual({ kind: 'opened', endMs: 1000 });
  const { t, pixels } = await ask({ kind: 'next', fromMs: 490 });
  expect([t, pixels.width, pixels.height]).toEqual([500, 640, 360]);
  const rgba = Buffer.from(pixels.rgba, 'base64');
  const isRedAt = (x, y) => rgba[4 * (y * 640 + x)] - rgba[4 * (y * 640 + x) + 1] > 150;
  expect([isRedAt(9, 9), isRedAt(630, 9), isRedAt(9, 350)]).toEqual([true, false, false]);
  expect(await ask({ kind: 'next', fromMs: 990 })).toEqual({ kind: 'ended' });
});
