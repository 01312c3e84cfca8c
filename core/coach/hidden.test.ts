import { expect, it } from 'vitest';
import { filmSet } from '../body/film';
import { coached } from './testing';

const hiding = (frames, fromMs, toMs) =>
  frames.map((frame) =>
    frame.t > fromMs && frame.t < toMs ? { ...frame, landmarks: null, world: null } : frame,
  );

it('counts a rep whose end was hidden by someone crossing, and blames nothing', () => {
  const frames = filmSet('jumping-jack', { amount: 4, secondsEach: 1 });
  const { reps, repLog } = coached(hiding(frames, 3810, 4190), { exerciseId: 'jumping-jack' });
  expect(reps).toBe(4);
  expect(repLog.flatMap(({ faults }) => faults)).toEqual([]);
});

it('takes a burpee of half a second for a slip of the model', () => {
  const slip = filmSet('burpee', { amount: 1, secondsEach: 0.5 });
  expect(coached(slip, { exerciseId: 'burpee' })).toMatchObject({ reps: 0, repLog: [] });
});
