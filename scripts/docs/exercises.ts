// npx tsx scripts/docs/exercises.ts rewrites the table in docs/exercises.md.
import { readFileSync, writeFileSync } from 'node:fs';
import { EXERCISES_PAGE, withExerciseTable } from './exerciseTable';

writeFileSync(EXERCISES_PAGE, withExerciseTable(readFileSync(EXERCISES_PAGE, 'utf8')));
