import { expect, test } from 'vitest';
import { layOutLabels, placesIn } from './labels';
import { LAND_SIDE, landIn } from './land';

const SCREEN = { width: 400, height: 400 };
const mark = (name: string, x: number, y: number) => ({ key: name, name, x, y, width: 32, height: 32 });

test('a name goes below its pin, or above when that is taken or off the screen', () => {
  const marks = [mark('Blocked', 100, 100), mark('Free', 100, 140), mark('At the edge', 300, 385)];
  const sides = layOutLabels(marks, SCREEN, marks).map(({ of, y }) => [
    of.name,
    y > of.y ? 'below' : 'above',
  ]);
  expect(sides).toEqual([
    ['Blocked', 'above'],
    ['Free', 'below'],
    ['At the edge', 'above'],
  ]);
});

test('the bigger of two towns on one spot is named, on either side of the antimeridian', () => {
  const town = (id, name, lon) => ({ id, name, area: '', lat: 0, lon, population: 1 });
  const view = { centre: { lat: 0, lon: 180 }, zoom: 6, ...SCREEN };
  const places = [town(1, 'Big', 178), town(2, 'Small', 178.01), town(3, 'Across', -178), town(4, 'Far', 10)];
  expect(layOutLabels(placesIn(places, view), view, [], 10).map(({ of }) => of.name)).toEqual([
    'Big',
    'Across',
  ]);
});

test('land across the antimeridian comes from the next copy of the world', () => {
  const outline = (d, left, right) => ({
    d,
    box: [left * LAND_SIDE, 0, right * LAND_SIDE, LAND_SIDE] as const,
  });
  const fine = [outline('west', 0.99, 1), outline('east', 0, 0.01), outline('far', 0.4, 0.6)];
  expect(landIn({ coarse: [], fine }, { centre: { lat: 0, lon: 179.9 }, zoom: 6, ...SCREEN }, 0)).toEqual([
    { copy: 0, d: 'west' },
    { copy: 1, d: 'east' },
  ]);
});
