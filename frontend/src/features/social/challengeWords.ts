import type { Challenge } from '@ows/core/contract/api/social';
import { t } from 'i18next';
import type { ColorName } from '@/theme';

export function challengeTitle(
  { kind, creatorId, creatorName, opponentName, runTitle }: Challenge,
  viewerId: string,
): string {
  if (kind === 'community') return runTitle;
  return t('social:challenge.against', { name: creatorId === viewerId ? opponentName : creatorName });
}

export function awaitsAnswer({ state, opponentId }: Challenge, viewerId: string): boolean {
  return state === 'open' && opponentId === viewerId;
}

/** Where a challenge stands, from the viewer's side. */
export function challengeStatus(challenge: Challenge, viewerId: string): { label: string; color: ColorName } {
  const { kind, state, draw, winnerId, winnerName, opponentName } = challenge;
  if (awaitsAnswer(challenge, viewerId)) return { label: t('social:status.yourAnswer'), color: 'caution' };
  if (state === 'open' && kind === 'headToHead')
    return { label: t('social:status.waiting', { name: opponentName }), color: 'textSoft' };
  if (state !== 'completed')
    return { label: t(`social:status.${state}`), color: state === 'active' ? 'emberLight' : 'textSoft' };
  if (draw) return { label: t('social:status.draw'), color: 'earnedText' };
  if (winnerId === viewerId) return { label: t('social:status.youWon'), color: 'good' };
  return {
    label: winnerName ? t('social:status.won', { name: winnerName }) : t('social:status.completed'),
    color: 'earnedText',
  };
}
