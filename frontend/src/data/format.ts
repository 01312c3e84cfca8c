import type { Units } from '@ows/core/contract/settings';
import { wallClockOf } from '@ows/core/progress/days';
import dayjs from 'dayjs';
import { t } from 'i18next';

const M_PER_MILE = 1609.344;
const M_PER_FOOT = 0.3048;
export const KG_PER_POUND = 0.45359237;

/** What stands where there is no figure. */
export const DASH = '–';

/** Kilometres or miles. */
export function inLongUnit(metres: number, units: Units): number {
  return metres / (units === 'metric' ? 1000 : M_PER_MILE);
}

function measure(metres: number, units: Units): { unit: 'm' | 'km' | 'ft' | 'mi'; count: number } {
  const [short, long] = units === 'metric' ? (['m', 'km'] as const) : (['ft', 'mi'] as const);
  const shortCount = Math.round(units === 'metric' ? metres : metres / M_PER_FOOT);
  if (shortCount < 1000) return { unit: short, count: shortCount };
  const count = inLongUnit(metres, units);
  return { unit: long, count: Number(count.toFixed(count < 10 ? 2 : count < 100 ? 1 : 0)) };
}

/** "420 m", "4.82 km", "3 mi". */
export function formatDistance(metres: number, units: Units): string {
  const { unit, count } = measure(metres, units);
  return t(`units.short.${unit}`, { value: count.toLocaleString('en') });
}

export function spokenDistance(metres: number, units: Units): string {
  const { unit, count } = measure(metres, units);
  return t(`units.spoken.${unit}`, { count });
}

/** "4:07" or "1:04:07". */
export function formatDuration(ms: number): string {
  const seconds = Math.floor(Math.max(0, ms) / 1000);
  const twoDigits = (value: number): string => String(value % 60).padStart(2, '0');
  const minutes = Math.floor(seconds / 60);
  return `${minutes < 60 ? minutes : `${Math.floor(minutes / 60)}:${twoDigits(minutes)}`}:${twoDigits(seconds)}`;
}

/** "4 minutes 7 seconds". */
export function spokenDuration(ms: number): string {
  const seconds = Math.round(Math.abs(ms) / 1000);
  const parts = [
    ['hour', Math.floor(seconds / 3600)],
    ['minute', Math.floor(seconds / 60) % 60],
    ['second', seconds % 60],
  ] as const;
  const spoken = parts.filter(([unit, count]) => count > 0 || (seconds === 0 && unit === 'second'));
  return spoken.map(([unit, count]) => t(`units.spoken.${unit}`, { count })).join(' ');
}

/** "4:56 /km", or a dash before any distance. */
export function formatPace(ms: number, metres: number, units: Units): string {
  if (metres <= 0) return DASH;
  return t(`units.pace.${units}`, { time: formatDuration(ms / inLongUnit(metres, units)) });
}

export function formatWeight(kg: number, units: Units): string {
  const value = units === 'metric' ? Math.round(kg * 100) / 100 : Math.round((kg / KG_PER_POUND) * 10) / 10;
  return t(units === 'metric' ? 'units.short.kg' : 'units.short.lb', { value });
}

/** "+5 kg" for added weight and "−10 kg" for assistance. */
export function signedWeight(kg: number, units: Units): string {
  const sign = kg > 0 ? '+' : kg < 0 ? '−' : '';
  return sign + formatWeight(Math.abs(kg), units);
}

/** "Today", "Yesterday", "4 Jan" or "4 Jan 2025", by the calendar at that offset from UTC, or else the device's. */
export function formatDay(instant: string, utcOffsetMinutes?: number | null): string {
  const [day, now] = [dayjs(wallClockOf({ startedAt: instant, utcOffsetMinutes })), dayjs()];
  if (day.isSame(now, 'day')) return t('today');
  if (day.isSame(now.subtract(1, 'day'), 'day')) return t('yesterday');
  return day.format(day.isSame(now, 'year') ? 'D MMM' : 'D MMM YYYY');
}

export function formatMoment(instant: string, utcOffsetMinutes?: number | null): string {
  const time = dayjs(wallClockOf({ startedAt: instant, utcOffsetMinutes })).format('HH:mm');
  return `${formatDay(instant, utcOffsetMinutes)}, ${time}`;
}
