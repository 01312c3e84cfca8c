import type { ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts/dist/BarChart';
import { DASH } from '@/data/format';
import { colors, fonts } from '@/theme';
import { Text } from './Text';

export interface ChartPoint {
  /** Under the bar. Keep it to about five characters. */
  label: string;
  /** Null where there is nothing to measure. */
  value: number | null;
}

const BAR_WIDTH = 10;

export function TrendBars({
  points,
  max,
  width,
}: {
  points: readonly ChartPoint[];
  max?: number;
  width: number;
}): ReactElement {
  const slot = width / points.length;
  const highest = max ?? Math.max(1, ...points.map((point) => point.value ?? 0));
  const data = points.map(({ label, value }) => ({
    label,
    value: value ?? 0,
    topLabelComponent: () => (
      <Text variant="caption" color="textSoft" numberOfLines={1} maxFontSizeMultiplier={1}>
        {value ?? DASH}
      </Text>
    ),
  }));
  // An empty bar makes the left inset, because a browser applies the library's `initialSpacing` twice.
  const inset = { value: 0, spacing: (slot - BAR_WIDTH) / 2 - BAR_WIDTH };
  return (
    <View aria-hidden>
      <BarChart
        data={[inset, ...data]}
        width={width}
        height={110}
        maxValue={highest * 1.15}
        barWidth={BAR_WIDTH}
        spacing={slot - BAR_WIDTH}
        initialSpacing={0}
        endSpacing={0}
        barBorderTopLeftRadius={4}
        barBorderTopRightRadius={4}
        frontColor={colors.ember}
        topLabelContainerStyle={{ width: slot, height: 18, top: -20, marginLeft: (BAR_WIDTH - slot) / 2 }}
        xAxisLabelTextStyle={{
          color: colors.muted,
          fontFamily: fonts.text,
          fontSize: 11,
          textAlign: 'center',
        }}
        xAxisColor={colors.borderStrong}
        yAxisThickness={0}
        yAxisLabelWidth={0}
        hideYAxisText
        hideRules
        disableScroll
        disablePress
      />
    </View>
  );
}
