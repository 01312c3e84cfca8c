import { SET_LIMITS } from '../contract/workout';
import { profileOf } from '../exercises/profiles/profiles';
import type { Profile } from '../exercises/profiles/types';
import { EVERY_FRAME } from '../pose/demand';
import type { PoseFrame } from '../pose/frame';
import type { JointIndex } from '../pose/joints';
import type { Activity } from './activity';
import { FrameRate } from './frameRate';
import { Identity } from './identity';
import { Pace } from './pace';
import { activityFor, resultOf } from './setResult';
import { framingHint, SetupGuide } from './setupGuide';
import { Pair, Sighting } from './sighting';
import { coachWhoeverStarts } from './startPose';
import type { Coach, CoachOptions, CoachPhase, CoachUpdate, Cue, SetResult, SetupHint } from './types';

const START_POSE_MS = 700;
/** With advice on the framing pending, the start waits for it to be said. Reps count meanwhile. */
const START_POSE_ADVISED_MS = 3500;
const LOST_AFTER_MS = 1500;
const AWAY_ENDS_SET_MS = 20_000;
const AFTER_TARGET_MS = 4000;
const MID_REP = 0.25;
const NO_JOINTS: readonly JointIndex[] = [];

/** Runs one set from the setup guide to its end. What differs between exercises is in the profile. */
class SetCoach implements Coach {
  private readonly profile: Profile;
  private readonly needs: number[];
  private readonly needsInSetup: number[];
  private readonly activity: Activity;
  private readonly body = new Sighting();
  private readonly identity = new Identity();
  private readonly guide = new SetupGuide();
  private readonly pace: Pace;
  private readonly frameRate: FrameRate;
  private demand = EVERY_FRAME;
  private phase: CoachPhase = 'setup';
  private firstT = NaN;
  /** Milliseconds since the first frame, as are all the times below. */
  private t = -1;
  private seenAt = 0;
  private startPoseSince = Infinity;
  private startedAt = 0;
  private targetReached = false;

  constructor(private readonly options: CoachOptions) {
    this.profile = profileOf(options.exerciseId, options.variant);
    this.needs = this.profile.needs.map((name) => Pair[name]);
    this.needsInSetup = this.needs.concat(this.profile.needsToStart?.map((name) => Pair[name]) ?? []);
    this.activity = activityFor(options);
    this.pace = new Pace(this.profile);
    this.frameRate = new FrameRate(this.profile);
  }

  push(frame: PoseFrame): CoachUpdate {
    const cues: Cue[] = [];
    if (Number.isNaN(this.firstT)) this.firstT = frame.t;
    const t = frame.t - this.firstT;
    if (this.phase !== 'ended' && t > this.t) {
      const gapMs = t - this.t;
      this.t = t;
      this.watch(frame, cues);
      // On the slowest devices a hold would never start.
      const triesToHold = this.profile.mode === 'hold' && this.activity.inPosition;
      if (this.phase === 'active' || triesToHold) this.checkFrameRate(gapMs, cues);
      if (this.phase !== 'setup') this.checkEnd(cues);
      this.demand = this.pace.after(this.seenAt === t ? this.body : null, t, this.phase, this.activity);
    }
    const { phase, activity } = this;
    const finding = phase === 'lost' || phase === 'ended' ? null : activity.finding;
    return {
      phase,
      hint: phase === 'setup' || phase === 'lost' ? this.guide.shown : null,
      inStartPose: this.seenAt === this.t && activity.inStartPose,
      reps: activity.reps,
      holdMs: activity.holdMs,
      holding: phase === 'active' && activity.holding,
      formScore: activity.formScore,
      repProgress: phase === 'lost' ? 0 : activity.progress,
      fault: finding?.fault ?? null,
      faultJoints: finding?.joints ?? NO_JOINTS,
      cues,
      demand: this.demand,
    };
  }

  result(): SetResult {
    return resultOf(this.options.exerciseId, this.activity, this.frameRate.tooSlow);
  }

