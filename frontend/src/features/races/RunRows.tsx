import type { Run } from '@ows/core/contract/race';
import { distanceM, type LatLon } from '@ows/core/stations/geo';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';

/** With `from`, each row also says how far away its first stop is. */
export function RunRows({ runs, from }: { runs: readonly Run[]; from?: LatLon }): ReactElement {
  const { t } = useTranslation('races');
  const units = useSettings((settings) => settings.units);
  return (
    <RowGroup>
      {runs.map(({ id, title, stops, visibility, distanceM: lengthM }) => {
        const facts = [
          from && stops[0]
            ? t('away', { distance: formatDistance(distanceM(from, stops[0]), units) })
            : t(`visibility.${visibility}`),
          t('stops', { count: stops.length }),
          t('straightLine', { distance: formatDistance(lengthM, units) }),
          ...(stops.some((stop) => stop.origin === 'sample') ? [t('sampleStations')] : []),
        ];
        return (
          <ListRow
            key={id}
            testID={`run-${id}`}
            icon={visibility === 'shared' ? 'flag' : 'lock-closed'}
            title={title}
            detail={facts.join(' · ')}
            onPress={() => router.push(`/run/${id}`)}
          />
        );
      })}
    </RowGroup>
  );
}
