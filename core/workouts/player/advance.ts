import { type ExerciseSet, MAX_SETS_PER_WORKOUT } from '../../contract/workout';
import type { Movement } from '../../exercises/catalogue';
import { type SetEdit, withEdit } from '../edits';
import { targetIn } from '../matching';
import { isTimed, REST_AFTER_TIMED_SECONDS } from '../routine';
import { hasWork } from '../sets';
import { blockAt, LEAD_IN_MS, MINUTE_MS, type Play, type PlayStep, restOf, stepAt } from './play';

export type PlayEvent =
  /** Ends a rest that has run out. `reopen` is the first event after the app was killed. */
  | { type: 'tick' | 'pause' | 'resume' | 'skipRest' | 'reopen' | 'end' }
  | { type: 'extendRest'; ms: number }
  /** A set that finishes with no work in it was skipped. */
  | { type: 'progress' | 'finish'; turn: number; set: ExerciseSet }
  /** `add` and `skip` are one set of the step, and `drop` all that remain. */
  | { type: 'jump' | 'add' | 'skip' | 'drop'; step: number }
  | { type: 'swap'; step: number; to: Movement; weightKg: number }
  | { type: 'adjust'; step: number; changes: Partial<Pick<PlayStep, 'target' | 'weightKg'>> }
  | { type: 'correct'; setId: string; edit: SetEdit }
  | { type: 'undo'; setId: string };

/** Of a rest that nobody came back from, only this much more is time spent training. */
const LONGEST_OVERRUN_MS = 5 * MINUTE_MS;
/** The same for a set that nothing is heard of. One that is counted by hand says nothing until it ends. */
const LONGEST_SILENT_SET_MS = 15 * MINUTE_MS;

const without = (queue: readonly number[], at: number): number[] => queue.filter((_, index) => index !== at);
const withAt = (queue: readonly number[], at: number, step: number): number[] => [
  ...queue.slice(0, at),
  step,
  ...queue.slice(at),
];

function withTimeLeft(play: Play, block: number, leftMs: number): Play {
  return { ...play, blocks: play.blocks.map((old, at) => (at === block ? { ...old, leftMs } : old)) };
}

function withStep(play: Play, index: number, changes: Partial<PlayStep>): Play {
  return { ...play, steps: play.steps.map((old, at) => (at === index ? { ...old, ...changes } : old)) };
}

/** The play as it stands at `nowMs`. A clock that was set back costs no time and gives none. */
export function playAt(play: Play, nowMs: number): Play {
  const ms = play.status === 'running' ? Math.max(0, nowMs - play.atMs) : 0;
  const { rest, activeMs } = play;
  if (rest) {
    return {
      ...play,
      atMs: nowMs,
      activeMs: activeMs + Math.min(ms, rest.leftMs + LONGEST_OVERRUN_MS),
      rest: { ...rest, leftMs: Math.max(0, rest.leftMs - ms) },
    };
  }
  const later = { ...play, atMs: nowMs, activeMs: activeMs + Math.min(ms, LONGEST_SILENT_SET_MS) };
  const [step, block] = [stepAt(play, play.queue[0]), blockAt(play, play.queue[0])];
  return step && block && isTimed(block.kind)
    ? withTimeLeft(later, step.block, Math.max(0, block.leftMs - ms))
    : later;
}

/** The first work dates the workout, since the player may have stood open overnight. */
function withWorkNow(play: Play): Play {
  const { atMs, activeMs, workedMs } = play;
  const startedAt = workedMs > 0 ? play.startedAt : new Date(atMs - activeMs).toISOString();
  return { ...play, startedAt, workedMs: activeMs };
}

/** Brings up the first set of `queue`, after `rest`. */
function comeUp(play: Play, queue: number[], rest = play.rest): Play {
  const next = { ...play, queue, rest, open: null, turn: play.turn + 1 };
  const [step, block] = [stepAt(play, queue[0]), blockAt(play, queue[0])];
  if (!step || !block || play.done.length >= MAX_SETS_PER_WORKOUT)
    return { ...next, queue: [], rest: null, status: 'ended' };
  const startsClock = isTimed(block.kind) && step.block !== stepAt(play, play.queue[0])?.block;
  if (startsClock && (rest?.leftMs ?? 0) < LEAD_IN_MS) next.rest = restOf(LEAD_IN_MS);
  return block.kind === 'emom' ? withTimeLeft(next, step.block, MINUTE_MS) : next;
}

