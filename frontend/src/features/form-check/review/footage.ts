import type { ExerciseSet } from '@ows/core/contract/workout';
import { spanOfSet } from '@ows/core/review/reps';
import { TAPE_FRAMES, type Clip, type Tape } from '@ows/core/review/tape';
import { useEffect, type ComponentType } from 'react';

export interface BackdropProps {
  /** Ms after the coach's first frame. */
  atMs: number;
  playing: boolean;
  /** 1, or less in slow motion. */
  speed: number;
}

export interface Footage {
  clip: Clip;
  /** Fills a box of the whole picture's shape, under the skeleton. */
  Backdrop?: ComponentType<BackdropProps>;
}

const MOST_FRAMES = 2 * TAPE_FRAMES;

/** One workout's, by set, the oldest first. It lives here alone: no record or store refers to it. */
const kept = new Map<string, Footage>();
let keptFor: string | null = null;

function forget(): void {
  kept.clear();
  keptFor = null;
}

/** Keeps a set's stretch of the tape until its workout's summary is left, or another workout keeps one. */
export function keepForReview(set: ExerciseSet, tape: Tape, Backdrop?: Footage['Backdrop']): void {
  if (keptFor !== set.workoutId) forget();
  keptFor = set.workoutId;
  const span = spanOfSet(set);
  if (span) kept.set(set.id, { clip: tape.cut(span.fromMs, span.toMs), Backdrop });
  let frames = [...kept.values()].reduce((sum, { clip }) => sum + clip.times.length, 0);
  for (const [id, { clip }] of kept) {
    if (frames <= MOST_FRAMES) break;
    frames -= clip.times.length;
    kept.delete(id);
  }
}

export function footageOf(setId: string): Footage | undefined {
  return kept.get(setId);
}

/** For the screen that sums a workout up: its landmarks go when that screen does. */
export function useForgetOnLeaving(workoutId: string): void {
  useEffect(
    () => () => {
      if (keptFor === workoutId) forget();
    },
    [workoutId],
  );
}
