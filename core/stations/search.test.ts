import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { Station } from '../contract/station';
import { cameraInside, clustersIn, PIN_SPACING_PX } from './clusters';
import { distanceM, offsetBy } from './geo';
import { layerOf, withoutRows } from './layers';
import { nearestStations } from './nearest';
import { isOnScreen, MAX_ZOOM, toScreen } from './viewport';

const RUNS = { seed: 7, numRuns: 60 };
const SCREEN = { width: 390, height: 500 };

function stationsAt(points: { lat: number; lon: number; equipment?: Station['equipment'] }[]): Station[] {
  return points.map((point, index) => ({ id: `s${index}`, equipment: [], ...point }) as Station);
}

const position = fc.record({
  lat: fc.integer({ min: -80_000, max: 80_000 }).map((value) => value / 1000),
  lon: fc.integer({ min: -180_000, max: 179_999 }).map((value) => value / 1000),
});
const worldwide = fc.array(position, { maxLength: 200, size: 'max' }).map(stationsAt);
const idsOf = (layer) => Array.from(layer.x, (_, row) => layer.stationAt(row).id);

describe('clusters', () => {
  test('count every station once when the whole world is in view', () => {
    fc.assert(
      fc.property(worldwide, position, (stations, centre) => {
        const layers = [layerOf(stations.slice(0, 50)), layerOf(stations.slice(50))];
        const clusters = clustersIn(layers, { centre, zoom: 2, width: 2100, height: 2100 });
        expect(clusters.reduce((sum, cluster) => sum + cluster.count, 0)).toBe(stations.length);
      }),
      RUNS,
    );
  });

  test('keep a thumb apart, and leave no station on screen without a pin near it', () => {
    const offsets = fc.array(
      fc.tuple(fc.integer({ min: -3000, max: 3000 }), fc.integer({ min: -3000, max: 3000 })),
      { size: 'large' },
    );
    fc.assert(
      fc.property(position, offsets, fc.integer({ min: 100, max: 150 }), (centre, metres, tenths) => {
        const stations = stationsAt(metres.map(([north, east]) => offsetBy(centre, north, east)));
        const view = { centre, zoom: tenths / 10, ...SCREEN };
        const pins = clustersIn([layerOf(stations)], view).map((cluster) => toScreen(view, cluster));
        const gaps = (point) =>
          pins.filter((pin) => pin !== point).map((pin) => Math.hypot(pin.x - point.x, pin.y - point.y));
        for (const pin of pins) expect(Math.min(...gaps(pin))).toBeGreaterThan(PIN_SPACING_PX - 1);
        for (const point of stations.map((station) => toScreen(view, station))) {
          if (isOnScreen(view, point)) expect(Math.min(...gaps(point))).toBeLessThan(128 + PIN_SPACING_PX);
        }
      }),
      RUNS,
    );
  });

  test('join across the antimeridian, and part again on a tap', () => {
    const layers = [
      layerOf(
        stationsAt([
          { lat: -16.8, lon: 179.99 },
          { lat: -16.8, lon: -179.99 },
        ]),
      ),
    ];
    const view = { centre: { lat: -16.8, lon: -179.9 }, zoom: 8, ...SCREEN };
    const [both, ...others] = clustersIn(layers, view);
    expect([both.count, others]).toEqual([2, []]);

    const closer = { ...view, ...cameraInside(both, view) };
    const parted = clustersIn(layers, closer);
    expect(parted.map((pin) => pin.station.id).sort()).toEqual(['s0', 's1']);
  });

  test('of stations on one spot lead to the closest zoom', () => {
    const centre = { lat: 1, lon: 1 };
    const view = { centre, zoom: 10, ...SCREEN };
    const [cluster] = clustersIn([layerOf(stationsAt([centre, centre]))], view);
    expect(cameraInside(cluster, view).zoom).toBe(MAX_ZOOM);
  });
});

test('the nearest stations are those that measuring every one finds', () => {
  fc.assert(
    fc.property(worldwide, position, (stations, from) => {
      const found = nearestStations([layerOf(stations.slice(0, 20)), layerOf(stations.slice(20))], from, 5);
      const expected = stations
        .map((station) => distanceM(from, station))
        .sort((a, b) => a - b)
        .slice(0, 5);
      expect(found).toHaveLength(expected.length);
      found.forEach((near, index) => expect(Math.abs(near.distanceM - expected[index])).toBeLessThan(2));
    }),
    { ...RUNS, numRuns: 300 },
  );
});

test('dropping rows keeps the rest in step with their positions', () => {
  fc.assert(
    fc.property(worldwide, fc.array(fc.nat(199)), (stations, picks) => {
      const layer = layerOf(stations);
      const rows = picks.filter((row) => row < stations.length);
      const kept = (_, row) => !rows.includes(row);
      const rest = withoutRows(layer, rows);
      expect(idsOf(rest)).toEqual(idsOf(layer).filter(kept));
      expect(rest.x).toEqual(layer.x.filter(kept));
    }),
    RUNS,
  );
});
