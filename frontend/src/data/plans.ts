import { continues, type Plan, type PlanChoices } from '@ows/core/plans/plan';
import { RECORD_KINDS } from '@ows/core/records/kinds';
import { Collection } from './collection';
import { newId } from './ids';

/** The newest is the athlete's plan. Two devices that each made one leave an older one here too. */
export const plans = new Collection({ name: 'plans', scope: 'athlete', ...RECORD_KINDS.plans });

async function removeAllBut(id?: string): Promise<void> {
  // Oldest first, so that a failure never brings an old plan back.
  for (const other of (await plans.ids()).sort()) if (other !== id) await plans.remove(other);
}

export async function savePlan(current: Plan | null, choices: PlanChoices): Promise<void> {
  if (current && continues(current, choices)) return plans.put({ ...current, ...choices });
  const id = newId();
  await plans.put({ ...choices, id, createdAt: new Date().toISOString() });
  await removeAllBut(id);
}

export const endPlan = (): Promise<void> => removeAllBut();
