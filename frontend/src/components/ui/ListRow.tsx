import { Children, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type ColorName } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface RowContent {
  title: string;
  detail?: string;
  icon?: IconName;
  color?: ColorName;
  leading?: ReactNode;
  trailing?: ReactNode;
}

function Content({ title, detail, icon, color = 'emberLight', leading, trailing }: RowContent): ReactElement {
  return (
    <>
      {leading}
      {icon && (
        <View style={styles.badge}>
          <Icon name={icon} size={20} color={color} />
        </View>
      )}
      <View style={styles.words}>
        <Text variant="strong" numberOfLines={2}>
          {title}
        </Text>
        {detail ? (
          <Text variant="small" color="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing}
    </>
  );
}

/** With `onPress` the whole row is a button, so `trailing` must then hold no control. */
export function ListRow({
  testID,
  onPress,
  ...content
}: RowContent & { testID: string; onPress?: () => void }): ReactElement {
  if (!onPress) {
    return (
      <View testID={testID} style={styles.row}>
        <Content {...content} />
      </View>
    );
  }
  return (
    <Touchable testID={testID} onPress={onPress} style={styles.row}>
      <Content {...content} />
      <Icon name="chevron-forward" size={18} color="muted" />
    </Touchable>
  );
}

interface ToggleRowProps extends Omit<RowContent, 'trailing'> {
  testID: string;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
  look?: 'switch' | 'checkbox';
}

export function ToggleRow({
  testID,
  value,
  onChange,
  disabled,
  look = 'switch',
  ...content
}: ToggleRowProps): ReactElement {
  return (
    <Touchable
      testID={testID}
      role={look}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Content {...content} />
      {look === 'checkbox' ? (
        <Icon name={value ? 'checkbox' : 'square-outline'} size={26} color={value ? 'ember' : 'muted'} />
      ) : (
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={styles.thumb} />
        </View>
      )}
    </Touchable>
  );
}

/** Rows in one card, with a line between them. */
export function RowGroup({ children }: { children: ReactNode }): ReactElement {
  return (
    <Card style={styles.group}>
      {Children.toArray(children).map((child, index) => (
        <View key={(child as ReactElement).key} style={index > 0 && styles.divided}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 60, flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.md },
  badge: {
    width: 40,
    height: 40,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  words: { flex: 1 },
  group: { padding: 0, gap: 0 },
  divided: { borderTopWidth: 1, borderTopColor: colors.border },
  track: { width: 50, padding: 3, borderRadius: radius.pill, backgroundColor: colors.borderStrong },
  trackOn: { alignItems: 'flex-end', backgroundColor: colors.ember },
  thumb: { width: 24, height: 24, borderRadius: radius.pill, backgroundColor: colors.text },
});
