import type { StationDraft, StationFacts } from '../../contract/station';
import type { LatLon } from '../geo';
import { inCatalogueOrder } from '../equipment';
import { latestDate } from './facts';
import { middleOf } from './geometry';
import { ProximityIndex } from './proximity';
import { nameSite, nameStop } from './siteNames';
import { type Stop, stopsOf } from './trailStops';
import type { Site, TrailMembership } from './types';

/** One row of a file, understood. */
export interface Spot extends Omit<StationDraft, 'name'> {
  readonly name: string | null;
  readonly osmId?: string;
  readonly facts?: StationFacts;
  readonly street?: string;
  readonly date?: string;
  readonly onTrail?: TrailMembership;
  /** The number that it carries on a trail. */
  readonly sign?: string;
}

interface Group {
  pin: LatLon;
  readonly spots: Spot[];
  readonly onTrail?: Stop;
}

/** About 10 cm, so that noise in the last digits of an export is no change. */
function rounded({ lat, lon }: LatLon): LatLon {
  return { lat: Math.round(lat * 1e6) / 1e6 + 0, lon: Math.round(lon * 1e6) / 1e6 + 0 };
}

/** A site is lit, or has water, if any part of it has. Otherwise the first to state a fact is believed. */
function mergeFacts(spots: readonly Spot[]): StationFacts {
  const merged: Record<string, unknown> = {};
  for (const { facts = {} } of spots) {
    for (const [key, value] of Object.entries(facts)) {
      if (!(key in merged) || value === true || value === 'yes') merged[key] = value;
    }
  }
  return merged;
}

function siteOf({ pin, spots, onTrail }: Group): Site {
  const type = onTrail || spots.some((spot) => spot.type === 'trail') ? 'trail' : 'calisthenics';
  const equipment = inCatalogueOrder(spots.flatMap((spot) => spot.equipment));
  const facts = mergeFacts(spots);
  const first = spots[0]!;
  const name = onTrail
    ? nameStop(onTrail.trail.name, first.name, first.sign, onTrail.stop)
    : nameSite(
        spots.flatMap((spot) => spot.name ?? []),
        { type, equipment },
        { ...facts, street: first.street },
      );
  return {
    name,
    type,
    ...pin,
    equipment,
    osmIds: [...new Set(spots.flatMap((spot) => spot.osmId ?? []))].sort(),
    facts: Object.keys(facts).length > 0 ? facts : undefined,
    trail: onTrail && { ...onTrail.trail, stop: onTrail.stop, stops: onTrail.stops },
    dataDate: latestDate(spots.map((spot) => spot.date)),
  };
}

/**
 * A spot joins the nearest site that started within 50 m of it. Merging neighbours of neighbours would fold a
 * whole fitness trail into one pin. Sites end up more than 50 m apart, whatever the order of the file's rows.
 * Only the stops of a known trail may be closer.
 */
export function mergeSpots(spots: readonly Spot[]): Site[] {
  const index = new ProximityIndex<Group>();
  const groups = stopsOf(spots).map((stop): Group => ({
    pin: rounded(middleOf(stop.spots)),
    spots: stop.spots,
    onTrail: stop,
  }));
  for (const group of groups) index.add(group.pin, group);
  for (const spot of spots.filter(({ onTrail }) => !onTrail).sort((a, b) => a.lat - b.lat || a.lon - b.lon)) {
    const pin = rounded(spot);
    const nearest = index.near(pin)[0]?.item;
    if (nearest) nearest.spots.push(spot);
    else {
      const group = { pin, spots: [spot] };
      groups.push(group);
      index.add(pin, group);
    }
  }
  for (const group of groups.filter(({ spots: members, onTrail }) => !onTrail && members.length > 1)) {
    const middle = rounded(middleOf(group.spots));
    if (index.near(middle).some(({ item }) => item !== group)) continue;
    index.remove(group.pin, group);
    index.add(middle, group);
    group.pin = middle;
  }
  return groups.map(siteOf);
}
