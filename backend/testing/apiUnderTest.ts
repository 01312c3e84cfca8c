import { fork } from 'node:child_process';
import { once } from 'node:events';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { buildApp } from '../app';
import { type Job, runDueJobs } from '../jobs/scheduler';
import { PACKAGE_ROOT } from '../paths';
import { JOBS } from '../resources';
import type { Services } from '../services';

export type RawResponse = Pick<LightMyRequestResponse, 'statusCode' | 'headers' | 'rawPayload'>;

/** Each call brings the time, so that a test's clock reaches another process. */
export interface ApiUnderTest {
  inject(nowMs: number, request: InjectOptions): Promise<RawResponse>;
  runJobs(nowMs: number): Promise<void>;
  close(): Promise<void>;
}

export interface Order {
  id: number;
  nowMs: number;
  /** Without one, the order is to run the due jobs. */
  request?: InjectOptions;
}

export interface Outcome {
  id: number;
  response?: RawResponse;
  error?: unknown;
}

export function runJobsOrThrow(services: Services, jobs: readonly Job[]): Promise<void> {
  return runDueJobs(services, jobs, (error) => {
    throw error;
  });
}

export async function apiInThisProcess({ config, db }: Omit<Services, 'clock'>): Promise<ApiUnderTest> {
  let latestMs = 0;
  const services = { config, db, clock: () => latestMs };
  const app = await buildApp(services);
  return {
    async inject(nowMs, request) {
      latestMs = nowMs;
      const { statusCode, headers, rawPayload } = await app.inject(request);
      return { statusCode, headers, rawPayload };
    },
    runJobs(nowMs) {
      latestMs = nowMs;
      return runJobsOrThrow(services, JOBS);
    },
    close: () => app.close(),
  };
}

/** `settings` must name a PostgreSQL database, as the embedded one admits no second process. */
export async function apiInOwnProcess(settings: NodeJS.ProcessEnv): Promise<ApiUnderTest> {
  const child = fork('backend/testing/apiChild.ts', {
    cwd: PACKAGE_ROOT,
    env: { PATH: process.env.PATH, ...settings },
    execArgv: ['--import', 'tsx'],
    serialization: 'advanced',
  });
  const exited = once(child, 'exit');
  child.on('message', (outcome: Outcome) => child.emit(`outcome ${outcome.id}`, outcome));

  async function outcomeOf(id: number): Promise<RawResponse | undefined> {
    const [{ response, error }] = (await Promise.race([
      once(child, `outcome ${id}`),
      exited.then(() => [{ error: new Error('The API process has stopped') }]),
    ])) as [Outcome];
    if (error) throw error;
    return response;
  }

  let lastId = 0;
  function order(nowMs: number, request?: InjectOptions): Promise<RawResponse | undefined> {
    child.send({ id: ++lastId, nowMs, request } satisfies Order);
    return outcomeOf(lastId);
  }

  await outcomeOf(lastId);
  return {
    inject: async (nowMs, request) => (await order(nowMs, request))!,
    runJobs: async (nowMs) => void (await order(nowMs)),
    async close() {
      child.kill();
      await exited;
    },
  };
}
