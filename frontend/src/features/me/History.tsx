import type { Workout } from '@ows/core/contract/workout';
import { totalsOf } from '@ows/core/progress/totals';
import { router } from 'expo-router';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { screenStyles } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { DASH, formatDistance, formatDuration, formatMoment } from '@/data/format';
import { useOwner } from '@/data/owner';
import { useSettings } from '@/data/settings';
import { scoreColor } from '@/theme';
import { useHistoryPages } from './useHistoryPages';

const HistoryRow = memo(function HistoryRow({ workout }: { workout: Workout }): ReactElement {
  const { t } = useTranslation(['me', 'exercises']);
  const units = useSettings((settings) => settings.units);
  const { sets, reps, holdSeconds, distanceM, formScore } = totalsOf([workout]);
  const exerciseId = workout.sets[0]?.exerciseId;
  const amounts = [
    distanceM > 0 && formatDistance(distanceM, units),
    sets > 1 && t('history.sets', { count: sets }),
    (reps > 0 || (holdSeconds === 0 && distanceM === 0)) && t('history.reps', { count: reps }),
    holdSeconds > 0 && t('history.held', { time: formatDuration(holdSeconds * 1000) }),
  ];
  const score = (
    <View style={{ alignItems: 'center' }}>
      <Text variant="heading" color={scoreColor(formScore)}>
        {formScore ?? DASH}
      </Text>
      <Text variant="caption" color="muted">
        {t('history.form')}
      </Text>
    </View>
  );
  return (
    <RowGroup>
      <ListRow
        testID="history-row"
        icon={workout.source === 'race' ? 'stopwatch' : 'barbell'}
        title={workout.title ?? (exerciseId ? t(`exercises:${exerciseId}.name`) : t('history.untitled'))}
        detail={`${amounts.filter(Boolean).join(' · ')}\n${formatMoment(workout.startedAt)}`}
        trailing={score}
        onPress={() => router.push(`/summary/${workout.id}`)}
      />
    </RowGroup>
  );
});

export function NoWorkouts(): ReactElement {
  const { t } = useTranslation('me');
  return (
    <Empty testID="no-workouts" icon="barbell" title={t('history.empty')} message={t('history.emptyDetail')}>
      <Button testID="go-train" label={t('history.train')} onPress={() => router.navigate('/train')} />
    </Empty>
  );
}

function OwnersHistory(): ReactElement {
  const { t } = useTranslation('me');
  const { data, isError, refetch, fetchNextPage, hasNextPage, isFetching } = useHistoryPages();
  if (!data) return isError ? <Failed onRetry={refetch} /> : <Loading />;
  const damaged = data.pages.reduce((count, page) => count + page.damaged, 0);
  return (
    <FlatList
      testID="history"
      data={data.pages.flatMap((page) => page.records)}
      renderItem={({ item }) => <HistoryRow workout={item} />}
      contentContainerStyle={screenStyles.list}
      windowSize={7}
      onEndReached={() => hasNextPage && !isFetching && fetchNextPage()}
      ListHeaderComponent={
        damaged > 0 ? (
          <Notice
            testID="history-damaged"
            kind="caution"
            message={t('history.damaged', { count: damaged })}
          />
        ) : null
      }
      ListEmptyComponent={NoWorkouts}
    />
  );
}

export function History(): ReactElement {
  const { owner } = useOwner();
  return <OwnersHistory key={owner} />;
}
