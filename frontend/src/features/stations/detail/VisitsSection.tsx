import { keyOf } from '@ows/core/exercises/catalogue';
import { personalRecords } from '@ows/core/workouts/records';
import dayjs from 'dayjs';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { formatDay, formatWeight } from '@/data/format';
import { useSettings } from '@/data/settings';
import { useRecords } from '@/data/useRecords';
import { workouts } from '@/data/workouts';
import { MovementRow } from '@/features/train/MovementRow';
import { formatAmount } from '@/data/exerciseNames';

export function VisitsSection({ stationId }: { stationId: string }): ReactElement {
  const { t } = useTranslation('stations');
  const units = useSettings((settings) => settings.units);
  const { records, status, reload } = useRecords(workouts);
  const here = useMemo(
    () => records.filter((workout) => workout.stationId === stationId),
    [records, stationId],
  );
  const bests = useMemo(() => personalRecords(here), [here]);
  // Two workouts on one day are one visit.
  const visits = new Set(here.map(({ startedAt }) => dayjs(startedAt).startOf('day').valueOf())).size;
  const [latest] = here;

  return (
    <Section title={t('visits.title')}>
      {status === 'loading' && <Loading />}
      {status === 'failed' && <Failed onRetry={reload} />}
      {status === 'ready' && !latest && (
        <Text variant="small" color="muted" testID="no-visits">
          {t('visits.none')}
        </Text>
      )}
      {latest && (
        <Grid>
          <Tile
            testID="visit-count"
            icon="footsteps"
            value={String(visits)}
            label={t('visits.count', { count: visits })}
          />
          <Tile
            testID="last-visit"
            icon="calendar"
            value={formatDay(latest.startedAt)}
            label={t('visits.last')}
          />
        </Grid>
      )}
      {bests.length > 0 && (
        <RowGroup>
          {bests.map((best) => (
            <MovementRow
              key={`${keyOf(best)}@${best.weightKg}`}
              movement={best}
              stationId={stationId}
              detail={t(best.weightKg === 0 ? 'visits.best' : 'visits.bestWithWeight', {
                amount: formatAmount(best.exerciseId, best.amount),
                weight: formatWeight(best.weightKg, units),
                day: formatDay(best.at),
              })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
