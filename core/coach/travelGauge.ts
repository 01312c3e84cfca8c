import type { RepProfile, Tracked } from '../exercises/profiles/types';
import type { Gauge } from './counter';
import { follow } from './geometry';
import { MEASURES } from './measures';
import { Pair, type Sighting } from './sighting';

/** How soon a reading is believed to be the start pose: one beyond it, one near it, and one past halfway. */
const LAG_MS = { beyond: 200, near: 4000, far: 15_000 };
/** The angle that stands for the profile's `metres`. */
const FULL = 90;

/** Reads a distance from the start pose as if it were an angle, so that one counter serves both. */
export class TravelGauge implements Gauge {
  private readonly fixed: number | undefined;
  private scale = NaN;
  /** Like every length here, in degrees that fall towards the far point. */
  private start = NaN;
  private deepest = Infinity;
  private rebound = -Infinity;

  constructor(
    private readonly tracked: Extract<Tracked, { kind: 'travel' }>,
    private readonly profile: RepProfile,
  ) {
    const from = 'measure' in tracked ? tracked.from : undefined;
    this.fixed = from === undefined ? undefined : this.inDegrees(from);
  }

  calibrate(body: Sighting): boolean {
    this.scale = body.pixelsPerMetre;
    const length = this.lengthOf(body);
    this.start = this.fixed ?? length;
    this.deepest = this.rebound = length;
    return 180 + length - this.start > this.profile.top;
  }

  read(body: Sighting, elapsedMs: number): number {
    const { top, bottom } = this.profile;
    const length = this.lengthOf(body);
    const angle = Math.min(180, 180 + length - this.start);
    if (this.fixed !== undefined || Number.isNaN(angle)) return angle;
    if (this.turnsShortOfStart(length, angle)) return 180;
    const lagMs = length > this.start ? LAG_MS.beyond : angle > (top + bottom) / 2 ? LAG_MS.near : LAG_MS.far;
    this.start = follow(this.start, length, elapsedMs, lagMs);
    return angle;
  }

  /**
   * An athlete who comes back by a whole rep's travel and turns again was at the start pose. The one that was
   * taken for it was a part of getting into place, such as kneeling upright on a bench.
   */
  private turnsShortOfStart(length: number, angle: number): boolean {
    const { top } = this.profile;
    if (angle > top || length < this.deepest) this.deepest = this.rebound = length;
    this.rebound = Math.max(this.rebound, length);
    if (this.rebound - this.deepest < FULL || this.rebound - length < (180 - top) / 2) return false;
    this.start = this.rebound;
    this.deepest = this.rebound = length;
    return true;
  }

  private lengthOf(body: Sighting): number {
    const { tracked } = this;
    if ('measure' in tracked) return this.inDegrees(MEASURES[tracked.measure](body));
    const pair = Pair[tracked.joint];
    return this.inDegrees(-(tracked.lower ? body.lowest(pair) : body.middle(pair, 'py')) / this.scale);
  }

  private inDegrees(metres: number): number {
    return (-FULL * metres) / this.tracked.metres;
  }
}
