import { MAX_MOVE_M, MIN_APART_M } from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import { distanceM, type LatLon, offsetBy } from '@ows/core/stations/geo';
import { and, between, ne, sql } from 'drizzle-orm';
import type { Db } from '../db/database';
import { conflict, invalid } from '../http/refusal';
import { stations } from './tables';

/** Until the transaction ends, nobody else places a station, so two cannot land on one spot at once. */
export async function takeTurnToPlace(db: Db): Promise<void> {
  await db.execute(sql`select pg_advisory_xact_lock(hashtext('placing a station'))`);
}

export async function refuseOccupied(db: Db, id: string, position: LatLon): Promise<void> {
  const [south, north] = [offsetBy(position, -MIN_APART_M, 0).lat, offsetBy(position, MIN_APART_M, 0).lat];
  const sameLatitude = await db
    .select({ name: stations.name, lat: stations.lat, lon: stations.lon })
    .from(stations)
    .where(and(between(stations.lat, south, north), ne(stations.status, 'removed'), ne(stations.id, id)));
  const twin = sameLatitude.find((other) => distanceM(other, position) < MIN_APART_M);
  if (twin) throw conflict(`${twin.name} is already on the map here. Suggest an edit to it instead.`);
}

export async function refuseBadMove(db: Db, station: Station, to: LatLon | undefined): Promise<void> {
  if (!to) return;
  if (distanceM(station, to) > MAX_MOVE_M) {
    throw invalid(
      `An edit moves a station ${MAX_MOVE_M} m at most. Report it as in the wrong place, and add it where it is.`,
    );
  }
  await takeTurnToPlace(db);
  await refuseOccupied(db, station.id, to);
}
