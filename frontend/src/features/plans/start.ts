import { labelOf } from '@ows/core/plans/plan';
import type { Slot } from '@ows/core/plans/week';
import { workoutFor } from '@ows/core/plans/workout';
import { t } from 'i18next';
import { playWorkout } from '@/data/playing';
import type { Place } from './place';
import type { PlanState } from './usePlan';
import { workoutName } from './words';

/** Plays the plan's next workout now. */
export function startNext({ plan, standing, next, today }: PlanState, { station, equipment }: Place): void {
  const slot: Slot = { ...next, day: today };
  const title = t('plans:workout.saved', { goal: t(`plans:goal.${plan.goal}`), name: workoutName(slot) });
  playWorkout({
    routine: { id: 'plan', title, level: null, blocks: workoutFor(plan, standing, slot, equipment).blocks },
    stationId: station?.id,
    equipment,
    planDay: { planId: plan.id, day: labelOf(slot) },
  });
}
