import { lazy, Suspense, type ReactElement } from 'react';
import { Loading } from '@/components/ui/States';
import type { LiveSetProps } from './types';

// Three routes use this, and what routes share would otherwise load with the web app's first screen.
const SetFlow = lazy(() => import('./SetFlow'));

/** One set, by camera or by hand, filling the screen. Its plan is read once: give the next set a new key. */
export function LiveSet(props: LiveSetProps): ReactElement {
  return (
    <Suspense fallback={<Loading />}>
      <SetFlow {...props} />
    </Suspense>
  );
}
