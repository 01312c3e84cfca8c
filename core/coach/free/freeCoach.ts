import { profileOf } from '../../exercises/profiles/profiles';
import { EVERY_FRAME } from '../../pose/demand';
import type { PoseFrame } from '../../pose/frame';
import { FrameRate } from '../frameRate';
import { Identity } from '../identity';
import { framingHint, SetupGuide } from '../setupGuide';
import { Sighting } from '../sighting';
import type { Cue } from '../types';
import type { Contender } from './contender';
import { Field } from './field';
import type { FreeCoach, FreeSet, FreeUpdate, Guess } from './types';

const LOST_AFTER_MS = 1500;
/** Any movement may be the first of some quick steps, so only a hold or an empty picture saves frames. */
const REST_MS = { watching: 55, idle: 250 };

class Recogniser implements FreeCoach {
  private readonly body = new Sighting();
  private readonly identity = new Identity();
  private readonly guide = new SetupGuide();
  private frameRate: FrameRate | undefined;
  private readonly field = new Field();
  private demand = EVERY_FRAME;
  private announced: Contender | null = null;
  private firstT = NaN;
  private t = -1;
  private seenAt = -Infinity;

  push(frame: PoseFrame): FreeUpdate {
    if (Number.isNaN(this.firstT)) this.firstT = frame.t;
    const t = frame.t - this.firstT;
    if (!(t > this.t)) return this.update([], false, null);
    const { body, identity, field, guide } = this;
    const seen = body.load(frame) && (field.leader ? identity.recognises(body, t) : identity.adopt(body, t));
    if (seen) this.seenAt = t;
    const closed = field.push(seen ? body : null, t);
    const { leader } = field;
    if (seen && leader?.toMs === t) identity.markWorkplace();

    const announce = leader !== null && leader !== this.announced;
    // A slow spell costs only its own set the form score.
    if (announce && !leader.tooSlow) this.frameRate = new FrameRate(profileOf(leader.exerciseId));
    this.announced = leader;
    const cues = announce ? countSoFar(leader) : [...(leader?.cues ?? [])];
    if (leader && this.frameRate?.fallsBehind(t - this.t, this.demand.restMs)) {
      field.stopJudging();
      cues.push({ kind: 'too-slow' });
    }
    // Hints are shown and never said: an athlete who has gone to drink wants no advice on framing.
    guide.show(framingHint(frame, seen ? body : null, seen, undefined), t);
    const idle = leader?.activity.holding === true || t - this.seenAt > LOST_AFTER_MS;
    this.demand = { ...EVERY_FRAME, restMs: idle ? REST_MS.idle : REST_MS.watching, atRest: idle };
    this.t = t;
    return this.update(cues, announce, closed);
  }

  result(): Guess | null {
    return this.field.result();
  }

  closeSet(): FreeSet | null {
    return this.field.close();
  }

  private update(cues: Cue[], announce: boolean, closed: FreeSet | null): FreeUpdate {
    const { leader } = this.field;
    const activity = leader?.activity;
    const lost = this.t - this.seenAt >= LOST_AFTER_MS;
    const finding = lost ? null : activity?.finding;
    return {
      phase: !leader ? 'setup' : lost ? 'lost' : 'active',
      hint: !leader || lost ? this.guide.shown : null,
      inStartPose: activity?.inStartPose ?? false,
      reps: activity?.reps ?? 0,
      holdMs: activity?.holdMs ?? 0,
      holding: activity?.holding ?? false,
      formScore: activity?.formScore ?? null,
      repProgress: lost ? 0 : (activity?.progress ?? 0),
      fault: finding?.fault ?? null,
      faultJoints: finding?.joints ?? [],
      cues,
      demand: this.demand,
      exercise: leader && { exerciseId: leader.exerciseId, variant: leader.activity.variant },
      announce,
      closed,
    };
  }
}

function countSoFar({ activity: { reps } }: Contender): Cue[] {
  return reps > 0 ? [{ kind: 'count', reps }] : [];
}

export function createFreeCoach(): FreeCoach {
  return new Recogniser();
}
