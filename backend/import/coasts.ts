import { wrapLon, type LatLon } from '@ows/core/stations/geo';
import type { SeaTest } from '@ows/core/stations/import/degrees';
import { mesh } from 'topojson-client';
import atlas from 'world-atlas/land-50m.json' with { type: 'json' };

const CELLS_A_DEGREE = 4;
const [COLUMNS, ROWS] = [360 * CELLS_A_DEGREE, 180 * CELLS_A_DEGREE + 1];

function cellAt(row: number, column: number): number {
  return row * COLUMNS + ((column + COLUMNS) % COLUMNS);
}

const rowOf = (lat: number): number => Math.floor((90 - lat) * CELLS_A_DEGREE);
const columnOf = (lon: number): number => Math.floor((lon + 180) * CELLS_A_DEGREE);

/** Natural Earth's land as a grid. Going south from the pole, which is sea, each coast changes sea to land or back. */
function drawLand(): Uint8Array {
  const [crossings, land] = [new Uint8Array(COLUMNS * ROWS), new Uint8Array(COLUMNS * ROWS)];
  for (const coast of mesh(atlas as unknown as Parameters<typeof mesh>[0]).coordinates) {
    coast.forEach(([lon = 0, lat = 0], index) => {
      land[cellAt(rowOf(lat), columnOf(lon))] = 1;
      const [nextLon = lon, nextLat = lat] = coast[index + 1] ?? [];
      const from = columnOf(wrapLon(lon));
      const steps = ((columnOf(wrapLon(nextLon)) - from + 1.5 * COLUMNS) % COLUMNS) - COLUMNS / 2;
      for (let step = 0; step < Math.abs(steps); step++) {
        const row = rowOf(lat + ((nextLat - lat) * (step + 0.5)) / Math.abs(steps));
        crossings[cellAt(row, steps > 0 ? from + step + 1 : from - step)]! ^= 1;
      }
    });
  }
  for (let cell = COLUMNS; cell < land.length; cell++)
    land[cell]! |= crossings[cell]! ^= crossings[cell - COLUMNS]!;
  return land;
}

let land: Uint8Array | undefined;

/** At least a quarter of a degree from land. */
export const isAtSea: SeaTest = ({ lat, lon }: LatLon) => {
  const cells = (land ??= drawLand());
  return [-1, 0, 1].every((south) =>
    [-1, 0, 1].every((east) => !cells[cellAt(rowOf(lat) + south, columnOf(lon) + east)]),
  );
};
