import { listRunsAtStation } from '@ows/core/contract/api/races';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/queries';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { runs } from '@/data/races';
import { useRecords } from '@/data/useRecords';
import { RunRows } from './RunRows';
import { distinctRuns } from './useRuns';

interface Props {
  stationId: string;
  /** A private spot's id stays on the device. */
  isPrivate?: boolean;
}

export function RunsAtStation({ stationId, isPrivate = false }: Props): ReactElement {
  const { t } = useTranslation('races');
  const { records, status } = useRecords(runs);
  const shared = useApiQuery(
    listRunsAtStation,
    { params: { id: stationId }, query: {} },
    { enabled: !isPrivate },
  );
  const passing = distinctRuns(
    records.filter((run) => !run.withdrawn && run.stops.some((stop) => stop.stationId === stationId)),
    shared.data?.items,
  );
  const note = status === 'loading' || shared.isLoading ? 'loading' : shared.isError ? 'failed' : 'none';
  return (
    <Section title={t('atStation.title')}>
      {passing.length > 0 && <RunRows runs={passing} />}
      {(passing.length === 0 || note === 'failed') && (
        <Text variant="small" color="muted" testID="runs-at-station-note">
          {t(`atStation.${note}`)}
        </Text>
      )}
      <Button
        testID="build-run-here"
        kind="secondary"
        icon="flag"
        label={t('atStation.build')}
        onPress={() => router.push({ pathname: '/run/build', params: { station: stationId } })}
      />
    </Section>
  );
}
