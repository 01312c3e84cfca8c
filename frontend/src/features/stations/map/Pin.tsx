import type { MapPin } from '@ows/core/stations/mapMessages';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';
import { Text } from '@/components/ui/Text';
import { lookOf, PIN_PX } from '@/platform/map/pinLooks';

/** The picture of a pin, without its place or its touch. */
export const Pin = memo(function Pin({
  kind,
  selected,
  text,
}: Pick<MapPin, 'kind' | 'selected' | 'text'>): ReactElement {
  const { radius, fill, ring, ink, glyph } = lookOf({ kind, selected });
  return (
    <View aria-hidden style={styles.pin}>
      <View style={StyleSheet.absoluteFill}>
        <Svg width={PIN_PX} height={PIN_PX}>
          <Circle cx={PIN_PX / 2} cy={PIN_PX / 2} r={radius} fill={fill} stroke={ring} strokeWidth={2.5} />
          {glyph !== '' && (
            <Path
              d={glyph}
              fill="none"
              stroke={ink}
              strokeWidth={2.5}
              strokeLinecap="round"
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
      {kind === 'cluster' && (
        <Text variant="heading" allowFontScaling={false} style={styles.count}>
          {text}
        </Text>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  pin: { width: PIN_PX, height: PIN_PX, alignItems: 'center', justifyContent: 'center' },
  count: { position: 'relative', fontSize: 18, lineHeight: 22 },
});
