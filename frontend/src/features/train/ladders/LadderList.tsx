import { LADDER_IDS } from '@ows/core/exercises/ladders';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Failed, Loading } from '@/components/ui/States';
import { useTrainingLog } from '@/data/trainingLog';
import { space } from '@/theme';
import { LadderCard } from './LadderCard';

export function LadderList(): ReactElement {
  const { t } = useTranslation('train');
  const { status, data: log, reload } = useTrainingLog();
  if (status === 'failed') return <Failed message={t('progress.unreadable')} onRetry={reload} />;
  if (!log) return <Loading />;
  return (
    <FlatList
      testID="ladder-list"
      data={LADDER_IDS}
      extraData={log}
      keyExtractor={String}
      contentContainerStyle={styles.list}
      renderItem={({ item }) => <LadderCard ladder={item} log={log} />}
    />
  );
}

const styles = StyleSheet.create({ list: { gap: space.sm, padding: space.lg, paddingTop: space.sm } });
