import { writeFileSync } from 'node:fs';
import path from 'node:path';

import { build } from 'esbuild';

import { FRONTEND } from '../support/project';
import { scriptPage } from '../support/scriptPage';

async function bundle(entry: string): Promise<string> {
  const { outputFiles } = await build({
    entryPoints: [path.join(FRONTEND, 'src/platform/videoFile/decoder', entry)],
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
  });
  return outputFiles[0]!.text;
}

/** Bundles the video decoder: a worker for browsers, and a page for the phone's WebView. */
export default async function prepareVideoDecoder(): Promise<void> {
  writeFileSync(path.join(FRONTEND, 'public/generated/videoDecoder.js'), await bundle('worker.ts'));
  writeFileSync(path.join(FRONTEND, 'generated/videoDecoder.html'), scriptPage(await bundle('page.ts')));
}
