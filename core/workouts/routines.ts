import type { Level } from '../contract/settings';
import type { Block, Routine } from './routine';
import { allOut, amrap, circuit, emom, inRounds, straight, superset, type Turn } from './shorthand';

const MAX = null;

/** The pulse first, then the joints that will work. None needs equipment. */
const WARM_UPS = {
  whole: [
    ['jumping-jack', 30],
    ['arm-circles', 20],
    ['leg-swings', 30],
    ['squat', 6, 30],
  ],
  upper: [
    ['jumping-jack', 30],
    ['arm-circles', 30],
    ['wrist-rocks', 20],
    ['push-up/wall', 8, 30],
  ],
  lower: [
    ['jumping-jack', 30],
    ['leg-swings', 40],
    ['glute-bridge', 8],
    ['squat', 6, 30],
  ],
  trunk: [
    ['jumping-jack', 20],
    ['cat-cow', 8],
    ['bird-dog', 8, 30],
  ],
  gentle: [
    ['arm-circles', 30],
    ['leg-swings', 40],
    ['cat-cow', 6, 20],
  ],
} satisfies Record<string, Turn[]>;

/** `rehearsal` is an easy version of the hard work that follows. */
export function warmUpFor(part: keyof typeof WARM_UPS, ...rehearsal: Turn[]): Block {
  return inRounds('warm-up', 1, [...WARM_UPS[part], ...rehearsal]);
}

function builtIn<Id extends string>(id: Id, level: Level, ...blocks: Block[]): Routine & { id: Id } {
  return { id, title: null, level, blocks };
}

/** One all-out set each. Pulling, legs and pushing take turns, so that none is tested tired. */
const BASELINES = {
  beginner: builtIn(
    'baseline-beginner',
    'beginner',
    warmUpFor('whole'),
    allOut(
      ['row/incline', 1, MAX, 120],
      ['push-up/knee', 1, MAX, 120],
      ['squat', 1, MAX, 120],
      ['dead-hang', 1, MAX, 120],
      ['plank', 1, MAX, 0],
    ),
  ),
  intermediate: builtIn(
    'baseline-intermediate',
    'intermediate',
    warmUpFor('whole', ['scapular-pull', 5, 60]),
    allOut(
      ['pull-up', 1, MAX, 150],
      ['push-up', 1, MAX, 150],
      ['lunge/reverse', 1, MAX, 150],
      ['row', 1, MAX, 150],
      ['plank', 1, MAX, 0],
    ),
  ),
  advanced: builtIn(
    'max-test',
    'advanced',
    warmUpFor('whole', ['scapular-pull', 6], ['pull-up', 2, 90]),
    allOut(
      ['pull-up', 1, MAX, 180],
      ['dip', 1, MAX, 180],
      ['pistol-squat', 1, MAX, 180],
      ['leg-raise/hanging', 1, MAX, 180],
      ['push-up', 1, MAX, 0],
    ),
  ),
} satisfies Record<Level, Routine>;

export const baselineFor = (level: Level): Routine => BASELINES[level];
export const isBaseline = ({ id, level }: Routine): boolean => level !== null && BASELINES[level].id === id;

