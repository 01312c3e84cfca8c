import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { ColorName } from '@/theme';
import { Card } from './Card';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  value: string;
  label: string;
  icon?: IconName;
  color?: ColorName;
  /** Goes on the value. */
  testID?: string;
}

/** A figure above its unit. Tiles stand in a `Grid`. */
export function Tile({ value, label, icon, color, testID }: Props): ReactElement {
  return (
    <Card style={styles.tile}>
      {icon && <Icon name={icon} size={18} color="ember" />}
      <Text
        variant="numeral"
        color={color}
        testID={testID}
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1}
        style={value.length > 6 && styles.long}
      >
        {value}
      </Text>
      <Text variant="label" color="muted">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: 0 },
  long: { fontSize: 30, lineHeight: 48 },
});
