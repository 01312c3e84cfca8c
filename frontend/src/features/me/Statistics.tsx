import type { Streaks } from '@ows/core/progress/streaks';
import type { WeekTotals } from '@ows/core/progress/totals';
import dayjs from 'dayjs';
import { type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Row, Section } from '@/components/ui/Layout';
import { screenStyles } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { TrendChart } from '@/components/ui/TrendChart';
import { inLongUnit } from '@/data/format';
import { useHistory } from '@/data/history/useHistory';
import { useSettings } from '@/data/settings';
import { useToday } from '@/features/plans/usePlan';
import { colors, radius, space } from '@/theme';
import { NoWorkouts } from './History';
import { HistoryGaps } from './HistoryGaps';
import { loadStatistics } from './loadStatistics';
import { TotalTiles } from './TotalTiles';

function StreakBanner({ current, best, weeks }: Streaks & { weeks: number }): ReactElement {
  const { t } = useTranslation('me');
  const days = t('stats.streak', { count: current });
  // The longer streak leads, so that a rest day never shows as one lost.
  const countsWeeks = weeks > current;
  return (
    <Row gap="lg" style={styles.banner}>
      <Icon name="flame" size={36} />
      <View style={styles.streak}>
        <Text variant="title" testID="streak">
          {countsWeeks ? t('stats.weekStreak', { count: weeks }) : days}
        </Text>
        <Text variant="smallStrong" color="onEmber">
          {countsWeeks && current > 1 && `${days} · `}
          {t('stats.bestStreak', { count: best })}
        </Text>
      </View>
    </Row>
  );
}

function StatisticsOfToday(): ReactElement {
  const { t } = useTranslation('me');
  const units = useSettings((settings) => settings.units);
  const { status, data, reload } = useHistory(loadStatistics);
  if (!data) return status === 'failed' ? <Failed onRetry={reload} /> : <Loading />;
  const { streaks, weekStreak, totals, weeks } = data;
  if (totals.workouts === 0) return <NoWorkouts />;

  const chart = (
    testID: string,
    label: string,
    valueOf: (week: WeekTotals) => number | null,
    max?: number,
  ): ReactElement => (
    <Section title={label}>
      <Card>
        <TrendChart
          testID={testID}
          label={label}
          max={max}
          points={weeks.map((week) => ({ label: dayjs(week.monday).format('D MMM'), value: valueOf(week) }))}
        />
      </Card>
    </Section>
  );

  return (
    <ScrollView contentContainerStyle={screenStyles.content} tabIndex={0}>
      <HistoryGaps />
      <StreakBanner {...streaks} weeks={weekStreak} />
      <TotalTiles {...totals} />
      {chart('chart-volume', t('stats.weeklyReps'), (week) => week.reps)}
      {chart('chart-form', t('stats.weeklyForm'), (week) => week.formScore, 100)}
      {chart('chart-distance', t(`stats.weeklyDistance.${units}`), (week) =>
        Number(inLongUnit(week.distanceM, units).toFixed(1)),
      )}
    </ScrollView>
  );
}

/** Streaks and weeks are read again each day, since a tab stays open for as long as the app lives. */
export function Statistics(): ReactElement {
  return <StatisticsOfToday key={useToday()} />;
}

const styles = StyleSheet.create({
  banner: { padding: space.lg, borderRadius: radius.md, backgroundColor: colors.ember },
  streak: { flex: 1 },
});
