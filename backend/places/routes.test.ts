import { existsSync } from 'node:fs';
import { findPlaces } from '@ows/core/contract/api/places';
import { beforeAll, expect, it } from 'vitest';
import preparePlaces from '../../scripts/prepare/places';
import { useTestApi } from '../testing/testApi';
import { PLACES_FILE } from './routes';

const api = useTestApi();
beforeAll(async () => existsSync(PLACES_FILE) || preparePlaces().then(() => true));

it('finds small towns without their accents, and pages through namesakes', async () => {
  const ann = await api.signUp();
  const { items } = await ann.call(findPlaces, { query: { q: 'HUNFELD' } });
  expect(items[0]).toMatchObject({ name: 'Hünfeld', area: 'Germany', lat: expect.closeTo(50.7, 0) });

  const both = await ann.call(findPlaces, { query: { q: 'portland', limit: 4 } });
  const first = await ann.call(findPlaces, { query: { q: 'portland', limit: 2 } });
  const second = await ann.call(findPlaces, { query: { q: 'portland', limit: 2, cursor: first.next } });
  expect([...first.items, ...second.items]).toEqual(both.items);
  expect(first.items[0].area).toBe('OR, United States');
});

it('answers nonsense with nothing, and refuses guests and overlong queries', async () => {
  const ann = await api.signUp();
  expect(await ann.call(findPlaces, { query: { q: "%'; --" } })).toEqual({ items: [], next: null });
  expect((await ann.send(findPlaces, { query: { q: 'a'.repeat(101) } })).statusCode).toBe(400);
  expect((await api.guest.send(findPlaces, { query: { q: 'Oslo' } })).statusCode).toBe(401);
});
