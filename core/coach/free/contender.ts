import type { CameraExerciseId } from '../../exercises/ids';
import { profileOf } from '../../exercises/profiles/profiles';
import type { Profile } from '../../exercises/profiles/types';
import type { Activity } from '../activity';
import { activityFor, resultOf } from '../setResult';
import { Pair, type Sighting } from '../sighting';
import type { Cue } from '../types';
import { leastOf } from './evidence';
import type { Guess } from './types';

/** One exercise's own view of what the athlete is doing. */
export class Contender {
  readonly profile: Profile;
  /** What it would say of the newest frame. */
  readonly cues: Cue[] = [];
  readonly activity: Activity;
  /** When its first counted work began and its last ended. */
  fromMs = Infinity;
  toMs = -Infinity;
  tooSlow = false;
  private readonly needs: number[];

  constructor(readonly exerciseId: CameraExerciseId) {
    this.profile = profileOf(exerciseId);
    this.needs = this.profile.needs.map((name) => Pair[name]);
    this.activity = activityFor({ exerciseId });
  }

  /** Reps, or seconds of a hold. */
  get amount(): number {
    return this.activity.reps + this.activity.holdMs / 1000;
  }

  get isConvincing(): boolean {
    return this.amount >= leastOf(this.exerciseId);
  }

  /** `body` is null when the athlete is not seen. */
  push(body: Sighting | null, t: number): void {
    const { activity, cues, amount } = this;
    cues.length = 0;
    if (body?.seesOneSide(this.needs)) activity.push(body, t, cues);
    else activity.miss(t, cues);
    if (this.amount === amount) return;
    if (amount === 0) this.fromMs = t - (activity.details().repLog.at(-1)?.durationMs ?? activity.holdMs);
    this.toMs = t;
  }

  stopJudging(): void {
    this.tooSlow = true;
    this.activity.stopJudging();
  }

  guess(): Guess {
    return { exerciseId: this.exerciseId, ...resultOf(this.exerciseId, this.activity, this.tooSlow) };
  }
}
