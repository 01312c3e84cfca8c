/** The page that runs Yandex's script for the web app. It is framed from another origin than the app's. */
export const MAP_FRAME_PATH = '/generated/map-frame.html';

/** The first two let a cross-origin isolated app frame the page. Yandex checks the key against the Referer. */
export const MAP_FRAME_HEADERS = {
  'Cross-Origin-Embedder-Policy': 'credentialless',
  'Cross-Origin-Resource-Policy': 'cross-origin',
  'Referrer-Policy': 'origin',
  'Permissions-Policy': 'camera=(), microphone=(), geolocation=()',
} as const;

/** What the build tells the web app. */
export interface MapConfig {
  readonly hasKey: boolean;
  /** A second address of the same server, which shares no storage with the app. */
  readonly frameOrigin: string | null;
}

const OTHER_LOOPBACK_NAME = new Map([
  ['localhost', '127.0.0.1'],
  ['127.0.0.1', 'localhost'],
]);

interface Address {
  readonly origin: string;
  readonly hostname: string;
}

/** Where to frame the map from. Null without a key or without a second origin. */
export function mapFrameOrigin({ hasKey, frameOrigin }: MapConfig, app: Address): string | null {
  const origin =
    frameOrigin ?? app.origin.replace(app.hostname, OTHER_LOOPBACK_NAME.get(app.hostname) ?? app.hostname);
  return hasKey && origin !== app.origin ? origin : null;
}
