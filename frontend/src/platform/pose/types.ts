import type { PoseDemand } from '@ows/core/pose/demand';
import type { PoseFrame } from '@ows/core/pose/frame';
import type { ReactNode } from 'react';

export type CameraFacing = 'front' | 'back';

/** `cameraFailed` is a camera that exists but will not run: another app holds it, or it was unplugged. */
export type PoseErrorKind = 'denied' | 'noCamera' | 'cameraFailed' | 'modelFailed';

export class PoseError extends Error {
  constructor(
    readonly kind: PoseErrorKind,
    cause?: unknown,
  ) {
    super(cause === undefined ? kind : `${kind}: ${String(cause)}`, { cause });
    this.name = 'PoseError';
  }
}

export interface PoseListener {
  /**
   * Landmarks are upright and never mirrored, whichever camera saw them. `t` only rises. A camera gives every
   * frame that it can until it is answered with a demand.
   */
  onFrame(frame: PoseFrame): PoseDemand | void;
  /** The camera or the model failed after a good start. The source has stopped. */
  onError(error: PoseError): void;
}

/** How the preview shows the picture that landmarks refer to. */
export interface PreviewLook {
  /** The camera that opened, which is the other one on a device that has only one. */
  readonly facing: CameraFacing;
  readonly mirrored: boolean;
  readonly canFlip: boolean;
}

/** Landmarks from a camera or a recording. Pixels never leave it. */
export interface PoseSource {
  /** Fetches and warms up all that `start` needs, once. After a `modelFailed` it may be called again. */
  load(): Promise<void>;
  /**
   * Loads, then opens the camera; no request follows. Calling it again replaces the running camera, which is
   * how to flip. Rejects with a `PoseError`. Gives null if `stop` or another `start` came first.
   */
  start(facing: CameraFacing, listener: PoseListener): Promise<PreviewLook | null>;
  /** Releases the camera and keeps the models for the next set. No frame is reported after it. */
  stop(): void;
  /** Releases the camera and the models. A later `start` loads them again. */
  dispose(): void;
}

/** A source with a picture to show. `Feed` is whatever the platform's `CameraPreview` draws. */
export interface CameraSource<Feed> extends PoseSource {
  readonly feed: Feed;
}

/** The children are the overlay: they lie over the picture, upright as the landmarks are. */
export interface CameraPreviewProps<Feed> {
  readonly source: CameraSource<Feed>;
  readonly children?: ReactNode;
}
