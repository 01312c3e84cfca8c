import { canDoWith, keyOf, type Movement } from '@ows/core/exercises/catalogue';
import type { Group } from '@ows/core/exercises/facts';
import { searchMovements } from '@ows/core/exercises/search';
import type { EquipmentId } from '@ows/core/stations/equipment';
import { type ReactElement, useDeferredValue, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { ChipRow } from '@/components/ui/Chip';
import { Column } from '@/components/ui/Layout';
import { RowGroup } from '@/components/ui/ListRow';
import { Sheet } from '@/components/ui/Sheet';
import { Empty } from '@/components/ui/States';
import { SearchField } from '@/components/ui/TextField';
import { GroupChips } from '../library/GroupChips';
import { MovementRow } from '../MovementRow';
import { useMovements } from '../useMovements';
import { searchWordsOf } from '../words';

const FIRST_ROWS = 8;

interface Props {
  title?: string;
  /** Where given, only what can be done on it is listed. */
  equipment?: readonly EquipmentId[] | null;
  onPick: (movement: Movement) => void;
  onClose: () => void;
}

export function MovementPicker({ title, equipment, onPick, onClose }: Props): ReactElement {
  const { t } = useTranslation('train');
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<Group | null>(null);
  // The sheet opens with the rows in view and draws the others afterwards.
  const rows = useDeferredValue(Infinity, FIRST_ROWS);
  const found = searchMovements(useMovements(), { query, group }, searchWordsOf)
    .filter((movement) => !equipment || canDoWith(movement, equipment))
    .slice(0, rows);
  // As tall as it can be, so that the search field stays put while the list shrinks.
  const minHeight = useWindowDimensions().height * 0.75;
  return (
    <Sheet testID="exercise-picker" title={title ?? t('builder.add')} onClose={onClose}>
      <Column gap="xs" style={{ minHeight }}>
        <SearchField
          testID="picker-search"
          placeholder={t('library.search')}
          value={query}
          onChangeText={setQuery}
        />
        <ChipRow>
          <GroupChips value={group} onChange={setGroup} />
        </ChipRow>
        {found.length === 0 ? (
          <Empty icon="search" title={t('library.none')} message={t('library.noneHint')} />
        ) : (
          <RowGroup>
            {found.map((movement) => (
              <MovementRow
                key={keyOf(movement)}
                testID={`pick-${keyOf(movement)}`}
                movement={movement}
                onPress={() => onPick(movement)}
              />
            ))}
          </RowGroup>
        )}
      </Column>
    </Sheet>
  );
}
