import type { PoseDemand } from '@ows/core/pose/demand';
import type { PoseFrame } from '@ows/core/pose/frame';

/** Where the build puts the worker, the runtime and the models. */
export const POSE_FILES_URL = '/generated/pose/';

export interface FrameRequest {
  readonly image: ImageBitmap;
  readonly t: number;
  /** The first frame of a camera: whoever was tracked before is forgotten. */
  readonly fresh: boolean;
  readonly demand: PoseDemand;
}

/** The worker answers once when it has loaded, and then once for each request. */
export type WorkerReply =
  | { readonly kind: 'loaded'; readonly threads: number }
  | { readonly kind: 'frame'; readonly frame: PoseFrame }
  | { readonly kind: 'failed'; readonly reason: string };
