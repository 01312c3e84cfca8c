import { PHOTO_LIMITS } from '@ows/core/contract/api/photos';
import sharp from 'sharp';
import { Refusal } from '../http/refusal';

// No other decoder ever sees an upload, whatever it claims to be.
const SIGNATURES = [Buffer.from('ffd8ff', 'hex'), Buffer.from('89504e470d0a1a0a', 'hex')];

// Each photo is read once, so libvips' cache would only hold memory.
sharp.cache(false);

function refuseDamaged(): never {
  throw new Refusal(422, 'damagedPhoto', 'This photo is damaged or cut short, and cannot be read.');
}

/** An upright JPEG within the long edge, with no EXIF or other metadata. */
export async function reencode(upload: Buffer): Promise<{ bytes: Buffer; width: number; height: number }> {
  if (!SIGNATURES.some((signature) => upload.subarray(0, signature.length).equals(signature))) {
    throw new Refusal(415, 'notAPhoto', 'This file is not a JPEG or PNG photo.');
  }
  const image = sharp(upload, { limitInputPixels: false, failOn: 'error' });
  const header = await image.metadata().catch(refuseDamaged);
  if (header.width * header.height > PHOTO_LIMITS.pixels) {
    const limit = `${PHOTO_LIMITS.pixels / 1e6} megapixels`;
    throw new Refusal(
      413,
      'tooManyPixels',
      `This photo is ${header.width} × ${header.height}. The limit is ${limit}.`,
    );
  }
  const { data, info } = await image
    .autoOrient()
    .resize(PHOTO_LIMITS.longEdge, PHOTO_LIMITS.longEdge, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(refuseDamaged);
  return { bytes: data, width: info.width, height: info.height };
}
