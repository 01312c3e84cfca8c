import type { Landmark, PoseFrame } from './frame';
import { Joint } from './joints';

/** What a camera makes of someone who stands upright and raises their left hand. */
export type Sight = 'pass' | 'nobody' | 'upsideDown' | 'turned' | 'wrongShape' | 'mirrored' | 'noHand';

export interface Reading {
  readonly sight: Sight;
  /** While somebody was followed, which is what a set costs. Null when nobody was. */
  readonly framesPerSecond: number | null;
}

/** Under this the coach starts to lose reps. */
export const LEAST_FRAMES_PER_SECOND = 5;
const STEADY_MS = 1000;
const SEEN = 0.5;

function sightOf({ landmarks, width, height }: PoseFrame, sideways: boolean): Sight {
  if (!landmarks) return 'nobody';
  const at = (joint: number): Landmark => landmarks[joint] as Landmark;
  // Head and shoulders are enough, so that the front camera can be checked at arm's length.
  const overShoulders = (axis: 0 | 1): number =>
    (at(Joint.leftEar)[axis] +
      at(Joint.rightEar)[axis] -
      at(Joint.leftShoulder)[axis] -
      at(Joint.rightShoulder)[axis]) /
    2;
  const up = -overShoulders(1) * height;
  if (Math.abs(overShoulders(0)) * width > Math.abs(up)) return 'turned';
  if (up < 0) return 'upsideDown';
  if (width > height !== sideways) return 'wrongShape';

  const isRaised = (wrist: number, shoulder: number): boolean =>
    at(wrist)[3] >= SEEN && at(wrist)[1] < at(shoulder)[1];
  const left = isRaised(Joint.leftWrist, Joint.leftShoulder);
  // Both hands would pass in a mirror too.
  if (left === isRaised(Joint.rightWrist, Joint.rightShoulder)) return 'noHand';
  return left ? 'pass' : 'mirrored';
}

/** Reads one camera held one way. Its sight is the last that lasted, so walking back to the phone changes nothing. */
export function createCameraReader(sideways: boolean): (frame: PoseFrame) => Reading {
  let sight: Sight = 'nobody';
  let latest: Sight = 'nobody';
  let since = 0;
  let lastT = 0;
  let followedMs = 0;
  let followedFrames = 0;
  return (frame) => {
    const now = sightOf(frame, sideways);
    if (now !== 'nobody' && latest !== 'nobody') {
      followedMs += frame.t - lastT;
      followedFrames++;
    }
    lastT = frame.t;
    if (now !== latest) since = frame.t;
    latest = now;
    if (now !== 'nobody' && frame.t - since >= STEADY_MS) sight = now;
    return { sight, framesPerSecond: followedMs > 0 ? (1000 * followedFrames) / followedMs : null };
  };
}
