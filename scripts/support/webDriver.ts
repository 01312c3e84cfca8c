import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer, type AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

export interface Engine {
  /** The driver's command line, for a port. */
  command(port: number): string[];
  readonly capabilities: object;
}

export interface Driven {
  readonly version: string;
  /** A command of the W3C WebDriver protocol, by its path under the browser's own. */
  send<Value>(path: string, body?: object): Promise<Value>;
}

async function freePort(): Promise<number> {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address() as AddressInfo;
  await once(server.close(), 'close');
  return port;
}

/** Asks until there is an answer. */
export async function until<Value>(
  what: string,
  ms: number,
  ask: () => Promise<Value>,
): Promise<NonNullable<Value>> {
  for (const end = Date.now() + ms; Date.now() < end; await sleep(250)) {
    const value = await ask();
    if (value) return value;
  }
  throw new Error(`Gave up waiting for ${what}.`);
}

/** Playwright drives only its own patched builds of Firefox and WebKit, so the system's go through WebDriver. */
export async function withEngine(engine: Engine, use: (browser: Driven) => Promise<void>): Promise<void> {
  const port = await freePort();
  const [command = '', ...args] = engine.command(port);
  const driver = spawn(command, args, { stdio: 'ignore', detached: true });
  await once(driver, 'spawn');

  async function call<Value>(path: string, body?: object, method = body ? 'POST' : 'GET'): Promise<Value> {
    const response = await fetch(`http://127.0.0.1:${port}${path}`, {
      method,
      headers: { 'content-type': 'application/json' },
      body: JSON.stringify(body),
    });
    const { value } = (await response.json()) as { value: Value & { error: string; message: string } };
    if (!response.ok) throw new Error(`${path}: ${value.error}: ${value.message}`);
    return value;
  }

  try {
    await until(command, 30_000, () => call('/status').catch(() => null));
    const { sessionId, capabilities } = await call<{
      sessionId: string;
      capabilities: Record<string, string>;
    }>('/session', { capabilities: { alwaysMatch: engine.capabilities } });
    const root = `/session/${sessionId}`;
    await use({
      version: capabilities.browserVersion ?? '',
      send: (path, body) => call(root + path, body),
    }).finally(() => call(root, undefined, 'DELETE').catch(() => null));
  } finally {
    if (driver.exitCode === null) process.kill(-driver.pid!);
  }
}
