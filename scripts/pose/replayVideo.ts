import type { Coach } from '@ows/core/coach/types';
import { createAsyncPipeline, type RunModel } from '@ows/core/pose/asyncPipeline';
import { EVERY_FRAME, isDue } from '@ows/core/pose/demand';

import { loadRunModel } from './nodeModels';
import { videoFrames } from './videoFrames';

let loading: Promise<RunModel> | undefined;

/** Plays a video through the app's pose pipeline to a coach, which takes the frames that it would from a camera. */
export async function replayVideo(file: string, coach: Pick<Coach, 'push'>): Promise<void> {
  const pipeline = createAsyncPipeline(await (loading ??= loadRunModel()));
  let demand = EVERY_FRAME;
  let lastT = -Infinity;
  for await (const { picture, t } of videoFrames(file)) {
    if (!isDue(demand, lastT, t)) continue;
    lastT = t;
    ({ demand } = coach.push(await pipeline(picture, t, demand)));
  }
}
