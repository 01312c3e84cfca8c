import type { HoldSpan } from '@ows/core/contract/rep';
import type { Span } from '@ows/core/review/reps';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Rect } from 'react-native-svg';
import { colors, radius, type ColorName } from '@/theme';

export const HOLD_COLORS = { good: 'good', faulty: 'caution', stopped: 'fault' } as const satisfies Record<
  string,
  ColorName
>;

export const verdictOf = ({ held, fault }: HoldSpan): keyof typeof HOLD_COLORS =>
  held ? (fault ? 'faulty' : 'good') : 'stopped';

interface Props extends Span {
  /** A rep has none, and shows a plain track. */
  spans?: readonly HoldSpan[];
  height: number;
}

/** A hold from end to end, each stretch in the colour of its verdict. */
export const Timeline = memo(function Timeline({ fromMs, toMs, spans = [], height }: Props): ReactElement {
  return (
    <View aria-hidden style={[styles.track, { height }]}>
      <Svg
        width="100%"
        height="100%"
        viewBox={`${fromMs} 0 ${Math.max(1, toMs - fromMs)} 1`}
        preserveAspectRatio="none"
      >
        {spans.map((span, index) => (
          <Rect
            key={index}
            x={span.fromMs}
            width={span.toMs - span.fromMs}
            height={1}
            fill={colors[HOLD_COLORS[verdictOf(span)]]}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  track: { borderRadius: radius.sm, backgroundColor: colors.borderStrong, overflow: 'hidden' },
});
