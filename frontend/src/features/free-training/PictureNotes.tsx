import type { Movement } from '@ows/core/exercises/catalogue';
import { takenAs, type GuessedSet } from '@ows/core/workouts/guesses';
import { useState, type ReactElement } from 'react';
import { Reminder } from '@/features/form-check/live/CameraNotices';
import { adviceFor, reminderFor } from '@/features/form-check/review/betweenSets';
import { SetAdvice } from '@/features/form-check/review/SetAdvice';
import { useSecondsSince } from '@/features/form-check/useSecondsSince';

const REMINDED_FOR_SECONDS = 6;

/** Shown and not said: a set is recognised in full swing, and its next count would cut the words short. */
export function SetReminder({ movement }: { movement: Movement }): ReactElement | null {
  const [{ words, sinceMs }] = useState(() => ({ words: reminderFor(movement), sinceMs: performance.now() }));
  const seconds = useSecondsSince(words ? sinceMs : null) ?? 0;
  return words && seconds < REMINDED_FOR_SECONDS ? <Reminder words={words} /> : null;
}

/** The set's sentence, unless it is only the count, which the banner has. */
export function RestAdvice({ last }: { last: GuessedSet }): ReactElement | null {
  const set = last.choice && takenAs(last, last.choice);
  return set && adviceFor(set).kind !== 'unjudged' ? <SetAdvice set={set} /> : null;
}
