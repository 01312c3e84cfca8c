// npm run test:quick [-- COMMIT]: the unit, API and phone tests nearest to what has changed since COMMIT
// (by default, what is not committed). It builds no web app and starts no browser.
import { execFileSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { generateAssets } from './support/generate';
import { FRONTEND, ROOT, succeeds } from './support/project';
import { testsNearest } from './support/testsNearest';

/** About a minute's worth. A change to a file that everything imports would otherwise run them all. */
const MOST_TEST_FILES = 12;

const git = (...args: string[]): string[] =>
  execFileSync('git', args, { cwd: ROOT, encoding: 'utf8' }).split('\0').filter(Boolean);

const untracked = git('ls-files', '-z', '--others', '--exclude-standard');
const changed = [...git('diff', '-z', '--name-only', process.argv[2] ?? 'HEAD', '--'), ...untracked];
const sources = new Map(
  [...git('ls-files', '-z'), ...untracked]
    .filter((file) => /^(core|backend|scripts|frontend)\/.*\.(tsx?|js)$/.test(file))
    .filter((file) => existsSync(path.join(ROOT, file)))
    .map((file) => [file, readFileSync(path.join(ROOT, file), 'utf8')]),
);

const touched = testsNearest(changed, sources);
const chosen = touched.slice(0, MOST_TEST_FILES);
const onPhone = chosen.filter((file) => file.startsWith('frontend/'));
const onNode = chosen.filter((file) => !onPhone.includes(file));
// Only an adapter behaves differently on the two phones.
const phones = changed.some((file) => file.startsWith('frontend/src/platform/'))
  ? ['ios', 'android']
  : ['ios'];

if (chosen.length > 0) await generateAssets();
const results = [
  onNode.length === 0 || succeeds('npx', ['vitest', 'run', '--project', 'unit', ...onNode]),
  onPhone.length === 0 ||
    succeeds(
      'npx',
      [
        'jest',
        '--selectProjects',
        ...phones,
        '--runTestsByPath',
        ...onPhone.map((file) => path.join(ROOT, file)),
      ],
      FRONTEND,
    ),
];
console.log(
  `Ran the nearest ${chosen.length} of the ${touched.length} test files that import a changed file. ` +
    '`npm test` runs all, and the browser tests.',
);
if (results.includes(false)) process.exitCode = 1;
