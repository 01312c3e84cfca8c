'worklet';

import type { Extent } from './picture';
import { wholePicture, type Region } from './region';

/** A close view's side, as a share of the picture's longer one. Neighbouring views overlap by over half. */
const CLOSE = 0.52;

/**
 * Where the detector looks in turn, the likeliest first. It finds people by their faces at 224 pixels, so it
 * misses a far athlete in the whole picture, and often one who lies or is upside down.
 */
export function viewsOf(extent: Extent): Region[] {
  const whole = wholePicture(extent);
  const side = CLOSE * whole.side;
  const places = (length: number): number[] =>
    length < 1.2 * side ? [length / 2] : [length / 2, side / 2, length - side / 2];
  const close = places(extent.height).flatMap((y) =>
    places(extent.width).map((x) => ({ x, y, side, angle: 0 })),
  );
  const turned = [0.5, -0.5, 1].map((share) => ({ ...whole, angle: share * Math.PI }));
  return [whole, ...close.slice(0, 3), ...turned, ...close.slice(3)];
}
