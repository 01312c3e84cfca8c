import { modeOf, type CameraExerciseId } from '@ows/core/exercises/ids';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { Button, IconButton } from '@/components/ui/Button';
import { reportSave } from '@/components/ui/toast';
import { updateSettings } from '@/data/settings';
import { CameraPreview } from '@/platform/pose/CameraPreview';
import { space } from '@/theme';
import type { SetPlan } from '../types';
import { CameraOpening, CameraProblem, PhonePlacement } from './CameraNotices';
import type { LiveCoach } from './liveCoach';
import { Skeleton } from './Skeleton';
import { Stage } from './Stage';
import { deviceCamera, useCamera } from './useCamera';

interface Props {
  plan: SetPlan & { exerciseId: CameraExerciseId };
  coach: LiveCoach;
  onStop: () => void;
  onManual: () => void;
  /** Where given, a camera that cannot be used calls this in place of an explanation. */
  onUnavailable?: () => void;
}

export function CameraSet({ plan, coach, onStop, onManual, onUnavailable }: Props): ReactElement {
  const { t } = useTranslation('formCheck');
  const { look, problem, retry } = useCamera(coach);
  const { mode, exerciseId, variant = 'standard', target } = plan;
  const started = useStore(coach.readout, ({ phase }) => phase !== 'setup');
  const nobodyYet = useStore(coach.readout, ({ athleteSeen }) => !athleteSeen);

  useEffect(() => {
    if (problem) onUnavailable?.();
  }, [problem, onUnavailable]);

  const manualLabel = t(modeOf(exerciseId) === 'hold' ? 'timeMyself' : 'countMyself');
  const stopLabel = t(mode !== 'workout' ? 'stop' : started ? 'finishSet' : 'skipSet');
  const withoutCamera = (
    <>
      <Button testID="manual-entry" kind="secondary" icon="keypad" label={manualLabel} onPress={onManual} />
      {started && (
        <Button testID="stop-set" kind="secondary" icon="stop" label={stopLabel} onPress={onStop} />
      )}
    </>
  );
  if (problem) {
    return (
      <CameraProblem problem={problem} onRetry={retry}>
        {withoutCamera}
      </CameraProblem>
    );
  }
  if (!look) {
    return (
      <CameraOpening exerciseId={exerciseId} variant={variant}>
        {withoutCamera}
      </CameraOpening>
    );
  }

  const flip = (): void =>
    void reportSave(updateSettings({ cameraFacing: look.facing === 'front' ? 'back' : 'front' }));
  const controls = (
    <>
      <IconButton
        solid
        testID="manual-entry"
        icon="keypad"
        label={manualLabel}
        style={styles.side}
        onPress={onManual}
      />
      <Button testID="stop-set" label={stopLabel} style={styles.stop} onPress={onStop} />
      {look.canFlip && (
        <IconButton
          solid
          testID="flip-camera"
          icon="camera-reverse"
          label={t('flip')}
          style={styles.side}
          onPress={flip}
        />
      )}
    </>
  );
  return (
    <Stage coach={coach} exerciseId={exerciseId} target={target} controls={controls}>
      <CameraPreview source={deviceCamera()}>
        <Skeleton coach={coach} mirrored={look.mirrored} />
      </CameraPreview>
      {nobodyYet && (
        <View style={styles.placement}>
          <PhonePlacement exerciseId={exerciseId} variant={variant} />
        </View>
      )}
    </Stage>
  );
}

const styles = StyleSheet.create({
  stop: { flex: 1 },
  side: { width: 56, height: 56 },
  placement: { position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
});
