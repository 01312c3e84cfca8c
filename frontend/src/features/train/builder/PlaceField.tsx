import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StepperField } from '../TargetField';

/** The list with the item at `from` replaced by `item`, and moved to `to`. */
export function placed<T>(list: readonly T[], from: number, item: T, to = from): T[] {
  const others = list.filter((_, at) => at !== from);
  return [...others.slice(0, to), item, ...others.slice(to)];
}

interface Props {
  label: string;
  index: number;
  length: number;
  onMove: (to: number) => void;
}

export function PlaceField({ label, index, length, onMove }: Props): ReactElement | null {
  const { t } = useTranslation('train');
  if (length < 2) return null;
  return (
    <StepperField
      testID="position"
      label={label}
      value={index}
      onChange={onMove}
      min={0}
      max={length - 1}
      format={(at) => t('builder.positionOf', { place: at + 1, all: length })}
    />
  );
}
