import type { Miss } from '../contract/rep';
import type { Movement } from './movement';
import type { Sighting } from './sighting';

/** A movement that was a try at the exercise, and why it does not count, if it does not. */
export interface Try {
  readonly movement: Movement;
  readonly missedFor: Miss | null;
}

/** Finds the tries in a stream of frames. */
export interface Counter {
  /** 0 at the start pose and 1 at the bottom threshold, and more beyond it. */
  readonly progress: number;
  readonly inPosition: boolean;
  readonly inStartPose: boolean;
  /** The rep under way, as a miss, when the athlete has stopped just short of its end. */
  readonly stalled: Try | null;
  /** The try that this frame ends, if any. */
  push(body: Sighting, t: number): Try | null;
  /** Takes a moment at which nothing could be read. */
  miss(t: number): Try | null;
}

/** Reads the tracked angle, corrected by what the athlete's start pose reads. */
export interface Gauge {
  /** Takes this frame as the start pose, if it can be one. */
  calibrate(body: Sighting): boolean;
  read(body: Sighting, elapsedMs: number): number;
}
