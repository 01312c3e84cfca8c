'worklet';

import type { Landmark, Pose, WorldPoint } from './frame';
import { JOINT_COUNT } from './joints';
import { createRawPose, decodeLandmarks, type RawPose } from './landmarks';
import type { ModelSteps } from './models';
import type { Extent } from './picture';
import type { Region } from './region';
import { createSmoother, smooth, type Smoother } from './smoothing';

/** One person, followed from frame to frame. */
export interface Track {
  /** Where the body was in the last frame, and so where to crop the next. Null when nobody is followed. */
  region: Region | null;
  readonly pose: RawPose;
  readonly smoother: Smoother;
}

export function createTrack(): Track {
  return { region: null, pose: createRawPose(), smoother: createSmoother() };
}

export function* follow(track: Track): ModelSteps<void> {
  const { region } = track;
  if (region) track.region = decodeLandmarks(yield { model: 'landmarks', region }, region, track.pose);
}

/** Starts afresh on whoever is in `region`. If the landmark model finds nobody there, nothing changes. */
export function* takeUp(track: Track, region: Region | null | undefined): ModelSteps<void> {
  const found = region && decodeLandmarks(yield { model: 'landmarks', region }, region, track.pose);
  if (!found) return;
  track.region = found;
  track.smoother.lastT = null;
}

/** Call once a frame. */
export function smoothedPose({ region, pose, smoother }: Track, { width, height }: Extent, t: number): Pose {
  if (!region) return { landmarks: null, world: null };
  smooth(smoother, pose, t, region.side);
  const pixels = smoother.image.value;
  const metres = smoother.world.value;
  const landmarks: Landmark[] = [];
  const world: WorldPoint[] = [];
  for (let joint = 0; joint < JOINT_COUNT; joint++) {
    const at = joint * 3;
    const visibility = smoother.visibility[joint]!;
    landmarks.push([pixels[at]! / width, pixels[at + 1]! / height, pixels[at + 2]! / width, visibility]);
    world.push([metres[at]!, metres[at + 1]!, metres[at + 2]!]);
  }
  return { landmarks, world };
}
