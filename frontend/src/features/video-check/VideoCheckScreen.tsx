import { isCameraExercise, isCameraMovement } from '@ows/core/exercises/ids';
import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { DetailScreen } from '@/components/ui/Screen';
import { Empty } from '@/components/ui/States';
import { readLink } from '../form-check/link';
import { Checking } from './Checking';
import { ChooseVideo } from './ChooseVideo';
import type { FilmedMovement } from './types';
import { useVideoCheck } from './useVideoCheck';
import { VideoSummary } from './VideoSummary';

function VideoCheck(movement: FilmedMovement): ReactElement {
  const { stage, pick, startOver } = useVideoCheck(movement);
  switch (stage.name) {
    case 'choosing':
      return <ChooseVideo movement={movement} {...stage} onPick={pick} />;
    case 'checking':
      return <Checking movement={movement} {...stage} onCancel={startOver} />;
    case 'checked':
      return <VideoSummary {...stage.checked} onAnother={startOver} />;
  }
}

export function VideoCheckScreen(): ReactElement {
  const { t } = useTranslation('video');
  const link = readLink(useLocalSearchParams());
  if (typeof link === 'object' && isCameraExercise(link.exerciseId) && isCameraMovement(link)) {
    const { exerciseId, variant = 'standard' } = link;
    return <VideoCheck key={`${exerciseId}/${variant}`} exerciseId={exerciseId} variant={variant} />;
  }
  return (
    <DetailScreen testID="video-check" title={t('title')}>
      <Empty icon="film" title={t('unknown.title')}>
        <Button
          testID="to-library"
          kind="secondary"
          label={t('unknown.action')}
          onPress={() => router.replace('/train')}
        />
      </Empty>
    </DetailScreen>
  );
}
