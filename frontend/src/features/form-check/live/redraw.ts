import { Platform } from 'react-native';
import type { Path } from 'react-native-svg';

/** Changes a path's shape without a render. */
export function redraw(path: Path | null, d: string): void {
  // react-native-svg's web shapes take their attributes under `style`.
  path?.setNativeProps((Platform.OS === 'web' ? { style: { d } } : { d }) as { d: string });
}
