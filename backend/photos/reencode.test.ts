import sharp from 'sharp';
import { expect, it, vi } from 'vitest';
import { picture } from '../testing/samples';
import { DECODES, reencode } from './reencode';

it.each([
  ['PNG', (image) => image.png({ compressionLevel: 1 })],
  ['progressive JPEG', (image) => image.jpeg({ progressive: true })],
])('refuses a %s of 14 megapixels, and states the limit', async (_, encode) => {
  await expect(reencode(await encode(picture(4000, 3500)).toBuffer())).rejects.toMatchObject({
    statusCode: 413,
    message: expect.stringMatching(/4000 × 3500.*13 for a PNG or a progressive JPEG/),
  });
});

it('refuses a thin strip', async () => {
  await expect(reencode(await picture(100_000, 2).png().toBuffer())).rejects.toThrow('20000 pixels a side');
});

it('takes a plain JPEG of that size', async () => {
  expect(await reencode(await picture(4000, 3500).jpeg().toBuffer())).toMatchObject({ width: 1600 });
});

it('decodes two photos at once, lets a few wait, and asks the others to come again', async () => {
  const upload = await picture().jpeg().toBuffer();
  const { toBuffer } = sharp.prototype;
  let release;
  const released = new Promise((resolve) => (release = resolve));
  const decode = vi.spyOn(sharp.prototype, 'toBuffer').mockImplementation(function (options) {
    return released.then(() => toBuffer.call(this, options));
  });

  const refusals = [];
  const uploads = Array.from({ length: DECODES.atOnce + DECODES.waiting + 3 }, () =>
    reencode(upload).catch(({ statusCode }) => void refusals.push(statusCode)),
  );
  await vi.waitFor(() => expect(refusals).toEqual([503, 503, 503]), { timeout: 20_000 });
  expect(decode).toHaveBeenCalledTimes(2);

  release();
  expect((await Promise.all(uploads)).filter(Boolean)).toHaveLength(18);
  expect(await reencode(upload)).toMatchObject({ width: 64 });
  decode.mockRestore();
});
