import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '@/theme';
import { Card } from './Card';
import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

const ICONS = {
  info: 'information-circle',
  good: 'checkmark-circle',
  caution: 'warning',
  fault: 'alert-circle',
} as const;

export type NoticeKind = keyof typeof ICONS;

interface Props {
  message: string;
  kind?: NoticeKind;
  testID?: string;
  children?: ReactNode;
}

export function Notice({ message, kind = 'info', testID, children }: Props): ReactElement {
  return (
    <Card
      testID={testID}
      role={kind === 'fault' ? 'alert' : undefined}
      style={[styles.notice, kind !== 'info' && { borderColor: colors[kind] }]}
    >
      <Row gap="md">
        <Icon name={ICONS[kind]} color={kind} />
        <Text variant="small" color="textSoft" style={styles.message}>
          {message}
        </Text>
      </Row>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  notice: { padding: space.md },
  message: { flex: 1 },
});