export const ROUTINES = [
  builtIn(
    'first-steps',
    'beginner',
    warmUpFor('gentle', ['jumping-jack', 20, 20]),
    circuit(
      2,
      ['squat', 10, 30],
      ['push-up/knee', 6, 30],
      ['glute-bridge', 12, 30],
      ['superman', 8, 30],
      ['plank', 20, 60],
    ),
  ),
  builtIn(
    'easy-legs',
    'beginner',
    warmUpFor('lower'),
    straight(['squat', 3, 12, 60], ['split-squat', 2, 12, 60]),
    superset(2, ['glute-bridge', 15], ['calf-raise', 15, 45]),
    straight(['hip-flexor-stretch', 1, 60, 0]),
  ),
  builtIn(
    'core-basics',
    'beginner',
    warmUpFor('trunk'),
    circuit(3, ['dead-bug', 10, 20], ['glute-bridge', 12, 20], ['crunch', 12, 20], ['plank', 20, 60]),
  ),
  builtIn(
    'first-pull-up',
    'beginner',
    warmUpFor('upper'),
    straight(['scapular-pull', 2, 5, 60], ['flexed-hang', 3, 5, 90]),
    superset(3, ['row/knee', 8, 30], ['push-up/knee', 8, 60]),
    superset(2, ['dead-hang', 15, 20], ['hollow-hold/tuck', 15, 60]),
  ),
  builtIn(
    'bench-basics',
    'beginner',
    warmUpFor('whole'),
    circuit(3, ['step-up', 12, 30], ['push-up/incline', 8, 30], ['hip-thrust', 10, 30], ['dip/bench', 8, 75]),
  ),
  builtIn(
    'bars-intro',
    'beginner',
    warmUpFor('whole'),
    superset(3, ['row/incline', 8, 30], ['push-up/incline', 8, 60]),
    superset(3, ['squat', 12, 20], ['dead-hang', 15, 60]),
  ),
  builtIn(
    'machine-circuit',
    'beginner',
    inRounds('warm-up', 1, [
      ['cardio-machine', 180],
      ['arm-circles', 20, 20],
    ]),
    circuit(2, ['leg-press', 12, 45], ['chest-press', 10, 45], ['pull-down', 10, 75]),
  ),
  builtIn(
    'press-and-squat',
    'beginner',
    warmUpFor('whole'),
    circuit(3, ['chest-press', 10, 45], ['squat', 10, 30], ['superman', 10, 60]),
  ),
  builtIn(
    'pull-and-lunge',
    'beginner',
    warmUpFor('whole'),
    circuit(3, ['pull-down', 10, 45], ['lunge/reverse', 10, 30], ['plank', 20, 60]),
  ),
  builtIn(
    'stand-tall',
    'beginner',
    warmUpFor('gentle'),
    circuit(3, ['overhead-press', 10, 45], ['glute-bridge', 12, 30], ['bird-dog', 10, 30], ['plank', 20, 60]),
  ),
  builtIn(
    'steady-legs',
    'beginner',
    warmUpFor('gentle'),
    straight(['leg-press', 3, 12, 60]),
    superset(2, ['glute-bridge', 12], ['calf-raise', 15, 45]),
    straight(['wall-sit', 2, 20, 45], ['stretch', 1, 60, 0]),
  ),
  builtIn(
    'move-easy',
    'beginner',
    warmUpFor('gentle'),
    straight(['cardio-machine', 1, 300, 45]),
    circuit(2, ['shoulder-wheel', 45, 15], ['squat', 8, 30], ['calf-raise', 12, 30]),
    straight(['stretch', 1, 80, 0]),
  ),
  builtIn(
    'trail-starter',
    'beginner',
    warmUpFor('whole'),
    circuit(3, ['balance-walk', 30, 20], ['slalom-run', 30, 30], ['push-up/knee', 8, 30], ['squat', 10, 60]),
  ),
  builtIn(
    'strong-back',
    'beginner',
    warmUpFor('trunk'),
    circuit(
      3,
      ['back-extension', 10, 45],
      ['dead-bug', 10, 30],
      ['glute-bridge', 12, 30],
      ['side-plank', 30, 60],
    ),
  ),
  BASELINES.beginner,
  builtIn(
    'park-circuit',
    'intermediate',
    warmUpFor('whole'),
    circuit(
      3,
      ['squat', 20, 20],
      ['push-up', 12, 20],
      ['lunge', 16, 20],
      ['sit-up', 15, 20],
      ['plank', 40, 75],
    ),
  ),
  builtIn(
    'sweat',
    'intermediate',
    warmUpFor('whole'),
    emom(12, ['burpee', 8], ['squat', 18], ['push-up', 10], ['jumping-jack', 40]),
  ),
  builtIn(
    'solid-core',
    'intermediate',
    warmUpFor('trunk'),
    circuit(3, ['leg-raise', 12, 30], ['side-plank', 50, 20], ['hollow-hold', 20, 30], ['superman', 12, 60]),
  ),
  builtIn(
    'push-and-pull',
    'intermediate',
    warmUpFor('upper', ['scapular-pull', 6, 60]),
    straight(['pull-up', 4, 5, 120]),
    superset(4, ['dip', 8, 15], ['row', 10, 90]),
    amrap(4, ['push-up', 6], ['squat', 10]),
  ),
  builtIn(
    'bar-strength',
    'intermediate',
    warmUpFor('upper', ['scapular-pull', 6], ['row', 6, 60]),
    straight(['pull-up', 3, 5, 150], ['pull-up/chin-up', 2, 5, 120]),
    superset(3, ['leg-raise/knee', 10, 15], ['push-up', 10, 75]),
    straight(['dead-hang', 1, MAX, 0]),
  ),
  builtIn(
    'push-day',
    'intermediate',
    warmUpFor('upper', ['support-hold', 15, 45]),
    straight(['dip', 4, 6, 120], ['pike-push-up', 3, 6, 90]),
    superset(2, ['push-up', 12, 20], ['hollow-hold', 20, 60]),
  ),
  builtIn(
    'leg-power',
    'intermediate',
    warmUpFor('lower', ['jump-squat', 3, 60]),
    straight(['box-jump', 4, 5, 90], ['bulgarian-split-squat', 3, 16, 90]),
    superset(3, ['one-leg-deadlift', 12, 15], ['calf-raise/one-leg', 20, 60]),
  ),
  builtIn(
    'grip-and-swing',
    'intermediate',
    warmUpFor('whole', ['scapular-pull', 5, 45]),
    circuit(3, ['monkey-bars', 8, 45], ['push-up', 12, 45], ['pull-up/chin-up', 4, 45], ['lunge', 16, 90]),
    straight(['dead-hang', 1, MAX, 0]),
  ),
  builtIn(
    'lumberjack',
    'intermediate',
    warmUpFor('whole', ['glute-bridge', 10, 30]),
    circuit(
      3,
      ['hurdle-hop', 12, 45],
      ['deadlift', 10, 60],
      ['overhead-press', 10, 60],
      ['lunge/walking', 12, 90],
    ),
  ),
  builtIn(
    'rope-intervals',
    'intermediate',
    warmUpFor('whole'),
    emom(12, ['battle-ropes', 25], ['squat', 15], ['sit-up', 12]),
  ),
  BASELINES.intermediate,
  builtIn(
    'no-excuses',
    'advanced',
    warmUpFor('whole', ['cossack-squat', 6, 45]),
    superset(4, ['pistol-squat', 8, 30], ['push-up/archer', 8, 90]),
    amrap(8, ['burpee', 8], ['leg-raise', 12], ['lunge', 16]),
  ),
  builtIn(
    'single-leg',
    'advanced',
    warmUpFor('lower', ['cossack-squat', 8, 60]),
    straight(['box-jump', 3, 5, 90], ['pistol-squat', 4, 10, 120]),
    superset(3, ['one-leg-deadlift', 16, 15], ['calf-raise/one-leg', 24, 75]),
    straight(['wall-sit', 1, MAX, 0]),
  ),
  builtIn(
    'five-by-five',
    'advanced',
    warmUpFor('upper', ['scapular-pull', 6], ['pull-up', 3, 90]),
    straight(['pull-up', 5, 5, 180]),
    superset(4, ['dip', 8, 15], ['row/decline', 10, 120]),
    emom(4, ['leg-raise/hanging', 8]),
  ),
  builtIn(
    'five-ten-fifteen',
    'advanced',
    warmUpFor('whole', ['scapular-pull', 6, 60]),
    amrap(20, ['pull-up', 5], ['push-up', 10], ['squat', 15]),
  ),
  builtIn(
    'muscle-up-day',
    'advanced',
    warmUpFor('upper', ['scapular-pull', 6], ['pull-up', 3, 90]),
    straight(['muscle-up', 4, 2, 150], ['pull-up/high', 3, 4, 120]),
    superset(3, ['dip/straight-bar', 8, 20], ['leg-raise/toes-to-bar', 6, 90]),
  ),
  builtIn(
    'statics',
    'advanced',
    warmUpFor('upper', ['scapular-pull', 6], ['planche-lean', 10, 60]),
    straight(['handstand', 3, 30, 90]),
    superset(4, ['tuck-planche', 8, 60], ['front-lever/tuck', 12, 90]),
    straight(['l-sit', 3, 15, 75]),
  ),
  BASELINES.advanced,
] as const;

export type BuiltInRoutine = (typeof ROUTINES)[number];

export function builtInRoutine(id: string): BuiltInRoutine | undefined {
  return ROUTINES.find((routine) => routine.id === id);
}
