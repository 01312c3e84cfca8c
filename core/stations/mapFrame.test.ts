import { expect, test } from 'vitest';
import { mapFrameOrigin } from './mapFrame';

test.each([
  ['http://localhost:3000', null, 'http://127.0.0.1:3000'],
  ['http://127.0.0.1:3000', null, 'http://localhost:3000'],
  ['https://app.example', 'https://map.example', 'https://map.example'],
  ['https://app.example', 'https://app.example', null],
  ['https://app.example', null, null],
])('the app at %s with frame origin %s frames %s', (app, frameOrigin, expected) => {
  expect(mapFrameOrigin({ hasKey: true, frameOrigin }, new URL(app))).toBe(expected);
});

test('nothing is framed without a key', () => {
  expect(mapFrameOrigin({ hasKey: false, frameOrigin: null }, new URL('http://localhost:3000'))).toBeNull();
});
