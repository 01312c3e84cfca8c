import { sql } from 'drizzle-orm';
import { expect, it, onTestFinished, vi } from 'vitest';
import { JOBS } from '../resources';
import { HOUR_MS } from '../services';
import { runJobsOrThrow } from '../testing/apiUnderTest';
import { useTestApi } from '../testing/testApi';

const api = useTestApi();
const runJobs = (jobs) =>
  runJobsOrThrow({ config: api.config, db: api.db, clock: () => Date.parse(api.now) }, jobs);

it('runs a due job once, however often and however many look for it', async () => {
  const run = vi.fn(async () => undefined);
  const jobs = [{ name: 'count', everyMs: HOUR_MS, run }];
  await Promise.all([runJobs(jobs), runJobs(jobs)]);
  api.advance(HOUR_MS - 1);
  await runJobs(jobs);
  expect(run).toHaveBeenCalledTimes(1);

  api.advance(1);
  await Promise.all([runJobs(jobs), runJobs(jobs)]);
  expect(run).toHaveBeenCalledTimes(2);
});

it('runs a failed job again without waiting for its period', async () => {
  const failing = { name: 'flaky', everyMs: HOUR_MS, run: () => Promise.reject(new Error('disk')) };
  await expect(runJobs([failing])).rejects.toThrow('disk');

  const run = vi.fn(async () => undefined);
  await runJobs([{ ...failing, run }]);
  expect(run).toHaveBeenCalledTimes(1);
});

it('has each of the real jobs claimed once when every process looks at the same moment', async () => {
  await api.db.execute(sql`create table claims (name text)`);
  await api.db.execute(sql`create function note_claim() returns trigger language plpgsql
    as 'begin insert into claims values (new.name); return new; end'`);
  await api.db.execute(sql`create trigger noting after insert or update on job_runs
    for each row execute function note_claim()`);
  onTestFinished(async () => void (await api.db.execute(sql`drop function note_claim cascade`)));

  await Promise.all([api.runJobs(), api.runJobs()]);
  const { rows } = await api.db.execute(sql`select name from claims`);
  expect(rows.map(({ name }) => name).sort()).toEqual(JOBS.map(({ name }) => name).sort());
});
