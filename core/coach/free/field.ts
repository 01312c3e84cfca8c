import { CAMERA_EXERCISE_IDS } from '../../exercises/ids';
import type { Sighting } from '../sighting';
import { Contender } from './contender';
import { contains } from './evidence';
import type { FreeSet, Guess } from './types';

/** A pause this long ends a set. Between slow reps, in position and on the way, it may be longer. */
const PAUSE_MS = { usual: 8000, midRep: 20_000 };
const MID_REP = 0.25;
/** An exercise beats one that it contains with this share of that one's count. */
const WHOLE_WINS_FROM = 0.6;
/** Against reps, a hold counts as one rep for this many seconds, and quick work for this many steps. */
const SECONDS_A_REP = 8;
const STEPS_A_REP = 2.5;
const LONGEST_WAIT_S = 20;
const OVERLAP_MS = 500;
const WHOLE_UNDER_WAY = { progress: 0.4, ms: 6000 };
const MOST_RUNNERS_UP = 3;

const weightOf = ({ profile, amount }: Contender): number =>
  amount / (profile.mode === 'hold' ? SECONDS_A_REP : profile.alternates ? STEPS_A_REP : 1);

/** A short hang before or after pull-ups belongs to them. */
const waitsFor = (hold: Contender, reps: Contender): boolean =>
  hold.profile.mode === 'hold' && hold.amount < LONGEST_WAIT_S && contains(reps.exerciseId, hold.exerciseId);

function beats(one: Contender, other: Contender): boolean {
  if (contains(one.exerciseId, other.exerciseId)) return weightOf(one) >= WHOLE_WINS_FROM * weightOf(other);
  if (contains(other.exerciseId, one.exerciseId)) return !beats(other, one);
  return weightOf(one) > weightOf(other);
}

/** Every camera exercise's counter, and which of them explains the work best. */
export class Field {
  leader: Contender | null = null;
  private readonly contenders = CAMERA_EXERCISE_IDS.map((id) => new Contender(id));

  /** Returns the set that this frame closes. */
  push(body: Sighting | null, t: number): FreeSet | null {
    let counted = false;
    for (const contender of this.contenders) {
      contender.push(body, t);
      counted ||= contender.toMs === t;
    }
    const closed = this.leader && this.isOver(this.leader, t) ? this.close() : null;
    this.forget((contender) => contender !== this.leader && this.isStale(contender, t));
    if (counted || !this.leader) this.elect(t);
    return closed;
  }

  stopJudging(): void {
    for (const contender of this.contenders) contender.stopJudging();
  }

  result(): Guess | null {
    return this.leader?.guess() ?? null;
  }

  close(): FreeSet | null {
    const { leader } = this;
    if (!leader) return null;
    const sawIt = (contender: Contender): boolean =>
      contender.amount >= 1 && !this.follows(contender, leader);
    const runnersUp = this.contenders
      .filter((contender) => contender !== leader && sawIt(contender))
      .sort((a, b) => weightOf(b) - weightOf(a))
      .slice(0, MOST_RUNNERS_UP)
      .map((contender) => contender.guess());
    this.forget(
      (contender) =>
        contender === leader || sawIt(contender) || (contender.tooSlow && contender.amount === 0),
    );
    this.leader = null;
    return { recognised: leader.guess(), runnersUp, fromMs: leader.fromMs, toMs: leader.toMs };
  }

  /** Whether its work is other work than the leader's, done afterwards. */
  private follows(contender: Contender, leader: Contender): boolean {
    return (
      contender.fromMs >= leader.toMs - OVERLAP_MS &&
      !waitsFor(contender, leader) &&
      !waitsFor(leader, contender)
    );
  }

  private isOver(leader: Contender, t: number): boolean {
    const { workedAt, progress } = leader.activity;
    if (t - workedAt >= (progress > MID_REP ? PAUSE_MS.midRep : PAUSE_MS.usual)) return true;
    return this.contenders.some((next) => next.isConvincing && next !== leader && this.follows(next, leader));
  }

  /** Stray counts and misses must not add up to a set, or end up in a later one. */
  private isStale({ activity, amount, toMs }: Contender, t: number): boolean {
    const workedAt = amount > 0 ? toMs : activity.workedAt;
    return workedAt > -Infinity && t - workedAt >= PAUSE_MS.usual && activity.progress <= MID_REP;
  }

  private forget(isDone: (contender: Contender) => boolean): void {
    this.contenders.forEach((contender, i) => {
      if (isDone(contender)) this.contenders[i] = new Contender(contender.exerciseId);
    });
  }

  private elect(t: number): void {
    for (const contender of this.contenders) {
      if (!contender.isConvincing || this.mayBeAPart(contender, t)) continue;
      if (!this.leader || beats(contender, this.leader)) this.leader = contender;
    }
  }

  /** A burpee's push-up is counted before the burpee is, and a muscle-up's pull-up while it is under way. */
  private mayBeAPart(part: Contender, t: number): boolean {
    return this.contenders.some(({ exerciseId, amount, activity }) => {
      const isAtIt =
        amount > 0 ||
        (activity.progress > WHOLE_UNDER_WAY.progress &&
          part.amount === 1 &&
          t - part.toMs < WHOLE_UNDER_WAY.ms);
      return isAtIt && amount + 1 >= weightOf(part) && contains(exerciseId, part.exerciseId);
    });
  }
}
