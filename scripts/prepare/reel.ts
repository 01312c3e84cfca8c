import { readFileSync, writeFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import { build } from 'esbuild';

import { fonts } from '../../frontend/src/theme';
import { FRONTEND } from '../support/project';
import { scriptPage } from '../support/scriptPage';

const FONT_PACKAGES = { [fonts.display]: 'barlow-condensed', [fonts.bold]: 'manrope' };

function fontFile(family: string, name: string): string {
  const file = createRequire(import.meta.url).resolve(`@expo-google-fonts/${name}/700Bold/${family}.ttf`);
  return readFileSync(file, 'base64');
}

/** Bundles the reel's renderer, fonts included: a worker for browsers, and a page for the phone's WebView. */
export default async function prepareReel(): Promise<void> {
  const fontFiles = Object.entries(FONT_PACKAGES).map(([family, name]) => [family, fontFile(family, name)]);
  const { outputFiles } = await build({
    entryPoints: [path.join(FRONTEND, 'src/platform/video/renderer/main.ts')],
    define: { FONT_FILES: JSON.stringify(Object.fromEntries(fontFiles)) },
    bundle: true,
    minify: true,
    target: 'es2020',
    write: false,
  });
  const script = outputFiles[0]!.text;
  writeFileSync(path.join(FRONTEND, 'public/generated/reel.js'), script);
  writeFileSync(path.join(FRONTEND, 'generated/reel.html'), scriptPage(script));
}
