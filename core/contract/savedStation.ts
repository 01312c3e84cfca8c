import * as z from 'zod';
import { idSchema, instantSchema } from './fields';

/** `id` is the station's. */
export const savedStationSchema = z.object({ id: idSchema, savedAt: instantSchema });
