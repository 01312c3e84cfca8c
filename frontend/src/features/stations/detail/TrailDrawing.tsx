import type { Station } from '@ows/core/contract/station';
import { fitToBox } from '@ows/core/races/route';
import type { ReactElement } from 'react';
import Svg, { Circle, Polyline, Text as SvgText } from 'react-native-svg';
import { colors, fonts } from '@/theme';

const BOX = { width: 340, height: 200, margin: 22 };

/** The shape of a trail, north up, with one stop picked out. The trail's section says the same in words. */
export function TrailDrawing({ stops, here }: { stops: readonly Station[]; here: Station }): ReactElement {
  const place = fitToBox(stops, BOX);
  const points = stops.map(place);
  const { x, y } = place(here);
  return (
    <Svg
      testID="trail-drawing"
      aria-hidden
      width="100%"
      height="100%"
      viewBox={`0 0 ${BOX.width} ${BOX.height}`}
    >
      <Polyline
        points={points.map((point) => `${point.x},${point.y}`).join(' ')}
        fill="none"
        stroke={colors.emberLight}
        strokeWidth={2.5}
        strokeLinejoin="round"
      />
      {points.map((point, index) => (
        <Circle key={index} cx={point.x} cy={point.y} r={4.5} fill={colors.text} stroke={colors.page} />
      ))}
      <Circle cx={x} cy={y} r={15} fill={colors.ember} stroke={colors.text} strokeWidth={2} />
      <SvgText
        x={x}
        y={y + 7}
        textAnchor="middle"
        fontFamily={fonts.display}
        fontSize={20}
        fill={colors.text}
      >
        {here.trail?.stop}
      </SvgText>
    </Svg>
  );
}
