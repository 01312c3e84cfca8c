import { chosenSets } from '@ows/core/workouts/guesses';
import { MAX_SETS_PER_WORKOUT } from '@ows/core/contract/workout';
import { useLocalSearchParams } from 'expo-router';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { goBack } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { toast } from '@/components/ui/toast';
import { exerciseName } from '@/data/exerciseNames';
import { stationIn } from '@/features/form-check/link';
import { advise } from '@/features/form-check/review/betweenSets';
import { SetFrame } from '@/features/form-check/SetFrame';
import { useRecorder } from '@/features/form-check/useRecorder';
import { prepareVoice, stopSpeaking } from '@/platform/voice';
import { FreeCamera } from './FreeCamera';
import { createFreeWorkout } from './freeWorkout';

export function FreeTrainingScreen(): ReactElement {
  const { t } = useTranslation('freeTraining');
  const stationId = stationIn(useLocalSearchParams());
  const { workoutId, keep, finish, failedSave } = useRecorder({ title: t('title'), stationId });
  const [workout] = useState(() => createFreeWorkout(workoutId));
  const exercise = useStore(workout.log, (log) => log.exercise);
  const isFull = useStore(workout.log, ({ sets }) => sets.length >= MAX_SETS_PER_WORKOUT);
  const [stopped, setStopped] = useState(false);
  const ended = stopped || isFull;

  const welcome = useEffectEvent(() => {
    prepareVoice();
    advise(t('welcome'));
  });
  useEffect(() => welcome(), []);
  useEffect(() => workout.listen({ onProgress: () => keep(workout.setsSoFar()) }), [workout, keep]);

  // From an effect, so that the camera is closed before saving or navigating.
  const save = useEffectEvent(() => {
    workout.closeSet();
    const sets = chosenSets(workout.log.getState().sets);
    if (sets.length > 0) return finish(sets);
    stopSpeaking();
    toast(t('nothingCounted'));
    goBack();
  });
  useEffect(() => {
    if (ended) save();
  }, [ended]);

  const stop = (): void => setStopped(true);
  const title = exercise ? exerciseName(exercise.exerciseId, exercise.variant) : t('title');
  return (
    failedSave ?? (
      <SetFrame testID="free-training" title={title} onClose={stop}>
        {ended ? <Loading /> : <FreeCamera workout={workout} onFinish={stop} />}
      </SetFrame>
    )
  );
}
