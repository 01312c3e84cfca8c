import type { RepProfile, Rule } from '../exercises/profiles/types';
import { meets } from './conditions';
import { SideVote } from './sides';
import type { Sighting } from './sighting';
import { Tally } from './tally';

const SETS_OFF_MS = 600;
/** Frames this near each other bear each other out. One alone may be a slip. */
const READY_GAP_MS = 300;
/** While the athlete waits, only the last moments of the start pose are judged: getting into it is no fault. */
const WAIT = { fromDeg: 177, judgedMs: 1500 };
const LONGEST_FRAME_MS = 180;

/** What is seen in the start pose, just before a rep. */
export class Lead {
  /** The leg that will do the work shows as the athlete sets off: on top of a box both look alike. */
  side: SideVote | undefined;
  tallies: Tally[] = [];
  private readyAt = -Infinity;
  private nearlyReadyAt = -Infinity;
  private judgedSince = -Infinity;
  private judgedAt = -Infinity;

  constructor(
    private readonly profile: RepProfile,
    private readonly rules: readonly Rule[],
  ) {}

  /** Takes a frame between reps, and says whether one may begin now. */
  isReady(body: Sighting, t: number): boolean {
    const { setsOff, setsOffMs = SETS_OFF_MS, side } = this.profile;
    if (!setsOff) return true;
    if (meets(body, setsOff)) {
      if (t - this.nearlyReadyAt <= READY_GAP_MS) this.readyAt = t;
      else this.side = new SideVote(side);
      this.side?.add(body);
      this.nearlyReadyAt = t;
    }
    return t - this.readyAt <= setsOffMs;
  }

  /** Takes a frame in the start pose. `isBack` on the first after a movement. */
  judge(body: Sighting, angle: number, t: number, isBack: boolean): void {
    const hasWaited = angle > WAIT.fromDeg && t - this.judgedSince > WAIT.judgedMs;
    if (isBack || hasWaited || this.judgedSince === -Infinity) {
      this.tallies = this.rules.filter((rule) => rule.inStartPose).map((rule) => new Tally(rule));
      this.judgedSince = t;
    }
    for (const tally of this.tallies) tally.add(body, t, Math.min(t - this.judgedAt, LONGEST_FRAME_MS), true);
    this.judgedAt = t;
  }
}
