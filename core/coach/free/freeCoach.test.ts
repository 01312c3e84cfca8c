import { expect, it } from 'vitest';
import { cameraFor } from '../../body/camera';
import { film, filmSet } from '../../body/film';
import { motionOf } from '../../body/motions';
import { standing } from '../../body/motions/stances';
import { armTo, blend } from '../../body/posture';
import { getInto, getOutOf, hold, reps, rest, stand, swingArms, walk, wave } from '../../body/scenes';
import { ORIGIN } from '../../body/vector';
import { CAMERA_EXERCISE_IDS, modeOf } from '../../exercises/ids';
import { createFreeCoach } from './freeCoach';
import { createFreeReplay } from './replay';

const WIDE = { distanceM: 4.5, width: 1280, height: 1280 };
const filmed = (scenes, yawDeg = 60) =>
  film(scenes, cameraFor(motionOf('squat'), { ...WIDE, yawDeg }), { fps: 12, noiseM: 0.005 });

function trained(frames) {
  const coach = createFreeCoach();
  const updates = frames.map((frame) => coach.push(frame));
  const sets = [...updates.map(({ closed }) => closed), coach.closeSet()].filter(Boolean);
  return {
    sets,
    logged: sets.map(({ recognised }) => `${recognised.exerciseId} ${recognised.reps}`),
    named: updates.filter(({ announce }) => announce).map(({ exercise }) => exercise.exerciseId),
  };
}

function setOf(exerciseId, count, waitSeconds = 1) {
  const motion = motionOf(exerciseId);
  return [getInto(motion), rest(motion, waitSeconds), reps(motion, count), getOutOf(motion)];
}

it.each(CAMERA_EXERCISE_IDS)('names %s once, and counts it from the start', (exerciseId) => {
  const isHold = modeOf(exerciseId) === 'hold';
  const amount = isHold ? 16 : motionOf(exerciseId).seconds < 1 ? 8 : 3;
  const { sets, named } = trained(filmSet(exerciseId, { amount, fps: isHold ? 4 : 12, noiseM: 0.005 }));
  expect(named).toEqual([exerciseId]);
  expect(sets.map(({ recognised }) => recognised.reps + recognised.holdSeconds)).toEqual([amount]);
});

it('closes each set after a rest, or when the next exercise begins without one', () => {
  const scenes = [
    ...setOf('squat', 3),
    stand(6),
    ...setOf('squat', 2),
    ...setOf('push-up', 3),
    ...setOf('lunge', 2),
  ];
  const { logged, sets } = trained(filmed(scenes));
  expect(logged).toEqual(['squat 3', 'squat 2', 'push-up 3', 'lunge 2']);
  expect(sets.slice(1).every(({ fromMs }, i) => fromMs > sets[i].toMs)).toBe(true);
});

it('takes the wait before push-ups for no plank', () => {
  expect(trained(filmed(setOf('push-up', 3, 7))).logged).toEqual(['push-up 3']);
});

it('offers the other exercises that counted the work, with their own results', () => {
  const [{ runnersUp }] = trained(filmSet('jump-squat', { amount: 3, fps: 12 })).sets;
  expect(runnersUp[0]).toMatchObject({ exerciseId: 'squat', reps: 3, formScore: expect.any(Number) });
});

it('judges form again in the set after a slow spell', () => {
  const frames = filmed([
    stand(1),
    reps(motionOf('squat'), 7),
    stand(10),
    reps(motionOf('squat'), 3),
    stand(1),
  ]);
  const { sets } = trained(frames.filter(({ t }, i) => t < 7000 || t > 14_000 || i % 5 === 0));
  expect(sets.map(({ recognised }) => recognised.tooSlow)).toEqual([true, undefined]);
});

const upright = standing(ORIGIN);
const bottleUp = { ...upright, arms: [armTo([0.05, 1.6, 0.2], 40), upright.arms[1]] };
const towards = (far) => ({ seconds: 3, posture: ({ travel }) => blend(upright, far, travel) });
const drilled = (id) => [getInto(motionOf(id)), hold(motionOf(id), 17), getOutOf(motionOf(id))];
const EVERYDAY = {
  walking: [walk([-2, 0, 0], [2, 0, 0]), walk([2, 0, 0], [0, 0, -3]), walk([0, 0, -3], [0, 0, 2]), stand(2)],
  drinking: [stand(1), reps(towards(standing(ORIGIN, 1.1, 10)), 1), reps(towards(bottleUp), 3), stand(1)],
  waving: [stand(1), wave(4), swingArms(6)],
  stretching: ['stretch', 'hip-flexor-stretch'].flatMap(drilled),
  'warming up': ['arm-circles', 'leg-swings', 'cat-cow'].flatMap(drilled),
};

it.each(Object.keys(EVERYDAY))('logs nothing for %s', (what) => {
  for (const yawDeg of [10, 80]) expect(trained(filmed(EVERYDAY[what], yawDeg)).logged).toEqual([]);
});

it('replays to the longest set, on the clock of the frames', () => {
  const replay = createFreeReplay();
  expect(replay.result()).toMatchObject({ exercise: null, reps: 0, sets: [] });
  for (const frame of filmed([...setOf('squat', 2), ...setOf('push-up', 4)]))
    replay.push({ ...frame, t: frame.t + 1e6 });
  const { exercise, repTimesMs, sets } = replay.result();
  expect({ exercise, sets: sets.length }).toEqual({ exercise: 'push-up', sets: 2 });
  expect(repTimesMs.map((t) => t > 1e6)).toEqual(Array(4).fill(true));
});
