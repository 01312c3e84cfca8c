import { PHOTO_LIMITS } from '@ows/core/contract/api/photos';
import { Semaphore } from 'async-mutex';
import sharp, { type Metadata } from 'sharp';
import { Refusal } from '../http/refusal';

// No other decoder ever sees an upload, whatever it claims to be.
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

// Each photo is read once, so libvips' cache would only hold memory.
sharp.cache(false);

/** A PNG or a progressive JPEG may have to be held whole, where a plain JPEG is shrunk as it is read. */
const HELD_WHOLE_PIXELS = 13_000_000;
/** Resizing keeps many rows, so a thin strip of few pixels can take as much memory as a huge photo. */
const LONGEST_SIDE = 20_000;
export const DECODES = { atOnce: 2, waiting: 16 } as const;

const decoders = new Semaphore(DECODES.atOnce);
let admitted = 0;

async function inTurn<Result>(decode: () => Promise<Result>): Promise<Result> {
  if (admitted >= DECODES.atOnce + DECODES.waiting) {
    throw new Refusal(503, 'unavailable', 'The server is busy with other photos. Try again soon.', {
      retryAfterSeconds: 5,
    });
  }
  admitted++;
  return decoders.runExclusive(decode).finally(() => admitted--);
}

function refuseTooLarge({ width, height, format, isProgressive }: Metadata): void {
  const heldWhole = format === 'png' || isProgressive;
  const mostPixels = heldWhole ? HELD_WHOLE_PIXELS : PHOTO_LIMITS.pixels;
  if (width * height <= mostPixels && Math.max(width, height) <= LONGEST_SIDE) return;
  throw new Refusal(
    413,
    'tooManyPixels',
    `This photo is ${width} × ${height}. The limit is ${PHOTO_LIMITS.pixels / 1e6} megapixels, ` +
      `or ${HELD_WHOLE_PIXELS / 1e6} for a PNG or a progressive JPEG, and ${LONGEST_SIDE} pixels a side.`,
  );
}

function refuseDamaged(): never {
  throw new Refusal(422, 'damagedPhoto', 'This photo is damaged or cut short, and cannot be read.');
}

/** An upright JPEG within the long edge, with no EXIF or other metadata. */
export async function reencode(upload: Buffer): Promise<{ bytes: Buffer; width: number; height: number }> {
  if (!SIGNATURES.some((signature) => upload.subarray(0, signature.length).equals(signature))) {
    throw new Refusal(415, 'notAPhoto', 'This file is not a JPEG or PNG photo.');
  }
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  refuseTooLarge(await image.metadata().catch(refuseDamaged));
  const { data, info } = await inTurn(() =>
    image
      .autoOrient()
      .resize(PHOTO_LIMITS.longEdge, PHOTO_LIMITS.longEdge, { fit: 'inside', withoutEnlargement: true })
      .flatten({ background: 'white' })
      .jpeg({ quality: 82 })
      .toBuffer({ resolveWithObject: true })
      .catch(refuseDamaged),
  );
  return { bytes: data, width: info.width, height: info.height };
}
