import { expect, test } from 'vitest';
import { distanceM, offsetBy } from './geo';
import { scaleBar } from './scale';
import { boundsContain, boundsOf, MAX_ZOOM, moveCamera, toScreen } from './viewport';

const view = { centre: { lat: 60, lon: 179.999 }, zoom: 14, width: 400, height: 600 };

test('a pinch keeps the ground under the fingers, across the antimeridian', () => {
  const ground = offsetBy(view.centre, 300, 400);
  const to = { x: 50, y: 500 };
  const after = toScreen({ ...view, ...moveCamera(view, toScreen(view, ground), to, 1.3) }, ground);
  expect(after.x).toBeCloseTo(to.x);
  expect(after.y).toBeCloseTo(to.y);
});

test('the camera stops at the closest zoom and at the top of the world', () => {
  const point = { x: 0, y: 0 };
  expect(moveCamera(view, point, point, 30).zoom).toBe(MAX_ZOOM);
  const dragged = { ...view, ...moveCamera({ ...view, zoom: 3 }, point, { x: 0, y: 9000 }) };
  expect(boundsOf(dragged).north).toBeCloseTo(85.05, 1);
});

test('bounds wrap at the antimeridian, and cover every longitude on a screen wider than the world', () => {
  const bounds = boundsOf(view);
  expect(bounds.west).toBeGreaterThan(bounds.east);
  expect(boundsContain(bounds, { lat: 60, lon: -179.999 })).toBe(true);
  expect(boundsContain(bounds, { lat: 60, lon: 0 })).toBe(false);
  expect(boundsOf({ ...view, zoom: 2, width: 1200 })).toMatchObject({ west: -180, east: 180 });
});

test('the scale bar is as long as it says', () => {
  const bar = scaleBar(view, 'metric', 100);
  expect(bar).toMatchObject({ value: 200, unit: 'm' });
  const { centre } = moveCamera(view, { x: bar.widthPx, y: 0 }, { x: 0, y: 0 });
  expect(distanceM(view.centre, centre)).toBeCloseTo(200, 1);
  expect(scaleBar(view, 'imperial', 100)).toMatchObject({ value: 1000, unit: 'ft' });
  expect(scaleBar({ ...view, zoom: 10 }, 'imperial', 100)).toMatchObject({ value: 2, unit: 'mi' });
});
