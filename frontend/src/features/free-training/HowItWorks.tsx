import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { space } from '@/theme';

const STEPS = [
  ['start', 'body'],
  ['named', 'volume-high'],
  ['rest', 'checkmark-circle'],
] as const;

/** Stands where the count will, until the first set. */
export function HowItWorks(): ReactElement {
  const { t } = useTranslation('freeTraining');
  return (
    <ScrollView testID="how-it-works" tabIndex={0} contentContainerStyle={styles.steps}>
      {STEPS.map(([step, icon]) => (
        <Row key={step} gap="lg">
          <Icon name={icon} size={28} color="emberLight" />
          <Text variant="strong" color="textSoft" style={styles.words}>
            {t(`howItWorks.${step}`)}
          </Text>
        </Row>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  steps: {
    flexGrow: 1,
    justifyContent: 'space-evenly',
    gap: space.sm,
    paddingHorizontal: space.xl,
    paddingVertical: space.md,
  },
  words: { flex: 1 },
});
