import {
  answerChallenge,
  type Challenge,
  getChallenge,
  joinChallenge,
  leaveChallenge,
  listChallenges,
  withdrawChallenge,
} from '@ows/core/contract/api/social';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation } from '@/api/queries';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { awaitsAnswer } from './challengeWords';

const SHOWN_BY = [getChallenge, listChallenges];

interface Props {
  challenge: Challenge;
  viewerId: string;
}

/** What an athlete does next in a challenge that has not ended. */
export function MainAction({ challenge, viewerId }: Props): ReactElement {
  const { t } = useTranslation('social');
  const answer = useApiMutation(answerChallenge, SHOWN_BY);
  const join = useApiMutation(joinChallenge, SHOWN_BY);
  const params = { id: challenge.id };
  if (awaitsAnswer(challenge, viewerId)) {
    return (
      <Button
        testID="accept-challenge"
        label={t('accept')}
        busy={answer.isPending}
        onPress={() => answer.mutate({ params, body: { accept: true } })}
      />
    );
  }
  if (!challenge.joined)
    return (
      <Button
        testID="join-challenge"
        label={t('challenge.join')}
        busy={join.isPending}
        onPress={() => join.mutate({ params })}
      />
    );
  return (
    <Button
      testID="race-challenge"
      label={t('challenge.race')}
      onPress={() => router.push(`/run/${challenge.runId}`)}
    />
  );
}

function wayOut(challenge: Challenge, viewerId: string): 'decline' | 'withdraw' | 'leave' | null {
  const { kind, state, creatorId, joined, athleteCount } = challenge;
  if (awaitsAnswer(challenge, viewerId)) return 'decline';
  if (kind === 'headToHead') return state === 'open' ? 'withdraw' : null;
  if (creatorId === viewerId && athleteCount === Number(joined)) return 'withdraw';
  return joined ? 'leave' : null;
}

export function WayOut({ challenge, viewerId }: Props): ReactElement | null {
  const { t } = useTranslation('social');
  const answer = useApiMutation(answerChallenge, SHOWN_BY);
  const withdraw = useApiMutation(withdrawChallenge, [listChallenges]);
  const leave = useApiMutation(leaveChallenge, SHOWN_BY);
  const way = wayOut(challenge, viewerId);
  if (!way) return null;

  const params = { id: challenge.id };
  const actions = {
    decline: () => answer.mutate({ params, body: { accept: false } }),
    withdraw: () =>
      withdraw.mutate({ params }, { onSuccess: () => router.dismissTo('/social?section=challenges') }),
    leave: () => leave.mutate({ params }),
  };
  const label = t(`wayOut.${way}.label`);
  const question = {
    title: t(`wayOut.${way}.title`),
    message: t(`wayOut.${way}.message`),
    confirmLabel: label,
    destructive: true,
  };
  return (
    <Button
      testID={`${way}-challenge`}
      kind="quiet"
      label={label}
      busy={answer.isPending || withdraw.isPending || leave.isPending}
      onPress={() => void confirm(question).then((agreed) => agreed && actions[way]())}
    />
  );
}
