import { subset } from 'semver';
import { expect, it } from 'vitest';
import lock from '../package-lock.json';
import manifest from '../package.json';

it('names only versions of Node that every dependency supports', () => {
  const unmet = Object.entries(lock.packages)
    .filter(([, { optional, engines }]) => !optional && engines?.node)
    .filter(([, { engines }]) => !subset(manifest.engines.node, engines.node))
    .map(([place, { engines }]) => `${place} needs ${engines.node}`);
  expect(unmet).toEqual([]);
});
