import { expect, test } from 'vitest';
import { readMessageFromMap, readMessageToMap } from './mapMessages';

test('a message keeps its known fields only', () => {
  expect(readMessageFromMap('{"type":"pinTapped","key":"a","more":1}')).toEqual({
    type: 'pinTapped',
    key: 'a',
  });
});

test.each([
  ['an object', { type: 'ready' }],
  ['broken JSON', '{"type":'],
  ['an unknown type', '{"type":"open"}'],
  ['a position off the globe', '{"type":"moved","camera":{"centre":{"lat":91,"lon":0},"zoom":3}}'],
  ['an overlong key', JSON.stringify({ type: 'pinTapped', key: 'k'.repeat(65) })],
  ['a message for the other side', '{"type":"pins","pins":[]}'],
])('the app ignores %s', (_, text) => {
  expect(readMessageFromMap(text)).toBeNull();
});

test('a name with markup and quotes arrives as the same text', () => {
  const pin = {
    key: 'a',
    lat: 0,
    lon: 0,
    kind: 'trail',
    text: '',
    label: '<b>"Bars"</b> 💪 حديقة',
    selected: false,
  };
  expect(readMessageToMap(JSON.stringify({ type: 'pins', pins: [pin] }))).toEqual({
    type: 'pins',
    pins: [pin],
  });
});
