import { posix } from 'node:path';
import ts from 'typescript';

/** A file as imports name it: without its ending, its platform or `/index`. */
const moduleOf = (file: string): string =>
  file.replace(/(\.(web|ios|android))?\.(tsx?|js|json)$/, '').replace(/\/index$/, '');

function importsOf(file: string, source: string): string[] {
  return ts
    .preProcessFile(source, true, true)
    .importedFiles.map(({ fileName }) =>
      moduleOf(
        fileName.startsWith('.')
          ? posix.join(posix.dirname(file), fileName)
          : fileName.replace(/^@ows\//, '').replace(/^@\//, 'frontend/src/'),
      ),
    );
}

const isTest = (file: string): boolean => /(?<!\.shared)\.test\.tsx?$/.test(file);

/**
 * The tests that import a changed file, however indirectly. Those in a changed file's folder come first,
 * and then those with the fewest imports in between. Paths start at the project's root.
 */
export function testsNearest(changed: readonly string[], sources: ReadonlyMap<string, string>): string[] {
  const importers = new Map<string, string[]>();
  for (const [file, source] of sources) {
    for (const name of importsOf(file, source)) importers.set(name, [...(importers.get(name) ?? []), file]);
  }
  // A set's loop also visits what is added during it, which makes this breadth first.
  const reached = new Set(changed);
  for (const file of reached) importers.get(moduleOf(file))?.forEach((importer) => reached.add(importer));

  const folders = new Set(changed.map((file) => posix.dirname(file)));
  const isElsewhere = (file: string): number => Number(!folders.has(posix.dirname(file)));
  return [...reached]
    .filter((file) => isTest(file) && sources.has(file))
    .sort((a, b) => isElsewhere(a) - isElsewhere(b));
}
