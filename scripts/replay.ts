// Plays landmark recordings through the app's coach and prints one JSON line for each.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { framesOfRecording, replay } from '@ows/core/coach/recording';
import type { CoachOptions } from '@ows/core/coach/types';
import { CAMERA_EXERCISE_IDS, isCameraExercise, variantsOf } from '@ows/core/exercises/ids';

const USAGE = 'Usage: npm run -s replay -- --exercise ID [--variant ID] FILE.json[.gz]…';
/** Over half an hour at 30 frames a second. */
const MAX_MEGABYTES = 256;

function readOptions(): { options: CoachOptions; files: string[] } {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { exercise: { type: 'string', default: '' }, variant: { type: 'string', default: 'standard' } },
  });
  const exerciseId = values.exercise.trim().toLowerCase();
  if (!isCameraExercise(exerciseId)) {
    throw new Error(`--exercise must be one of ${CAMERA_EXERCISE_IDS.join(', ')}.\n${USAGE}`);
  }
  const variants = variantsOf(exerciseId);
  const variant = variants.find((known) => known === values.variant.trim().toLowerCase());
  if (!variant) throw new Error(`--variant of ${exerciseId} must be one of ${variants.join(', ')}.`);
  if (files.length === 0) throw new Error(`Name at least one recording.\n${USAGE}`);
  return { options: { exerciseId, variant }, files };
}

function readRecording(file: string): unknown {
  // npm runs scripts from the project's root, but paths are typed where the user is.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  const maxOutputLength = MAX_MEGABYTES * 2 ** 20;
  if (statSync(path).size > maxOutputLength) throw new Error(`larger than ${MAX_MEGABYTES} MB`);
  const bytes = readFileSync(path);
  return JSON.parse(
    new TextDecoder().decode(/\.gz$/i.test(file) ? gunzipSync(bytes, { maxOutputLength }) : bytes),
  );
}

function causeOf(error: unknown): string {
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (error instanceof SyntaxError) return 'not JSON. Replay reads landmark recordings, not videos.';
  if (code === 'ENOENT') return 'no such file';
  if (code === 'EISDIR') return 'a folder, not a recording';
  if (code === 'ERR_BUFFER_TOO_LARGE') return `larger than ${MAX_MEGABYTES} MB unpacked`;
  return code.startsWith('Z_') ? `not a whole gzip file (${message})` : message;
}

let place = '';
try {
  const { options, files } = readOptions();
  for (const file of files) {
    place = `${file}: `;
    console.log(JSON.stringify(replay(framesOfRecording(readRecording(file)), options)));
  }
} catch (error) {
  console.error(place + causeOf(error));
  process.exitCode = 1;
}
