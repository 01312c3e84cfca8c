import { existsSync, readdirSync } from 'node:fs';

/** Every file and folder under a media folder, relative to it. */
export function mediaEntries(mediaDir: string): string[] {
  return existsSync(mediaDir) ? readdirSync(mediaDir, { recursive: true, encoding: 'utf8' }) : [];
}

export function mediaPhotos(mediaDir: string): string[] {
  return mediaEntries(mediaDir).filter((path) => path.endsWith('.jpg'));
}
