import type { LatLon } from '../../geo';
import { wordsToId } from '../../packLayout';
import { ProximityIndex } from '../proximity';
import { cleanName, nameTrail } from '../siteNames';
import type { Surroundings, Trail, TrailMembership } from '../types';
import { osmIdOf, type OsmRelation, type OsmWay, type Shapes } from './elements';
import { closestOn, headToTail, lengthOf } from './lines';

export type Route = OsmWay | OsmRelation;

/** A route that lists no stations takes those this close to its path. */
const BESIDE_PATH_M = 25;
const PATH_NODE_REACH_M = 300;
/** A UUID's version and variant bits. */
const ID_MARKS = [0x8000, 0x8000_0000];

export interface PlacedStation {
  readonly position: LatLon;
  readonly surroundings: Surroundings;
}

/** Measured where the extract holds the whole path, and otherwise as the `distance` tag has it. */
function lengthOfRoute(route: Route, shapes: Shapes): number | null {
  const [refs, lines] = [shapes.refsOf(route), shapes.linesOf(route)];
  const isWhole = lines.every((line, index) => line.length > 1 && line.length === refs[index]!.length);
  const measured = isWhole ? lines.reduce((sum, line) => sum + lengthOf(line), 0) : 0;
  const [, amount = '0', unit] = /^(\d{1,4}(?:[.,]\d+)?) ?(km|m)?$/.exec(route.tags?.distance ?? '') ?? [];
  return Math.round(measured || Number(amount.replace(',', '.')) * (unit === 'm' ? 1 : 1000)) || null;
}

function trailOf(route: Route, shapes: Shapes, around: Surroundings): Trail {
  const kind = route.type === 'way' ? 1 : 2;
  return {
    id: wordsToId([route.id >>> 0, ...ID_MARKS, kind]),
    name: nameTrail(cleanName(route.tags?.name ?? ''), around),
    lengthM: lengthOfRoute(route, shapes),
  };
}

/** Says which trail each station is on, by OpenStreetMap id, and which routes have no station at all. */
export function placeOnTrails(
  routes: readonly Route[],
  stations: ReadonlyMap<string, PlacedStation>,
  shapes: Shapes,
): { memberships: Map<string, TrailMembership>; empty: Route[] } {
  const memberships = new Map<string, TrailMembership>();
  const nearby = new ProximityIndex<string>(PATH_NODE_REACH_M);
  for (const [id, { position }] of stations) nearby.add(position, id);

  type Member = Omit<TrailMembership, 'trail'> & { id: string };
  const listedBy = (route: Route): Member[] =>
    (route.type === 'relation' ? route.members : [])
      .map(({ type, ref, role }, order) => ({ id: osmIdOf({ type, id: ref }), role, order }))
      .filter(({ id }) => stations.has(id));
  const beside = (route: Route): Member[] => {
    const path = headToTail(shapes.linesOf(route));
    return [...new Set(path.flat().flatMap((point) => nearby.near(point).map(({ item }) => item)))]
      .map((id) => ({ id, ...closestOn(path, stations.get(id)!.position) }))
      .filter(({ apartM }) => apartM <= BESIDE_PATH_M)
      .map(({ id, alongM }) => ({ id, role: '', order: alongM }));
  };

  /** A station on two trails stays with the first. False when the route has no station, taken or not. */
  function claim(route: Route, members: readonly Member[]): boolean {
    const free = members.filter(({ id }) => !memberships.has(id));
    const trail = free[0] && trailOf(route, shapes, stations.get(free[0].id)!.surroundings);
    // A round trip may list its first stop again at the end.
    for (const { id, order, role } of free.reverse()) memberships.set(id, { trail: trail!, order, role });
    return members.length > 0;
  }

  const unlisted = routes.filter((route) => !claim(route, listedBy(route)));
  return { memberships, empty: unlisted.filter((route) => !claim(route, beside(route))) };
}
