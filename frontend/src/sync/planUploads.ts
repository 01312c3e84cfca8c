import { continues, type Plan, type PlanChoices } from '@ows/core/plans/plan';
import { uploadable } from '@ows/core/sync/choice';
import { newId } from '@/data/ids';
import { ownerUserId } from '@/data/owner';
import { plans, removePlansBut } from '@/data/plans';
import { upload } from './choice';
import { openDevice } from './device';

async function hasUploadedPlan(): Promise<boolean> {
  if (!ownerUserId()) return false;
  const ids = await plans.ids();
  return (await uploadable(await openDevice(), 'plans', ids)).length < ids.length;
}

/** A plan that starts anew takes the old one's place, in the account too if that was there. */
export async function savePlan(current: Plan | null, choices: PlanChoices): Promise<void> {
  if (current && continues(current, choices)) return plans.put({ ...current, ...choices });
  const [id, replacesUploaded] = [newId(), await hasUploadedPlan()];
  await plans.put({ ...choices, id, createdAt: new Date().toISOString() });
  if (replacesUploaded) await upload([{ kind: 'plans', id }]);
  await removePlansBut(id);
}
