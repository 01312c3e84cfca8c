import type { Copy } from '../contract/api/sync';

/** When a workout was done, in ms since 1970. */
export interface Span {
  startMs: number;
  endMs: number;
}

/** Null for a record that has no start and end. */
export function spanOf(data: Copy['data']): Span | null {
  const { startedAt, endedAt } = data ?? {};
  if (typeof startedAt !== 'string' || typeof endedAt !== 'string') return null;
  const [startMs, endMs] = [Date.parse(startedAt), Date.parse(endedAt)];
  return Number.isNaN(startMs + endMs) ? null : { startMs, endMs };
}

export const lengthOf = ({ startMs, endMs }: Span): number => endMs - startMs;

/** More work only widens a span, so two that do not touch have had a change of date between them. */
export const areApart = (one: Span, other: Span): boolean =>
  one.endMs < other.startMs || other.endMs < one.startMs;
