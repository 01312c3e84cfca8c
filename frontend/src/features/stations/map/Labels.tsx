import {
  LABEL_LINE_PX,
  layOutLabels,
  MAX_LABEL_LINES,
  placesIn,
  type Footprint,
  type Label,
} from '@ows/core/stations/labels';
import type { MapPin } from '@ows/core/stations/mapMessages';
import { toScreen, type Size, type Viewport } from '@ows/core/stations/viewport';
import { Fragment, memo, type ReactElement } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/data/settings';
import { lookOf } from '@/platform/map/pinLooks';
import { colors, radius, type ColorName } from '@/theme';
import { rangeRings } from './rangeRings';
import { usePlaces } from './usePlaces';

/** Stations are named from this zoom in, and towns up to it. */
const STATION_NAMES_ZOOM = 14;
const TOWN_GAP_PX = 10;

/** The sample park's tag, the buttons and the scale. */
function cornersOf({ width, height }: Size): Footprint[] {
  return [
    { x: 124, y: 20, width: 232, height: 20 },
    { x: width - 32, y: 88, width: 64, height: 176 },
    { x: 62, y: height - 20, width: 124, height: 40 },
  ];
}

function boxOf({ x, y, width, height }: Footprint): ViewStyle {
  return { position: 'absolute', left: x - width / 2, top: y - height / 2, width, height };
}

function Name({ testID, label, color }: { testID: string; label: Label; color: ColorName }): ReactElement {
  const isOneLine = label.height === LABEL_LINE_PX;
  const towardsPin = label.x > label.of.x ? 'left' : 'right';
  const textAlign = isOneLine || label.x === label.of.x ? 'center' : towardsPin;
  return (
    <View testID={testID} style={[boxOf(label), styles.label]}>
      <Text
        variant="caption"
        color={color}
        numberOfLines={isOneLine ? 1 : MAX_LABEL_LINES}
        allowFontScaling={false}
        style={[styles.name, { textAlign }, isOneLine && styles.oneLine]}
      >
        {label.of.name}
      </Text>
    </View>
  );
}

export const Labels = memo(function Labels({
  view,
  pins,
}: {
  view: Viewport;
  pins: readonly MapPin[];
}): ReactElement {
  const units = useSettings((settings) => settings.units);
  const isClose = view.zoom >= STATION_NAMES_ZOOM;
  const places = usePlaces(!isClose).data?.places ?? [];
  const marks = pins.map((pin) => {
    const side = 2 * lookOf(pin).radius;
    return {
      key: pin.key,
      name: pin.label,
      kind: pin.kind,
      ...toScreen(view, pin),
      width: side,
      height: side,
    };
  });
  const drawn = [...marks, ...cornersOf(view)];
  const labels = isClose
    ? layOutLabels(
        marks.filter(({ kind }) => kind !== 'cluster' && kind !== 'you'),
        view,
        drawn,
      )
    : layOutLabels(placesIn(places, view), view, drawn, TOWN_GAP_PX);
  const ringTops = rangeRings(view, pins, units).map((ring) => ({
    key: ring.name,
    name: ring.name,
    x: ring.x,
    y: ring.y - ring.radius,
    width: 0,
    height: 0,
  }));
  const ringLabels = layOutLabels(ringTops, view, [...drawn, ...labels]);
  return (
    <View aria-hidden style={styles.layer}>
      {labels.map((label) => (
        <Fragment key={label.of.key}>
          {!isClose && <View style={[boxOf(label.of), styles.town]} />}
          <Name testID={isClose ? 'map-station-label' : 'map-place-label'} label={label} color="textSoft" />
        </Fragment>
      ))}
      {ringLabels.map((label) => (
        <Name key={label.of.key} testID="map-ring-label" label={label} color="muted" />
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'none' },
  town: { borderRadius: radius.pill, backgroundColor: colors.muted },
  label: { justifyContent: 'center' },
  name: { lineHeight: LABEL_LINE_PX },
  // A label's width is only estimated, so wide letters get room to spill over.
  oneLine: { marginHorizontal: -40, maxWidth: 200 },
});
