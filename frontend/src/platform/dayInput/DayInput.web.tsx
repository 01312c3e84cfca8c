import type { ReactElement } from 'react';
import { colors, fonts } from '@/theme';
import { DAY_BOX } from './look';
import type { DayInputProps } from './types';

export function DayInput({ testID, label, value, earliest, latest, onChange }: DayInputProps): ReactElement {
  return (
    <input
      type="date"
      data-testid={testID}
      aria-label={label}
      required
      value={value}
      min={earliest}
      max={latest}
      onChange={({ target }) => onChange(target.value)}
      style={{ ...DAY_BOX, fontFamily: fonts.text, fontSize: 16, color: colors.text, colorScheme: 'dark' }}
    />
  );
}
