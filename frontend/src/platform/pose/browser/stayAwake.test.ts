import { stayAwakeFor } from './stayAwake';

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a timer keeps coming however long the work takes, and stops with it', async () => {
  let finish!: (result: string) => void;
  const result = stayAwakeFor(new Promise<string>((resolve) => (finish = resolve)));
  await jest.advanceTimersByTimeAsync(10_000);
  expect(jest.getTimerCount()).toBe(1);

  finish('loaded');
  await expect(result).resolves.toBe('loaded');
  expect(jest.getTimerCount()).toBe(0);
});

test('failed work keeps its error and leaves no timer', async () => {
  await expect(stayAwakeFor(Promise.reject(new Error('HTTP 404')))).rejects.toThrow('HTTP 404');
  expect(jest.getTimerCount()).toBe(0);
});
