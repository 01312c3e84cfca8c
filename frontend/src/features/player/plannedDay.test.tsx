import { rig } from '@/testing/formCheckRig';
import { samplePlan } from '@ows/core/plans/simulate';
import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { plans } from '@/data/plans';
import { workouts } from '@/data/workouts';
import { TodayCard } from '@/features/plans/TodayCard';
import { PlayerScreen } from './PlayerScreen';

jest.useFakeTimers({ now: new Date('2027-01-06T12:00') });
jest.mock('@/data/stations/useStationIndex', () => ({ useStation: () => ({ station: null }) }));

const plan = samplePlan({ goal: 'ten-pull-ups', level: 'intermediate', weekdays: [0, 2, 4] });
const baseline = sampleWorkout(
  '2027-01-04T12:00',
  [
    { exerciseId: 'pull-up', reps: 8 },
    { exerciseId: 'push-up', reps: 16 },
    { exerciseId: 'row', variant: 'knee', reps: 12 },
    { exerciseId: 'split-squat', reps: 18 },
    { exerciseId: 'hollow-hold', reps: 0, holdSeconds: 30 },
    { exerciseId: 'glute-bridge', variant: 'one-leg', reps: 20 },
  ],
  { planDay: { planId: plan.id, day: 'baseline:full' } },
);

async function show(element) {
  render(element);
  await rig.wait(0);
  await rig.wait(0);
}

test("a plan's day is played, shows as done, and raises the next target until it is deleted", async () => {
  rig.reset();
  Object.assign(rig.router, { navigate: jest.fn() });
  AppState.currentState = 'active';
  await Promise.all([plans.put(plan), workouts.put(baseline)]);
  await show(<TodayCard plan={plan} />);
  expect(screen.getByTestId('plan-lines')).toHaveTextContent(/^Pull-up4 × 5 reps/);
  fireEvent.press(screen.getByTestId('start-plan'));
  screen.unmount();

  rig.params = { routineId: 'current' };
  await show(<PlayerScreen />);
  for (let turn = 0; turn < 200 && (await workouts.ids()).length === 1; turn++) {
    const controls = ['skip-rest', 'manual-entry', 'manual-done', 'start-timer'].map((id) =>
      screen.queryByTestId(id),
    );
    const isTiming = screen.queryByTestId('hold-timer') !== null;
    if (!isTiming) fireEvent.press(controls.find(Boolean));
    await rig.wait(isTiming ? 10_000 : 1000);
  }
  screen.unmount();
  const [saved] = (await workouts.list()).records;
  expect(saved).toMatchObject({ title: 'Ten pull-ups: Whole body', planDay: { day: 'build:full' } });

  await show(<TodayCard plan={plan} />);
  expect(screen.getByTestId('plan-today')).toHaveTextContent('Done for today');
  expect(screen.getByTestId('plan-next')).toHaveTextContent('Next: Whole body, on Friday');
  await rig.wait(86_400_000);
  expect(screen.getByTestId('plan-today')).toHaveTextContent('Rest day');
  await rig.wait(86_400_000);
  expect(screen.getByTestId('plan-lines')).toHaveTextContent(/^Pull-up4 × 6 reps/);
  await workouts.remove(saved.id);
  await rig.wait(0);
  expect(screen.getByTestId('plan-lines')).toHaveTextContent(/^Pull-up4 × 5 reps/);
});
