import type { Sighting } from './sighting';
import { isWithin, type Spot, spotOf } from './spot';

/** How far the trunk can be from where it last was: this much, plus a brisk walk for the time unseen. */
const NEAR_M = 0.55;
const METRES_PER_SECOND = 1.5;
const SIZE_CHANGE = 1.4;
const SIZE_CHANGE_PER_SECOND = 0.6;

function canReach(from: Spot | null, to: Spot, seconds: number): boolean {
  const metres = NEAR_M + METRES_PER_SECOND * seconds;
  return (
    from !== null && isWithin(from, to, { metres, zoom: SIZE_CHANGE + SIZE_CHANGE_PER_SECOND * seconds })
  );
}

/** Tells the athlete from a bystander. Nobody crosses the picture, or changes size, between two frames. */
export class Identity {
  private last: Spot | null = null;
  private workplace: Spot | null = null;
  private seenAt = 0;
  private strangerSince = Infinity;

  /** Takes whoever this is as the athlete. */
  adopt(body: Sighting, t: number): true {
    this.last = spotOf(body);
    this.seenAt = t;
    this.strangerSince = Infinity;
    return true;
  }

  /** Whoever turns up where the work was done is the athlete, even if somebody else was adopted meanwhile. */
  markWorkplace(): void {
    this.workplace = this.last;
  }

  /** While somebody else is tracked the athlete is expected where they were, so waiting earns no trust. */
  recognises(body: Sighting, t: number): boolean {
    const spot = spotOf(body);
    const seconds = (Math.min(t, this.strangerSince) - this.seenAt) / 1000;
    if (canReach(this.last, spot, seconds) || canReach(this.workplace, spot, 0)) return this.adopt(body, t);
    this.strangerSince = Math.min(this.strangerSince, t);
    return false;
  }
}
