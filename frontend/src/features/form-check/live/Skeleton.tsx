import { memo, useEffect, useRef, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { colors } from '@/theme';
import { redraw } from './redraw';
import type { Session } from './session';
import { NO_PATH, skeletonPaths } from './skeletonPaths';

const LINE = { d: NO_PATH, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

interface Props {
  session: Session;
  mirrored: boolean;
}

/** Frames are written straight into the paths, so they cause no render. */
export const Skeleton = memo(function Skeleton({ session, mirrored }: Props): ReactElement {
  const view = useRef({ width: 0, height: 0 });
  const outline = useRef<Path>(null);
  const bones = useRef<Path>(null);
  const marks = useRef<Path>(null);
  const counting = useStore(session.readout, ({ phase }) => phase === 'active' || phase === 'ended');

  useEffect(
    () =>
      session.listen({
        onFrame(frame, { faultJoints }) {
          const paths = skeletonPaths(frame, faultJoints, view.current, mirrored);
          redraw(outline.current, paths.bones);
          redraw(bones.current, paths.bones);
          redraw(marks.current, paths.marks);
        },
      }),
    [session, mirrored],
  );

  return (
    <View
      aria-hidden
      testID="skeleton"
      style={StyleSheet.absoluteFill}
      onLayout={(event) => {
        view.current = event.nativeEvent.layout;
      }}
    >
      <Svg width="100%" height="100%">
        <Path ref={outline} {...LINE} stroke={colors.scrim} strokeWidth={7} />
        <Path ref={bones} {...LINE} stroke={counting ? colors.good : colors.text} strokeWidth={4} />
        <Path
          ref={marks}
          testID="fault-marks"
          {...LINE}
          fill={colors.fault}
          stroke={colors.text}
          strokeWidth={3}
        />
      </Svg>
    </View>
  );
});
