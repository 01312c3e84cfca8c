import type { RepProfile, Travel } from '../exercises/profiles/types';
import { MEASURES } from './measures';
import { Pair, type PairName, type Sighting } from './sighting';
import { type Spot, spotOf } from './spot';

/** An athlete who grows or shrinks by this much in a rep is walking. */
const MOST_ZOOM = 1.75;
/** The share of the travel that a planted joint may go along with, as it does under a hand-held phone. */
const MOST_DRAG = 0.6;

function heightPx(body: Sighting, name: PairName | undefined): number {
  if (!name) return NaN;
  const pair = Pair[name];
  return body.left(pair).weight + body.right(pair).weight > 0 ? -body.middle(pair, 'py') : NaN;
}

const moving = (body: Sighting, way: Travel): number =>
  'measure' in way ? MEASURES[way.measure](body) : heightPx(body, way.joint);

const planted = (body: Sighting, way: Travel): number =>
  'measure' in way ? NaN : heightPx(body, way.planted);

/** Where the body was when it last was in the start pose. */
export class Origin {
  t = 0;
  spot: Spot = { x: 0, y: 0, pixelsPerMetre: 0 };
  readonly places: { readonly way: Travel; readonly rulesOut: boolean; moving: number; planted: number }[];

  constructor({ travel, unless = [] }: RepProfile) {
    this.places = [...travel, ...unless].map((way) => ({
      way,
      rulesOut: unless.includes(way),
      moving: NaN,
      planted: NaN,
    }));
  }

  /** Whether the athlete is still about as far from the phone. */
  isNear(body: Sighting): boolean {
    const zoom = body.pixelsPerMetre / this.spot.pixelsPerMetre;
    return zoom < MOST_ZOOM && zoom > 1 / MOST_ZOOM;
  }

  mark(body: Sighting, t: number): void {
    this.t = t;
    this.spot = spotOf(body);
    for (const place of this.places) {
      place.moving = moving(body, place.way);
      place.planted = planted(body, place.way);
    }
  }
}

/** How far the body has moved from there, in shares of what a rep needs. */
export class Journey {
  private readonly legs: { readonly from: Origin['places'][number]; gone: number; slipped: number }[];

  constructor(private readonly origin: Origin) {
    this.legs = origin.places.map((from) => ({ from, gone: 0, slipped: 0 }));
  }

  /** Nothing when the planted joint did more of the moving, as in a wave or a jumping jack. */
  get share(): number {
    let share = this.legs.some(({ from }) => !from.rulesOut) ? 0 : 1;
    for (const { from, gone, slipped } of this.legs) {
      if (from.rulesOut && gone >= 1) return 0;
      if (!from.rulesOut && slipped <= gone) share = Math.max(share, gone);
    }
    return share;
  }

  add(body: Sighting): void {
    const { pixelsPerMetre } = this.origin.spot;
    if (!this.origin.isNear(body)) return;
    for (const leg of this.legs) {
      const { way } = leg.from;
      const needed = 'measure' in way ? way.grows : way.rises * pixelsPerMetre;
      const gone = (moving(body, way) - leg.from.moving) / needed;
      const slipped = (leg.from.planted - planted(body, way)) / needed;
      if (Number.isNaN(slipped) && 'joint' in way && way.onlyIfSeen) continue;
      if (gone > leg.gone) leg.gone = gone;
      if (slipped > leg.slipped) leg.slipped = slipped;
      if (-slipped / MOST_DRAG > leg.slipped) leg.slipped = -slipped / MOST_DRAG;
    }
  }
}
