import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { ROOT } from '../../scripts/support/project';

export interface RunningServer {
  url: string;
  dataDir: string;
  stop: () => Promise<void>;
}

/** The real backend on a free loopback port, with an empty data folder, serving frontend/dist. */
export async function startServer(
  env: Record<string, string> = {},
  entry = ['--import', 'tsx', 'backend/cli.ts'],
): Promise<RunningServer> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'ows-'));
  const child = spawn(process.execPath, [...entry, 'serve'], {
    cwd: ROOT,
    env: {
      ...process.env,
      DATABASE_URL: undefined,
      PORT: '0',
      RATE_LIMIT_SCALE: '1000',
      DATA_DIR: dataDir,
      ...env,
    },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const stop = async (): Promise<void> => {
    child.kill();
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  };
  for await (const line of createInterface({ input: child.stdout })) {
    const url = /http:\/\/(localhost|127\.0\.0\.1):\d+/.exec(line)?.[0];
    if (!url) continue;
    setImmediate(() => child.stdout.resume());
    return { url, dataDir, stop };
  }
  throw new Error('The server stopped before it printed its address');
}
