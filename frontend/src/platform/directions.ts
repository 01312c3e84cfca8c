import type { LatLon } from '@ows/core/stations/geo';
import { Linking, Platform } from 'react-native';

/** Opens the device's own maps app, or Yandex Maps from a browser. The name stays out, so no text can alter the link. */
export async function openDirections({ lat, lon }: LatLon): Promise<void> {
  const point = `${lat.toFixed(6)},${lon.toFixed(6)}`;
  await Linking.openURL(
    Platform.select({
      ios: `maps://?daddr=${point}&dirflg=w`,
      android: `geo:${point}?q=${point}`,
      default: `https://yandex.com/maps/?rtext=~${point}&rtt=pd`,
    }),
  );
}
