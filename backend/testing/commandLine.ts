import { execFile } from 'node:child_process';
import { onTestFinished } from 'vitest';
import { PACKAGE_ROOT } from '../paths';
import { CLI_ARGUMENTS, type ServerProcess, spawnServer } from './serverProcess';

interface Ending {
  code: number;
  stdout: string;
  stderr: string;
}

/** Runs a program with none of the caller's own settings, and says how it ended. */
export function runToEnd(
  program: string,
  args: string[],
  settings: NodeJS.ProcessEnv,
  cwd = PACKAGE_ROOT,
): Promise<Ending> {
  const env = { PATH: process.env.PATH, PORT: '0', npm_config_update_notifier: 'false', ...settings };
  return new Promise((resolve) => {
    execFile(program, args, { cwd, env }, (error, stdout, stderr) =>
      resolve({ code: error ? Number(error.code ?? NaN) : 0, stdout, stderr }),
    );
  });
}

export const command = (settings: NodeJS.ProcessEnv, ...args: string[]): Promise<Ending> =>
  runToEnd(process.execPath, [...CLI_ARGUMENTS, ...args], settings);

/** A server that is killed when the test ends. */
export async function serve(settings: Parameters<typeof spawnServer>[0]): Promise<ServerProcess> {
  const server = await spawnServer({ LOG_LEVEL: 'silent', ...settings });
  onTestFinished(() => server.stop('SIGKILL'));
  return server;
}
