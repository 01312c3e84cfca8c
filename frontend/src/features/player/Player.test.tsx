import { rig } from '@/testing/formCheckRig';
import { filmSet } from '@ows/core/body/film';
import { numberedId } from '@ows/core/races/simulate';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { Alert } from 'react-native';
import { workouts } from '@/data/workouts';
import { drafts } from '@/features/form-check/drafts';
import { Player } from './Player';

jest.useFakeTimers();

const STATION = numberedId(7);
const routine = {
  id: numberedId(1),
  title: 'Lunch break',
  level: null,
  blocks: [
    {
      kind: 'straight',
      steps: [
        { exerciseId: 'squat', variant: 'standard', sets: 2, target: 2, restSeconds: 20 },
        { exerciseId: 'crow', variant: 'standard', sets: 1, target: 3, restSeconds: 20 },
      ],
    },
  ],
};
const squats = (amount: number, leadOutSeconds = 5) => filmSet('squat', { amount, fps: 10, leadOutSeconds });
const history = async () => (await workouts.list()).records;

async function waitSeconds(seconds: number) {
  for (let second = 0; second < seconds; second++) await rig.wait(1000);
}

async function press(testID: string) {
  fireEvent.press(screen.getByTestId(testID));
  await rig.wait(0);
}

beforeEach(async () => {
  rig.reset();
  for (const { id } of await history()) await workouts.remove(id);
  render(<Player routine={routine} stationId={STATION} />);
  await rig.wait(0);
});

test('a whole workout runs without a tap or a second load of the model, and is saved as one', async () => {
  await rig.show(squats(3));
  expect(screen.getByTestId('rest-countdown')).toHaveTextContent('20');
  expect(rig.camera).toBeNull();
  await waitSeconds(20);
  expect(screen.getByTestId('rep-count')).toHaveTextContent('0');
  await rig.show(squats(2));
  await waitSeconds(20 + 5 + 3);

  expect(rig.spoken.slice(0, 10)).toEqual([
    'Squat. 2 reps',
    'Go',
    '1',
    '2, Target reached',
    '3',
    'Set done',
    '3 reps, and no faults seen.',
    'Rest 20 seconds. Next: Squat. 2 reps',
    '10 seconds. Get ready',
    'Squat. 2 reps',
  ]);
  expect(rig.spoken.at(-1)).toBe('Workout complete. Well done');
  expect(rig.modelLoads).toBe(1);
  expect(await history()).toMatchObject([
    { title: 'Lunch break', stationId: STATION, sets: [{ reps: 3 }, { reps: 2 }, { holdSeconds: 3 }] },
  ]);
  expect(rig.router.replace).toHaveBeenCalledTimes(1);
});

test('a rest can be lengthened and skipped, and ending early saves the set under way too', async () => {
  await rig.show(squats(2));
  await waitSeconds(2);
  await press('add-rest');
  expect(screen.getByTestId('rest-countdown')).toHaveTextContent('33');
  await press('skip-rest');
  await rig.show(squats(1, 1));
  const sets = [{ reps: 2 }, { reps: 1 }];
  expect((await drafts.list()).records).toMatchObject([{ stationId: STATION, sets }]);

  jest.spyOn(Alert, 'alert').mockImplementation((_title, _message, buttons) => buttons[1].onPress());
  await press('back');
  expect(await history()).toMatchObject([{ stationId: STATION, sets }]);
  expect(await drafts.ids()).toEqual([]);
});

test('a skipped set earns no rest, and a workout with no work is not saved', async () => {
  await press('stop-set');
  expect(screen.getByTestId('current-exercise')).toHaveTextContent('Squat 2/2');
  expect(screen.queryByTestId('rest-sheet')).toBeNull();
  await press('back');
  expect(rig.router.back).toHaveBeenCalled();
  expect(await history()).toEqual([]);
});
