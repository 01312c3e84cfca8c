import type { LatLon } from './geo';
import { fromCell, GRID_SIZE } from './grid';
import type { StationLayer } from './layers';
import { toWorld } from './mercator';
import { nearestStations } from './nearest';
import { type Camera, shortWay, type Size, zoomToFit } from './viewport';

/** Of the map's shorter side, which keeps a pin clear of the edge and the buttons. */
const USABLE_SHARE = 0.7;

function zoomReaching(centre: LatLon, point: LatLon, { width, height }: Size): number {
  const [from, to] = [toWorld(centre), toWorld(point)];
  return zoomToFit(
    2 * Math.hypot(shortWay(to.x - from.x), to.y - from.y),
    USABLE_SHARE * Math.min(width, height),
  );
}

/** The camera, zoomed out where need be until it shows the nearest station. */
export function widenedToNearest(camera: Camera, layers: readonly StationLayer[], size: Size): Camera {
  const [nearest] = nearestStations(layers, camera.centre, 1);
  if (!nearest || size.width === 0) return camera;
  return { ...camera, zoom: Math.min(camera.zoom, zoomReaching(camera.centre, nearest.station, size)) };
}

/** For an athlete who could be anywhere: centred on a station in the midst of the others. Null without stations. */
export function overview(layers: readonly StationLayer[], size: Size, closestZoom: number): Camera | null {
  const [layer] = [...layers].sort((a, b) => b.x.length - a.x.length);
  if (!layer?.x.length) return null;
  const middle = layer.x.length >>> 1;
  const cell = { x: layer.x[middle]!, y: layer.y[middle]! };
  // The first and last rows lie towards opposite corners.
  const reach = Math.max(
    ...[0, layer.x.length - 1].map((row) => Math.hypot(layer.x[row]! - cell.x, layer.y[row]! - cell.y)),
  );
  const px = Math.max(1, USABLE_SHARE * Math.min(size.width, size.height));
  return { centre: fromCell(cell), zoom: Math.min(closestZoom, zoomToFit((2 * reach) / GRID_SIZE, px)) };
}
