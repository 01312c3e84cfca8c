import { type Figure, figureOf, type Framing, type Shape } from '@ows/core/body/drawing/figure';
import { motionOf } from '@ows/core/body/motions';
import { exerciseOf, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { memo, type ReactElement, useEffect, useMemo, useRef, useState } from 'react';
import Svg, { Path } from 'react-native-svg';
import type { FigureProps } from './ExerciseFigure';
import { FIGURE_COLORS } from './palette';
import { useReducedMotion } from '@/components/ui/useReducedMotion';

const FRAME_MS = 1000 / 30;

export const ShapePath = memo(function ShapePath({ path, tone, width }: Shape): ReactElement {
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
    <Svg testID="figure" viewBox={viewBox} width="100%" height="100%">
      {shapes.map((shape, index) => (shape.path ? <ShapePath key={index} {...shape} /> : null))}
    </Svg>
  );
}

function figureFor({ exerciseId, variant }: Movement, framing: Framing): Figure {
  return figureOf(motionOf(exerciseId, variant), exerciseOf(exerciseId).muscles, framing);
}

const stills = new Map<string, ReactElement>();

function stillOf(movement: Movement, framing: Framing): ReactElement {
  const key = `${keyOf(movement)} ${framing}`;
  let still = stills.get(key);
  if (!still) {
    const { viewBox, shapesAt, stillCycle } = figureFor(movement, framing);
    still = <Picture viewBox={viewBox} shapes={shapesAt(stillCycle)} />;
    stills.set(key, still);
  }
  return still;
}

/** How many frames have been played, counting on only while `running`. */
function useFrameCount(running: boolean): number {
  const [frame, setFrame] = useState(0);
  const playedMs = useRef(0);
  useEffect(() => {
    if (!running) return;
    let beforeMs: number | undefined;
    let request = requestAnimationFrame(function tick(nowMs) {
      playedMs.current += nowMs - (beforeMs ?? nowMs);
      beforeMs = nowMs;
      setFrame(Math.floor(playedMs.current / FRAME_MS));
      request = requestAnimationFrame(tick);
    });
    return () => cancelAnimationFrame(request);
  }, [running]);
  return frame;
}

// Memoised, so that a countdown ticking in the parent draws nothing twice.
const Loop = memo(function Loop({
  exerciseId,
  variant,
  paused,
}: Movement & { paused: boolean }): ReactElement {
  const reducedMotion = useReducedMotion();
  const frame = useFrameCount(!paused && !reducedMotion);
  const figure = useMemo(() => figureFor({ exerciseId, variant }, 'loop'), [exerciseId, variant]);
  const cycle = figure.stillCycle + (frame * FRAME_MS) / 1000 / figure.seconds;
  const shapes = useMemo(() => figure.shapesAt(cycle), [figure, cycle]);
  return <Picture viewBox={figure.viewBox} shapes={shapes} />;
});

export function Drawing({
  exerciseId,
  variant = 'standard',
  animated,
  paused = false,
  close,
}: FigureProps): ReactElement {
  if (animated) return <Loop exerciseId={exerciseId} variant={variant} paused={paused} />;
  return stillOf({ exerciseId, variant }, close ? 'close' : 'still');
}
