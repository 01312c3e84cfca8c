import type { Station } from '../contract/station';
import type { LatLon } from './geo';
import { GRID_SIZE } from './grid';
import type { StationLayer } from './layers';
import { fromWorld } from './mercator';
import { quartersOf, wholeWorld, type Square } from './quadtree';
import { clampZoom, shortWay, worldBox, worldPx, zoomToFit } from './viewport';
import type { Camera, Viewport, WorldBox } from './viewport';

/** Pins are this far apart at least, so that each is a full touch target. */
export const PIN_SPACING_PX = 48;
/** A square's centre and extent are taken from this many of its stations. Its count is exact. */
const SAMPLES = 12;

export interface Cluster extends LatLon {
  /** The same from one pan to the next, at one zoom. */
  readonly key: string;
  readonly count: number;
  /** Set when the count is one. */
  readonly station: Station | null;
  /** How far its stations spread from it, on the world square. */
  readonly reach: number;
}

interface Group {
  readonly layer: StationLayer;
  readonly row: number;
  readonly key: string;
  readonly x: number;
  readonly y: number;
  count: number;
  reach: number;
}

function touches({ left, top, side }: Square, box: WorldBox): boolean {
  if (top / GRID_SIZE > box.bottom || (top + side) / GRID_SIZE < box.top) return false;
  const apart = Math.abs(shortWay((left + side / 2) / GRID_SIZE - (box.left + box.right) / 2));
  return apart <= (side / GRID_SIZE + box.right - box.left) / 2;
}

function groupOf(layer: StationLayer, depth: number, { left, top, start, end }: Square): Group {
  const count = end - start;
  const samples = Math.min(count, SAMPLES);
  let sumX = 0;
  let sumY = 0;
  for (let sample = 0; sample < samples; sample++) {
    const row = start + Math.floor(((sample + 0.5) * count) / samples);
    sumX += layer.x[row]!;
    sumY += layer.y[row]!;
  }
  const x = sumX / samples;
  const y = sumY / samples;
  // A run's first and last rows lie towards opposite corners.
  const reach = Math.max(
    Math.abs(layer.x[start]! - x),
    Math.abs(layer.y[start]! - y),
    Math.abs(layer.x[end - 1]! - x),
    Math.abs(layer.y[end - 1]! - y),
  );
  return {
    layer,
    row: start,
    key: `${depth}/${left}/${top}`,
    x: (x + 0.5) / GRID_SIZE,
    y: (y + 0.5) / GRID_SIZE,
    count,
    reach: reach / GRID_SIZE,
  };
}

/** Larger groups take in the smaller ones that their pin would cover. */
function absorbNeighbours(groups: Group[], spacing: number): Group[] {
  const kept: Group[] = [];
  for (const group of groups.sort((a, b) => b.count - a.count || a.y - b.y || a.x - b.x)) {
    let host: Group | undefined;
    let apart = spacing;
    for (let index = 0; index < kept.length; index++) {
      const other = kept[index]!;
      const down = other.y - group.y;
      if (down >= apart || down <= -apart) continue;
      const distance = Math.hypot(shortWay(other.x - group.x), down);
      if (distance < apart) [host, apart] = [other, distance];
    }
    if (host) {
      host.count += group.count;
      host.reach = Math.max(host.reach, apart + group.reach);
    } else kept.push(group);
  }
  return kept;
}

/** The pins for a viewport. The work grows with the screen, and only by its logarithm with the stations. */
export function clustersIn(layers: readonly StationLayer[], view: Viewport, marginPx = 0): Cluster[] {
  const box = worldBox(view, marginPx);
  // Squares of 45 to 90 px.
  const leafSide = GRID_SIZE / 2 ** (Math.round(view.zoom) + 2);
  const groups: Group[] = [];
  layers.forEach((layer, depth) => {
    const visit = (square: Square): void => {
      if (!touches(square, box)) return;
      if (square.side <= leafSide) groups.push(groupOf(layer, depth, square));
      else quartersOf(layer, square).forEach(visit);
    };
    visit(wholeWorld(layer));
  });
  return absorbNeighbours(groups, PIN_SPACING_PX / worldPx(view.zoom)).map((group) => {
    const station = group.count === 1 ? group.layer.stationAt(group.row) : null;
    const { lat, lon } = station ?? fromWorld(group);
    return { key: station?.id ?? group.key, lat, lon, count: group.count, station, reach: group.reach };
  });
}

/** Where a tap on a cluster leads: closer by at least one zoom, with its stations spread over the view. */
export function cameraInside({ lat, lon, reach }: Cluster, view: Viewport): Camera {
  const fitting = zoomToFit(2 * reach, 0.6 * Math.min(view.width, view.height));
  return { centre: { lat, lon }, zoom: clampZoom(Math.max(view.zoom + 1, fitting)) };
}
