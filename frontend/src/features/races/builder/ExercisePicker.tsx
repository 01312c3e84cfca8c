import { canDoWith } from '@ows/core/exercises/catalogue';
import { EXERCISE_IDS, isCameraExercise, type ExerciseId } from '@ows/core/exercises/ids';
import type { EquipmentId } from '@ows/core/stations/equipment';
import { foldText } from '@ows/core/stations/placesText';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Empty } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { exerciseName } from '@/data/exerciseNames';

/** Null equipment is a station that this device no longer knows, about which nothing can be said. */
export function lacksEquipment(exerciseId: ExerciseId, equipment: readonly EquipmentId[] | null): boolean {
  return equipment !== null && !canDoWith({ exerciseId, variant: 'standard' }, equipment);
}

interface Props {
  equipment: readonly EquipmentId[] | null;
  onPick: (exerciseId: ExerciseId) => void;
  onClose: () => void;
}

export function ExercisePicker({ equipment, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation('races');
  const [search, setSearch] = useState('');
  const lacks = (id: ExerciseId): boolean => lacksEquipment(id, equipment);
  const found = EXERCISE_IDS.filter((id) => foldText(exerciseName(id)).includes(foldText(search))).sort(
    (a, b) => Number(lacks(a)) - Number(lacks(b)),
  );
  return (
    <Sheet testID="exercise-picker" title={t('builder.pickExercise')} onClose={onClose}>
      <SearchField
        testID="exercise-search"
        placeholder={t('builder.searchExercises')}
        value={search}
        onChangeText={setSearch}
      />
      {found.length === 0 ? (
        <Empty icon="search" title={t('builder.noExercises')} />
      ) : (
        <RowGroup>
          {found.map((id) => (
            <ListRow
              key={id}
              testID={`pick-${id}`}
              icon={lacks(id) ? 'warning' : isCameraExercise(id) ? 'videocam' : 'hand-left'}
              color={lacks(id) ? 'caution' : undefined}
              title={exerciseName(id)}
              detail={t(
                lacks(id)
                  ? 'builder.noEquipment'
                  : isCameraExercise(id)
                    ? 'builder.byCamera'
                    : 'builder.byHand',
              )}
              onPress={() => onPick(id)}
            />
          ))}
        </RowGroup>
      )}
    </Sheet>
  );
}
