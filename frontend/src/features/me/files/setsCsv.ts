import type { ExerciseSet, Workout } from '@ows/core/contract/workout';
import { offsetOf, wallClockOf } from '@ows/core/progress/days';
import { unparse } from 'papaparse';
import { exerciseName } from '@/data/exerciseNames';
import { workouts } from '@/data/workouts';

/** Without it, Excel does not take the file for UTF-8. */
const BYTE_ORDER_MARK = '\ufeff';
/** What a spreadsheet would run as a formula, or turn into a number or a date. */
const NOT_TAKEN_AS_TEXT = /^\s*[=+\-@]|^[\d\s.,:/%e-]+$/i;

function asText(typed?: string | null): string {
  return typed && NOT_TAKEN_AS_TEXT.test(typed) ? `'${typed}` : (typed ?? '');
}

const COLUMNS: Record<string, (workout: Workout, set: ExerciseSet, place: number) => unknown> = {
  date: (workout) => wallClockOf(workout).slice(0, 10),
  time: (workout) => wallClockOf(workout).slice(11),
  utc_offset_minutes: offsetOf,
  workout: ({ title }) => asText(title),
  set: (_workout, _set, place) => place + 1,
  exercise: (_, set) => asText(exerciseName(set.exerciseId, set.variant)),
  reps: (_, set) => set.reps,
  hold_seconds: (_, set) => set.holdSeconds,
  weight_kg: (_, set) => set.weightKg,
  form_score: (_, set) => set.formScore,
  counted_by: ({ fromVideo }, { manual }) => (manual ? 'hand' : fromVideo ? 'video' : 'camera'),
  note: ({ note }) => asText(note),
  workout_id: ({ id }) => id,
};

/** One row a set, oldest first. `leftOut` counts the workouts that this release cannot read. */
export async function setsCsv(): Promise<{ text: string; leftOut: number }> {
  const { records, newer, damaged } = await workouts.list();
  const cells = Object.values(COLUMNS);
  const rows = records
    .sort((a, b) => Date.parse(a.startedAt) - Date.parse(b.startedAt))
    .flatMap((workout) => workout.sets.map((set, place) => cells.map((cell) => cell(workout, set, place))));
  // A spreadsheet in a country of decimal commas splits at semicolons, so text that has one is quoted too.
  const quotes = (value: unknown): boolean => typeof value === 'string' && /[;\t]/.test(value);
  return {
    text: BYTE_ORDER_MARK + unparse([Object.keys(COLUMNS), ...rows], { quotes }),
    leftOut: newer + damaged,
  };
}
