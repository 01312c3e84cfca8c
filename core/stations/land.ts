import { worldBox, type Viewport } from './viewport';

/** Outlines are SVG paths on a Mercator square of this side. */
export const LAND_SIDE = 2 ** 16;
/** Closer than this, the outlines are too coarse to tell a seafront from the sea. */
export const LAND_MAX_ZOOM = 9;
const FINE_FROM_ZOOM = 5;

/** One country's mainland, or one island. It reaches past the square's edge where it crosses the antimeridian. */
export interface Outline {
  readonly d: string;
  readonly box: readonly [left: number, top: number, right: number, bottom: number];
}

export interface Land {
  readonly coarse: readonly Outline[];
  readonly fine: readonly Outline[];
}

/** The outlines in view, joined into one path for each copy of the world that they show in. */
export function landIn(land: Land, view: Viewport, marginPx: number): { copy: number; d: string }[] {
  const { left, top, right, bottom } = worldBox(view, marginPx);
  const outlines = view.zoom < FINE_FROM_ZOOM ? land.coarse : land.fine;
  return [-1, 0, 1]
    .map((copy) => {
      const [west, east] = [(left - copy) * LAND_SIDE, (right - copy) * LAND_SIDE];
      const shown = outlines.filter(
        ({ box }) =>
          box[0] < east && box[2] > west && box[1] < bottom * LAND_SIDE && box[3] > top * LAND_SIDE,
      );
      return { copy, d: shown.map((outline) => outline.d).join('') };
    })
    .filter(({ d }) => d !== '');
}
