import { keyOf, type Movement } from '@ows/core/exercises/catalogue';
import { alternativesTo } from '@ows/core/workouts/matching';
import type { Play } from '@ows/core/workouts/player/play';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { exerciseName } from '@/data/exerciseNames';
import { MovementPicker } from '@/features/train/builder/MovementPicker';
import { MovementRow } from '@/features/train/MovementRow';

interface Props extends Pick<Play, 'equipment'> {
  from: Movement;
  onPick: (to: Movement) => void;
  onClose: () => void;
}

export function SwapSheet({ from, equipment, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation('player');
  const [showsAll, setShowsAll] = useState(false);
  const title = t('step.swapTitle', { name: exerciseName(from.exerciseId, from.variant) });
  if (showsAll)
    return <MovementPicker title={title} equipment={equipment} onPick={onPick} onClose={onClose} />;
  return (
    <Sheet
      testID="swap-sheet"
      title={title}
      onClose={onClose}
      footer={
        <Button
          testID="swap-other"
          kind="secondary"
          icon="search"
          label={t('step.other')}
          onPress={() => setShowsAll(true)}
        />
      }
    >
      {equipment && (
        <Text variant="small" color="muted">
          {t('step.swapHere')}
        </Text>
      )}
      <RowGroup>
        {alternativesTo(from, equipment).map((movement) => (
          <MovementRow
            key={keyOf(movement)}
            testID={`swap-${keyOf(movement)}`}
            movement={movement}
            onPress={() => onPick(movement)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
