import type { AddressInfo, Server } from 'node:net';
import { networkInterfaces } from 'node:os';
import { buildApp } from './app';
import type { Config } from './config';
import { openDatabase } from './db/database';
import { checkWritable } from './disk';
import { withoutQueryValues } from './http/errors';
import { startScheduler } from './jobs/scheduler';
import { OperatorError } from './operatorError';
import { JOBS } from './resources';

export interface RunningServer {
  readonly url: string;
  /** Only on the local network. */
  readonly secureUrl?: string;
  /** Finishes the requests and the job in progress, then closes the database. */
  stop(): Promise<void>;
}

/** An address at which others reach a server that listens on `host`. */
function reachableAddress(host: string): string {
  if (host !== '0.0.0.0' && host !== '::') return host;
  const outward = Object.values(networkInterfaces())
    .flat()
    .flatMap((entry) => (entry?.family === 'IPv4' && !entry.internal ? entry.address : []));
  // Homes mostly use this range, and containers and VPNs mostly others.
  return outward.find((address) => address.startsWith('192.168.')) ?? outward[0] ?? '127.0.0.1';
}

function originOf(protocol: string, address: string, server: Server): string {
  const host = address.includes(':') ? `[${address}]` : address;
  return `${protocol}://${host}:${(server.address() as AddressInfo).port}`;
}

export async function startServer(settings: Config, { withHttps = false } = {}): Promise<RunningServer> {
  const config = { ...settings };
  for (const folder of [config.DATA_DIR, config.MEDIA_DIR]) await checkWritable(folder);
  const { db, close } = await openDatabase(config);
  const services = { config, db, clock: Date.now };
  const app = await buildApp(services);
  const address = reachableAddress(config.HOST);
  let secure: Server | undefined;
  try {
    await app.listen({ host: config.HOST, port: config.PORT });
    if (withHttps) secure = await (await import('./lan')).listenSecurely(app, config, address);
  } catch (error) {
    await app.close().then(close);
    const { syscall, message } = error as NodeJS.ErrnoException;
    if (syscall !== 'listen' && syscall !== 'getaddrinfo') throw error;
    throw new OperatorError(`Cannot listen (${message}). Choose another PORT or HOST.`);
  }
  const url = originOf('http', address, app.server);
  const secureUrl = secure && originOf('https', address, secure);
  config.PUBLIC_URL ??= secureUrl ?? url;

  const stopJobs = startScheduler(services, JOBS, (error, { name }) =>
    app.log.error({ err: withoutQueryValues(error) }, `The job ${name} failed, and will run again`),
  );
  const closeSecure = (): unknown => secure && new Promise((resolve) => secure.close(resolve));
  return { url, secureUrl, stop: () => Promise.all([app.close(), closeSecure(), stopJobs()]).then(close) };
}
