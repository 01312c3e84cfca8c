import { EQUIPMENT_IDS } from '@ows/core/stations/equipment';
import { DRAWING_SIZE, drawingOf } from './drawing';

test('every piece has a drawing of its own that stays inside its frame', () => {
  const outlines = EQUIPMENT_IDS.map((id) =>
    drawingOf(id)
      .strokes.map(({ d }) => d)
      .join(''),
  );
  expect(new Set(outlines).size).toBe(EQUIPMENT_IDS.length);
  const astray = EQUIPMENT_IDS.filter((_, index) =>
    outlines[index]
      .split(/[MLZ]/)
      .filter(Boolean)
      .map((point) => point.split(' ').map(Number))
      .some(([x, y]) => !(x > 0 && x < DRAWING_SIZE.width && y > 0 && y < DRAWING_SIZE.height)),
  );
  expect(astray).toEqual([]);
});
