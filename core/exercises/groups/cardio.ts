import type { FactsById } from '../facts';

export const CARDIO = {
  'jumping-jack': {
    group: 'cardio',
    muscles: ['calves', 'shoulders'],
    variants: { standard: { level: 'beginner', range: [20, 60] } },
  },
  burpee: {
    group: 'cardio',
    muscles: ['quads', 'chest', 'shoulders', 'abs'],
    variants: { standard: { level: 'intermediate', range: [6, 20], easier: 'mountain-climber' } },
  },
  'hurdle-hop': {
    group: 'cardio',
    muscles: ['calves', 'quads', 'glutes'],
    variants: {
      standard: {
        level: 'intermediate',
        range: [10, 30],
        needs: ['hurdling', 'beam_jump', 'leapfrog'],
        instead: ['jumping-jack'],
        easier: 'jumping-jack',
      },
    },
  },
  'slalom-run': {
    group: 'cardio',
    muscles: ['quads', 'calves', 'glutes'],
    variants: {
      standard: { level: 'beginner', range: [30, 90], needs: ['slalom'], instead: ['jumping-jack'] },
    },
  },
  'battle-ropes': {
    group: 'cardio',
    muscles: ['shoulders', 'forearms', 'abs'],
    variants: {
      standard: {
        level: 'intermediate',
        range: [20, 60],
        needs: ['battling_ropes'],
        instead: ['burpee'],
        easier: 'jumping-jack',
      },
    },
  },
  'cardio-machine': {
    group: 'cardio',
    muscles: ['quads', 'calves', 'glutes'],
    variants: {
      standard: {
        level: 'beginner',
        range: [120, 600],
        needs: ['elliptical_trainer', 'exercise_bike', 'rower', 'air_walker'],
        instead: ['jumping-jack'],
      },
    },
  },
  'mountain-climber': {
    group: 'cardio',
    muscles: ['abs', 'shoulders', 'quads'],
    variants: { standard: { level: 'beginner', range: [20, 60], easier: 'plank' } },
  },
  'high-knees': {
    group: 'cardio',
    muscles: ['quads', 'calves', 'abs'],
    variants: { standard: { level: 'beginner', range: [20, 80], easier: 'jumping-jack' } },
  },
} satisfies FactsById;
