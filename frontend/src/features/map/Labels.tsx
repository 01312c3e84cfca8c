import { labelBelow, placeLabels, withoutOverlaps, type Label } from '@ows/core/stations/labels';
import type { MapPin } from '@ows/core/stations/mapMessages';
import { toScreen, type Viewport } from '@ows/core/stations/viewport';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { lookOf } from '@/platform/map/pinLooks';
import { usePlaces } from './usePlaces';

/** Stations are named from this zoom in, and towns up to it. */
const STATION_NAMES_ZOOM = 14;
const LABEL_BOX_PX = 200;

function Name({ label, isPlace }: { label: Label; isPlace: boolean }): ReactElement {
  return (
    <Text
      variant="caption"
      color={isPlace ? 'muted' : 'textSoft'}
      center
      numberOfLines={1}
      allowFontScaling={false}
      testID={isPlace ? 'map-place-label' : undefined}
      style={[styles.name, { left: label.x - LABEL_BOX_PX / 2, top: label.y - label.height / 2 }]}
    >
      {label.text}
    </Text>
  );
}

export const Labels = memo(function Labels({
  view,
  pins,
}: {
  view: Viewport;
  pins: readonly MapPin[];
}): ReactElement {
  const isClose = view.zoom >= STATION_NAMES_ZOOM;
  const places = usePlaces(!isClose).data?.places;
  const drawn = pins.map((pin) => {
    const side = 2 * lookOf(pin).radius;
    return { pin, ...toScreen(view, pin), width: side, height: side };
  });
  const names = drawn
    .filter(({ pin }) => isClose && pin.kind !== 'cluster' && pin.kind !== 'you')
    .map(({ pin, x, y, height }) => labelBelow(pin.key, pin.label, { x, y: y + height / 2 + 2 }));
  const labels = isClose ? withoutOverlaps(names, drawn) : placeLabels(places ?? [], view, drawn);
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map((label) => (
        <Name key={label.key} label={label} isPlace={!isClose} />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  name: { position: 'absolute', width: LABEL_BOX_PX },
});
