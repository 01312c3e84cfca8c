import type { Challenge } from '@ows/core/contract/api/social';
import { t } from 'i18next';
import { duelTitle } from '@/features/races/words';
import type { ColorName } from '@/theme';

export function challengeTitle(challenge: Challenge, viewerId: string): string {
  return challenge.kind === 'community' ? challenge.runTitle : duelTitle(challenge, viewerId);
}

export function awaitsAnswer({ state, opponentId }: Challenge, viewerId: string): boolean {
  return state === 'open' && opponentId === viewerId;
}

function provisionalLabel({ state, draw, winnerId, winnerName }: Challenge, viewerId: string): string {
  if (state === 'expired') return t('social:provisional.noTimes');
  if (draw) return t('social:provisional.draw');
  if (winnerId === viewerId) return t('social:provisional.youLead');
  return winnerName ? t('social:provisional.leads', { name: winnerName }) : t('social:provisional.ended');
}

/** Where a challenge stands, from the viewer's side. */
export function challengeStatus(challenge: Challenge, viewerId: string): { label: string; color: ColorName } {
  const { kind, state, draw, winnerId, winnerName, opponentName } = challenge;
  if (challenge.provisional) return { label: provisionalLabel(challenge, viewerId), color: 'caution' };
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
