import { expect, it, vi } from 'vitest';
import { HOUR_MS } from '../services';
import { useTestApi } from '../testing/testApi';

const api = useTestApi();

it('runs a due job once, however many processes and restarts look for it', async () => {
  const run = vi.fn(async () => undefined);
  const jobs = [{ name: 'count', everyMs: HOUR_MS, run }];
  await Promise.all([api.runJobs(jobs), api.runJobs(jobs)]);
  api.advance(HOUR_MS - 1);
  await api.runJobs(jobs);
  expect(run).toHaveBeenCalledTimes(1);

  api.advance(1);
  await Promise.all([api.runJobs(jobs), api.runJobs(jobs)]);
  expect(run).toHaveBeenCalledTimes(2);
});

it('runs a failed job again without waiting for its period', async () => {
  const failing = { name: 'flaky', everyMs: HOUR_MS, run: () => Promise.reject(new Error('disk')) };
  await expect(api.runJobs([failing])).rejects.toThrow('disk');

  const run = vi.fn(async () => undefined);
  await api.runJobs([{ ...failing, run }]);
  expect(run).toHaveBeenCalledTimes(1);
});
