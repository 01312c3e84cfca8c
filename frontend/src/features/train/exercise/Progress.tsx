import type { Movement } from '@ows/core/exercises/catalogue';
import { modeOf } from '@ows/core/exercises/ids';
import type { WorkoutSummary } from '@ows/core/progress/summary';
import { sum } from '@ows/core/progress/totals';
import { amountOf, type PersonalRecord } from '@ows/core/workouts/records';
import { router } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Grid, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { DASH, formatDay, formatMoment, signedWeight } from '@/data/format';
import { movementWorkouts, recordsOf } from '@/data/history/queries';
import { useHistory } from '@/data/history/useHistory';
import { useSettings } from '@/data/settings';
import { scoreColor } from '@/theme';
import { formatAmount } from '@/data/exerciseNames';
import { formatSeconds } from '../TargetField';
import { FormCharts, StrengthCharts } from './Charts';
import { describeSet } from './describeSets';

const HISTORY_PAGE = 5;

interface MovementProgress {
  /** Newest first. */
  workouts: WorkoutSummary[];
  records: PersonalRecord[];
  total: number;
  score: number | null;
}

async function progressOf(movement: Movement): Promise<MovementProgress> {
  const [workouts, records] = await Promise.all([movementWorkouts(movement, {}), recordsOf(movement)]);
  const sets = workouts.flatMap((workout) => workout.sets);
  const scores = sets.flatMap((set) => set.formScore ?? []);
  return {
    workouts,
    records,
    total: sum(sets, amountOf),
    score: scores.length > 0 ? scores.reduce((a, b) => Math.max(a, b)) : null,
  };
}

export function Progress({ movement }: { movement: Movement }): ReactElement {
  const { t } = useTranslation('train');
  const units = useSettings((settings) => settings.units);
  const [shown, setShown] = useState(HISTORY_PAGE);
  const history = useHistory(progressOf, movement);
  if (history.status === 'failed')
    return <Failed message={t('progress.unreadable')} onRetry={history.reload} />;
  if (!history.data) return <Loading />;
  const { workouts, records, total, score } = history.data;
  if (workouts.length === 0)
    return <Empty icon="stats-chart" title={t('progress.none')} message={t('progress.noneHint')} />;

  const mode = modeOf(movement.exerciseId);
  const figure = (amount: number): string =>
    mode === 'hold' ? formatSeconds(amount) : amount.toLocaleString('en');
  const unassisted = records.filter((record) => record.weightKg >= 0).map((record) => record.amount);

  return (
    <>
      <Grid>
        <Tile
          testID="best-set"
          icon="trophy"
          value={unassisted.length > 0 ? figure(Math.max(...unassisted)) : DASH}
          label={t('progress.best')}
        />
        <Tile
          testID="best-form"
          icon="checkmark-circle"
          value={score?.toString() ?? DASH}
          color={scoreColor(score)}
          label={t('progress.bestForm')}
        />
        <Tile testID="total" icon="layers" value={figure(total)} label={t(`progress.total.${mode}`)} />
        <Tile
          testID="workout-count"
          icon="calendar"
          value={String(workouts.length)}
          label={t('progress.workouts')}
        />
      </Grid>
      <StrengthCharts movement={movement} workouts={workouts} />
      <FormCharts movement={movement} />
      <Section title={t('progress.records')}>
        <RowGroup>
          {records.map(({ weightKg, amount, at, utcOffsetMinutes }) => (
            <ListRow
              key={weightKg}
              testID={`record-${weightKg}`}
              icon="trophy"
              color="earnedText"
              title={weightKg === 0 ? t('progress.unweighted') : signedWeight(weightKg, units)}
              detail={formatDay(at, utcOffsetMinutes)}
              trailing={<Text variant="heading">{formatAmount(movement.exerciseId, amount)}</Text>}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('progress.history')}>
        <RowGroup>
          {workouts.slice(0, shown).map(({ id, startedAt, utcOffsetMinutes, sets }, index) => (
            <ListRow
              key={id}
              testID={`workout-${index}`}
              title={formatMoment(startedAt, utcOffsetMinutes)}
              detail={sets.map((set) => describeSet(set, units)).join(' · ')}
              onPress={() => router.push(`/summary/${id}`)}
            />
          ))}
        </RowGroup>
        {workouts.length > shown && (
          <Button
            testID="more-history"
            kind="quiet"
            label={t('progress.more')}
            onPress={() => setShown(shown + 4 * HISTORY_PAGE)}
          />
        )}
      </Section>
    </>
  );
}
