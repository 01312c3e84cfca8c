import { runDraftSchema, type RunDraft } from '@ows/core/contract/race';
import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { useStation } from '@/data/stations/useStationIndex';
import { Missing } from '../Missing';
import { useRun } from '../useRuns';
import { RunForm, stopAt } from './RunForm';

/** A new run, one that starts at `?station=`, a duplicate of `?copy=`, or the run `?edit=` itself. */
export function BuilderScreen(): ReactElement {
  const { t } = useTranslation('races');
  const params = useLocalSearchParams<{ edit?: string; copy?: string; station?: string }>();
  const sourceId = params.edit ?? params.copy;
  const { run, saved, status, reload } = useRun(sourceId ?? '');
  const { station, status: stationStatus } = useStation(params.station);
  // Fixed once known: signing in from the form reloads these records, and must not take the form away.
  const [initial, setInitial] = useState<RunDraft | null>(null);
  const edited = params.edit && saved?.mine && !run?.locked ? saved : null;
  if (initial) return <RunForm initial={initial} edited={edited} />;

  const isLoading = status === 'loading' || stationStatus === 'loading';
  if (!isLoading && !sourceId) {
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
