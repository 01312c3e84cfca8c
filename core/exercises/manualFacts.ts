import type { ExerciseFacts } from './facts';
import type { CameraExerciseId, LibraryExerciseId } from './ids';

export const MANUAL_FACTS: Record<Exclude<LibraryExerciseId, CameraExerciseId>, ExerciseFacts> = {
  row: {
    group: 'pull',
    muscles: ['upper-back', 'biceps'],
    weight: 'added',
    variants: {
      standard: {
        level: 'beginner',
        range: [6, 15],
        needs: ['horizontal_bar', 'rings', 'parallel_bars'],
        easier: 'dead-hang',
        harder: 'pull-up/chin-up',
        instead: ['pull-down'],
      },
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
        easier: 'squat',
        harder: 'box-jump',
        instead: ['lunge/reverse'],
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
        easier: 'glute-bridge',
        harder: 'deadlift',
        instead: ['glute-bridge'],
      },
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
        needs: ['horizontal_bar', 'rings'],
        easier: 'pull-up',
        instead: ['pull-up', 'dip'],
      },
    },
  },
  'l-sit': {
    group: 'core',
    muscles: ['abs', 'triceps', 'quads'],
    variants: {
      standard: {
        level: 'advanced',
        range: [8, 30],
        needs: ['parallel_bars', 'push-up', 'rings', 'captains_chair'],
        easier: 'leg-raise/hanging',
        instead: ['plank'],
      },
    },
  },
  'pistol-squat': {
    group: 'legs',
    muscles: ['quads', 'glutes', 'calves'],
    weight: 'added-or-assisted',
    variants: { standard: { level: 'advanced', range: [4, 16], easier: 'lunge/walking' } },
  },
  handstand: {
    group: 'push',
    muscles: ['shoulders', 'triceps', 'forearms'],
    variants: {
      standard: { level: 'advanced', range: [15, 60], suits: ['wall', 'wall_bars'], easier: 'plank' },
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
        easier: 'step-up',
        instead: ['hurdle-hop', 'squat'],
      },
    },
  },
  'glute-bridge': {
    group: 'legs',
    muscles: ['glutes', 'hamstrings'],
    weight: 'added',
    variants: { standard: { level: 'beginner', range: [12, 30], harder: 'back-extension' } },
  },
  'calf-raise': {
    group: 'legs',
    muscles: ['calves'],
    weight: 'added',
    variants: {
      standard: { level: 'beginner', range: [15, 35], suits: ['stairs', 'box'], harder: 'hurdle-hop' },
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
        easier: 'dead-hang',
        harder: 'pull-up/chin-up',
        instead: ['dead-hang'],
      },
    },
  },
  'balance-walk': {
    group: 'mobility',
    muscles: ['calves', 'abs'],
    variants: {
      standard: {
        level: 'beginner',
        range: [30, 90],
        needs: ['balance_beam', 'slackline', 'stepping_stones'],
        harder: 'pistol-squat',
        instead: ['calf-raise'],
      },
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
        easier: 'glute-bridge',
        instead: ['back-extension', 'glute-bridge'],
      },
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
        harder: 'handstand',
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
        harder: 'push-up/incline',
        instead: ['push-up/incline', 'push-up/knee'],
      },
    },
  },
  'pull-down': {
    group: 'pull',
    muscles: ['upper-back', 'biceps'],
    weight: 'added',
    variants: {
      standard: {
        level: 'beginner',
        range: [10, 20],
        needs: ['pull_down'],
        harder: 'row',
        instead: ['row', 'dead-hang'],
      },
    },
  },
  'leg-press': {
    group: 'legs',
    muscles: ['quads', 'glutes'],
    weight: 'added',
    variants: {
      standard: {
        level: 'beginner',
        range: [12, 25],
        needs: ['leg_press'],
        harder: 'squat',
        instead: ['squat'],
      },
    },
  },
  'hurdle-hop': {
    group: 'cardio',
    muscles: ['calves', 'quads', 'glutes'],
    variants: {
      standard: {
        level: 'intermediate',
        range: [10, 30],
        needs: ['hurdling', 'beam_jump', 'leapfrog'],
        easier: 'jumping-jack',
        harder: 'box-jump',
        instead: ['jumping-jack'],
      },
    },
  },
  'slalom-run': {
    group: 'cardio',
    muscles: ['quads', 'calves', 'glutes'],
    variants: {
      standard: {
        level: 'beginner',
        range: [30, 90],
        needs: ['slalom'],
        harder: 'hurdle-hop',
        instead: ['jumping-jack'],
      },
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
        easier: 'jumping-jack',
        harder: 'burpee',
        instead: ['burpee'],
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
        harder: 'jumping-jack',
        instead: ['jumping-jack'],
      },
    },
  },
  'shoulder-wheel': {
    group: 'mobility',
    muscles: ['shoulders', 'upper-back'],
    variants: {
      standard: {
        level: 'beginner',
        range: [45, 120],
        needs: ['steering_wheel'],
        harder: 'dead-hang',
        instead: ['stretch'],
      },
    },
  },
  stretch: {
    group: 'mobility',
    muscles: ['hamstrings', 'calves', 'lower-back'],
    variants: { standard: { level: 'beginner', range: [40, 120], suits: ['stretch_bars', 'wall_bars'] } },
  },
};
