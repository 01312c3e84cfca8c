import { lazy, Suspense, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { DASH } from '@/data/format';
import type { ChartPoint } from './TrendBars';

// The chart library is 77 KB that the web's first screen has no use for.
const TrendBars = lazy(async () => ({ default: (await import('./TrendBars')).TrendBars }));

interface Props {
  testID: string;
  /** What the bars measure, for screen readers. */
  label: string;
  /** Oldest first. Up to eight fit a small phone. */
  points: readonly ChartPoint[];
  max?: number;
}

/** Thin ember bars with their values on top, and no grid. */
export function TrendChart({ testID, label, points, max }: Props): ReactElement {
  const [width, setWidth] = useState(0);
  return (
    <View
      testID={testID}
      accessible
      role="img"
      aria-label={`${label}: ${points.map((point) => `${point.label} ${point.value ?? DASH}`).join(', ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: 146, pointerEvents: 'none' }}
    >
      <Suspense>{width > 0 && <TrendBars points={points} max={max} width={width} />}</Suspense>
    </View>
  );
}
