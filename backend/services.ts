import type { Config } from './config';
import type { Db } from './db/database';

/** Milliseconds since 1970. Tests pass their own. */
export type Clock = () => number;

export interface Services {
  readonly config: Config;
  readonly db: Db;
  readonly clock: Clock;
}

/** The services, and the one reading of the clock that a request, job or command goes by. */
export interface Context extends Omit<Services, 'clock'> {
  /** An ISO instant, as the tables and the contract hold them. */
  readonly now: string;
}

export function contextOf({ config, db, clock }: Services): Context {
  return { config, db, now: new Date(clock()).toISOString() };
}

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** An instant some milliseconds later, or earlier when negative. */
export function shifted(instant: string, ms: number): string {
  return new Date(Date.parse(instant) + ms).toISOString();
}
