import type { Station } from '@ows/core/contract/station';
import { cameraInside } from '@ows/core/stations/clusters';
import { distanceM, type LatLon } from '@ows/core/stations/geo';
import { layerOf } from '@ows/core/stations/layers';
import { sampleAnchorNear, sampleParkMiddle } from '@ows/core/stations/sampleAnchor';
import { cameraOver, isOnScreen, MAX_ZOOM, toScreen } from '@ows/core/stations/viewport';
import type { Wish } from '@ows/core/stations/wishes';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { TabScreen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { useTextScale } from '@/components/ui/textScale';
import { reportSave } from '@/components/ui/toast';
import { useSideways } from '@/components/ui/useSideways';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { usePosition } from '@/data/stations/position';
import { moveSampleParkNear } from '@/data/stations/records';
import { useSavedStations } from '@/data/stations/saved';
import { useStationIndex } from '@/data/stations/useStationIndex';
import { colors, space } from '@/theme';
import { Filters } from './Filters';
import { locateOrExplain } from './locateOrExplain';
import { MapView } from './MapView';
import { EmptyArea, LocationHint } from './Offers';
import { PinSheet } from './PinSheet';
import { pinsFor } from './pins';
import { SearchResults, usePlaceSearch } from './SearchResults';
import { StationList } from './StationList';
import { useListing } from './useListing';
import { GROUND_SCALE, UNMEASURED, useMapCamera } from './useMapCamera';
import { useNearestFetch, useStationFetch } from './useStationFetch';
import { useStationSearch } from './useStationSearch';
import { useVisibleStations } from './useVisibleStations';

export function MapScreen(): ReactElement {
  const { t } = useTranslation(['map', 'common']);
  const sideways = useSideways();
  const textScale = useTextScale();
  const units = useSettings((settings) => settings.units);
  const known = useStationIndex();
  const { access, position } = usePosition();
  const [size, setSize] = useState(UNMEASURED);
  const {
    camera,
    loading: findingCamera,
    setCamera,
  } = useMapCamera(position, known.samplePark, known.layers, size);
  const [wishes, setWishes] = useState<Wish[]>([]);
  const [wantsSaved, setWantsSaved] = useState(false);
  const saved = useSavedStations();
  const onlySaved = saved.length > 0 ? wantsSaved : null;
  const layers = useMemo(
    () => (onlySaved ? [layerOf(saved.filter(({ status }) => status !== 'removed'))] : known.layers),
    [onlySaved, saved, known.layers],
  );
  const [selected, setSelected] = useState<Station | null>(null);
  const [query, setQuery] = useState('');
  const search = usePlaceSearch(query);

  const loading = known.status === 'loading' || access === 'unknown' || findingCamera;
  const view = useMemo(() => ({ ...camera, ...(loading ? UNMEASURED : size) }), [camera, size, loading]);
  const visible = useVisibleStations(layers, wishes, view, position);
  const { clusters, countInView, origin } = visible;
  const { sections, listed } = useListing(visible, wishes);
  const pins = useMemo(() => pinsFor(clusters, position, selected?.id), [clusters, position, selected]);
  const fetching = useStationFetch(view);
  const [closest] = visible.nearest.full;
  const isEmpty = countInView === 0 && view.width > 0;
  const findingNearest = useNearestFetch({
    from: origin,
    wishes,
    knownM: closest?.distanceM ?? Infinity,
    needed: isEmpty && !onlySaved,
  });

  const showsSamples =
    !loading && known.samplePark && isOnScreen(view, toScreen(view, known.samplePark), view.width / 2);
  // The station may have been edited or deleted since its pin was tapped.
  const { find, named } = known;
  const opened = useMemo(() => selected && find(selected.id), [selected, find]);
  const { found, searching } = useStationSearch(named, query, origin);

  function goTo(place: LatLon, groundPerPxM: number): void {
    setCamera(cameraOver(place, groundPerPxM));
    setSelected(null);
    setQuery('');
    Keyboard.dismiss();
  }

  function show(station: Station): void {
    goTo(station, GROUND_SCALE.park);
    setSelected(station);
  }

  function submitSearch(): void {
    if (search.places[0]) goTo(search.places[0], GROUND_SCALE.town);
    else if (found[0] && !searching) show(found[0].station);
  }

  function clearFilters(): void {
    setWishes([]);
    setWantsSaved(false);
  }

  function tapPin(key: string): void {
    const cluster = clusters.find((candidate) => candidate.key === key);
    if (!cluster) return;
    setSelected(cluster.station);
    // At the closest zoom, centring a cluster puts its stations at the top of the list.
    if (!cluster.station)
      setCamera(view.zoom < MAX_ZOOM ? cameraInside(cluster, view) : cameraOver(cluster, 0));
  }

  async function recentre(): Promise<void> {
    if (position) setCamera(null);
    if ((await locateOrExplain()) && !position) setCamera(null);
  }

  async function bringSamplePark(): Promise<void> {
    if (await reportSave(moveSampleParkNear(camera.centre))) {
      goTo(sampleParkMiddle(sampleAnchorNear(camera.centre)), GROUND_SCALE.park);
    }
  }

  const addStation = ({ lat, lon }: LatLon): void =>
    router.push({ pathname: '/station/new', params: { lat, lon } });

  return (
    <TabScreen
      testID="map-screen"
      title={t('title')}
      scroll={false}
      action={
        <Button
          kind="quiet"
          testID="add-station"
          icon="add-circle"
          aria-label={t('add')}
          label={t(textScale > 1.5 ? 'addShort' : 'add')}
          style={styles.add}
          onPress={() => (access === 'granted' ? router.push('/station/new') : addStation(camera.centre))}
        />
      }
    >
      <Column style={styles.search}>
        <SearchField
          testID="place-search"
          placeholder={t('search.placeholder')}
          value={query}
          onChangeText={setQuery}
          onSubmitEditing={submitSearch}
        />
      </Column>
      <View style={[styles.body, sideways && styles.beside]}>
        <MapView
          style={styles.map}
          view={view}
          pins={pins}
          onSize={setSize}
          onCamera={setCamera}
          onPin={tapPin}
          onGround={() => setSelected(null)}
          onRecentre={() => void recentre()}
        >
          {showsSamples && (
            <View style={styles.sampleTag}>
              <Tag testID="sample-park-tag" icon="flask" color="emberLight" label={t('samplePark')} />
            </View>
          )}
        </MapView>
        <View style={styles.lower}>
          {loading ? (
            <Loading />
          ) : opened ? (
            <PinSheet
              station={opened}
              distance={t(position ? 'fromYou' : 'fromCentre', {
                distance: formatDistance(distanceM(position ?? camera.centre, opened), units),
              })}
              onClose={() => setSelected(null)}
            />
          ) : (
            <StationList sections={sections}>
              <Filters
                wishes={wishes}
                onWishes={setWishes}
                onlySaved={onlySaved}
                onOnlySaved={setWantsSaved}
              />
              {(known.status === 'failed' || fetching.failed) && (
                <Notice testID="stations-failed" kind="caution" message={t('incomplete')}>
                  <Button
                    testID="retry"
                    kind="secondary"
                    label={t('common:retry')}
                    onPress={fetching.failed ? fetching.retry : known.reload}
                  />
                </Notice>
              )}
              {fetching.truncated && <Notice testID="stations-truncated" message={t('truncated')} />}
              {isEmpty && (
                <EmptyArea
                  isFiltered={wishes.length > 0 || onlySaved === true}
                  nearest={closest && !findingNearest ? formatDistance(closest.distanceM, units) : null}
                  onNearest={() => closest && show(closest.station)}
                  onAdd={() => addStation(camera.centre)}
                  onClearFilter={clearFilters}
                  onSamplePark={known.samplePark ? () => void bringSamplePark() : undefined}
                />
              )}
              {access !== 'granted' && <LocationHint access={access} onAsk={() => void recentre()} />}
            </StationList>
          )}
        </View>
        {query.trim() !== '' && (
          <SearchResults
            {...search}
            status={searching ? 'loading' : search.status}
            stations={found.map(listed)}
            onPlace={(place) => goTo(place, GROUND_SCALE.town)}
            onStation={show}
          />
        )}
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.lg, paddingTop: space.xs, paddingBottom: space.md },
  body: { flex: 1 },
  beside: { flexDirection: 'row' },
  map: { flex: 3, borderTopWidth: 1, borderBottomWidth: 1, borderColor: colors.border },
  lower: { flex: 2 },
  add: { paddingHorizontal: space.xs },
  sampleTag: { position: 'absolute', top: space.md, left: space.lg, pointerEvents: 'none' },
});
