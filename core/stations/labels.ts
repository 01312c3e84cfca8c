import type { Place } from './places';
import { boundsContain, boundsOf, toScreen, type ScreenPoint, type Viewport } from './viewport';

/** Where something is drawn, by its centre. */
export interface Footprint extends ScreenPoint {
  readonly width: number;
  readonly height: number;
}

export interface Label extends Footprint {
  readonly key: string;
  readonly text: string;
}

const LETTER_PX = 7;
const LINE_PX = 16;
const MAX_LETTERS = 22;
const MAX_PLACES = 18;
/** How many of the biggest places in view compete for a label. */
const PLACE_CANDIDATES = 80;

/** A label whose top middle is at a point. */
export function labelBelow(key: string, name: string, { x, y }: ScreenPoint): Label {
  const letters = [...name];
  const text =
    letters.length > MAX_LETTERS
      ? `${letters
          .slice(0, MAX_LETTERS - 1)
          .join('')
          .trim()}…`
      : name;
  return { key, text, x, y: y + LINE_PX / 2, width: text.length * LETTER_PX, height: LINE_PX };
}

/** Keeps each label, in order, that covers nothing already drawn. */
export function withoutOverlaps(labels: readonly Label[], drawn: readonly Footprint[], gapPx = 0): Label[] {
  const taken = [...drawn];
  return labels.filter((label) => {
    const covers = taken.some(
      (other) =>
        Math.abs(other.x - label.x) < (other.width + label.width) / 2 + gapPx &&
        Math.abs(other.y - label.y) < (other.height + label.height) / 2 + gapPx,
    );
    if (!covers) taken.push(label);
    return !covers;
  });
}

/** Names for the biggest places in view. `places` is biggest first. */
export function placeLabels(places: readonly Place[], view: Viewport, drawn: readonly Footprint[]): Label[] {
  const bounds = boundsOf(view);
  const candidates: Label[] = [];
  for (let index = 0; index < places.length && candidates.length < PLACE_CANDIDATES; index++) {
    const place = places[index]!;
    if (boundsContain(bounds, place))
      candidates.push(labelBelow(String(place.id), place.name, toScreen(view, place)));
  }
  return withoutOverlaps(candidates, drawn, 10).slice(0, MAX_PLACES);
}
