import type { VideoProgress } from '@ows/core/video/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Layout';
import { ProgressBar } from '@/components/ui/Progress';
import { DetailScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { exerciseName, formatAmount } from '@/data/exerciseNames';
import { useScreenAwake } from '@/platform/keepAwake';
import type { VideoReaderProps } from '@/platform/videoFile/types';
import { VideoReader } from '@/platform/videoFile/VideoReader';
import { space } from '@/theme';
import type { FilmedMovement } from './types';

interface Props {
  movement: FilmedMovement;
  reader: VideoReaderProps;
  /** None until the first frame. */
  progress?: VideoProgress;
  onCancel: () => void;
}

export function Checking({ movement, reader, progress, onCancel }: Props): ReactElement {
  const { t } = useTranslation(['video', 'common']);
  useScreenAwake();
  const { share = 0, amount = 0 } = progress ?? {};
  const doing = t(progress ? 'checking' : 'opening');
  const footer = (
    <Button testID="cancel-video" kind="secondary" label={t('common:cancel')} onPress={onCancel} />
  );
  return (
    <DetailScreen testID="video-checking" title={t('title')} footer={footer} scroll={false}>
      <Column grow gap="xl" style={styles.middle}>
        <Column gap="xs">
          <Text variant="label" color="muted" center>
            {exerciseName(movement.exerciseId, movement.variant)}
          </Text>
          <Text testID="video-amount" variant="numeral" center style={styles.amount}>
            {formatAmount(movement.exerciseId, amount)}
          </Text>
        </Column>
        <Column gap="sm">
          <ProgressBar progress={share} thickness={8} label={doing} />
          <Row style={styles.apart}>
            <Text variant="small" color="textSoft">
              {doing}
            </Text>
            <Text variant="smallStrong">
              {t('percent', { value: Math.min(100, Math.round(100 * share)) })}
            </Text>
          </Row>
        </Column>
      </Column>
      <VideoReader {...reader} />
    </DetailScreen>
  );
}

const styles = StyleSheet.create({
  middle: { justifyContent: 'center', paddingHorizontal: space.xl },
  amount: { fontSize: 64 },
  apart: { justifyContent: 'space-between' },
});
