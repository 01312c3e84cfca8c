const ROUTE_SECONDS = 10;
const PHOTO_SECONDS = 2;
const ALL_PHOTOS_SECONDS = 13;
const RESULT_SECONDS = 6;

export interface Moment {
  readonly scene: 'route' | 'photo' | 'result';
  /** Which photo. */
  readonly index: number;
  /** From 0 to 1 through the scene. */
  readonly progress: number;
}

function photosSeconds(photoCount: number): number {
  return Math.min(photoCount * PHOTO_SECONDS, ALL_PHOTOS_SECONDS);
}

/** From 16 to 29: many photos are each shown more briefly. */
export function reelSeconds(photoCount: number): number {
  return ROUTE_SECONDS + photosSeconds(photoCount) + RESULT_SECONDS;
}

/** The route comes first, then each photo, then the result. */
export function momentAt(seconds: number, photoCount: number): Moment {
  if (seconds < ROUTE_SECONDS) return { scene: 'route', index: 0, progress: seconds / ROUTE_SECONDS };
  const resultSeconds = seconds - ROUTE_SECONDS - photosSeconds(photoCount);
  if (resultSeconds >= 0) return { scene: 'result', index: 0, progress: resultSeconds / RESULT_SECONDS };
  const photo = ((seconds - ROUTE_SECONDS) / photosSeconds(photoCount)) * photoCount;
  return { scene: 'photo', index: Math.floor(photo), progress: photo % 1 };
}
