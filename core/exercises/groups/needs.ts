// Pieces of equipment that stand in for each other, the usual one first.
export const HIGH_BARS = ['horizontal_bar', 'horizontal_ladder', 'rings'] as const;
export const BAR_OR_RINGS = ['horizontal_bar', 'rings'] as const;
export const LOW_BARS = ['horizontal_bar', 'rings', 'parallel_bars'] as const;
export const DIP_BARS = ['parallel_bars', 'rings', 'captains_chair'] as const;
export const HAND_SUPPORTS = ['parallel_bars', 'push-up', 'rings', 'captains_chair'] as const;
export const BENCHES = ['box', 'stairs', 'sit-up'] as const;
export const LEG_RAISE_BARS = [
  'horizontal_bar',
  'wall_bars',
  'captains_chair',
  'horizontal_ladder',
  'rings',
] as const;
