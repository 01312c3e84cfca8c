import { type Group, GROUPS } from '@ows/core/exercises/facts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip } from '@/components/ui/Chip';

interface Props {
  value: Group | null;
  onChange: (group: Group | null) => void;
}

export function GroupChips({ value, onChange }: Props): ReactElement[] {
  const { t } = useTranslation('exercises');
  return GROUPS.map((group) => (
    <Chip
      key={group}
      testID={`filter-${group}`}
      label={t(`group.${group}`)}
      selected={group === value}
      onPress={() => onChange(group === value ? null : group)}
    />
  ));
}
