import { expect, test } from 'vitest';
import { stillTrusted } from './uncheckedCache';

const DAY_MS = 24 * 3_600_000;
const [older, newer, removed] = [
  { status: 'active', updatedAt: '2030-01-01T00:00:00Z' },
  { status: 'active', updatedAt: '2030-03-01T00:00:00Z' },
  { status: 'removed', updatedAt: '2030-01-01T00:00:00Z' },
];

test.each([
  ['a later pack of the whole server', { edition: '1' }, 0, [newer, removed]],
  ['a pack of one town', { edition: '1', bbox: '0,0,1,1' }, 6, [older, newer, removed]],
  ['a week without news', {}, 8, [removed]],
])('a signed-out cache after %s', (_, recipe, days, kept) => {
  const pack = { builtAt: '2030-02-01T00:00:00Z', recipe };
  expect(stillTrusted([older, newer, removed], pack, days * DAY_MS)).toEqual(kept);
});
