import { createChallenge, listChallenges, listFriends } from '@ows/core/contract/api/social';
import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery } from '@/api/queries';
import { useSignedIn } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Section } from '@/components/ui/Layout';
import { DetailScreen } from '@/components/ui/Screen';
import { Segmented } from '@/components/ui/Segmented';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { newId } from '@/data/ids';
import { SignInPrompt } from '@/components/SignInPrompt';
import { type Choice, Picker } from './Picker';
import { SharedRunChoice, useSharedRunChoice } from './SharedRunChoice';

const STARTS = ['now', 'tomorrow'] as const;
const DAYS = ['1', '3', '7', '28'] as const;

export function NewChallengeScreen(): ReactElement {
  const { t } = useTranslation('social');
  const params = useLocalSearchParams<{ opponent?: string; run?: string }>();
  const signedIn = useSignedIn();
  const friends = useApiQuery(listFriends, {});
  const runs = useSharedRunChoice(params.run);
  const create = useApiMutation(createChallenge, [listChallenges]);
  // One id for every try, so that a retry after a lost reply makes no second challenge.
  const [id] = useState(newId);
  const [opponentId, setOpponentId] = useState(params.opponent);
  const [start, setStart] = useState<(typeof STARTS)[number]>('now');
  const [days, setDays] = useState<(typeof DAYS)[number]>('7');

  const screen = { testID: 'new-challenge-screen', title: t('new.title') };
  if (!signedIn || !friends.data || !runs.chosen) {
    const { error, refetch } = friends;
    const waiting = error ? <Failed message={error.message} onRetry={() => void refetch()} /> : <Loading />;
    return (
      <DetailScreen {...screen}>
        {!signedIn ? (
          <SignInPrompt message={t('signIn')} />
        ) : friends.data ? (
          <SharedRunChoice {...runs} />
        ) : (
          waiting
        )}
      </DetailScreen>
    );
  }

  const everyone: Choice = {
    id: 'everyone',
    title: t('new.everyone'),
    detail: t('new.everyoneDetail'),
    icon: 'people',
  };
  const opponents = friends.data.contacts
    .filter(({ relation }) => relation === 'friend')
    .map(({ userId, displayName }): Choice => ({
      id: userId,
      title: displayName,
      detail: t('new.headToHead'),
      icon: 'person',
    }))
    .concat(everyone);
  const opponent = opponents.find((choice) => choice.id === opponentId) ?? opponents[0]!;
  const runId = runs.chosen.id;

  function send(): void {
    const from = start === 'now' ? dayjs() : dayjs().add(1, 'day').startOf('day');
    const body = {
      runId,
      opponentId: opponent === everyone ? null : opponent.id,
      startsAt: start === 'now' ? null : from.toISOString(),
      endsAt: from.add(Number(days), 'day').toISOString(),
    };
    create.mutate({ params: { id }, body }, { onSuccess: () => router.replace(`/challenge/${id}`) });
  }

  return (
    <DetailScreen
      {...screen}
      footer={
        <Button
          testID="send-challenge"
          label={t(opponent === everyone ? 'new.open' : 'new.send')}
          busy={create.isPending}
          onPress={send}
        />
      }
    >
      <Section title={t('new.who')}>
        <Picker
          testID="pick-opponent"
          title={t('new.who')}
          choices={opponents}
          chosen={opponent}
          onChoose={setOpponentId}
        />
      </Section>
      <Section title={t('challenge.run')}>
        <SharedRunChoice {...runs} />
      </Section>
      <Section title={t('new.starts')}>
        <Segmented
          testID="starts"
          options={STARTS.map((value) => ({ value, label: t(`new.start.${value}`) }))}
          value={start}
          onChange={setStart}
        />
      </Section>
      <Section title={t('new.lasts')}>
        <Segmented
          testID="lasts"
          options={DAYS.map((value) => ({ value, label: t(`new.days.${value}`) }))}
          value={days}
          onChange={setDays}
        />
      </Section>
      <Text variant="small" color="muted">
        {t(`rules.${opponent === everyone ? 'community' : 'headToHead'}`)}
      </Text>
    </DetailScreen>
  );
}
