import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import zlib from 'node:zlib';
import { build } from 'esbuild';
import { filesIn, FRONTEND } from './project';

export function digestOf(files: string[]): string {
  return files
    .reduce((hash, file) => hash.update(readFileSync(file)), createHash('sha256'))
    .digest('hex')
    .slice(0, 16);
}

/** See frontend/plugins/importOnWeb.js, which loads the chunk when a second screen needs it. */
export async function deferSharedChunk(site: string): Promise<void> {
  const page = path.join(site, 'index.html');
  const script = /<script src="([^"]*\/__common-[^"]*)" defer><\/script>/;
  await writeFile(
    page,
    (await readFile(page, 'utf8')).replace(script, '<meta name="shared-chunk" content="$1">'),
  );
}

export async function writeServiceWorker(site: string): Promise<void> {
  const generated = filesIn(path.join(site, 'generated'));
  const shell = filesIn(site)
    .filter((file) => !generated.includes(file) && /(\.(js|css|ttf|png|ico)|index\.html)$/.test(file))
    .map((file) => ({
      url: `/${path.relative(site, file).replaceAll(path.sep, '/')}`,
      revision: digestOf([file]),
    }));
  await build({
    entryPoints: [path.join(FRONTEND, 'src/platform/serviceWorker.ts')],
    outfile: path.join(site, 'service-worker.js'),
    bundle: true,
    minify: true,
    define: {
      SHELL_FILES: JSON.stringify(shell),
      GENERATED_CACHE: JSON.stringify(`generated-${digestOf(generated)}`),
    },
  });
}

/** The server sends these instead of compressing on each request. */
export async function precompress(site: string): Promise<void> {
  const compressible = filesIn(site).filter((file) => /\.(js|css|html|json|ttf|wasm|bin|tflite)$/.test(file));
  await Promise.all(
    compressible.map(async (file) => {
      const bytes = await readFile(file);
      const params = { [zlib.constants.BROTLI_PARAM_QUALITY]: file.endsWith('.js') ? 9 : 4 };
      await writeFile(`${file}.br`, await promisify(zlib.brotliCompress)(bytes, { params }));
      await writeFile(`${file}.gz`, await promisify(zlib.gzip)(bytes));
    }),
  );
}
