import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { DASH } from '@/data/format';
import { colors, fonts, space } from '@/theme';
import { Text } from './Text';

export interface ChartPoint {
  /** Under the bar. Keep it to about five characters. */
  label: string;
  /** Null where there is nothing to measure. */
  value: number | null;
}

interface Props {
  testID: string;
  /** What the bars measure, for screen readers. */
  label: string;
  /** Oldest first. Up to eight fit a small phone. */
  points: readonly ChartPoint[];
  max?: number;
}

const BAR_WIDTH = 10;
const HEIGHT = 110;
const smallText = { color: colors.muted, fontFamily: fonts.text, fontSize: 11, textAlign: 'center' } as const;

/** Thin ember bars with their values on top, and no grid. */
export function TrendChart({ testID, label, points, max }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  const slot = width / points.length;
  const highest = max ?? Math.max(1, ...points.map((point) => point.value ?? 0));
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={`${label}: ${points.map((point) => `${point.label} ${point.value ?? DASH}`).join(', ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ minHeight: HEIGHT + space.xxl, pointerEvents: 'none' }}
    >
      {width > 0 && (
        <View aria-hidden>
          <BarChart
            data={points.map((point) => ({
              label: point.label,
              value: point.value ?? 0,
              topLabelComponent: () => (
                <Text variant="caption" color="textSoft" numberOfLines={1} maxFontSizeMultiplier={1}>
                  {point.value ?? DASH}
                </Text>
              ),
            }))}
            width={width}
            height={HEIGHT}
            maxValue={highest * 1.15}
            barWidth={BAR_WIDTH}
            spacing={slot - BAR_WIDTH}
            initialSpacing={(slot - BAR_WIDTH) / 2}
            endSpacing={0}
            barBorderTopLeftRadius={4}
            barBorderTopRightRadius={4}
            frontColor={colors.ember}
            topLabelContainerStyle={{ width: slot, height: 18, top: -18, marginLeft: (BAR_WIDTH - slot) / 2 }}
            xAxisLabelTextStyle={smallText}
            xAxisColor={colors.borderStrong}
            yAxisThickness={0}
            yAxisLabelWidth={0}
            hideYAxisText
            hideRules
            disableScroll
            disablePress
          />
        </View>
      )}
    </View>
  );
}
