import { distanceM, EARTH_RADIUS_M, type LatLon } from '../geo';

/** Points this close are one site. */
const SITE_RADIUS_M = 50;

const CUBES_ACROSS = 2 ** 17;
const RADIANS = Math.PI / 180;

/** Cubes in space have no seam at the antimeridian and do not narrow towards the poles. */
function inCubeUnits({ lat, lon }: LatLon, cubeM: number): [number, number, number] {
  const radius = EARTH_RADIUS_M / cubeM;
  const ring = radius * Math.cos(lat * RADIANS);
  return [ring * Math.cos(lon * RADIANS), ring * Math.sin(lon * RADIANS), radius * Math.sin(lat * RADIANS)];
}

function cubeKey(x: number, y: number, z: number): number {
  return (Math.floor(x) * CUBES_ACROSS + Math.floor(y)) * CUBES_ACROSS + Math.floor(z);
}

export interface Neighbour<Item> {
  readonly item: Item;
  readonly distanceM: number;
}

/** Finds what lies within a radius of a point, at a cost that does not grow with the rest of the world. */
export class ProximityIndex<Item> {
  private readonly cubes = new Map<number, { position: LatLon; item: Item }[]>();

  /** Of 50 m or more, so that the cubes' keys stay distinct. */
  constructor(private readonly radiusM = SITE_RADIUS_M) {}

  add(position: LatLon, item: Item): void {
    const key = cubeKey(...inCubeUnits(position, 2 * this.radiusM));
    const cube = this.cubes.get(key);
    if (cube) cube.push({ position, item });
    else this.cubes.set(key, [{ position, item }]);
  }

  remove(position: LatLon, item: Item): void {
    const key = cubeKey(...inCubeUnits(position, 2 * this.radiusM));
    this.cubes.set(key, this.cubes.get(key)?.filter((entry) => entry.item !== item) ?? []);
  }

  /** Nearest first. */
  near(centre: LatLon): Neighbour<Item>[] {
    const [x, y, z] = inCubeUnits(centre, 2 * this.radiusM);
    const found: Neighbour<Item>[] = [];
    for (let corner = 0; corner < 8; corner++) {
      const key = cubeKey(x + (corner & 1) - 0.5, y + ((corner >> 1) & 1) - 0.5, z + (corner >> 2) - 0.5);
      for (const { position, item } of this.cubes.get(key) ?? []) {
        const distance = distanceM(centre, position);
        if (distance <= this.radiusM) found.push({ item, distanceM: distance });
      }
    }
    return found.sort((a, b) => a.distanceM - b.distanceM);
  }
}
