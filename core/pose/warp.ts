'worklet';

import { levelsOf } from './levels';
import type { ModelInput } from './models';
import type { Picture } from './picture';
import type { Region } from './region';
import { samplingOf } from './sampling';

/** A model's input has a fixed size, so the warp models take any frame up to this many pixels. */
export const WARP_CAPACITY = 1280 * 960;

/**
 * The inputs of a warp model: a small TFLite graph, written at build time, that does what `cropInto` does in
 * native code. The order of these keys is the order of the model's inputs.
 */
export interface WarpInputs {
  readonly pixels: Uint8Array<ArrayBuffer>;
  readonly xByColumn: Float32Array<ArrayBuffer>;
  readonly xByRow: Float32Array<ArrayBuffer>;
  readonly maxX: Float32Array<ArrayBuffer>;
  readonly yByColumn: Float32Array<ArrayBuffer>;
  readonly yByRow: Float32Array<ArrayBuffer>;
  readonly maxY: Float32Array<ArrayBuffer>;
  readonly stride: Float32Array<ArrayBuffer>;
  readonly low: Float32Array<ArrayBuffer>;
  readonly gain: Float32Array<ArrayBuffer>;
  readonly reach: Float32Array<ArrayBuffer>;
  /** One over `reach`, since the graph does not divide. */
  readonly perReach: Float32Array<ArrayBuffer>;
  /** A 3 × 4 matrix from the buffer's four bytes to the model's red, green and blue. */
  readonly channelMix: Float32Array<ArrayBuffer>;
}

export function createWarpInputs(pixels: Uint8Array<ArrayBuffer>, { size }: ModelInput): WarpInputs {
  return {
    pixels,
    xByColumn: new Float32Array(size),
    xByRow: new Float32Array(size),
    maxX: new Float32Array(1),
    yByColumn: new Float32Array(size),
    yByRow: new Float32Array(size),
    maxY: new Float32Array(1),
    stride: new Float32Array(1),
    low: new Float32Array(1),
    gain: new Float32Array(1),
    reach: new Float32Array(1),
    perReach: new Float32Array(1),
    channelMix: new Float32Array(12),
  };
}

/** Sets everything but the pixels, which both warp models share. */
export function aimWarp(inputs: WarpInputs, picture: Picture, region: Region, input: ModelInput): void {
  const { low, gain, reach } = levelsOf(picture, region);
  const { x, y, columnX, columnY, rowX, rowY, maxX, maxY } = samplingOf(picture, region, input.size, reach);
  const { xByColumn, xByRow, yByColumn, yByRow, channelMix } = inputs;
  for (let step = 0; step < input.size; step++) {
    xByColumn[step] = step * columnX;
    xByRow[step] = x + step * rowX;
    yByColumn[step] = step * columnY;
    yByRow[step] = y + step * rowY;
  }
  inputs.maxX[0] = maxX;
  inputs.maxY[0] = maxY;
  inputs.stride[0] = picture.stride;
  inputs.low[0] = low;
  inputs.gain[0] = gain;
  inputs.reach[0] = reach;
  inputs.perReach[0] = 1 / reach;
  channelMix.fill(0);
  for (let channel = 0; channel < 3; channel++) {
    channelMix[channel * 4 + (picture.blueFirst ? 2 - channel : channel)] = (1 - input.black) / 255;
  }
}
