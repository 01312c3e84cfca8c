import type { LatLon } from '../../geo';

export type Tags = Readonly<Record<string, string | undefined>>;

interface Tagged {
  readonly id: number;
  readonly tags?: Tags;
}

export interface OsmNode extends Tagged, LatLon {
  readonly type: 'node';
}

export interface OsmWay extends Tagged {
  readonly type: 'way';
  readonly refs: readonly number[];
}

export interface OsmRelation extends Tagged {
  readonly type: 'relation';
  readonly members: readonly {
    readonly type: OsmElement['type'];
    readonly ref: number;
    readonly role: string;
  }[];
}

export type OsmElement = OsmNode | OsmWay | OsmRelation;

/** A file too large to hold, which is therefore read several times. */
export interface Extract {
  /** The first reading. `editedAt` is slow, and so is for the few elements that need it. */
  readAll(visit: (element: OsmElement, editedAt: () => string | undefined) => void): Promise<void>;
  /** With `ids`, only those are visited, and parts of the file that hold none are not decoded. */
  readNodes(visit: (node: OsmNode) => void, ids?: ReadonlySet<number>): Promise<void>;
  readWays(visit: (way: OsmWay) => void, ids?: ReadonlySet<number>): Promise<void>;
}

/** How many times `readExtract` reads the file. */
export const READINGS = 6;

export function osmIdOf({ type, id }: Pick<OsmElement, 'type' | 'id'>): string {
  return `${type}/${id}`;
}

/** The ways that draw a relation's line or outline. */
export function outerWaysOf({ members }: OsmRelation): number[] {
  return members.filter(({ type, role }) => type === 'way' && role !== 'inner').map(({ ref }) => ref);
}

/** The nodes and ways that have been looked up so far. An extract's edge cuts some off. */
export class Shapes {
  private readonly positions = new Map<number, LatLon>();
  private readonly ways = new Map<number, readonly number[]>();

  constructor(private readonly extract: Extract) {}

  loadWays(ids: readonly number[]): Promise<void> {
    return this.extract.readWays(({ id, refs }) => void this.ways.set(id, refs), new Set(ids));
  }

  loadNodes(ids: readonly number[]): Promise<void> {
    return this.extract.readNodes(
      ({ id, lat, lon }) => void this.positions.set(id, { lat, lon }),
      new Set(ids),
    );
  }

  /** The node ids of each line of an element. A way that is missing gives an empty one. */
  refsOf(element: OsmElement): (readonly number[])[] {
    if (element.type === 'node') return [];
    return element.type === 'way'
      ? [element.refs]
      : outerWaysOf(element).map((id) => this.ways.get(id) ?? []);
  }

  positionOf(id: number | undefined): LatLon | undefined {
    return id === undefined ? undefined : this.positions.get(id);
  }

  linesOf(element: OsmElement): LatLon[][] {
    if (element.type === 'node') return [[{ lat: element.lat, lon: element.lon }]];
    return this.refsOf(element).map((refs) => refs.flatMap((id) => this.positions.get(id) ?? []));
  }
}
