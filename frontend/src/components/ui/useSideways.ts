import { useWindowDimensions } from 'react-native';

const TALLEST_SIDEWAYS = 520;

/** Whether this is a phone on its side. A desktop window is wide too, but the app stays a column there. */
export function useSideways(): boolean {
  const { width, height } = useWindowDimensions();
  return width > height && height <= TALLEST_SIDEWAYS;
}
