import { create } from 'qrcode';
import { type ReactElement, useMemo } from 'react';
import Svg, { Path, Rect } from 'react-native-svg';
import { colors } from '@/theme';

/** Scanners need dark on light, with a clear margin of four modules. */
const MARGIN = 4;

function outlineOf(text: string): { side: number; path: string } {
  const { size, data } = create(text).modules;
  const squares = Array.from(data, (dark, index) =>
    dark ? `M${MARGIN + (index % size)} ${MARGIN + Math.floor(index / size)}h1v1h-1z` : '',
  );
  return { side: size + 2 * MARGIN, path: squares.join('') };
}

/** Fills its parent. */
export default function QrCode({ text }: { text: string }): ReactElement {
  const { side, path } = useMemo(() => outlineOf(text), [text]);
  return (
    <Svg width="100%" height="100%" viewBox={`0 0 ${side} ${side}`} testID="qr-code">
      <Rect width={side} height={side} fill={colors.text} />
      <Path d={path} fill={colors.page} />
    </Svg>
  );
}
