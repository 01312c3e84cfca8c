import { expect, it } from 'vitest';
import { filmSet } from '../body/film';
import { createCoach } from './coach';

const set = (exerciseId, options) => filmSet(exerciseId, { fps: 15, leadOutSeconds: 30, ...options });
const squatter = set('squat', { amount: 3, leadInSeconds: 2 });
const jumper = set('jumping-jack', { amount: 30, leadInSeconds: 0 });
const idler = set('squat', { amount: 0, leadInSeconds: 30 });

/** Plays two people as the pipeline reports them. It learns of a demand `lag` frames late, as a phone's may. */
function coachTwo(exerciseId, people, lag = 0) {
  const coach = createCoach({ exerciseId });
  const demands = Array(lag + 1).fill({ seat: 0, lookAround: true });
  const counts = [];
  for (let index = 0; index < 15 * 14; index++) {
    const { seat, lookAround } = demands.at(-1 - lag);
    const { landmarks, world } = people[1 - seat][index];
    const other = lookAround ? { landmarks, world } : undefined;
    const { demand, cues } = coach.push({ ...people[seat][index], seat, other });
    demands.push(demand);
    counts.push(...cues.filter(({ kind }) => kind === 'count').map(({ reps }) => reps));
  }
  return { ...coach.result(), ...demands.at(-1), counts };
}

it.each([0, 1])('turns from a neighbour or an idler to whoever squats, and loses no rep (lag %i)', (lag) => {
  const alone = coachTwo('squat', [squatter, idler], lag);
  expect(alone).toMatchObject({ reps: 3, seat: 0, lookAround: false });
  for (const first of [jumper, idler]) {
    expect(coachTwo('squat', [first, squatter], lag)).toMatchObject({
      counts: [1, 2, 3],
      repLog: alone.repLog,
      seat: 1,
      lookAround: false,
    });
  }
});

it('prefers whoever waited in the start pose to a neighbour who was already at the same exercise', () => {
  const athlete = set('jumping-jack', { amount: 4, leadInSeconds: 2 });
  expect(coachTwo('jumping-jack', [jumper, athlete])).toMatchObject({ reps: 4, seat: 1 });
  expect(coachTwo('jumping-jack', [athlete, jumper])).toMatchObject({ counts: [1, 2, 3, 4], seat: 0 });
});

it('turns to whoever takes a hold, with all of their time', () => {
  const { holdSeconds, seat } = coachTwo('plank', [idler, set('plank', { amount: 15 })]);
  expect([holdSeconds, seat]).toEqual([13, 1]);
});
