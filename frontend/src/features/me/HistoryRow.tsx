import type { Units } from '@ows/core/contract/settings';
import type { WorkoutSummary } from '@ows/core/progress/summary';
import { totalsOf } from '@ows/core/progress/totals';
import { router } from 'expo-router';
import { t as translate } from 'i18next';
import { memo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { Icon } from '@/components/ui/Icon';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { exerciseName } from '@/data/exerciseNames';
import { DASH, formatDistance, formatDuration, formatMoment, formatWeight } from '@/data/format';
import { useSettings } from '@/data/settings';
import { colors, radius, scoreColor } from '@/theme';

/** The most weight that was added, or else the least assistance. */
function loadOf({ sets }: WorkoutSummary, units: Units): string | false {
  const weights = sets.map((set) => set.weightKg);
  const heaviest = Math.max(...weights.filter((weight) => weight !== 0));
  if (heaviest === -Infinity) return false;
  const weight = formatWeight(Math.abs(heaviest), units);
  if (heaviest < 0) return translate('me:history.assisted', { weight });
  return translate(new Set(weights).size > 1 ? 'me:history.upTo' : 'me:history.added', { weight });
}

export const HistoryRow = memo(function HistoryRow({ workout }: { workout: WorkoutSummary }): ReactElement {
  const { t } = useTranslation('me');
  const units = useSettings((settings) => settings.units);
  const { sets, reps, holdSeconds, distanceM, formScore } = totalsOf([workout]);
  const first = workout.sets.find((set) => !set.warmUp) ?? workout.sets[0];
  const amounts = [
    distanceM > 0 && formatDistance(distanceM, units),
    sets > 1 && t('history.sets', { count: sets }),
    (reps > 0 || (holdSeconds === 0 && distanceM === 0)) && t('history.reps', { count: reps }),
    holdSeconds > 0 && t('history.held', { time: formatDuration(holdSeconds * 1000) }),
    loadOf(workout, units),
  ];
  const moment = [
    formatMoment(workout.startedAt, workout.utcOffsetMinutes),
    workout.fromVideo && t('history.fromVideo'),
  ];
  const picture = (
    <View style={styles.picture}>
      {first && workout.source !== 'race' ? (
        <ExerciseFigure exerciseId={first.exerciseId} variant={first.variant} close />
      ) : (
        <Icon name="stopwatch" size={26} color="emberLight" />
      )}
    </View>
  );
  const score = (
    <View style={styles.score}>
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
        leading={picture}
        title={
          workout.title ?? (first ? exerciseName(first.exerciseId, first.variant) : t('history.untitled'))
        }
        detail={[amounts, moment].map((line) => line.filter(Boolean).join(' · ')).join('\n')}
        trailing={score}
        onPress={() => router.push(`/summary/${workout.id}`)}
      />
    </RowGroup>
  );
});

const styles = StyleSheet.create({
  picture: {
    width: 56,
    height: 56,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.md,
    backgroundColor: colors.inset,
  },
  score: { alignItems: 'center' },
});
