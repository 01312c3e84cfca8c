import type { ExerciseSet } from '@ows/core/contract/workout';
import { isCameraExercise } from '@ows/core/exercises/ids';
import { amountOf } from '@ows/core/workouts/records';
import { router, useLocalSearchParams } from 'expo-router';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DetailScreen, goBack } from '@/components/ui/Screen';
import { Empty, Loading } from '@/components/ui/States';
import { stopSpeaking } from '@/platform/voice';
import { readLink, stationIn, type FormCheckLink, type LinkProblem } from './link';
import { LiveSet } from './LiveSet';
import { NothingCounted } from './NothingCounted';
import { useRecorder } from './useRecorder';

const Demo = lazy(() => import('./demo/Demo'));

function SingleSet(plan: Omit<FormCheckLink, 'demo'>): ReactElement {
  const stationId = stationIn(useLocalSearchParams());
  const { workoutId, keep, finish, failedSave } = useRecorder({ title: null, stationId });
  const [uncounted, setUncounted] = useState<ExerciseSet | null>(null);
  const [byHand, setByHand] = useState(false);
  if (failedSave) return failedSave;
  if (uncounted) {
    return (
      <NothingCounted
        set={uncounted}
        onAgain={(manual) => {
          setByHand(manual);
          setUncounted(null);
        }}
      />
    );
  }
  return (
    <LiveSet
      {...plan}
      mode="single"
      workoutId={workoutId}
      startManual={byHand}
      onProgress={(set) => keep([set])}
      onFinish={(set) => (amountOf(set) > 0 ? finish([set]) : setUncounted(set))}
      onClose={() => {
        stopSpeaking();
        goBack();
      }}
    />
  );
}

function BadLink({ problem }: { problem: LinkProblem }): ReactElement {
  const { t } = useTranslation('formCheck');
  return (
    <DetailScreen testID="form-check-bad-link" title={t('title')}>
      <Empty icon="help-circle" title={t('badLink.title')} message={t(`badLink.${problem}`)}>
        <Button
          testID="to-library"
          kind="secondary"
          label={t('toLibrary')}
          onPress={() => router.replace('/train')}
        />
      </Empty>
    </DetailScreen>
  );
}

export function FormCheckScreen(): ReactElement {
  const link = readLink(useLocalSearchParams());
  if (typeof link === 'string') return <BadLink problem={link} />;
  const { demo, ...plan } = link;
  // A link can change under a mounted screen, and a count must never carry over to another exercise.
  const key = JSON.stringify(plan);
  if (!demo || !isCameraExercise(plan.exerciseId)) return <SingleSet key={key} {...plan} />;
  return (
    <Suspense fallback={<Loading />}>
      <Demo key={key} exerciseId={plan.exerciseId} variant={plan.variant} />
    </Suspense>
  );
}
