/** react-native-svg's web shapes take their attributes under `style`. */
export function redraw(path: { setNativeProps(props: object): void } | null, d: string): void {
  path?.setNativeProps({ style: { d } });
}
