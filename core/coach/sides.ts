import type { Measurement } from '../contract/rep';
import { tiltOf, worldAngle } from './geometry';
import { LEFT, Pair, RIGHT, type Side, type Sighting } from './sighting';

const { shoulder, wrist, hip, knee, ankle } = Pair;

/** Reads something of each side. The side with more is named, once the two differ by `clearBy`. */
interface Sidedness {
  readonly pairs: readonly number[];
  readonly read: (body: Sighting, side: Side) => number;
  readonly clearBy: number;
}

const lower = (pair: number): Sidedness => ({
  pairs: [pair],
  read: (body, side) => body.at(pair, side).py / body.pixelsPerMetre,
  clearBy: 0.04,
});

const SIDEDNESS = {
  lowerShoulder: lower(shoulder),
  lowerHand: lower(wrist),
  kneeFurtherIn: {
    pairs: [hip, knee, ankle],
    read: (body, side) => {
      const inward = Math.sign(body.middle(hip, 'px') - body.at(hip, side).px);
      return (inward * (body.at(knee, side).px - body.at(ankle, side).px)) / body.pixelsPerMetre;
    },
    clearBy: 0.08,
  },
  /** Its thigh is the more level. */
  frontLeg: {
    pairs: [hip],
    read: (body, side) => tiltOf(body.at(hip, side), body.at(knee, side)),
    clearBy: 25,
  },
  lowerFoot: { ...lower(ankle), clearBy: 0.12 },
  higherKnee: {
    pairs: [hip],
    read: (body, side) => -body.at(knee, side).py / body.pixelsPerMetre,
    clearBy: 0.1,
  },
  moreBentKnee: {
    pairs: [hip],
    read: (body, side) => -worldAngle(body.at(hip, side), body.at(knee, side), body.at(ankle, side)),
    clearBy: 25,
  },
} as const satisfies Record<string, Sidedness>;

export type SidednessId = keyof typeof SIDEDNESS;

/** The model swaps limbs now and then, so a side needs a lead of this share of the frames. */
const CLEAR_LEAD = 0.6;

/** Names a side only where the frames agree on it. */
export class SideVote {
  private leftLead = 0;
  private frames = 0;

  constructor(private readonly id: SidednessId | undefined) {}

  add(body: Sighting): void {
    if (!this.id) return;
    const { pairs, read, clearBy }: Sidedness = SIDEDNESS[this.id];
    const more = body.seesBothSides(pairs) ? read(body, LEFT) - read(body, RIGHT) : 0;
    this.frames++;
    if (Math.abs(more) > clearBy) this.leftLead += Math.sign(more);
  }

  /** To be spread into a record. */
  result(): Pick<Measurement, 'side'> {
    if (Math.abs(this.leftLead) <= this.frames * CLEAR_LEAD) return {};
    return { side: this.leftLead > 0 ? 'left' : 'right' };
  }
}
