import type { FactsById } from '../facts';

export const MOBILITY = {
  'balance-walk': {
    group: 'mobility',
    muscles: ['calves', 'abs'],
    variants: {
      standard: {
        level: 'beginner',
        range: [30, 90],
        needs: ['balance_beam', 'slackline', 'stepping_stones'],
        instead: ['calf-raise'],
      },
    },
  },
  'shoulder-wheel': {
    group: 'mobility',
    muscles: ['shoulders', 'upper-back'],
    variants: {
      standard: { level: 'beginner', range: [45, 120], needs: ['steering_wheel'], instead: ['stretch'] },
    },
  },
  stretch: {
    group: 'mobility',
    muscles: ['hamstrings', 'calves', 'lower-back'],
    variants: { standard: { level: 'beginner', range: [40, 120], suits: ['stretch_bars', 'wall_bars'] } },
  },
  'arm-circles': {
    group: 'mobility',
    muscles: ['shoulders'],
    variants: { standard: { level: 'beginner', range: [20, 40] } },
  },
  'leg-swings': {
    group: 'mobility',
    muscles: ['hamstrings', 'glutes'],
    variants: { standard: { level: 'beginner', range: [20, 40] } },
  },
  'cat-cow': {
    group: 'mobility',
    muscles: ['lower-back', 'upper-back'],
    variants: { standard: { level: 'beginner', range: [6, 12] } },
  },
  'wrist-rocks': {
    group: 'mobility',
    muscles: ['forearms'],
    variants: { standard: { level: 'beginner', range: [20, 45] } },
  },
  'deep-squat-hold': {
    group: 'mobility',
    muscles: ['glutes', 'calves', 'quads'],
    variants: { standard: { level: 'beginner', range: [20, 60] } },
  },
  'hip-flexor-stretch': {
    group: 'mobility',
    muscles: ['quads', 'glutes'],
    variants: { standard: { level: 'beginner', range: [40, 90] } },
  },
} satisfies FactsById;
