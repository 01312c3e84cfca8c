import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { copyFileSync, mkdirSync, symlinkSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { scratchFolder } from '../backend/testing/dataFolders';
import manifest from '../package.json';
import { ROOT } from './support/project';

const SERVER = `
  const alive = setTimeout(() => undefined, 50_000);
  process.on('SIGTERM', () => (console.log('stopped'), clearTimeout(alive)));
  console.log('running');
`;

it.each(['SIGTERM', 'SIGKILL'])('stops the server when `npm start` is ended with %s', async (signal) => {
  const cwd = scratchFolder();
  mkdirSync(path.join(cwd, 'scripts'));
  copyFileSync(path.join(ROOT, 'scripts/launch.js'), path.join(cwd, 'scripts/launch.js'));
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(cwd, 'node_modules'));
  writeFileSync(path.join(cwd, 'scripts/start.ts'), SERVER);
  writeFileSync(
    path.join(cwd, 'package.json'),
    JSON.stringify({ type: 'module', scripts: { start: manifest.scripts.start } }),
  );
  const env = { PATH: process.env.PATH, npm_config_update_notifier: 'false' };
  const npm = spawn('npm', ['start', '--silent'], { cwd, env, stdio: ['ignore', 'pipe', 'inherit'] });
  onTestFinished(() => void npm.kill());

  await once(npm.stdout, 'data');
  npm.kill(signal);
  expect((await npm.stdout.toArray()).join('')).toBe('stopped\n');
});
