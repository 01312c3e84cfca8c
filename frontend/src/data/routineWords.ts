import type { Units } from '@ows/core/contract/settings';
import { roundsOf } from '@ows/core/workouts/blocks';
import { type Block, type BlockKind, isTimed, type RoutineStep } from '@ows/core/workouts/routine';
import { t } from 'i18next';
import { formatAmount } from './exerciseNames';
import { signedWeight } from './format';

/** "Superset · 3 rounds", "EMOM · 10 min". */
export function describeBlock(block: Block): string {
  const name = t(`routines:block.name.${block.kind}`);
  if (isTimed(block.kind)) return t('routines:block.timed', { name, minutes: block.minutes });
  const rounds = roundsOf(block);
  return block.kind === 'straight' || rounds < 2 ? name : t('routines:block.rounds', { name, rounds });
}

/** "5 × 5 reps · +20 kg · 180 s rest". */
export function describeStep(step: RoutineStep, kind: BlockKind, units: Units): string {
  const { exerciseId, sets, target, restSeconds, weightKg } = step;
  const amount = formatAmount(exerciseId, target);
  return [
    isTimed(kind) || sets === 1 ? amount : t('routines:block.work', { sets, amount }),
    weightKg && signedWeight(weightKg, units),
    !isTimed(kind) && restSeconds && t('routines:block.rest', { seconds: restSeconds }),
  ]
    .filter(Boolean)
    .join(' · ');
}
