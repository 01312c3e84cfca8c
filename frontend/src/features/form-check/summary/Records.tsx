import type { Workout } from '@ows/core/contract/workout';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSettings } from '@/data/settings';
import { newRecordsIn } from '@/data/history/queries';
import { useHistory } from '@/data/history/useHistory';
import { setTitle } from '../words';
import { formatAmount } from '@/data/exerciseNames';
import { colors } from '@/theme';

export function Records({ workout }: { workout: Workout }): ReactElement | null {
  const { t } = useTranslation('summary');
  const units = useSettings((settings) => settings.units);
  const { data: records = [] } = useHistory(newRecordsIn, workout);
  if (records.length === 0) return null;
  return (
    <Card testID="personal-record" style={styles.card}>
      <Row>
        <Icon name="trophy" color="earnedText" />
        <Text variant="heading" color="earnedText">
          {t('record.title', { count: records.length })}
        </Text>
      </Row>
      {workout.sets.map((set) => {
        const record = records.find(({ setId }) => setId === set.id);
        if (!record) return null;
        const words = { name: setTitle(set, units), amount: formatAmount(set.exerciseId, record.amount) };
        return (
          <Text key={set.id} color="textSoft">
            {record.previous === null
              ? t('record.first', words)
              : t('record.beat', { ...words, previous: formatAmount(set.exerciseId, record.previous) })}
          </Text>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { borderColor: colors.earned } });
