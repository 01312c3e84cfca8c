import { replay, type Replay } from '@ows/core/coach/recording';
import type { CoachOptions } from '@ows/core/coach/types';
import { createAsyncPipeline, type RunModel } from '@ows/core/pose/asyncPipeline';
import type { PoseFrame } from '@ows/core/pose/frame';

import { loadRunModel } from './nodeModels';
import { videoFrames } from './videoFrames';

let loading: Promise<RunModel> | undefined;

/** Plays a video through the app's pose pipeline and coach, as if a camera saw it. */
export async function replayVideo(file: string, options: CoachOptions): Promise<Replay> {
  const pipeline = createAsyncPipeline(await (loading ??= loadRunModel()));
  const frames: PoseFrame[] = [];
  for await (const { picture, t } of videoFrames(file)) frames.push(await pipeline(picture, t));
  return replay(frames, options);
}
