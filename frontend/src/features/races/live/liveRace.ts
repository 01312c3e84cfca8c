import { Mutex } from 'async-mutex';
import '@/locales/i18n';
import type { Run, Visit } from '@ows/core/contract/race';
import type { ExerciseSet } from '@ows/core/contract/workout';
import { resumeClock, startClock, type DeviceFix } from '@ows/core/races/clock';
import {
  applyEvent,
  canClaimArrival,
  hasTrackGap,
  isUnderWay,
  readyRace,
  setCountsFromMs,
  type Race,
} from '@ows/core/races/machine';
import { personalBest } from '@ows/core/races/bests';
import { t } from 'i18next';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { newId } from '@/data/ids';
import { loadOwner, ownerUserId, useOwner } from '@/data/owner';
import { attempts } from '@/data/races';
import { loadSettings } from '@/data/settings';
import { checkLocationAccess } from '@/platform/location';
import { readClocks } from '@/platform/raceTracking/clocks';
import { gps } from '@/platform/raceTracking/gps';
import type { TrackingMode } from '@/platform/raceTracking/types';
import { useRaceUnderWay } from '../underWay';
import { announceChange, announcePoorGps, announceTrackGap } from './announcer';
import { RaceRecorder, type RaceAction } from './recorder';
import { clearJournal, fileRace, liveRaces, openJournal } from './storage';

const TICK_MS = 1000;
/** Back from being closed or asleep, the GPS needs a moment before its silence means anything. */
const FIRST_FIX_MS = 10_000;

interface LiveRaceState {
  /** Stays after the race has ended, until it is in the history. */
  race: Race | null;
  /** The visits of the personal best that it is raced against. */
  best: readonly Visit[] | null;
  /** Null until the GPS has been asked. */
  mode: TrackingMode | null;
  mayClaimArrival: boolean;
  /** A gap in the track keeps it from being ranked. */
  hasGap: boolean;
  saveFailed: boolean;
  /** The attempt that was last moved into the history. */
  filedId: string | null;
}

const IDLE = {
  race: null,
  best: null,
  mode: null,
  mayClaimArrival: false,
  hasGap: false,
  saveFailed: false,
  filedId: null,
};

/** The one race under way. It lives outside every screen, so it goes on with the phone in a pocket. */
export const useLiveRace = create<LiveRaceState>(() => IDLE);

useLiveRace.subscribe(({ race }) =>
  useRaceUnderWay.setState({ runId: race && race.attempt.runId, drop: race && dropRace }),
);

let recorder: RaceRecorder | null = null;
let stopWatching: (() => void) | null = null;
/** The race time at which the app last came back. */
let wokeAtMs = 0;
let ticker: ReturnType<typeof setInterval> | undefined;

/** Opening, tracking and closing are asked for from several places at once, and must not overlap. */
const lifeCycle = new Mutex();

export function raceTimeMs(): number {
  return recorder?.race.attempt.totalMs ?? recorder?.nowMs() ?? 0;
}

export function startRace(run: Run): Promise<void> {
  return lifeCycle.runExclusive(async () => {
    if (recorder || (await reopen())) return;
    const [id, startedAt] = [newId(), new Date().toISOString()];
    const ready = readyRace(run, { id, workoutId: newId(), userId: ownerUserId(), startedAt });
    const best = await bestFor(ready);
    const reading = readClocks();
    const race = applyEvent(ready, { type: 'start', startedAt: new Date(reading.wallMs).toISOString() });
    recorder = new RaceRecorder(race, startClock(reading), openJournal(id), readClocks);
    wokeAtMs = 0;
    useLiveRace.setState({ ...IDLE, race: ready, best });
    void publish();
    await track();
  });
}

/** Picks up the race that the app was killed in, if there is one. */
export function resumeRace(): Promise<void> {
  return lifeCycle.runExclusive(async () => {
    if (!recorder) await reopen();
  });
}

export function act(action: RaceAction): void {
  recorder?.act(action);
  void publish();
}

/** A manual set that came too soon counts as soon as it may, so it is never lost. */
export function finishSet(set: ExerciseSet): void {
  const current = recorder;
  if (!current) return;
  current.openSet = set;
  const waitMs = setCountsFromMs(current.race, set) - current.nowMs();
  if (waitMs > 0) setTimeout(() => current === recorder && finishSet(set), waitMs);
  else act({ type: 'set', set });
}

/** Keeps the set being counted, in case the app is killed or the race aborted before it ends. */
export function noteOpenSet(set: ExerciseSet): void {
  if (recorder) recorder.openSet = set;
  void publish();
}

/** Counts the reps of a set whose screen was left before it ended. */
export function finishOpenSet(): void {
  if (recorder?.openSet) finishSet(recorder.openSet);
}

