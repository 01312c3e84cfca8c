import type { ScreenPoint } from '@ows/core/stations/viewport';
import type { View } from 'react-native';

/** Phones have no wheel. */
export function onWheelZoom(_view: View, _zoom: (at: ScreenPoint, step: number) => void): () => void {
  return () => undefined;
}
