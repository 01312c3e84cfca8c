import type { Achievement, AchievementId } from '@ows/core/progress/achievements';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Grid } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { screenStyles } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { formatDay, formatDistance } from '@/data/format';
import { useHistory } from '@/data/history/useHistory';
import { attempts } from '@/data/races';
import { useSettings } from '@/data/settings';
import { colors } from '@/theme';
import { loadAchievements } from './earned';
import { HistoryGaps } from './HistoryGaps';

const ICONS: Record<AchievementId, IconName> = {
  'first-workout': 'flag',
  'ten-workouts': 'checkmark-done',
  'hundred-workouts': 'trophy',
  'hundred-reps': 'barbell',
  'thousand-reps': 'layers',
  'ten-thousand-reps': 'diamond',
  'three-days': 'flame',
  'seven-days': 'bonfire',
  'thirty-days': 'calendar',
  'clean-ten': 'sparkles',
  'first-pull-up': 'arrow-up-circle',
  'ten-pull-ups': 'rocket',
  'thirty-push-ups': 'fitness',
  'two-minute-plank': 'hourglass',
  'ten-exercises': 'apps',
  'five-stations': 'compass',
  'first-race': 'stopwatch',
  'ten-races': 'medal',
  'five-kilometres': 'walk',
  marathon: 'earth',
};

function AchievementCard({ id, unlockedAt, utcOffsetMinutes, progress, goal }: Achievement): ReactElement {
  const { t } = useTranslation(['me', 'achievements']);
  const units = useSettings((settings) => settings.units);
  const amount = (value: number): string =>
    id === 'five-kilometres' || id === 'marathon' ? formatDistance(value, units) : value.toLocaleString('en');
  // Rounding must not show a goal as reached: 4,996 m is 4.99 km here.
  let shown = progress;
  while (!unlockedAt && shown > 0 && amount(shown) === amount(goal)) shown--;
  const name = t(`achievements:${id}.name`);
  return (
    <Card testID={`achievement-${id}`} style={[styles.card, unlockedAt !== null && styles.earned]}>
      <Icon name={ICONS[id]} size={28} color={unlockedAt ? 'earnedText' : 'muted'} />
      <Text variant="strong">{name}</Text>
      <Text variant="small" color="muted" style={styles.card}>
        {t(`achievements:${id}.goal`, { goal: amount(goal) })}
      </Text>
      <ProgressBar label={name} progress={progress / goal} color="earned" />
      <Text variant="caption" color={unlockedAt ? 'earnedText' : 'textSoft'}>
        {unlockedAt
          ? t('achievements.earnedOn', { day: formatDay(unlockedAt, utcOffsetMinutes) })
          : `${amount(shown)} / ${amount(goal)}`}
      </Text>
    </Card>
  );
}

export function Achievements(): ReactElement {
  const { t } = useTranslation('me');
  const { status, data: all, reload } = useHistory(loadAchievements);
  useEffect(() => attempts.subscribe(reload), [reload]);
  if (!all) return status === 'failed' ? <Failed onRetry={reload} /> : <Loading />;

  const earned = all.filter(({ unlockedAt }) => unlockedAt).length;
  const summary = t('achievements.count', { earned, all: all.length });
  return (
    <ScrollView contentContainerStyle={screenStyles.content} tabIndex={0}>
      <HistoryGaps />
      <Card>
        <Text variant="heading" testID="achievement-count">
          {summary}
        </Text>
        <ProgressBar label={summary} progress={earned / all.length} color="earned" thickness={6} />
      </Card>
      <Grid>
        {all.map((achievement) => (
          <AchievementCard key={achievement.id} {...achievement} />
        ))}
      </Grid>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  earned: { borderColor: colors.earned },
});
