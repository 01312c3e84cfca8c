import type { ReactElement } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { colors } from '@/theme';
import { pressedOnce } from './TapShield';

export interface TouchableProps extends Omit<PressableProps, 'style'> {
  testID: string;
  /** For a control that is tapped again and again, such as plus. Any other takes a double tap as one. */
  repeatable?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it shrinks when pressed and ripples on Android. */
export function Touchable({ style, disabled, repeatable, onPress, ...rest }: TouchableProps): ReactElement {
  return (
    <Pressable
      role="button"
      disabled={disabled}
      onPress={onPress && !repeatable ? pressedOnce(onPress) : onPress}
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
