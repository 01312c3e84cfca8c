import type { Path } from 'react-native-svg';

/** react-native-svg's web shapes take their attributes under `style`. */
export function redraw(path: Path | null, d: string): void {
  path?.setNativeProps({ style: { d } });
}
