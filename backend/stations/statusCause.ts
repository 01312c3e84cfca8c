import type { HistoryKind } from '@ows/core/stations/history';
import { type SQL, sql } from 'drizzle-orm';
import { stationHistory, stations } from './tables';

/** For a `where` on stations: whether the last change of a station's status was of one of these kinds. */
export function statusCausedBy(...kinds: HistoryKind[]): SQL {
  const { id, stationId, kind, after } = stationHistory;
  return sql`coalesce((
    select ${kind} in ${kinds} from ${stationHistory}
    where ${stationId} = ${stations.id} and ${after} ->> 'status' is not null
    order by ${id} desc limit 1
  ), false)`;
}
