import { act, render, screen } from '@testing-library/react-native';
import { FollowingVideo } from './FollowingVideo';

const mockSeek = jest.fn();
jest.mock('react-native-video', () => ({
  ViewType: {},
  Video({ ref, ...props }) {
    const { createElement, useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(ref, () => ({ seek: mockSeek }));
    return createElement('Video', props);
  },
}));

const at = (atMs, playing) => <FollowingVideo uri="file:///set.mp4" {...{ atMs, playing }} speed={0.5} />;
const player = () => screen.UNSAFE_getByType('Video').props;

it('seeks once loaded, when scrubbed and when the rep loops, and makes up a lag by playing faster', () => {
  render(at(4000, false));
  expect(mockSeek).not.toHaveBeenCalled();
  act(() => player().onLoad());
  screen.rerender(at(4020, false));
  for (const atMs of [4020, 4040, 4060, 3000]) screen.rerender(at(atMs, true));
  expect(mockSeek.mock.calls.flat()).toEqual([4, 4.02, 3]);
  expect(player()).toMatchObject({ paused: false, muted: true, rate: 0.5 });
  act(() => player().onProgress({ currentTime: 2.9 }));
  expect(player().rate).toBeCloseTo(0.7);
});
