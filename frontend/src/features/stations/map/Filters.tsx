import { type Wish, WISHES } from '@ows/core/stations/wishes';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Chip, ChipRow } from '@/components/ui/Chip';

interface Props {
  wishes: readonly Wish[];
  onWishes: (wishes: Wish[]) => void;
  /** Null while the athlete has saved no station. */
  onlySaved: boolean | null;
  onOnlySaved: (onlySaved: boolean) => void;
}

export function Filters({ wishes, onWishes, onlySaved, onOnlySaved }: Props): ReactElement {
  const { t } = useTranslation('map');
  const toggle = (wish: Wish): void =>
    onWishes(WISHES.filter((other) => wishes.includes(other) !== (other === wish)));
  return (
    <ChipRow>
      {onlySaved !== null && (
        <Chip
          testID="filter-saved"
          icon="bookmark"
          label={t('filter.saved')}
          selected={onlySaved}
          onPress={() => onOnlySaved(!onlySaved)}
        />
      )}
      {WISHES.map((wish) => (
        <Chip
          key={wish}
          testID={`filter-${wish}`}
          label={t(`wish.${wish}.label`)}
          selected={wishes.includes(wish)}
          onPress={() => toggle(wish)}
        />
      ))}
    </ChipRow>
  );
}
