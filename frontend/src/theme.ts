export const colors = {
  page: '#0E0E0E',
  card: '#1A1A1A',
  inset: '#242424',
  border: '#2A2A2A',
  borderStrong: '#3A3A3A',
  text: '#FFFFFF',
  textSoft: '#E0E0E0',
  muted: '#9A9A9A',
  ember: '#FF3D00',
  emberLight: '#FF7A4D',
  emberDeep: '#4D1200',
  /** White on ember is only 3.6:1, so small labels on ember take this. */
  onEmber: '#0E0E0E',
  good: '#00E676',
  caution: '#FFC400',
  fault: '#FF1744',
  /** `fault` is too dark to read as small text on a card. */
  faultText: '#FF6B85',
  info: '#3B82F6',
  earned: '#8B5CF6',
  earnedText: '#C4B5FD',
  scrim: 'rgba(0, 0, 0, 0.7)',
  ripple: 'rgba(255, 255, 255, 0.12)',
} as const;

export type ColorName = keyof typeof colors;

export const fonts = {
  display: 'BarlowCondensed_700Bold',
  text: 'Manrope_500Medium',
  bold: 'Manrope_700Bold',
} as const;

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32, huge: 48 } as const;
export const radius = { sm: 6, md: 12, lg: 20, pill: 999 } as const;
export const motionMs = { quick: 150, normal: 220, slow: 320 } as const;

export const TOUCH_TARGET = 48;
export const TAB_BAR_HEIGHT = 72;
/** From this text size on, layouts make room. */
export const LARGE_TEXT_SCALE = 1.25;
/** On a wide screen the app stays a column of this width. */
export const COLUMN_WIDTH = 480;

export function scoreColor(score: number | null): ColorName {
  if (score === null) return 'muted';
  if (score >= 80) return 'good';
  return score >= 60 ? 'caution' : 'faultText';
}
