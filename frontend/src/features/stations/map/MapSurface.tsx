import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { MapSurfaceProps } from './useMapSlide';

const DOUBLE_TAP = { withinMs: 300, withinPx: 40 };

/**
 * Drag, pinch and double tap. Native recognisers take the touch from a pin and from the screen's swipe back.
 * They call JavaScript, so that a slide and the picture drawn after it reach the screen together.
 */
export function MapSurface({ slide, onTap, children }: MapSurfaceProps): ReactElement {
  const [underWay] = useState(() => new Set<string>());
  const begin = (name: string) => () => void underWay.add(name);
  const finish = (name: string) => () => {
    underWay.delete(name);
    if (underWay.size === 0) slide.end();
  };

  const drag = Gesture.Pan()
    .withTestId('map-drag')
    .runOnJS(true)
    .averageTouches(true)
    .onStart(begin('drag'))
    .onChange(({ x, y, changeX, changeY }) => slide.move({ x: x - changeX, y: y - changeY }, { x, y }, 0))
    .onEnd(finish('drag'));
  const pinch = Gesture.Pinch()
    .withTestId('map-pinch')
    .runOnJS(true)
    .onStart(begin('pinch'))
    .onChange(({ focalX: x, focalY: y, scaleChange }) => {
      // Fingers that meet give a scale of zero, and the next change is then infinite.
      const step = Math.log2(scaleChange);
      if (Number.isFinite(step)) slide.move({ x, y }, { x, y }, step);
    })
    .onEnd(finish('pinch'));
  const doubleTap = Gesture.Tap()
    .withTestId('map-double-tap')
    .runOnJS(true)
    .numberOfTaps(2)
    .maxDelay(DOUBLE_TAP.withinMs)
    .maxDistance(DOUBLE_TAP.withinPx)
    .onStart(({ x, y }) => slide.zoomAt({ x, y }, 1));

  return (
    <GestureDetector gesture={Gesture.Race(Gesture.Simultaneous(drag, pinch), doubleTap)}>
      <View
        testID="own-map"
        style={StyleSheet.absoluteFill}
        onStartShouldSetResponder={() => true}
        onResponderRelease={onTap}
      >
        {children}
      </View>
    </GestureDetector>
  );
}
