import { useEffect, useState } from 'react';
import { motionMs } from '@/theme';
import { useReducedMotion } from './useReducedMotion';

/** Rises from 0 to 1 when a screen opens. Multiply a figure by it to count it up. */
export function useCountUp(): number {
  const reducedMotion = useReducedMotion();
  const [share, setShare] = useState(0);
  useEffect(() => {
    const started = performance.now();
    let frame = requestAnimationFrame(function step() {
      const elapsed = Math.min(1, (performance.now() - started) / motionMs.slow);
      setShare(1 - (1 - elapsed) ** 2);
      if (elapsed < 1) frame = requestAnimationFrame(step);
    });
    return () => cancelAnimationFrame(frame);
  }, []);
  return reducedMotion ? 1 : share;
}
