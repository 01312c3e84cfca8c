import { distanceM } from '../geo';
import { foldText } from '../placesText';
import type { Spot } from './merge';
import type { Trail } from './types';

const END_WORDS = /^(start|finish|end|ziel|ende|depart|arrivee|start (stop|finish|ziel|end))$/;
/** Machines this close, under one number or none, are one stop. */
const SAME_STOP_M = 15;

export interface Stop {
  readonly trail: Trail;
  readonly stop: number;
  readonly stops: number;
  readonly spots: Spot[];
}

/** The number on a stop's sign, such as "13b". A mapper's slip is rarer in the name than in `ref`. */
export function signOf(name: string | null, ref = ''): string | undefined {
  return /(?:^|\D)(\d{1,3}[a-z]?)$/.exec(name ?? '')?.[1] ?? /^\d{1,3}[a-z]?$/.exec(ref)?.[0];
}

/** A trail's start, finish and notice board are mapped as stations too, but nobody trains at them. */
export function marksAnEnd({ name, sign, equipment, onTrail }: Spot, isBoard: boolean): boolean {
  if (!onTrail || sign || equipment.length > 0) return false;
  return isBoard || END_WORDS.test(foldText(name ?? '')) || END_WORDS.test(foldText(onTrail.role));
}

function bySign(a: Spot, b: Spot): number {
  return parseInt(a.sign!, 10) - parseInt(b.sign!, 10) || a.sign!.localeCompare(b.sign!);
}

/** Each trail's stops: by their signs where all have one, and otherwise as the source lists them. */
export function stopsOf(spots: readonly Spot[]): Stop[] {
  const trails = new Map<Trail, Spot[]>();
  for (const spot of spots) {
    const trail = spot.onTrail?.trail;
    if (trail && !trails.get(trail)?.push(spot)) trails.set(trail, [spot]);
  }
  return [...trails].flatMap(([trail, members]) => {
    members.sort((a, b) => a.onTrail!.order - b.onTrail!.order);
    if (members.every(({ sign }) => sign)) members.sort(bySign);
    const groups: Spot[][] = [];
    for (const spot of members) {
      const first = groups.at(-1)?.[0];
      if (first && first.sign === spot.sign && distanceM(first, spot) <= SAME_STOP_M)
        groups.at(-1)!.push(spot);
      else groups.push([spot]);
    }
    return groups.map((group, index) => ({ trail, stop: index + 1, stops: groups.length, spots: group }));
  });
}
