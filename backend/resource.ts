import type { Handler } from './http/handler';
import type { Job } from './jobs/scheduler';
import type { Context } from './services';

/** What one folder of the backend adds to the server. */
export interface Resource {
  readonly handlers: readonly Handler[];
  readonly jobs?: readonly Job[];
  /** The athlete's own rows, by a readable name, for `GET /me/export`. Give large ones through `inPages`. */
  readonly exportFor?: (context: Context, userId: string) => Promise<Record<string, unknown>>;
  /** Runs in the transaction of `DELETE /me`, for what foreign keys do not remove. */
  readonly beforeErase?: (context: Context, userId: string) => Promise<void>;
  /** Runs once that transaction has committed, for files. */
  readonly afterErase?: (context: Context, userId: string) => Promise<void>;
}
