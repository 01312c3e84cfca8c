import { clustersIn } from '@ows/core/stations/clusters';
import type { LatLon } from '@ows/core/stations/geo';
import { nearestStations } from '@ows/core/stations/nearest';
import { cameraOver, type Camera } from '@ows/core/stations/viewport';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Icon } from '@/components/ui/Icon';
import { DetailScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { formatDistance } from '@/data/format';
import { useSettings } from '@/data/settings';
import { locateOrExplain } from '../map/locateOrExplain';
import { MapView } from '../map/MapView';
import { pinsFor } from '../map/pins';
import { GROUND_SCALE } from '../map/useMapCamera';
import { OVERDRAW_PX } from '../map/useMapSlide';
import { useStationFetch } from '../map/useStationFetch';
import { usePosition } from '@/data/stations/position';
import { useStationIndex } from '@/data/stations/useStationIndex';
import { coordinatesOf } from '../words';

/** Closer than this to another station, the pin is probably a second entry for it. */
const SAME_SITE_M = 50;
const PIN_PX = 48;

interface Props {
  stationId: string;
  start: LatLon;
  /** Until the map is moved, the pin goes with the athlete, whose fix may come late. */
  followsAthlete: boolean;
  onPlace: (position: LatLon) => void;
  onBack: () => void;
}

/** The pin stays in the middle and the map moves under it, so a finger never hides the spot. */
export function PinPlacer({ stationId, start, followsAthlete, onPlace, onBack }: Props): ReactElement {
  const { t } = useTranslation('stations');
  const units = useSettings((settings) => settings.units);
  const { layers } = useStationIndex();
  const { position } = usePosition();
  const [size, setSize] = useState({ width: 0, height: 0 });
  const [chosen, setCamera] = useState<Camera | null>(null);
  const { lat, lon } = (followsAthlete && position) || start;
  const view = useMemo(
    () => ({ ...(chosen ?? cameraOver({ lat, lon }, GROUND_SCALE.spot)), ...size }),
    [chosen, lat, lon, size],
  );
  useStationFetch(view);

  const others = clustersIn(layers, view, OVERDRAW_PX).filter(({ key }) => key !== stationId);
  const twin = nearestStations(layers, view.centre, 2).find(
    ({ station, distanceM }) =>
      station.id !== stationId && station.origin !== 'sample' && distanceM < SAME_SITE_M,
  );

  async function recentre(): Promise<void> {
    const found = await locateOrExplain();
    if (found) setCamera(cameraOver(found, GROUND_SCALE.spot));
  }

  const footer = (
    <>
      <Text variant="small" color={twin ? 'caution' : 'textSoft'} center testID="pin-hint">
        {twin
          ? t('form.twin', { name: twin.station.name, distance: formatDistance(twin.distanceM, units) })
          : t('form.dragMap')}
      </Text>
      <Text variant="caption" color="muted" center testID="pin-position">
        {coordinatesOf(view.centre)}
      </Text>
      <Button testID="place-pin" label={t('form.placePin')} onPress={() => onPlace(view.centre)} />
    </>
  );
  return (
    <DetailScreen testID="pin-placer" title={t('form.where')} scroll={false} onBack={onBack} footer={footer}>
      <MapView
        style={styles.map}
        view={view}
        pins={pinsFor(others, position)}
        onSize={setSize}
        onCamera={setCamera}
        onPin={() => undefined}
        onGround={() => undefined}
        onRecentre={() => void recentre()}
      >
        <View style={styles.pin}>
          <Icon name="location" size={PIN_PX} color="ember" />
        </View>
      </MapView>
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  map: { flex: 1 },
  pin: {
    position: 'absolute',
    left: '50%',
    bottom: '50%',
    marginLeft: -PIN_PX / 2,
    marginBottom: -3,
    pointerEvents: 'none',
  },
});
