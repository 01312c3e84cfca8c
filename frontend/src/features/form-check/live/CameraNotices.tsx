import { keyOf } from '@ows/core/exercises/catalogue';
import type { CameraExerciseId, VariantId } from '@ows/core/exercises/ids';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { Row } from '@/components/ui/Layout';
import { Notice } from '@/components/ui/Notice';
import { ScreenBody } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { Text } from '@/components/ui/Text';
import { cameraPermission } from '@/platform/cameraPermission';
import { needsHttps } from '@/platform/needsHttps';
import type { PoseErrorKind } from '@/platform/pose/types';
import { colors, space } from '@/theme';

interface Movement {
  exerciseId: CameraExerciseId;
  variant: VariantId;
  /** Where the phone goes, in place of the movement's own advice. */
  place?: string;
}

export function PhonePlacement({ place, ...movement }: Movement): ReactElement {
  const { t } = useTranslation(['formCheck', 'exercises']);
  return (
    <Card testID="phone-placement" style={styles.placement}>
      <Text variant="label" color="emberLight">
        {t('placePhone')}
      </Text>
      <Text variant="small" color="textSoft">
        {place ?? t(`exercises:${keyOf(movement) as CameraExerciseId}.phone`)}
      </Text>
    </Card>
  );
}

/** The cue that the exercise's last set ended on. */
export function Reminder({ words }: { words: string }): ReactElement {
  return (
    <Card testID="reminder" style={styles.reminder}>
      <Text variant="title" color="page" center maxFontSizeMultiplier={1}>
        {words}
      </Text>
    </Card>
  );
}

/** Behind the system's permission dialog, and while the model loads. */
export function CameraOpening({
  children,
  place,
  ...movement
}: Movement & { children: ReactNode }): ReactElement {
  const { t } = useTranslation('formCheck');
  return (
    <ScreenBody tight footer={children}>
      <View style={styles.figure}>
        <ExerciseFigure {...movement} />
      </View>
      <Row testID="camera-opening" style={styles.status}>
        <ActivityIndicator color={colors.ember} aria-hidden />
        <Text variant="heading">{t('camera.opening')}</Text>
      </Row>
      <PhonePlacement {...movement} place={place} />
      <Notice message={t('camera.privacy')} />
    </ScreenBody>
  );
}

interface ProblemProps {
  problem: PoseErrorKind;
  onRetry: () => void;
  /** The way on without a camera. */
  children: ReactNode;
}

export function CameraProblem({ problem, onRetry, children }: ProblemProps): ReactElement {
  const { t } = useTranslation(['formCheck', 'common']);
  const [showSteps, setShowSteps] = useState(false);
  const cause = needsHttps ? 'needsHttps' : problem;
  const footer = (
    <>
      {problem === 'denied' && !showSteps ? (
        <Button
          testID="open-settings"
          icon="settings"
          label={t('common:openSettings')}
          onPress={async () => setShowSteps(!(await cameraPermission.openSettings()))}
        />
      ) : (
        <Button testID="retry" icon="refresh" label={t('common:retry')} onPress={onRetry} />
      )}
      {children}
    </>
  );
  return (
    <ScreenBody tight footer={needsHttps ? children : footer}>
      {showSteps && <Notice testID="settings-steps" message={t('camera.settingsSteps')} />}
      <Empty
        testID={`camera-${cause}`}
        icon="videocam-off"
        title={t(`camera.${cause}.title`)}
        message={t(`camera.${cause}.body`)}
      />
    </ScreenBody>
  );
}

const styles = StyleSheet.create({
  figure: { flexGrow: 1, minHeight: 140 },
  status: { justifyContent: 'center', paddingVertical: space.md },
  reminder: { padding: space.sm, backgroundColor: colors.caution, borderWidth: 0 },
  placement: { padding: space.md, gap: space.xs },
});
