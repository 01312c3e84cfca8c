import type { MapPin, PinKind } from '@ows/core/stations/mapMessages';
import { colors } from '../../theme';

/** A pin is drawn in the middle of a touch target of this side, on both maps. */
export const PIN_PX = 48;

export interface PinLook {
  readonly radius: number;
  readonly fill: string;
  readonly ring: string;
  readonly ink: string;
  /** Stroked in `ink`, so that kinds differ in more than colour. */
  readonly glyph: string;
}

const LOOKS: Record<PinKind, PinLook> = {
  cluster: { radius: 20, fill: colors.emberDeep, ring: colors.ember, ink: colors.text, glyph: '' },
  calisthenics: {
    radius: 16,
    fill: colors.ember,
    ring: colors.page,
    ink: colors.page,
    glyph: 'M18 31V17M30 31V17M16 20H32',
  },
  trail: {
    radius: 16,
    fill: colors.good,
    ring: colors.page,
    ink: colors.page,
    glyph: 'M24 16L17.5 27H30.5ZM24 27V32',
  },
  pending: {
    radius: 16,
    fill: colors.card,
    ring: colors.caution,
    ink: colors.caution,
    glyph: 'M20 21A4 4 0 1 1 25.5 24.7Q24 25.3 24 27M24 31V31.1',
  },
  private: {
    radius: 16,
    fill: colors.earnedText,
    ring: colors.page,
    ink: colors.page,
    glyph: 'M18.5 23H29.5V30.5H18.5ZM20.5 23V20A3.5 3.5 0 0 1 27.5 20V23',
  },
  sample: {
    radius: 16,
    fill: colors.card,
    ring: colors.emberLight,
    ink: colors.emberLight,
    glyph: 'M21 16H27M22 16V22L17.5 30.5H30.5L26 22V16',
  },
  you: { radius: 8, fill: colors.info, ring: colors.text, ink: colors.text, glyph: '' },
};

export function lookOf({ kind, selected }: Pick<MapPin, 'kind' | 'selected'>): PinLook {
  return selected ? { ...LOOKS[kind], radius: 21, ring: colors.text } : LOOKS[kind];
}
