import type { LatLon } from '../../geo';
import { ProximityIndex } from '../proximity';
import { cleanName } from '../siteNames';
import type { Surroundings } from '../types';
import type { Extract, OsmElement, OsmRelation, OsmWay, Shapes, Tags } from './elements';
import { closestOn, encloses, lengthOf, type Line } from './lines';

const SHORT_WALK_M = 200;
const STREET_M = 150;
/** A park is looked at when its outline starts this near a station. */
const PARK_REACH_M = 3000;
/** A gym is often mapped just outside its park's outline. */
const PARK_EDGE_M = 20;
/** How far from its middle each kind of place is taken to reach. */
const PLACE_REACH_M: Readonly<Record<string, number | undefined>> = {
  city: 15_000,
  town: 6000,
  village: 4000,
};
const PARKS = /^(park|garden|recreation_ground|common|sports_centre)$/;
const NO_ADDRESS = /^(motorway|trunk)|_link$|^(proposed|construction|platform|bus_stop)$/;
const CELLS_A_DEGREE = 500;

function serviceOf({ amenity, drinking_water: drinkable, access }: Tags): 'water' | 'toilets' | null {
  if (access === 'private' || access === 'no' || access === 'customers') return null;
  if (amenity === 'toilets') return 'toilets';
  return drinkable === 'yes' || (amenity === 'drinking_water' && drinkable !== 'no') ? 'water' : null;
}

/** A test that rules out most of the world for one lookup, as it is put to every node. */
function roughlyNear(points: readonly LatLon[], metres: number): (point: LatLon) => boolean {
  const keyOf = (row: number, column: number): number => row * 360 * CELLS_A_DEGREE + column;
  const cellOf = (degrees: number): number => Math.floor(degrees * CELLS_A_DEGREE);
  const cells = new Set<number>();
  for (const { lat, lon } of points) {
    const [tall, wide] = [
      metres / 111_000,
      metres / 111_000 / Math.max(0.05, Math.cos((lat * Math.PI) / 180)),
    ];
    for (let row = cellOf(lat - tall); row <= cellOf(lat + tall); row++) {
      for (let column = cellOf(lon - wide); column <= cellOf(lon + wide); column++)
        cells.add(keyOf(row, column));
    }
  }
  return ({ lat, lon }) => cells.has(keyOf(cellOf(lat), cellOf(lon)));
}

function addTo<Item>(lists: Map<number, Item[]>, key: number, item: Item): void {
  const list = lists.get(key);
  if (!list) lists.set(key, [item]);
  else if (list.at(-1) !== item) list.push(item);
}

/** Gathers the parks, towns, taps and toilets of an extract as it is read, then the streets beside its stations. */
export class Neighbourhood {
  readonly parks: (OsmWay | OsmRelation)[] = [];
  private readonly serviceAreas: { service: 'water' | 'toilets'; node: number }[] = [];
  private readonly services = new ProximityIndex<'water' | 'toilets'>(SHORT_WALK_M);
  private readonly places = new ProximityIndex<{ name: string; reachM: number }>(PLACE_REACH_M.city);

  constructor(
    private readonly extract: Extract,
    private readonly shapes: Shapes,
  ) {}

  notice(element: OsmElement, tags: Tags): void {
    const { name, place = '', leisure = '', landuse } = tags;
    const service = serviceOf(tags);
    if (service && element.type === 'node')
      this.services.add({ lat: element.lat, lon: element.lon }, service);
    if (service && element.type === 'way') this.serviceAreas.push({ service, node: element.refs[0] ?? 0 });
    if (!name) return;
    const reachM = PLACE_REACH_M[place];
    if (element.type === 'node') {
      if (typeof reachM === 'number')
        this.places.add({ lat: element.lat, lon: element.lon }, { name, reachM });
    } else if (PARKS.test(leisure) || landuse === 'recreation_ground')
      this.parks.push({ ...element, tags: { name } });
  }

