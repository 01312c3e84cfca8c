'worklet';
// Everything here runs on the camera's thread, in a JavaScript runtime of its own.

import type { PoseFrame } from '@ows/core/pose/frame';
import { MODEL_INPUTS, outputOfLength } from '@ows/core/pose/models';
import { MODEL_POINTS, POINT_VALUES } from '@ows/core/pose/landmarks';
import type { Picture } from '@ows/core/pose/picture';
import { createSyncPipeline, type SyncModel, type SyncModels } from '@ows/core/pose/syncPipeline';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';
import { scheduleOnRN } from 'react-native-worklets';

/** A frame that is rotated 'left' needs a quarter turn clockwise, on both platforms. */
const TURNS = { up: 0, left: 1, down: 2, right: 3 } as const;
/** Accelerators compute in half precision. */
const ACCELERATOR_TOLERANCE = 0.05;

function pictureOf(frame: Frame): Picture {
  return {
    bytes: new Uint8Array(frame.getPixelBuffer()),
    width: frame.width,
    height: frame.height,
    stride: frame.bytesPerRow / 4,
    blueFirst: frame.pixelFormat === 'rgb-bgra-8-bit',
    turns: TURNS[frame.orientation],
    mirrored: frame.isMirrored,
  };
}

function trial(model: SyncModel): { points: Float32Array; ms: number } {
  const grey = [new Float32Array(MODEL_INPUTS.landmarks.size ** 2 * 3).fill(0.5).buffer];
  model.runSync(grey);
  const started = performance.now();
  const outputs = model.runSync(grey).map((output) => new Float32Array(output));
  return { ms: performance.now() - started, points: outputOfLength(outputs, MODEL_POINTS * POINT_VALUES) };
}

/** Some drivers load a model and then refuse it on this thread, get it wrong, or are slower than the CPU. */
export function isWorthUsing(accelerated: SyncModel, plain: SyncModel): boolean {
  try {
    const expected = trial(plain);
    const actual = trial(accelerated);
    const size = expected.points.reduce((sum, value) => sum + Math.abs(value), 0);
    const error = expected.points.reduce((sum, value, at) => sum + Math.abs(value - actual.points[at]!), 0);
    return error <= ACCELERATOR_TOLERANCE * size && actual.ms <= expected.ms;
  } catch {
    return false;
  }
}

function withFallback(accelerated: SyncModel | null, plain: SyncModel): SyncModel {
  let preferred = accelerated;
  return {
    runSync(inputs) {
      try {
        if (preferred) return preferred.runSync(inputs);
      } catch {
        preferred = null;
      }
      return plain.runSync(inputs);
    },
  };
}

/** The tracker's state is made here, so that it lives in this runtime and is never copied. */
export function attachPipeline(
  output: CameraFrameOutput,
  models: SyncModels,
  accelerated: SyncModel | null,
  onFrame: (frame: PoseFrame) => void,
  onFailure: (reason: string) => void,
): void {
  const landmarks = { warp: models.landmarks.warp, model: withFallback(accelerated, models.landmarks.model) };
  const pipeline = createSyncPipeline({ detector: models.detector, landmarks });
  output.setOnFrameCallback((frame) => {
    try {
      // Not frame.timestamp, which is in seconds on iOS and nanoseconds on Android.
      scheduleOnRN(onFrame, pipeline(pictureOf(frame), performance.now()));
    } catch (cause) {
      scheduleOnRN(onFailure, String(cause));
    } finally {
      // The camera stalls once its few buffers are all held.
      frame.dispose();
    }
    return true;
  });
}

export function detachPipeline(output: CameraFrameOutput): void {
  output.setOnFrameCallback(undefined);
}
