import type { EquipmentId } from '@ows/core/stations/equipment';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path } from 'react-native-svg';
import { colors } from '@/theme';
import { DRAWING_SIZE, drawingOf } from './drawing';

interface Props {
  id: EquipmentId;
  /** It is 4 wide by 3 high. Without a width it fills its parent's. */
  width?: number;
}

/** Decorative: name the equipment beside it. */
export const EquipmentDrawing = memo(function EquipmentDrawing({ id, width }: Props): ReactElement {
  const { ground, shadows, strokes } = drawingOf(id);
  return (
    <View
      aria-hidden
      style={{ width: width ?? '100%', aspectRatio: DRAWING_SIZE.width / DRAWING_SIZE.height }}
    >
      <Svg width="100%" height="100%" viewBox={`0 0 ${DRAWING_SIZE.width} ${DRAWING_SIZE.height}`}>
        <Ellipse {...ground} fill={colors.text} fillOpacity={0.07} />
        <G strokeLinecap="round" strokeLinejoin="round">
          <G opacity={0.45}>
            {shadows.map((shadow, index) => (
              <Path key={index} {...shadow} />
            ))}
          </G>
          {strokes.map((stroke, index) => (
            <Path key={index} {...stroke} />
          ))}
        </G>
      </Svg>
    </View>
  );
});
