import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TouchableCard } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

/** Up to three equal choices, side by side. */
export function ActionTiles({ children }: { children: ReactNode }): ReactElement {
  return <Row style={styles.row}>{children}</Row>;
}

interface Props {
  testID: string;
  icon: IconName;
  label: string;
  onPress: () => void;
}

export function ActionTile({ icon, label, ...rest }: Props): ReactElement {
  return (
    <TouchableCard style={styles.tile} {...rest}>
      <Icon name={icon} size={20} color="emberLight" />
      <Text variant="caption" center maxFontSizeMultiplier={1.5}>
        {label}
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'stretch' },
  tile: {
    flex: 1,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    paddingHorizontal: space.xs,
  },
});
