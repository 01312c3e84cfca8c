import { colors, radius, space, TOUCH_TARGET } from '@/theme';

export const DAY_BOX = {
  minHeight: TOUCH_TARGET,
  paddingInline: space.md,
  backgroundColor: colors.card,
  borderRadius: radius.md,
  borderWidth: 1,
  borderStyle: 'solid',
  borderColor: colors.borderStrong,
} as const;