/** The queue without its first set. An AMRAP's exercise goes round again until time is up. */
function queueAfter(play: Play): number[] {
  const [index, ...later] = play.queue;
  const block = blockAt(play, index);
  if (index === undefined || block?.kind !== 'amrap') return later;
  const isInBlock = (other: number): boolean => blockAt(play, other) === block;
  if (block.leftMs === 0) return later.filter((other) => !isInBlock(other));
  return withAt(later, later.map(isInBlock).lastIndexOf(true) + 1, index);
}

function restAfter(play: Play, set: ExerciseSet | null, nextIndex: number | undefined): Play['rest'] {
  const [step, block] = [stepAt(play, play.queue[0]), blockAt(play, play.queue[0])];
  if (!step || !block) return null;
  const staysInBlock = blockAt(play, nextIndex) === block;
  if (block.kind === 'emom' && staysInBlock) return restOf(block.leftMs);
  // The camera ends a set some seconds after its last rep, and those were rest already.
  const goneMs = set?.workEndedAt && !set.manual ? play.atMs - Date.parse(set.workEndedAt) : 0;
  if (isTimed(block.kind)) return staysInBlock ? null : restOf(REST_AFTER_TIMED_SECONDS * 1000, goneMs);
  return set && restOf(step.restSeconds * 1000, goneMs);
}

function finish(play: Play, counted: ExerciseSet | null): Play {
  const [index] = play.queue;
  const step = stepAt(play, index);
  if (index === undefined || !step) return play;
  const warmUp = blockAt(play, index)?.kind === 'warm-up';
  const set =
    counted && hasWork(counted) ? { ...counted, weightKg: step.weightKg, ...(warmUp && { warmUp }) } : null;
  const queue = queueAfter(play);
  const done = set ? [...play.done, { step: index, set }] : play.done;
  return comeUp({ ...play, done }, queue, restAfter(play, set, queue[0]));
}

/** Whatever takes the athlete away from a set keeps what they did of it. */
function keepOpenSet(play: Play): Play {
  if (!play.open) return play;
  const kept = finish(play, play.open);
  // What follows may yet give the workout another set.
  return kept.done.length < MAX_SETS_PER_WORKOUT ? { ...kept, status: play.status } : kept;
}

/** Straight sets belong together by exercise, and all others by block. */
function goesWith(play: Play, step: number): (other: number) => boolean {
  const block = blockAt(play, step);
  return (other) => (block?.kind === 'straight' ? other === step : blockAt(play, other) === block);
}

function jump(play: Play, step: number): Play {
  const comesAlong = goesWith(play, step);
  const at = play.queue.indexOf(step);
  // The set that was just kept may have been an AMRAP's last.
  if (at < 0) return comeUp(play, play.queue);
  // Nobody goes back to a warm-up that they have jumped out of.
  const isLeftBehind = (other: number): boolean =>
    other < step && blockAt(play, other)?.kind === 'warm-up' && blockAt(play, step)?.kind !== 'warm-up';
  const others = without(play.queue, at).filter((other) => !isLeftBehind(other));
  return comeUp(play, [step, ...others.filter(comesAlong), ...others.filter((other) => !comesAlong(other))]);
}

export function canAddSet(play: Play, step: number): boolean {
  const block = blockAt(play, step);
  if (!block || play.done.length + play.queue.length >= MAX_SETS_PER_WORKOUT) return false;
  return block.kind !== 'amrap' || (block.leftMs > 0 && !play.queue.includes(step));
}

/** After the exercise's other sets, or its block's. One that was finished comes up as soon as it can. */
function add(play: Play, step: number): Play {
  const last = play.queue.map(goesWith(play, step)).lastIndexOf(true);
  if (last < 0 && !play.open) return comeUp(play, [step, ...play.queue]);
  return { ...play, queue: withAt(play.queue, Math.max(1, last + 1), step) };
}

/** An AMRAP queues each exercise once for all rounds, so only the set that is up can go by itself. */
export function canSkipSet(play: Play, step: number): boolean {
  return blockAt(play, step)?.kind === 'amrap' ? step === play.queue[0] : play.queue.includes(step);
}

