import type { FaultId } from '@ows/core/coach/faults';
import type { Cue, SetupHint } from '@ows/core/coach/types';
import type { Units } from '@ows/core/contract/settings';
import { modeOf, type ExerciseId, type VariantId } from '@ows/core/exercises/ids';
import { t } from 'i18next';
import { formatWeight, spokenDuration } from '@/data/format';
import { exerciseName } from '@/data/exerciseNames';

/** A fault as a label, as a correction, as praise once fixed, as a finding and as advice. */
type Wording = 'name' | 'cue' | 'fixed' | 'found' | 'tip';

// An exercise can have words of its own: `cue_push-up` is used where it exists, and `cue` elsewhere.
export function faultWords(fault: FaultId, wording: Wording, exerciseId: ExerciseId): string {
  const key = `formCheck:fault.${fault}.${wording}` as const;
  return t(`${key}_${exerciseId}`, { defaultValue: t(key) });
}

export function hintWords(hint: SetupHint, exerciseId: ExerciseId): string {
  const key = `formCheck:hint.${hint}` as const;
  return t(`${key}_${exerciseId}`, { defaultValue: t(key) });
}

export function cueWords(cue: Cue, exerciseId: ExerciseId): string {
  switch (cue.kind) {
    case 'setup':
      return hintWords(cue.hint, exerciseId);
    case 'count':
      return String(cue.reps);
    case 'hold-time':
      return spokenDuration(cue.seconds * 1000);
    case 'no-rep':
      return t('formCheck:cue.noRep', { reason: faultWords(cue.fault, 'cue', exerciseId) });
    case 'correction':
      return faultWords(cue.fault, 'cue', exerciseId);
    case 'fixed':
      return faultWords(cue.fault, 'fixed', exerciseId);
    case 'hold-paused':
      return cue.fault
        ? t('formCheck:cue.pausedFor', { reason: faultWords(cue.fault, 'cue', exerciseId) })
        : t('formCheck:cue.paused');
    default:
      return t(`formCheck:cue.${cue.kind}`);
  }
}

/** "Knee push-up. 12 reps". */
export function spokenPlan(plan: {
  exerciseId: ExerciseId;
  variant?: VariantId;
  target?: number | null;
}): string {
  const { exerciseId, variant, target } = plan;
  const isHold = modeOf(exerciseId) === 'hold';
  const amount = !target
    ? t(isHold ? 'formCheck:cue.maxHold' : 'formCheck:cue.max')
    : isHold
      ? spokenDuration(target * 1000)
      : t('formCheck:cue.reps', { count: target });
  return t('formCheck:cue.intro', { name: exerciseName(exerciseId, variant), amount });
}

/** "Pull-up", "Pull-up +10 kg", or "Pull-up −20 kg" with assistance. */
export function setTitle(
  { exerciseId, variant, weightKg }: { exerciseId: ExerciseId; variant?: VariantId; weightKg?: number },
  units: Units,
): string {
  const name = exerciseName(exerciseId, variant);
  return weightKg ? `${name} ${weightKg > 0 ? '+' : '−'}${formatWeight(Math.abs(weightKg), units)}` : name;
}
