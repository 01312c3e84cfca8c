import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

import { MODEL_INPUTS } from '@ows/core/pose/models';

import { dropOutput } from './dropOutput';
import { buildWarpModel } from './warpModel';

const fromFrontend = createRequire(new URL('../../frontend/package.json', import.meta.url));

export const LITERT_WASM_DIR = join(dirname(fromFrontend.resolve('@litertjs/core')), '../wasm');

export function publishedWeights(file: string): Uint8Array {
  return readFileSync(fromFrontend.resolve(`@mediapipe/pose/${file}`));
}

const isMask = (shape: number[]): boolean => shape.join() === '1,256,256,1';

/** Every model that the app ships, by file name. */
export const MODEL_FILES = {
  detector: () => publishedWeights('pose_solution_packed_assets.data'),
  landmarks: () => dropOutput(publishedWeights('pose_landmark_full.tflite'), isMask),
  detectorWarp: () => buildWarpModel(MODEL_INPUTS.detector),
  landmarksWarp: () => buildWarpModel(MODEL_INPUTS.landmarks),
};
