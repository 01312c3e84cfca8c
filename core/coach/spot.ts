import { Pair, type Sighting } from './sighting';

/** The middle of the trunk in the picture, and how large the body is there. */
export interface Spot {
  readonly x: number;
  readonly y: number;
  readonly pixelsPerMetre: number;
}

export function spotOf(body: Sighting): Spot {
  return {
    x: (body.middle(Pair.shoulder, 'px') + body.middle(Pair.hip, 'px')) / 2,
    y: (body.middle(Pair.shoulder, 'py') + body.middle(Pair.hip, 'py')) / 2,
    pixelsPerMetre: body.pixelsPerMetre,
  };
}

/** `metres` is across the picture. `zoom` is the change in size, which shows a move towards the phone or away. */
export function isWithin(from: Spot, to: Spot, most: { metres: number; zoom: number }): boolean {
  const metres = Math.hypot(to.x - from.x, to.y - from.y) / from.pixelsPerMetre;
  const zoom = to.pixelsPerMetre / from.pixelsPerMetre;
  return metres < most.metres && Math.max(zoom, 1 / zoom) < most.zoom;
}
