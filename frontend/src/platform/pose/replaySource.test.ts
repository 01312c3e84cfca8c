import { createReplaySource } from './replaySource';

const FRAMES = [0, 100, 300].map((t) => ({ t, width: 640, height: 480, landmarks: null, world: null }));

function listen() {
  const times = [];
  return { times, onFrame: ({ t }) => times.push(t), onError: jest.fn() };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('plays frames at their own pace, then ends', async () => {
  const onEnd = jest.fn();
  const listener = listen();
  await createReplaySource(FRAMES, { onEnd }).start('front', listener);
  jest.advanceTimersByTime(299);
  expect(listener.times).toEqual([0, 100]);
  jest.runAllTimers();
  expect(listener.times).toEqual([0, 100, 300]);
  expect(onEnd).toHaveBeenCalledTimes(1);
});

test('time keeps rising through a loop, and a stop from the listener is final', async () => {
  const source = createReplaySource(FRAMES, { loop: true });
  const listener = listen();
  await source.start('front', {
    ...listener,
    onFrame: (frame) => listener.onFrame(frame) === 5 && source.stop(),
  });
  jest.runAllTimers();
  expect(listener.times).toEqual([0, 100, 300, 500, 600]);
});
