import { rig } from '@/testing/formCheckRig';
import { sampleWorkout } from '@ows/core/progress/sampleHistory';
import { render, screen } from '@testing-library/react-native';
import { workouts } from '@/data/workouts';
import { Statistics } from './Statistics';

jest.useFakeTimers({ now: new Date('2027-01-06T18:00') });
jest.mock('@/components/ui/TrendChart', () => ({ TrendChart: () => null }));

test('a streak that ends while the tab stays open is no longer shown', async () => {
  for (const day of ['04', '05', '06'])
    await workouts.put(sampleWorkout(`2027-01-${day}T12:00`, [{ exerciseId: 'squat', reps: 10 }]));
  render(<Statistics />);
  await rig.wait(0);
  expect(screen.getByTestId('streak')).toHaveTextContent(/^3.day/);
  for (let day = 0; day < 2; day++) await rig.wait(86_400_000);
  await rig.wait(0);
  expect(screen.getByTestId('streak')).toHaveTextContent(/^1.week/);
});
