import { EARTH_RADIUS_M, type LatLon, wrapLon } from './geo';
import { fromWorld, toWorld, type WorldPoint } from './mercator';

export const MIN_ZOOM = 2;
export const MAX_ZOOM = 19;
const TILE_PX = 256;

export interface Camera {
  readonly centre: LatLon;
  readonly zoom: number;
}

export interface Size {
  readonly width: number;
  readonly height: number;
}

export interface Viewport extends Camera, Size {}

/** Pixels from the viewport's top left. */
export interface ScreenPoint {
  readonly x: number;
  readonly y: number;
}

/** Part of the world square. It passes 0 or 1 in x where it crosses the antimeridian. */
export interface WorldBox {
  readonly left: number;
  readonly top: number;
  readonly right: number;
  readonly bottom: number;
}

/** Degrees. West is greater than east across the antimeridian. */
export interface Bounds {
  readonly west: number;
  readonly south: number;
  readonly east: number;
  readonly north: number;
}

export function worldPx(zoom: number): number {
  return TILE_PX * 2 ** zoom;
}

export function clampZoom(zoom: number): number {
  return Math.max(MIN_ZOOM, Math.min(MAX_ZOOM, zoom));
}

/** The shorter way round the world for a step in x. */
export function shortWay(step: number): number {
  return step - Math.round(step);
}

export function worldBox(view: Viewport, marginPx = 0): WorldBox {
  const { x, y } = toWorld(view.centre);
  const halfWidth = (view.width / 2 + marginPx) / worldPx(view.zoom);
  const halfHeight = (view.height / 2 + marginPx) / worldPx(view.zoom);
  return { left: x - halfWidth, top: y - halfHeight, right: x + halfWidth, bottom: y + halfHeight };
}

export function boundsOf(view: Viewport, marginPx = 0): Bounds {
  const box = worldBox(view, marginPx);
  const northWest = fromWorld({ x: box.left, y: box.top });
  const southEast = fromWorld({ x: box.right, y: box.bottom });
  const whole = box.right - box.left >= 1;
  return {
    west: whole ? -180 : northWest.lon,
    south: southEast.lat,
    east: whole ? 180 : southEast.lon,
    north: northWest.lat,
  };
}

/** The smallest box that holds a circle. */
export function boundsAround({ lat, lon }: LatLon, radiusM: number): Bounds {
  const radians = radiusM / EARTH_RADIUS_M;
  const [south, north] = [lat - (radians * 180) / Math.PI, lat + (radians * 180) / Math.PI];
  if (south <= -90 || north >= 90)
    return { west: -180, south: Math.max(-90, south), east: 180, north: Math.min(90, north) };
  const across = (Math.asin(Math.sin(radians) / Math.cos((lat * Math.PI) / 180)) * 180) / Math.PI;
  return { west: wrapLon(lon - across), south, east: wrapLon(lon + across), north };
}

export function boundsContain({ west, south, east, north }: Bounds, { lat, lon }: LatLon): boolean {
  return (
    lat >= south && lat <= north && (west <= east ? lon >= west && lon <= east : lon >= west || lon <= east)
  );
}

/** Gives the screen position of the copy of a point that lies nearest the centre. */
function projector(view: Viewport): (point: WorldPoint) => ScreenPoint {
  const centre = toWorld(view.centre);
  const scale = worldPx(view.zoom);
  return ({ x, y }) => ({
    x: view.width / 2 + shortWay(x - centre.x) * scale,
    y: view.height / 2 + (y - centre.y) * scale,
  });
}

export function toScreen(view: Viewport, position: LatLon): ScreenPoint {
  return projector(view)(toWorld(position));
}

export function isOnScreen(size: Size, { x, y }: ScreenPoint, marginPx = 0): boolean {
  return x >= -marginPx && x <= size.width + marginPx && y >= -marginPx && y <= size.height + marginPx;
}

/** The camera after a gesture carried the ground under `from` to `to` and changed the zoom by `zoomStep`. */
export function moveCamera(view: Viewport, from: ScreenPoint, to: ScreenPoint, zoomStep = 0): Camera {
  const zoom = clampZoom(view.zoom + zoomStep);
  const [before, after] = [worldPx(view.zoom), worldPx(zoom)];
  const centre = toWorld(view.centre);
  const x = centre.x + (from.x - view.width / 2) / before - (to.x - view.width / 2) / after;
  const y = centre.y + (from.y - view.height / 2) / before - (to.y - view.height / 2) / after;
  const edge = Math.min(0.5, view.height / 2 / after);
  return { centre: fromWorld({ x, y: Math.max(edge, Math.min(1 - edge, y)) }), zoom };
}

/** The zoom at which a span of the world square takes up `px` pixels. */
export function zoomToFit(span: number, px: number): number {
  return clampZoom(Math.log2(px / (span * TILE_PX)));
}

export function metresPerPx({ centre, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos((centre.lat * Math.PI) / 180)) / worldPx(zoom);
}

/** A camera that shows the same stretch of ground at every latitude. */
export function cameraOver({ lat, lon }: LatLon, groundPerPxM: number): Camera {
  const centre = { lat, lon };
  return { centre, zoom: clampZoom(Math.log2(metresPerPx({ centre, zoom: 0 }) / groundPerPxM)) };
}
