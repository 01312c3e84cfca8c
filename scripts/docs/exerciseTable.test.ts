import { readFileSync } from 'node:fs';
import { expect, it } from 'vitest';
import { EXERCISES_PAGE, withExerciseTable } from './exerciseTable';

it('docs/exercises.md lists the catalogue as it is (npx tsx scripts/docs/exercises.ts rewrites it)', () => {
  const page = readFileSync(EXERCISES_PAGE, 'utf8');
  expect(page).toBe(withExerciseTable(page));
});
