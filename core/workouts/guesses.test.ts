import { expect, it } from 'vitest';
import { choicesFor, chosenSets, takenAs } from './guesses';

const guess = (exerciseId, reps, holdSeconds = 0) => ({
  ...{ exerciseId, reps, holdSeconds, formScore: 80, variant: 'standard' },
  ...{ repLog: [], holdFaults: [], notJudged: [] },
});
const pushUps = {
  ...{ id: 'a', workoutId: 'w', choice: 'push-up' },
  recognised: guess('push-up', 10),
  runnersUp: [guess('burpee', 9), guess('plank', 0, 3), guess('crunch', 1)],
};

it.each([
  ['push-up', { reps: 10, formScore: 80, manual: false }],
  ['burpee', { reps: 9, formScore: 80, manual: false }],
  ['plank', { reps: 0, holdSeconds: 3, manual: false }],
  ['crunch', { reps: 10, formScore: null, manual: true }],
  ['squat', { reps: 10, formScore: null, manual: true }],
])('takes a set as %s', (exerciseId, expected) => {
  expect(takenAs(pushUps, exerciseId)).toMatchObject({ id: 'a', exerciseId, ...expected });
});

it('leaves out what was no set', () => {
  expect(chosenSets([{ ...pushUps, id: 'b', choice: null }, pushUps]).map(({ id }) => id)).toEqual(['a']);
});

it("offers the guesses, then today's exercises, then the same group, and no hold that nothing timed", () => {
  const choices = choicesFor(
    pushUps,
    ['lunge', 'wall-sit'].map((choice) => ({ ...pushUps, choice })),
  );
  expect(choices.slice(0, 5)).toEqual(['push-up', 'burpee', 'plank', 'crunch', 'lunge']);
  expect(choices.indexOf('dip')).toBeLessThan(choices.indexOf('squat'));
  expect(choices).not.toContain('wall-sit');
});
