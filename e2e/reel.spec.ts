import { readFileSync } from 'node:fs';

import { layOutRace } from '@ows/core/reel/layout';
import { numberedId, simulatedAttempt, simulatedRun } from '@ows/core/races/simulate';
import { BufferSource, Input, MP4 } from 'mediabunny';
import sharp from 'sharp';

import { REEL_ATTEMPT_ID, seedFinishedRace } from './support/reel';
import { readStore } from './support/store';
import { expect, test } from './support/test';

const TITLE = '<b>"Lap"</b> 💪 </script>';
const STOPS = ['<img src=x onerror=alert(1)>', 'حديقة الأزهر', "O'Neill's bars"];

async function openResult(page, photoCount = 0) {
  await page.goto('/me');
  await seedFinishedRace(page, TITLE, STOPS, photoCount);
  await page.addInitScript(() => {
    window.shared = [];
    navigator.canShare = () => true;
    navigator.share = async ({ files }) => void window.shared.push(files[0]);
  });
  await page.goto(`/result/${REEL_ATTEMPT_ID}`);
}

const sharedTypes = (page) => page.evaluate(() => window.shared.map(({ type }) => type));

async function downloaded(page, testId) {
  const [download] = await Promise.all([page.waitForEvent('download'), page.getByTestId(testId).click()]);
  return readFileSync(await download.path());
}

async function describeVideo(bytes) {
  const input = new Input({ source: new BufferSource(bytes), formats: [MP4] });
  const { codec, displayWidth, displayHeight } = await input.getPrimaryVideoTrack();
  return { codec, displayWidth, displayHeight, seconds: Math.round(await input.computeDuration()) };
}

/** The shares of the player's picture that are ember and green at a time. */
function coloursAt(page, seconds) {
  return page.locator('video').evaluate(async (video, currentTime) => {
    video.pause();
    await new Promise((onseeked) => Object.assign(video, { onseeked, currentTime }));
    const context = new OffscreenCanvas(360, 640).getContext('2d');
    context.drawImage(video, 0, 0, 360, 640);
    const { data } = context.getImageData(0, 0, 360, 640);
    const shares = { ember: 0, green: 0 };
    for (let at = 0; at < data.length; at += 4) {
      if (data[at] > 200 && data[at + 1] < 110) shares.ember += 4 / data.length;
      if (data[at + 1] > data[at] + 30) shares.green += 4 / data.length;
    }
    return shares;
  }, seconds);
}

test('@acceptance 7: Generate Run Reel saves a 15–30 s video and opens the share sheet', async ({ page }) => {
  const encoderLoads = [];
  page.context().on('request', (request) => request.url().endsWith('/reel.js') && encoderLoads.push(request));
  await openResult(page, 1);
  await expect(page.getByTestId('generate-reel')).toBeVisible();
  expect(encoderLoads).toEqual([]);

  await page.getByTestId('generate-reel').click();
  await expect(page.getByTestId('reel-progress')).toHaveText(/^[1-9]\d?%$/);
  await expect.poll(() => sharedTypes(page), { timeout: 90_000 }).toEqual(['video/mp4']);
  const video = await describeVideo(await downloaded(page, 'save-reel'));
  expect(video).toEqual({ codec: 'avc', displayWidth: 720, displayHeight: 1280, seconds: 18 });

  // It was saved: after a reload it plays without being made again.
  await page.reload();
  await expect(page.locator('video')).toHaveJSProperty('videoHeight', 1280);
  expect(await sharedTypes(page)).toEqual([]);
  const [start, route, photo, result] = [
    await coloursAt(page, 0.1),
    await coloursAt(page, 9.5),
    await coloursAt(page, 11),
    await coloursAt(page, 17),
  ];
  expect(route.ember).toBeGreaterThan(2 * start.ember);
  expect(photo.green).toBeGreaterThan(0.5);
  expect(result.ember).toBeGreaterThan(0.01);
});

