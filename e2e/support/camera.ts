import { execFileSync } from 'node:child_process';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { launchOptions } from '../../scripts/support/browser';
import { skipOnboarding } from './store';
import { listenToVoice } from './voice';

export interface CameraPage {
  page: Page;
  /** Every request by the page or its workers since the camera was last asked for. */
  requests: string[];
  errors: string[];
  cameraIsOn(): Promise<boolean>;
  close(): Promise<void>;
}

const WATCH_CAMERA = `
  window.tracks = [];
  const open = navigator.mediaDevices?.getUserMedia.bind(navigator.mediaDevices);
  if (open) navigator.mediaDevices.getUserMedia = async (wanted) => {
    window.cameraAskedAt = performance.now();
    await window.noteCameraAsked();
    const stream = await open(wanted);
    window.tracks.push(...stream.getTracks());
    return stream;
  };
`;

/** Writes a video as a `file` that Chromium takes for a camera: Motion JPEG, which it loops at 30 frames a second. */
export function writeCameraFile(video: string, file: string, filters: string[] = []): string {
  mkdirSync(path.dirname(file), { recursive: true });
  const output = ['-vf', [...filters, 'fps=30'].join(), '-q:v', '3', '-pix_fmt', 'yuvj420p', file];
  execFileSync('ffmpeg', ['-v', 'error', '-y', '-i', video, ...output]);
  return file;
}

/** A browser of its own, past onboarding, whose camera is allowed and plays `video` from its start. */
export async function openWithCamera(
  video: string,
  baseURL = process.env.APP_URL,
  flags: string[] = [],
): Promise<CameraPage> {
  const browser = await chromium.launch(
    launchOptions([
      '--use-fake-device-for-media-stream',
      `--use-file-for-fake-video-capture=${video}`,
      ...flags,
    ]),
  );
  const context = await browser.newContext({
    baseURL,
    viewport: { width: 390, height: 844 },
    permissions: ['camera'],
  });
  const requests: string[] = [];
  const errors: string[] = [];
  context.on('request', (request) => requests.push(request.url()));
  context.on('weberror', (error) => errors.push(String(error.error().stack)));
  await context.exposeFunction('noteCameraAsked', () => void requests.splice(0));
  await context.addInitScript(WATCH_CAMERA);
  await skipOnboarding(context);
  await listenToVoice(context);
  const page = await context.newPage();
  return {
    page,
    requests,
    errors,
    cameraIsOn: () => page.evaluate<boolean>(`window.tracks.some((track) => track.readyState === 'live')`),
    close: () => browser.close(),
  };
}
