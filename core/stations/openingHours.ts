import timeZoneAt from '@photostructure/tz-lookup';
import { getTimes } from 'suncalc';
import { type LatLon, offsetBy } from './geo';
import { DAY_MINUTES, type HoursRule, readHours, type TimeOfDay } from './weeklyHours';

const MINUTE_MS = 60_000;
/** Short of a week, so that a weekday names the change. */
const LOOK_AHEAD_DAYS = 6;
/** The zone map is about this coarse. */
const BORDER_M = 10_000;

/** A phone may add am or pm whatever it is asked for. The time is then NaN, and nothing is claimed. */
const CLOCK = /^(\d\d)\/(\d\d)\/(\d{4}),?\s(\d\d):(\d\d):\d\d$/;

export interface OpenState {
  readonly isOpen: boolean;
  /** The next change as the place's clocks will show it, such as `2030-06-03T22:00`. Null when none is near. */
  readonly until: { readonly clock: string; readonly inMinutes: number } | null;
}

/** What a zone's clocks show at an instant, in minutes since they showed 1970. */
function clockMinutes(instantMs: number, timeZone: string): number {
  const shown = new Date(instantMs).toLocaleString('en-GB', { timeZone, hourCycle: 'h23' });
  const [day, month, year, hour, minute] = (CLOCK.exec(shown)?.slice(1) ?? []).map(Number);
  return Date.UTC(year!, month! - 1, day, hour, minute) / MINUTE_MS;
}

/** Null near a border between zones whose clocks differ. */
function trustedZone(place: LatLon, nowMs: number): string | null {
  const steps = [-BORDER_M, 0, BORDER_M];
  const around = steps.flatMap((north) => steps.map((east) => offsetBy(place, north, east)));
  // The open sea has zones of its own, which no park on the shore keeps.
  const onLand = [...new Set(around.map(({ lat, lon }) => timeZoneAt(lat, lon)))].filter(
    (zone) => !zone.startsWith('Etc/'),
  );
  return new Set(onLand.map((zone) => clockMinutes(nowMs, zone))).size === 1 ? onLand[0]! : null;
}

/** In clock minutes. An end is NaN on a day when the sun does not rise or set. */
function spansOn(day: number, rules: readonly HoursRule[], place: LatLon, zone: string): [number, number][] {
  const midnight = day * DAY_MINUTES;
  const date = new Date(midnight * MINUTE_MS);
  const applies = ({ months, weekdays }: HoursRule): boolean =>
    (months?.includes(date.getUTCMonth()) ?? true) && (weekdays?.includes(date.getUTCDay()) ?? true);

  function minutesAt(time: TimeOfDay): number {
    if (typeof time === 'number') return midnight + time;
    const noonInUtc = midnight + DAY_MINUTES / 2;
    const zoneAhead = clockMinutes(noonInUtc * MINUTE_MS, zone) - noonInUtc;
    const event = getTimes(new Date((noonInUtc - zoneAhead) * MINUTE_MS), place.lat, place.lon)[time];
    return event ? clockMinutes(event.getTime(), zone) : NaN;
  }

  return (rules.filter(applies).at(-1)?.spans ?? []).map(([from, to]) => {
    const [start, end] = [minutesAt(from), minutesAt(to)];
    // "17:00-sunset" is shut in December, rather than open all night.
    const mayRunOn =
      to !== 'sunset' &&
      to !== 'dusk' &&
      (typeof from === 'number' || typeof to !== 'number' || to < DAY_MINUTES / 4);
    return [start, end <= start && mayRunOn ? end + DAY_MINUTES : end];
  });
}

/** Whether a place is open, by its own clocks. Null when its hours or its time zone cannot be trusted. */
export function openStateAt(text: string, place: LatLon, nowMs: number): OpenState | null {
  const rules = readHours(text);
  const zone = rules && trustedZone(place, nowMs);
  if (!rules || !zone) return null;
  const now = clockMinutes(nowMs, zone);
  const today = Math.floor(now / DAY_MINUTES);
  const days = Array.from({ length: LOOK_AHEAD_DAYS + 2 }, (_, step) => today - 1 + step);
  const spans = days.flatMap((day) => spansOn(day, rules, place, zone));
  const edges = spans.flat().sort((a, b) => a - b);
  if ([now, ...edges].some(Number.isNaN)) return null;

  const isOpenAt = (minutes: number): boolean =>
    spans.some(([start, end]) => start <= minutes && minutes < end);
  const isOpen = isOpenAt(now);
  const change = edges.find((edge) => edge > now && isOpenAt(edge) !== isOpen);
  if (change === undefined || change >= (today + LOOK_AHEAD_DAYS + 1) * DAY_MINUTES)
    return { isOpen, until: null };
  return {
    isOpen,
    until: { clock: new Date(change * MINUTE_MS).toISOString().slice(0, 16), inMinutes: change - now },
  };
}
