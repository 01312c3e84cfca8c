import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from '@/components/ui/Text';
import type { ColorName } from '@/theme';

export function StopNumber({
  index,
  color = 'emberLight',
}: {
  index: number;
  color?: ColorName;
}): ReactElement {
  return (
    <Text variant="heading" color={color} center style={styles.number}>
      {index + 1}
    </Text>
  );
}

const styles = StyleSheet.create({ number: { minWidth: 24 } });
