import { createHash } from 'node:crypto';
import type { DataSource } from '@ows/core/contract/station';
import { type ImportPlan, planImport, type StationWrite } from '@ows/core/stations/import/plan';
import type { Coverage, Site } from '@ows/core/stations/import/types';
import { eq, ne, not, or, sql } from 'drizzle-orm';
import type { Context } from '../services';
import { statusCausedBy } from '../stations/statusCause';
import { stations } from '../stations/tables';
import { importedSites } from './tables';

const BATCH_SIZE = 5000;

/**
 * The same site gets the same id in every database. Only 60 bits vary, which is plenty for a million
 * stations and halves the largest column of the pack.
 */
export function siteId({ osmIds, lat, lon }: Site): string {
  const hex = createHash('sha256')
    .update(osmIds[0] ?? `${lat},${lon}`)
    .digest('hex');
  return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-8${hex.slice(12, 15)}-8000-000000000000`;
}

/** One JSON parameter a batch: building and binding a parameter a value would be most of the import's time. */
async function write(
  { db, now }: Context,
  batch: readonly StationWrite[],
  source: DataSource,
): Promise<void> {
  const rows = JSON.stringify(batch.map(({ id, station, site }) => ({ id, ...station, site })));
  await db.execute(sql`
    with batch as (
      select * from json_to_recordset(${rows}::text::json)
        as row (id uuid, name text, type text, lat float8, lon float8, equipment text[], site jsonb,
          facts jsonb, trail jsonb, "dataDate" timestamptz)
    ), written as (
      insert into ${stations} (id, name, type, lat, lon, equipment, facts, trail, data_date, status, updated_at, origin, source)
      select id, name, type, lat, lon, equipment, facts, trail, case when "dataDate" > ${now}::timestamptz then ${now}::timestamptz else "dataDate" end,
        'active', ${now}::timestamptz, 'imported', ${JSON.stringify(source)}::text::jsonb
      from batch
      on conflict (id) do update set name = excluded.name, type = excluded.type, lat = excluded.lat, lon = excluded.lon,
        equipment = excluded.equipment, facts = excluded.facts, trail = excluded.trail, data_date = excluded.data_date,
        left_source = null, updated_at = excluded.updated_at, source = excluded.source
    )
    insert into ${importedSites} (station_id, site) select id, site from batch
    on conflict (station_id) do update set site = excluded.site`);
}

/** Brings the stations in line with a file's sites, wholly or not at all. */
export function storeSites(
  context: Context,
  sites: readonly Site[],
  source: DataSource,
  { covers, onProgress }: { covers?: Coverage; onProgress?: (share: number) => void } = {},
): Promise<ImportPlan> {
  return context.db.transaction(async (db) => {
    // Readers carry on. Writers wait, so no edit can slip in between the plan and its writes.
    await db.execute(sql`lock table ${stations} in exclusive mode`);
    const { id, name, type, lat, lon, equipment, status, facts, dataDate, leftSource } = stations;
    const known = await db
      .select({
        id,
        name,
        type,
        lat,
        lon,
        equipment,
        status,
        facts,
        dataDate,
        leftSource,
        source: stations.source,
        imported: importedSites.site,
      })
      .from(stations)
      .leftJoin(importedSites, eq(importedSites.stationId, id))
      // A station that was taken back is no word that nothing stands there, as reports are.
      .where(or(ne(status, 'removed'), not(statusCausedBy('withdrawn', 'undone'))));
    const plan = planImport(
      sites.map((site) => ({ id: siteId(site), site })),
      known,
      source,
      covers,
    );

    const writes = [...plan.added, ...plan.updated];
    for (let start = 0; start < writes.length; start += BATCH_SIZE) {
      await write({ ...context, db }, writes.slice(start, start + BATCH_SIZE), source);
      onProgress?.(Math.min(1, (start + BATCH_SIZE) / writes.length));
    }
    await db
      .update(stations)
      .set({ leftSource: true, updatedAt: context.now })
      .where(sql`${id} in (select json_array_elements_text(${JSON.stringify(plan.left)}::text::json)::uuid)`);
    // The embedded database has no autovacuum to tell the planner how the table has grown.
    if (writes.length > 0) await db.execute(sql`analyze ${stations}`);
    return plan;
  });
}
