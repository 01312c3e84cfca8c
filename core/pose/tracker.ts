'worklet';

import {
  choosePerson,
  createAthleteMemory,
  leftBehind,
  remember,
  shouldSearch,
  type AthleteMemory,
} from './athlete';
import { decodePeople, type Person } from './detection';
import type { Landmark, PoseFrame, WorldPoint } from './frame';
import { JOINT_COUNT } from './joints';
import { createRawPose, decodeLandmarks, type RawPose } from './landmarks';
import type { ModelName } from './models';
import { meanLuma, uprightExtent, type Extent, type Picture } from './picture';
import { wholePicture, type Region } from './region';
import { createSmoother, smooth, type Smoother } from './smoothing';

export interface Tracker {
  extent: Extent;
  /** Where the body was in the last frame. The detector rests while there is one. */
  region: Region | null;
  athlete: AthleteMemory;
  readonly pose: RawPose;
  readonly smoother: Smoother;
}

/** Asks for a model's outputs on a region of the picture. They need last only until the next request. */
export interface ModelRequest {
  readonly model: ModelName;
  readonly region: Region;
}

/** The pipeline yields for each model run, so that one text serves blocking and asynchronous runtimes. */
export type ModelSteps<Result> = Generator<ModelRequest, Result, readonly Float32Array[]>;

export function createTracker(): Tracker {
  return {
    extent: { width: 0, height: 0 },
    region: null,
    athlete: createAthleteMemory(),
    pose: createRawPose(),
    smoother: createSmoother(),
  };
}

function* detect(tracker: Tracker, t: number): ModelSteps<Person[]> {
  const region = wholePicture(tracker.extent);
  tracker.athlete.lastSearchT = t;
  return decodePeople(yield { model: 'detector', region }, region);
}

function* follow(tracker: Tracker, region: Region): ModelSteps<Region | null> {
  return decodeLandmarks(yield { model: 'landmarks', region }, region, tracker.pose);
}

/** Starts a new track on `person`, unless the landmark model finds nobody there. */
function* takeUp(tracker: Tracker, person: Person | undefined): ModelSteps<void> {
  const region = person ? yield* follow(tracker, person.region) : null;
  if (!region) return;
  tracker.region = region;
  tracker.smoother.lastT = null;
}

function smoothedPoints({ smoother, extent }: Tracker): Pick<PoseFrame, 'landmarks' | 'world'> {
  const pixels = smoother.image.value;
  const metres = smoother.world.value;
  const { width, height } = extent;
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

/** BlazePose for one frame: detect when nobody is tracked, find the joints, and smooth them. */
export function* trackFrame(tracker: Tracker, picture: Picture, t: number): ModelSteps<PoseFrame> {
  const extent = uprightExtent(picture);
  if (extent.width !== tracker.extent.width || extent.height !== tracker.extent.height) {
    tracker.extent = extent;
    tracker.region = null;
    tracker.athlete = createAthleteMemory();
  }
  const { athlete, pose } = tracker;

  if (tracker.region) tracker.region = yield* follow(tracker, tracker.region);
  if (!tracker.region) {
    athlete.followed = false;
    yield* takeUp(tracker, choosePerson(athlete, yield* detect(tracker, t)));
  } else if (shouldSearch(athlete, tracker.region, t)) {
    yield* takeUp(tracker, leftBehind(athlete, yield* detect(tracker, t), pose.image[0]!, pose.image[1]!));
  }
  remember(athlete, tracker.region, extent, t);

  const frame = { t, width: extent.width, height: extent.height, brightness: meanLuma(picture) };
  if (!tracker.region) return { ...frame, landmarks: null, world: null };
  smooth(tracker.smoother, pose, t, tracker.region.side);
  return { ...frame, ...smoothedPoints(tracker) };
}
