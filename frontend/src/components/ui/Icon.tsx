import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';
import { colors, type ColorName } from '@/theme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control around it carries the screen-reader label. */
export function Icon({ name, size = 22, color = 'text' }: Props): ReactElement {
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
