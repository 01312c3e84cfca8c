import * as z from 'zod';
import { EQUIPMENT_IDS } from '../stations/equipment';
import { stationDraftSchema, type StationFacts, stationFactsSchema } from './station';

export type FactId = keyof StationFacts;
export const FACT_IDS = stationFactsSchema.keyof().options;

type NullableFacts = { [Id in FactId]: z.ZodNullable<(typeof stationFactsSchema.shape)[Id]> };
const nullableFacts = Object.fromEntries(
  FACT_IDS.map((id) => [id, stationFactsSchema.shape[id].nullable()]),
) as NullableFacts;

/** What an edit changes. Whatever it leaves out stays as it is by the time that the edit applies. */
export const stationChangesSchema = z
  .strictObject({
    name: stationDraftSchema.shape.name,
    type: stationDraftSchema.shape.type,
    position: stationDraftSchema.pick({ lat: true, lon: true }),
    /** True adds a piece, and false removes it. */
    pieces: z.partialRecord(z.enum(EQUIPMENT_IDS), z.boolean()),
    /** Null makes a fact unknown again. */
    facts: z.strictObject(nullableFacts).partial(),
  })
  .partial();
export type StationChanges = z.infer<typeof stationChangesSchema>;

/** All that a contributor can say of a station. */
export const describedStationSchema = stationDraftSchema.extend({ facts: stationFactsSchema.nullish() });
export type DescribedStation = z.infer<typeof describedStationSchema>;
