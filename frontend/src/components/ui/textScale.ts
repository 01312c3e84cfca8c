import { useWindowDimensions, type StyleProp, type TextStyle } from 'react-native';

/** How much larger than usual the athlete wants text. */
export function useTextScale(): number {
  return useWindowDimensions().fontScale;
}

/** A phone scales text by itself. */
export function scaledText(style: StyleProp<TextStyle>, _atMost: number): StyleProp<TextStyle> {
  return style;
}
