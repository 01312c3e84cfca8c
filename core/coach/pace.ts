import type { Profile } from '../exercises/profiles/types';
import { EVERY_FRAME, type PoseDemand } from '../pose/demand';
import type { Activity } from './activity';
import { Pair, type Sighting } from './sighting';
import type { CoachPhase } from './types';

/** Each is a little under a whole number of camera frames, at 15 or 30 a second, so that jitter skips no more. */
const REST_MS = { fast: 55, moving: 120, still: 250, alone: 450 };
/** Metres a second of the fastest joint. Hands are left out: they fidget, and elbows tell as much. */
const MOVING_FROM = 0.3;
/** In whole ways from the top to the bottom a second. Quick steps would slip between frames at the usual pace. */
const STIRRING_FROM = 0.4;
const FAST_FROM = 5;
const WATCHED = [Pair.shoulder, Pair.elbow, Pair.hip, Pair.knee, Pair.ankle];
/** A pace outlasts its cause by this long, since every movement stands still where it turns. */
const LINGER_MS = 700;
const ALONE_AFTER_MS = 5000;
/** The share of the time until a rep is expected to end that may be spent resting. */
const SAFE_SHARE = 0.5;
/** This little short of its end, a rep may end in any frame, unless the athlete has stopped there. */
const NEARLY_UP = { progress: 0.2, forMs: 500 };

/** Says how soon the coach needs its next frame. Each frame that it does without saves a run of the model. */
export class Pace {
  /** x and y in pixels of each watched joint when last seen, and NaN when it was not. */
  private readonly places = new Float64Array(4 * WATCHED.length).fill(NaN);
  private seenAt = 0;
  private movedAt = 0;
  private rushedAt = -Infinity;
  private progress = 0;
  /** The rep under way has been deep enough to count, and when it last had far to go. */
  private turned = false;
  private farAt = 0;

  /** `body` is null unless the athlete and the joints that the exercise needs are seen. */
  after(
    body: Sighting | null,
    t: number,
    phase: CoachPhase,
    profile: Profile,
    activity: Activity,
  ): PoseDemand {
    return {
      ...EVERY_FRAME,
      restMs: body ? this.restWith(body, t, profile, activity) : this.restWithout(t, phase),
    };
  }

  private restWithout(t: number, phase: CoachPhase): number {
    if (phase === 'active') return REST_MS.moving;
    return t - this.seenAt < ALONE_AFTER_MS ? REST_MS.still : REST_MS.alone;
  }

  private restWith(body: Sighting, t: number, profile: Profile, activity: Activity): number {
    const elapsedMs = t - this.seenAt;
    this.seenAt = t;
    if (profile.mode === 'hold') return REST_MS.still;

    const { progress, inPosition, inStartPose } = activity;
    // The first of some quick steps comes with no warning, and each is over in a quarter of a second.
    if (profile.alternates && inPosition) return t - activity.workedAt < LINGER_MS ? 0 : REST_MS.fast;
    const seconds = elapsedMs / 1000;
    const fallen = this.progress - progress;
    this.progress = progress;
    const stirs =
      this.furthestMove(body) > MOVING_FROM * seconds || Math.abs(fallen) > STIRRING_FROM * seconds;
    if (stirs || (inPosition && !inStartPose) || t - activity.workedAt < LINGER_MS) this.movedAt = t;
    if (Math.abs(fallen) > FAST_FROM * seconds) this.rushedAt = t;
    const usual =
      REST_MS[t - this.rushedAt < LINGER_MS ? 'fast' : t - this.movedAt < LINGER_MS ? 'moving' : 'still'];

    this.turned = progress >= 1 || (this.turned && inPosition && !inStartPose);
    if (!this.turned) return usual;
    const toGo = Math.max(0, progress - (180 - profile.top) / (180 - profile.bottom));
    if (toGo > NEARLY_UP.progress) this.farAt = t;
    const safeMs = fallen > 0 ? (SAFE_SHARE * toGo * elapsedMs) / fallen : Infinity;
    if (t - this.farAt > NEARLY_UP.forMs) return usual;
    if (safeMs < REST_MS.fast) return 0;
    return safeMs < usual || this.farAt < t ? REST_MS.fast : usual;
  }

  private furthestMove(body: Sighting): number {
    const { places } = this;
    let furthest = 0;
    for (let i = 0; i < 2 * WATCHED.length; i++) {
      const { px, py, weight } = body.at(WATCHED[i >> 1]!, i % 2 === 0 ? 0 : 1);
      const moved = Math.hypot(px - (places[2 * i] as number), py - (places[2 * i + 1] as number));
      if (weight > 0 && moved > furthest) furthest = moved;
      places[2 * i] = weight > 0 ? px : NaN;
      places[2 * i + 1] = py;
    }
    return furthest / body.pixelsPerMetre;
  }
}
