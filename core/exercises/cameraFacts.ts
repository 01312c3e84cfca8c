import type { ExerciseFacts } from './facts';
import type { CameraExerciseId } from './ids';

const HIGH_BARS = ['horizontal_bar', 'horizontal_ladder', 'rings'] as const;

export const CAMERA_FACTS: Record<CameraExerciseId, ExerciseFacts> = {
  squat: {
    group: 'legs',
    muscles: ['quads', 'glutes', 'hamstrings'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [10, 30], easier: 'wall-sit', harder: 'lunge/reverse' },
    },
  },
  'push-up': {
    group: 'push',
    muscles: ['chest', 'triceps', 'shoulders'],
    weight: 'added',
    variants: {
      standard: {
        level: 'intermediate',
        range: [8, 25],
        suits: ['push-up'],
        easier: 'push-up/knee',
        harder: 'dip',
      },
      knee: { level: 'beginner', range: [8, 20], easier: 'push-up/incline', harder: 'push-up' },
      incline: {
        level: 'beginner',
        range: [8, 20],
        needs: ['push-up', 'box', 'stairs', 'parallel_bars', 'wall_bars'],
        harder: 'push-up/knee',
        instead: ['push-up/knee'],
      },
    },
  },
  lunge: {
    group: 'legs',
    muscles: ['quads', 'glutes', 'hamstrings'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [10, 24], easier: 'lunge/reverse', harder: 'lunge/walking' },
      reverse: { level: 'beginner', range: [10, 24], easier: 'squat', harder: 'lunge' },
      walking: { level: 'intermediate', range: [12, 30], easier: 'lunge', harder: 'pistol-squat' },
    },
  },
  'pull-up': {
    group: 'pull',
    muscles: ['upper-back', 'biceps', 'forearms'],
    weight: 'added-or-assisted',
    variants: {
      standard: {
        level: 'intermediate',
        range: [4, 14],
        needs: HIGH_BARS,
        easier: 'pull-up/chin-up',
        harder: 'muscle-up',
        instead: ['pull-down', 'row'],
      },
      'chin-up': {
        level: 'intermediate',
        range: [4, 10],
        needs: HIGH_BARS,
        easier: 'row',
        harder: 'pull-up',
        instead: ['pull-down', 'row'],
      },
    },
  },
  plank: {
    group: 'core',
    muscles: ['abs', 'shoulders', 'glutes'],
    weight: 'added',
    variants: { standard: { level: 'beginner', range: [20, 90], easier: 'glute-bridge', harder: 'l-sit' } },
  },
  dip: {
    group: 'push',
    muscles: ['triceps', 'chest', 'shoulders'],
    weight: 'added-or-assisted',
    variants: {
      standard: {
        level: 'intermediate',
        range: [5, 18],
        needs: ['parallel_bars', 'rings', 'captains_chair'],
        easier: 'dip/bench',
        harder: 'muscle-up',
        instead: ['dip/bench', 'push-up'],
      },
      bench: {
        level: 'beginner',
        range: [8, 20],
        needs: ['box', 'push-up', 'stairs', 'sit-up'],
        easier: 'push-up/incline',
        harder: 'dip',
        instead: ['push-up/knee'],
      },
    },
  },
  'sit-up': {
    group: 'core',
    muscles: ['abs'],
    weight: 'added',
    variants: {
      standard: {
        level: 'beginner',
        range: [10, 30],
        suits: ['sit-up'],
        easier: 'crunch',
        harder: 'leg-raise',
      },
    },
  },
  crunch: {
    group: 'core',
    muscles: ['abs'],
    variants: { standard: { level: 'beginner', range: [12, 30], suits: ['sit-up'], harder: 'sit-up' } },
  },
  'leg-raise': {
    group: 'core',
    muscles: ['abs', 'quads'],
    variants: {
      standard: {
        level: 'intermediate',
        range: [8, 20],
        suits: ['sit-up'],
        easier: 'sit-up',
        harder: 'leg-raise/hanging',
      },
      hanging: {
        level: 'advanced',
        range: [5, 15],
        needs: ['horizontal_bar', 'wall_bars', 'captains_chair', 'horizontal_ladder', 'rings'],
        easier: 'leg-raise',
        harder: 'l-sit',
        instead: ['leg-raise'],
      },
    },
  },
  'jumping-jack': {
    group: 'cardio',
    muscles: ['calves', 'shoulders'],
    variants: { standard: { level: 'beginner', range: [20, 60], harder: 'burpee' } },
  },
  burpee: {
    group: 'cardio',
    muscles: ['quads', 'chest', 'shoulders', 'abs'],
    variants: { standard: { level: 'intermediate', range: [6, 20], easier: 'jumping-jack' } },
  },
  'wall-sit': {
    group: 'legs',
    muscles: ['quads', 'glutes'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [20, 90], suits: ['wall', 'wall_bars'], harder: 'squat' },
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
        harder: 'row',
        instead: ['pull-down', 'plank'],
      },
    },
  },
};
