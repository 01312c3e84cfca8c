import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { filesIn, FRONTEND, ROOT } from './project';

/** Runs the default export of each file in scripts/prepare, which writes the assets that git does not hold. */
export async function generateAssets(): Promise<void> {
  for (const folder of ['generated', 'public/generated'])
    mkdirSync(path.join(FRONTEND, folder), { recursive: true });
  for (const file of filesIn(path.join(ROOT, 'scripts/prepare')).filter(
    (name) => !name.endsWith('.test.ts'),
  )) {
    const step = (await import(pathToFileURL(file).href)) as { default?: () => Promise<void> };
    await step.default?.();
  }
}
