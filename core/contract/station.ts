import * as z from 'zod';
import { EQUIPMENT_IDS } from '../stations/equipment';
import { displayNameSchema, idSchema, instantSchema, latSchema, lineSchema, lonSchema } from './fields';

/** What a contributor types: the same rules serve the form and the server. */
export const stationDraftSchema = z.object({
  name: lineSchema(2, 60),
  type: z.enum(['calisthenics', 'trail']),
  lat: latSchema,
  lon: lonSchema,
  equipment: z.array(z.enum(EQUIPMENT_IDS)).max(EQUIPMENT_IDS.length),
});
export type StationDraft = z.infer<typeof stationDraftSchema>;

export const dataSourceSchema = z.object({ name: lineSchema(1, 120), licence: lineSchema(1, 120) });
export type DataSource = z.infer<typeof dataSourceSchema>;

export const stationSchema = stationDraftSchema.extend({
  id: idSchema,
  status: z.enum(['pending', 'active', 'removed']),
  createdBy: idSchema.nullable(),
  confirmedBy: idSchema.nullable(),
  updatedAt: instantSchema,
  /** Private spots and samples exist only on the device. */
  origin: z.enum(['community', 'imported', 'private', 'sample']),
  /** Who to credit for an imported station. */
  source: dataSourceSchema.nullable(),
});
export type Station = z.infer<typeof stationSchema>;

export const stationPhotoSchema = z.object({
  id: idSchema,
  stationId: idSchema,
  userId: idSchema,
  storagePath: z.string(),
  width: z.int().positive(),
  height: z.int().positive(),
  createdAt: instantSchema,
  authorName: displayNameSchema,
});
export type StationPhoto = z.infer<typeof stationPhotoSchema>;
