import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps, type ViewStyle } from 'react-native';
import { motionMs } from '@/theme';

/** A CSS animation, which keeps Reanimated out of the web bundle. index.html stops it under reduced motion. */
export function Appear({ style, ...rest }: ViewProps): ReactElement {
  return <View style={[styles.appear, style]} {...rest} />;
}

const styles = StyleSheet.create({
  appear: {
    animationKeyframes: [{ from: { opacity: 0, transform: 'translateY(24px)' } }],
    animationDuration: `${motionMs.normal}ms`,
  } as ViewStyle,
});
