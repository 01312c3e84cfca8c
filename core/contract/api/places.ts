import * as z from 'zod';
import { latSchema, lonSchema } from '../fields';
import { endpoint, pageLimit, pageOf } from './endpoint';

const MAX_PLACE_QUERY = 100;
export const MAX_PLACE_RESULTS = 200;

export const findPlaces = endpoint({
  method: 'GET',
  path: '/places/search',
  summary: 'Towns and cities by name, best match first. Data: GeoNames, CC BY 4.0',
  access: 'athlete',
  query: z.object({
    q: z.string().max(MAX_PLACE_QUERY, `Use at most ${MAX_PLACE_QUERY} characters`),
    limit: pageLimit(8, 50),
    cursor: z.coerce.number<string>().int().min(0).max(MAX_PLACE_RESULTS).optional(),
  }),
  reply: pageOf(
    z.object({
      id: z.int(),
      name: z.string(),
      area: z.string(),
      lat: latSchema,
      lon: lonSchema,
      population: z.int(),
    }),
  ),
});
