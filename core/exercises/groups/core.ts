import type { FactsById } from '../facts';
import { HAND_SUPPORTS, LEG_RAISE_BARS } from './needs';

export const CORE = {
  plank: {
    group: 'core',
    muscles: ['abs', 'shoulders', 'glutes'],
    weight: 'added',
    variants: { standard: { level: 'beginner', range: [20, 90] } },
  },
  'sit-up': {
    group: 'core',
    muscles: ['abs'],
    weight: 'added',
    variants: { standard: { level: 'beginner', range: [10, 30], suits: ['sit-up'], easier: 'crunch' } },
  },
  crunch: {
    group: 'core',
    muscles: ['abs'],
    variants: { standard: { level: 'beginner', range: [12, 30], suits: ['sit-up'], easier: 'dead-bug' } },
  },
  'leg-raise': {
    group: 'core',
    muscles: ['abs', 'quads'],
    variants: {
      standard: { level: 'intermediate', range: [8, 20], suits: ['sit-up'] },
      knee: {
        level: 'intermediate',
        range: [6, 15],
        needs: LEG_RAISE_BARS,
        instead: ['leg-raise'],
        requires: { 'dead-hang': 20 },
      },
      hanging: { level: 'advanced', range: [5, 15], needs: LEG_RAISE_BARS, instead: ['leg-raise'] },
      'toes-to-bar': {
        level: 'advanced',
        range: [3, 10],
        needs: ['horizontal_bar', 'wall_bars', 'horizontal_ladder', 'rings'],
        instead: ['leg-raise'],
        requires: { 'leg-raise/hanging': 8 },
      },
    },
  },
  'back-extension': {
    group: 'core',
    muscles: ['lower-back', 'glutes', 'hamstrings'],
    weight: 'added',
    variants: {
      standard: {
        level: 'beginner',
        range: [10, 20],
        needs: ['hyperextension'],
        instead: ['glute-bridge'],
        easier: 'superman',
      },
    },
  },
  'l-sit': {
    group: 'core',
    muscles: ['abs', 'triceps', 'quads'],
    variants: {
      standard: { level: 'advanced', range: [8, 30], needs: HAND_SUPPORTS, instead: ['plank'] },
      tuck: {
        level: 'intermediate',
        range: [8, 30],
        needs: HAND_SUPPORTS,
        instead: ['hollow-hold/tuck'],
        easier: 'support-hold',
        requires: { 'support-hold': 20 },
      },
      'one-leg': { level: 'intermediate', range: [10, 30], needs: HAND_SUPPORTS, instead: ['hollow-hold'] },
    },
  },
  superman: {
    group: 'core',
    muscles: ['lower-back', 'glutes', 'upper-back'],
    variants: { standard: { level: 'beginner', range: [8, 20], easier: 'bird-dog' } },
  },
  'side-plank': {
    group: 'core',
    muscles: ['abs', 'shoulders', 'glutes'],
    variants: { standard: { level: 'beginner', range: [20, 90], easier: 'plank' } },
  },
  'hollow-hold': {
    group: 'core',
    muscles: ['abs', 'quads'],
    variants: {
      standard: { level: 'intermediate', range: [15, 45] },
      tuck: { level: 'beginner', range: [15, 45] },
    },
  },
  'dead-bug': {
    group: 'core',
    muscles: ['abs'],
    variants: { standard: { level: 'beginner', range: [8, 20] } },
  },
  'bird-dog': {
    group: 'core',
    muscles: ['lower-back', 'glutes', 'abs'],
    variants: { standard: { level: 'beginner', range: [8, 20] } },
  },
} satisfies FactsById;
