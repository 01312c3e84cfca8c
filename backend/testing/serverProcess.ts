import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { PACKAGE_ROOT } from '../paths';

export const CLI_ARGUMENTS = ['--import', 'tsx', 'backend/cli.ts'];

export interface ServerProcess {
  readonly url: string;
  readonly pid: number;
  /** The address printed for phones. It comes only with `--lan`. */
  readonly secureUrl: Promise<string>;
  /** Resolves once the process has ended. */
  stop(signal?: NodeJS.Signals): Promise<void>;
}

/** The `serve` command on a free loopback port. Give it a `DATA_DIR` of its own. */
export async function spawnServer(
  settings: NodeJS.ProcessEnv & { DATA_DIR: string },
  entry = CLI_ARGUMENTS,
  options: string[] = [],
): Promise<ServerProcess> {
  const child = spawn(process.execPath, [...entry, 'serve', ...options], {
    cwd: PACKAGE_ROOT,
    // None of the caller's own settings, which could name a real database or mail server.
    env: { PATH: process.env.PATH, PORT: '0', RATE_LIMIT_SCALE: '1000', ...settings },
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(child, 'exit');
  const lines = createInterface({ input: child.stdout });
  const secureUrl = new Promise<string>((resolve) => {
    lines.on('line', (line) => /https:\S+/.exec(line)?.forEach((url) => resolve(url)));
  });
  const [first] = await Promise.race([once(lines, 'line'), exited]);
  const url = /http:\S+/.exec(String(first))?.[0];
  if (!url) throw new Error('The server stopped before it printed its address');
  lines.on('line', (line) => console.error(line));
  return {
    url,
    secureUrl,
    pid: child.pid!,
    async stop(signal) {
      child.kill(signal);
      await exited;
    },
  };
}