export async function takeBackgroundFixes(fixes: DeviceFix[]): Promise<void> {
  if (!recorder) {
    // The system may have started the app for these fixes alone, with nothing loaded.
    await Promise.all([loadOwner(), loadSettings()]);
    await resumeRace();
  }
  if (!recorder) return gps.stopBackground();
  recorder.takeFixes(fixes);
  await publish();
}

/** Stops tracking and writing, and leaves what is saved as it is. */
function dropRace(): Promise<void> {
  return lifeCycle.runExclusive(async () => {
    const dropped = recorder;
    recorder = null;
    useLiveRace.setState(IDLE);
    await untrack();
    await dropped?.journal.settled();
  });
}

/** Moves an ended race into the history. It is called again by hand when storage refused. */
export function closeRace(): Promise<void> {
  return lifeCycle
    .runExclusive(async () => {
      if (!recorder || isUnderWay(recorder.race)) return;
      const { race, journal } = recorder;
      await untrack();
      await journal.settled();
      await fileRace(race, journal.track);
      recorder = null;
      useLiveRace.setState({ ...IDLE, filedId: race.attempt.id });
    })
    .catch(() => useLiveRace.setState({ saveFailed: true }));
}

async function bestFor({ attempt }: Race): Promise<Visit[] | null> {
  const { records } = await attempts.list();
  return personalBest(records, attempt)?.visits ?? null;
}

async function reopen(): Promise<boolean> {
  const [record] = (await liveRaces.list()).records;
  if (!record) return false;
  if (await attempts.get(record.id)) {
    // It is in the history already, and only its leavings are here.
    await clearJournal(record.id);
    return reopen();
  }
  const journal = openJournal(record.id);
  const [{ race, clock, openSet }, best] = await Promise.all([journal.reopen(record), bestFor(record.race)]);
  recorder = new RaceRecorder(race, resumeClock(clock, readClocks()), journal, readClocks);
  wokeAtMs = recorder.nowMs();
  useLiveRace.setState({ ...IDLE, race, best });
  if (openSet) finishSet(openSet);
  else act({ type: 'tick' });
  await track();
  return true;
}

/** Shows, says and saves what the recorder now has. */
async function publish(): Promise<void> {
  const current = recorder;
  const before = useLiveRace.getState();
  if (!current || !before.race) return;
  const { race } = current;
  const nowMs = current.nowMs();
  const isWaking = nowMs - wokeAtMs < FIRST_FIX_MS;
  const mayClaimArrival = canClaimArrival(race, nowMs) && (before.mayClaimArrival || !isWaking);
  const hasGap = hasTrackGap(race, isWaking && !before.hasGap ? 0 : nowMs);
  useLiveRace.setState({ race, mayClaimArrival, hasGap });
  announceChange(before.race, race, before.best);
  if (mayClaimArrival && !before.mayClaimArrival && race.attempt === before.race.attempt) announcePoorGps();
  if (hasGap && !before.hasGap && isUnderWay(race) && before.mode !== 'none') announceTrackGap();

  const saved = await current.saveIfDue();
  if (saved !== null && current === recorder) useLiveRace.setState({ saveFailed: !saved });
  if (!isUnderWay(race)) await closeRace();
}

async function track(): Promise<void> {
  if (!recorder || !isUnderWay(recorder.race)) return;
  ticker ??= setInterval(() => act({ type: 'tick' }), TICK_MS);
  if ((await checkLocationAccess()) !== 'granted') return useLiveRace.setState({ mode: 'none' });
  // Background fixes come through a job queue, so the screen has its own, prompter watch. Repeats are dropped.
  stopWatching ??= await gps
    .watch((fixes) => {
      recorder?.takeFixes(fixes);
      void publish();
    })
    .catch(() => null);
  const inBackground = await gps.startBackground({
    title: t('races:tracking.title', { title: recorder.race.attempt.runTitle }),
    body: t('races:tracking.body'),
  });
  useLiveRace.setState({ mode: inBackground ? 'background' : stopWatching ? 'screen' : 'none' });
}

async function untrack(): Promise<void> {
  clearInterval(ticker);
  ticker = undefined;
  stopWatching?.();
  stopWatching = null;
  // A task that will not stop now stops itself at its next fix.
  await gps.stopBackground().catch(() => undefined);
}

/** Tries the GPS again, after a permission has changed or the system has stopped the service. */
export function retrack(): Promise<void> {
  return lifeCycle.runExclusive(track);
}

AppState.addEventListener('change', (state) => {
  if (state === 'active') wokeAtMs = raceTimeMs();
  act({ type: 'tick' });
  if (state === 'active') void retrack();
});

// A race belongs to its athlete: another account must neither see it nor have it saved under its name.
useOwner.subscribe((now, before) => {
  if (recorder && now.owner !== before.owner) void dropRace().then(resumeRace);
});
