import type { FactsById } from '../facts';
import { BAR_OR_RINGS, HIGH_BARS, LOW_BARS } from './needs';

export const PULL = {
  'pull-up': {
    group: 'pull',
    muscles: ['upper-back', 'biceps', 'forearms'],
    weight: 'added-or-assisted',
    variants: {
      standard: { level: 'intermediate', range: [4, 14], needs: HIGH_BARS, instead: ['pull-down', 'row'] },
      'chin-up': {
        level: 'intermediate',
        range: [4, 10],
        needs: HIGH_BARS,
        instead: ['pull-down', 'row'],
        easier: 'pull-up/negative',
      },
      assisted: { level: 'beginner', range: [5, 12], needs: BAR_OR_RINGS, instead: ['pull-down', 'row'] },
      negative: {
        level: 'beginner',
        range: [2, 6],
        needs: HIGH_BARS,
        instead: ['pull-down', 'row'],
        requires: { 'dead-hang': 20, 'row/knee': 8 },
      },
      wide: {
        level: 'intermediate',
        range: [4, 10],
        needs: ['horizontal_bar', 'horizontal_ladder'],
        instead: ['pull-down', 'row'],
        easier: 'pull-up',
      },
      high: {
        level: 'advanced',
        range: [3, 8],
        needs: BAR_OR_RINGS,
        instead: ['pull-down', 'row'],
        requires: { 'pull-up': 8 },
      },
      archer: {
        level: 'advanced',
        range: [2, 10],
        needs: BAR_OR_RINGS,
        instead: ['pull-down', 'row'],
        easier: 'pull-up/wide',
        requires: { 'pull-up': 12 },
      },
    },
  },
  'dead-hang': {
    group: 'pull',
    muscles: ['forearms', 'upper-back', 'shoulders'],
    weight: 'added',
    variants: {
      standard: {
        level: 'beginner',
        range: [15, 60],
        needs: ['horizontal_bar', 'horizontal_ladder', 'rings', 'wall_bars'],
        instead: ['pull-down', 'plank'],
        easier: 'row/incline',
      },
    },
  },
  row: {
    group: 'pull',
    muscles: ['upper-back', 'biceps'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [6, 15], needs: LOW_BARS, instead: ['pull-down'] },
      incline: {
        level: 'beginner',
        range: [8, 15],
        needs: ['horizontal_bar', 'rings', 'wall_bars'],
        instead: ['pull-down', 'superman'],
      },
      knee: { level: 'beginner', range: [6, 15], needs: LOW_BARS, instead: ['pull-down', 'superman'] },
      decline: { level: 'intermediate', range: [6, 15], needs: LOW_BARS, instead: ['pull-down'] },
      archer: { level: 'advanced', range: [4, 16], needs: BAR_OR_RINGS, instead: ['pull-down'] },
    },
  },
  'muscle-up': {
    group: 'pull',
    muscles: ['upper-back', 'triceps', 'chest', 'biceps'],
    weight: 'added-or-assisted',
    variants: {
      standard: {
        level: 'advanced',
        range: [1, 8],
        needs: BAR_OR_RINGS,
        instead: ['pull-up', 'dip'],
        requires: { 'pull-up': 10, 'pull-up/high': 3, dip: 10 },
      },
    },
  },
  'monkey-bars': {
    group: 'pull',
    muscles: ['forearms', 'upper-back', 'biceps'],
    variants: {
      standard: {
        level: 'intermediate',
        range: [6, 24],
        needs: ['horizontal_ladder'],
        instead: ['dead-hang'],
        easier: 'dead-hang',
      },
    },
  },
  'pull-down': {
    group: 'pull',
    muscles: ['upper-back', 'biceps'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [10, 20], needs: ['pull_down'], instead: ['row', 'dead-hang'] },
    },
  },
  'scapular-pull': {
    group: 'pull',
    muscles: ['upper-back', 'forearms'],
    variants: {
      standard: { level: 'beginner', range: [5, 12], needs: HIGH_BARS, instead: ['pull-down', 'superman'] },
    },
  },
  'flexed-hang': {
    group: 'pull',
    muscles: ['biceps', 'upper-back', 'forearms'],
    variants: {
      standard: { level: 'beginner', range: [5, 20], needs: HIGH_BARS, instead: ['pull-down', 'plank'] },
    },
  },
  'front-lever': {
    group: 'pull',
    muscles: ['upper-back', 'abs', 'forearms'],
    variants: {
      standard: {
        level: 'advanced',
        range: [3, 12],
        needs: BAR_OR_RINGS,
        instead: ['hollow-hold'],
        requires: { 'front-lever/one-leg': 15 },
      },
      tuck: {
        level: 'intermediate',
        range: [5, 20],
        needs: BAR_OR_RINGS,
        instead: ['hollow-hold/tuck'],
        easier: 'row/decline',
        requires: { 'pull-up': 8, 'hollow-hold': 20 },
      },
      'one-leg': {
        level: 'advanced',
        range: [6, 20],
        needs: BAR_OR_RINGS,
        instead: ['hollow-hold'],
        requires: { 'front-lever/tuck': 15 },
      },
    },
  },
  'back-lever': {
    group: 'pull',
    muscles: ['shoulders', 'biceps', 'chest', 'lower-back'],
    variants: {
      standard: {
        level: 'advanced',
        range: [3, 12],
        needs: BAR_OR_RINGS,
        instead: ['plank'],
        requires: { 'back-lever/one-leg': 15 },
      },
      tuck: {
        level: 'intermediate',
        range: [5, 20],
        needs: BAR_OR_RINGS,
        instead: ['plank'],
        requires: { 'german-hang': 20 },
      },
      'one-leg': {
        level: 'advanced',
        range: [6, 20],
        needs: BAR_OR_RINGS,
        instead: ['plank'],
        requires: { 'back-lever/tuck': 15 },
      },
    },
  },
  'german-hang': {
    group: 'pull',
    muscles: ['shoulders', 'chest', 'biceps'],
    variants: {
      standard: {
        level: 'intermediate',
        range: [8, 30],
        needs: BAR_OR_RINGS,
        instead: ['plank'],
        easier: 'leg-raise/knee',
        requires: { 'pull-up': 5, 'leg-raise/knee': 10 },
      },
    },
  },
} satisfies FactsById;
