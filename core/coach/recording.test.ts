import { expect, it } from 'vitest';
import { framesOfRecording } from './recording';

const empty = (t) => ({ t, landmarks: null, world: null });
const recording = (...frames) => ({ width: 640, height: 360, frames });

it('gives every frame the size of the picture', () => {
  expect(framesOfRecording(recording(empty(0)))).toEqual([{ ...empty(0), width: 640, height: 360 }]);
});

it.each([
  [[], 'top level'],
  [{ ...recording(), width: 0 }, 'width'],
  [recording(empty(0), { ...empty(1), landmarks: Array(17).fill([0, 0, 0, 1]) }), 'frames[1].landmarks'],
  [recording(empty(5), empty(4)), 'time runs backwards at frames[1]'],
])('names what is wrong with %j', (json, cause) => {
  expect(() => framesOfRecording(json)).toThrow(cause);
});
