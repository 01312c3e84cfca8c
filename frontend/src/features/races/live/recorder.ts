import type { ExerciseSet } from '@ows/core/contract/workout';
import {
  advanceClock,
  timeFixes,
  type ClockReading,
  type DeviceFix,
  type RaceClock,
} from '@ows/core/races/clock';
import { applyEvent, keepSet, type Race, type RaceEvent } from '@ows/core/races/machine';
import { type Progress, type RaceJournal } from './journal';

const SAVE_EVERY_MS = 5000;

type WithoutTime<Event> = Event extends { t: number } ? Omit<Event, 't'> : never;

/** Something that the athlete does. The recorder gives it its time. */
export type RaceAction = WithoutTime<RaceEvent>;

/** Centimetres and no more, which halves a track. Accuracy rounds up, so that no fix gains by it. */
function rounded(fix: DeviceFix): DeviceFix {
  return {
    ...fix,
    lat: Number(fix.lat.toFixed(7)),
    lon: Number(fix.lon.toFixed(7)),
    accuracyM: fix.accuracyM && Math.ceil(fix.accuracyM),
  };
}

/** Runs one race on the device's clocks and keeps it saved. It knows no screen, voice or GPS library. */
export class RaceRecorder {
  private savedAtMs = -Infinity;
  private saved: Progress | null = null;
  openSet: ExerciseSet | null = null;

  constructor(
    public race: Race,
    private clock: RaceClock,
    readonly journal: RaceJournal,
    private readonly readClocks: () => ClockReading,
  ) {}

  nowMs(): number {
    this.clock = advanceClock(this.clock, this.readClocks());
    return this.clock.elapsedMs;
  }

  act(action: RaceAction): void {
    const set = action.type === 'set' ? action.set : this.openSet;
    if (set && action.type === 'abort') this.act({ type: 'set', set });
    if (action.type === 'set') this.openSet = null;
    this.race = applyEvent(this.race, { ...action, t: this.nowMs() });
    // An aborted race keeps the set that it ends in, even one that came too soon or too late to count.
    if (set && this.race.attempt.state === 'aborted') this.race = keepSet(this.race, set);
  }

  takeFixes(fixes: readonly DeviceFix[]): void {
    this.act({ type: 'tick' });
    const { clock, points } = timeFixes(this.clock, fixes.map(rounded));
    this.clock = clock;
    for (const fix of points) {
      const before = this.race;
      this.race = applyEvent(before, { type: 'fix', fix });
      if (this.race !== before) this.journal.track.push(fix);
    }
  }

  /** Saves each action and fix at once, and otherwise the clock every few seconds. Null when nothing was due. */
  async saveIfDue(): Promise<boolean | null> {
    const { race, clock, openSet, saved } = this;
    const isUnchanged = saved?.race === race && saved.openSet === openSet;
    if (isUnchanged && Math.abs(clock.elapsedMs - this.savedAtMs) < SAVE_EVERY_MS) return null;
    this.saved = { race, openSet };
    this.savedAtMs = clock.elapsedMs;
    return this.journal.save(race, clock, openSet).then(
      () => true,
      () => false,
    );
  }
}
