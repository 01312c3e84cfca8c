import { clampZoom, MAX_ZOOM, MIN_ZOOM, type Size } from '@ows/core/stations/viewport';
import { useIsFocused } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useCameraOpen } from '@/data/cameraOpen';
import { useConnection } from '@/data/connection';
import { space } from '@/theme';
import { GROUND } from './Ground';
import type { MapProps } from './mapProps';
import { OwnMap } from './OwnMap';
import { YandexMap } from './YandexMap';

interface Props extends MapProps {
  /** Nothing is drawn until the view has this size. */
  onSize: (size: Size) => void;
  onRecentre: () => void;
  style: StyleProp<ViewStyle>;
  children?: ReactNode;
}

/** Yandex's map where it loads and our own otherwise, with the buttons that both share. */
export function MapView({ onSize, onRecentre, style, children, ...map }: Props): ReactElement {
  const { t } = useTranslation('map');
  const online = useConnection((connection) => connection.online);
  const cameraOpen = useCameraOpen();
  const { centre, zoom, width } = map.view;
  // Out of sight a map would go on making requests, and the form check promises none.
  const isShown = useIsFocused() && !cameraOpen && width > 0;
  const zoomBy = (step: number) => () => map.onCamera({ centre, zoom: clampZoom(zoom + step) });
  const ownMap = <OwnMap {...map} />;
  return (
    <View
      testID="map"
      style={[styles.map, style]}
      // A hidden tab measures as nothing in a browser.
      onLayout={({ nativeEvent: { layout } }) =>
        layout.width > 0 && onSize({ width: layout.width, height: layout.height })
      }
    >
      {isShown && (online ? <YandexMap {...map} fallback={ownMap} /> : ownMap)}
      {children}
      <Column gap="sm" style={styles.buttons}>
        <IconButton
          solid
          testID="map-recentre"
          icon="locate"
          color="emberLight"
          label={t('recentre')}
          onPress={onRecentre}
        />
        <IconButton
          solid
          testID="map-zoom-in"
          repeatable
          icon="add"
          label={t('zoomIn')}
          disabled={zoom >= MAX_ZOOM}
          onPress={zoomBy(1)}
        />
        <IconButton
          solid
          testID="map-zoom-out"
          repeatable
          icon="remove"
          label={t('zoomOut')}
          disabled={zoom <= MIN_ZOOM}
          onPress={zoomBy(-1)}
        />
      </Column>
    </View>
  );
}

const styles = StyleSheet.create({
  map: { overflow: 'hidden', backgroundColor: GROUND.land },
  buttons: { position: 'absolute', top: space.md, right: space.md, pointerEvents: 'box-none' },
});
