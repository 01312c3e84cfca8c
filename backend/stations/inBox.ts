import type { ParsedInputOf } from '@ows/core/contract/api/endpoint';
import type { listStations } from '@ows/core/contract/api/stations';
import { idSchema } from '@ows/core/contract/fields';
import { sql } from 'drizzle-orm';
import * as z from 'zod';
import { type Db, preparedOnce } from '../db/database';
import { FIRST_ID, readCursor } from '../http/cursor';
import { RawJson } from '../http/handler';

const cursorKey = z.tuple([z.coerce.number(), z.coerce.number(), idSchema]);
const given = sql.placeholder;

// This is the busiest call, so PostgreSQL keeps each station's JSON and the server only passes it on.
// One scan of the (lat, lon, id) index filters, orders and resumes, whatever the size of the box.
const pageInBox = preparedOnce((db) =>
  db
    .select({ items: sql<string | null>`items`, next: sql<string | null>`next` })
    .from(
      sql`(
        select
          string_agg(as_json, ',' order by place) filter (where place <= ${given('limit')}) as items,
          case when count(*) > ${given('limit')}
            then min(concat_ws(',', found.lat, found.lon, found.id)) filter (where place = ${given('limit')}) end as next
        from (
          select lat, lon, id, as_json, row_number() over (order by lat, lon, id rows unbounded preceding) as place
          from stations
          where (lat, lon, id) > (${given('afterLat')}, ${given('afterLon')}, ${given('afterId')})
            and lat <= ${given('north')}
            and lon between ${given('minLon')} and ${given('maxLon')}
            and (lon >= ${given('west')} or lon <= ${given('east')})
          order by lat, lon, id
          limit ${given('limit')} + 1
        ) found
      ) page`,
    )
    .prepare('stations_in_box'),
);

export async function stationsInBox(
  db: Db,
  { bbox, limit, cursor }: ParsedInputOf<typeof listStations>['query'],
): Promise<RawJson> {
  const { west, south, east, north } = bbox;
  const resumeAt = cursor ? readCursor(cursorKey, cursor) : null;
  const [afterLat, afterLon, afterId] = resumeAt && resumeAt[0] >= south ? resumeAt : [south, -181, FIRST_ID];
  const [minLon, maxLon] = west <= east ? [west, east] : [-180, 180];
  const [page] = await pageInBox(db).execute({
    afterLat,
    afterLon,
    afterId,
    north,
    west,
    east,
    minLon,
    maxLon,
    limit,
  });
  return new RawJson(`{"items":[${page?.items ?? ''}],"next":${JSON.stringify(page?.next ?? null)}}`);
}
