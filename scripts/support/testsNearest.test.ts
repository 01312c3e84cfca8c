import { expect, it } from 'vitest';
import { testsNearest } from './testsNearest';

const SOURCES = new Map([
  ['core/geo.ts', ''],
  ['core/other.test.ts', "import './other';"],
  ['core/real.shared.test.ts', "import './geo';"],
  ['backend/app.ts', "const load = () => import('./stations/routes');"],
  ['backend/app.test.ts', "import './app';"],
  ['backend/stations/routes.ts', "import { near } from '@ows/core/geo';"],
  ['backend/stations/routes.test.ts', "import '../testing';"],
  ['backend/testing/index.ts', "export * from '../app';"],
  ['frontend/src/map.test.tsx', "import '@ows/core/geo'; import '@/platform/share';"],
]);

it('orders the tests by how directly they import the change', () => {
  expect(testsNearest(['core/geo.ts', 'README.md'], SOURCES)).toEqual([
    'frontend/src/map.test.tsx',
    'backend/app.test.ts',
    'backend/stations/routes.test.ts',
  ]);
});

it("puts the change's own folder first", () => {
  expect(testsNearest(['backend/stations/routes.ts'], SOURCES)[0]).toBe('backend/stations/routes.test.ts');
});

it("takes a changed test, a deleted file's importers and a platform's twin, and no deleted test", () => {
  const changed = [
    'core/other.ts',
    'core/gone.test.ts',
    'backend/app.test.ts',
    'frontend/src/platform/share.ios.ts',
  ];
  expect(testsNearest(changed, SOURCES)).toEqual([
    'backend/app.test.ts',
    'core/other.test.ts',
    'frontend/src/map.test.tsx',
  ]);
});
