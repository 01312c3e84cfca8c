import * as z from 'zod';
import { instantSchema } from './fields';

/** "I can't do one yet". The id is the movement's key with a point for its slash, which sync does not take. */
export const notYetSchema = z.object({ id: z.string().regex(/^[a-z.-]{1,80}$/), at: instantSchema });
export type NotYet = z.infer<typeof notYetSchema>;
