import { act, renderHook } from '@testing-library/react-native';
import { useStationSearch } from './useStationSearch';

jest.useFakeTimers();

it('lets the screen draw during a long search, and drops it at the next letter', () => {
  let clockMs = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => clockMs);
  const steps = { a: 0, ab: 0 };
  function* named(query) {
    while (steps[query] < 100) {
      steps[query]++;
      clockMs += 5;
      yield [{ station: { name: query } }];
    }
  }
  const { result, rerender } = renderHook((query) => useStationSearch(named, query, { lat: 1, lon: 2 }), {
    initialProps: 'a',
  });
  act(() => jest.runOnlyPendingTimers());
  expect(result.current.searching).toBe(true);
  const atNextLetter = steps.a;
  expect(atNextLetter).toBeLessThan(5);

  rerender('ab');
  act(() => jest.runAllTimers());
  expect(steps).toEqual({ a: atNextLetter, ab: 100 });
  expect(result.current).toEqual({ found: [{ station: { name: 'ab' } }], searching: false });
});
