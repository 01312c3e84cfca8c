import type { Run } from '@ows/core/contract/race';
import { personalBest } from '@ows/core/races/bests';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useSignedIn } from '@/api/session';
import { Button, IconButton } from '@/components/ui/Button';
import { Tag } from '@/components/ui/Chip';
import { confirm } from '@/components/ui/confirm';
import { Column, Grid, Row, Section } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { reportSave } from '@/components/ui/toast';
import { DASH, formatDistance, formatDuration } from '@/data/format';
import { attempts, runs, type SavedRun } from '@/data/races';
import { useSettings } from '@/data/settings';
import { useRecords } from '@/data/useRecords';
import { openSignIn } from '@/components/SignInPrompt';
import { makeShared } from '@/sync/raceUploads';
import { submission } from '@/sync/raceJobs';
import { useIsWaiting } from '@/sync/status';
import { Leaderboard } from './Leaderboard';
import { Missing } from './Missing';
import { ResultRows } from './ResultRows';
import { RouteDrawing } from './RouteDrawing';
import { mayPublish, shareRunLink } from './sharing';
import { StopRows } from './StopRows';
import { useRaceUnderWay } from './underWay';
import { useRun } from './useRuns';

interface Props {
  run: Run;
  saved: SavedRun | null;
  withdrawn: boolean;
}

function ShareButton({ run, saved }: Omit<Props, 'withdrawn'>): ReactElement {
  const { t } = useTranslation(['races', 'common']);
  const signedIn = useSignedIn();

  async function share(): Promise<void> {
    if (run.visibility === 'private') {
      const agreed = await confirm({
        title: t('share.title'),
        message: t(signedIn ? 'share.explanation' : 'share.needsAccount'),
        confirmLabel: signedIn ? t('common:share') : t('signIn'),
      });
      if (!agreed) return;
      if (!signedIn) return openSignIn();
      if (!(await mayPublish(run.stops)) || !(await reportSave(makeShared(run)))) return;
    }
    await shareRunLink(run, saved);
  }

  return (
    <IconButton testID="share-run" icon="share-social" label={t('share.link')} onPress={() => void share()} />
  );
}

function Management({ run, saved, withdrawn }: Props): ReactElement {
  const { t } = useTranslation(['races', 'common']);
  const signedIn = useSignedIn();
  const isWaiting = useIsWaiting('runs', run.id);
  const locked = submission.useQueued().some(({ payload }) => payload.runId === run.id) || run.locked;
  const build = (params: Record<string, string>): void => router.push({ pathname: '/run/build', params });

  async function remove(copy: SavedRun): Promise<void> {
    const kind = !copy.mine ? 'kept' : copy.uploaded ? 'uploaded' : 'local';
    const agreed = await confirm({
      title: t('run.deleteTitle'),
      message: t(`run.deleteMessage.${kind}`),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (agreed && (await reportSave(runs.remove(copy.id)))) goBack();
  }

  return (
    <Column gap="sm">
      {signedIn && run.visibility === 'shared' && !withdrawn && !isWaiting && (
        <Button
          testID="challenge-on-run"
          kind="secondary"
          icon="flash"
          label={t('run.challenge')}
          onPress={() => router.push({ pathname: '/challenge/new', params: { run: run.id } })}
        />
      )}
      {saved?.mine && locked && <Notice testID="run-locked" message={t('run.locked')} />}
      {saved?.mine && !locked && (
        <Button
          testID="edit-run"
          kind="secondary"
          icon="create"
          label={t('common:edit')}
          onPress={() => build({ edit: run.id })}
        />
      )}
      <Button
        testID="duplicate-run"
        kind="secondary"
        icon="copy"
        label={t('run.duplicate')}
        onPress={() => build({ copy: run.id })}
      />
      {saved && (
        <Button
          testID="delete-run"
          kind="danger"
          icon="trash"
          label={t(saved.mine ? 'run.delete' : 'run.forget')}
          onPress={() => void remove(saved)}
        />
      )}
    </Column>
  );
}

function RunDetails({ run, saved, withdrawn, keep }: Props & { keep: () => Promise<void> }): ReactElement {
  const { t } = useTranslation('races');
  const units = useSettings((settings) => settings.units);
  const results = useRecords(attempts).records.filter((attempt) => attempt.runId === run.id);
  const bestMs = personalBest(results, { runId: run.id, stops: run.stops })?.totalMs ?? null;
  const isWaiting = useIsWaiting('runs', run.id);
  const isRacing = useRaceUnderWay(({ runId }) => runId === run.id);

  async function race(): Promise<void> {
    if (await reportSave(keep())) router.push({ pathname: '/race', params: { run: run.id } });
  }

  return (
    <DetailScreen
      testID="run-screen"
      title={t('run.title')}
      action={<ShareButton run={run} saved={saved} />}
      footer={
        <Button
          testID="race-run"
          icon="flag"
          label={t(isRacing ? 'list.backToRace' : 'run.race')}
          onPress={() => void race()}
        />
      }
    >
      <Column>
        <Text variant="title" role="heading" aria-level={2} testID="run-title">
          {run.title}
        </Text>
        <Row wrap>
          <Tag
            icon={run.visibility === 'shared' ? 'people' : 'lock-closed'}
            label={t(`visibility.${run.visibility}`)}
          />
          <Tag label={t('stops', { count: run.stops.length })} />
          {isWaiting && <Tag testID="run-waiting" icon="cloud-upload" label={t('run.waiting')} />}
        </Row>
        {withdrawn && <Notice testID="run-withdrawn" kind="caution" message={t('run.withdrawn')} />}
        <RouteDrawing stops={run.stops} />
        <Grid>
          <Tile
            testID="run-distance"
            value={formatDistance(run.distanceM, units)}
            label={t('straightLineLabel')}
          />
          <Tile
            testID="run-best"
            value={bestMs === null ? DASH : formatDuration(bestMs)}
            label={t('personalBest')}
          />
        </Grid>
      </Column>
      <Section title={t('run.stops')}>
        <StopRows stops={run.stops} />
      </Section>
      {saved?.uploaded !== false && !withdrawn && (
        <Section title={t('board.title')}>
          <Leaderboard runId={run.id} />
        </Section>
      )}
      {results.length > 0 && (
        <Section title={t('run.results')}>
          <ResultRows results={results} />
        </Section>
      )}
      <Management run={run} saved={saved} withdrawn={withdrawn} />
    </DetailScreen>
  );
}

export function RunScreen(): ReactElement {
  const { t } = useTranslation('races');
  const { id, course, at } = useLocalSearchParams<{ id: string; course?: string; at?: string }>();
  const { run, status, problem, reload, ...found } = useRun(id, { course, at });
  if (run && status === 'ready') return <RunDetails run={run} {...found} />;
  return (
    <DetailScreen testID="run-screen" title={t('run.title')}>
      {status === 'loading' && <Loading />}
      {status === 'failed' && <Failed message={problem} onRetry={reload} />}
      {status === 'ready' && (
        <Missing title={t('run.missing')} message={t(course ? 'run.damagedLink' : 'run.missingHint')} />
      )}
    </DetailScreen>
  );
}
