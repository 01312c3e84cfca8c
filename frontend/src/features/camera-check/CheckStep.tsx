import { createCameraReader } from '@ows/core/pose/cameraCheck';
import type { PoseFrame } from '@ows/core/pose/frame';
import { useEffect, useEffectEvent, useRef, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ScreenBody } from '@/components/ui/Screen';
import { Loading } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { CameraProblem } from '@/features/form-check/live/CameraNotices';
import { SkeletonLayer, type DrawSkeleton } from '@/features/form-check/live/Skeleton';
import { deviceCamera, useCamera, type FrameSink } from '@/features/form-check/live/useCamera';
import { useInForeground } from '@/platform/foreground';
import { useScreenAwake } from '@/platform/keepAwake';
import { CameraPreview } from '@/platform/pose/CameraPreview';
import { speak } from '@/platform/voice';
import { space } from '@/theme';
import { notRead, STEPS, type Step, type StepResult } from './steps';

const SECONDS_A_STEP = 15;

interface Props {
  step: Step;
  onDone: (result: StepResult) => void;
}

/** One camera held one way. It ends as soon as it passes, and otherwise with what was seen when time is up. */
export function CheckStep({ step, onDone }: Props): ReactElement {
  const { t } = useTranslation('cameraCheck');
  const draw = useRef<DrawSkeleton>(null);
  const latest = useRef(notRead('noFrames'));
  const [passed, setPassed] = useState(false);
  const [seconds, setSeconds] = useState(SECONDS_A_STEP);
  const [sink] = useState((): FrameSink => {
    let read = createCameraReader(step.sideways);
    return {
      push(frame: PoseFrame) {
        const { sight, framesPerSecond } = read(frame);
        latest.current = { outcome: sight, framesPerSecond };
        draw.current?.(frame, []);
        if (sight === 'pass') setPassed(true);
      },
      // The time in another app is not the camera's.
      interrupt() {
        read = createCameraReader(step.sideways);
      },
    };
  });
  const { look, problem, retry } = useCamera(sink, step.facing);
  const lacking = look && look.facing !== step.facing;
  const obstacle = lacking ? 'noCamera' : problem === 'denied' ? null : problem;
  const inForeground = useInForeground();
  const looking = Boolean(look) && !lacking;
  const how = t(`steps.${step.id}.how`);
  useScreenAwake();

  const finish = useEffectEvent(onDone);
  const over = looking && (passed || seconds === 0);
  useEffect(() => {
    if (obstacle) finish(notRead(obstacle));
    else if (over) finish(latest.current);
  }, [obstacle, over]);

  useEffect(() => {
    if (!looking || !inForeground) return;
    // With the back camera the owner cannot see the screen.
    speak(`${how} ${t('raise')}.`);
    const timer = setInterval(() => setSeconds((left) => left - 1), 1000);
    return () => clearInterval(timer);
  }, [looking, inForeground, how, t]);

  const skip = (
    <Button
      testID="skip-step"
      kind="secondary"
      label={t('skip')}
      onPress={() => onDone(notRead('skipped'))}
    />
  );
  if (problem === 'denied')
    return (
      <CameraProblem problem={problem} onRetry={retry}>
        {skip}
      </CameraProblem>
    );

  const footer = (
    <>
      <Column gap="xs" style={styles.words}>
        <Text testID="check-progress" variant="label" color="emberLight">
          {t('progress', { number: STEPS.indexOf(step) + 1, total: STEPS.length, seconds })}
        </Text>
        <Text variant="title" role="heading">
          {t('raise')}
        </Text>
        <Text testID="check-step" variant="strong">
          {t(`steps.${step.id}.name`)}
        </Text>
        <Text color="textSoft">{how}</Text>
      </Column>
      {skip}
    </>
  );
  return (
    <ScreenBody scroll={false} footer={footer}>
      <View style={styles.picture}>
        {look ? (
          <CameraPreview source={deviceCamera()}>
            <SkeletonLayer ref={draw} mirrored={look.mirrored} color="text" />
          </CameraPreview>
        ) : (
          <Loading />
        )}
      </View>
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  picture: { flex: 1, overflow: 'hidden' },
  words: { paddingBottom: space.xs },
});
