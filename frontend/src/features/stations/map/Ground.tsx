import { LAND_MAX_ZOOM, LAND_SIDE, landIn, type Land } from '@ows/core/stations/land';
import type { MapPin } from '@ows/core/stations/mapMessages';
import { worldBox, worldPx, type Viewport } from '@ows/core/stations/viewport';
import { useQuery } from '@tanstack/react-query';
import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { useSettings } from '@/data/settings';
import { BUNDLED } from '@/data/stations/useStationIndex';
import { readLandJson } from '@/platform/map/mapFiles';
import { colors } from '@/theme';
import { rangeRings } from './rangeRings';
import { OVERDRAW_PX } from './useMapSlide';

export const GROUND = { land: '#1B1F1D', sea: '#0B1218', line: '#242A27', strongLine: '#343C38' } as const;

/** Lines that are fixed to the ground, `cells` of them to a map tile, so that a drag always shows. */
function gridPath(view: Viewport, cells: number): string {
  const { left, top } = worldBox(view);
  const scale = worldPx(view.zoom);
  const step = scale / 2 ** Math.floor(view.zoom) / cells;
  const across = (start: number, length: number): number[] => {
    const first = -((start * scale - OVERDRAW_PX) % step) - OVERDRAW_PX;
    return Array.from(
      { length: Math.ceil((length + 2 * OVERDRAW_PX) / step) + 1 },
      (_, line) => first + line * step,
    );
  };
  return [
    ...across(left, view.width).map((x) => `M${x.toFixed(1)} ${-OVERDRAW_PX}V${view.height + OVERDRAW_PX}`),
    ...across(top, view.height).map((y) => `M${-OVERDRAW_PX} ${y.toFixed(1)}H${view.width + OVERDRAW_PX}`),
  ].join('');
}

function Coasts({ land, view }: { land: Land; view: Viewport }): ReactElement {
  const { left, top } = worldBox(view);
  const px = worldPx(view.zoom);
  return (
    <G fill={GROUND.land} stroke={GROUND.strongLine} strokeWidth={LAND_SIDE / px} strokeLinejoin="round">
      {landIn(land, view, OVERDRAW_PX).map(({ copy, d }) => (
        <Path
          key={copy}
          d={d}
          transform={`translate(${(copy - left) * px} ${-top * px}) scale(${px / LAND_SIDE})`}
        />
      ))}
    </G>
  );
}

/** What lies under the pins: coasts and borders from afar, a grid and range rings from close by. */
export const Ground = memo(function Ground({
  view,
  pins,
}: {
  view: Viewport;
  pins: readonly MapPin[];
}): ReactElement {
  const units = useSettings((settings) => settings.units);
  const isFar = view.zoom < LAND_MAX_ZOOM;
  const { data: land } = useQuery({
    queryKey: ['bundled', 'land'],
    queryFn: async () => JSON.parse(await readLandJson()) as Land,
    enabled: isFar,
    ...BUNDLED,
  });
  const area = {
    x: -OVERDRAW_PX,
    y: -OVERDRAW_PX,
    width: view.width + 2 * OVERDRAW_PX,
    height: view.height + 2 * OVERDRAW_PX,
  };
  return (
    <View aria-hidden style={styles.ground}>
      <Svg
        width={area.width}
        height={area.height}
        viewBox={`${area.x} ${area.y} ${area.width} ${area.height}`}
      >
        {isFar && land ? (
          <G testID="map-coasts">
            <Rect {...area} fill={GROUND.sea} />
            <Coasts land={land} view={view} />
          </G>
        ) : (
          <G>
            <Path d={gridPath(view, 8)} stroke={GROUND.line} />
            <Path d={gridPath(view, 2)} stroke={GROUND.strongLine} strokeOpacity={0.6} />
          </G>
        )}
        {rangeRings(view, pins, units).map(({ x, y, radius, name }) => (
          <Circle
            key={name}
            cx={x}
            cy={y}
            r={radius}
            fill={colors.info}
            fillOpacity={0.025}
            stroke={colors.info}
            strokeOpacity={0.3}
          />
        ))}
      </Svg>
    </View>
  );
});

const styles = StyleSheet.create({
  ground: { position: 'absolute', left: -OVERDRAW_PX, top: -OVERDRAW_PX, pointerEvents: 'none' },
});
