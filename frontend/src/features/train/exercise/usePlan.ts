import { keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { type Advice, adviceFor, nextSetOf, type SetAim } from '@ows/core/workouts/progression';
import type { TrainingLog } from '@ows/core/workouts/standing';
import { useState } from 'react';
import { useSettings } from '@/data/settings';
import { aimOf, useChoices } from '../choices';

/** One source for the advice, the fields and the Start button, so that they cannot disagree. */
export interface Plan {
  /** The movement that Start begins: the page's own, unless the advice is to step down or up. */
  readonly movement: Movement;
  readonly aim: SetAim;
  readonly advice: Advice;
  /** The athlete has set something else than was advised. */
  readonly isChanged: boolean;
  /** Turns down the advice to do another movement. */
  readonly stay: () => void;
}

export function usePlan(log: TrainingLog, page: Movement): Plan {
  const units = useSettings((settings) => settings.units);
  const choices = useChoices();
  const [stayingOn, setStayingOn] = useState<{ key: string; log: TrainingLog }>();
  const advised = adviceFor(log, page, units);
  const stays = stayingOn?.key === keyOf(page) && stayingOn.log === log;
  const advice = stays ? { ...page, ...nextSetOf(log, page, units), missing: advised.missing } : advised;
  const aim = aimOf(log, advice, choices, units);
  return {
    movement: { exerciseId: advice.exerciseId, variant: advice.variant },
    aim,
    advice,
    isChanged: aim.target !== advice.target || aim.weightKg !== advice.weightKg,
    stay: () => setStayingOn({ key: keyOf(page), log }),
  };
}
