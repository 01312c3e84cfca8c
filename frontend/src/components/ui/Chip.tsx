import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { colors, radius, space, TOUCH_TARGET, type ColorName } from '@/theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends Omit<TouchableProps, 'children'> {
  label: string;
  selected?: boolean;
  icon?: IconName;
}

/** A pill that switches on and off. Its touch area is taller than it looks. */
export function Chip({ label, selected = false, icon, style, ...rest }: ChipProps): ReactElement {
  const color = selected ? 'onEmber' : 'textSoft';
  return (
    <Touchable
      role="checkbox"
      aria-checked={selected}
      android_ripple={null}
      style={[styles.target, style]}
      {...rest}
    >
      <View style={[styles.chip, selected && styles.selected]}>
        {icon && <Icon name={icon} size={16} color={color} />}
        <Text variant="smallStrong" color={color}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

/** Chips in one line that scrolls from edge to edge of a padded screen. */
export function ChipRow({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.line}
    >
      {children}
    </ScrollView>
  );
}

interface TagProps {
  label: string;
  color?: ColorName;
  icon?: IconName;
  testID?: string;
}

/** A small fact that cannot be pressed. */
export function Tag({ label, color = 'textSoft', icon, testID }: TagProps): ReactElement {
  return (
    <View style={styles.tag} testID={testID}>
      {icon && <Icon name={icon} size={12} color={color} />}
      <Text variant="caption" color={color} style={styles.tagLabel}>
        {label}
      </Text>
    </View>
  );
}

const pill = { flexDirection: 'row', alignItems: 'center', borderRadius: radius.pill } as const;

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_TARGET, justifyContent: 'center' },
  chip: {
    ...pill,
    minHeight: 38,
    gap: 6,
    paddingHorizontal: space.lg,
    backgroundColor: colors.card,
    borderWidth: 1,
    borderColor: colors.borderStrong,
  },
  selected: { backgroundColor: colors.ember, borderColor: colors.ember },
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.lg },
  line: { gap: space.sm, paddingHorizontal: space.lg },
  tag: {
    ...pill,
    maxWidth: '100%',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: 3,
    backgroundColor: colors.inset,
  },
  tagLabel: { flexShrink: 1 },
});
