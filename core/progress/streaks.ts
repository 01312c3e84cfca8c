const MS_PER_DAY = 86_400_000;

/** Counts calendar days in the device's time zone, so a 23- or 25-hour day is still one. */
export function localDayNumber(instant: string): number {
  const date = new Date(instant);
  return Date.UTC(date.getFullYear(), date.getMonth(), date.getDate()) / MS_PER_DAY;
}

/** Takes days in rising order, repeats allowed, and says how many in a row end at each. */
export function createStreakCounter(): (day: number) => number {
  let [last, length] = [-Infinity, 0];
  return (day) => {
    if (day > last) [last, length] = [day, day === last + 1 ? length + 1 : 1];
    return length;
  };
}

export interface Streaks {
  /** A streak that reached yesterday is alive until today ends. */
  current: number;
  best: number;
}

export function streaksOf(instants: readonly string[], now: string): Streaks {
  const today = localDayNumber(now);
  const count = createStreakCounter();
  const streaks = { current: 0, best: 0 };
  for (const day of instants.map(localDayNumber).sort((a, b) => a - b)) {
    const length = count(day);
    streaks.best = Math.max(streaks.best, length);
    if (day === today || day === today - 1) streaks.current = length;
  }
  return streaks;
}
