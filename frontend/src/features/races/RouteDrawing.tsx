import { fitToBox } from '@ows/core/races/route';
import type { LatLon } from '@ows/core/stations/geo';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Svg, { Circle, G, Polyline, Text as SvgText } from 'react-native-svg';
import { Card } from '@/components/ui/Card';
import { colors, fonts } from '@/theme';

const BOX = { width: 340, height: 180, margin: 24 };
const MAX_POINTS = 600;

interface Props {
  stops: readonly LatLon[];
  route?: readonly LatLon[];
  /** Where the athlete is, during a race. */
  position?: LatLon | null;
  /** The index of the stop to mark. */
  next?: number;
}

/** The stops, numbered, with the way that was run, or else with straight dashes between them. North is up. */
export function RouteDrawing({ stops, route, position, next = 0 }: Props): ReactElement {
  const { t } = useTranslation('races');
  const wasRun = route !== undefined && route.length > 1;
  const { line, pins, here } = useMemo(() => {
    const stride = Math.ceil((route?.length ?? 0) / MAX_POINTS);
    const path = wasRun ? route.filter((_, index) => index % stride === 0) : stops;
    const place = fitToBox([...stops, ...path, ...(position ? [position] : [])], BOX);
    const numbered = stops.map((stop, index) => ({ ...place(stop), number: index + 1 }));
    return {
      line: path.map(place).map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`),
      // Drawn so that a station visited twice shows its next number.
      pins: [...numbered.slice(0, next), ...numbered.slice(next).reverse()],
      here: position && place(position),
    };
  }, [stops, route, wasRun, position, next]);

  return (
    <Card testID="route" role="img" aria-label={t('routeLabel', { count: stops.length })} style={styles.card}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${BOX.width} ${BOX.height}`}>
        <Polyline
          points={line.join(' ')}
          fill="none"
          stroke={wasRun ? colors.ember : colors.muted}
          strokeWidth={wasRun ? 3 : 2}
          strokeDasharray={wasRun ? undefined : '2 6'}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
        {pins.map(({ x, y, number }) => (
          <G key={number}>
            <Circle
              cx={x}
              cy={y}
              r={12}
              fill={number === next + 1 ? colors.ember : colors.text}
              stroke={colors.card}
            />
            <SvgText
              x={x}
              y={y + 5.5}
              textAnchor="middle"
              fontFamily={fonts.display}
              fontSize={16}
              fill={colors.onEmber}
            >
              {number}
            </SvgText>
          </G>
        ))}
        {here && (
          <Circle
            testID="route-position"
            cx={here.x}
            cy={here.y}
            r={7}
            fill={colors.info}
            stroke={colors.text}
            strokeWidth={2}
          />
        )}
      </Svg>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0, aspectRatio: BOX.width / BOX.height } });
