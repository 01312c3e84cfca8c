import type { RunStop, Target } from '@ows/core/contract/race';
import { modeOf } from '@ows/core/exercises/ids';
import { bearingDeg, type LatLon } from '@ows/core/stations/geo';
import { t } from 'i18next';
import { formatDuration, spokenDuration } from '@/data/format';
import { exerciseName, formatAmount } from '@/data/exerciseNames';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;

/** "north-east". */
export function directionName(from: LatLon, to: LatLon): string {
  return t(`races:compass.${COMPASS[Math.round(bearingDeg(from, to) / 45) % 8] ?? 'n'}`);
}

/** "Squat 10 reps". */
export function targetLabel({ exerciseId, target }: Target): string {
  return `${exerciseName(exerciseId)} ${formatAmount(exerciseId, target)}`;
}

export function targetsLabel({ targets }: RunStop): string {
  return targets.map(targetLabel).join(' · ');
}

export function spokenTarget({ exerciseId, target }: Target): string {
  const amount =
    modeOf(exerciseId) === 'hold' ? spokenDuration(target * 1000) : formatAmount(exerciseId, target);
  return `${exerciseName(exerciseId)}, ${amount}`;
}

/** "+0:07" behind, "−0:07" ahead. */
export function formatGap(gapMs: number): string {
  const seconds = Math.round(Math.abs(gapMs) / 1000);
  return `${seconds === 0 ? '±' : gapMs > 0 ? '+' : '−'}${formatDuration(seconds * 1000)}`;
}

/** "7 seconds behind your best". */
export function spokenGap(gapMs: number): string {
  if (Math.abs(gapMs) < 500) return t('races:gap.level');
  return t(gapMs > 0 ? 'races:gap.behind' : 'races:gap.ahead', { time: spokenDuration(gapMs) });
}
