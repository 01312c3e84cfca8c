import type { PoseFrame } from '@ows/core/pose/frame';
import type { JointIndex } from '@ows/core/pose/joints';
import { memo, useEffect, useImperativeHandle, useRef, type ReactElement, type Ref } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { useStore } from 'zustand';
import { colors, type ColorName } from '@/theme';
import { createGlide } from './glide';
import type { CoachView } from './liveCoach';
import { redraw } from './redraw';
import { NO_PATH, skeletonPaths, type SkeletonPaths } from './skeletonPaths';

const LINE = { d: NO_PATH, fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;

export type DrawSkeleton = (frame: PoseFrame, marked: readonly JointIndex[]) => void;

interface LayerProps {
  ref: Ref<DrawSkeleton>;
  mirrored: boolean;
  color: ColorName;
}

/** Frames are written straight into the paths, so they cause no render. */
export function SkeletonLayer({ ref, mirrored, color }: LayerProps): ReactElement {
  const view = useRef({ width: 0, height: 0 });
  const outline = useRef<Path>(null);
  const bones = useRef<Path>(null);
  const marks = useRef<Path>(null);

  useImperativeHandle(ref, () => {
    let marked: readonly JointIndex[] = [];
    let drawn: SkeletonPaths | undefined;
    const glide = createGlide((frame) => {
      const paths = skeletonPaths(frame, marked, view.current, mirrored);
      if (paths.bones !== drawn?.bones)
        for (const line of [outline, bones]) redraw(line.current, paths.bones);
      if (paths.marks !== drawn?.marks) redraw(marks.current, paths.marks);
      drawn = paths;
    });
    return (frame, joints) => {
      marked = joints;
      glide(frame);
    };
  }, [mirrored]);

  return (
    <View
      aria-hidden
      testID="skeleton"
      style={styles.layer}
      onLayout={(event) => {
        view.current = event.nativeEvent.layout;
      }}
    >
      <Svg width="100%" height="100%">
        <Path ref={outline} {...LINE} stroke={colors.scrim} strokeWidth={7} />
        <Path ref={bones} {...LINE} stroke={colors[color]} strokeWidth={4} />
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
}

export const Skeleton = memo(function Skeleton({
  coach,
  mirrored,
}: {
  coach: CoachView;
  mirrored: boolean;
}): ReactElement {
  const draw = useRef<DrawSkeleton>(null);
  const counting = useStore(coach.readout, ({ phase }) => phase === 'active' || phase === 'ended');
  useEffect(
    () => coach.listen({ onFrame: (frame, { faultJoints }) => draw.current?.(frame, faultJoints) }),
    [coach],
  );
  return <SkeletonLayer ref={draw} mirrored={mirrored} color={counting ? 'good' : 'text'} />;
});

// Else a browser tests the pointer against every bone after each redraw.
const styles = StyleSheet.create({ layer: { ...StyleSheet.absoluteFill, pointerEvents: 'none' } });
