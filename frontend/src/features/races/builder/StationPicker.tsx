import type { RunStop } from '@ows/core/contract/race';
import type { Station } from '@ows/core/contract/station';
import { workingEquipment } from '@ows/core/stations/equipment';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { pinSpot } from '@/data/stations/pinning';
import { useKnownPosition } from '@/data/stations/position';
import { useNearbyStations } from '@/data/stations/useNearbyStations';

const EQUIPMENT_SHOWN = 3;

interface Props {
  /** The stop before this one, from which stations are measured. */
  after: RunStop | undefined;
  onPick: (station: Station) => void;
  onClose: () => void;
}

export function StationPicker({ after, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation(['races', 'equipment', 'map']);
  const units = useSettings((settings) => settings.units);
  const [query, setQuery] = useState('');
  const { stations, from, status, reload } = useNearbyStations({ near: after, query });
  const isLocated = useKnownPosition() !== null;
  const choices = stations.filter(({ station }) => station.id !== after?.stationId);

  function pin(): void {
    onClose();
    pinSpot(from, onPick);
  }

  return (
    <Sheet
      testID="station-picker"
      title={t('builder.pickStation')}
      onClose={onClose}
      footer={<Button testID="pin-spot" kind="quiet" icon="pin" label={t('builder.pinSpot')} onPress={pin} />}
    >
      <SearchField
        testID="station-search"
        placeholder={t('builder.searchStations')}
        value={query}
        onChangeText={setQuery}
      />
      {status === 'loading' && <Loading />}
      {status === 'failed' && <Failed onRetry={reload} />}
      {status === 'ready' && choices.length === 0 && (
        <Empty icon="location" title={t('builder.noStations')} message={t('builder.noStationsHint')} />
      )}
      {status !== 'loading' && choices.length > 0 && (
        <RowGroup>
          {choices.map(({ station, distanceM }) => {
            const away = t(after ? 'builder.fromLastStop' : isLocated ? 'map:fromYou' : 'map:fromCentre', {
              distance: formatDistance(distanceM, units),
            });
            const pieces = workingEquipment(station)
              .slice(0, EQUIPMENT_SHOWN)
              .map((piece) => t(`equipment:${piece}`));
            return (
              <ListRow
                key={station.id}
                testID={`pick-${station.id}`}
                title={station.name}
                detail={[away, ...pieces].join(' · ')}
                onPress={() => onPick(station)}
              />
            );
          })}
        </RowGroup>
      )}
    </Sheet>
  );
}
