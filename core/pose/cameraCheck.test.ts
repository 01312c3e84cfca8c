import { expect, test } from 'vitest';

import { createCameraReader } from './cameraCheck';
import { filmWave } from './testing';

const read = (frames, sideways = false) =>
  frames
    .map((frame, index) => ({ ...frame, t: index * 100 }))
    .map(createCameraReader(sideways))
    .at(-1);
const gone = filmWave().map((frame) => ({ ...frame, landmarks: null }));

test.each([
  ['pass', {}],
  ['upsideDown', { turns: 2 }],
  ['turned', { turns: 1 }],
  ['turned', { turns: 3 }],
  ['wrongShape', { sideways: true }],
  ['mirrored', { hands: ['right'] }],
  ['noHand', { hands: [] }],
  ['noHand', { hands: ['left', 'right'] }],
])('%s for %o', (sight, waving) => {
  expect(read(filmWave(waving))).toEqual({ sight, framesPerSecond: 10 });
});

test('a glimpse proves nothing, and leaving takes nothing back', () => {
  expect(read(gone)).toEqual({ sight: 'nobody', framesPerSecond: null });
  expect(read([...filmWave({ turns: 2 }), ...filmWave().slice(0, 5), ...gone]).sight).toBe('upsideDown');
});
