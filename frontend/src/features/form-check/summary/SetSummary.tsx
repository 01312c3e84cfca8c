import type { ExerciseSet } from '@ows/core/contract/workout';
import type { ReactElement, ReactNode } from 'react';
import { SetDetails } from './SetDetails';
import { SetFocus } from './SetFocus';
import { SetHero } from './SetHero';

interface Props {
  set: ExerciseSet;
  caption: string;
  /** Shown under the count. */
  children?: ReactNode;
}

/** All that is shown of one set, saved or not. */
export function SetSummary({ set, caption, children }: Props): ReactElement {
  return (
    <>
      <SetHero set={set} caption={caption} />
      <SetFocus set={set} />
      {children}
      <SetDetails set={set} />
    </>
  );
}
