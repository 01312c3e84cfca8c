import type { WorkoutSummary } from '@ows/core/progress/summary';
import type { Unreadable } from '@ows/core/records/format';

// The index has a shelf for all workouts, one for each station and one for each movement:
//
//   history/<owner>/<shelf>/workout/<startedAt>/<id>   a summary
//   history/<owner>/<shelf>/month/2027-01              the digest of that month's summaries
//   history/<owner>/<shelf>/year/2027                  of that year's months
//   history/<owner>/<shelf>/ever/                      of the years
//
// A row's label starts with that of the row above it, so the rows under one are a range of keys.

export const ALL = 'all';
export const stationShelf = (stationId: string): string => `station-${stationId}`;
export const movementShelf = (movementKey: string): string => `movement-${encodeURIComponent(movementKey)}`;

/** From the top down. */
export const DIGEST_LEVELS = [
  { level: 'ever', labelLength: 0, over: 'year' },
  { level: 'year', labelLength: 'YYYY'.length, over: 'month' },
  { level: 'month', labelLength: 'YYYY-MM'.length, over: 'workout' },
] as const;
export type Level = (typeof DIGEST_LEVELS)[number]['level' | 'over'];

export const indexPrefix = (owner: string): string => `history/${owner}/`;

export function rowKey(owner: string, shelf: string, level: Level, label = ''): string {
  return `${indexPrefix(owner)}${shelf}/${level}/${label}`;
}

export function labelOf({ startedAt, id }: Pick<WorkoutSummary, 'startedAt' | 'id'>): string {
  return `${startedAt}/${id}`;
}

export function unreadableKey(owner: string, status: Unreadable, id = ''): string {
  return `${indexPrefix(owner)}${status}/${id}`;
}

export const editionKey = (owner: string): string => `${indexPrefix(owner)}edition`;
