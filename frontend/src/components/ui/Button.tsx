import type { ReactElement } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, space, TOUCH_TARGET, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

type ButtonKind = 'main' | 'secondary' | 'quiet' | 'danger';

interface Props extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: ButtonKind;
  icon?: IconName;
  busy?: boolean;
}

const LABEL_COLOR: Record<ButtonKind, ColorName> = {
  main: 'text',
  secondary: 'text',
  quiet: 'emberLight',
  danger: 'faultText',
};

export function Button({ label, kind = 'main', icon, busy, disabled, style, ...rest }: Props): ReactElement {
  const color = LABEL_COLOR[kind];
  const isMain = kind === 'main';
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.base, styles[kind], style]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator color={colors[color]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={color} />
      )}
      <Text
        variant={isMain ? 'heading' : 'strong'}
        color={color}
        center
        maxFontSizeMultiplier={isMain ? 1.2 : 2}
        style={[styles.label, isMain && styles.mainLabel]}
      >
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: IconName;
  /** What a screen reader says. */
  label: string;
  color?: ColorName;
  /** A solid disc, for use over pictures and the map. */
  solid?: boolean;
}

export function IconButton({ icon, label, color, solid, style, ...rest }: IconButtonProps): ReactElement {
  return (
    <Touchable aria-label={label} style={[styles.round, solid && styles.solid, style]} {...rest}>
      <Icon name={icon} size={24} color={color} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  base: {
    minHeight: TOUCH_TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
    overflow: 'hidden',
  },
  main: { minHeight: 56, backgroundColor: colors.ember },
  secondary: { backgroundColor: colors.inset, borderWidth: 1, borderColor: colors.borderStrong },
  quiet: {},
  danger: { borderWidth: 1, borderColor: colors.fault },
  label: { flexShrink: 1 },
  mainLabel: { textTransform: 'uppercase', letterSpacing: 1 },
  round: {
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    overflow: 'hidden',
  },
  solid: { backgroundColor: colors.card, borderWidth: 1, borderColor: colors.borderStrong },
});
