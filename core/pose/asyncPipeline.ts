import { cropInto } from './crop';
import { EVERY_FRAME, type PoseDemand } from './demand';
import type { PoseFrame } from './frame';
import { MODEL_INPUTS, type ModelName } from './models';
import type { Picture } from './picture';
import { createTracker, trackFrame } from './tracker';

export type RunModel = (model: ModelName, input: Float32Array<ArrayBuffer>) => Promise<Float32Array[]>;

/** Takes one frame at a time: wait for a result before giving it the next picture. */
export type AsyncPipeline = (picture: Picture, t: number, demand?: PoseDemand) => Promise<PoseFrame>;

export function blankInput(model: ModelName): Float32Array<ArrayBuffer> {
  return new Float32Array(MODEL_INPUTS[model].size ** 2 * 3);
}

/** The browser's pipeline, which crops in JavaScript. */
export function createAsyncPipeline(run: RunModel): AsyncPipeline {
  const tracker = createTracker();
  const inputs = { detector: blankInput('detector'), landmarks: blankInput('landmarks') };
  return async (picture, t, demand = EVERY_FRAME) => {
    const steps = trackFrame(tracker, picture, t, demand);
    let step = steps.next();
    while (!step.done) {
      const { model, region } = step.value;
      cropInto(inputs[model], picture, region, MODEL_INPUTS[model]);
      step = steps.next(await run(model, inputs[model]));
    }
    return step.value;
  };
}
