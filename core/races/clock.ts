import * as z from 'zod';
import type { TrackPoint } from '../contract/race';

/** The device's two clocks, read together. */
export interface ClockReading {
  /** Never set by anyone, but may start again with the app. */
  readonly monotonicMs: number;
  readonly wallMs: number;
  /** The monotonic clock may have stood still since the last reading, as a browser's does in sleep. */
  readonly mayHaveStopped?: boolean;
}

/** A fix as the device gives it, stamped by the satellites' clock or the device's own. */
export interface DeviceFix extends Omit<TrackPoint, 't'> {
  readonly timestampMs: number;
}

export const raceClockSchema = z.object({
  elapsedMs: z.number(),
  monotonicMs: z.number(),
  wallMs: z.number(),
  /** The fix timestamp that stands for Start. */
  fixEpochMs: z.number(),
  /** The last certain race time, while the time since a restart rests on the wall clock alone. */
  bridgedFromMs: z.number().nullable(),
  /** A fix that disagreed with the clock. A second one that disagrees alike shows that a clock was set. */
  dissent: z.object({ timestampMs: z.number(), lagMs: z.number() }).nullable(),
});
export type RaceClock = z.infer<typeof raceClockSchema>;

const TOLERANCE_MS = 2000;
const MAX_DELIVERY_MS = 10_000;

export function startClock({ monotonicMs, wallMs }: ClockReading): RaceClock {
  return { elapsedMs: 0, monotonicMs, wallMs, fixEpochMs: wallMs, bridgedFromMs: null, dissent: null };
}

export function advanceClock(
  clock: RaceClock,
  { monotonicMs, wallMs, mayHaveStopped }: ClockReading,
): RaceClock {
  const awakeMs = Math.max(0, monotonicMs - clock.monotonicMs);
  const missedMs = wallMs - clock.wallMs - awakeMs;
  // The wall clock ticks in whole milliseconds, so a difference of one or two is rounding.
  const sleptMs = mayHaveStopped && missedMs > 2 ? missedMs : 0;
  return { ...clock, elapsedMs: clock.elapsedMs + awakeMs + sleptMs, monotonicMs, wallMs };
}

/** Carries a saved clock over a restart of the app. */
export function resumeClock(saved: RaceClock, { monotonicMs, wallMs }: ClockReading): RaceClock {
  return {
    ...saved,
    elapsedMs: saved.elapsedMs + Math.max(0, wallMs - saved.wallMs),
    monotonicMs,
    wallMs,
    bridgedFromMs: saved.bridgedFromMs ?? saved.elapsedMs,
    dissent: null,
  };
}

/** Puts a delivery of fixes on the race's clock, in time order, and checks the clock against them. */
export function timeFixes(
  before: RaceClock,
  fixes: readonly DeviceFix[],
): { clock: RaceClock; points: TrackPoint[] } {
  const ordered = [...fixes].sort((a, b) => a.timestampMs - b.timestampMs);
  const newest = ordered.at(-1);
  const clock = newest ? reconcile(before, newest.timestampMs) : before;
  const points = ordered.flatMap(({ lat, lon, accuracyM, timestampMs }) => {
    const t = timestampMs - clock.fixEpochMs;
    if (t < 0 || t > clock.elapsedMs + TOLERANCE_MS) return [];
    return { lat, lon, accuracyM, t: Math.round(Math.min(t, clock.elapsedMs)) };
  });
  return { clock, points };
}

function reconcile(clock: RaceClock, timestampMs: number): RaceClock {
  const { elapsedMs, fixEpochMs, bridgedFromMs, dissent } = clock;
  const lagMs = elapsedMs - (timestampMs - fixEpochMs);
  const settled = { ...clock, bridgedFromMs: null, dissent: null };
  if (lagMs >= -TOLERANCE_MS && lagMs <= MAX_DELIVERY_MS) return settled;

  // One odd fix is stale or repeated. Two in step with each other are current.
  const confirmed =
    dissent !== null && timestampMs > dissent.timestampMs && Math.abs(lagMs - dissent.lagMs) <= TOLERANCE_MS;
  if (!confirmed) return { ...clock, dissent: { timestampMs, lagMs } };
  const byFixesMs = elapsedMs - lagMs;
  return bridgedFromMs !== null && byFixesMs >= bridgedFromMs
    ? { ...settled, elapsedMs: byFixesMs }
    : { ...settled, fixEpochMs: fixEpochMs - lagMs };
}
