import type { FactsById } from '../facts';
import { BENCHES, DIP_BARS } from './needs';

export const PUSH = {
  'push-up': {
    group: 'push',
    muscles: ['chest', 'triceps', 'shoulders'],
    weight: 'added',
    variants: {
      standard: { level: 'intermediate', range: [8, 25], suits: ['push-up'] },
      wall: { level: 'beginner', range: [10, 25], suits: ['wall', 'wall_bars'] },
      incline: {
        level: 'beginner',
        range: [8, 20],
        needs: ['push-up', 'box', 'stairs', 'parallel_bars', 'wall_bars'],
        instead: ['push-up/knee'],
      },
      knee: { level: 'beginner', range: [8, 20] },
      negative: { level: 'beginner', range: [3, 8] },
      wide: { level: 'intermediate', range: [8, 20], easier: 'push-up' },
      diamond: { level: 'intermediate', range: [6, 15] },
      decline: { level: 'intermediate', range: [6, 15], needs: BENCHES, instead: ['push-up/diamond'] },
      archer: { level: 'advanced', range: [4, 16], requires: { 'push-up': 20 } },
    },
  },
  dip: {
    group: 'push',
    muscles: ['triceps', 'chest', 'shoulders'],
    weight: 'added-or-assisted',
    variants: {
      standard: { level: 'intermediate', range: [5, 18], needs: DIP_BARS, instead: ['dip/bench', 'push-up'] },
      bench: {
        level: 'beginner',
        range: [8, 20],
        needs: ['box', 'push-up', 'stairs', 'sit-up'],
        instead: ['push-up/knee'],
        easier: 'push-up/incline',
      },
      negative: {
        level: 'intermediate',
        range: [2, 6],
        needs: ['parallel_bars', 'captains_chair'],
        instead: ['dip/bench', 'push-up/negative'],
        requires: { 'support-hold': 15, 'push-up': 8 },
      },
      'straight-bar': {
        level: 'advanced',
        range: [4, 12],
        needs: ['horizontal_bar'],
        instead: ['dip', 'push-up/diamond'],
        requires: { dip: 10 },
      },
    },
  },
  handstand: {
    group: 'push',
    muscles: ['shoulders', 'triceps', 'forearms'],
    variants: {
      standard: {
        level: 'advanced',
        range: [15, 60],
        suits: ['wall', 'wall_bars'],
        requires: { 'pike-hold': 30, 'pike-push-up': 8 },
      },
      free: { level: 'advanced', range: [5, 30], requires: { handstand: 45 } },
    },
  },
  'overhead-press': {
    group: 'push',
    muscles: ['shoulders', 'triceps'],
    weight: 'added',
    variants: {
      standard: {
        level: 'beginner',
        range: [10, 20],
        needs: ['shoulder_press', 'log_lifting'],
        instead: ['push-up/incline', 'push-up/knee'],
      },
    },
  },
  'chest-press': {
    group: 'push',
    muscles: ['chest', 'triceps', 'shoulders'],
    weight: 'added',
    variants: {
      standard: {
        level: 'beginner',
        range: [10, 20],
        needs: ['chest_press'],
        instead: ['push-up/incline', 'push-up/knee'],
      },
    },
  },
  'pike-push-up': {
    group: 'push',
    muscles: ['shoulders', 'triceps'],
    variants: {
      standard: { level: 'intermediate', range: [5, 12], easier: 'push-up', requires: { 'push-up': 10 } },
      decline: { level: 'intermediate', range: [4, 12], needs: BENCHES, instead: ['pike-push-up'] },
    },
  },
  'support-hold': {
    group: 'push',
    muscles: ['triceps', 'shoulders', 'chest'],
    variants: { standard: { level: 'beginner', range: [10, 40], needs: DIP_BARS, instead: ['plank'] } },
  },
  'pike-hold': {
    group: 'push',
    muscles: ['shoulders', 'triceps', 'forearms'],
    variants: { standard: { level: 'intermediate', range: [15, 45], needs: BENCHES, instead: ['plank'] } },
  },
  'handstand-push-up': {
    group: 'push',
    muscles: ['shoulders', 'triceps'],
    variants: {
      standard: {
        level: 'advanced',
        range: [2, 8],
        suits: ['wall', 'wall_bars'],
        requires: { handstand: 45, 'pike-push-up/decline': 8 },
      },
    },
  },
  crow: {
    group: 'push',
    muscles: ['shoulders', 'forearms', 'triceps'],
    variants: { standard: { level: 'intermediate', range: [8, 30] } },
  },
  'planche-lean': {
    group: 'push',
    muscles: ['shoulders', 'chest', 'abs'],
    variants: {
      standard: { level: 'intermediate', range: [10, 30], easier: 'push-up', requires: { 'push-up': 15 } },
    },
  },
  'tuck-planche': {
    group: 'push',
    muscles: ['shoulders', 'chest', 'abs'],
    variants: {
      standard: {
        level: 'advanced',
        range: [4, 20],
        needs: ['push-up', 'parallel_bars'],
        instead: ['planche-lean'],
        requires: { 'planche-lean': 20, dip: 10 },
      },
    },
  },
} satisfies FactsById;
