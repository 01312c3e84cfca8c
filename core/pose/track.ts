'worklet';

import type { Landmark, Pose, WorldPoint } from './frame';
import { JOINT_COUNT } from './joints';
import { createRawPose, decodeLandmarks, type RawPose } from './landmarks';
import type { ModelSteps } from './models';
import type { Extent, Picture } from './picture';
import type { Region } from './region';
import { createSmoother, smooth, type Smoother } from './smoothing';
import { looksTheSame, thumbnailOf, type Thumbnail } from './stillness';

/** One person, followed from frame to frame. */
export interface Track {
  /** Where the body was in the last frame, and so where to crop the next. Null when nobody is followed. */
  region: Region | null;
  readonly pose: RawPose;
  readonly smoother: Smoother;
  /** What `pose` was read from, while the body is expected to stay still. */
  thumbnail: Thumbnail | null;
}

/** A crop that was further off the body than this share of its side gave a first guess, not worth keeping. */
const SETTLED = 0.03;

export function createTrack(): Track {
  return { region: null, pose: createRawPose(), smoother: createSmoother(), thumbnail: null };
}

function hasSettled(crop: Region, body: Region): boolean {
  return Math.hypot(body.x - crop.x, body.y - crop.y, body.side - crop.side) < SETTLED * crop.side;
}

/** A body `atRest` keeps its pose for as long as its picture does not change, which saves a run of the model. */
export function* follow(track: Track, picture: Picture, t: number, atRest: boolean): ModelSteps<void> {
  const { region, thumbnail } = track;
  if (!region || (atRest && thumbnail && looksTheSame(thumbnail, picture, t))) return;
  const body = decodeLandmarks(yield { model: 'landmarks', region }, region, track.pose);
  track.region = body;
  track.thumbnail = atRest && body && hasSettled(region, body) ? thumbnailOf(picture, body, t) : null;
}

/** Starts afresh on whoever is in `region`. If the landmark model finds nobody there, nothing changes. */
export function* takeUp(track: Track, region: Region | null | undefined): ModelSteps<void> {
  const found = region && decodeLandmarks(yield { model: 'landmarks', region }, region, track.pose);
  if (!found) return;
  track.region = found;
  track.thumbnail = null;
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
