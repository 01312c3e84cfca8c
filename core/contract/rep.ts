import * as z from 'zod';
import { FAULT_IDS } from '../coach/faults';
import { scoreSchema } from './fields';

export const faultSchema = z.enum(FAULT_IDS);

export const repRecordSchema = z.object({
  /** When the rep ended, in ms after the coach's first frame. */
  atMs: z.int().nonnegative(),
  durationMs: z.int().nonnegative(),
  counted: z.boolean(),
  score: scoreSchema,
  /** Percent of full depth. */
  depth: scoreSchema,
  faults: z.array(faultSchema).max(FAULT_IDS.length),
});
export type RepRecord = z.infer<typeof repRecordSchema>;

export const holdFaultSchema = z.object({ fault: faultSchema, seconds: z.number().nonnegative() });
export type HoldFault = z.infer<typeof holdFaultSchema>;
