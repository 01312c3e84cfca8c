import type { PoseFrame, Seat } from '../pose/frame';
import type { Coach, CoachUpdate } from './types';

/** Longer than anyone passes through a start pose in the middle of their own reps. */
const HELD_MS = 450;
/** By then whoever is counted is the athlete, even if they never waited in the start pose. */
const SETTLED_AFTER_REPS = 5;
/** A second person who has not taken the start pose in this time makes room for the next. */
const TURN_MS = 3000;
const PROVEN = 2;
const NOBODY = { landmarks: null, world: null };

/** Someone in the picture, with a coach of their own. */
class Candidate {
  held = false;
  worked = false;
  private inStartPoseSince = Infinity;

  constructor(
    readonly coach: Coach,
    readonly since = 0,
  ) {}

  /** A bystander may stand as if to squat, and a neighbour may do reps. The athlete does both, in that order. */
  get claim(): number {
    return Number(this.held) + Number(this.worked);
  }

  get waiting(): boolean {
    return this.inStartPoseSince < Infinity;
  }

  push(frame: PoseFrame): CoachUpdate {
    const update = this.coach.push(frame);
    this.inStartPoseSince = update.inStartPose ? Math.min(this.inStartPoseSince, frame.t) : Infinity;
    this.held ||= update.holding || (!this.worked && frame.t - this.inStartPoseSince >= HELD_MS);
    this.worked = update.reps + update.holdMs > 0;
    return update;
  }
}

/**
 * Coaches whoever takes the exercise's start pose. Until that is settled a second person is coached in
 * silence, so that turning to them loses none of their reps.
 */
export function coachWhoeverStarts(createCoach: () => Coach): Coach {
  let lead = new Candidate(createCoach());
  let other: Candidate | null = null;
  let seat: Seat = 0;
  let opening: PoseFrame | undefined;

  function newcomer(t: number): Candidate {
    const coach = createCoach();
    // A coach's clock starts at its first frame, and both must keep the same time.
    if (opening && opening.t < t) coach.push(opening);
    return new Candidate(coach, t);
  }

  function push(frame: PoseFrame): CoachUpdate {
    opening ??= { ...frame, ...NOBODY };
    const second = { ...frame, ...(frame.other ?? NOBODY) };
    // A frame that was already under way when the seats changed has its two people the old way round.
    const [own, others] = (frame.seat ?? seat) === seat ? [frame, second] : [second, frame];
    let update = lead.push(own);
    let { restMs, atRest } = update.demand;

    other = others.landmarks ? (other ?? newcomer(frame.t)) : null;
    if (other) {
      const theirs = other.push(others);
      restMs = Math.min(restMs, theirs.demand.restMs);
      atRest &&= theirs.demand.atRest;
      if (other.claim > lead.claim) {
        [lead, other, update] = [other, lead, theirs];
        seat = seat === 0 ? 1 : 0;
      }
    }
    const settled = lead.claim === PROVEN || update.reps >= SETTLED_AFTER_REPS;
    const turnIsOver = other !== null && !other.held && frame.t - other.since > TURN_MS && !other.waiting;
    return { ...update, demand: { restMs, atRest, lookAround: !settled && !turnIsOver, seat } };
  }

  return { push, result: () => lead.coach.result() };
}
