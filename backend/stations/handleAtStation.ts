import type { Endpoint, idParams } from '@ows/core/contract/api/endpoint';
import type { stationDetailSchema } from '@ows/core/contract/api/stations';
import type { Station } from '@ows/core/contract/station';
import type * as z from 'zod';
import type { Call, Handler } from '../http/handler';
import { changeStation } from './changes';
import type { Contribution } from './contributors';
import { detailOf } from './detail';

/** Handles a write to the station `:id` with its row locked, and answers with the station as it then is. */
export function handleAtStation<
  E extends Endpoint & { access: 'athlete'; reply: typeof stationDetailSchema },
>(endpoint: E, change: (call: Call<E>, station: Station) => Promise<void>): Handler {
  const answer = (call: Call<E> & Contribution & { params: z.output<typeof idParams> }): Promise<unknown> =>
    changeStation(call, call.params.id, async (locked, station) => {
      await change(locked, station);
      return detailOf(locked, station.id);
    });
  return { endpoint, answer };
}