  /** One node of each area, which must be loaded before `around`. */
  probes(): number[] {
    return [
      ...this.serviceAreas.map(({ node }) => node),
      ...this.parks.flatMap((park) => this.probeOf(park) ?? []),
    ];
  }

  private probeOf(park: OsmElement): number | undefined {
    return this.shapes.refsOf(park)[0]?.[0];
  }

  /** The named streets that have a node near each point. */
  private async streetsNear(
    points: readonly LatLon[],
    index: ProximityIndex<number>,
  ): Promise<Map<number, OsmWay[]>> {
    const isClose = roughlyNear(points, STREET_M);
    // One Map holds at most 16 million entries.
    const shards = Array.from({ length: 16 }, () => new Map<number, number[]>());
    await this.extract.readNodes((node) => {
      const near = isClose(node) ? index.near(node) : [];
      if (near.length > 0)
        shards[Math.abs(node.id % 16)]!.set(
          node.id,
          near.map(({ item }) => item),
        );
    });
    const streets = new Map<number, OsmWay[]>();
    await this.extract.readWays((way) => {
      if (!way.tags?.highway || !way.tags.name || NO_ADDRESS.test(way.tags.highway)) return;
      for (const ref of way.refs)
        for (const point of shards[Math.abs(ref % 16)]!.get(ref) ?? []) addTo(streets, point, way);
    });
    return streets;
  }

  /** What lies around each point. It reads the file three more times. */
  async around(points: readonly LatLon[]): Promise<Surroundings[]> {
    const { shapes } = this;
    const indexWithin = (metres: number): ProximityIndex<number> => {
      const index = new ProximityIndex<number>(metres);
      points.forEach((point, number) => index.add(point, number));
      return index;
    };
    for (const { service, node } of this.serviceAreas) {
      const position = shapes.positionOf(node);
      if (position) this.services.add(position, service);
    }
    const streets = await this.streetsNear(points, indexWithin(STREET_M));
    const [parks, inParkReach] = [new Map<number, OsmElement[]>(), indexWithin(PARK_REACH_M)];
    for (const park of this.parks) {
      const start = shapes.positionOf(this.probeOf(park));
      for (const { item } of start ? inParkReach.near(start) : []) addTo(parks, item, park);
    }
    const wanted = new Set([...streets.values(), ...parks.values()].flat());
    await shapes.loadNodes([...wanted].flatMap((element) => shapes.refsOf(element).flat()));
    const drawn = new Map(
      [...wanted].map((element) => [element, { name: element.tags!.name!, lines: shapes.linesOf(element) }]),
    );

    return points.map((point, number) => {
      const measured = (elements: OsmElement[] = []): { name: string; lines: Line[]; apartM: number }[] =>
        elements
          .map((element) => drawn.get(element)!)
          .map((shape) => ({ ...shape, ...closestOn(shape.lines, point) }));
      const park = least(
        measured(parks.get(number)).filter(
          ({ lines, apartM }) => apartM <= PARK_EDGE_M || encloses(lines, point),
        ),
        ({ lines }) => lengthOf(lines.flat()),
      );
      const street = least(measured(streets.get(number)), ({ apartM }) => apartM);
      const town = least(
        this.places.near(point).filter(({ item, distanceM }) => distanceM <= item.reachM),
        ({ item, distanceM }) => distanceM / item.reachM,
      )?.item;
      const names = Object.entries({ park, street, town }).map(([key, found]) => [
        key,
        cleanName(found?.name ?? ''),
      ]);
      const services = this.services.near(point).map(({ item }) => [item, true]);
      // A tap that nobody has mapped may still be there, so absence is not stated.
      return Object.fromEntries([...names, ...services].filter(([, value]) => value)) as Surroundings;
    });
  }
}

function least<Item>(items: readonly Item[], cost: (item: Item) => number): Item | undefined {
  return items.reduce<Item | undefined>(
    (best, item) => (best === undefined || cost(item) < cost(best) ? item : best),
    undefined,
  );
}
