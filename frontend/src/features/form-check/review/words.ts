import type { Measurement, RepRecord } from '@ows/core/contract/rep';
import type { ExerciseSet } from '@ows/core/contract/workout';
import { gapOf, type Remark } from '@ows/core/review/remarks';
import { extentOf, percentToShow } from '@ows/core/review/reps';
import { t } from 'i18next';

export const midSentence = (words: string): string => words.charAt(0).toLowerCase() + words.slice(1);

export const withUnit = (value: number, unit: Measurement['unit']): string =>
  t(`review:unit.${unit}`, { value });

export const inSeconds = (ms: number): string => t('review:seconds', { value: (ms / 1000).toFixed(1) });

/** "Depth", or "Height" for a pull-up. */
export const extentName = (set: ExerciseSet): string => t(`review:extent.${extentOf(set)}`);

export function extentWords(rep: RepRecord): string {
  const percent = percentToShow(rep);
  return percent === null ? t('review:short') : withUnit(percent, 'percent');
}

export const PHASES = ['outMs', 'pauseMs', 'backMs'] as const;

export function phaseName(phase: (typeof PHASES)[number], set: ExerciseSet): string {
  if (phase === 'pauseMs') return t('review:phase.pause');
  return t((phase === 'outMs') === (extentOf(set) === 'depth') ? 'review:phase.down' : 'review:phase.up');
}

/** "71%" and "≥ 92%". */
export function figuresOf(measurement: Measurement): { value: string; target: string } {
  const { value, target, bound } = gapOf(measurement);
  const { unit } = measurement;
  return { value: withUnit(value, unit), target: t(`review:${bound}`, { value: withUnit(target, unit) }) };
}

/** By how much, and on which side where the rule can tell. */
export function gapWords({ measure, measurement, rule }: Remark): string {
  if (!measurement) return t('review:unmeasured');
  const { bound, by } = gapOf(measurement);
  const { unit, side } = measurement;
  const { value } = figuresOf(measurement);
  const amount = t(`review:by.${bound}`, {
    measure: t(`review:measure.${measure}`, { value, defaultValue: t('review:measured', { value }) }),
    by: unit === 'percent' ? t('review:points', { count: by }) : withUnit(by, unit),
  });
  return (side ?? rule?.side) ? `${amount} ${t(`review:worse.${side ?? 'neither'}`)}` : amount;
}
