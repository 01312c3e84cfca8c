import { syncRecords } from '@ows/core/contract/api/sync';
import { handle } from '../http/handler';
import type { Resource } from '../resource';
import { acceptRecords, type Outcome } from './accept';
import { exportRecords } from './export';
import { placeOf, readFeed } from './feed';
import { workoutHandlers } from './workouts';

const NOTHING_SENT: Outcome = { refused: [], echoes: new Set() };

export const syncResource: Resource = {
  handlers: [
    handle(syncRecords, async (call) => {
      const { cursor, records } = call.body;
      const place = await placeOf(call, cursor);
      const { refused, echoes } = records.length > 0 ? await acceptRecords(call, records) : NOTHING_SENT;
      const reply = await readFeed(call, place, echoes);
      return { ...reply, refused: [...refused, ...reply.refused] };
    }),
    ...workoutHandlers,
  ],
  exportFor: ({ db }, userId) => exportRecords({ db, userId }),
};
