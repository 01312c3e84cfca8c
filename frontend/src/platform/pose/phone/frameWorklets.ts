'worklet';
// Everything here runs on the camera's thread, in a JavaScript runtime of its own.

import { isDue, type PoseDemand } from '@ows/core/pose/demand';
import type { PoseFrame } from '@ows/core/pose/frame';
import type { Picture } from '@ows/core/pose/picture';
import { createSyncPipeline, type SyncModels } from '@ows/core/pose/syncPipeline';
import type { CameraFrameOutput, Frame } from 'react-native-vision-camera';
import { scheduleOnRN, type Synchronizable } from 'react-native-worklets';

/** A frame that is rotated 'left' needs a quarter turn clockwise, on both platforms. */
const TURNS = { up: 0, left: 1, down: 2, right: 3 } as const;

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

/** The tracker's state is made here, so that it lives in this runtime and is never copied. */
export function attachPipeline(
  output: CameraFrameOutput,
  models: SyncModels,
  wanted: Synchronizable<PoseDemand>,
  onFrame: (frame: PoseFrame) => void,
  onFailure: (reason: string) => void,
): void {
  const pipeline = createSyncPipeline(models);
  let lastT = -Infinity;
  output.setOnFrameCallback((frame) => {
    try {
      // Not frame.timestamp, which is in seconds on iOS and nanoseconds on Android.
      const t = performance.now();
      const demand = wanted.getBlocking();
      if (isDue(demand, lastT, t)) {
        lastT = t;
        scheduleOnRN(onFrame, pipeline(pictureOf(frame), t, demand));
      }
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
