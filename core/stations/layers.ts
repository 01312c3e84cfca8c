import type { Station } from '../contract/station';
import { toCell, zOrder, type StationColumns } from './grid';
import { type TraitColumns, traitColumnsOf } from './traits';

/** Stations from one source, such as the pack or the cache. Searches take several layers at once. */
export interface StationLayer extends StationColumns {
  stationAt(row: number): Station;
}

export interface FilterableLayer extends StationLayer, TraitColumns {}

export function layerOf(stations: readonly Station[]): FilterableLayer {
  const rows = stations
    .map((station) => {
      const cell = toCell(station);
      return { station, cell, order: zOrder(cell) };
    })
    .sort((a, b) => a.order - b.order);
  return {
    x: Uint32Array.from(rows, (row) => row.cell.x),
    y: Uint32Array.from(rows, (row) => row.cell.y),
    ...traitColumnsOf(rows.map(({ station }) => station)),
    stationAt: (row) => rows[row]!.station,
  };
}

/** Some of a layer's rows, which must be given in ascending order. */
export function onlyRows(layer: StationLayer, rows: ArrayLike<number>): StationLayer {
  const { x: allX, y: allY } = layer;
  const [x, y] = [new Uint32Array(rows.length), new Uint32Array(rows.length)];
  for (let index = 0; index < x.length; index++) {
    x[index] = allX[rows[index]!]!;
    y[index] = allY[rows[index]!]!;
  }
  return { x, y, stationAt: (row) => layer.stationAt(rows[row]!) };
}

/** A layer less some rows. It copies the runs between them, so it costs little however large the layer is. */
export function withoutRows(layer: FilterableLayer, rows: readonly number[]): FilterableLayer {
  if (rows.length === 0) return layer;
  const gaps = [...new Set(rows)].sort((a, b) => a - b);
  const closeGaps = <Column extends Uint32Array | Uint8Array>(column: Column): Column => {
    const kept = column.slice();
    gaps.forEach((gap, before) => kept.set(column.subarray(gap + 1, gaps[before + 1]), gap - before));
    return kept.subarray(0, column.length - gaps.length) as Column;
  };
  return {
    x: closeGaps(layer.x),
    y: closeGaps(layer.y),
    equipment: layer.equipment.map(closeGaps),
    flags: closeGaps(layer.flags),
    stationAt(row) {
      let source = row;
      for (let gap = 0; gap < gaps.length && gaps[gap]! <= source; gap++) source++;
      return layer.stationAt(source);
    },
  };
}
