import { mkdirSync, writeFileSync } from 'node:fs';

import { Joint } from '@ows/core/pose/joints';
import { build } from 'esbuild';
import sharp from 'sharp';

import { drawScene, SCENE } from '../scripts/pose/drawnScene';
import { launchOptions } from '../scripts/support/browser';
import { expect, test } from './support/test';

const CAMERA_FILE = `${process.cwd()}/.cache/drawn-athlete.mjpeg`;
let script;

test.use({
  serviceWorkers: 'block',
  permissions: ['camera'],
  launchOptions: launchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA_FILE}`,
  ]),
});

test.beforeAll(async () => {
  const { bytes } = await drawScene({ x: 250, y: 450, height: 380 });
  mkdirSync('.cache', { recursive: true });
  writeFileSync(
    CAMERA_FILE,
    await sharp(bytes, { raw: { ...SCENE, channels: 4 } })
      .jpeg()
      .toBuffer(),
  );
  const { outputFiles } = await build({
    entryPoints: ['frontend/src/platform/pose/cameraSource.web.ts'],
    bundle: true,
    write: false,
    globalName: 'pose',
    resolveExtensions: ['.web.ts', '.ts'],
    define: { __DEV__: 'true' },
  });
  script = outputFiles[0].text;
});

/** A blank page with the app's headers, and nothing on it but the browser's pose source. */
async function openSource(page, { isolated = true } = {}) {
  await page.route('/', async (route) => {
    const response = await route.fetch();
    const headers = response.headers();
    if (!isolated) delete headers['cross-origin-embedder-policy'];
    await route.fulfill({ response, headers, body: '<!doctype html>' });
  });
  await page.goto('/');
  await page.evaluate(`${script}
    window.seen = [];
    window.source = pose.createCameraSource();
    document.body.append(source.feed);
    window.start = () => source
      .start('front', { onFrame: (frame) => void seen.push(frame), onError: (error) => seen.push(error.kind) })
      .catch((error) => error.kind);
    null;
  `);
}

const framesSeen = (page, count) =>
  expect.poll(() => page.evaluate('seen.length')).toBeGreaterThanOrEqual(count);

for (const isolated of [true, false]) {
  test(`${isolated ? 'with' : 'without'} threads, it finds the athlete unmirrored and makes no request`, async ({
    page,
  }) => {
    await openSource(page, { isolated });
    expect(await page.evaluate('crossOriginIsolated')).toBe(isolated);
    await page.evaluate('source.load()');
    const late = [];
    page.context().on('request', (request) => late.push(request.url()));
    page.on('worker', (worker) => late.push(worker.url()));

    expect(await page.evaluate('start()')).toEqual({ facing: 'front', mirrored: true, canFlip: false });
    await framesSeen(page, 5);
    const { landmarks, ...frame } = await page.evaluate('seen[4]');
    expect(frame).toMatchObject({ ...SCENE, brightness: expect.closeTo(0.68, 1) });
    expect(landmarks[Joint.nose][0] * SCENE.width).toBeCloseTo(250, -1.5);
    expect(landmarks[Joint.leftWrist][1]).toBeLessThan(landmarks[Joint.leftShoulder][1]);

    await page.evaluate('window.track = source.feed.srcObject.getTracks()[0]; source.stop(); seen = []');
    await expect.poll(() => page.evaluate('track.readyState')).toBe('ended');
    await page.evaluate('start()');
    await framesSeen(page, 2);
    expect(late).toEqual([]);

    await page.evaluate('source.dispose()');
    await expect.poll(() => page.workers()).toEqual([]);
  });
}

test('a model that did not download, a refused camera and a missing one are told apart', async ({ page }) => {
  await openSource(page);
  await page.route('**/landmarks.tflite', (route) => route.fulfill({ status: 404 }), { times: 1 });
  expect(await page.evaluate('start()')).toBe('modelFailed');

  const kinds = { NotAllowedError: 'denied', NotFoundError: 'noCamera', NotReadableError: 'cameraFailed' };
  for (const [name, kind] of Object.entries(kinds)) {
    await page.evaluate(
      `navigator.mediaDevices.getUserMedia = () => Promise.reject(new DOMException('', '${name}')); 0`,
    );
    expect(await page.evaluate('start()')).toBe(kind);
  }
});
