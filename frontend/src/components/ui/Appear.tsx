import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { motionMs } from '@/theme';

/** Fades and rises into place. Reanimated skips it under reduced motion. */
export function Appear(props: ViewProps): ReactElement {
  return <Animated.View entering={FadeInDown.duration(motionMs.normal)} {...props} />;
}
