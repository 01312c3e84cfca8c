import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { colors, radius, type ColorName } from '@/theme';

interface ProgressProps {
  /** From 0 to 1. */
  progress: number;
  color?: ColorName;
  thickness?: number;
}

const withinRange = (progress: number): number => Math.min(1, Math.max(0, progress));

export function Ring({
  progress,
  color = 'ember',
  size,
  thickness = size / 11,
  children,
}: ProgressProps & { size: number; children?: ReactNode }): ReactElement {
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - thickness) / 2,
    fill: 'none',
    strokeWidth: thickness,
  };
  const length = 2 * Math.PI * circle.r;
  return (
    <View style={[styles.ring, { width: size, height: size }]}>
      <View aria-hidden style={styles.arc}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.borderStrong} />
          {progress > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[length * withinRange(progress), length]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

export function ProgressBar({
  progress,
  label,
  color = 'ember',
  thickness = 4,
}: ProgressProps & { label: string }): ReactElement {
  const percent = Math.round(withinRange(progress) * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={{ width: `${percent}%`, height: thickness, backgroundColor: colors[color] }} />
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  arc: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
  track: { backgroundColor: colors.borderStrong, borderRadius: radius.pill, overflow: 'hidden' },
});
