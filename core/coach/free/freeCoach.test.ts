import { expect, it } from 'vitest';
import { filmSet } from '../../body/film';
import { createFreeReplay } from './replay';

function trained(frames) {
  const replay = createFreeReplay();
  const updates = frames.map((frame) => replay.push(frame));
  return { ...replay.result(), updates };
}

it.each(['squat', 'push-up', 'pull-up', 'burpee'])('names %s once and counts from the first rep', (id) => {
  const { exercise, reps, updates } = trained(filmSet(id, { amount: 4, fps: 15, leadOutSeconds: 9 }));
  expect({ exercise, reps }).toEqual({ exercise: id, reps: 4 });
  expect(updates.filter(({ announce }) => announce)).toHaveLength(1);
  expect(updates.filter(({ closed }) => closed)).toHaveLength(1);
});