  private get amount(): number {
    return this.activity.reps + this.activity.holdMs / 1000;
  }

  private watch(frame: PoseFrame, cues: Cue[]): void {
    const { body, identity, activity, t } = this;
    const somebody = body.load(frame);
    const athlete =
      somebody && (this.phase === 'setup' ? identity.adopt(body, t) : identity.recognises(body, t));
    const usable = athlete && body.seesOneSide(this.phase === 'setup' ? this.needsInSetup : this.needs);
    if (usable) {
      this.seenAt = t;
      if (this.phase === 'lost') {
        this.phase = 'active';
        cues.push({ kind: 'athlete-back' });
      }
      activity.push(body, t, cues);
      if (activity.workedAt === t) identity.markWorkplace();
    } else {
      activity.miss(t, cues);
    }

    if (this.phase === 'active') {
      if (t - this.seenAt < LOST_AFTER_MS) return;
      this.phase = 'lost';
      this.guide.show(null, t);
      this.guide.keepQuiet(t);
      cues.push({ kind: 'athlete-lost' });
    }
    const advice = framingHint(frame, athlete ? body : null, usable, this.profile.bestView);
    if (this.phase === 'setup' && this.starts(advice, usable, cues)) return;
    this.guide.show(advice ?? (activity.inPosition ? null : 'take-start-pose'), t);
    this.guide.say(t, cues);
  }

  /** A held start pose starts the set. So does the work itself, so that not waiting costs no rep. */
  private starts(advice: SetupHint | null, usable: boolean, cues: Cue[]): boolean {
    const { t, activity } = this;
    if (usable) this.startPoseSince = activity.inStartPose ? Math.min(this.startPoseSince, t) : Infinity;
    else if (t - this.seenAt > START_POSE_MS) this.startPoseSince = Infinity;
    const held = usable && t - this.startPoseSince >= (advice ? START_POSE_ADVISED_MS : START_POSE_MS);
    const tried = cues.some(({ kind }) => kind === 'count' || kind === 'no-rep');
    if (!held && !tried && !activity.holding) return false;
    this.phase = 'active';
    this.startedAt = t;
    if (!tried) cues.push({ kind: 'go' });
    return true;
  }

  private checkFrameRate(gapMs: number, cues: Cue[]): void {
    if (!this.frameRate.fallsBehind(gapMs, this.demand.restMs)) return;
    this.activity.stopJudging();
    cues.push({ kind: 'too-slow' });
  }

  private checkEnd(cues: Cue[]): void {
    const { target, mode } = this.options;
    const { t, amount, activity } = this;
    if (!this.targetReached && target !== undefined && amount >= target) {
      this.targetReached = true;
      // The target matters more than advice, and two things in one breath are enough.
      cues.splice(0, cues.length, ...cues.filter(({ kind }) => kind === 'count' || kind === 'variant'), {
        kind: 'target-reached',
      });
    }
    // Leaving a hold that has met its target needs no remark.
    if (this.targetReached && cues[0]?.kind === 'hold-paused' && !cues[0].fault) cues.shift();
    const awayMs = t - Math.max(activity.workedAt, this.startedAt);
    const midRep = this.phase === 'active' && activity.progress > MID_REP;
    const full = activity.reps >= SET_LIMITS.reps || amount >= SET_LIMITS.holdSeconds;
    const movesOn = mode === 'race' || (mode === 'workout' && awayMs >= AFTER_TARGET_MS && !midRep);
    const done = this.targetReached && movesOn;
    if (full || done || (awayMs >= AWAY_ENDS_SET_MS && amount > 0)) {
      this.phase = 'ended';
      cues.push({ kind: 'set-ended' });
    } else if (amount === 0 && t - this.seenAt >= AWAY_ENDS_SET_MS / 4) {
      // Nothing is lost by starting over, and whoever started the set may not have been the athlete.
      this.phase = 'setup';
    }
  }
}

export function createCoach(options: CoachOptions): Coach {
  return coachWhoeverStarts(() => new SetCoach(options));
}
