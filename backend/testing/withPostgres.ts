// tsx backend/testing/withPostgres.ts COMMAND… runs it with TEST_DATABASE_URL on a throwaway PostgreSQL.
import { spawnSync } from 'node:child_process';
import { startPostgres } from './postgres';

const [command = '', ...args] = process.argv.slice(2);
const postgres = await startPostgres();
// Ctrl-C reaches the command too. This process stays to clean up.
process.on('SIGINT', () => undefined);
try {
  const { status, error } = spawnSync(command, args, {
    stdio: 'inherit',
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  if (error) throw error;
  process.exitCode = status ?? 1;
} finally {
  await postgres.stop();
}
