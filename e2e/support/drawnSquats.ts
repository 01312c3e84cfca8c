import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { cameraFor } from '@ows/core/body/camera';
import { film } from '@ows/core/body/film';
import { motionOf } from '@ows/core/body/motions';
import { reps } from '@ows/core/body/scenes';
import type { PoseFrame } from '@ows/core/pose/frame';
import { Joint } from '@ows/core/pose/joints';
import sharp from 'sharp';
import { ROOT } from '../../scripts/support/project';

/** The rate at which Chromium plays a Motion JPEG file. */
const FPS = 30;
const PICTURE = { width: 480, height: 640 };
const PAINT = { skin: '#d9a07c', shirt: '#c62828', trousers: '#27324d', shoe: '#eeeeee', hair: '#2b1b10' };

type JointName = keyof typeof Joint;

/** The synthetic body with clothes and a face on, which the real model takes for a person. */
function athleteSvg({ landmarks, width, height }: PoseFrame): string {
  const at = (name: JointName): [number, number] => {
    const [x = 0, y = 0] = landmarks?.[Joint[name]] ?? [];
    return [x * width, y * height];
  };
  const middle = (a: JointName, b: JointName): [number, number] => [
    (at(a)[0] + at(b)[0]) / 2,
    (at(a)[1] + at(b)[1]) / 2,
  ];
  const line = (colour: string, thickness: number, ...points: [number, number][]): string =>
    `<polyline points="${points.join(' ')}" stroke="${colour}" stroke-width="${thickness}"/>`;
  const disc = (colour: string, radius: number, [x, y]: [number, number]): string =>
    line(colour, 2 * radius, [x, y], [x, y + 0.1]);

  const leg = (side: 'left' | 'right', trousers: string): string =>
    line(PAINT.shoe, 15, at(`${side}Heel`), at(`${side}Toe`)) +
    line(PAINT.skin, 22, at(`${side}Knee`), at(`${side}Ankle`)) +
    line(trousers, 32, at(`${side}Hip`), at(`${side}Knee`));
  const arm = (side: 'left' | 'right'): string =>
    line(PAINT.skin, 16, at(`${side}Shoulder`), at(`${side}Elbow`), at(`${side}Wrist`), at(`${side}Index`)) +
    line(PAINT.shirt, 22, at(`${side}Shoulder`), middle(`${side}Shoulder`, `${side}Elbow`));
  const torso = [at('leftShoulder'), at('rightShoulder'), at('rightHip'), at('leftHip')];
  const [headX, headY] = middle('leftEar', 'rightEar');

  return `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <rect width="100%" height="100%" fill="#b9cfdd"/><rect y="70%" width="100%" height="30%" fill="#6f8f5a"/>
    <g fill="none" stroke-linecap="round" stroke-linejoin="round">
      ${arm('right')}${leg('right', '#1c2439')}${leg('left', PAINT.trousers)}
      ${line('#c48c69', 18, [headX, headY], middle('leftShoulder', 'rightShoulder'))}
      <polygon points="${torso.join(' ')}" fill="${PAINT.shirt}" stroke="${PAINT.shirt}" stroke-width="28"/>
      ${disc(PAINT.hair, 24, [headX + 3, headY - 7])}${line(PAINT.skin, 36, [headX - 3, headY - 2], [headX - 5, headY + 9])}
      ${disc(PAINT.hair, 2, at('leftEye'))}${disc(PAINT.hair, 2, at('rightEye'))}${disc('#b07a58', 3, at('nose'))}
      ${line('#9c4a40', 3, at('leftMouth'), at('rightMouth'))}${arm('left')}
    </g></svg>`;
}

export interface DrawnSet {
  count: number;
  secondsEach?: number;
  secondsBefore?: number;
  secondsAfter?: number;
}

/** Writes a video of a drawn athlete doing squats, for Chromium's camera, and gives its path. */
export async function drawSquats(name: string, set: DrawnSet): Promise<string> {
  const { count, secondsEach = 2.4, secondsBefore = 4, secondsAfter = 15 } = set;
  const motion = motionOf('squat');
  const camera = cameraFor(motion, { ...PICTURE, yawDeg: 55 });
  const frames = film([reps(motion, 1, { secondsEach })], camera, { fps: FPS });
  const rep = await Promise.all(
    frames.map((frame) =>
      sharp(Buffer.from(athleteSvg(frame)))
        .blur(0.7)
        .jpeg()
        .toBuffer(),
    ),
  );
  const still = (seconds: number): Buffer[] => Array<Buffer>(seconds * FPS).fill(rep[0]!);
  const work = Array.from({ length: count }, () => rep).flat();

  const file = videoPath(name);
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, Buffer.concat([...still(secondsBefore), ...work, ...still(secondsAfter)]));
  return file;
}

export function videoPath(name: string): string {
  return path.join(ROOT, '.cache/videos', `${name}.mjpeg`);
}
