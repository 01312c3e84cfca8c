import { keyOf } from '@ows/core/exercises/catalogue';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Grid, Section } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { formatDay, formatWeight } from '@/data/format';
import { stationVisits } from '@/data/history/queries';
import { useHistory } from '@/data/history/useHistory';
import { useSettings } from '@/data/settings';
import { MovementRow } from '@/features/train/MovementRow';
import { formatAmount } from '@/data/exerciseNames';

export function VisitsSection({ stationId }: { stationId: string }): ReactElement {
  const { t } = useTranslation('stations');
  const units = useSettings((settings) => settings.units);
  const { data, status, reload } = useHistory(stationVisits, stationId);
  const { days: visits = 0, last: latest = null, records: bests = [] } = data ?? {};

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
            value={formatDay(latest.startedAt, latest.utcOffsetMinutes)}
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
                day: formatDay(best.at, best.utcOffsetMinutes),
              })}
            />
          ))}
        </RowGroup>
      )}
    </Section>
  );
}