function skip(play: Play, step: number): Play {
  const { queue, rest, open } = play;
  if (step !== queue[0]) return { ...play, queue: without(queue, queue.lastIndexOf(step)) };
  return rest ? comeUp(play, queueAfter(play)) : finish(play, open);
}

function drop(play: Play, step: number): Play {
  const isUp = step === play.queue[0];
  const kept = isUp ? keepOpenSet(play) : play;
  const queue = kept.queue.filter((other) => other !== step);
  return isUp ? comeUp(kept, queue) : { ...kept, queue };
}

function swap(play: Play, index: number, { exerciseId, variant }: Movement, weightKg: number): Play {
  const step = stepAt(play, index);
  if (!step) return play;
  const isUp = index === play.queue[0];
  const kept = isUp ? keepOpenSet(play) : play;
  const target = targetIn({ exerciseId, variant }, { ...step, target: step.target ?? null }) ?? undefined;
  const swapped = withStep(kept, index, { exerciseId, variant, target, weightKg });
  // A set that the swap cut short is made up in the new exercise.
  return isUp ? comeUp({ ...swapped, queue: play.queue }, play.queue, play.rest) : swapped;
}

/** The set is done again at once. */
function undo(play: Play, setId: string): Play {
  const entry = play.done.find(({ set }) => set.id === setId);
  if (!entry) return play;
  const kept = keepOpenSet({ ...play, done: play.done.filter((other) => other !== entry) });
  const goesRound = blockAt(play, entry.step)?.kind === 'amrap';
  return comeUp(
    kept,
    [entry.step, ...kept.queue.filter((other) => !goesRound || other !== entry.step)],
    null,
  );
}

/** Only a rest goes on while the app is gone. All else waits for the athlete. */
function reopen(play: Play, nowMs: number): Play {
  const kept = play.open ? finish(play, play.open) : play;
  if (kept.status === 'ended') return kept;
  const rested = kept.rest && playAt(kept, nowMs);
  if (rested?.rest?.leftMs) return rested;
  return { ...kept, atMs: nowMs, rest: null, status: 'paused' };
}

/** The only way that a play changes. An event that makes no sense now changes nothing but the time. */
export function advance(before: Play, event: PlayEvent, nowMs: number): Play {
  if (before.status === 'ended') return before;
  if (event.type === 'reopen') return reopen(before, nowMs);
  const play = playAt(before, nowMs);
  const { rest, queue } = play;
  switch (event.type) {
    case 'tick':
      return rest?.leftMs === 0 ? { ...play, rest: null } : play;
    case 'skipRest':
      return { ...play, rest: null };
    case 'extendRest':
      return { ...play, rest: rest && { totalMs: rest.totalMs + event.ms, leftMs: rest.leftMs + event.ms } };
    case 'pause':
      return { ...play, status: 'paused' };
    case 'resume':
      return { ...play, status: 'running' };
    case 'end':
      return comeUp(keepOpenSet(play), []);
    case 'progress':
    case 'finish': {
      if (rest || event.turn !== play.turn) return play;
      const open = hasWork(event.set) ? event.set : null;
      const worked = open ? withWorkNow(play) : play;
      return event.type === 'finish' ? finish(worked, open) : { ...worked, open };
    }
    case 'jump':
      return event.step !== queue[0] && queue.includes(event.step)
        ? jump(keepOpenSet(play), event.step)
        : play;
    case 'add':
      return canAddSet(play, event.step) ? add(play, event.step) : play;
    case 'skip':
      return canSkipSet(play, event.step) ? skip(play, event.step) : play;
    case 'drop':
      return drop(play, event.step);
    case 'swap':
      return swap(play, event.step, event.to, event.weightKg);
    case 'adjust': {
      const startsOver = 'target' in event.changes && event.step === queue[0] && !play.open;
      return { ...withStep(play, event.step, event.changes), turn: play.turn + Number(startsOver) };
    }
    case 'correct':
      return {
        ...play,
        done: play.done.map(({ step, set }) => ({
          step,
          set: set.id === event.setId ? withEdit(set, event.edit) : set,
        })),
      };
    case 'undo':
      return undo(play, event.setId);
  }
}
