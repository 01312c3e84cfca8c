import { lazy, Suspense, type ReactElement } from 'react';
import { Loading } from '@/components/ui/States';
import type { LiveSetProps } from './types';

// Lazy because three routes use it, and what routes share loads with the web app's first screen.
const SetFlow = lazy(async () => {
  // No request may follow the camera's opening, so the code of what comes after a set is fetched first.
  const later = [import('@/components/figure/Drawing'), import('../../../app/summary/[workoutId]')];
  const [flow] = await Promise.all([import('./SetFlow'), Promise.allSettled(later)]);
  return flow;
});

/** One set, by camera or by hand, filling the screen. Its plan is read once: give the next set a new key. */
export function LiveSet(props: LiveSetProps): ReactElement {
  return (
    <Suspense fallback={<Loading />}>
      <SetFlow {...props} />
    </Suspense>
  );
}
