import { type ChallengeDetail, getChallenge, type Standing } from '@ows/core/contract/api/social';
import { DELIVERY_MS, isLive } from '@ows/core/social/challenge';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '@/api/queries';
import { useSession } from '@/api/session';
import { Button } from '@/components/ui/Button';
import { Column, Row, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { Empty, Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { DASH, formatDuration, formatMoment } from '@/data/format';
import { SignInPrompt } from '@/components/SignInPrompt';
import { MainAction, WayOut } from './ChallengeActions';
import { challengeStatus, challengeTitle } from './challengeWords';
import { useKeptFresh } from './useKeptFresh';

function StandingRow({ standing, isOwn }: { standing: Standing; isOwn: boolean }): ReactElement {
  const { t } = useTranslation('social');
  const { displayName, rank, totalMs, manual } = standing;
  const facts = [
    isOwn && t('challenge.you'),
    rank ? t('challenge.rank', { rank }) : t('challenge.noTime'),
    manual && t('challenge.manual'),
  ];
  const time = (
    <Text variant="heading" color={isOwn ? 'emberLight' : 'text'}>
      {totalMs === null ? DASH : formatDuration(totalMs)}
    </Text>
  );
  return (
    <ListRow
      testID="standing"
      icon={rank === 1 ? 'trophy' : 'person'}
      title={displayName}
      detail={facts.filter(Boolean).join(' · ')}
      trailing={time}
    />
  );
}

function Details({ challenge, viewerId }: { challenge: ChallengeDetail; viewerId: string }): ReactElement {
  const { t } = useTranslation('social');
  const { kind, state, runId, runTitle, startsAt, endsAt, standings, athleteCount, creatorName } = challenge;
  const { label, color } = challengeStatus(challenge, viewerId);
  return (
    <>
      <Column gap="xs">
        <Text variant="title">{challengeTitle(challenge, viewerId)}</Text>
        <Text variant="strong" color={color} testID="challenge-status" aria-live="polite">
          {label}
        </Text>
        {kind === 'community' && creatorName ? (
          <Text variant="small" color="muted">
            {t('challenge.openedBy', { name: creatorName })}
          </Text>
        ) : null}
      </Column>
      {challenge.provisional && (
        <Notice
          testID="provisional"
          message={t('provisional.until', {
            end: formatMoment(new Date(Date.parse(endsAt) + DELIVERY_MS).toISOString()),
          })}
        />
      )}
      <RowGroup>
        <ListRow
          testID="challenge-run"
          icon="flag"
          title={runTitle}
          detail={t('challenge.run')}
          onPress={() => router.push(`/run/${runId}`)}
        />
        <ListRow
          testID="challenge-dates"
          icon="calendar"
          title={t('challenge.until', { end: formatMoment(endsAt) })}
          detail={t('challenge.from', { start: formatMoment(startsAt) })}
        />
      </RowGroup>
      {standings.length > 0 && (
        <Section title={t('challenge.athletes', { count: athleteCount })}>
          <RowGroup>
            {standings.map((standing) => (
              <StandingRow key={standing.userId} standing={standing} isOwn={standing.userId === viewerId} />
            ))}
          </RowGroup>
        </Section>
      )}
      {isLive(state) && (
        <Text variant="small" color="muted">
          {t(`rules.${kind}`)}
        </Text>
      )}
    </>
  );
}

export function ChallengeScreen(): ReactElement {
  const { t } = useTranslation('social');
  const { id } = useLocalSearchParams<{ id: string }>();
  const viewerId = useSession(({ profile }) => profile?.userId);
  const { data, error, refetch } = useApiQuery(getChallenge, { params: { id } });
  useKeptFresh(getChallenge);
  const isGone = error?.kind === 'refused';
  const challenge = isGone ? undefined : data;

  function content(): ReactElement {
    if (!viewerId) return <SignInPrompt message={t('signIn')} />;
    if (challenge) return <Details challenge={challenge} viewerId={viewerId} />;
    if (!isGone)
      return error ? <Failed message={error.message} onRetry={() => void refetch()} /> : <Loading />;
    return (
      <Empty icon="flash-off" title={t('challenge.gone')} message={t('challenge.goneHint')}>
        <Button
          testID="all-challenges"
          kind="secondary"
          label={t('challenge.all')}
          onPress={() => router.dismissTo('/social?section=challenges')}
        />
      </Empty>
    );
  }

  const footer = viewerId && challenge && isLive(challenge.state) && (
    <Row>
      <WayOut challenge={challenge} viewerId={viewerId} />
      <Column grow>
        <MainAction challenge={challenge} viewerId={viewerId} />
      </Column>
    </Row>
  );
  return (
    <DetailScreen testID="challenge-screen" title={t('challenge.title')} footer={footer}>
      {content()}
    </DetailScreen>
  );
}
