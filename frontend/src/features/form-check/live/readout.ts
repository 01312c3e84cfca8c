import type { CoachPhase, CoachUpdate, Cue } from '@ows/core/coach/types';
import { modeOf, type ExerciseId } from '@ows/core/exercises/ids';
import { t } from 'i18next';
import { cueWords, faultWords, hintWords } from '../words';

export type Tone = 'quiet' | 'guide' | 'good' | 'caution' | 'fault';

/** All that React draws of a live set. Flat, so that an unchanged frame is cheap to recognise. */
export interface Readout {
  phase: CoachPhase;
  /** Whether the athlete has stood in view yet, after which the phone needs no more placing. */
  athleteSeen: boolean;
  /** Reps, or whole seconds held. */
  amount: number;
  formScore: number | null;
  /** Whether one fault keeps coming back. */
  flawed: boolean;
  message: string;
  tone: Tone;
}

type Banner = Pick<Readout, 'message' | 'tone'>;

/** Cues that are a passing event. The others are on screen as the count, or for as long as they are true. */
const TONES: Partial<Record<Cue['kind'], Tone>> = {
  go: 'good',
  fixed: 'good',
  'target-reached': 'good',
  'athlete-back': 'good',
  'set-ended': 'good',
  variant: 'guide',
  'too-slow': 'caution',
  correction: 'caution',
  'no-rep': 'fault',
};
const SHOWN_FOR_MS = 2500;

export function firstReadout(): Readout {
  return {
    phase: 'setup',
    athleteSeen: false,
    amount: 0,
    formScore: null,
    flawed: false,
    message: t('coach:hint.nobody'),
    tone: 'guide',
  };
}

function standingBanner({ phase, hint, fault, holding }: CoachUpdate, exerciseId: ExerciseId): Banner {
  const isHold = modeOf(exerciseId) === 'hold';
  if (phase === 'setup') {
    return { message: hint ? hintWords(hint, exerciseId) : t('coach:cue.holdStill'), tone: 'guide' };
  }
  if (phase === 'lost') {
    const message = hint && hint !== 'nobody' ? hintWords(hint, exerciseId) : t('coach:cue.athlete-lost');
    return { message, tone: 'fault' };
  }
  if (isHold && !holding)
    return { message: cueWords({ kind: 'hold-paused', fault }, exerciseId), tone: 'fault' };
  if (fault) return { message: faultWords(fault, 'cue', exerciseId), tone: 'caution' };
  if (hint) return { message: hintWords(hint, exerciseId), tone: 'guide' };
  return { message: t(isHold ? 'coach:cue.holding' : 'coach:cue.keepGoing'), tone: 'quiet' };
}

/** Turns each of a set's updates into what the screen shows. Words are looked up only when they change. */
export function createReader(
  exerciseId: ExerciseId,
): (update: CoachUpdate, timeMs: number) => Omit<Readout, 'flawed'> {
  const isHold = modeOf(exerciseId) === 'hold';
  let passing: { banner: Banner; until: number } | null = null;
  let standing: { banner: Banner; state: string } | null = null;
  let athleteSeen = false;

  return (update, timeMs) => {
    const { phase, hint, fault, holding, formScore, cues } = update;
    const state = `${phase} ${hint} ${fault} ${holding}`;
    if (standing?.state !== state) standing = { banner: standingBanner(update, exerciseId), state };

    // Praise must not outlive the news that counting has stopped, nor "No rep" the next good one.
    const outdated = cues.some(
      ({ kind }) => kind === 'hold-paused' || kind === 'athlete-lost' || kind === 'count',
    );
    if (passing && (outdated || timeMs > passing.until)) passing = null;
    const events = cues.filter(({ kind }) => TONES[kind]);
    const last = events.at(-1);
    if (last) {
      const message = events.map((cue) => cueWords(cue, exerciseId)).join('. ');
      passing = { banner: { message, tone: TONES[last.kind] ?? 'guide' }, until: timeMs + SHOWN_FOR_MS };
    }

    athleteSeen ||= phase !== 'setup' || hint === 'take-start-pose';
    const amount = isHold ? Math.floor(update.holdMs / 1000) : update.reps;
    return {
      phase,
      athleteSeen,
      amount,
      formScore: amount > 0 ? formScore : null,
      ...(passing ?? standing).banner,
    };
  };
}
