// Builds the web app into frontend/dist, unless nothing that it is made from has changed.
import { existsSync, mkdirSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { generateAssets } from './support/generate';
import { expo, filesIn, FRONTEND, ROOT } from './support/project';
import { deferSharedChunk, digestOf, precompress, writeServiceWorker } from './support/webExtras';

const SITE = path.join(FRONTEND, 'dist');
const STAMP = path.join(ROOT, '.cache/web-build');

function inputsDigest(): string {
  const folders = [
    'core',
    'scripts',
    ...['app', 'assets', 'generated', 'plugins', 'public', 'src'].map((name) => `frontend/${name}`),
  ];
  const settings = readdirSync(FRONTEND, { withFileTypes: true }).filter((entry) => entry.isFile());
  const files = [
    path.join(ROOT, 'package-lock.json'),
    ...settings.map((entry) => path.join(FRONTEND, entry.name)),
    ...folders.flatMap((folder) => filesIn(path.join(ROOT, folder))),
  ].filter((file) => !/\.(test\.tsx?|tsbuildinfo)$/.test(file));
  const variables = Object.entries(process.env).filter(([name]) => name.startsWith('EXPO_PUBLIC_'));
  return digestOf(files) + JSON.stringify(variables.sort());
}

await generateAssets();
const digest = inputsDigest();
if (
  !existsSync(path.join(SITE, 'service-worker.js')) ||
  !existsSync(STAMP) ||
  readFileSync(STAMP, 'utf8') !== digest
) {
  console.log('Building the web app. The first time takes a minute or two.');
  expo(['export', '--platform', 'web']);
  await deferSharedChunk(SITE);
  await writeServiceWorker(SITE);
  await precompress(SITE);
  mkdirSync(path.dirname(STAMP), { recursive: true });
  writeFileSync(STAMP, digest);
}
