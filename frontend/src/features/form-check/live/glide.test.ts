import { createGlide } from './glide';

const at = (t, x) => ({ t, width: 640, height: 480, landmarks: x ? [[x, 0.5, 0, 1]] : null, world: null });

function drawnFor(...frames) {
  jest.useFakeTimers();
  const drawn = [];
  const glide = createGlide(({ landmarks }) => drawn.push(landmarks && Number(landmarks[0][0].toFixed(3))));
  for (const frame of frames) {
    glide(frame);
    jest.advanceTimersByTime(200);
  }
  return drawn;
}

test('frames 200 ms apart are drawn in five even steps, which trail a steady move by under 100 ms', () => {
  const drawn = drawnFor(...[0.1, 0.2, 0.3, 0.4].map((x, i) => at(200 * i, x))).slice(-5);
  expect(drawn).toEqual([0.368, 0.388, 0.408, 0.428, 0.448]);
});

test('a skeleton that ran ahead comes back to an athlete who has stopped', () => {
  expect(drawnFor(at(0, 0.1), at(200, 0.2), at(400, 0.2)).at(-1)).toBe(0.2);
});

test('a still athlete, a camera at full rate and someone who leaves or arrives are drawn once', () => {
  expect(drawnFor(at(0, 0.1), at(266, 0.102), at(300, 0.5), at(433), at(566, 0.9))).toEqual([
    0.1,
    0.102,
    0.5,
    null,
    0.9,
  ]);
});
