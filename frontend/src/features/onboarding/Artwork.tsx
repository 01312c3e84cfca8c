import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect, Text as SvgText } from 'react-native-svg';
import { colors, fonts } from '@/theme';

const line = { fill: 'none', strokeLinecap: 'round', strokeLinejoin: 'round' } as const;
const numeral = { fontFamily: fonts.display, textAnchor: 'middle' } as const;

function Pin({
  x,
  y,
  scale = 1,
  fill = colors.ember,
}: {
  x: number;
  y: number;
  scale?: number;
  fill?: string;
}): ReactElement {
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path d="M0 0C-8-9-22-24-22-40a22 22 0 0 1 44 0C22-24 8-9 0 0z" fill={fill} />
      <Path d="M-9-30v-20M9-30v-20M-13-45h26" {...line} stroke={colors.page} strokeWidth={3.5} />
    </G>
  );
}

const park = (
  <>
    <Circle cx={150} cy={150} r={140} fill={colors.card} />
    <Path
      d="M20 110c70 30 110-20 170 10s60 50 92 44M96 26c-6 80 30 120 4 170s-10 60-6 78M214 36c-20 60 10 120-10 236"
      {...line}
      stroke={colors.border}
      strokeWidth={9}
    />
  </>
);

const SQUAT = [
  [118, 96],
  [84, 178],
  [150, 186],
  [122, 254],
  [148, 258],
] as const;
const STOPS = [
  [62, 200],
  [140, 92],
  [236, 168],
] as const;

const ARTWORK = {
  stations: (
    <>
      {park}
      <Pin x={70} y={128} scale={0.8} fill={colors.muted} />
      <Pin x={228} y={228} scale={0.8} fill={colors.muted} />
      <Pin x={152} y={190} scale={2} />
    </>
  ),
  formCheck: (
    <>
      <Path
        d="M14 54V14h40M246 14h40v40M286 246v40h-40M54 286H14v-40"
        {...line}
        stroke={colors.borderStrong}
        strokeWidth={5}
      />
      <Circle cx={130} cy={62} r={21} fill={colors.textSoft} />
      <Path
        d={`M${SQUAT.join('L')}M118 100l36 14 36-4`}
        {...line}
        stroke={colors.textSoft}
        strokeWidth={15}
      />
      {SQUAT.slice(0, 4).map(([cx, cy]) => (
        <Circle key={cy} cx={cx} cy={cy} r={9} fill={colors.ember} />
      ))}
      <SvgText {...numeral} x={224} y={256} fontSize={120} fill={colors.ember}>
        10
      </SvgText>
    </>
  ),
  races: (
    <>
      {park}
      <Path
        d="M62 200c0-60 20-108 78-108s96 20 96 76c0 70-70 80-104 76"
        {...line}
        stroke={colors.ember}
        strokeWidth={7}
        strokeDasharray="1 14"
      />
      {STOPS.map(([x, y], stop) => (
        <G key={x}>
          <Circle cx={x} cy={y} r={25} fill={colors.ember} />
          <SvgText {...numeral} x={x} y={y + 12} fontSize={34} fill={colors.page}>
            {stop + 1}
          </SvgText>
        </G>
      ))}
      <Path d="M130 246v-62l40 16-40 16" {...line} fill={colors.text} stroke={colors.text} strokeWidth={5} />
    </>
  ),
  location: (
    <>
      {park}
      <Circle cx={150} cy={160} r={64} fill={colors.info} opacity={0.2} />
      <Circle cx={150} cy={160} r={17} fill={colors.info} stroke={colors.text} strokeWidth={5} />
      <Pin x={226} y={112} />
      <Pin x={68} y={218} />
    </>
  ),
  account: (
    <>
      <Circle cx={150} cy={150} r={140} fill={colors.card} />
      {(
        [
          [56, 180, colors.borderStrong],
          [120, 146, colors.ember],
          [184, 198, colors.borderStrong],
        ] as const
      ).map(([x, top, fill]) => (
        <G key={x}>
          <Rect x={x} y={top} width={60} height={232 - top} rx={6} fill={fill} />
          <Circle cx={x + 30} cy={top - 58} r={14} fill={colors.textSoft} />
          <Path d={`M${x + 6} ${top - 8}a24 30 0 0 1 48 0z`} fill={colors.textSoft} />
        </G>
      ))}
    </>
  ),
};

export type ArtworkName = keyof typeof ARTWORK;

export function Artwork({ name }: { name: ArtworkName }): ReactElement {
  return (
    <View style={StyleSheet.absoluteFill}>
      <Svg viewBox="-10 -20 320 340" width="100%" height="100%">
        {ARTWORK[name]}
      </Svg>
    </View>
  );
}
