export const CHALLENGE_KINDS = ['headToHead', 'community'] as const;
export const LIVE_STATES = ['open', 'accepted', 'active'] as const;
export const CHALLENGE_STATES = [...LIVE_STATES, 'declined', 'completed', 'expired'] as const;
export type ChallengeState = (typeof CHALLENGE_STATES)[number];

/** How long after its end a challenge still takes results that were raced inside its dates. */
export const DELIVERY_MS = 24 * 3_600_000;

export interface ChallengeDates {
  readonly startsAt: string;
  readonly endsAt: string;
}

export interface Outcome {
  readonly state: ChallengeState;
  readonly winnerId: string | null;
  /** Tells a draw from a win by an athlete who has since deleted their account. */
  readonly draw: boolean;
  /** It has ended, and a result that is delivered late can still change it. */
  readonly provisional: boolean;
}

export interface ChallengeProgress extends ChallengeDates, Outcome {
  readonly kind: (typeof CHALLENGE_KINDS)[number];
}

/** One athlete's best time in a challenge. */
export interface Finish {
  readonly userId: string;
  readonly totalMs: number;
}

export interface VerifiedAttempt {
  readonly startedAt: string;
  readonly totalMs: number;
  readonly submittedAt: string;
}

export function isLive(state: ChallengeState): boolean {
  return LIVE_STATES.some((live) => live === state);
}

export function isFinal({ state, provisional }: Outcome): boolean {
  return !isLive(state) && !provisional;
}

/** The start is the phone's claim, so the submission, which the server dates, must follow within a day. */
export function countsFor({ startsAt, endsAt }: ChallengeDates, attempt: VerifiedAttempt): boolean {
  const [startedMs, submittedMs] = [Date.parse(attempt.startedAt), Date.parse(attempt.submittedAt)];
  return (
    Math.min(startedMs, submittedMs) >= Date.parse(startsAt) &&
    Math.max(startedMs + attempt.totalMs, submittedMs - DELIVERY_MS) <= Date.parse(endsAt)
  );
}

function undecided(state: ChallengeState): Outcome {
  return { state, winnerId: null, draw: false, provisional: false };
}

function result(finishes: readonly Finish[]): Outcome {
  const [first, second] = [...finishes].sort((a, b) => a.totalMs - b.totalMs);
  if (!first) return undecided('expired');
  const draw = first.totalMs === second?.totalMs;
  return { state: 'completed', winnerId: draw ? null : first.userId, draw, provisional: false };
}

/**
 * Where a challenge stands now. `finishes` needs only the two fastest. A head-to-head ends as soon as both
 * athletes have a time; a community challenge always runs to its end.
 */
export function outcomeAt(challenge: ChallengeProgress, finishes: readonly Finish[], now: string): Outcome {
  const { kind, state, winnerId, draw, provisional } = challenge;
  if (isFinal(challenge)) return { state, winnerId, draw, provisional };
  const sinceEndMs = Date.parse(now) - Date.parse(challenge.endsAt);
  const hasEnded = provisional || sinceEndMs >= 0;
  if (kind === 'headToHead' && state === 'open') return undecided(hasEnded ? 'expired' : 'open');
  if (kind === 'headToHead' && finishes.length >= 2) return result(finishes);
  if (hasEnded) return { ...result(finishes), provisional: sinceEndMs < DELIVERY_MS };
  return undecided(Date.parse(now) >= Date.parse(challenge.startsAt) ? 'active' : state);
}

/** The outcome of the opponent's answer, or null where the challenge no longer waits for one. */
export function outcomeOfAnswer(
  challenge: ChallengeProgress,
  accept: boolean,
  finishes: readonly Finish[],
  now: string,
): Outcome | null {
  if (challenge.kind !== 'headToHead' || outcomeAt(challenge, finishes, now).state !== 'open') return null;
  return accept ? outcomeAt({ ...challenge, state: 'accepted' }, finishes, now) : undecided('declined');
}
