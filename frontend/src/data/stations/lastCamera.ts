import { latSchema, lonSchema } from '@ows/core/contract/fields';
import type { Camera } from '@ows/core/stations/viewport';
import * as z from 'zod';
import { Collection } from '../collection';
import { useRecords } from '../useRecords';

const cameras = new Collection({
  name: 'map-camera',
  scope: 'account',
  schema: z.object({
    id: z.literal('last'),
    centre: z.object({ lat: latSchema, lon: lonSchema }),
    zoom: z.number(),
  }),
});

/** Where the map was left, so that someone who shares no position need not search for their town twice. */
export function useLastCamera(): { camera: Camera | null; loading: boolean } {
  const { records, status } = useRecords(cameras);
  return { camera: records[0] ?? null, loading: status === 'loading' };
}

/** A convenience, so a failed write is not worth a message. */
export function rememberCamera(camera: Camera): void {
  cameras.put({ id: 'last', ...camera }).catch(() => undefined);
}
