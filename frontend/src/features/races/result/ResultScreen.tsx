import type { RaceAttempt, TrackPoint } from '@ows/core/contract/race';
import { bestBefore, compareToBest, mayBeBest } from '@ows/core/races/bests';
import { attemptToGpx } from '@ows/core/races/gpx';
import { publicRoute } from '@ows/core/races/route';
import { shownTotals } from '@ows/core/races/shown';
import { useQuery } from '@tanstack/react-query';
import dayjs from 'dayjs';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { confirm } from '@/components/ui/confirm';
import { Column, Grid, Section } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { Tile } from '@/components/ui/Tile';
import { reportSave, toast } from '@/components/ui/toast';
import { formatDistance, formatDuration, formatMoment } from '@/data/format';
import { attemptFolder, attempts, readTrack, removeAttempt, type SavedAttempt } from '@/data/races';
import { useSettings } from '@/data/settings';
import { useRecords } from '@/data/useRecords';
import { useForgetOnLeaving } from '@/features/form-check/review/footage';
import { writeFile } from '@/platform/files';
import { shareFile } from '@/platform/share';
import { BigTime } from '../BigTime';
import { Missing } from '../Missing';
import { ShareResultButton } from '../reel/ShareResultButton';
import { RouteDrawing } from '../RouteDrawing';
import { StopRows } from '../StopRows';
import { formatGap, runningPace, spokenGap } from '../words';
import { Submission } from './Submission';

interface Props {
  attempt: SavedAttempt;
  best: SavedAttempt | null;
}

function Headline({ attempt, best }: Props): ReactElement {
  const { t } = useTranslation('races');
  const { totalMs } = attempt;
  const against = compareToBest(attempt, best);
  return (
    <Column gap="xs">
      <Text variant="heading" center>
        {attempt.runTitle}
      </Text>
      <Text variant="small" color="muted" center>
        {formatMoment(attempt.startedAt)}
      </Text>
      {totalMs !== null && <BigTime testID="total-time" ms={totalMs} />}
      {against && (
        <Text
          testID="best-delta"
          variant="strong"
          color={against.kind === 'slower' ? 'caution' : 'good'}
          aria-label={best ? spokenGap(against.gapMs) : undefined}
          center
        >
          {t(`result.best.${against.kind}`, { gap: formatGap(against.gapMs) })}
        </Text>
      )}
    </Column>
  );
}

function Figures({ attempt }: { attempt: RaceAttempt }): ReactElement {
  const { t } = useTranslation('races');
  const units = useSettings((settings) => settings.units);
  const { runMs, exerciseMs } = shownTotals(attempt);
  return (
    <Grid>
      <Tile testID="result-running" value={formatDuration(runMs)} label={t('result.running')} />
      <Tile testID="result-exercise" value={formatDuration(exerciseMs)} label={t('result.exercise')} />
      <Tile testID="result-distance" value={formatDistance(attempt.distanceM, units)} label={t('distance')} />
      <Tile testID="result-pace" value={runningPace(runMs, attempt.distanceM, units)} label={t('pace')} />
    </Grid>
  );
}

function MoreActions({
  attempt,
  track,
}: {
  attempt: SavedAttempt;
  track: TrackPoint[] | undefined;
}): ReactElement {
  const { t } = useTranslation(['races', 'common']);

  async function exportGpx(fixes: TrackPoint[]): Promise<void> {
    const name = `${attemptFolder(attempt.id)}/race-${dayjs(attempt.startedAt).format('YYYY-MM-DD-HHmm')}.gpx`;
    if (!(await reportSave(writeFile(name, attemptToGpx({ ...attempt, track: fixes }))))) return;
    await shareFile(name, attempt.runTitle).catch(() => toast(t('common:shareFailed'), 'fault'));
  }

  async function remove(): Promise<void> {
    const agreed = await confirm({
      title: t('result.deleteTitle'),
      message: t('result.deleteMessage'),
      confirmLabel: t('common:delete'),
      destructive: true,
    });
    if (agreed && (await reportSave(removeAttempt(attempt.id)))) goBack();
  }

  return (
    <Column gap="sm">
      <RowGroup>
        <ListRow
          testID="view-sets"
          icon="barbell"
          title={t('result.sets')}
          onPress={() => router.push(`/summary/${attempt.workoutId}`)}
        />
        <ListRow
          testID="open-run"
          icon="flag"
          title={t('result.again')}
          onPress={() => router.push(`/run/${attempt.runId}`)}
        />
        {track && track.length > 0 && (
          <ListRow
            testID="export-gpx"
            icon="download"
            title={t('result.gpx')}
            detail={t('result.gpxHint')}
            onPress={() => void exportGpx(track)}
          />
        )}
      </RowGroup>
      <Button
        testID="delete-result"
        kind="danger"
        icon="trash"
        label={t('result.delete')}
        onPress={() => void remove()}
      />
    </Column>
  );
}

function Result({ attempt, best }: Props): ReactElement {
  const { t } = useTranslation('races');
  const { id, stops, visits } = attempt;
  useForgetOnLeaving(attempt.workoutId);
  const finished = attempt.state === 'finished';
  const { data: track, isError } = useQuery({
    queryKey: ['track', id],
    queryFn: () => readTrack(id),
    staleTime: Infinity,
    gcTime: 0,
  });
  // Arrival comes up to 30 m short of a stop, so the line is carried on to the last one.
  const route = useMemo(
    () => track && [...publicRoute({ track, visits }), ...stops.slice(visits.length - 1, visits.length)],
    [track, visits, stops],
  );
  return (
    <DetailScreen
      testID="result-screen"
      title={t('result.title')}
      footer={
        finished && (
          <Button
            testID="generate-reel"
            icon="film"
            label={t('result.reel')}
            onPress={() => router.push(`/reel/${id}`)}
          />
        )
      }
    >
      <Headline attempt={attempt} best={best} />
      {!finished && <Notice testID="aborted" kind="caution" message={t('result.aborted')} />}
      {isError && <Notice kind="fault" message={t('result.trackDamaged')} />}
      {finished && (
        <Column>
          {track && <Submission attempt={attempt} track={track} />}
          <ShareResultButton attemptId={id} />
        </Column>
      )}
      <Figures attempt={{ ...attempt, track: track ?? [] }} />
      <Section title={t('splits')}>
        <StopRows
          stops={stops}
          visits={visits}
          best={finished && !mayBeBest(attempt) ? null : best?.visits}
        />
        <RouteDrawing stops={stops} route={route} />
      </Section>
      <MoreActions attempt={attempt} track={track} />
    </DetailScreen>
  );
}

export function ResultScreen(): ReactElement {
  const { t } = useTranslation('races');
  const { id } = useLocalSearchParams<{ id: string }>();
  const { records, status, reload } = useRecords(attempts);
  const attempt = records.find((each) => each.id === id);
  if (attempt) return <Result attempt={attempt} best={bestBefore(records, attempt)} />;
  return (
    <DetailScreen testID="result-screen" title={t('result.title')}>
      {status === 'loading' && <Loading />}
      {status === 'failed' && <Failed onRetry={reload} />}
      {status === 'ready' && <Missing title={t('result.missing')} />}
    </DetailScreen>
  );
}
