import { keyOf, MOVEMENTS } from '@ows/core/exercises/catalogue';
import { MANUAL_EXERCISE_IDS } from '@ows/core/exercises/ids';
import {
  act,
  configure,
  fireEvent,
  render,
  renderHook,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { router } from 'expo-router';
import { AccessibilityInfo } from 'react-native';
import { ExerciseFigure } from '@/components/figure/ExerciseFigure';
import { newId } from '@/data/ids';
import { useSettings } from '@/data/settings';
import exercises from '@/locales/en/exercises.json';
import { ExerciseScreen } from './exercise/ExerciseScreen';
import { ownRoutines, useRoutine } from '@/data/routines';
import { nameOf } from './words';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn() },
  useIsFocused: () => false,
  useLocalSearchParams: () => ({ id: 'dip', variant: 'no-such-variant' }),
}));

// The drawing's code is compiled when it is first asked for.
configure({ asyncUtilTimeout: 30_000 });

it('gives every movement a name of its own', () => {
  expect(new Set(MOVEMENTS.map(nameOf)).size).toBe(MOVEMENTS.length);
});

it('says where to put the phone for everything that the camera counts', () => {
  const unplaced = MOVEMENTS.filter((movement) => !('phone' in exercises[keyOf(movement)]));
  expect(unplaced.map(keyOf)).toEqual(MANUAL_EXERCISE_IDS);
});

it('steps weight in pounds for an imperial athlete and hands it on in kilograms', async () => {
  useSettings.setState({ units: 'imperial' });
  render(<ExerciseScreen />);
  await screen.findByTestId('next-progression');
  await screen.findAllByTestId('figure', { includeHiddenElements: true });
  fireEvent.press(screen.getByTestId('weight-more'));
  fireEvent.press(screen.getByTestId('weight-more'));
  expect(screen.getByTestId('weight')).toHaveTextContent('+10 lb');
  fireEvent.press(screen.getByTestId('start-set'));
  expect(router.navigate).toHaveBeenCalledWith({
    pathname: '/form-check/[exercise]',
    params: { exercise: 'dip', weightKg: '4.54' },
  });
});

it("fits the athlete's own routine to a station, but not to one whose equipment is unlisted", async () => {
  const id = newId();
  const steps = [
    { exerciseId: 'dip' as const, variant: 'standard' as const, sets: 3, target: 8, restSeconds: 60 },
  ];
  await ownRoutines.put({ id, title: 'Dips', order: 'straight', steps, createdAt: new Date().toISOString() });
  const { result } = renderHook(() => [useRoutine(id, ['box']), useRoutine(id, [])]);
  await waitFor(() =>
    expect(result.current.map(({ match }) => match?.routine.steps[0]?.variant)).toEqual([
      'bench',
      'standard',
    ]),
  );
});

it.each([
  [false, 2],
  [true, 1],
])('with reduced motion %s, an animated figure shows %i pictures', async (reduced, pictures) => {
  jest.spyOn(AccessibilityInfo, 'isReduceMotionEnabled').mockResolvedValue(reduced);
  jest.useFakeTimers();
  render(<ExerciseFigure exerciseId="squat" animated />);
  const pictureAfter = async (ms: number) => {
    await act(() => jest.advanceTimersByTimeAsync(ms));
    expect(screen.getByTestId('figure', { includeHiddenElements: true })).toBeTruthy();
    return JSON.stringify(screen.toJSON());
  };
  expect(new Set([await pictureAfter(1), await pictureAfter(200)]).size).toBe(pictures);
  jest.useRealTimers();
});
