import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { findPlaces, MAX_PLACE_RESULTS } from '@ows/core/contract/api/places';
import { type PlaceIndex, searchPlaces } from '@ows/core/stations/places';
import { handle } from '../http/handler';
import { Refusal } from '../http/refusal';
import { PACKAGE_ROOT } from '../paths';
import type { Resource } from '../resource';

export const PLACES_FILE = join(PACKAGE_ROOT, 'backend/generated/places.json');

let index: Promise<PlaceIndex> | undefined;

/** Read by the first search, so that starting the server does not wait for it. */
function loadIndex(): Promise<PlaceIndex> {
  return (index ??= readFile(PLACES_FILE, 'utf8')
    .then((text) => JSON.parse(text) as PlaceIndex)
    .catch(() => {
      index = undefined;
      throw new Refusal(
        503,
        'noPlaces',
        'This server has no list of places. Its operator must run "npm run build".',
      );
    }));
}

export const placesResource: Resource = {
  handlers: [
    handle(findPlaces, async ({ query: { q, limit, cursor = 0 } }) => {
      const end = cursor + limit;
      const found = searchPlaces(await loadIndex(), q, Math.min(end + 1, MAX_PLACE_RESULTS));
      return { items: found.slice(cursor, end), next: found.length > end ? String(end) : null };
    }),
  ],
};
