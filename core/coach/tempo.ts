import type { Activity } from './activity';
import { Pair, type Sighting } from './sighting';

/** Metres a second of the fastest joint. Hands are left out: they fidget, and elbows tell as much. */
const SPEED_FROM = { slow: 0.3, moving: 1.2 };
const WATCHED = [Pair.shoulder, Pair.elbow, Pair.hip, Pair.knee, Pair.ankle];
/** In whole ways from the top to the bottom a second. */
const PROGRESS_FROM = { slow: 0.4, fast: 5 };
/** After a rep that was not `fast`, a sudden change is only the angle's leap near a straight limb. */
const REP_MS = { fastUnder: 800, slowFrom: 1200 };
/** A camera with frames further apart would have every other one skipped at the slow pace, which leaves too few. */
const COARSE_FROM_MS = 150;
const A_REP_FROM = 0.5;
/** A tempo outlasts its cause by this long, since every movement stands still where it turns. */
const LINGER_MS = 700;

/** Follows how quickly an athlete does their reps. */
export class Tempo {
  /** x and y in pixels of each watched joint when last seen, and NaN when it was not. */
  private readonly places = new Float64Array(4 * WATCHED.length).fill(NaN);
  private readonly lastAt = { slow: 0, moving: 0, fast: -Infinity };
  private startPoseAt = 0;
  private inRep = false;
  /** A first rep may be as quick as any. */
  private lastRepMs = 0;
  private shortestGapMs = Infinity;

  /** `watchesStart` for an exercise whose setting off must be seen or timed, however brief it is. */
  constructor(private readonly watchesStart: boolean) {}

  /** `gain` is how far the rep's progress has risen in the `elapsedMs` since the frame before. */
  after(
    body: Sighting,
    activity: Activity,
    gain: number,
    t: number,
    elapsedMs: number,
  ): 'still' | 'slow' | 'moving' | 'fast' {
    const { lastAt } = this;
    const seconds = elapsedMs / 1000;
    const change = Math.abs(gain);
    const speed = this.furthestMove(body) / seconds;
    const atWork = (activity.inPosition && !activity.inStartPose) || t - activity.workedAt < LINGER_MS;
    const stirs = speed > SPEED_FROM.slow || change > PROGRESS_FROM.slow * seconds;
    if (atWork || stirs) lastAt.slow = t;
    // Only a quick way out can hide the far point.
    if (speed > SPEED_FROM.moving && gain > 0) lastAt.moving = t;
    if (change > PROGRESS_FROM.fast * seconds) lastAt.fast = t;
    this.timeRep(activity, t);
    if (elapsedMs > 0) this.shortestGapMs = Math.min(this.shortestGapMs, elapsedMs);

    // Progress stands exactly still only when the frame was doubted. Close frames give tracking a chance to mend.
    if (gain === 0 && activity.progress > 0 && !activity.inStartPose) return 'fast';
    if (this.watchesStart && activity.inStartPose && stirs) return 'fast';
    if (t - lastAt.fast < LINGER_MS && this.lastRepMs < REP_MS.fastUnder) return 'fast';
    if (t - lastAt.slow >= LINGER_MS) return 'still';
    const isSlow = t - lastAt.moving >= LINGER_MS && this.lastRepMs >= REP_MS.slowFrom;
    if (!isSlow || this.watchesStart || this.shortestGapMs >= COARSE_FROM_MS) return 'moving';
    return activity.inStartPose && !stirs ? 'still' : 'slow';
  }

  private timeRep({ progress, inStartPose }: Activity, t: number): void {
    this.inRep ||= progress > A_REP_FROM;
    if (!inStartPose) return;
    if (this.inRep) this.lastRepMs = t - this.startPoseAt;
    this.inRep = false;
    this.startPoseAt = t;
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
