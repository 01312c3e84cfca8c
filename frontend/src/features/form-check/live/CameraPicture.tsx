import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { IconButton } from '@/components/ui/Button';
import { reportSave } from '@/components/ui/toast';
import { updateSettings } from '@/data/settings';
import { CameraPreview } from '@/platform/pose/CameraPreview';
import type { PreviewLook } from '@/platform/pose/types';
import { space } from '@/theme';
import type { CoachView } from './liveCoach';
import { Skeleton } from './Skeleton';
import { deviceCamera } from './useCamera';

interface Props {
  coach: CoachView;
  look: PreviewLook;
  /** Notes, laid over the top of the picture. */
  children: ReactNode;
}

/** What the open camera sees, with the skeleton and the switch between cameras. */
export function CameraPicture({ coach, look, children }: Props): ReactElement {
  const { t } = useTranslation('formCheck');
  const flip = (): void =>
    void reportSave(updateSettings({ cameraFacing: look.facing === 'front' ? 'back' : 'front' }));
  return (
    <>
      <CameraPreview source={deviceCamera()}>
        <Skeleton coach={coach} mirrored={look.mirrored} />
      </CameraPreview>
      <View style={styles.notes}>{children}</View>
      {look.canFlip && (
        <IconButton
          solid
          testID="flip-camera"
          icon="camera-reverse"
          label={t('flip')}
          style={styles.flip}
          onPress={flip}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  flip: { position: 'absolute', right: space.sm, bottom: space.sm },
  notes: { gap: space.sm, position: 'absolute', top: space.sm, left: space.sm, right: space.sm },
});
