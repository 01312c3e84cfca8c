// Plays videos and landmark recordings through the app's coach and prints one JSON line for each.
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';
import { gunzipSync } from 'node:zlib';
import { createFreeReplay } from '@ows/core/coach/free/replay';
import { createReplay, framesOfRecording } from '@ows/core/coach/recording';
import { CAMERA_EXERCISE_IDS, isCameraExercise, variantsOf } from '@ows/core/exercises/ids';

const USAGE = 'Usage: npm run -s replay -- --exercise ID|auto [--variant ID] VIDEO.mp4|RECORDING.json[.gz]…';
/** Over half an hour at 30 frames a second. */
const MAX_MEGABYTES = 256;
const VIDEO = /\.(mp4|m4v|mov|webm|mkv|avi|3gp)$/i;

type Replayer = ReturnType<typeof createReplay>;

function readOptions(): { newReplayer(): Replayer; files: string[] } {
  const { values, positionals: files } = parseArgs({
    allowPositionals: true,
    options: { exercise: { type: 'string', default: '' }, variant: { type: 'string', default: 'standard' } },
  });
  const exerciseId = values.exercise.trim().toLowerCase();
  if (files.length === 0) throw new Error(`Name at least one video or recording.\n${USAGE}`);
  if (exerciseId === 'auto') return { newReplayer: createFreeReplay, files };
  if (!isCameraExercise(exerciseId)) {
    throw new Error(`--exercise must be auto or one of ${CAMERA_EXERCISE_IDS.join(', ')}.\n${USAGE}`);
  }
  const variants = variantsOf(exerciseId);
  const variant = variants.find((known) => known === values.variant.trim().toLowerCase());
  if (!variant) throw new Error(`--variant of ${exerciseId} must be one of ${variants.join(', ')}.`);
  return { newReplayer: () => createReplay({ exerciseId, variant }), files };
}

function readRecording(path: string): unknown {
  const maxOutputLength = MAX_MEGABYTES * 2 ** 20;
  if (statSync(path).size > maxOutputLength) throw new Error(`larger than ${MAX_MEGABYTES} MB`);
  const bytes = readFileSync(path);
  return JSON.parse(
    new TextDecoder().decode(/\.gz$/i.test(path) ? gunzipSync(bytes, { maxOutputLength }) : bytes),
  );
}

async function replayFile(file: string, replayer: Replayer): Promise<void> {
  // npm runs scripts from the project's root, but paths are typed where the user is.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  if (!statSync(path).isFile()) throw new Error('a folder, not a video or a recording');
  // Imported here, so that recordings do not wait for the models' runtime.
  if (VIDEO.test(file)) await (await import('./pose/replayVideo')).replayVideo(path, replayer);
  else for (const frame of framesOfRecording(readRecording(path))) replayer.push(frame);
}

function causeOf(error: unknown): string {
  const { code = '', message } = error as NodeJS.ErrnoException;
  if (error instanceof SyntaxError)
    return 'neither a JSON recording nor named as a video (.mp4, .mov, .webm)';
  if (code === 'ENOENT') return 'no such file';
  if (code === 'ERR_BUFFER_TOO_LARGE') return `larger than ${MAX_MEGABYTES} MB unpacked`;
  return code.startsWith('Z_') ? `not a whole gzip file (${message})` : message;
}

let place = '';
try {
  const { newReplayer, files } = readOptions();
  for (const file of files) {
    place = `${file}: `;
    const replayer = newReplayer();
    await replayFile(file, replayer);
    console.log(JSON.stringify(replayer.result()));
  }
} catch (error) {
  console.error(place + causeOf(error));
  process.exitCode = 1;
}
