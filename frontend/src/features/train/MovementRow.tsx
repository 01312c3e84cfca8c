import { factsOf, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { isOwnExercise } from '@ows/core/exercises/ids';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Thumbnail } from '@/components/figure/Thumbnail';
import { ListRow } from '@/components/ui/ListRow';
import { openExercise } from '@/data/trainingLinks';
import { nameOf } from './words';

interface Props {
  movement: Movement;
  /** The movement's level unless given. */
  detail?: string;
  testID?: string;
  /** Where a set of it would be done. Unless given, the station that this screen was opened from. */
  stationId?: string;
  /** Opens the exercise's page unless given. */
  onPress?: () => void;
}

export function MovementRow({ movement, detail, testID, stationId, onPress }: Props): ReactElement {
  const { t } = useTranslation('exercises');
  const { station } = useLocalSearchParams<{ station?: string }>();
  return (
    <ListRow
      testID={testID ?? `movement-${keyOf(movement)}`}
      title={nameOf(movement)}
      detail={
        detail ??
        (isOwnExercise(movement.exerciseId) ? t('group.own') : t(`level.${factsOf(movement).level}`))
      }
      leading={<Thumbnail movement={movement} />}
      onPress={onPress ?? (() => openExercise(movement, stationId ?? station))}
    />
  );
}
