import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { colors, fonts, type ColorName } from '@/theme';
import { scaledText } from './textScale';

const variants = StyleSheet.create({
  numeral: { fontFamily: fonts.display, fontSize: 40, fontVariant: ['tabular-nums'] },
  title: { fontFamily: fonts.display, fontSize: 36, lineHeight: 42 },
  heading: { fontFamily: fonts.display, fontSize: 24, lineHeight: 28 },
  strong: { fontFamily: fonts.bold, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: fonts.text, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fonts.text, fontSize: 14, lineHeight: 20 },
  smallStrong: { fontFamily: fonts.bold, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.text, fontSize: 12, lineHeight: 16 },
  label: {
    fontFamily: fonts.bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
});

export type TextVariant = keyof typeof variants;

interface Props extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  center?: boolean;
}

/** Display type is already large, so it grows less than body text with the system's text size. */
const MAX_SCALE: Partial<Record<TextVariant, number>> = { numeral: 1.2, title: 1.3, heading: 1.5 };
export const MAX_BODY_SCALE = 2;

export function Text({
  variant = 'body',
  color = 'text',
  center,
  style,
  maxFontSizeMultiplier,
  ...rest
}: Props): ReactElement {
  const atMost =
    rest.allowFontScaling === false ? 1 : (maxFontSizeMultiplier ?? MAX_SCALE[variant] ?? MAX_BODY_SCALE);
  return (
    <NativeText
      maxFontSizeMultiplier={atMost}
      style={scaledText(
        [variants[variant], { color: colors[color] }, center && { textAlign: 'center' }, style],
        atMost,
      )}
      {...rest}
    />
  );
}
