'worklet';

import type { PoseDemand } from './demand';
import type { PoseFrame } from './frame';
import { MODEL_INPUTS, type ModelName } from './models';
import type { Picture } from './picture';
import { createTracker, trackFrame } from './tracker';
import { aimWarp, createWarpInputs, WARP_CAPACITY, type WarpInputs } from './warp';

export interface SyncModel {
  runSync(inputs: ArrayBuffer[]): ArrayBuffer[];
}

/** Each model with the warp model that cuts its input. */
export type SyncModels = Readonly<Record<ModelName, { readonly warp: SyncModel; readonly model: SyncModel }>>;

export type SyncPipeline = (picture: Picture, t: number, demand: PoseDemand) => PoseFrame;

/** The phone's pipeline. A crop goes from one native model to the next without JavaScript reading it. */
export function createSyncPipeline(models: SyncModels): SyncPipeline {
  const tracker = createTracker();
  const pixels = new Uint8Array(WARP_CAPACITY * 4);
  const warps: Record<ModelName, WarpInputs> = {
    detector: createWarpInputs(pixels, MODEL_INPUTS.detector),
    landmarks: createWarpInputs(pixels, MODEL_INPUTS.landmarks),
  };
  return (picture, t, demand) => {
    if (picture.stride * picture.height > WARP_CAPACITY) {
      throw new RangeError(`A ${picture.width}×${picture.height} frame has over ${WARP_CAPACITY} pixels.`);
    }
    pixels.set(picture.bytes.subarray(0, picture.stride * picture.height * 4));
    const steps = trackFrame(tracker, picture, t, demand);
    let step = steps.next();
    while (!step.done) {
      const { model: name, region } = step.value;
      aimWarp(warps[name], picture, region, MODEL_INPUTS[name]);
      const crop = models[name].warp.runSync(Object.values(warps[name]).map((input) => input.buffer));
      step = steps.next(models[name].model.runSync(crop).map((output) => new Float32Array(output)));
    }
    return step.value;
  };
}
