import { RECORD_KINDS } from '@ows/core/records/kinds';
import { Collection } from './collection';

/** The newest is the athlete's plan. Two devices that each made one leave an older one here too. */
export const plans = new Collection({ name: 'plans', scope: 'athlete', ...RECORD_KINDS.plans });

export async function removePlansBut(id?: string): Promise<void> {
  // Oldest first, so that a failure never brings an old plan back.
  for (const other of (await plans.ids()).sort()) if (other !== id) await plans.remove(other);
}

export const endPlan = (): Promise<void> => removePlansBut();
