import { keyOf, movementOf, MOVEMENTS } from '@ows/core/exercises/catalogue';
import { searchMovements } from '@ows/core/exercises/search';
import { isCameraMovement } from '@ows/core/exercises/ids';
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
import guides from '@/locales/en/guides.json';
import { ExerciseScreen } from './exercise/ExerciseScreen';
import { ownRoutines, useRoutine } from '@/data/routines';
import { useChoices } from './choices';
import { ExerciseCard } from './library/ExerciseCard';
import { nameOf, searchWordsOf } from './words';

jest.mock('expo-router', () => ({
  router: { navigate: jest.fn(), setParams: jest.fn() },
  useIsFocused: () => false,
  useLocalSearchParams: () => ({ id: 'dip', variant: 'no-such-variant' }),
}));

// The drawing's code is compiled when it is first asked for.
configure({ asyncUtilTimeout: 30_000 });

it('gives every movement a name of its own', () => {
  expect(new Set(MOVEMENTS.map(nameOf)).size).toBe(MOVEMENTS.length);
});

it('explains every movement, and says where the phone goes for the camera', () => {
  expect(Object.keys(guides)).toEqual(MOVEMENTS.map(keyOf));
  expect(Object.values(guides).filter(({ steps, faults }) => steps.length < 3 || faults.length < 2)).toEqual(
    [],
  );
  expect(
    MOVEMENTS.filter((movement) => isCameraMovement(movement) && !('phone' in exercises[keyOf(movement)])),
  ).toEqual([]);
});

describe('search', () => {
  const find = (query, filter = {}) =>
    searchMovements(MOVEMENTS, { query, ...filter }, searchWordsOf).map(keyOf);

  it.each([
    ['pushups', 'push-up'],
    [' Push Ups ', 'push-up'],
    ['PRESS-UP', 'push-up'],
    ['crunches', 'crunch'],
    ['Australian pull-up', 'row'],
    ['chinups', 'pull-up/chin-up'],
    ['negative', 'push-up/negative'],
    ['scapular', 'scapular-pull'],
    ['diamond', 'push-up/diamond'],
    ['pike', 'pike-push-up'],
    ['archer', 'push-up/archer'],
    ['lever', 'front-lever'],
    ['hollow', 'hollow-hold'],
    ['side plank', 'side-plank'],
    ['knee raise', 'leg-raise/knee'],
    ['split', 'split-squat'],
    ['lats', 'pull-down'],
    ['thighs', 'squat'],
    ['l sit', 'l-sit'],
    ['búlg', 'bulgarian-split-squat'],
  ])('puts first for %j: %s', (query, first) => expect(find(query)[0]).toBe(first));

  it('matches the starts of words only', () => {
    expect(find('rings')).toContain('dip');
    expect(find('rings')).not.toContain('squat');
    expect(find('lats')).toContain('pull-up');
  });

  it('takes "no equipment" as the filter does', () =>
    expect(find('no equipment')).toEqual(find('', { noEquipment: true })));

  it('treats punctuation as text', () => {
    expect(find('(.*')).toHaveLength(MOVEMENTS.length);
    expect(find('zzz[')).toEqual([]);
  });
});

it("starts the page's typed weight from the demo and from another variant's card", async () => {
  render(<ExerciseScreen />);
  fireEvent.press(await screen.findByTestId('weight'));
  const type = (text) => {
    fireEvent.changeText(screen.getByTestId('weight-input'), text);
    fireEvent.press(screen.getByTestId('weight-done'));
  };
  type('900');
  expect(screen.getByTestId('weight-input-note')).toHaveTextContent('Use at most 200 kg.');
  fireEvent.press(screen.getByTestId('weight-way-help'));
  type('7,5');
  expect(screen.getByTestId('start-set')).toHaveTextContent(/−7.5 kg/);
  fireEvent.press(screen.getByTestId('watch-demo'));
  expect(router.navigate.mock.lastCall[0].params).toEqual({ exercise: 'dip', demo: '1', weightKg: '-7.5' });

  render(<ExerciseCard movement={movementOf('dip/bench')} />);
  fireEvent.press(screen.getByTestId('start-dip'));
  await waitFor(() =>
    expect(router.navigate.mock.lastCall[0].params).toEqual({
      exercise: 'dip',
      variant: 'bench',
      weightKg: '-7.5',
    }),
  );
  act(() => useChoices.setState(useChoices.getInitialState()));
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
  await ownRoutines.put({
    id,
    title: 'Dips',
    blocks: [{ kind: 'straight', steps }],
    createdAt: new Date().toISOString(),
  });
  const { result } = renderHook(() => [useRoutine(id, ['box']), useRoutine(id, [])]);
  await waitFor(() =>
    expect(result.current.map(({ match }) => match?.routine.blocks[0]?.steps[0]?.variant)).toEqual([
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
