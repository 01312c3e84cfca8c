import type { Station } from '../contract/station';
import type { EquipmentId } from './equipment';
import { equipmentMask, toCell, zOrder, type StationColumns } from './grid';

/** Stations from one source, such as the pack or the cache. Searches take several layers at once. */
export interface StationLayer extends StationColumns {
  stationAt(row: number): Station;
}

export function layerOf(stations: readonly Station[]): StationLayer {
  const rows = stations
    .map((station) => {
      const cell = toCell(station);
      return { station, cell, order: zOrder(cell) };
    })
    .sort((a, b) => a.order - b.order);
  return {
    x: Uint32Array.from(rows, (row) => row.cell.x),
    y: Uint32Array.from(rows, (row) => row.cell.y),
    equipment: Uint32Array.from(rows, (row) => equipmentMask(row.station.equipment)),
    stationAt: (row) => rows[row]!.station,
  };
}

/** The stations that have every piece named. */
export function withEquipment(layer: StationLayer, wanted: readonly EquipmentId[]): StationLayer {
  if (wanted.length === 0) return layer;
  // Bitwise results are signed, and the 32nd piece is the sign bit.
  const mask = equipmentMask(wanted) | 0;
  const { x: allX, y: allY, equipment: allEquipment } = layer;
  const total = allX.length;
  const column = (): Uint32Array => new Uint32Array(total);
  const [rows, x, y, equipment] = [column(), column(), column(), column()] as const;
  let count = 0;
  for (let row = 0; row < total; row++) {
    const pieces = allEquipment[row]!;
    if ((pieces & mask) !== mask) continue;
    rows[count] = row;
    x[count] = allX[row]!;
    y[count] = allY[row]!;
    equipment[count++] = pieces;
  }
  return {
    x: x.subarray(0, count),
    y: y.subarray(0, count),
    equipment: equipment.subarray(0, count),
    stationAt: (row) => layer.stationAt(rows[row]!),
  };
}

/** A layer less some rows. It copies the runs between them, so it costs little however large the layer is. */
export function withoutRows(layer: StationLayer, rows: readonly number[]): StationLayer {
  if (rows.length === 0) return layer;
  const gaps = [...new Set(rows)].sort((a, b) => a - b);
  const closeGaps = (column: Uint32Array): Uint32Array => {
    const kept = column.slice();
    gaps.forEach((gap, before) => kept.set(column.subarray(gap + 1, gaps[before + 1]), gap - before));
    return kept.subarray(0, column.length - gaps.length);
  };
  return {
    x: closeGaps(layer.x),
    y: closeGaps(layer.y),
    equipment: closeGaps(layer.equipment),
    stationAt(row) {
      let source = row;
      for (let gap = 0; gap < gaps.length && gaps[gap]! <= source; gap++) source++;
      return layer.stationAt(source);
    },
  };
}
