import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import sharp from 'sharp';
import { expect, it } from 'vitest';
import { PACKAGE_ROOT } from '../paths';
import { reencode } from './reencode';

const read = (name) => readFileSync(join(PACKAGE_ROOT, '../shared/photos', name));
const thumbnail = (image) => image.resize(24, 24, { fit: 'fill' }).greyscale().raw().toBuffer();
const difference = (a, b) => a.reduce((sum, value, index) => sum + Math.abs(value - b[index]), 0) / a.length;

it.each(['Landscape_3.jpg', 'Landscape_5.jpg', 'Landscape_6.jpg', 'Portrait_6.jpg', 'with-gps.jpg'])(
  'brings %s to 1600 px without EXIF',
  async (name) => {
    expect((await sharp(read(name)).metadata()).exif).toBeDefined();
    const { bytes } = await reencode(read(name));
    const { width, height, exif, xmp } = await sharp(bytes).metadata();
    expect([Math.max(width, height), exif, xmp]).toEqual([1600, undefined, undefined]);
    expect(height > width).toBe(name.startsWith('Portrait'));
  },
);

it('shows one scene the same way up, whichever way it was stored', async () => {
  // Orientation 3 is stored upside down, so half a turn of its raw pixels is the upright picture.
  const upright = await thumbnail(sharp(read('Landscape_3.jpg')).rotate(180));
  for (const name of ['Landscape_3.jpg', 'Landscape_5.jpg', 'Landscape_6.jpg']) {
    expect(difference(await thumbnail(sharp((await reencode(read(name))).bytes)), upright)).toBeLessThan(3);
    expect(difference(await thumbnail(sharp(read(name))), upright)).toBeGreaterThan(15);
  }
});
