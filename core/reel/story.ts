/** A reel's pixels and frames a second. */
export const REEL = { width: 720, height: 1280, fps: 30 } as const;

export interface RoutePoint {
  readonly x: number;
  readonly y: number;
  /** From 0 at the first stop to 1 at the last. */
  readonly along: number;
  /** The race's clock at this point. */
  readonly clock: string;
}

export interface StorySplit {
  readonly name: string;
  readonly time: string;
  /** Shares of the longest split. */
  readonly running: number;
  readonly exercise: number;
}

/** All that a reel shows. Words arrive translated and formatted, and are only ever painted on a canvas. */
export interface Story {
  readonly brand: string;
  readonly title: string;
  readonly subtitle: string;
  readonly total: string;
  /** A personal best, or the gap to it. */
  readonly verdict: string;
  readonly legend: { readonly running: string; readonly exercise: string };
  readonly route: readonly RoutePoint[];
  /** One for each split. */
  readonly stops: readonly RoutePoint[];
  readonly splits: readonly StorySplit[];
  readonly photos: readonly { readonly base64: string; readonly clock: string }[];
}
