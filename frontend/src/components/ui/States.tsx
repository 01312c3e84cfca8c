import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, space } from '@/theme';
import { Button } from './Button';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export function Loading(): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={styles.centred} testID="loading">
      <ActivityIndicator size="large" color={colors.ember} aria-label={t('loading')} />
    </View>
  );
}

interface EmptyProps {
  icon: IconName;
  title: string;
  message?: string;
  testID?: string;
  /** What to do next, usually one button. */
  children?: ReactNode;
}

export function Empty({ icon, title, message, testID = 'empty', children }: EmptyProps): ReactElement {
  return (
    <View style={styles.centred} testID={testID}>
      <Icon name={icon} size={44} color="ember" />
      <Text variant="heading" center>
        {title}
      </Text>
      {message ? (
        <Text color="muted" center>
          {message}
        </Text>
      ) : null}
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function Failed({ message, onRetry }: { message?: string; onRetry: () => void }): ReactElement {
  const { t } = useTranslation();
  return (
    <Empty testID="failed" icon="alert-circle" title={t('failed')} message={message}>
      <Button testID="retry" kind="secondary" icon="refresh" label={t('retry')} onPress={onRetry} />
    </Empty>
  );
}

const styles = StyleSheet.create({
  centred: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    paddingVertical: space.xl,
    paddingHorizontal: space.lg,
  },
  actions: { width: '100%', maxWidth: 320, gap: space.sm, marginTop: space.sm },
});
