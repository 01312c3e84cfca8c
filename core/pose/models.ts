'worklet';

import type { Region } from './region';

export type ModelName = 'detector' | 'landmarks';

/** A model's square RGB input. */
export interface ModelInput {
  readonly size: number;
  /** The value of black; white is 1. */
  readonly black: number;
  /** Beyond the picture's edge lies black, rather than the edge's own colour. */
  readonly blackOutside: boolean;
}

export const MODEL_INPUTS: Readonly<Record<ModelName, ModelInput>> = {
  detector: { size: 224, black: -1, blackOutside: true },
  landmarks: { size: 256, black: 0, blackOutside: false },
};

/** Asks for a model's outputs on a region of the picture. They need last only until the next request. */
interface ModelRequest {
  readonly model: ModelName;
  readonly region: Region;
}

/** The pipeline yields for each model run, so that one text serves blocking and asynchronous runtimes. */
export type ModelSteps<Result> = Generator<ModelRequest, Result, readonly Float32Array[]>;

/** Runtimes list a model's outputs in different orders, and no two outputs have the same length. */
export function outputOfLength(outputs: readonly Float32Array[], length: number): Float32Array {
  const output = outputs.find((candidate) => candidate.length === length);
  if (!output) throw new Error(`The pose model has no output of ${length} values.`);
  return output;
}

export function sigmoid(logit: number): number {
  return 1 / (1 + Math.exp(-logit));
}
