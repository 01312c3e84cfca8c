import { execFileSync } from 'node:child_process';
import { mkdirSync, rmSync } from 'node:fs';
import path from 'node:path';
import { getAttempt, getLeaderboard, saveRun } from '@ows/core/contract/api/races';
import { launchOptions } from '../scripts/support/browser';
import { ROOT } from '../scripts/support/project';
import { signIn } from './account';
import { LEG_M, standAt, twoStopRun } from './races';
import { videoPath } from './support/drawnSquats';
import { readStore } from './support/store';
import { expect, test } from './support/test';
import { listenToVoice, spokenTexts } from './support/voice';

const SHARED = path.join(ROOT, '../shared');
const CAMERA = videoPath('race');
const METRES_A_SECOND = 6;

test.use({
  permissions: ['geolocation', 'camera'],
  launchOptions: launchOptions([
    '--use-fake-device-for-media-stream',
    `--use-file-for-fake-video-capture=${CAMERA}`,
  ]),
});

test.beforeAll(() => {
  mkdirSync(path.dirname(CAMERA), { recursive: true });
  // Chromium plays an MJPEG file at 30 frames a second.
  const video = path.join(SHARED, 'corpus/videos/ten-squats.mp4');
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-y',
    '-ss',
    '3',
    '-t',
    '35',
    '-i',
    video,
    '-r',
    '30',
    '-q:v',
    '4',
    CAMERA,
  ]);
});
test.afterAll(() => rmSync(CAMERA));

test('a whole race in real time, with simulated GPS and a video for the camera, is ranked', async ({
  page,
}) => {
  const ann = await signIn(page, 'Ann');
  const run = twoStopRun([{ exerciseId: 'squat', target: 2 }]);
  const params = { id: run.id };
  await ann.call(saveRun, { params, body: run });
  await listenToVoice(page);
  await standAt(page, 0);
  await page.goto(`/run/${run.id}`);
  await page.getByTestId('race-run').click();
  await page.getByTestId('start-race').click();

  await page.getByTestId('begin-exercise').click();
  await expect(page.getByTestId('split-0')).toBeVisible({ timeout: 45_000 });
  const chooser = page.waitForEvent('filechooser');
  await page.getByTestId('race-photo').click();
  await (await chooser).setFiles(path.join(SHARED, 'photos/with-gps.jpg'));
  for (let northM = 0; northM < LEG_M - 20; northM += METRES_A_SECOND) {
    await standAt(page, northM);
    await page.waitForTimeout(1000);
  }
  await page.getByTestId('begin-exercise').click();
  await page.getByTestId('submit-result').click({ timeout: 45_000 });
  await expect(page.getByTestId('submitted')).toBeVisible();

  const said = await spokenTexts(page);
  expect(said.filter((text) => /^(Go!|You are|Next|Finished)/.test(text))).toEqual([
    'Go! First stop: Stop 1.',
    'You are at Stop 1. Squat, 2 reps.',
    'Next stop: Stop 2, 100 metres north.',
    'You are at Stop 2. Squat, 2 reps.',
    expect.stringMatching(/^Finished in/),
  ]);
  const { own } = await ann.call(getLeaderboard, { params, query: { manual: 'hide' } });
  expect(own).toMatchObject({ rank: 1, manual: false });
  const attempt = await ann.call(getAttempt, { params: { id: own!.attemptId } });
  expect(attempt).toMatchObject({ distanceM: 78, photos: [] });
  expect(Object.keys(await readStore(page, 'ows-files'))).toEqual([
    expect.stringMatching(`^races/${attempt.id}/photos/`),
    `races/${attempt.id}/track.json`,
  ]);
});
