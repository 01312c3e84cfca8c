import type { Ref } from 'react';

export interface MapFrameHandle {
  post(text: string): void;
}

/** The frame only carries text. What it means is decided in the app, the same way on every platform. */
export interface MapFrameProps {
  readonly ref: Ref<MapFrameHandle>;
  readonly title: string;
  readonly onText: (text: unknown) => void;
  /** There is no key, or the page could not be shown. */
  readonly onUnavailable: () => void;
}
