import { execFile, spawnSync } from 'node:child_process';
import { existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { promisify } from 'node:util';
import type { Page } from '@playwright/test';
import { ROOT } from '../../scripts/support/project';
import { drawSquats, type DrawnSet } from './drawnSquats';

export const HAS_FFMPEG = !spawnSync('ffmpeg', ['-version']).error;
/** Ten real squats from the outside data, of which the fourth has the knees caving in. */
export const REAL_SQUATS = path.join(ROOT, '../shared/corpus/judging/videos/a-squat-02.mp4');

const H264 = '-c:v libx264 -preset veryfast -pix_fmt yuv420p';

/** ffmpeg's output options for each way in which a device may have written the same video. */
const FORMS = {
  'plain.mp4': H264,
  'portrait.mp4': `-vf crop=min(iw\\,ih):ih,scale=1080:-2,pad=1080:1920:0:(oh-ih)/2 ${H264}`,
  'rotated-90.mp4': `-vf transpose=clock ${H264}`,
  'rotated-180.mov': `-vf hflip,vflip ${H264}`,
  'rotated-270.mov': `-vf transpose=cclock ${H264}`,
  '60fps.mp4': `-vf fps=60 ${H264}`,
  '240fps.mp4': `-vf fps=240 ${H264}`,
  // From 60 frames a second down to 12 and back, changing each second.
  'variable.mp4': `-vf fps=60,select=not(mod(n\\,1+mod(floor(t)\\,5))) -fps_mode vfr ${H264}`,
  'sound.mov': `-f lavfi -i anullsrc -shortest -c:a aac ${H264}`,
  'vp9.webm': '-c:v libvpx-vp9 -deadline realtime -cpu-used 8 -b:v 1M -pix_fmt yuv420p',
  // As a browser's recorder writes it, with no length and no index.
  'recorded.webm': '-c:v libvpx -deadline realtime -cpu-used 8 -b:v 1M -pix_fmt yuv420p -live 1',
  'full-hd.mp4': `-vf scale=-2:1080,fps=30 ${H264}`,
} as const;

export type VideoForm = keyof typeof FORMS;
export const VIDEO_FORMS = Object.keys(FORMS) as VideoForm[];

/** Runs ffmpeg, and gives the path of the file of that name that it wrote. */
export async function ffmpeg(name: string, ...args: string[]): Promise<string> {
  const file = path.join(ROOT, '.cache/videos', name);
  mkdirSync(path.dirname(file), { recursive: true });
  await promisify(execFile)('ffmpeg', ['-v', 'error', '-y', ...args, file]);
  return file;
}

export async function inForm(video: string, form: VideoForm): Promise<string> {
  const name = `${path.parse(video).name}-${form}`;
  const options = ['-i', video, ...FORMS[form].split(' ')];
  const degrees = /^rotated-(\d+)/.exec(form)?.[1];
  if (!degrees) return ffmpeg(name, ...options);
  // A phone stores the sensor's picture and says how to turn it. ffmpeg writes that only when copying.
  const sensor = await ffmpeg(`sensor-${name}`, ...options);
  const isOld = !spawnSync('ffmpeg', ['-h', 'full'], { maxBuffer: 2 ** 24 }).stdout.includes(
    '-display_rotation',
  );
  return isOld
    ? ffmpeg(name, '-i', sensor, '-c', 'copy', '-metadata:s:v', `rotate=${degrees}`)
    : ffmpeg(name, '-display_rotation', degrees, '-i', sensor, '-c', 'copy');
}

/** The drawn athlete's squats as an MP4. */
export async function drawnVideo(name: string, set: DrawnSet): Promise<string> {
  return ffmpeg(`${name}.mp4`, '-r', '30', '-i', await drawSquats(name, set), ...H264.split(' '));
}

/** Real ones where the outside data is present. */
export async function tenSquats(): Promise<string> {
  if (existsSync(REAL_SQUATS)) return REAL_SQUATS;
  return drawnVideo('ten-squats', { count: 10, secondsBefore: 2, secondsAfter: 2 });
}

/** Picks a file on the screen that asks for one. */
export async function pickVideo(page: Page, file: string): Promise<void> {
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    page.getByTestId('pick-video').click(),
  ]);
  await chooser.setFiles(file);
}

/** Checks a file from the start, and gives the count or else the refusal. */
export async function outcomeOf(page: Page, file: string): Promise<string> {
  await page.goto('/video-check/squat');
  await pickVideo(page, file);
  const outcome = page.getByTestId(/^(summary-amount|video-refusal)$/);
  return outcome.innerText({ timeout: 100_000 });
}
