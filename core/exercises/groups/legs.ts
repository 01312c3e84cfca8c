import type { FactsById } from '../facts';
import { BENCHES } from './needs';

export const LEGS = {
  squat: {
    group: 'legs',
    muscles: ['quads', 'glutes', 'hamstrings'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [10, 30] },
      bench: { level: 'beginner', range: [8, 20], needs: BENCHES, instead: ['squat'] },
    },
  },
  lunge: {
    group: 'legs',
    muscles: ['quads', 'glutes', 'hamstrings'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [10, 24], easier: 'lunge/reverse' },
      reverse: { level: 'beginner', range: [10, 24] },
      walking: { level: 'intermediate', range: [12, 30], easier: 'lunge' },
    },
  },
  'wall-sit': {
    group: 'legs',
    muscles: ['quads', 'glutes'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [20, 90], suits: ['wall', 'wall_bars'], easier: 'squat/bench' },
    },
  },
  'step-up': {
    group: 'legs',
    muscles: ['quads', 'glutes', 'calves'],
    weight: 'added',
    variants: {
      standard: {
        level: 'beginner',
        range: [12, 30],
        needs: ['box', 'stairs', 'stepping_stones'],
        instead: ['lunge/reverse'],
        easier: 'squat/bench',
      },
    },
  },
  'pistol-squat': {
    group: 'legs',
    muscles: ['quads', 'glutes', 'calves'],
    weight: 'added-or-assisted',
    variants: {
      standard: { level: 'advanced', range: [4, 16], requires: { 'pistol-squat/assisted': 10 } },
      bench: { level: 'intermediate', range: [6, 16], needs: BENCHES, instead: ['split-squat'] },
      assisted: { level: 'intermediate', range: [6, 16], suits: ['wall_bars'] },
    },
  },
  'box-jump': {
    group: 'legs',
    muscles: ['quads', 'glutes', 'calves'],
    variants: {
      standard: {
        level: 'intermediate',
        range: [6, 15],
        needs: ['box', 'stairs'],
        instead: ['hurdle-hop', 'squat'],
        easier: 'step-up',
      },
    },
  },
  'glute-bridge': {
    group: 'legs',
    muscles: ['glutes', 'hamstrings'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [12, 30] },
      'one-leg': { level: 'intermediate', range: [12, 30] },
    },
  },
  'calf-raise': {
    group: 'legs',
    muscles: ['calves'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [15, 35], suits: ['stairs', 'box'] },
      'one-leg': { level: 'intermediate', range: [16, 40], suits: ['stairs', 'box'], easier: 'calf-raise' },
    },
  },
  deadlift: {
    group: 'legs',
    muscles: ['hamstrings', 'glutes', 'lower-back'],
    weight: 'added',
    variants: {
      standard: {
        level: 'intermediate',
        range: [8, 15],
        needs: ['log_lifting'],
        instead: ['back-extension', 'glute-bridge'],
        easier: 'glute-bridge',
      },
    },
  },
  'leg-press': {
    group: 'legs',
    muscles: ['quads', 'glutes'],
    weight: 'added',
    variants: { standard: { level: 'beginner', range: [12, 25], needs: ['leg_press'], instead: ['squat'] } },
  },
  'jump-squat': {
    group: 'legs',
    muscles: ['quads', 'glutes', 'calves'],
    variants: { standard: { level: 'intermediate', range: [6, 15], easier: 'squat' } },
  },
  'bulgarian-split-squat': {
    group: 'legs',
    muscles: ['quads', 'glutes', 'hamstrings'],
    weight: 'added',
    variants: {
      standard: { level: 'intermediate', range: [10, 24], needs: BENCHES, instead: ['split-squat'] },
    },
  },
  'split-squat': {
    group: 'legs',
    muscles: ['quads', 'glutes'],
    weight: 'added',
    variants: { standard: { level: 'beginner', range: [12, 24] } },
  },
  'cossack-squat': {
    group: 'legs',
    muscles: ['quads', 'glutes', 'hamstrings'],
    weight: 'added',
    variants: { standard: { level: 'intermediate', range: [8, 20], easier: 'split-squat' } },
  },
  'hip-thrust': {
    group: 'legs',
    muscles: ['glutes', 'hamstrings'],
    weight: 'added',
    variants: { standard: { level: 'beginner', range: [10, 25], needs: BENCHES, instead: ['glute-bridge'] } },
  },
  'one-leg-deadlift': {
    group: 'legs',
    muscles: ['hamstrings', 'glutes', 'lower-back'],
    weight: 'added',
    variants: { standard: { level: 'intermediate', range: [10, 24] } },
  },
  'nordic-curl': {
    group: 'legs',
    muscles: ['hamstrings', 'glutes'],
    variants: {
      standard: {
        level: 'advanced',
        range: [2, 8],
        needs: ['wall_bars', 'sit-up'],
        instead: ['one-leg-deadlift'],
        requires: { 'glute-bridge/one-leg': 20 },
      },
    },
  },
} satisfies FactsById;
