import type { Level } from '../contract/settings';
import { movementOf } from '../exercises/catalogue';
import type { MovementKey } from '../exercises/ids';
import type { Routine } from './routine';

const MAX = null;
type Row = readonly [movement: MovementKey, sets: number, target: number | null, restSeconds: number];

function builtIn<Id extends string>(
  id: Id,
  level: Level,
  order: Routine['order'],
  rows: readonly Row[],
): Routine & { id: Id } {
  const steps = rows.map(([key, sets, target, restSeconds]) => ({
    ...movementOf(key),
    sets,
    target,
    restSeconds,
  }));
  return { id, title: null, level, order, steps };
}

export const ROUTINES = [
  builtIn('first-steps', 'beginner', 'circuit', [
    ['jumping-jack', 2, 20, 20],
    ['squat', 2, 10, 30],
    ['push-up/knee', 2, 8, 30],
    ['glute-bridge', 2, 12, 30],
    ['plank', 2, 20, 60],
  ]),
  builtIn('easy-legs', 'beginner', 'straight', [
    ['squat', 3, 12, 60],
    ['lunge/reverse', 2, 10, 60],
    ['glute-bridge', 2, 15, 45],
    ['calf-raise', 2, 15, 30],
    ['stretch', 1, 60, 0],
  ]),
  builtIn('core-basics', 'beginner', 'circuit', [
    ['crunch', 3, 12, 30],
    ['glute-bridge', 3, 12, 30],
    ['sit-up', 3, 8, 30],
    ['plank', 3, 20, 60],
  ]),
  builtIn('first-pull-up', 'beginner', 'straight', [
    ['jumping-jack', 1, 30, 30],
    ['dead-hang', 3, 15, 60],
    ['row', 3, 6, 90],
    ['push-up/knee', 2, 8, 60],
    ['plank', 2, 20, 45],
  ]),
  builtIn('bench-basics', 'beginner', 'circuit', [
    ['step-up', 3, 12, 30],
    ['push-up/incline', 3, 8, 30],
    ['squat', 3, 10, 30],
    ['dip/bench', 3, 8, 75],
  ]),
  builtIn('bars-intro', 'beginner', 'circuit', [
    ['row', 3, 6, 45],
    ['squat', 3, 12, 30],
    ['push-up/incline', 3, 8, 45],
    ['dead-hang', 3, 15, 75],
  ]),
  builtIn('machine-circuit', 'beginner', 'circuit', [
    ['cardio-machine', 2, 120, 30],
    ['chest-press', 2, 10, 45],
    ['pull-down', 2, 10, 45],
    ['leg-press', 2, 12, 60],
  ]),
  builtIn('press-and-squat', 'beginner', 'circuit', [
    ['chest-press', 3, 10, 45],
    ['squat', 3, 10, 30],
    ['crunch', 3, 12, 60],
  ]),
  builtIn('pull-and-lunge', 'beginner', 'circuit', [
    ['pull-down', 3, 10, 45],
    ['lunge/reverse', 3, 10, 30],
    ['plank', 3, 20, 60],
  ]),
  builtIn('stand-tall', 'beginner', 'circuit', [
    ['overhead-press', 3, 10, 45],
    ['glute-bridge', 3, 12, 30],
    ['plank', 3, 20, 60],
  ]),
  builtIn('steady-legs', 'beginner', 'straight', [
    ['leg-press', 3, 12, 60],
    ['wall-sit', 2, 20, 45],
    ['calf-raise', 2, 15, 30],
    ['stretch', 1, 60, 0],
  ]),
  builtIn('move-easy', 'beginner', 'straight', [
    ['cardio-machine', 1, 300, 45],
    ['shoulder-wheel', 2, 45, 20],
    ['squat', 2, 8, 45],
    ['calf-raise', 2, 12, 30],
    ['stretch', 2, 40, 15],
  ]),
  builtIn('trail-starter', 'beginner', 'circuit', [
    ['slalom-run', 3, 30, 30],
    ['balance-walk', 3, 30, 20],
    ['squat', 3, 10, 30],
    ['push-up/knee', 3, 8, 60],
  ]),
  builtIn('strong-back', 'beginner', 'circuit', [
    ['back-extension', 3, 10, 45],
    ['sit-up', 3, 10, 45],
    ['glute-bridge', 3, 12, 30],
    ['plank', 3, 20, 60],
  ]),
  builtIn('park-circuit', 'intermediate', 'circuit', [
    ['jumping-jack', 3, 30, 20],
    ['squat', 3, 20, 30],
    ['push-up', 3, 12, 30],
    ['lunge', 3, 16, 30],
    ['sit-up', 3, 15, 30],
    ['plank', 3, 40, 75],
  ]),
  builtIn('sweat', 'intermediate', 'circuit', [
    ['burpee', 4, 8, 30],
    ['squat', 4, 15, 20],
    ['jumping-jack', 4, 40, 20],
    ['push-up', 4, 10, 60],
  ]),
  builtIn('solid-core', 'intermediate', 'circuit', [
    ['leg-raise', 3, 12, 30],
    ['sit-up', 3, 15, 30],
    ['crunch', 3, 20, 30],
    ['plank', 3, 45, 60],
  ]),
  builtIn('push-and-pull', 'intermediate', 'straight', [
    ['jumping-jack', 1, 40, 45],
    ['pull-up', 4, 5, 120],
    ['dip', 4, 8, 90],
    ['row', 3, 10, 75],
    ['push-up', 3, 12, 60],
  ]),
  builtIn('bar-strength', 'intermediate', 'straight', [
    ['row', 1, 8, 60],
    ['pull-up', 3, 5, 120],
    ['pull-up/chin-up', 3, 5, 120],
    ['leg-raise/hanging', 3, 6, 75],
    ['dead-hang', 1, MAX, 0],
  ]),
  builtIn('push-day', 'intermediate', 'straight', [
    ['push-up/knee', 1, 10, 45],
    ['dip', 4, 6, 120],
    ['push-up', 3, 12, 90],
    ['plank', 2, 45, 45],
  ]),
  builtIn('leg-power', 'intermediate', 'straight', [
    ['squat', 2, 15, 45],
    ['box-jump', 3, 8, 90],
    ['lunge/walking', 3, 16, 75],
    ['step-up', 2, 20, 60],
    ['calf-raise', 2, 20, 30],
  ]),
  builtIn('grip-and-swing', 'intermediate', 'circuit', [
    ['monkey-bars', 3, 8, 60],
    ['push-up', 3, 12, 45],
    ['pull-up/chin-up', 3, 4, 60],
    ['lunge', 3, 16, 45],
    ['dead-hang', 3, 25, 90],
  ]),
  builtIn('lumberjack', 'intermediate', 'circuit', [
    ['deadlift', 3, 10, 60],
    ['overhead-press', 3, 10, 60],
    ['hurdle-hop', 3, 12, 45],
    ['lunge/walking', 3, 12, 90],
  ]),
  builtIn('rope-intervals', 'intermediate', 'circuit', [
    ['battle-ropes', 5, 25, 30],
    ['squat', 5, 15, 20],
    ['push-up', 5, 8, 60],
  ]),
  builtIn('no-excuses', 'advanced', 'circuit', [
    ['burpee', 4, 12, 30],
    ['pistol-squat', 4, 8, 45],
    ['push-up', 4, 25, 45],
    ['leg-raise', 4, 18, 30],
    ['plank', 4, 60, 90],
  ]),
  builtIn('single-leg', 'advanced', 'straight', [
    ['squat', 1, 20, 45],
    ['pistol-squat', 4, 10, 120],
    ['box-jump', 4, 10, 90],
    ['lunge/walking', 3, 24, 75],
    ['wall-sit', 1, MAX, 0],
  ]),
  builtIn('five-ten-fifteen', 'advanced', 'circuit', [
    ['pull-up', 10, 5, 20],
    ['push-up', 10, 10, 20],
    ['squat', 10, 15, 45],
  ]),
  builtIn('muscle-up-day', 'advanced', 'straight', [
    ['row', 1, 10, 60],
    ['muscle-up', 5, 2, 150],
    ['pull-up', 3, 10, 120],
    ['dip', 3, 15, 90],
    ['leg-raise/hanging', 3, 10, 60],
  ]),
  builtIn('statics', 'advanced', 'circuit', [
    ['handstand', 4, 30, 75],
    ['l-sit', 4, 15, 75],
    ['dip', 4, 12, 60],
    ['leg-raise/hanging', 4, 10, 120],
  ]),
  builtIn('max-test', 'advanced', 'straight', [
    ['jumping-jack', 1, 40, 60],
    ['pull-up', 1, MAX, 180],
    ['dip', 1, MAX, 180],
    ['squat', 1, MAX, 180],
    ['push-up', 1, MAX, 180],
    ['plank', 1, MAX, 0],
  ]),
] as const;

export type BuiltInRoutine = (typeof ROUTINES)[number];

export function builtInRoutine(id: string): BuiltInRoutine | undefined {
  return ROUTINES.find((routine) => routine.id === id);
}
