import { runDraftSchema, type RunDraft } from '@ows/core/contract/race';
import { stopAt, stopsAlong } from '@ows/core/races/fromTrail';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { useStation } from '@/data/stations/useStationIndex';
import { Missing } from '../Missing';
import { useRun } from '../useRuns';
import { RunForm } from './RunForm';

/** A new run, one that starts at `?station=` or follows `?trail=`, a duplicate of `?copy=`, or the run `?edit=` itself. */
export function BuilderScreen(): ReactElement {
  const { t } = useTranslation(['races', 'stations']);
  const params = useLocalSearchParams<{ edit?: string; copy?: string; station?: string; trail?: string }>();
  const sourceId = params.edit ?? params.copy;
  const { run, saved, status, reload } = useRun(sourceId ?? '');
  const { station, stopsOf, status: stationStatus } = useStation(params.station);
  // Fixed once known: signing in from the form reloads these records, and must not take the form away.
  const [initial, setInitial] = useState<RunDraft | null>(null);
  const [note, setNote] = useState<string>();
  const edited = params.edit && saved?.mine && !run?.locked ? saved : null;
  if (initial) return <RunForm initial={initial} edited={edited} note={note} />;

  const isLoading = status === 'loading' || stationStatus === 'loading';
  const trail = !isLoading && params.trail ? stopsOf(params.trail) : [];
  if (trail[0]?.trail) {
    const stops = stopsAlong(trail);
    const title = [...trail[0].trail.name]
      .slice(0, runDraftSchema.shape.title.maxLength ?? undefined)
      .join('');
    setInitial({ title, visibility: 'private', stops });
    setNote(
      t(stops.length < trail.length ? 'stations:trail.thinned' : 'stations:trail.filled', {
        kept: stops.length,
        all: trail.length,
      }),
    );
  } else if (!isLoading && !sourceId) {
    setInitial({ title: '', visibility: 'private', stops: station ? [stopAt(station)] : [] });
  } else if (!isLoading && edited) {
    setInitial(runDraftSchema.parse(edited));
  } else if (!isLoading && run) {
    const title = runDraftSchema.shape.title.safeParse(t('builder.copyTitle', { title: run.title })).data;
    setInitial({ title: title ?? run.title, visibility: 'private', stops: run.stops });
  }
  return (
    <DetailScreen testID="run-builder" title={t('builder.new')}>
      {isLoading ? (
        <Loading />
      ) : status === 'failed' ? (
        <Failed onRetry={reload} />
      ) : (
        <Missing title={t('run.missing')} />
      )}
    </DetailScreen>
  );
}
