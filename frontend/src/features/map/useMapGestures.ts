import {
  moveCamera,
  toScreen,
  type Camera,
  type ScreenPoint,
  type Viewport,
} from '@ows/core/stations/viewport';
import { useEffect, useEffectEvent, useRef, useState, type RefObject } from 'react';
import type { GestureResponderEvent, View, ViewProps } from 'react-native';
import { onWheelZoom } from '@/platform/map/wheel';

/** The map is drawn this far past its edges, so that a drag can slide the picture before it is drawn again. */
export const OVERDRAW_PX = 120;
const REDRAW_ZOOM_STEP = 0.4;
const TAP_SLOP_PX = 6;
const DOUBLE_TAP_MS = 300;
const CLICK_AFTER_DRAG_MS = 150;

interface Grip extends ScreenPoint {
  readonly fingers: number;
  readonly spread: number;
}

function gripOf({ nativeEvent }: GestureResponderEvent, origin: ScreenPoint): Grip {
  const [first = nativeEvent, second = first] = nativeEvent.touches;
  return {
    x: (first.pageX + second.pageX) / 2 - origin.x,
    y: (first.pageY + second.pageY) / 2 - origin.y,
    fingers: nativeEvent.touches.length,
    spread: Math.max(1, Math.hypot(first.pageX - second.pageX, first.pageY - second.pageY)),
  };
}

interface MapGestures {
  readonly handlers: ViewProps;
  /** Where the fingers have the map, which runs ahead of what is drawn. */
  readonly shown: Viewport;
  /** A browser clicks whatever a mouse drag ends on. */
  readonly justDragged: () => boolean;
}

/** Drag, pinch, double tap and wheel. */
export function useMapGestures(
  surface: RefObject<View | null>,
  view: Viewport,
  onCamera: (camera: Camera) => void,
  onTap: () => void,
): MapGestures {
  const [ahead, setAhead] = useState<Camera | null>(null);
  const gesture = useRef<{ grip: Grip; camera: Camera | null } | null>(null);
  const origin = useRef<ScreenPoint>({ x: 0, y: 0 });
  const lastMs = useRef({ tap: 0, drag: 0 });

  const zoomAt = useEffectEvent((at: ScreenPoint, step: number) => onCamera(moveCamera(view, at, at, step)));
  useEffect(
    () => (surface.current ? onWheelZoom(surface.current, (at, step) => zoomAt(at, step)) : undefined),
    [surface],
  );

  function hasMoved(event: GestureResponderEvent): boolean {
    const [from, to] = [gesture.current?.grip, gripOf(event, origin.current)];
    return !!from && (to.fingers > 1 || Math.hypot(to.x - from.x, to.y - from.y) > TAP_SLOP_PX);
  }

  function move(event: GestureResponderEvent): void {
    if (!gesture.current || (!gesture.current.camera && !hasMoved(event))) return;
    const { grip: from, camera: before } = gesture.current;
    const to = gripOf(event, origin.current);
    // A finger that lands or lifts shifts the grip without moving the ground.
    const camera =
      to.fingers === from.fingers
        ? moveCamera({ ...view, ...before }, from, to, Math.log2(to.spread / from.spread))
        : (before ?? { centre: view.centre, zoom: view.zoom });
    gesture.current = { grip: to, camera };
    setAhead(camera);
    const { x, y } = toScreen(view, camera.centre);
    const slid = Math.hypot(x - view.width / 2, y - view.height / 2);
    if (slid > OVERDRAW_PX * 0.8 || Math.abs(camera.zoom - view.zoom) > REDRAW_ZOOM_STEP) onCamera(camera);
  }

  function end(): void {
    const camera = gesture.current?.camera;
    gesture.current = null;
    setAhead(null);
    if (!camera) return;
    lastMs.current.drag = Date.now();
    onCamera(camera);
  }

  function release(): void {
    if (gesture.current && !gesture.current.camera) {
      const { grip } = gesture.current;
      if (Date.now() - lastMs.current.tap < DOUBLE_TAP_MS) onCamera(moveCamera(view, grip, grip, 1));
      else onTap();
      lastMs.current.tap = Date.now();
    }
    end();
  }

  return {
    shown: ahead ? { ...view, ...ahead } : view,
    justDragged: () => Date.now() - lastMs.current.drag < CLICK_AFTER_DRAG_MS,
    handlers: {
      onLayout: () =>
        surface.current?.measure((_x, _y, _width, _height, x, y) => (origin.current = { x, y })),
      onStartShouldSetResponderCapture(event) {
        if (!gesture.current?.camera) gesture.current = { grip: gripOf(event, origin.current), camera: null };
        return false;
      },
      onStartShouldSetResponder: () => true,
      // A drag that starts on a pin is taken from it.
      onMoveShouldSetResponderCapture: (event) => event.nativeEvent.touches.length > 0 && hasMoved(event),
      onResponderTerminationRequest: () => false,
      onResponderMove: move,
      onResponderRelease: release,
      onResponderTerminate: end,
    },
  };
}
