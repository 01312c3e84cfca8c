import { spawnSync } from 'node:child_process';
import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));
export const FRONTEND = path.join(ROOT, 'frontend');
/** Recordings, station files, tracks and photos that belong to others and stay outside the project. */
export const SHARED = path.join(ROOT, '../shared');

/** Every file below a folder, as sorted absolute paths. */
export function filesIn(folder: string): string[] {
  if (!existsSync(folder)) return [];
  return readdirSync(folder, { recursive: true, withFileTypes: true })
    .filter((entry) => entry.isFile())
    .map((entry) => path.join(entry.parentPath, entry.name))
    .sort();
}

/** Runs a command with its output shown, and says whether it succeeded. */
export function succeeds(
  command: string,
  args: string[],
  cwd = ROOT,
  env: Record<string, string> = {},
): boolean {
  const options = { cwd, stdio: 'inherit', shell: process.platform === 'win32' } as const;
  return spawnSync(command, args, { ...options, env: { ...process.env, ...env } }).status === 0;
}

export function expo(args: string[], env: Record<string, string> = {}): void {
  if (!succeeds('npx', ['expo', ...args], FRONTEND, { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env })) {
    throw new Error(`expo ${args[0]} failed`);
  }
}
