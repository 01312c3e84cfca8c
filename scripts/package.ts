// Builds what the installed `outdoor-workout-station` command needs: the web app and one server bundle.
import { rmSync } from 'node:fs';
import path from 'node:path';
import { build } from 'esbuild';
import manifest from '../package.json';
import { ROOT } from './support/project';

await import('./build');

const outdir = path.join(ROOT, 'dist');
rmSync(outdir, { recursive: true, force: true });
await build({
  entryPoints: [path.join(ROOT, 'backend/cli.ts')],
  outdir,
  bundle: true,
  platform: 'node',
  format: 'esm',
  target: 'node20',
  // These carry native or WebAssembly files, so npm installs them beside the bundle.
  external: Object.keys(manifest.dependencies),
  banner: {
    js: `#!/usr/bin/env node
import { createRequire as requireFrom } from 'node:module';
const require = requireFrom(import.meta.url);`,
  },
});
