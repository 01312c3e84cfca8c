import * as z from 'zod';
import { EQUIPMENT_IDS } from '../stations/equipment';
import { displayNameSchema, idSchema, instantSchema, latSchema, lineSchema, lonSchema } from './fields';

const equipmentSchema = z.array(z.enum(EQUIPMENT_IDS)).max(EQUIPMENT_IDS.length);

/** What a contributor types: the same rules serve the form and the server. */
export const stationDraftSchema = z.object({
  name: lineSchema(2, 60),
  type: z.enum(['calisthenics', 'trail']),
  lat: latSchema,
  lon: lonSchema,
  equipment: equipmentSchema,
});
export type StationDraft = z.infer<typeof stationDraftSchema>;

export const SURFACES = ['rubber', 'woodchips', 'sand', 'gravel', 'grass', 'earth', 'paved', 'wood'] as const;

/** An absent fact is not known, which is different from `false`. */
export const stationFactsSchema = z
  .object({
    lit: z.boolean(),
    surface: z.enum(SURFACES),
    shelter: z.boolean(),
    /** In OpenStreetMap's `opening_hours` syntax, or else free text. */
    openingHours: lineSchema(1, 120),
    fee: z.boolean(),
    wheelchair: z.enum(['yes', 'limited', 'no']),
    /** Drinking water within a short walk. */
    water: z.boolean(),
    /** Toilets within a short walk. */
    toilets: z.boolean(),
    park: lineSchema(1, 60),
    town: lineSchema(1, 60),
    directions: lineSchema(1, 300),
    link: lineSchema(1, 300).regex(
      /^https?:\/\/[^\s/\\?#]+(?:[/?#]\S*)?$/i,
      'Use a link that starts with https://',
    ),
  })
  .partial();
export type StationFacts = z.infer<typeof stationFactsSchema>;

/** The trail that a station is a stop of. Every stop carries the same id, name, count and length. */
export const trailStopSchema = z.object({
  id: idSchema,
  name: lineSchema(2, 60),
  /** This station's place in the order, from 1. */
  stop: z.int().positive(),
  stops: z.int().positive(),
  /** Along its paths. Null where the source draws none. */
  lengthM: z.int().positive().nullable(),
});
export type TrailStop = z.infer<typeof trailStopSchema>;

export const dataSourceSchema = z.object({
  name: lineSchema(1, 120),
  licence: lineSchema(1, 120).optional(),
});
export type DataSource = z.infer<typeof dataSourceSchema>;

/** Release 0.1.0 stored words in place of a missing licence, in databases, packs and caches. */
export function statedLicence(source: DataSource | null): string | null {
  return source?.licence === undefined || source.licence === 'Licence not stated' ? null : source.licence;
}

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
  facts: stationFactsSchema.nullish(),
  trail: trailStopSchema.nullish(),
  /** The pieces of `equipment` that cannot be used now. */
  broken: equipmentSchema.nullish(),
  /** When the source, or an athlete, last changed what is said here. `updatedAt` only orders copies. */
  dataDate: instantSchema.nullish(),
  /** A later file from its source covered this place and no longer listed it. */
  leftSource: z.boolean().nullish(),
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
