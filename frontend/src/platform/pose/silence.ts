import type { PoseEngine } from './managedSource';
import { PoseError } from './types';

const SILENCE_MS = 6000;

/**
 * A camera that another app holds, or that heat has shut down, raises no error: phones call it an
 * interruption and wait, and browsers mute the track. The lack of frames shows it everywhere.
 */
export function failingOnSilence({ open, release }: PoseEngine): PoseEngine {
  return {
    release,
    async open(facing, { onFrame, onError }) {
      let timer: ReturnType<typeof setTimeout> | undefined;
      const expectFrame = (): void => {
        clearTimeout(timer);
        timer = setTimeout(() => onError(new PoseError('cameraFailed', 'no frames')), SILENCE_MS);
      };
      const camera = await open(facing, {
        onError,
        onFrame(frame) {
          if (timer !== undefined) expectFrame();
          return onFrame(frame);
        },
      });
      expectFrame();
      return {
        look: camera.look,
        close() {
          clearTimeout(timer);
          timer = undefined;
          return camera.close();
        },
      };
    },
  };
}