test('Cancel stops the encoder and saves nothing', async ({ page }) => {
  await openResult(page);
  await page.getByTestId('generate-reel').click();
  await expect.poll(() => page.workers().length).toBe(1);
  await page.getByTestId('cancel-reel').click();
  await expect(page.getByTestId('generate-reel')).toBeVisible();
  await expect.poll(() => page.workers().length).toBe(0);
  expect(Object.keys(await readStore(page, 'ows-files')).filter((name) => name.endsWith('.mp4'))).toEqual([]);
});

test.describe('with its requests in our hands', () => {
  test.use({ serviceWorkers: 'block' });

  test('a device that cannot encode says so and shares the result card', async ({ page }) => {
    await page.route('**/generated/reel.js', async (route) => {
      const response = await route.fetch();
      await route.fulfill({ response, body: `delete self.VideoEncoder;${await response.text()}` });
    });
    await openResult(page);
    await page.getByTestId('generate-reel').click();
    await expect(page.getByTestId('reel-problem')).toContainText('cannot make videos');
    for (const name of [TITLE, ...STOPS]) await expect(page.getByTestId('result-card')).toContainText(name);

    await page.getByTestId('share-card').click();
    await expect.poll(() => sharedTypes(page)).toEqual(['image/png']);
    const png = await page.evaluate(async () => new Uint8Array(await window.shared[0].arrayBuffer()));
    expect((await sharp(png).stats()).channels[0].stdev).toBeGreaterThan(10);
  });

  test("the phone's page makes the same video over a WebView's bridge, in small messages", async ({
    page,
  }) => {
    const messages = [];
    await page.exposeFunction('toApp', (text) => messages.push(JSON.parse(text)));
    await page.addInitScript(
      () => (window.ReactNativeWebView = { postMessage: (text) => window.toApp(text) }),
    );
    await page.route('https://localhost/', (route) =>
      route.fulfill({ path: 'frontend/generated/reel.html' }),
    );
    await page.goto('https://localhost/');
    await expect.poll(() => messages).toEqual([{ kind: 'ready' }]);
    await page.evaluate(() => {
      const { fillText } = OffscreenCanvasRenderingContext2D.prototype;
      OffscreenCanvasRenderingContext2D.prototype.fillText = function (text, x, y) {
        if (text === 'Парк')
          window.cyrillic = [parseInt(this.font.replace(/^\D+/, '')), this.measureText(text).width];
        fillText.call(this, text, x, y);
      };
    });

    const race = layOutRace(simulatedAttempt(simulatedRun(numberedId(1)), { id: numberedId(2) }), String);
    const words = { brand: '', title: TITLE, subtitle: '', total: 'Парк', verdict: '' };
    const damagedPhoto = { base64: 'AAAA', clock: '' };
    const story = { ...race, ...words, legend: { running: '', exercise: '' }, photos: [damagedPhoto] };
    // As Android delivers it.
    await page.evaluate(
      (data) => document.dispatchEvent(new MessageEvent('message', { data })),
      JSON.stringify(story),
    );
    await expect.poll(() => messages.at(-1), { timeout: 90_000 }).toEqual({ kind: 'done' });

    const chunks = messages.filter(({ kind }) => kind === 'chunk').map(({ base64 }) => base64);
    expect(Math.max(...chunks.map(({ length }) => length))).toBeLessThanOrEqual(256 * 1024);
    const mp4 = Buffer.concat(chunks.map((chunk) => Buffer.from(chunk, 'base64')));
    expect(await describeVideo(mp4)).toMatchObject({ codec: 'avc', seconds: 16 });

    // The display face has no Cyrillic, which must come from the app's other bold face.
    const [painted, inBoldFace] = await page.evaluate(() => {
      const [size, width] = window.cyrillic;
      const paint = new OffscreenCanvas(1, 1).getContext('2d');
      paint.font = `bold ${size}px Manrope_700Bold, monospace`;
      return [width, paint.measureText('Парк').width];
    });
    expect(painted).toBeCloseTo(inBoldFace);
  });
});
