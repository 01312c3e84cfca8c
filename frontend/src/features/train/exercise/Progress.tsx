import type { Movement } from '@ows/core/exercises/catalogue';
import { modeOf } from '@ows/core/exercises/ids';
import { amountOf, type LoggedWorkout, personalRecords } from '@ows/core/workouts/records';
import dayjs from 'dayjs';
import { router } from 'expo-router';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Grid, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { TrendChart } from '@/components/ui/TrendChart';
import { DASH, formatDay, formatMoment } from '@/data/format';
import { useSettings } from '@/data/settings';
import { scoreColor } from '@/theme';
import { formatAmount } from '@/data/exerciseNames';
import { formatSeconds } from '../TargetField';
import { describeSet, signedWeight } from './describeSets';

const CHARTED_SESSIONS = 7;
const HISTORY_PAGE = 5;

interface Props {
  movement: Movement;
  /** Newest first. */
  sessions: readonly LoggedWorkout[];
}

function bestScore(sessions: readonly LoggedWorkout[]): number | null {
  const scores = sessions.flatMap(({ sets }) => sets.flatMap((set) => set.formScore ?? []));
  return scores.length > 0 ? scores.reduce((a, b) => Math.max(a, b)) : null;
}

export function Progress({ movement, sessions }: Props): ReactElement {
  const { t } = useTranslation('train');
  const units = useSettings((settings) => settings.units);
  const [shown, setShown] = useState(HISTORY_PAGE);
  const { records, total, score } = useMemo(
    () => ({
      records: personalRecords(sessions),
      total: sessions.flatMap(({ sets }) => sets).reduce((sum, set) => sum + amountOf(set), 0),
      score: bestScore(sessions),
    }),
    [sessions],
  );
  if (sessions.length === 0) {
    return <Empty icon="stats-chart" title={t('progress.none')} message={t('progress.noneHint')} />;
  }

  const mode = modeOf(movement.exerciseId);
  const figure = (amount: number): string =>
    mode === 'hold' ? formatSeconds(amount) : amount.toLocaleString('en');
  const unassisted = records.filter((record) => record.weightKg >= 0).map((record) => record.amount);
  const points = sessions
    .slice(0, CHARTED_SESSIONS)
    .reverse()
    .map(({ startedAt, sets }) => ({
      label: dayjs(startedAt).format('D MMM'),
      value: Math.max(...sets.map(amountOf)),
    }));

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
          testID="sessions"
          icon="calendar"
          value={String(sessions.length)}
          label={t('progress.sessions')}
        />
      </Grid>
      <Section title={t(`progress.chart.${mode}`)}>
        <Card>
          <TrendChart testID="progress-chart" label={t(`progress.chart.${mode}`)} points={points} />
        </Card>
      </Section>
      <Section title={t('progress.records')}>
        <RowGroup>
          {records.map(({ weightKg, amount, at }) => (
            <ListRow
              key={weightKg}
              testID={`record-${weightKg}`}
              icon="trophy"
              color="earnedText"
              title={weightKg === 0 ? t('progress.unweighted') : signedWeight(weightKg, units)}
              detail={formatDay(at)}
              trailing={<Text variant="heading">{formatAmount(movement.exerciseId, amount)}</Text>}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('progress.history')}>
        <RowGroup>
          {sessions.slice(0, shown).map(({ id, startedAt, sets }, index) => (
            <ListRow
              key={id}
              testID={`session-${index}`}
              title={formatMoment(startedAt)}
              detail={sets.map((set) => describeSet(set, units)).join(' · ')}
              onPress={() => router.push(`/summary/${id}`)}
            />
          ))}
        </RowGroup>
        {sessions.length > shown && (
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
