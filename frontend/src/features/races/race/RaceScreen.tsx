import { currentTarget, isUnderWay, mostByHand, type Race } from '@ows/core/races/machine';
import { checkpointsMs } from '@ows/core/races/splits';
import { useQuery } from '@tanstack/react-query';
import { Redirect, router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailScreen } from '@/components/ui/Screen';
import { Failed, Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { formatDuration } from '@/data/format';
import { runs } from '@/data/races';
import { useRecord } from '@/data/useRecords';
import { LiveSet } from '@/features/form-check/LiveSet';
import {
  act,
  closeRace,
  finishOpenSet,
  finishSet,
  noteOpenSet,
  resumeRace,
  useLiveRace,
} from '../live/liveRace';
import { Missing } from '../Missing';
import { CourseView } from './CourseView';
import { OtherRaceOpen } from './OtherRaceOpen';
import { askToAbort } from './questions';
import { useRaceTime } from './RaceClock';
import { ReadyView } from './ReadyView';

function SetHeader({ race: { attempt }, nowMs }: { race: Race; nowMs: number }): ReactElement {
  const { t } = useTranslation('races');
  const stop = t('race.stopOf', { number: attempt.splitsMs.length + 1, count: attempt.stops.length });
  return (
    <Text testID="elapsed" variant="heading" role="timer" center>
      {stop} · {formatDuration(nowMs)}
    </Text>
  );
}

function UnderWay({ race }: { race: Race }): ReactElement {
  const nowMs = useRaceTime();
  const target = currentTarget(race);
  const step = checkpointsMs(race.attempt.visits).length;
  // A set that ends without ending its target leaves the athlete to carry on or skip.
  const [restingAt, setRestingAt] = useState<number | null>(null);
  const [prefersManual, setPrefersManual] = useState(false);
  useEffect(() => finishOpenSet, []);
  if (race.attempt.state !== 'exercising' || !target || restingAt === step) {
    return <CourseView race={race} nowMs={nowMs} onCarryOn={() => setRestingAt(null)} />;
  }
  return (
    <LiveSet
      key={`${step}/${target.target}`}
      mode="race"
      exerciseId={target.exerciseId}
      target={target.target}
      workoutId={race.attempt.workoutId}
      header={<SetHeader race={race} nowMs={nowMs} />}
      mostByHand={mostByHand(race, nowMs)}
      startManual={prefersManual}
      onManualChange={setPrefersManual}
      onProgress={noteOpenSet}
      onFinish={(set) => {
        setRestingAt(step);
        finishSet(set);
      }}
      onClose={() => void askToAbort()}
    />
  );
}

/** The race under way if there is one, and otherwise the start line of the run in `?run=`. */
export function RaceScreen(): ReactElement | null {
  const isFocused = useIsFocused();
  const { t } = useTranslation(['races', 'common']);
  const { run: runId = '' } = useLocalSearchParams<{ run?: string }>();
  const { record: run, status, reload } = useRecord(runs, runId);
  const race = useLiveRace((live) => live.race);
  const filedId = useLiveRace((live) => live.filedId);
  const saveFailed = useLiveRace((live) => live.saveFailed);
  // A race whose result this screen is not to open.
  const [passedOverId, passOver] = useState(filedId);
  const resumed = useQuery({
    queryKey: ['resumeRace'],
    queryFn: () => resumeRace().then(() => true),
    gcTime: 0,
  });

  // Under another screen it holds neither the camera nor the GPS preview. The race itself goes on.
  if (!isFocused) return null;
  const underWay = race && isUnderWay(race) ? race : null;
  if (underWay && (underWay.attempt.runId === runId || (!run && status !== 'loading'))) {
    return <UnderWay race={underWay} />;
  }
  if (underWay && run) {
    return (
      <OtherRaceOpen
        race={underWay}
        wantedTitle={run.title}
        onReturn={() => router.setParams({ run: underWay.attempt.runId })}
        onEnd={() => {
          passOver(underWay.attempt.id);
          act({ type: 'abort' });
        }}
      />
    );
  }
  if (filedId && filedId !== passedOverId) return <Redirect href={`/result/${filedId}`} />;
  if (!race && resumed.data && run) return <ReadyView run={run} />;

  const content = (): ReactElement => {
    if (race && saveFailed)
      return <Failed message={t('common:saveFailed')} onRetry={() => void closeRace()} />;
    if (resumed.isError) return <Failed onRetry={() => void resumed.refetch()} />;
    if (status === 'failed') return <Failed onRetry={reload} />;
    return race || resumed.isPending || status === 'loading' ? (
      <Loading />
    ) : (
      <Missing title={t('race.none')} />
    );
  };
  return (
    <DetailScreen testID="race-screen" title={race?.attempt.runTitle ?? t('list.title')}>
      {content()}
    </DetailScreen>
  );
}
