import type { EquipmentId } from '@ows/core/stations/equipment';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { EquipmentChoice } from '../EquipmentGrid';

interface Props {
  value: readonly EquipmentId[];
  onChange: (value: EquipmentId[]) => void;
  /** How many stations in view pass the filter. */
  count: number;
  onClose: () => void;
}

export function FilterSheet({ value, onChange, count, onClose }: Props): ReactElement {
  const { t } = useTranslation('map');
  return (
    <Sheet
      testID="filter-sheet"
      title={t('filter.title')}
      onClose={onClose}
      footer={<Button testID="filter-done" label={t('filter.show', { count })} onPress={onClose} />}
    >
      <Text variant="small" color="muted">
        {t('filter.hint')}
      </Text>
      <EquipmentChoice testID="filter" value={value} onChange={onChange} />
    </Sheet>
  );
}
