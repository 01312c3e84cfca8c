import type { ScreenPoint } from '@ows/core/stations/viewport';
import { useEffect, useEffectEvent, useRef, type ReactElement } from 'react';
import { StyleSheet, View, type GestureResponderEvent } from 'react-native';
import type { MapSurfaceProps } from './useMapSlide';

const TAP_SLOP_PX = 6;
const DOUBLE_TAP_MS = 300;
const WHEEL_PX_PER_ZOOM = 200;
/** Leaves every touch on the map to the map. */
const NO_BROWSER_GESTURES = { touchAction: 'none', userSelect: 'none' } as object;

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

/** Drag, pinch, double tap and wheel, without the gesture library, which the first download has no room for. */
export function MapSurface({ slide, onTap, children }: MapSurfaceProps): ReactElement {
  const surface = useRef<View>(null);
  const gesture = useRef<{ grip: Grip; moved: boolean } | null>(null);
  const origin = useRef<ScreenPoint>({ x: 0, y: 0 });
  const lastTapMs = useRef(0);

  const zoomAt = useEffectEvent(slide.zoomAt);
  useEffect(() => {
    const element = surface.current as unknown as HTMLElement;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top } = element.getBoundingClientRect();
      zoomAt({ x: event.clientX - left, y: event.clientY - top }, -event.deltaY / WHEEL_PX_PER_ZOOM);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => element.removeEventListener('wheel', onWheel);
  }, []);

  function hasMoved(event: GestureResponderEvent): boolean {
    const [from, to] = [gesture.current?.grip, gripOf(event, origin.current)];
    return !!from && (to.fingers > 1 || Math.hypot(to.x - from.x, to.y - from.y) > TAP_SLOP_PX);
  }

  function move(event: GestureResponderEvent): void {
    if (!gesture.current || (!gesture.current.moved && !hasMoved(event))) return;
    const [from, to] = [gesture.current.grip, gripOf(event, origin.current)];
    gesture.current = { grip: to, moved: true };
    // A finger that lands or lifts shifts the grip without moving the ground.
    if (to.fingers === from.fingers) slide.move(from, to, Math.log2(to.spread / from.spread));
    else slide.move(to, to, 0);
  }

  function end(): void {
    gesture.current = null;
    slide.end();
  }

  function release(): void {
    if (gesture.current && !gesture.current.moved) {
      if (Date.now() - lastTapMs.current < DOUBLE_TAP_MS) slide.zoomAt(gesture.current.grip, 1);
      else onTap();
      lastTapMs.current = Date.now();
    }
    end();
  }

  return (
    <View
      ref={surface}
      testID="own-map"
      style={[StyleSheet.absoluteFill, NO_BROWSER_GESTURES]}
      onLayout={() =>
        surface.current?.measure((_x, _y, _width, _height, x, y) => (origin.current = { x, y }))
      }
      onStartShouldSetResponderCapture={(event) => {
        if (!gesture.current?.moved) gesture.current = { grip: gripOf(event, origin.current), moved: false };
        return false;
      }}
      onStartShouldSetResponder={() => true}
      // A drag that starts on a pin is taken from it.
      onMoveShouldSetResponderCapture={(event) => event.nativeEvent.touches.length > 0 && hasMoved(event)}
      onResponderTerminationRequest={() => false}
      onResponderMove={move}
      onResponderRelease={release}
      onResponderTerminate={end}
    >
      {children}
    </View>
  );
}
