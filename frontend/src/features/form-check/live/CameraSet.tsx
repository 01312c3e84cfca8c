import { modeOf, type CameraExerciseId } from '@ows/core/exercises/ids';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';
import { Button } from '@/components/ui/Button';
import { space } from '@/theme';
import { reminderFor } from '../review/betweenSets';
import type { SetPlan } from '../types';
import { CameraOpening, CameraProblem, PhonePlacement, Reminder } from './CameraNotices';
import { CameraPicture } from './CameraPicture';
import type { LiveCoach } from './liveCoach';
import { Stage } from './Stage';
import { useCamera } from './useCamera';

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
  const noRepYet = useStore(coach.readout, ({ amount }) => amount === 0);
  const [reminder] = useState(() => reminderFor({ exerciseId, variant }));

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

  const controls = (
    <>
      <Button
        testID="manual-entry"
        kind="secondary"
        label={manualLabel}
        style={styles.manual}
        onPress={onManual}
      />
      <Button testID="stop-set" label={stopLabel} style={styles.stop} onPress={onStop} />
    </>
  );
  return (
    <Stage coach={coach} exerciseId={exerciseId} target={target} controls={controls}>
      <CameraPicture coach={coach} look={look}>
        {nobodyYet && <PhonePlacement exerciseId={exerciseId} variant={variant} />}
        {reminder && noRepYet && <Reminder words={reminder} />}
      </CameraPicture>
    </Stage>
  );
}

const styles = StyleSheet.create({
  manual: { flex: 1, paddingHorizontal: space.sm },
  stop: { flex: 1.2, paddingHorizontal: space.sm },
});
