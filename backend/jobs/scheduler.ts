import { lte } from 'drizzle-orm';
import { type Context, contextOf, MINUTE_MS, type Services, shifted } from '../services';
import { jobRuns } from './tables';

export interface Job {
  readonly name: string;
  readonly everyMs: number;
  /** `context.db` is a transaction. If the job fails or the process dies, it is undone and runs again. */
  readonly run: (context: Context) => Promise<void>;
}

type ReportFailure = (error: unknown, job: Job) => void;

/** Runs each job that is due. The claim and the work commit together, so one process does it, once. */
export async function runDueJobs(
  services: Services,
  jobs: readonly Job[],
  onFailure: ReportFailure,
): Promise<void> {
  for (const job of jobs) {
    const context = contextOf(services);
    await context.db
      .transaction(async (db) => {
        const claimed = await db
          .insert(jobRuns)
          .values({ name: job.name, ranAt: context.now })
          .onConflictDoUpdate({
            target: jobRuns.name,
            set: { ranAt: context.now },
            setWhere: lte(jobRuns.ranAt, shifted(context.now, -job.everyMs)),
          })
          .returning();
        if (claimed.length > 0) await job.run({ ...context, db });
      })
      .catch((error: unknown) => onFailure(error, job));
  }
}

/** Looks for due jobs now and each minute. The returned function stops, once the running job has ended. */
export function startScheduler(
  services: Services,
  jobs: readonly Job[],
  onFailure: ReportFailure,
): () => Promise<void> {
  let running = runDueJobs(services, jobs, onFailure);
  const timer = setInterval(() => {
    running = running.then(() => runDueJobs(services, jobs, onFailure));
  }, MINUTE_MS);
  return () => {
    clearInterval(timer);
    return running;
  };
}
