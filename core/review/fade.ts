import { isScored } from '../coach/verdict';
import type { RepRecord } from '../contract/rep';

/** How a set's last reps fell off from its first. */
export interface Fade {
  /** Where in the rep log it began. */
  readonly fromIndex: number;
  /** What the first and the last reps typically read: ms of movement, or degrees. */
  readonly first: number;
  readonly last: number;
}

const FEWEST_REPS = 6;
const MOST_COMPARED = 5;

function median(values: readonly number[]): number {
  const sorted = [...values].sort((a, b) => a - b);
  const middle = (sorted.length - 1) / 2;
  return (sorted[Math.floor(middle)]! + sorted[Math.ceil(middle)]!) / 2;
}

/** A change counts once it is both this share of the first reps and this large, which the model's error is not. */
interface Change {
  readonly read: (rep: RepRecord) => number | undefined;
  readonly direction: 1 | -1;
  readonly share: number;
  readonly least: number;
}

function fadeBy(repLog: readonly RepRecord[], { read, direction, share, least }: Change): Fade | null {
  const readings = repLog.flatMap((rep, index) => {
    const value = isScored(rep) ? read(rep) : undefined;
    return value === undefined ? [] : [{ value, index }];
  });
  if (readings.length < FEWEST_REPS) return null;
  const values = readings.map(({ value }) => value);
  const compared = Math.min(MOST_COMPARED, Math.max(3, Math.floor(values.length / 3)));
  const first = median(values.slice(0, compared));
  const last = median(values.slice(-compared));
  const enough = Math.max(least, share * first);
  if (direction * (last - first) < enough) return null;
  const isOff = (value: number): boolean => direction * (value - first) >= enough / 2;
  let from = values.length - compared;
  while (!isOff(values[from]!)) from++;
  while (from > 1 && isOff(values[from - 1]!)) from--;
  return { fromIndex: readings[from]!.index, first, last };
}

/** A pause at the far point is a choice, so only the time in movement is compared. */
export function slowingOf(repLog: readonly RepRecord[]): Fade | null {
  const read = ({ counted, durationMs, tempo }: RepRecord): number | undefined =>
    counted ? durationMs - (tempo?.pauseMs ?? 0) : undefined;
  return fadeBy(repLog, { read, direction: 1, share: 0.3, least: 300 });
}

export function shorteningOf(repLog: readonly RepRecord[]): Fade | null {
  return fadeBy(repLog, { read: ({ rangeDeg }) => rangeDeg, direction: -1, share: 0.15, least: 12 });
}
