import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, radius, space } from '@/theme';
import { redraw } from './redraw';
import type { CoachView } from './liveCoach';
import { NO_PATH } from './skeletonPaths';

const filledTo = (share: number): string => `M0 0H1V${share}H0Z`;

/** Fills as a rep goes down, and turns green once it is deep enough to count. */
export const DepthMeter = memo(function DepthMeter({ coach }: { coach: CoachView }): ReactElement {
  const onTheWay = useRef<Path>(null);
  const arrived = useRef<Path>(null);
  useEffect(() => {
    let drawn = NaN;
    return coach.listen({
      onFrame(_frame, { repProgress }) {
        const share = Math.min(1, Math.floor(100 * repProgress) / 100);
        if (share === drawn) return;
        drawn = share;
        redraw(onTheWay.current, filledTo(share));
        redraw(arrived.current, share === 1 ? filledTo(1) : NO_PATH);
      },
    });
  }, [coach]);
  return (
    <View aria-hidden style={styles.track}>
      <Svg width="100%" height="100%" viewBox="0 0 1 1" preserveAspectRatio="none">
        <Path ref={onTheWay} d={NO_PATH} fill={colors.text} />
        <Path ref={arrived} d={NO_PATH} fill={colors.good} />
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  track: {
    position: 'absolute',
    left: space.md,
    top: space.md,
    bottom: space.md,
    width: 18,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.inset,
    overflow: 'hidden',
  },
});
