import type { Profile, RepProfile } from '../exercises/profiles/types';
import { EVERY_FRAME, type PoseDemand } from '../pose/demand';
import type { Activity } from './activity';
import type { Sighting } from './sighting';
import { Tempo } from './tempo';
import type { CoachPhase } from './types';

/** Each is a little under a whole number of camera frames, at 15 or 30 a second, so that jitter skips no more. */
const REST_MS = { fast: 55, moving: 120, slow: 185, still: 250, holding: 385, alone: 450 };
const CAMERA_FRAME_MS = 30;
const ALONE_AFTER_MS = 5000;
/** Quick steps have no pause this long. */
const STEPPING_MS = 700;
/** The share of the time until a rep is expected to end that may be spent resting. */
const SAFE_SHARE = 0.5;
const WAY_BACK_FROM = 1.2;
/** This little short of its end, a rep may end in any frame, unless the athlete has stopped there. */
const NEARLY_UP = { progress: 0.2, forMs: 500 };

/** Says how soon the coach needs its next frame. Each frame that it does without saves a run of the model. */
export class Pace {
  private readonly tempo: Tempo;
  private seenAt = 0;
  private progress = 0;
  /** The rep under way has been deep enough to count, and when it last had far to go. */
  private turned = false;
  private farAt = 0;

  constructor(private readonly profile: Profile) {
    this.tempo = new Tempo(profile.mode === 'reps' && Boolean(profile.setsOff ?? profile.lowersFor));
  }

  /** `body` is null unless the athlete and the joints that the exercise needs are seen. */
  after(body: Sighting | null, t: number, phase: CoachPhase, activity: Activity): PoseDemand {
    const { profile } = this;
    if (!body) return { ...EVERY_FRAME, restMs: this.restWithout(t, phase) };
    const elapsedMs = t - this.seenAt;
    this.seenAt = t;
    if (profile.mode === 'hold') return this.inHold(body, t, elapsedMs, activity);
    const restMs = this.restInReps(body, t, elapsedMs, profile, activity);
    // A rep that is done on the spot changes the picture no more than a sway does.
    const atRest = activity.inStartPose && !profile.onTheSpot && restMs >= REST_MS.moving;
    return { ...EVERY_FRAME, restMs, atRest };
  }

  private restWithout(t: number, phase: CoachPhase): number {
    if (phase === 'active') return REST_MS.moving;
    return t - this.seenAt < ALONE_AFTER_MS ? REST_MS.still : REST_MS.alone;
  }

  private inHold(body: Sighting, t: number, elapsedMs: number, activity: Activity): PoseDemand {
    const tempo = this.tempo.after(body, activity, 0, t, elapsedMs);
    // At a hold's pace, tracking would lose an athlete who kicks up or gets down.
    if (!activity.inPosition) return { ...EVERY_FRAME, restMs: REST_MS[tempo] };
    const isSure = activity.workedAt === t && !activity.finding;
    return { ...EVERY_FRAME, restMs: isSure ? REST_MS.holding : REST_MS.still, atRest: true };
  }

  private restInReps(
    body: Sighting,
    t: number,
    elapsedMs: number,
    profile: RepProfile,
    activity: Activity,
  ): number {
    const { progress, inPosition, inStartPose } = activity;
    // The first of some quick steps comes with no warning, and each is over in a quarter of a second.
    if (profile.alternates && inPosition) return t - activity.workedAt < STEPPING_MS ? 0 : REST_MS.fast;
    const fallen = this.progress - progress;
    this.progress = progress;
    const usual = REST_MS[this.tempo.after(body, activity, -fallen, t, elapsedMs)];

    this.turned = progress >= 1 || (this.turned && inPosition && !inStartPose);
    if (!this.turned) return usual;
    const toGo = Math.max(0, progress - (180 - profile.top) / (180 - profile.bottom));
    if (toGo > NEARLY_UP.progress) this.farAt = t;
    const safeMs = fallen > 0 ? (SAFE_SHARE * toGo * elapsedMs) / fallen : Infinity;
    // The angle opens ever faster on the way back, so the slow pace ends early.
    const onWayBack = safeMs < usual || (fallen > 0 && progress < WAY_BACK_FROM);
    const atMost = onWayBack ? Math.min(usual, REST_MS.moving) : usual;
    if (t - this.farAt > NEARLY_UP.forMs) return atMost;
    if (safeMs < CAMERA_FRAME_MS) return 0;
    return safeMs < REST_MS.moving || this.farAt < t ? REST_MS.fast : atMost;
  }
}
