import type { Tone } from '@ows/core/body/drawing/figure';
import { colors } from '../../theme';

/** Far limbs are darker than near ones, and the muscles that only help are paler than the one that works most. */
export const FIGURE_COLORS: Record<Tone, string> = {
  ground: colors.inset,
  shadow: '#1D1D1D',
  edge: 'rgba(14, 14, 14, 0.55)',
  prop: '#555555',
  propSide: '#3A3A3A',
  propTop: '#6A6A6A',
  hair: '#6A5A50',
  nearLit: '#ECE8E3',
  nearShade: '#B4AFAB',
  nearShorts: '#5F6B7C',
  nearShoe: '#8E9AAB',
  nearMuscle: colors.ember,
  nearHelper: colors.emberLight,
  farLit: '#9C9894',
  farShade: '#787471',
  farShorts: '#444D5A',
  farShoe: '#5F6B7C',
  farMuscle: '#B32B00',
  farHelper: '#B0573A',
};
