import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Notice } from '@/components/ui/Notice';
import { DetailScreen } from '@/components/ui/Screen';
import { Text } from '@/components/ui/Text';
import { exerciseName } from '@/data/exerciseNames';
import { needsHttps } from '@/platform/needsHttps';
import { LONGEST_VIDEO_MINUTES as minutes } from '@/platform/videoFile/types';
import type { FilmedMovement, Refusal } from './types';

interface Props {
  movement: FilmedMovement;
  refusal?: Refusal;
  isPicking?: boolean;
  onPick: () => void;
}

const TIPS = [
  ['view', 'body'],
  ['file', 'film'],
  ['private', 'lock-closed'],
] as const;

export function ChooseVideo({ movement, refusal, isPicking, onPick }: Props): ReactElement {
  const { t } = useTranslation('video');
  const name = exerciseName(movement.exerciseId, movement.variant);
  const footer = (
    <Button
      testID="pick-video"
      icon="film"
      label={t(refusal ? 'chooseAgain' : 'choose')}
      busy={isPicking}
      disabled={needsHttps}
      onPress={onPick}
    />
  );
  return (
    <DetailScreen testID="video-check" title={t('title')} footer={footer}>
      <Column gap="sm">
        <Text variant="title" role="heading" aria-level={2}>
          {name}
        </Text>
        <Text color="textSoft">{t('intro')}</Text>
      </Column>
      {needsHttps && <Notice kind="caution" message={t('needsHttps')} />}
      {refusal && (
        <Notice
          testID="video-refusal"
          kind="fault"
          message={t(`refusal.${refusal.cause}`, { name, minutes, codec: refusal.codec ?? '' })}
        />
      )}
      <RowGroup>
        {TIPS.map(([tip, icon]) => (
          <ListRow
            key={tip}
            testID={`video-tip-${tip}`}
            icon={icon}
            title={t(`tips.${tip}.title`, { minutes })}
            detail={t(`tips.${tip}.detail`)}
          />
        ))}
      </RowGroup>
    </DetailScreen>
  );
}
