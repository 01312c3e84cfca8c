import type { Path } from 'react-native-svg';

/** Changes a path's shape without a render. */
export function redraw(path: Path | null, d: string): void {
  path?.setNativeProps({ d });
}
