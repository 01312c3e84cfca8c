import { Pair, type Sighting } from './sighting';

/** How far the trunk can be from where it last was: this much, plus a brisk walk for the time unseen. */
const NEAR_M = 0.55;
const METRES_PER_SECOND = 1.5;
const SIZE_CHANGE = 1.4;
const SIZE_CHANGE_PER_SECOND = 0.6;

/** Tells the athlete from a bystander. Nobody crosses the picture, or changes size, between two frames. */
export class Identity {
  private x = NaN;
  private y = NaN;
  private pixelsPerMetre = NaN;
  private seenAt = 0;
  private strangerSince = Infinity;

  /** Takes whoever this is as the athlete. */
  adopt(body: Sighting, t: number): true {
    this.x = trunkAt(body, 'px');
    this.y = trunkAt(body, 'py');
    this.pixelsPerMetre = body.pixelsPerMetre;
    this.seenAt = t;
    this.strangerSince = Infinity;
    return true;
  }

  /** While somebody else is tracked the athlete is expected where they were, so waiting earns no trust. */
  recognises(body: Sighting, t: number): boolean {
    const seconds = (Math.min(t, this.strangerSince) - this.seenAt) / 1000;
    const metres =
      Math.hypot(trunkAt(body, 'px') - this.x, trunkAt(body, 'py') - this.y) / this.pixelsPerMetre;
    const zoom = body.pixelsPerMetre / this.pixelsPerMetre;
    const near = metres < NEAR_M + METRES_PER_SECOND * seconds;
    if (near && Math.max(zoom, 1 / zoom) < SIZE_CHANGE + SIZE_CHANGE_PER_SECOND * seconds) {
      return this.adopt(body, t);
    }
    this.strangerSince = Math.min(this.strangerSince, t);
    return false;
  }
}

function trunkAt(body: Sighting, axis: 'px' | 'py'): number {
  return (body.middle(Pair.shoulder, axis) + body.middle(Pair.hip, axis)) / 2;
}
