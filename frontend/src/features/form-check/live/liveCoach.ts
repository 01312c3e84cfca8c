import { createCoach } from '@ows/core/coach/coach';
import type { CoachOptions, CoachUpdate, SetResult } from '@ows/core/coach/types';
import type { ExerciseSet } from '@ows/core/contract/workout';
import type { PoseDemand } from '@ows/core/pose/demand';
import type { PoseFrame } from '@ows/core/pose/frame';
import { hasHabit } from '@ows/core/review/findings';
import { Tape } from '@ows/core/review/tape';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { speakNext } from '@/platform/voice';
import { announceCues } from '../announce';
import { createReader, firstReadout, type Readout } from './readout';

/** However long a call took, the coach sees an absence this short, so the set is still open after it. */
const INTERRUPTION_MS = 1500;

export interface CoachListener {
  /** For drawing outside React. Neither argument may be kept. */
  onFrame?(frame: PoseFrame, update: CoachUpdate): void;
  onProgress?(): void;
  onEnd?(): void;
}

/** One set between a pose source and the screen, the voice and the vibrator. */
export interface LiveCoach {
  /** Changes only when something that is written on screen does. */
  readonly readout: StoreApi<Readout>;
  /** The athlete's landmarks, for the review. */
  readonly tape: Tape;
  /** Returns what the coach needs of the next frame, and nothing once the set has ended. */
  push(frame: PoseFrame): PoseDemand | undefined;
  /** Says that frames have stopped for a reason other than the athlete: a call, a flip, a failed camera. */
  interrupt(): void;
  listen(listener: CoachListener): () => void;
  result(): SetResult & Pick<ExerciseSet, 'workEndedAt'>;
}

/** What the picture and the count need of a coach. */
export type CoachView = Pick<LiveCoach, 'readout' | 'listen'>;

export function createLiveCoach(options: CoachOptions): LiveCoach {
  const core = createCoach(options);
  const read = createReader(options.exerciseId);
  const readout = createStore(firstReadout);
  const tape = new Tape();
  const listeners = new Set<CoachListener>();
  let lastMs: number | null = null;
  let skippedMs = 0;
  let interrupted = false;
  let hasSpoken = false;
  let workEndedAt: string | undefined;

  function step(frame: PoseFrame): PoseDemand | undefined {
    const before = readout.getState();
    if (before.phase === 'ended') return undefined;
    lastMs = frame.t;
    tape.add(frame);
    const update = core.push(frame);
    const { cues } = update;
    if (cues.length > 0) {
      // The first hint or "go" lets the exercise's name be heard out. All else is more urgent than old speech.
      announceCues(cues, options.exerciseId, !hasSpoken && update.reps === 0 ? speakNext : undefined);
      hasSpoken = true;
    }
    const now = read(update, frame.t);
    const progressed = now.amount !== before.amount || cues.some(({ kind }) => kind === 'no-rep');
    const flawed = progressed
      ? hasHabit({ ...core.result(), exerciseId: options.exerciseId })
      : before.flawed;
    if (!shallow(before, { ...now, flawed })) readout.setState({ ...now, flawed });

    if (progressed) workEndedAt = new Date().toISOString();
    for (const listener of listeners) {
      listener.onFrame?.(frame, update);
      if (progressed) listener.onProgress?.();
      if (now.phase === 'ended') listener.onEnd?.();
    }
    return update.demand;
  }

  return {
    readout,
    tape,
    push(frame) {
      if (interrupted && lastMs !== null) {
        skippedMs = Math.max(skippedMs, frame.t - lastMs - INTERRUPTION_MS);
        step({ ...frame, t: lastMs + 1, landmarks: null, world: null });
      }
      interrupted = false;
      return step(skippedMs === 0 ? frame : { ...frame, t: frame.t - skippedMs });
    },
    interrupt() {
      interrupted = true;
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    result() {
      const result = { ...core.result(), ...(workEndedAt && { workEndedAt }) };
      // Tries that did not count are listed, but an empty set has no score.
      return result.reps + result.holdSeconds > 0 ? result : { ...result, formScore: null };
    },
  };
}
