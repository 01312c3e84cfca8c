import { execFile, execFileSync } from 'node:child_process';
import { once } from 'node:events';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';

const DEBIAN_VERSIONS = '/usr/lib/postgresql';

export interface Postgres {
  readonly url: string;
  /** Stops it as a power cut would, with no checkpoint. */
  crash(): Promise<void>;
  restart(): Promise<void>;
  /** Stops it and deletes its files. */
  stop(): Promise<void>;
}

function programFolder(): string {
  const versions = existsSync(DEBIAN_VERSIONS)
    ? readdirSync(DEBIAN_VERSIONS).sort((a, b) => Number(b) - Number(a))
    : [];
  const folders = [
    ...(process.env.PATH ?? '').split(delimiter),
    ...versions.map((v) => join(DEBIAN_VERSIONS, v, 'bin')),
  ];
  const folder = folders.find((candidate) => existsSync(join(candidate, 'initdb')));
  if (!folder) throw new Error('PostgreSQL is not installed. On Debian: apt-get install postgresql');
  return folder;
}

/** PostgreSQL refuses to run as root. */
function accountToRunAs(): { uid: number; gid: number } | undefined {
  const idOf = (flag: string): number => Number(execFileSync('id', [flag, 'postgres'], { encoding: 'utf8' }));
  return process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
}

async function freePort(): Promise<number> {
  const probe = createServer().listen(0, '127.0.0.1');
  await once(probe, 'listening');
  const { port } = probe.address() as AddressInfo;
  await once(probe.close(), 'close');
  return port;
}

/** A throwaway PostgreSQL with default settings, on a free loopback port. */
export async function startPostgres(): Promise<Postgres> {
  const [programs, account, port] = [programFolder(), accountToRunAs(), await freePort()];
  const folder = mkdtempSync(join(tmpdir(), 'ows-postgres-'));
  if (account) chownSync(folder, account.uid, account.gid);
  const options = { ...account, cwd: folder };
  const run = async (program: string, ...args: string[]): Promise<void> =>
    void (await promisify(execFile)(join(programs, program), ['-D', 'data', ...args], options));

  const settings = `-p ${port} -c listen_addresses=127.0.0.1 -c unix_socket_directories=${folder}`;
  const restart = (): Promise<void> => run('pg_ctl', 'start', '--wait', '--log', 'log', '-o', settings);
  const crash = (): Promise<void> => run('pg_ctl', 'stop', '--mode', 'immediate');
  await run(
    'initdb',
    '--username',
    'postgres',
    '--auth',
    'trust',
    '--encoding',
    'UTF8',
    '--no-locale',
    '--no-sync',
  );
  await restart();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    crash,
    restart,
    async stop() {
      if (existsSync(join(folder, 'data/postmaster.pid'))) await crash();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
