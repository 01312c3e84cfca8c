import path from 'node:path';
import sharp from 'sharp';
import { FRONTEND } from '../support/project';

const PAGE = '#0E0E0E';

/** `share` is how much of the picture's side the mark takes. Android crops an adaptive icon to two thirds. */
const ICONS = [
  { file: 'generated/icon.png', size: 1024, share: 0.875, opaque: true },
  { file: 'generated/adaptive-icon.png', size: 1024, share: 0.625, opaque: false },
  { file: 'generated/splash.png', size: 512, share: 1, opaque: false },
  { file: 'public/generated/icon.png', size: 512, share: 0.875, opaque: true },
];

export default async function drawIcons(): Promise<void> {
  for (const { file, size, share, opaque } of ICONS) {
    const mark = await sharp(path.join(FRONTEND, 'assets/mark.svg'))
      .resize(size * share)
      .toBuffer();
    const picture = sharp({
      create: { width: size, height: size, channels: 4, background: opaque ? PAGE : '#0000' },
    });
    await picture.composite([{ input: mark }]).toFile(path.join(FRONTEND, file));
  }
}
