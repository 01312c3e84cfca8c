import { describe, expect, it } from 'vitest';
import { indexPlaces, searchPlaces } from './places';

const index = indexPlaces(
  (
    [
      ['York', 'United Kingdom', 150],
      ['New York City', 'NY, United States', 8000],
      ['Yorkton', 'Canada', 200],
      ['Łódź', 'Poland', 700],
      ['İzmir', 'Türkiye', 2500],
      ['Gießen', 'Germany', 80],
      ['Saint-Étienne', 'France', 170],
      ["L'Aquila", 'Italy', 70],
      ['Genève', 'Switzerland', 180, ['Geneva', 'Genf']],
      ['Geneva', 'IL, United States', 20],
      ['Moscow', 'Russia', 10_000, ['Moskva', 'Москва']],
      ['Portland', 'OR, United States', 600],
      ['Portland', 'ME, United States', 60],
    ] as const
  ).map(([name, area, population, otherNames], id) => ({
    id,
    otherNames,
    name,
    area,
    population,
    lat: 0,
    lon: 0,
  })),
);
const names = (query, limit?) => searchPlaces(index, query, limit).map(({ name }) => name);

describe('place search', () => {
  it.each([
    ['lodz', 'Łódź'],
    ['  ŁÓDŹ ', 'Łódź'],
    ['москва', 'Moscow'],
    ['moskv', 'Moscow'],
    ['genf, switz', 'Genève'],
    ['izm', 'İzmir'],
    ['giessen', 'Gießen'],
    ['saint etienne', 'Saint-Étienne'],
    ['St. Etienne', 'Saint-Étienne'],
    ['l’aquila', "L'Aquila"],
    ['york, uk', 'York'],
    ['New York, NY, USA', 'New York City'],
  ])('finds %s', (query, name) => expect(names(query)).toEqual([name]));

  it('ranks the whole name, then its start, then a later word, up to the limit', () => {
    expect(names('york')).toEqual(['York', 'Yorkton', 'New York City']);
    expect(names('york', 2)).toEqual(['York', 'Yorkton']);
  });

  it('puts a city known by that name before a small namesake', () => {
    expect(names('Geneva')).toEqual(['Genève', 'Geneva']);
  });

  it('puts the bigger namesake first, unless the area is named', () => {
    expect(searchPlaces(index, 'portland').map(({ population }) => population)).toEqual([600, 60]);
    expect(searchPlaces(index, 'portland me').map(({ population }) => population)).toEqual([60]);
  });

  it.each(['', ' ,. ', 'ork', 'york\nnew', 'portland france'])('finds nothing for %j', (query) => {
    expect(names(query)).toEqual([]);
  });
});
