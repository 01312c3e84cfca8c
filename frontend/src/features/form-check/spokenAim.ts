import type { Units } from '@ows/core/contract/settings';
import { inUnits } from '@ows/core/workouts/weights';
import { t } from 'i18next';
import type { SetPlan } from './types';
import { spokenPlan } from './words';

/** "Pull-up. 5 reps, with 20 kilos". The weight may come from last time, so it is never left unsaid. */
export function spokenAim(plan: Omit<SetPlan, 'mode' | 'workoutId'>, units: Units): string {
  const { weightKg } = plan;
  if (!weightKg) return spokenPlan(plan);
  const weight = t(`player:say.${units}`, { count: inUnits(Math.abs(weightKg), units) });
  return t(weightKg > 0 ? 'player:say.added' : 'player:say.assisted', { aim: spokenPlan(plan), weight });
}
