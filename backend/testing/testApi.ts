import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { InjectOptions, LightMyRequestResponse } from 'fastify';
import { afterAll, beforeAll, beforeEach, onTestFinished } from 'vitest';
import { openSession } from '../accounts/sessions';
import { createUser } from '../accounts/users';
import { type Config, readConfig } from '../config';
import type { Db } from '../db/database';
import { type Context, contextOf } from '../services';
import { apiInOwnProcess, apiInThisProcess, type ApiUnderTest, type RawResponse } from './apiUnderTest';
import { type Client, createClient } from './client';
import { emptyTables, openTestDatabase, type TestDatabase } from './testDatabase';

const START_MS = Date.parse('2030-06-01T08:00:00Z');

type TestResponse = RawResponse & Pick<LightMyRequestResponse, 'body' | 'json'>;

export type TestClient = Client<TestResponse>;

export interface TestAthlete extends TestClient {
  readonly userId: string;
  readonly token: string;
}

export interface TestApi extends Context {
  readonly guest: TestClient;
  signUp(displayName?: string): Promise<TestAthlete>;
  withToken(token: string): TestClient;
  inject(request: InjectOptions): Promise<TestResponse>;
  /** Restarts the processes with further settings, until the test ends. */
  restartWith(settings: NodeJS.ProcessEnv): Promise<void>;
  /** Moves the server's clock on. */
  advance(ms: number): void;
  /** Has every process look for due jobs at the same moment. */
  runJobs(): Promise<void>;
}

/**
 * The real server for one test file, emptied before each test. Call it at the top of the file.
 * With `TEST_DATABASE_URL` it is two processes on one PostgreSQL, which take the requests in turn.
 */
export function useTestApi(environment: NodeJS.ProcessEnv = {}): TestApi {
  let database: TestDatabase;
  let config: Config;
  let processes: ApiUnderTest[];
  let nowMs = START_MS;
  let turn = 0;
  const context = (): Context => contextOf({ config, db: database.db, clock: () => nowMs });

  async function start(further: NodeJS.ProcessEnv): Promise<void> {
    const settings = {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'https://stations.test',
      LOG_LEVEL: 'error',
      ...environment,
      ...further,
    };
    config = readConfig(settings);
    processes = await Promise.all(
      database.url ? [apiInOwnProcess(settings), apiInOwnProcess(settings)] : [apiInThisProcess(context())],
    );
  }
  const stop = (): Promise<unknown> => Promise.all(processes.map((api) => api.close()));
  const restart = (further = {}): Promise<void> =>
    stop().then(() => start({ DATA_DIR: config.DATA_DIR, ...further }));

  beforeAll(async () => {
    database = await openTestDatabase();
    await start({ DATA_DIR: await mkdtemp(join(tmpdir(), 'ows-test-')) });
  });
  beforeEach(async () => {
    nowMs = START_MS;
    await emptyTables(database.db);
    await rm(config.MEDIA_DIR, { recursive: true, force: true });
  });
  afterAll(async () => {
    await stop();
    await database.close();
    await rm(config.DATA_DIR, { recursive: true, force: true });
  });

  async function inject(request: InjectOptions): Promise<TestResponse> {
    const response = await processes[turn++ % processes.length]!.inject(nowMs, request);
    const body = String(response.rawPayload);
    return { ...response, body, json: () => JSON.parse(body) as never };
  }
  const withToken = (token?: string): TestClient => createClient(inject, token);

  return {
    get db(): Db {
      return database.db;
    },
    get config() {
      return config;
    },
    get now() {
      return context().now;
    },
    guest: withToken(),
    withToken,
    inject,
    restartWith(settings) {
      onTestFinished(() => restart());
      return restart(settings);
    },
    advance: (ms) => void (nowMs += ms),
    async signUp(displayName = 'Athlete') {
      const { token, profile } = await openSession(context(), await createUser(context(), { displayName }));
      return { ...withToken(token), token, userId: profile.userId };
    },
    runJobs: async () => void (await Promise.all(processes.map((api) => api.runJobs(nowMs)))),
  };
}
