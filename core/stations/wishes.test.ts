import { expect, it } from 'vitest';
import type { Station } from '../contract/station';
import { canDoWith } from '../exercises/catalogue';
import { EQUIPMENT_IDS } from './equipment';
import { layerOf } from './layers';
import { answerTo, sortByWishes } from './wishes';

const station = (id, fields) => ({ id, lat: 1, lon: 1, equipment: [], ...fields }) as Station;
const layer = layerOf([
  station('ladder and dips', { equipment: ['horizontal_ladder', 'parallel_bars'], facts: { lit: true } }),
  station('bar', { equipment: ['horizontal_bar'], facts: { lit: false } }),
  station('bench', { equipment: ['sit-up'] }),
  station('broken', { equipment: ['rings'], broken: ['rings'] }),
  station('sign', { equipment: ['sign'] }),
  station('dark', { facts: { lit: false } }),
]);
const sorted = (...wishes) =>
  Object.values(sortByWishes(layer, wishes)).map((part) =>
    Array.from(part.x, (_, row) => part.stationAt(row).id),
  );

it('takes any piece that will do, and keeps partial and unknown stations apart', () => {
  expect(sorted('pullUps', 'dips')).toEqual([['ladder and dips'], ['bar'], ['sign', 'dark']]);
  expect(sorted('pullUps', 'lit')).toEqual([['ladder and dips'], ['bar'], ['sign']]);
  expect(sorted('lit')).toEqual([['ladder and dips'], [], ['bench', 'broken', 'sign']]);
  expect(sorted()[0]).toHaveLength(6);
});

it("follows the exercise's own rule for every piece", () => {
  for (const piece of EQUIPMENT_IDS) {
    expect(answerTo('rows', station('', { equipment: [piece] })) === 'yes').toBe(
      canDoWith({ exerciseId: 'row', variant: 'standard' }, [piece]),
    );
  }
});
