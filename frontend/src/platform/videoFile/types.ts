import type { VideoPoses } from '@ows/core/video/check';

export const LONGEST_VIDEO_MINUTES = 10;

export type VideoProblem =
  'pickFailed' | 'notVideo' | 'tooLong' | 'codec' | 'noDecoder' | 'damaged' | 'stopped' | 'loadFailed';

export class VideoError extends Error {
  constructor(
    readonly problem: VideoProblem,
    /** The codec's name, where that is the problem. */
    readonly codec?: string,
  ) {
    super(problem);
    this.name = 'VideoError';
  }
}

export interface PickedVideo {
  readonly uri: string;
  /** In browsers only. */
  readonly file?: Blob;
  /** Deletes the copy that a phone's picker made, or lets go of a browser's file. */
  release(): void;
}

/** It reads while it is mounted, so unmounting cancels: nothing settles after that. Both props keep their identity. */
export interface VideoReaderProps {
  readonly video: PickedVideo;
  /** Called once. The promise and each later read reject with a `VideoError`. */
  readonly onOpening: (poses: Promise<VideoPoses>) => void;
}
