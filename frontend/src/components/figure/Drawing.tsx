import { type Figure, figureOf, type Shape } from '@ows/core/body/drawing/figure';
import { motionOf } from '@ows/core/body/motions';
import { exerciseOf, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { FigureProps } from './ExerciseFigure';
import { FIGURE_COLORS } from './palette';
import { useReducedMotion } from './useReducedMotion';

const FRAME_MS = 1000 / 30;

const ShapePath = memo(function ShapePath({ path, tone, width }: Shape): ReactElement {
  const color = FIGURE_COLORS[tone];
  return width ? (
    <Path
      d={path}
      fill="none"
      stroke={color}
      strokeWidth={width}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  ) : (
    <Path d={path} fill={color} />
  );
});

function Picture({ viewBox, shapes }: { viewBox: string; shapes: readonly Shape[] }): ReactElement {
  return (
    <Svg testID="figure" viewBox={viewBox} width="100%" height="100%" style={StyleSheet.absoluteFill}>
      {shapes.map((shape, index) => (shape.path ? <ShapePath key={index} {...shape} /> : null))}
    </Svg>
  );
}

function figureFor({ exerciseId, variant }: Movement, framing: 'still' | 'loop'): Figure {
  return figureOf(motionOf(exerciseId, variant), exerciseOf(exerciseId).muscles, framing);
}

const stills = new Map<string, ReactElement>();

function stillOf(movement: Movement): ReactElement {
  let still = stills.get(keyOf(movement));
  if (!still) {
    const { viewBox, shapesAt, stillCycle } = figureFor(movement, 'still');
    still = <Picture viewBox={viewBox} shapes={shapesAt(stillCycle)} />;
    stills.set(keyOf(movement), still);
  }
  return still;
}

function Loop({ exerciseId, variant }: Movement): ReactElement {
  const figure = useMemo(() => figureFor({ exerciseId, variant }, 'loop'), [exerciseId, variant]);
  const [frame, setFrame] = useState(0);

  useEffect(() => {
    let startedMs: number | undefined;
    let request = requestAnimationFrame(function tick(nowMs) {
      startedMs ??= nowMs;
      setFrame(Math.floor((nowMs - startedMs) / FRAME_MS));
      request = requestAnimationFrame(tick);
    });
    return () => cancelAnimationFrame(request);
  }, [figure]);

  const cycle = figure.stillCycle + (frame * FRAME_MS) / 1000 / figure.seconds;
  return <Picture viewBox={figure.viewBox} shapes={figure.shapesAt(cycle)} />;
}

export function Drawing({ exerciseId, variant = 'standard', animated }: FigureProps): ReactElement {
  return animated ? <Moving exerciseId={exerciseId} variant={variant} /> : stillOf({ exerciseId, variant });
}

function Moving(movement: Movement): ReactElement {
  return useReducedMotion() ? stillOf(movement) : <Loop {...movement} />;
}
