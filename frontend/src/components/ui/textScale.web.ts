import { StyleSheet, type StyleProp, type TextStyle } from 'react-native';

const USUAL_FONT_PX = 16;
// react-native-web writes sizes in pixels, which ignore the browser's font size setting.
const SCALE = Math.max(1, parseFloat(getComputedStyle(document.documentElement).fontSize) / USUAL_FONT_PX);

export function useTextScale(): number {
  return SCALE;
}

export function scaledText(style: StyleProp<TextStyle>, atMost: number): StyleProp<TextStyle> {
  const scale = Math.min(SCALE, atMost);
  if (scale === 1) return style;
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [style, { fontSize: fontSize && fontSize * scale, lineHeight: lineHeight && lineHeight * scale }];
}
