import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { FastifyInstance, InjectOptions, LightMyRequestResponse } from 'fastify';
import { afterAll, beforeAll, beforeEach } from 'vitest';
import { openSession } from '../accounts/sessions';
import { createUser } from '../accounts/users';
import { buildApp } from '../app';
import { readConfig } from '../config';
import type { Db } from '../db/database';
import { type Job, runDueJobs } from '../jobs/scheduler';
import { RESOURCES } from '../resources';
import { type Context, contextOf, type Services } from '../services';
import { type Client, createClient } from './client';
import { emptyTables, openTestDatabase, type TestDatabase } from './testDatabase';

const START_MS = Date.parse('2030-06-01T08:00:00Z');

export type TestClient = Client<LightMyRequestResponse>;

export interface TestAthlete extends TestClient {
  readonly userId: string;
  readonly token: string;
}

export interface TestApi extends Context {
  readonly guest: TestClient;
  signUp(displayName?: string): Promise<TestAthlete>;
  withToken(token: string): TestClient;
  inject(request: InjectOptions): Promise<LightMyRequestResponse>;
  /** Moves the server's clock on. */
  advance(ms: number): void;
  /** Has every process look for due jobs at the same moment. */
  runJobs(jobs?: readonly Job[]): Promise<void>;
}

/**
 * The real server for one test file, emptied before each test. Call it at the top of the file.
 * With `TEST_DATABASE_URL` it is two servers on one PostgreSQL, which take the requests in turn.
 */
export function useTestApi(environment: NodeJS.ProcessEnv = {}): TestApi {
  let database: TestDatabase;
  let processes: { services: Services; app: FastifyInstance }[];
  let nowMs = START_MS;
  let turn = 0;
  const next = (): (typeof processes)[number] => processes[turn++ % processes.length]!;
  const context = (): Context => contextOf(processes[0]!.services);

  beforeAll(async () => {
    database = await openTestDatabase();
    const DATA_DIR = await mkdtemp(join(tmpdir(), 'ows-test-'));
    const config = readConfig({
      DATA_DIR,
      PUBLIC_URL: 'https://stations.test',
      LOG_LEVEL: 'error',
      ...environment,
    });
    processes = await Promise.all(
      database.connections.map(async (db) => {
        const services = { config, db, clock: () => nowMs };
        return { services, app: await buildApp(services) };
      }),
    );
  });
  beforeEach(async () => {
    nowMs = START_MS;
    await emptyTables(context().db);
    await rm(context().config.MEDIA_DIR, { recursive: true, force: true });
  });
  afterAll(async () => {
    await Promise.all(processes.map(({ app }) => app.close()));
    await database.close();
    await rm(context().config.DATA_DIR, { recursive: true, force: true });
  });

  const withToken = (token?: string): TestClient =>
    createClient((outgoing) => next().app.inject(outgoing), token);

  return {
    get db(): Db {
      return context().db;
    },
    get config() {
      return context().config;
    },
    get now() {
      return context().now;
    },
    guest: withToken(),
    withToken,
    inject: (request) => next().app.inject(request),
    advance: (ms) => void (nowMs += ms),
    async signUp(displayName = 'Athlete') {
      const { token, profile } = await openSession(context(), await createUser(context(), { displayName }));
      return { ...withToken(token), token, userId: profile.userId };
    },
    async runJobs(jobs = RESOURCES.flatMap((resource) => resource.jobs ?? [])) {
      const rethrow = (error: unknown): never => {
        throw error;
      };
      await Promise.all(processes.map(({ services }) => runDueJobs(services, jobs, rethrow)));
    },
  };
}
