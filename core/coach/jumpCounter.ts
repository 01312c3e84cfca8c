import type { RepProfile } from '../exercises/profiles/types';
import type { Try } from './counter';
import { RepCounter } from './repCounter';
import { Pair, type Sighting } from './sighting';
import type { Variants } from './variants';

/** From legs that are nearly straight to the top of the jump. */
const TAKE_OFF_MS = 500;

/** Holds each try back until the feet have left the ground. One with no jump, such as a landing, is no try. */
export class JumpCounter extends RepCounter {
  private held: Try | null = null;
  private heldAt = 0;
  private groundPy = NaN;

  constructor(
    profile: RepProfile,
    private readonly jumpM: number,
    variants: Variants,
  ) {
    super(profile, variants);
  }

  override get stalled(): null {
    return null;
  }

  override push(body: Sighting, t: number): Try | null {
    const ended = super.push(body, t);
    const feetPy = body.lowest(Pair.ankle);
    if (ended && ended.missedFor !== 'lockout') {
      this.held = ended;
      this.heldAt = t;
    }
    if (t - this.heldAt > TAKE_OFF_MS) this.held = null;
    const { held } = this;
    if (!held && this.progress > 0.6) this.groundPy = feetPy;
    if (!held || !(this.groundPy - feetPy > this.jumpM * body.pixelsPerMetre)) return null;
    this.held = null;
    return held;
  }
}
