import type { FaultId } from '@ows/core/coach/faults';
import type { Cue, SetupHint } from '@ows/core/coach/types';
import type { Miss } from '@ows/core/contract/rep';
import type { Units } from '@ows/core/contract/settings';
import { modeOf, type ExerciseId, type VariantId } from '@ows/core/exercises/ids';
import { t } from 'i18next';
import { formatWeight, spokenDuration } from '@/data/format';
import { exerciseName } from '@/data/exerciseNames';

/** A fault as a label, as a correction, as praise once fixed, as a finding and as advice. */
type Wording = 'name' | 'cue' | 'fixed' | 'found' | 'tip';

// An exercise can have words of its own: `cue_push-up` is used where it exists, and `cue` elsewhere.
export function faultWords(fault: FaultId, wording: Wording, exerciseId: ExerciseId): string {
  const key = `coach:fault.${fault}.${wording}` as const;
  return t(`${key}_${exerciseId}`, { defaultValue: t(key) });
}

/** Why a rep did not count. */
export function missWords(miss: Miss, wording: 'cue' | 'found', exerciseId: ExerciseId): string {
  if (miss === 'depth' || miss === 'lockout') return faultWords(miss, wording, exerciseId);
  const key = `coach:miss.${miss}.${wording}` as const;
  return t(`${key}_${exerciseId}`, { defaultValue: t(key) });
}

export function hintWords(hint: SetupHint, exerciseId: ExerciseId): string {
  const key = `coach:hint.${hint}` as const;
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
      return t('coach:cue.noRep', { reason: missWords(cue.reason, 'cue', exerciseId) });
    case 'variant':
      return t('coach:cue.variant', { name: exerciseName(exerciseId, cue.variant) });
    case 'correction':
      return faultWords(cue.fault, 'cue', exerciseId);
    case 'fixed':
      return faultWords(cue.fault, 'fixed', exerciseId);
    case 'hold-paused':
      return cue.fault
        ? t('coach:cue.pausedFor', { reason: faultWords(cue.fault, 'cue', exerciseId) })
        : t('coach:cue.paused');
    default:
      return t(`coach:cue.${cue.kind}`);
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
    ? t(isHold ? 'coach:cue.maxHold' : 'coach:cue.max')
    : isHold
      ? spokenDuration(target * 1000)
      : t('coach:cue.reps', { count: target });
  return t('coach:cue.intro', { name: exerciseName(exerciseId, variant), amount });
}

/** "Pull-up", "Pull-up +10 kg", or "Pull-up −20 kg" with assistance. */
export function setTitle(
  { exerciseId, variant, weightKg }: { exerciseId: ExerciseId; variant?: VariantId; weightKg?: number },
  units: Units,
): string {
  const name = exerciseName(exerciseId, variant);
  return weightKg ? `${name} ${weightKg > 0 ? '+' : '−'}${formatWeight(Math.abs(weightKg), units)}` : name;
}
