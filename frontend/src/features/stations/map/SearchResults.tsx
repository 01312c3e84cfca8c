import { findPlaces } from '@ows/core/contract/api/places';
import type { Station } from '@ows/core/contract/station';
import { searchPlaces, type Place } from '@ows/core/stations/places';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useApiQuery } from '@/api/queries';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { screenStyles } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { useConnection } from '@/data/connection';
import { colors } from '@/theme';
import type { ListedStation } from './StationList';
import { usePlaces } from './usePlaces';
import { useSettled } from './useSettled';

const ASK_AFTER_MS = 250;
/** So that the first stations show above the keyboard too. */
const PLACES_ABOVE_STATIONS = 3;

interface PlaceSearch {
  readonly places: readonly Place[];
  readonly status: 'loading' | 'ready' | 'failed';
  readonly retry: () => void;
}

/** The bundled towns answer at once. For an athlete who is signed in, the server's longer list then takes over. */
export function usePlaceSearch(typed: string): PlaceSearch {
  const query = typed.trim();
  const online = useConnection((connection) => connection.online);
  const bundled = usePlaces(query !== '');
  const asked = useSettled(query, ASK_AFTER_MS);
  const server = useApiQuery(
    findPlaces,
    { query: { q: asked } },
    { enabled: online && asked !== '', staleTime: Infinity },
  );
  const places =
    (asked === query && server.data?.items) || (bundled.data ? searchPlaces(bundled.data, query) : []);
  const loading = bundled.isPending || server.isFetching || asked !== query;
  return {
    places,
    status: loading ? 'loading' : bundled.isError ? 'failed' : 'ready',
    retry: () => void bundled.refetch(),
  };
}

interface Props extends PlaceSearch {
  stations: readonly ListedStation[];
  onPlace: (place: Place) => void;
  onStation: (station: Station) => void;
}

export function SearchResults({ places, stations, status, retry, onPlace, onStation }: Props): ReactElement {
  const { t } = useTranslation('map');
  return (
    <ScrollView
      testID="place-results"
      keyboardShouldPersistTaps="handled"
      style={styles.cover}
      contentContainerStyle={screenStyles.list}
    >
      {places.length + stations.length > 0 ? (
        <RowGroup>
          {places.slice(0, stations.length > 0 ? PLACES_ABOVE_STATIONS : undefined).map((place) => (
            <ListRow
              key={place.id}
              testID="place-result"
              icon="location"
              title={place.name}
              detail={place.area}
              onPress={() => onPlace(place)}
            />
          ))}
          {stations.map(({ station, distance, from }) => (
            <ListRow
              key={station.id}
              testID="station-result"
              icon="barbell"
              title={station.name}
              detail={[station.facts?.town ?? '', `${distance} ${from}`]
                .filter((part) => !station.name.includes(part))
                .join(' · ')}
              onPress={() => onStation(station)}
            />
          ))}
        </RowGroup>
      ) : status === 'loading' ? (
        <Loading />
      ) : status === 'failed' ? (
        <Failed message={t('search.failed')} onRetry={retry} />
      ) : (
        <Empty icon="search" title={t('search.none')} message={t('search.noneHint')} />
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ cover: { position: 'absolute', inset: 0, backgroundColor: colors.page } });
