import { expect, test } from 'vitest';
import { runDraftSchema } from '../contract/race';
import { EQUIPMENT_IDS } from '../stations/equipment';
import { stopsAlong } from './fromTrail';

const stop = (number, fields = {}) => ({
  id: `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`,
  name: `Stop ${number}`,
  lat: 47 + number / 1000,
  lon: 9.5,
  origin: 'imported',
  equipment: [EQUIPMENT_IDS[number % EQUIPMENT_IDS.length]],
  ...fields,
});

test.each([2, 14, 15, 16, 17, 60])(
  'a trail of %i stops makes a run that can be saved, from end to end',
  (length) => {
    const trail = Array.from({ length }, (_, number) => stop(number));
    const { stops } = runDraftSchema.parse({
      title: 'Trail',
      visibility: 'private',
      stops: stopsAlong(trail),
    });
    const ids = stops.map(({ stationId }) => stationId);
    expect(ids).toEqual([...new Set(ids)].sort());
    expect([ids.length, ids[0], ids.at(-1)]).toEqual([Math.min(length, 15), trail[0].id, trail.at(-1).id]);
  },
);

test("a stop's exercise uses its equipment, unless that is broken", () => {
  const equipment = ['horizontal_bar'];
  const stops = stopsAlong([stop(0, { equipment }), stop(1, { equipment, broken: equipment })]);
  expect(stops.map(({ targets }) => targets[0].exerciseId)).toEqual(['pull-up', 'push-up']);
});
