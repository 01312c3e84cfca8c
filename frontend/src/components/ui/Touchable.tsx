import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/theme';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  testID: string;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks when pressed and ripples on Android. */
export function Touchable({ style, disabled, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      android_ripple={{ color: colors.ripple, foreground: true }}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
      {...rest}
    />
  );
}

const styles = StyleSheet.create({
  pressed: { transform: [{ scale: 0.97 }], opacity: 0.9 },
  disabled: { opacity: 0.45 },
});
