import type { StationDraft } from '../../contract/station';
import type { LatLon } from '../geo';
import { inCatalogueOrder } from '../equipment';
import { middleOf } from './geometry';
import { ProximityIndex } from './proximity';
import { nameSite } from './siteNames';
import type { Site } from './types';

/** One row of a file, understood. */
export interface Spot extends Omit<StationDraft, 'name'> {
  readonly name: string | null;
  readonly osmId?: string;
}

interface Group {
  pin: LatLon;
  readonly spots: Spot[];
}

/** About 10 cm, so that noise in the last digits of an export is no change. */
function rounded({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 1e6) / 1e6 + 0, lon: Math.round(lon * 1e6) / 1e6 + 0 };
}

function siteOf({ pin, spots }: Group): Site {
  const type = spots.some((spot) => spot.type === 'trail') ? 'trail' : 'calisthenics';
  const equipment = inCatalogueOrder(spots.flatMap((spot) => spot.equipment));
  const name = nameSite(
    spots.flatMap((spot) => spot.name ?? []),
    { type, equipment },
  );
  const osmIds = [...new Set(spots.flatMap((spot) => spot.osmId ?? []))].sort();
  return { name, type, ...pin, equipment, osmIds };
}

/**
 * A spot joins the nearest site that started within 50 m of it. Merging neighbours of neighbours would fold a
 * whole fitness trail into one pin. Sites end up more than 50 m apart, whatever the order of the file's rows.
 */
export function mergeSpots(spots: readonly Spot[]): Site[] {
  const index = new ProximityIndex<Group>();
  const groups: Group[] = [];
  for (const spot of [...spots].sort((a, b) => a.lat - b.lat || a.lon - b.lon)) {
    const pin = rounded(spot);
    const nearest = index.near(pin)[0]?.item;
    if (nearest) nearest.spots.push(spot);
    else {
      const group = { pin, spots: [spot] };
      groups.push(group);
      index.add(pin, group);
    }
  }
  for (const group of groups.filter(({ spots: members }) => members.length > 1)) {
    const middle = rounded(middleOf(group.spots));
    if (index.near(middle).some(({ item }) => item !== group)) continue;
    index.remove(group.pin, group);
    index.add(middle, group);
    group.pin = middle;
  }
  return groups.map(siteOf);
}
