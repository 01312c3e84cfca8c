import { REEL, type Story } from '@ows/core/reel/story';
import { momentAt, reelSeconds } from '@ows/core/reel/timeline';
import { toByteArray } from 'base64-js';
import { BufferTarget, canEncodeVideo, CanvasSource, Mp4OutputFormat, Output } from 'mediabunny';

import { drawMoment, PHOTO_OVERSIZE, type Photo } from './scenes';

/** Font files in base64, by family, filled in at build time. */
declare const FONT_FILES: Record<string, string>;

const { width, height, fps } = REEL;
const BITRATE = 3_000_000;

export async function canEncode(): Promise<boolean> {
  return typeof OffscreenCanvas !== 'undefined' && canEncodeVideo('avc', { width, height, bitrate: BITRATE });
}

async function loadFonts(): Promise<void> {
  const faces = typeof document === 'undefined' ? (self as unknown as Document).fonts : document.fonts;
  for (const [family, base64] of Object.entries(FONT_FILES)) {
    faces.add(await new FontFace(family, new Uint8Array(toByteArray(base64)), { weight: 'bold' }).load());
  }
}

/** Scaled once, so that each frame only copies it. A photo that will not open is left out. */
async function loadPhotos(story: Story): Promise<Photo[]> {
  const photos: Photo[] = [];
  for (const { base64, clock } of story.photos) {
    const original = await createImageBitmap(new Blob([new Uint8Array(toByteArray(base64))])).catch(
      () => null,
    );
    if (!original) continue;
    const scale = PHOTO_OVERSIZE * Math.min(width / original.width, height / original.height);
    const image = new OffscreenCanvas(Math.ceil(original.width * scale), Math.ceil(original.height * scale));
    const context = Object.assign(image.getContext('2d')!, { imageSmoothingQuality: 'high' });
    context.drawImage(original, 0, 0, image.width, image.height);
    original.close();
    photos.push({ image, clock });
  }
  return photos;
}

/** An H.264 MP4 with its index first, so that it plays while it is still being sent. */
export async function encodeReel(story: Story, onProgress: (share: number) => void): Promise<Uint8Array> {
  const [photos] = await Promise.all([loadPhotos(story), loadFonts()]);
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d', { alpha: false })!;
  const source = new CanvasSource(canvas, { codec: 'avc', bitrate: BITRATE });
  const output = new Output({
    format: new Mp4OutputFormat({ fastStart: 'in-memory' }),
    target: new BufferTarget(),
  });
  output.addVideoTrack(source, { frameRate: fps });
  await output.start();

  const frames = reelSeconds(photos.length) * fps;
  for (let frame = 0; frame < frames; frame++) {
    drawMoment(context, story, photos, momentAt(frame / fps, photos.length));
    await source.add(frame / fps, 1 / fps);
    if (frame % 10 === 0) onProgress(frame / frames);
  }
  await output.finalize();
  return new Uint8Array(output.target.buffer!);
}
