import type { AddressInfo } from 'node:net';
import { networkInterfaces } from 'node:os';
import { buildApp } from './app';
import type { Config } from './config';
import { openDatabase } from './db/database';
import { withoutQueryValues } from './http/errors';
import { startScheduler } from './jobs/scheduler';
import { OperatorError } from './operatorError';
import { JOBS } from './resources';

export interface RunningServer {
  readonly url: string;
  /** Finishes the requests and the job in progress, then closes the database. */
  stop(): Promise<void>;
}

/** An address at which others reach a server that listens on `host`. */
function reachableHost(host: string): string {
  if (host !== '0.0.0.0' && host !== '::') return host.includes(':') ? `[${host}]` : host;
  const outward = Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal);
  return outward?.address ?? '127.0.0.1';
}

export async function startServer(settings: Config): Promise<RunningServer> {
  const config = { ...settings };
  const { db, close } = await openDatabase(config);
  const services = { config, db, clock: Date.now };
  const app = await buildApp(services);
  try {
    await app.listen({ host: config.HOST, port: config.PORT });
  } catch (error) {
    await close();
    throw new OperatorError(`Cannot listen (${(error as Error).message}). Choose another PORT or HOST.`);
  }
  const url = `http://${reachableHost(config.HOST)}:${(app.server.address() as AddressInfo).port}`;
  config.PUBLIC_URL ??= url;

  const stopJobs = startScheduler(services, JOBS, (error, { name }) =>
    app.log.error({ err: withoutQueryValues(error) }, `The job ${name} failed, and will run again`),
  );
  return { url, stop: () => Promise.all([app.close(), stopJobs()]).then(close) };
}
