import type { MapPin } from '@ows/core/stations/mapMessages';
import type { Camera, Viewport } from '@ows/core/stations/viewport';

/** What both maps take. Neither knows of stations, or keeps a camera of its own. */
export interface MapProps {
  readonly view: Viewport;
  readonly pins: readonly MapPin[];
  readonly onCamera: (camera: Camera) => void;
  readonly onPin: (key: string) => void;
  readonly onGround: () => void;
}
