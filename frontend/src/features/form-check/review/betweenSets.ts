import { MAX_SETS_PER_WORKOUT, type ExerciseSet } from '@ows/core/contract/workout';
import { isSameMovement, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { modeOf, type CameraExerciseId } from '@ows/core/exercises/ids';
import { adviceOn, type Advice } from '@ows/core/review/advice';
import { phoneMustMove } from '@ows/core/review/placement';
import type { Tape } from '@ows/core/review/tape';
import { amountOf } from '@ows/core/workouts/records';
import { hasWork } from '@ows/core/workouts/sets';
import { t } from 'i18next';
import { toast } from '@/components/ui/toast';
import { spokenDuration } from '@/data/format';
import { useOwner } from '@/data/owner';
import { useSettings } from '@/data/settings';
import { announce } from '../announce';
import type { SetPlan } from '../types';
import { faultWords } from '../words';
import { keepForReview } from './footage';
import { midSentence } from './words';

/** A set longer ago than this belongs to another visit to the park. */
const FOLLOWED_UP_FOR_MS = 60 * 60_000;

let recent: { set: ExerciseSet; before?: ExerciseSet; owner: string; endedAtMs: number }[] = [];

function lastOf(movement: Movement): (typeof recent)[number] | undefined {
  return recent.findLast(
    ({ set, owner, endedAtMs }) =>
      set.exerciseId === movement.exerciseId &&
      owner === useOwner.getState().owner &&
      Date.now() - endedAtMs < FOLLOWED_UP_FOR_MS,
  );
}

export function adviceFor(set: ExerciseSet): Advice {
  return adviceOn(set, recent.find((entry) => entry.set.id === set.id)?.before);
}

function amountWords({ exerciseId }: ExerciseSet, amount: number): string {
  return modeOf(exerciseId) === 'hold'
    ? spokenDuration(amount * 1000)
    : t('coach:cue.reps', { count: amount });
}

/** The count, and the one thing to change or the thing that improved. */
export function sentenceAfter(set: ExerciseSet): string {
  const advice = adviceFor(set);
  const amount = amountWords(set, amountOf(set));
  switch (advice.kind) {
    case 'change':
      return t('review:after.change', {
        amount,
        cue: midSentence(faultWords(advice.fault, 'cue', set.exerciseId)),
      });
    case 'improved':
      return t('review:after.improved', {
        amount,
        what: t(`review:better.${advice.fault}`, {
          defaultValue: midSentence(faultWords(advice.fault, 'name', set.exerciseId)),
        }),
      });
    case 'more':
      return t('review:after.more', { amount, by: amountWords(set, advice.by) });
    default:
      return t(`review:after.${advice.kind}`, { amount });
  }
}

/** Says advice, which only the coach's voice gives. */
export function advise(words: string | null): void {
  if (words && useSettings.getState().voice === 'coach') announce(words);
}

/** Call once as a set ends, before anything else is said: says its sentence and keeps its landmarks for review. */
export function closeSet(set: ExerciseSet, mode: SetPlan['mode'], tape?: Tape): void {
  if (!hasWork(set)) return;
  const last = lastOf(set)?.set;
  const before = last && isSameMovement(last, set) ? last : undefined;
  const entry = { set, before, owner: useOwner.getState().owner, endedAtMs: Date.now() };
  recent = [...recent.slice(1 - MAX_SETS_PER_WORKOUT), entry];
  advise(sentenceAfter(set));
  // A race goes straight on to its course, with no screen of its own for this.
  if (mode === 'race') toast(sentenceAfter(set));
  if (tape) keepForReview(set, tape);
}

/** For a set that turned out to be another exercise, so that no later one is compared with it. */
export function forgetSet(setId: string): void {
  recent = recent
    .filter(({ set }) => set.id !== setId)
    .map((entry) => (entry.before?.id === setId ? { ...entry, before: undefined } : entry));
}

/** The cue that the exercise's last set ended on, for the start of its next. */
export function reminderFor(next: Movement): string | null {
  const last = lastOf(next);
  const advice = last && adviceFor(last.set);
  if (!advice || !('fault' in advice)) return null;
  return t('review:remember', { cue: midSentence(faultWords(advice.fault, 'cue', next.exerciseId)) });
}

/** Where the phone goes for `next`, when it cannot stay where it stood for `last`. */
export function phoneMoveFor(last: Movement, next: Movement): string | null {
  if (!phoneMustMove(last, next)) return null;
  return t('review:movePhone', {
    place: midSentence(t(`exercises:${keyOf(next) as CameraExerciseId}.phone`)),
  });
}
