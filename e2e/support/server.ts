import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { spawnServer } from '../../backend/testing/serverProcess';

export interface RunningServer {
  url: string;
  dataDir: string;
  stop: () => Promise<void>;
}

/** The real backend on a free loopback port, with an empty data folder, serving frontend/dist. */
export async function startServer(
  settings: Record<string, string> = {},
  entry?: string[],
): Promise<RunningServer> {
  const dataDir = mkdtempSync(path.join(tmpdir(), 'ows-'));
  const server = await spawnServer({ DATA_DIR: dataDir, ...settings }, entry);
  const stop = async (): Promise<void> => {
    await server.stop();
    rmSync(dataDir, { recursive: true, force: true });
  };
  return { url: server.url, dataDir, stop };
}
