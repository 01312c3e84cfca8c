import type { ExerciseSet } from '@ows/core/contract/workout';
import { router } from 'expo-router';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { useLeaveGuard } from '@/components/ui/useLeaveGuard';
import { amountOf } from '@ows/core/workouts/records';
import { exerciseName, formatAmount } from '@/data/exerciseNames';
import { stopSpeaking } from '@/platform/voice';
import { createRecorder, type Recorder, type WorkoutHeading } from './recorder';

interface Recording extends Pick<Recorder, 'workoutId' | 'keep'> {
  /** Saves the workout and opens its summary. */
  finish(sets: readonly ExerciseSet[]): void;
  /** What to show in place of the screen after a save that failed. */
  failedSave: ReactElement | null;
}

export function useRecorder(heading: WorkoutHeading): Recording {
  const { t } = useTranslation('formCheck');
  const [recorder] = useState(() => createRecorder(heading));
  const [refused, setRefused] = useState<readonly ExerciseSet[] | null>(null);
  const allowLeaving = useLeaveGuard(refused !== null);
  useEffect(() => () => void recorder.leave(), [recorder]);

  function finish(sets: readonly ExerciseSet[]): void {
    recorder.save(sets).then(
      () => {
        allowLeaving();
        router.replace(`/summary/${recorder.workoutId}`);
      },
      () => {
        stopSpeaking();
        setRefused(sets);
      },
    );
  }

  const failedSave = refused && (
    <DetailScreen
      testID="save-failed"
      title={t('save.failedTitle')}
      footer={<Button testID="save-again" label={t('save.retry')} onPress={() => finish(refused)} />}
    >
      <Notice kind="fault" message={t('save.failedBody')} />
      <RowGroup>
        {refused.map((set) => (
          <ListRow
            key={set.id}
            testID="unsaved-set"
            title={exerciseName(set.exerciseId, set.variant)}
            detail={formatAmount(set.exerciseId, amountOf(set))}
          />
        ))}
      </RowGroup>
    </DetailScreen>
  );
  return { workoutId: recorder.workoutId, keep: recorder.keep, finish, failedSave };
}
