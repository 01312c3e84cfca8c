import type { Challenge } from '@ows/core/contract/api/social';
import type { RunStop, Target } from '@ows/core/contract/race';
import type { Units } from '@ows/core/contract/settings';
import { modeOf } from '@ows/core/exercises/ids';
import { bearingDeg, type LatLon } from '@ows/core/stations/geo';
import { t } from 'i18next';
import { formatDuration, formatPace, spokenDuration } from '@/data/format';
import { exerciseName, formatAmount } from '@/data/exerciseNames';

const COMPASS = ['n', 'ne', 'e', 'se', 's', 'sw', 'w', 'nw'] as const;
/** A pace over less than this says more about the GPS than the athlete. */
const MIN_PACED_M = 50;

export function runningPace(ms: number, metres: number, units: Units): string {
  return formatPace(ms, metres < MIN_PACED_M ? 0 : metres, units);
}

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
  return `${gapMs === 0 ? '±' : gapMs > 0 ? '+' : '−'}${formatDuration(Math.abs(gapMs))}`;
}

/** "7 seconds behind your best". */
export function spokenGap(gapMs: number): string {
  if (gapMs === 0) return t('races:gap.level');
  return t(gapMs > 0 ? 'races:gap.behind' : 'races:gap.ahead', { time: spokenDuration(gapMs) });
}

/** "You vs Bob". */
export function duelTitle({ creatorId, creatorName, opponentName }: Challenge, viewerId: string): string {
  return t('social:challenge.against', { name: creatorId === viewerId ? opponentName : creatorName });
}
