import {
  moveCamera,
  toScreen,
  type Camera,
  type ScreenPoint,
  type Viewport,
} from '@ows/core/stations/viewport';
import { useCallback, useRef, useState, type ReactNode } from 'react';

/** The map is drawn this far past its edges, so that a drag can slide the picture before it is drawn again. */
export const OVERDRAW_PX = 120;
const REDRAW_ZOOM_STEP = 0.4;
const CLICK_AFTER_DRAG_MS = 150;

export interface MapSlide {
  /** Where the fingers have the map, which runs ahead of what is drawn. */
  readonly shown: Viewport;
  /** Carries the ground at `from` to `to`, zooming around it. */
  move(from: ScreenPoint, to: ScreenPoint, zoomStep: number): void;
  /** The last finger has lifted. */
  end(): void;
  zoomAt(at: ScreenPoint, step: number): void;
  /** A browser clicks whatever a mouse drag ends on. */
  readonly justDragged: () => boolean;
}

/** `MapSurface` fills its parent and turns the platform's gestures into calls of `slide`. */
export interface MapSurfaceProps {
  slide: MapSlide;
  /** A tap that no pin took. */
  onTap: () => void;
  children: ReactNode;
}

export function useMapSlide(view: Viewport, onCamera: (camera: Camera) => void): MapSlide {
  const [ahead, setAhead] = useState<Camera | null>(null);
  // Several moves can come between two renders.
  const held = useRef<Camera | null>(null);
  const endedAtMs = useRef(0);

  return {
    shown: ahead ? { ...view, ...ahead } : view,
    move(from, to, zoomStep) {
      const camera = moveCamera({ ...view, ...held.current }, from, to, zoomStep);
      held.current = camera;
      setAhead(camera);
      const { x, y } = toScreen(view, camera.centre);
      const slid = Math.hypot(x - view.width / 2, y - view.height / 2);
      if (slid > OVERDRAW_PX * 0.8 || Math.abs(camera.zoom - view.zoom) > REDRAW_ZOOM_STEP) onCamera(camera);
    },
    end() {
      const camera = held.current;
      if (!camera) return;
      held.current = null;
      endedAtMs.current = Date.now();
      setAhead(null);
      onCamera(camera);
    },
    zoomAt: (at, step) => onCamera(moveCamera(view, at, at, step)),
    justDragged: useCallback(() => Date.now() - endedAtMs.current < CLICK_AFTER_DRAG_MS, []),
  };
}
