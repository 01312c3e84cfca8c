import type { Station } from '@ows/core/contract/station';
import { cameraInside } from '@ows/core/stations/clusters';
import type { EquipmentId } from '@ows/core/stations/equipment';
import { distanceM, type LatLon } from '@ows/core/stations/geo';
import { sampleAnchorNear, sampleParkMiddle } from '@ows/core/stations/sampleAnchor';
import { cameraOver, isOnScreen, MAX_ZOOM, toScreen, type Size } from '@ows/core/stations/viewport';
import { router } from 'expo-router';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';
import { Button, IconButton } from '@/components/ui/Button';
import { Chip, ChipRow, Tag } from '@/components/ui/Chip';
import { Column, Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { TabScreen } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { SearchField } from '@/components/ui/TextField';
import { useTextScale } from '@/components/ui/textScale';
import { reportSave } from '@/components/ui/toast';
import { useSideways } from '@/components/ui/useSideways';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { usePosition } from '@/data/stations/position';
import { moveSampleParkNear } from '@/data/stations/records';
import { useStationIndex } from '@/data/stations/useStationIndex';
import { colors, space } from '@/theme';
import { FilterSheet } from './FilterSheet';
import { locateOrExplain } from './locateOrExplain';
import { MapView } from './MapView';
import { EmptyArea, LocationHint } from './Offers';
import { PinSheet } from './PinSheet';
import { pinsFor } from './pins';
import { PlaceResults, usePlaceSearch } from './PlaceResults';
import { StationList } from './StationList';
import { GROUND_SCALE, useMapCamera } from './useMapCamera';
import { useStationFetch } from './useStationFetch';
import { useVisibleStations } from './useVisibleStations';

const UNMEASURED: Size = { width: 0, height: 0 };

export function MapScreen(): ReactElement {
  const { t } = useTranslation(['map', 'common', 'equipment']);
  const sideways = useSideways();
  const textScale = useTextScale();
  const units = useSettings((settings) => settings.units);
  const known = useStationIndex();
  const { access, position } = usePosition();
  const { camera, loading: findingCamera, setCamera } = useMapCamera(position, known.samplePark);
  const [size, setSize] = useState(UNMEASURED);
  const [filter, setFilter] = useState<EquipmentId[]>([]);
  const [isFiltering, setFiltering] = useState(false);
  const [selected, setSelected] = useState<Station | null>(null);
  const [query, setQuery] = useState('');
  const search = usePlaceSearch(query);

  const loading = known.status === 'loading' || access === 'unknown' || findingCamera;
  const view = useMemo(() => ({ ...camera, ...(loading ? UNMEASURED : size) }), [camera, size, loading]);
  const { clusters, countInView, nearest } = useVisibleStations(known.layers, filter, view);
  const pins = useMemo(() => pinsFor(clusters, position, selected?.id), [clusters, position, selected]);
  const fetching = useStationFetch(view);

  const distanceTo = (station: LatLon): string =>
    formatDistance(distanceM(position ?? camera.centre, station), units);
  const listed = nearest.map(({ station }) => ({ station, distance: distanceTo(station) }));
  const showsSamples =
    !loading && known.samplePark && isOnScreen(view, toScreen(view, known.samplePark), view.width / 2);
  const closest = nearest[0]?.station;
  // The station may have been edited or deleted since its pin was tapped.
  const { find } = known;
  const opened = useMemo(() => selected && find(selected.id), [selected, find]);

  function goTo(place: LatLon, groundPerPxM: number): void {
    setCamera(cameraOver(place, groundPerPxM));
    setSelected(null);
    setQuery('');
    Keyboard.dismiss();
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
      <Row style={styles.search}>
        <Column grow>
          <SearchField
            testID="place-search"
            placeholder={t('search.placeholder')}
            value={query}
            onChangeText={setQuery}
            onSubmitEditing={() => search.places[0] && goTo(search.places[0], GROUND_SCALE.town)}
          />
        </Column>
        <IconButton
          solid
          testID="map-filter"
          icon="options"
          color={filter.length > 0 ? 'emberLight' : 'text'}
          label={t('filter.title')}
          onPress={() => setFiltering(true)}
        />
      </Row>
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
              distance={position ? distanceTo(opened) : t('fromCentre', { distance: distanceTo(opened) })}
              onClose={() => setSelected(null)}
            />
          ) : (
            <StationList stations={listed}>
              {filter.length > 0 && (
                <ChipRow>
                  {filter.map((piece) => (
                    <Chip
                      key={piece}
                      testID={`filtered-${piece}`}
                      selected
                      icon="close"
                      label={t(`equipment:${piece}`)}
                      onPress={() => setFilter(filter.filter((other) => other !== piece))}
                    />
                  ))}
                </ChipRow>
              )}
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
              {countInView === 0 && view.width > 0 && (
                <EmptyArea
                  isFiltered={filter.length > 0}
                  nearest={closest ? formatDistance(distanceM(camera.centre, closest), units) : null}
                  onNearest={() => {
                    if (!closest) return;
                    goTo(closest, GROUND_SCALE.park);
                    setSelected(closest);
                  }}
                  onAdd={() => addStation(camera.centre)}
                  onClearFilter={() => setFilter([])}
                  onSamplePark={known.samplePark ? () => void bringSamplePark() : undefined}
                />
              )}
              {access !== 'granted' && <LocationHint access={access} onAsk={() => void recentre()} />}
              {listed.length > 0 && (
                <Row>
                  <Text
                    variant="label"
                    color="muted"
                    role="heading"
                    aria-level={2}
                    testID="station-count"
                    style={styles.body}
                  >
                    {countInView > 0 ? t('inView', { count: countInView }) : t('further')}
                  </Text>
                  <Text variant="caption" color="muted">
                    {t(position ? 'measured.fromYou' : 'measured.fromCentre')}
                  </Text>
                </Row>
              )}
            </StationList>
          )}
        </View>
        {query.trim() !== '' && (
          <PlaceResults {...search} onChoose={(place) => goTo(place, GROUND_SCALE.town)} />
        )}
      </View>
      {isFiltering && (
        <FilterSheet
          value={filter}
          onChange={setFilter}
          count={countInView}
          onClose={() => setFiltering(false)}
        />
      )}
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
