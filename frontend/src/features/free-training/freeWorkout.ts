import { createFreeCoach } from '@ows/core/coach/free/freeCoach';
import type { FreeSet, FreeUpdate } from '@ows/core/coach/free/types';
import type { ExerciseSet } from '@ows/core/contract/workout';
import type { CameraExerciseId } from '@ows/core/exercises/ids';
import { hasHabit } from '@ows/core/review/findings';
import { Tape } from '@ows/core/review/tape';
import { chosenSets, takenAs, type GuessedSet } from '@ows/core/workouts/guesses';
import { emptySet } from '@ows/core/workouts/sets';
import { createStore, type StoreApi } from 'zustand';
import { shallow } from 'zustand/shallow';
import { newId } from '@/data/ids';
import type { CoachListener, CoachView } from '@/features/form-check/live/liveCoach';
import { firstReadout } from '@/features/form-check/live/readout';
import type { FrameSink } from '@/features/form-check/live/useCamera';
import { closeSet, forgetSet } from '@/features/form-check/review/betweenSets';
import { createFreeReader } from './freeReadout';
import { createFreeVoice } from './freeVoice';

export interface FreeLog {
  /** Of the set under way. */
  exercise: FreeUpdate['exercise'];
  /** The closed sets, in order. */
  sets: readonly GuessedSet[];
  /** When the last work ended, on the `performance.now()` clock. */
  restFromMs: number | null;
}

/** A workout of recognised sets, between a pose source and the screen and the voice. An interruption closes the set. */
export interface FreeWorkout extends CoachView, FrameSink {
  readonly log: StoreApi<FreeLog>;
  closeSet(): void;
  /** Overrules the coach: the set was that exercise, or with null, none. */
  choose(setId: string, choice: CameraExerciseId | null): void;
  /** What to keep safe, the set under way included. Listeners hear of each change as progress. */
  setsSoFar(): ExerciseSet[];
}

export function createFreeWorkout(workoutId: string): FreeWorkout {
  const coach = createFreeCoach();
  const read = createFreeReader();
  const say = createFreeVoice();
  const readout = createStore(firstReadout);
  const log = createStore<FreeLog>(() => ({ exercise: null, sets: [], restFromMs: null }));
  const tape = new Tape();
  const listeners = new Set<CoachListener>();
  let setId = newId();
  let firstFrameT: number | undefined;
  /** The newest frame, on the coach's clock and on the screen's. */
  let newest = { coachMs: 0, screenMs: 0 };

  const reportProgress = (): void => listeners.forEach((listener) => listener.onProgress?.());

  function enter({ recognised, runnersUp, toMs }: FreeSet): void {
    const restFromMs = newest.screenMs - (newest.coachMs - toMs);
    const workEndedAt = new Date(Date.now() - (performance.now() - restFromMs)).toISOString();
    const choice = recognised.exerciseId;
    const guessed = { id: setId, workoutId, workEndedAt, recognised, runnersUp, choice };
    setId = newId();
    log.setState(({ sets }) => ({ exercise: null, sets: [...sets, guessed], restFromMs }));
    closeSet(takenAs(guessed, choice), 'workout', tape);
    reportProgress();
  }

  function closeNow(): void {
    const closed = coach.closeSet();
    if (!closed) return;
    enter(closed);
    readout.setState({ phase: 'setup' });
  }

  return {
    readout,
    log,
    closeSet: closeNow,
    interrupt: closeNow,
    push(frame) {
      newest = { coachMs: frame.t - (firstFrameT ??= frame.t), screenMs: performance.now() };
      tape.add(frame);
      const update = coach.push(frame);
      const { closed, exercise, announce } = update;
      if (closed) enter(closed);
      if (!shallow(exercise, log.getState().exercise)) log.setState({ exercise });
      say(update, frame.t);

      const before = readout.getState();
      const now = read(update, frame.t, log.getState().sets.at(-1));
      const open = announce || now.amount !== before.amount ? coach.result() : null;
      const flawed = open ? hasHabit(open) : before.flawed;
      if (!shallow(before, { ...now, flawed })) readout.setState({ ...now, flawed });
      for (const listener of listeners) listener.onFrame?.(frame, update);
      if (open) reportProgress();
      return update.demand;
    },
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    choose(id, choice) {
      const { sets } = log.getState();
      if (sets.find((set) => set.id === id)?.choice === choice) return;
      forgetSet(id);
      log.setState({ sets: sets.map((set) => (set.id === id ? { ...set, choice } : set)) });
      reportProgress();
    },
    setsSoFar() {
      const closed = chosenSets(log.getState().sets);
      const open = coach.result();
      return open ? [...closed, { ...emptySet(setId, { workoutId, ...open }), ...open }] : closed;
    },
  };
}
