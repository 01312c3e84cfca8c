import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { CameraOpening, CameraProblem, PhonePlacement } from '@/features/form-check/live/CameraNotices';
import { CameraPicture } from '@/features/form-check/live/CameraPicture';
import { Stage } from '@/features/form-check/live/Stage';
import { useCamera } from '@/features/form-check/live/useCamera';
import type { FreeWorkout } from './freeWorkout';
import { HowItWorks } from './HowItWorks';
import { RestAdvice, SetReminder } from './PictureNotes';
import { RestBoard } from './RestBoard';

interface Props {
  workout: FreeWorkout;
  onFinish: () => void;
}

/** The camera, which stays open through sets and rests. */
export function FreeCamera({ workout, onFinish }: Props): ReactElement {
  const { t } = useTranslation(['freeTraining', 'formCheck']);
  const { look, problem, retry } = useCamera(workout);
  const { exercise, sets } = useStore(workout.log);
  const inView = useStore(workout.readout, ({ athleteSeen }) => athleteSeen);
  const last = sets.at(-1);
  const placing = { exerciseId: 'squat', variant: 'standard', place: t('place') } as const;

  const withoutCamera = last ? (
    <Button testID="finish-workout" kind="secondary" icon="stop" label={t('finish')} onPress={onFinish} />
  ) : (
    <Button
      testID="to-library"
      kind="secondary"
      label={t('chooseExercise')}
      onPress={() => router.dismissTo('/train')}
    />
  );
  if (problem) {
    return (
      <CameraProblem problem={problem} onRetry={retry}>
        {withoutCamera}
      </CameraProblem>
    );
  }
  if (!look) return <CameraOpening {...placing}>{withoutCamera}</CameraOpening>;

  const controls = exercise ? (
    <Button
      testID="stop-set"
      kind="secondary"
      label={t('formCheck:finishSet')}
      style={styles.control}
      onPress={workout.closeSet}
    />
  ) : (
    <Button testID="finish-workout" label={t('finish')} style={styles.control} onPress={onFinish} />
  );
  const board = last ? <RestBoard key={last.id} workout={workout} /> : <HowItWorks />;
  return (
    <Stage coach={workout} exerciseId={exercise?.exerciseId} board={board} controls={controls}>
      <CameraPicture coach={workout} look={look}>
        {!exercise && !last && !inView && <PhonePlacement {...placing} />}
        {exercise ? (
          <SetReminder key={exercise.exerciseId} movement={exercise} />
        ) : (
          last && <RestAdvice last={last} />
        )}
      </CameraPicture>
    </Stage>
  );
}

const styles = StyleSheet.create({ control: { flex: 1, minHeight: 56 } });
