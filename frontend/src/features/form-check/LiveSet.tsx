import { lazy, Suspense, type ReactElement } from 'react';
import { Loading } from '@/components/ui/States';
import type { LiveSetProps } from './types';

const SetFlow = lazy(async () => {
  // No request may follow the camera's opening, so the figure that the rest sheet draws is fetched first.
  const [flow] = await Promise.all([
    import('./SetFlow'),
    import('@/components/figure/Drawing').catch(() => null),
  ]);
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
