import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { screenStyles } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { useOwner } from '@/data/owner';
import { space } from '@/theme';
import { EvictionNotice } from './EvictionNotice';
import { HistoryGaps } from './HistoryGaps';
import { HistoryRow } from './HistoryRow';
import { useHistoryPages } from './useHistoryPages';

function LogButton(): ReactElement {
  const { t } = useTranslation('player');
  return (
    <Button
      testID="log-workout"
      kind="quiet"
      icon="add"
      label={t('log.title')}
      onPress={() => router.navigate('/workout/new')}
    />
  );
}

export function NoWorkouts(): ReactElement {
  return (
    <ScrollView contentContainerStyle={screenStyles.list}>
      <HistoryGaps isEmpty />
      <LogButton />
    </ScrollView>
  );
}

function OwnersHistory(): ReactElement {
  const { data, isError, refetch, fetchNextPage, hasNextPage, isFetching } = useHistoryPages();
  if (!data) return isError ? <Failed onRetry={refetch} /> : <Loading />;
  const summaries = data.pages.flat();
  if (summaries.length === 0) return <NoWorkouts />;
  return (
    <FlatList
      testID="history"
      data={summaries}
      renderItem={({ item }) => <HistoryRow workout={item} />}
      contentContainerStyle={screenStyles.list}
      windowSize={7}
      // A row's figure is costly to mount, so a batch must fit in a frame.
      maxToRenderPerBatch={2}
      updateCellsBatchingPeriod={16}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListHeaderComponent={
        <>
          <HistoryGaps />
          <EvictionNotice />
          <LogButton />
        </>
      }
      ListHeaderComponentStyle={styles.header}
    />
  );
}

export function History(): ReactElement {
  const { owner } = useOwner();
  return <OwnersHistory key={owner} />;
}

const styles = StyleSheet.create({ header: { gap: space.sm } });
