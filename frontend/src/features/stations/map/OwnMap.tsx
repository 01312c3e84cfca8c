import { scaleBar } from '@ows/core/stations/scale';
import { isOnScreen, toScreen, type Camera } from '@ows/core/stations/viewport';
import { memo, useEffect, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { useSettings } from '@/data/settings';
import { keepMapFilesOffline } from '@/platform/map/mapFiles';
import { PIN_PX } from '@/platform/map/pinLooks';
import { colors, radius, space } from '@/theme';
import { GROUND, Ground } from './Ground';
import { Labels } from './Labels';
import type { MapProps } from './mapProps';
import { MapSurface } from './MapSurface';
import { Pin } from './Pin';
import { lengthOf, SCALE_MAX_PX } from './rangeRings';
import { useMapSlide, type MapSlide } from './useMapSlide';

function Scale({ camera }: { camera: Camera }): ReactElement {
  const units = useSettings((settings) => settings.units);
  const bar = scaleBar(camera, units, SCALE_MAX_PX);
  return (
    <View style={styles.scale}>
      <Text variant="caption" color="textSoft" testID="map-scale" maxFontSizeMultiplier={1.3}>
        {lengthOf(bar)}
      </Text>
      <View style={[styles.bar, { width: bar.widthPx }]} />
    </View>
  );
}

type PinsProps = Pick<MapProps, 'view' | 'pins' | 'onPin'> & Pick<MapSlide, 'justDragged'>;

const Pins = memo(function Pins({ view, pins, onPin, justDragged }: PinsProps): ReactElement[] {
  return pins.map((pin) => {
    const { x, y } = toScreen(view, pin);
    const place = [styles.pin, { left: x - PIN_PX / 2, top: y - PIN_PX / 2 }];
    const picture = <Pin kind={pin.kind} selected={pin.selected} text={pin.text} />;
    // Past the edge a pin is only a picture, ready to slide in.
    if (!isOnScreen(view, { x, y }, PIN_PX / 2)) {
      return (
        <View key={pin.key} style={[place, styles.passive]}>
          {picture}
        </View>
      );
    }
    return pin.kind === 'you' ? (
      <View key={pin.key} testID="map-you" role="img" aria-label={pin.label} style={[place, styles.passive]}>
        {picture}
      </View>
    ) : (
      <Touchable
        key={pin.key}
        testID={pin.kind === 'cluster' ? 'map-cluster' : 'map-pin'}
        aria-label={pin.label}
        // A drag or a pinch may follow at once.
        repeatable
        android_ripple={null}
        // By keyboard, the list reaches every station in a useful order.
        tabIndex={-1}
        onPress={() => justDragged() || onPin(pin.key)}
        style={place}
      >
        {picture}
      </Touchable>
    );
  });
});

/** The map that needs no key and no network. During a gesture the last picture slides, and nothing is worked out anew. */
export function OwnMap({ view, pins, onCamera, onPin, onGround }: MapProps): ReactElement {
  const slide = useMapSlide(view, onCamera);
  const { shown } = slide;
  useEffect(keepMapFilesOffline, []);
  const middle = toScreen(shown, view.centre);
  const transform = [
    { translateX: middle.x - view.width / 2 },
    { translateY: middle.y - view.height / 2 },
    { scale: 2 ** (shown.zoom - view.zoom) },
  ];
  return (
    <View style={styles.surface}>
      <MapSurface slide={slide} onTap={onGround}>
        <View style={[StyleSheet.absoluteFill, { transform }]}>
          <Ground view={view} pins={pins} />
          <Labels view={view} pins={pins} />
          <Pins view={view} pins={pins} onPin={onPin} justDragged={slide.justDragged} />
        </View>
      </MapSurface>
      <Scale camera={shown} />
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    position: 'absolute',
    inset: 0,
    overflow: 'hidden',
    backgroundColor: GROUND.land,
  },
  pin: { position: 'absolute' },
  passive: { pointerEvents: 'none' },
  scale: {
    position: 'absolute',
    left: space.md,
    bottom: space.sm,
    padding: space.xs,
    borderRadius: radius.sm,
    backgroundColor: `${GROUND.land}D9`,
    pointerEvents: 'none',
  },
  bar: { height: 6, borderWidth: 1.5, borderTopWidth: 0, borderColor: colors.textSoft },
});
