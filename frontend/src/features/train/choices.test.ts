import { movementOf } from '@ows/core/exercises/catalogue';
import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { router } from 'expo-router';
import { sayNotYet } from '@/data/trainingLog';
import { workouts } from '@/data/workouts';
import { startAsAdvised } from './choices';

jest.mock('expo-router', () => ({ router: { navigate: jest.fn(), push: jest.fn() } }));

const squatted = (day, reps) =>
  workouts.put(sampleWorkout(`2026-05-0${day}T10:00:00Z`, [{ reps, formScore: 95 }]));

async function play(key) {
  jest.clearAllMocks();
  await startAsAdvised(movementOf(key));
  return [...router.navigate.mock.calls, ...router.push.mock.calls].map(([to]) => to);
}
const pageOf = (id) => [{ pathname: '/exercise/[id]', params: { id } }];

it("starts a card's set with the advised target, and shows the advice once that is a harder rung", async () => {
  await squatted(1, 10);
  expect(await play('squat')).toEqual([
    { pathname: '/form-check/[exercise]', params: { exercise: 'squat', target: '11' } },
  ]);
  await Promise.all([squatted(2, 60), squatted(3, 60)]);
  expect(await play('squat')).toEqual(pageOf('squat'));
});

it('starts nothing that the athlete cannot do yet, or lacks the prerequisites for', async () => {
  await sayNotYet(movementOf('pull-up'));
  expect(await play('pull-up')).toEqual(pageOf('pull-up'));
  expect(await play('muscle-up')).toEqual(pageOf('muscle-up'));
});
