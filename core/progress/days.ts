const MS_PER_MINUTE = 60_000;
const MS_PER_DAY = 86_400_000;
/** Day 0 was a Thursday. */
const DAYS_FROM_MONDAY_TO_DAY_0 = 3;

/** A moment and the place's offset from UTC. Without one, the device's time zone stands in. */
export interface Dated {
  readonly startedAt: string;
  readonly utcOffsetMinutes?: number | null;
}

export function offsetOf({ startedAt, utcOffsetMinutes }: Dated): number {
  return utcOffsetMinutes ?? 0 - Math.round(new Date(startedAt).getTimezoneOffset());
}

function wallClockMs(dated: Dated): number {
  return Date.parse(dated.startedAt) + offsetOf(dated) * MS_PER_MINUTE;
}

/** What calendar and clock showed there, as YYYY-MM-DDTHH:mm:ss. */
export function wallClockOf(dated: Dated): string {
  return new Date(wallClockMs(dated)).toISOString().slice(0, 19);
}

/** Counts calendar days where it happened, so a 23- or 25-hour day is still one, and a journey moves none. */
export function dayNumberOf(dated: Dated): number {
  return Math.floor(wallClockMs(dated) / MS_PER_DAY);
}

/** The day number of the Monday on or before a day. */
export function mondayOf(day: number): number {
  return day - ((day + DAYS_FROM_MONDAY_TO_DAY_0) % 7);
}

function firstMonday(now: string, weeks: number): number {
  return mondayOf(dayNumberOf({ startedAt: now })) - 7 * (weeks - 1);
}

/** An instant from which on every workout of the last `weeks` weeks started, in whatever time zone. */
export function startOfWeeks(now: string, weeks: number): string {
  return new Date((firstMonday(now, weeks) - 1) * MS_PER_DAY).toISOString();
}

/** The last `count` weeks, oldest first, empty ones included. `monday` is YYYY-MM-DD. */
export function inWeeks<T extends Dated>(
  workouts: readonly T[],
  now: string,
  count: number,
): { monday: string; workouts: T[] }[] {
  const first = firstMonday(now, count);
  const weeks = Array.from({ length: count }, (_, index) => ({
    monday: new Date((first + 7 * index) * MS_PER_DAY).toISOString().slice(0, 10),
    workouts: [] as T[],
  }));
  for (const workout of workouts)
    weeks[Math.floor((dayNumberOf(workout) - first) / 7)]?.workouts.push(workout);
  return weeks;
}
