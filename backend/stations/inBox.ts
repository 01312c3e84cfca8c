import type { ParsedInputOf } from '@ows/core/contract/api/endpoint';
import type { listStations } from '@ows/core/contract/api/stations';
import { idSchema, latSchema } from '@ows/core/contract/fields';
import type { Station } from '@ows/core/contract/station';
import { sql, type SQL } from 'drizzle-orm';
import * as z from 'zod';
import { batched } from '../db/batched';
import { type Db, preparedOnce } from '../db/database';
import { FIRST_ID, readCursor } from '../http/cursor';
import { RawJson } from '../http/handler';

const cursorKey = z.tuple([z.coerce.number().pipe(latSchema), z.coerce.number(), idSchema]);
/** Few enough that a burst still spreads over the database's cores. */
const BOXES_A_QUERY = 6;
const NARROW_DEGREES = 2;

const stripOf = (lat: string): SQL => sql.raw(`floor(${lat} * 4)::int`);
const LATITUDES_LEFT = sql`(lat, lon, id) > ("afterLat", "afterLon", "afterId") and lat <= north`;

const SCANS = {
  /** Walks `stations_position` in order, around the whole globe, until the page is full. */
  wide: sql`${LATITUDES_LEFT} order by lat, lon, id`,
  /** Reads only the box, from `stations_by_strip`, and sorts it. `is true` and `+ 0` rule out the other index. */
  narrow: sql`${stripOf('lat')} = any(array(select generate_series(${stripOf('"afterLat"')}, ${stripOf('north')})))
    and (${LATITUDES_LEFT}) is true order by lat + 0, lon, id`,
};

/** The rare station whose JSON does not fit in an index entry is read from the table. */
const LONG_JSON = sql`(
  select station_json(id, name, type, lat, lon, equipment, status, origin, source, created_by, confirmed_by,
    updated_at, facts, trail, broken, data_date, left_source)
  from stations whole where whole.id = stations.id
)`;

type FindPage = (box: object) => Promise<{ items: string; lastBeforeMore: string | null }>;

// This is the busiest call, so the indexes hold each station's JSON and the server only passes it on.
function prepareFinder(db: Db, scan: keyof typeof SCANS): FindPage {
  const pages = db
    .select({
      items: sql<string>`array_to_string(found[1:size], ',')`,
      lastBeforeMore: sql<string | null>`case when cardinality(found) > size then found[size] end`,
    })
    .from(
      sql`rows from (json_to_recordset(${sql.placeholder('boxes')}::text::json) as (
        "afterLat" float8, "afterLon" float8, "afterId" uuid, north float8, west float8, east float8,
        "minLon" float8, "maxLon" float8, size int
      )) with ordinality box,
      lateral (
        select array(
          select coalesce(as_json, ${LONG_JSON}) from stations
          where lon between "minLon" and "maxLon" and (lon >= west or lon <= east) and ${SCANS[scan]}
          limit size + 1
        ) as found
        offset 0 -- or each use of the array would scan again
      ) page`,
    )
    .orderBy(sql`ordinality`)
    .prepare(`stations_in_${scan}_boxes`);
  return batched((boxes: object[]) => pages.execute({ boxes: JSON.stringify(boxes) }), BOXES_A_QUERY);
}

const finders = preparedOnce((db) => ({
  wide: prepareFinder(db, 'wide'),
  narrow: prepareFinder(db, 'narrow'),
}));

export async function stationsInBox(
  db: Db,
  { bbox, limit, cursor }: ParsedInputOf<typeof listStations>['query'],
): Promise<RawJson> {
  const { west, south, east, north } = bbox;
  const resumeAt = cursor ? readCursor(cursorKey, cursor) : null;
  const [afterLat, afterLon, afterId] = resumeAt && resumeAt[0] >= south ? resumeAt : [south, -181, FIRST_ID];
  const [minLon, maxLon] = west <= east ? [west, east] : [-180, 180];
  const box = { afterLat, afterLon, afterId, north, west, east, minLon, maxLon, size: limit };
  const { items, lastBeforeMore } =
    await finders(db)[maxLon - minLon > NARROW_DEGREES ? 'wide' : 'narrow'](box);
  const last = lastBeforeMore && (JSON.parse(lastBeforeMore) as Station);
  const next = last ? [last.lat, last.lon, last.id].join() : null;
  return new RawJson(`{"items":[${items}],"next":${JSON.stringify(next)}}`);
}
