import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, type ColorName } from '@/theme';

export function Legend({
  entries,
}: {
  entries: readonly (readonly [label: string, color: ColorName])[];
}): ReactElement {
  return (
    <Row wrap gap="md" style={styles.legend}>
      {entries.map(([label, color]) => (
        <Row key={label} gap="xs">
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <Text variant="caption" color="textSoft">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { rowGap: 0 },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
