import type { Station } from '@ows/core/contract/station';
import { workingEquipment } from '@ows/core/stations/equipment';
import { foldText } from '@ows/core/stations/placesText';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { useSavedStations } from '@/data/stations/saved';
import { useNearbyStations } from '@/data/stations/useNearbyStations';

interface Props {
  onPick: (station: Station) => void;
  onClose: () => void;
  /** Rows for places that are no station. */
  children?: ReactNode;
}

/** Saved stations, then the nearest. */
export function PlaceSheet({ onPick, onClose, children }: Props): ReactElement {
  const { t } = useTranslation(['plans', 'equipment']);
  const [query, setQuery] = useState('');
  const nearby = useNearbyStations({ query, limit: 15 });
  const saved = useSavedStations().filter(({ name }) => foldText(name).includes(foldText(query)));
  const others = nearby.stations
    .map(({ station }) => station)
    .filter(({ id }) => !saved.some((kept) => kept.id === id));
  const stations = [...saved, ...others];
  const piecesAt = (station: Station): string =>
    workingEquipment(station)
      .map((piece) => t(`equipment:${piece}`))
      .join(', ') || t('place.unlisted');
  return (
    <Sheet testID="place-sheet" title={t('place.title')} onClose={onClose}>
      {children}
      <SearchField
        testID="place-search"
        placeholder={t('place.search')}
        value={query}
        onChangeText={setQuery}
      />
      {stations.length > 0 ? (
        <RowGroup>
          {stations.map((station) => (
            <ListRow
              key={station.id}
              testID={`place-${station.id}`}
              icon={saved.includes(station) ? 'bookmark' : 'location'}
              title={station.name}
              detail={piecesAt(station)}
              onPress={() => onPick(station)}
            />
          ))}
        </RowGroup>
      ) : nearby.status === 'ready' ? (
        <Empty icon="location" title={t('place.none')} />
      ) : nearby.status === 'failed' ? (
        <Failed onRetry={nearby.reload} />
      ) : (
        <Loading />
      )}
    </Sheet>
  );
}
