import type { Place } from './places';
import { boundsContain, boundsOf, toScreen, type ScreenPoint, type Size, type Viewport } from './viewport';

/** Where something is drawn, by its centre. */
export interface Footprint extends ScreenPoint, Size {}

/** Something on the map that would like its name shown. */
export interface Named extends Footprint {
  readonly key: string;
  readonly name: string;
}

export interface Label extends Footprint {
  readonly of: Named;
}

export const LABEL_LINE_PX = 15;
export const MAX_LABEL_LINES = 2;
const MAX_LABEL_PX = 108;
const LETTER_PX = 6.6;
const GAP_PX = 5;
/** A name keeps further than that from every other pin, so that it is plain whose it is. */
const CLEAR_PX = 6;
const TOWN_DOT_PX = 6;
/** How many of the biggest places in view compete for a label. */
const PLACE_CANDIDATES = 60;

function overlap(a: Footprint, b: Footprint, gapPx: number): boolean {
  return (
    Math.abs(a.x - b.x) < (a.width + b.width) / 2 + gapPx &&
    Math.abs(a.y - b.y) < (a.height + b.height) / 2 + gapPx
  );
}

/** Below, above, right and left, in order of preference. */
function labelsAround(of: Named): Label[] {
  const textPx = of.name.length * LETTER_PX + LETTER_PX;
  const width = Math.min(textPx, MAX_LABEL_PX);
  const height = Math.min(MAX_LABEL_LINES, Math.ceil(textPx / width)) * LABEL_LINE_PX;
  const [down, across] = [(of.height + height) / 2 + GAP_PX, (of.width + width) / 2 + GAP_PX];
  return [{ y: of.y + down }, { y: of.y - down }, { x: of.x + across }, { x: of.x - across }].map(
    (place) => ({
      of,
      x: of.x,
      y: of.y,
      width,
      height,
      ...place,
    }),
  );
}

/** Gives each name, in order, the first free place beside it on the screen. A name with none is left out. */
export function layOutLabels(
  named: readonly Named[],
  screen: Size,
  drawn: readonly Footprint[],
  gapPx = 0,
): Label[] {
  const labels: Label[] = [];
  const isFree = (spot: Footprint, owner: Named): boolean =>
    Math.abs(spot.x - screen.width / 2) <= (screen.width - spot.width) / 2 &&
    Math.abs(spot.y - screen.height / 2) <= (screen.height - spot.height) / 2 &&
    !drawn.some((other) => other !== owner && overlap(spot, other, CLEAR_PX)) &&
    !labels.some((other) => overlap(spot, other, gapPx) || overlap(spot, other.of, gapPx));
  for (const one of named) {
    // A town's dot is drawn only with its name, so it needs room too.
    const label =
      (drawn.includes(one) || isFree(one, one)) && labelsAround(one).find((spot) => isFree(spot, one));
    if (label) labels.push(label);
  }
  return labels;
}

/** The biggest places in view, as dots. `places` is biggest first. */
export function placesIn(places: readonly Place[], view: Viewport): Named[] {
  const bounds = boundsOf(view);
  const found: Named[] = [];
  for (let index = 0; index < places.length && found.length < PLACE_CANDIDATES; index++) {
    const place = places[index]!;
    if (place.lat < bounds.south || place.lat > bounds.north || !boundsContain(bounds, place)) continue;
    found.push({
      key: String(place.id),
      name: place.name,
      ...toScreen(view, place),
      width: TOWN_DOT_PX,
      height: TOWN_DOT_PX,
    });
  }
  return found;
}
