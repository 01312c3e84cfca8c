import { copyFile, mkdir, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';

import { build } from 'esbuild';

import { LITERT_WASM_DIR, MODEL_FILES } from '../pose/modelFiles';

const FRONTEND = fileURLToPath(new URL('../../frontend', import.meta.url));
const PHONE_DIR = join(FRONTEND, 'generated/pose');
const WEB_DIR = join(FRONTEND, 'public/generated/pose');

/** Writes the pose models for phones, and the models, runtime and worker for browsers. */
export default async function preparePose(): Promise<void> {
  await Promise.all([PHONE_DIR, WEB_DIR].map((folder) => mkdir(folder, { recursive: true })));
  for (const [name, make] of Object.entries(MODEL_FILES)) {
    const bytes = make();
    await writeFile(join(PHONE_DIR, `${name}.tflite`), bytes);
    if (!name.endsWith('Warp')) await writeFile(join(WEB_DIR, `${name}.tflite`), bytes);
  }
  // A browser fetches one of three builds: threaded, plain, or the one for engines without relaxed SIMD.
  for (const file of await readdir(LITERT_WASM_DIR)) {
    if (!file.includes('jspi')) await copyFile(join(LITERT_WASM_DIR, file), join(WEB_DIR, file));
  }
  await build({
    entryPoints: [join(FRONTEND, 'src/platform/pose/browser/worker.ts')],
    outfile: join(WEB_DIR, 'worker.js'),
    bundle: true,
    minify: true,
    target: 'es2020',
  });
}
