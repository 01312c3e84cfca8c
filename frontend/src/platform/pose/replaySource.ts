import type { PoseFrame } from '@ows/core/pose/frame';

import type { PoseSource } from './types';

export interface ReplayOptions {
  /** Starts over after the last frame, with `t` still rising. */
  readonly loop?: boolean;
  readonly onEnd?: () => void;
}

/** Plays recorded or synthetic landmarks at their own pace. It has no picture, so it needs no preview. */
export function createReplaySource(frames: readonly PoseFrame[], options: ReplayOptions = {}): PoseSource {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let run = 0;
  let nextT = frames[0]?.t ?? 0;

  const stop = (): void => {
    run += 1;
    clearTimeout(timer);
  };

  return {
    load: () => Promise.resolve(),
    start(facing, listener) {
      stop();
      const thisRun = run;
      const play = (index: number): void => {
        const frame = frames[index];
        if (!frame) return options.onEnd?.();
        const following = frames[index + 1];
        const gapMs = following ? following.t - frame.t : frame.t - (frames[index - 1] ?? frame).t;
        const t = nextT;
        nextT += gapMs;
        listener.onFrame({ ...frame, t });
        if (thisRun === run) timer = setTimeout(play, gapMs, following || !options.loop ? index + 1 : 0);
      };
      timer = setTimeout(play, 0, 0);
      return Promise.resolve({ facing, mirrored: false, canFlip: false });
    },
    stop,
    dispose: stop,
  };
}
